// Brings the records of earlier releases, from their databases or their backups, to today's shape.
import type { Draft } from '../editor/drafts';
import { withUsualRoles } from '../template/roles';
import { DATE_ADDED } from '../order/sorting';
import { CONDITION_COLORS } from '../template/templates';
import type { Direction, FieldDef, Role, ViewMode } from '../types';
import { DEFAULT_VIEW, type View } from '../order/views';

export type FirstField = Omit<
  FieldDef,
  'role' | 'isMoney' | 'currency' | 'optionColors' | 'chooseOne' | 'sortsAlphabetically'
>;

/** What a collection's own record held. */
export interface FirstChoices {
  titleFieldId: string | null;
  sortFieldId: string | null;
  sortDir: Direction;
  thenFieldId: string | null;
  thenDir: Direction;
  viewMode: ViewMode;
  tableFieldIds: string[];
}

/** In template order. The title stays where it was, and the other roles follow the usual names. */
export function upgradeFields(fields: FirstField[], titleFieldId: string | null): FieldDef[] {
  const texts = fields.filter(({ type }) => type === 'text');
  const title = texts.find(({ id }) => id === titleFieldId) ?? texts[0];
  return withUsualRoles(
    fields.map((field) => ({
      ...field,
      role: field === title ? 'title' : null,
      isMoney: field.type === 'number' && field.decimals > 0,
      currency: null,
      optionColors: field.options.map((option) => CONDITION_COLORS.get(option) ?? null),
      chooseOne: false,
      sortsAlphabetically: false,
    })),
  );
}

export function upgradeView(choices: FirstChoices): View {
  const { sortFieldId, sortDir, thenFieldId, thenDir, viewMode, tableFieldIds } = choices;
  const first = { id: sortFieldId ?? DATE_ADDED, direction: sortDir };
  const sort = thenFieldId ? [first, { id: thenFieldId, direction: thenDir }] : [first];
  return { ...DEFAULT_VIEW, sort, viewMode, tableFieldIds };
}

/** The details that a draft adds get the roles that they would have got had it been saved. */
export function upgradeDraft(draft: Draft, stored: FirstField[], title: string | null): Draft {
  return {
    ...draft,
    addedFields: upgradeFields([...stored, ...draft.addedFields], title).slice(stored.length),
    media: draft.media.map((media) => ({ ...media, caption: null, marks: null })),
  };
}

const ROLES_SINCE_SECOND: Role[] = [
  'condition',
  'boughtOn',
  'variant',
  'barcode',
  'lentTo',
  'soldFor',
  'soldOn',
];

/** For release 1.1.0. A role that it had is not handed out again: it may have been taken back. */
export function withLaterRoles<F extends Pick<FieldDef, 'name' | 'type' | 'role' | 'isMoney'>>(
  fields: F[],
): F[] {
  return withUsualRoles(fields, ROLES_SINCE_SECOND);
}
