// What the derived tables hold for an item. They can always be rebuilt from these functions.
import { rulesOf } from './fields';
import type { SortKey } from './fields/rules';
import { searchable } from './search';
import { DATE_ADDED, LAST_EDITED } from './sorting';
import type { FieldDef, Item, Values } from './types';

/** Raise this with any change to folding, sort keys or search text. */
export const INDEX_VERSION = 2;

export const SEARCH_INDEX = 'search';
/** One key that every item holds. Items join it as they are added, so it lists them oldest first. */
export const MEMBERS_INDEX = 'members';
export const orderIndex = (sortableId: string): string => `order:${sortableId}`;
export const textIndex = (fieldId: string): string => `text:${fieldId}`;

export type IndexEntry = [index: string, key: SortKey];

export function fieldEntries(values: Values, fields: FieldDef[]): IndexEntry[] {
  const entries: IndexEntry[] = [];
  for (const field of fields) {
    const value = values[field.id];
    if (value === undefined) continue;
    const rules = rulesOf(field);
    entries.push([orderIndex(field.id), rules.sortKey(value, field)]);
    if (rules.filter === 'text' && rules.searchText) {
      entries.push([textIndex(field.id), searchable(rules.searchText(value, field))]);
    }
  }
  return entries;
}

export function itemEntries(item: Item, fields: FieldDef[]): IndexEntry[] {
  return [
    [MEMBERS_INDEX, 0],
    [orderIndex(DATE_ADDED), Date.parse(item.createdAt)],
    [orderIndex(LAST_EDITED), Date.parse(item.updatedAt)],
    ...fieldEntries(item.values, fields),
  ];
}

/** In id order, so that reordering the template changes nothing stored. */
export function searchedFields(fields: FieldDef[]): FieldDef[] {
  return fields
    .filter((field) => field.searchable && rulesOf(field).searchText)
    .sort((one, other) => (one.id < other.id ? -1 : 1));
}

export function searchTextOf(values: Values, searched: FieldDef[]): string {
  const texts = searched.flatMap((field) => {
    const value = values[field.id];
    return value === undefined ? [] : (rulesOf(field).searchText?.(value, field) ?? []);
  });
  return searchable(texts.join(' '));
}
