// What the indexes hold for an item. They can always be rebuilt from these functions.
import { isEqual } from 'es-toolkit';

import { remembering } from '@/utils/remembering';

import { rulesOf } from '../fields';
import type { SortKey } from '../fields/rules';
import { LEADS, changesFigureKeys, figureIndex, figureSources } from '../finding/figureIndex';
import { indexedText, type IndexedText } from '../finding/search';
import { alphabetOf } from '../order/alphabets';
import { MARGINS, marginReader } from '../order/gain';
import { DATE_ADDED, LAST_EDITED } from '../order/sorting';
import { textKey } from '../order/textKeys';
import type { FieldDef, ItemRecord, Locale } from '../types';

/** Raise this with any change to folding, sort keys, words or the derived tables. */
const INDEX_VERSION = 7;

/** Indexes that were made under another of these must be made again. */
export function indexVersionFor(locale: Locale): string {
  return [INDEX_VERSION, locale.decimalMark, alphabetOf(locale).id].join(' ');
}

export const orderIndex = (sortableId: string): string => `order:${sortableId}`;
const bareOrderIndex = (fieldId: string) => `bare order:${fieldId}`;
const PROSE = 'prose';
export const wordIndex = (field: FieldDef): string =>
  `${rulesOf(field).isLong ? PROSE : 'words'}:${field.id}`;
export const isProse = (index: string): boolean => index.startsWith(PROSE);
/** One key that every item holds, so it lists the rows oldest first. */
export const MEMBER_INDEX = 'members';
export const CAPTION_INDEX = 'words:captions';

/** The index that a field sorts by, with or without its leading articles. */
export function sortIndex(field: FieldDef, ignoresArticles = false): string {
  return (ignoresArticles && rulesOf(field).hasArticles ? bareOrderIndex : orderIndex)(field.id);
}

/** One index of a collection, and where in an item it looks. */
export interface IndexSource {
  name: string;
  /** Undefined where the item has no entry. */
  valueIn(item: ItemRecord): unknown;
  entriesOf(value: never): Pick<IndexedText, 'phrase'> & { keys: SortKey[] };
}

const indexedLine = remembering(indexedText);
// Prose may be searched through its phrases alone, so even one word gets one.
const indexedProse = remembering((text) => indexedText(text, 1));

const oneKey = (key: SortKey) => ({ keys: [key], phrase: null });

export function isSearched(field: FieldDef): boolean {
  return field.searchable && Boolean(rulesOf(field).searchText);
}

const hasWords = (field: FieldDef) => isSearched(field) || rulesOf(field).filter === 'text';

function sourcesOfField(field: FieldDef, locale: Locale): IndexSource[] {
  const rules = rulesOf(field);
  const valueIn = ({ values }: ItemRecord) => values[field.id];
  const order: IndexSource = {
    name: orderIndex(field.id),
    valueIn,
    entriesOf: (value) => oneKey(rules.sortKey(value, field, locale)),
  };
  const words: IndexSource = {
    name: wordIndex(field),
    valueIn,
    entriesOf: (value) =>
      (rules.isLong ? indexedProse : indexedLine)(rules.searchText!(value, field)),
  };
  const bareOrder: IndexSource = {
    name: bareOrderIndex(field.id),
    valueIn,
    entriesOf: (text) => oneKey(textKey(text, locale, true)),
  };
  return [order, ...(rules.hasArticles ? [bareOrder] : []), ...(hasWords(field) ? [words] : [])];
}

const ITEM_SOURCES: IndexSource[] = [
  { name: MEMBER_INDEX, valueIn: () => 0, entriesOf: oneKey },
  ...([DATE_ADDED, LAST_EDITED] as const).map((date) => ({
    name: orderIndex(date),
    valueIn: (item: ItemRecord) => item[date],
    entriesOf: (instant: string) => oneKey(Date.parse(instant)),
  })),
  {
    name: CAPTION_INDEX,
    valueIn: ({ media }) =>
      media
        .flatMap(({ caption }) => caption ?? [])
        .sort()
        .join(' ') || undefined,
    entriesOf: indexedLine,
  },
];

/** False when the same value would be indexed differently, so that its holders must be written again. */
export function indexesAlike(before: FieldDef, after: FieldDef): boolean {
  return (
    before.type === after.type &&
    before.decimals === after.decimals &&
    hasWords(before) === hasWords(after) &&
    isEqual(before.options, after.options.slice(0, before.options.length))
  );
}

/** The indexes that draw on several fields, by their roles. */
function sourcesOfRoles(fields: FieldDef[]): IndexSource[] {
  const margins = MARGINS.map((margin): IndexSource => {
    const read = marginReader(margin, fields);
    return {
      name: orderIndex(margin.id),
      valueIn: ({ values }) => read(values),
      entriesOf: oneKey,
    };
  });
  return [...figureSources(fields), ...margins];
}

/** The indexes that a change of roles alters for items that it leaves as they are. */
export function outdatedByRoles(before: FieldDef[], after: FieldDef[]): string[] {
  if (before === after) return [];
  const moved = after.flatMap(({ id, role }) => {
    const old = before.find((field) => field.id === id);
    return old && old.role !== role ? [old.role, role] : [];
  });
  const margins = MARGINS.filter(({ role }) => moved.includes(role) || moved.includes('paid'));
  return [
    ...(changesFigureKeys(before, after) ? LEADS.map(figureIndex) : []),
    ...margins.map(({ id }) => orderIndex(id)),
  ];
}

/** A collection's indexes on either side of a write. One that is alike is the same object in both. */
export function sourcesAround(
  before: FieldDef[],
  after: FieldDef[],
  locale: Locale,
): { before: IndexSource[]; after: IndexSource[] } {
  const sourcesAfter = new Map(after.map((field) => [field, sourcesOfField(field, locale)]));
  const sourcesBefore = before.flatMap((field) => {
    const twin = after.find((other) => other.id === field.id && indexesAlike(field, other));
    return twin ? sourcesAfter.get(twin)! : sourcesOfField(field, locale);
  });
  const ofRoles = sourcesOfRoles(after);
  const ofRolesBefore = isEqual(before, after) ? ofRoles : sourcesOfRoles(before);
  return {
    before: [...ITEM_SOURCES, ...ofRolesBefore, ...sourcesBefore],
    after: [...ITEM_SOURCES, ...ofRoles, ...[...sourcesAfter.values()].flat()],
  };
}
