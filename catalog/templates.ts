// Starting templates, ready-made details, and the rules that keep a template consistent.
import { LIMITS } from '@/constants/limits';

import { rulesOf } from './fields';
import { DATE_ADDED, LAST_EDITED } from './sorting';
import type { Collection, FieldDef, FieldType, Template } from './types';

/** A field apart from its place in a collection. */
export type FieldSpec = Omit<FieldDef, 'id' | 'collectionId' | 'order'>;

export const TEMPLATE_IS_FULL = `A template holds up to ${LIMITS.fields} fields. Remove one to make room.`;

export const TYPE_IS_LOCKED = 'The type cannot change once an item has a value in this field.';

export function fieldSpec(
  name: string,
  type: FieldType,
  extra: Partial<FieldSpec> = {},
): FieldSpec {
  return {
    name,
    type,
    required: false,
    showInList: false,
    searchable: Boolean(rulesOf({ type }).searchText),
    options: [],
    min: 0,
    max: 10,
    step: 1,
    decimals: 0,
    ...extra,
  };
}

export const FIGURE_DEFAULT: FieldSpec[] = [
  fieldSpec('Name', 'text', { required: true }),
  fieldSpec('Series', 'text', { showInList: true }),
  fieldSpec('Number', 'number', { showInList: true }),
  fieldSpec('Condition', 'choices', {
    showInList: true,
    options: ['Mint', 'Near mint', 'Box damage', 'Loose'],
  }),
  fieldSpec('Purchase price', 'number', { decimals: 2, searchable: false }),
  fieldSpec('Purchase date', 'date', { searchable: false }),
  fieldSpec('Photos', 'photos'),
  fieldSpec('Notes', 'notes'),
];

export const READY_MADE_DETAILS: FieldSpec[] = [
  fieldSpec('Where I got it', 'location'),
  fieldSpec('Gift from', 'text'),
  fieldSpec('Current value', 'number', { decimals: 2, searchable: false }),
  fieldSpec('My rating', 'rating'),
  fieldSpec('Stored in', 'text'),
  fieldSpec('Link', 'url'),
  fieldSpec("Seller's phone", 'phone'),
  fieldSpec("Seller's email", 'email'),
  fieldSpec('Video', 'videos'),
  fieldSpec('Sketch', 'sketch'),
];

export function newCollection(id: string, name: string, now: string): Collection {
  return {
    id,
    name,
    coverMediaId: null,
    titleFieldId: null,
    sortFieldId: null,
    sortDir: 'desc',
    thenFieldId: null,
    thenDir: 'asc',
    viewMode: 'list',
    tableFieldIds: [],
    createdAt: now,
    updatedAt: now,
  };
}

/** Numbers the fields, and repairs whatever in the collection points at a field that has gone. */
export function withFields(collection: Collection, unordered: FieldDef[]): Template {
  const fields = unordered.map((field, order) =>
    field.order === order ? field : { ...field, order },
  );
  const ids = new Set<string | null>([
    null,
    DATE_ADDED,
    LAST_EDITED,
    ...fields.map(({ id }) => id),
  ]);
  const textFields = fields.filter((field) => field.type === 'text');
  const title = textFields.find(({ id }) => id === collection.titleFieldId) ?? textFields[0];
  return {
    fields,
    collection: {
      ...collection,
      titleFieldId: title?.id ?? null,
      tableFieldIds: collection.tableFieldIds.filter((id) => ids.has(id)),
      ...(!ids.has(collection.sortFieldId) && { sortFieldId: null, sortDir: 'desc' }),
      ...(!ids.has(collection.thenFieldId) && { thenFieldId: null, thenDir: 'asc' }),
    },
  };
}

/** The chosen columns. Until some are chosen: the title and the fields shown in the list. */
export function tableColumns({ collection, fields }: Template): FieldDef[] {
  const chosen = fields.filter((field) => collection.tableFieldIds.includes(field.id));
  if (chosen.length) return chosen;
  const usual = fields.filter((field) => field.id === collection.titleFieldId || field.showInList);
  return usual.length ? usual : fields.slice(0, 3);
}
