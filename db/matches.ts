// Puts a collection's rows through a filter, from the indexes alone.
import { rulesOf } from '@/catalog/fields';
import { optionMark } from '@/catalog/fields/choices';
import type { FieldFilter, Filter } from '@/catalog/finding/filters';
import { orderIndex, wordIndex } from '@/catalog/index/entries';
import { rowsIn, spanBetween, type KeyList, type KeySpan } from '@/catalog/index/keyList';
import type { Sieve } from '@/catalog/index/sieve';
import { phraseTerm } from '@/catalog/finding/search';
import type { FieldDef } from '@/catalog/types';
import { spansOfBand } from '@/catalog/order/groups';
import { deviceLocale } from '@/device/system/locale';

import type { Sql } from './connection';
import { readIndex, readIndexRows } from './index/read';
import { admitText } from './index/words';
import { readSortKeys } from './order';

export function readKeys(sql: Sql, field: FieldDef): Promise<KeyList> {
  return readIndex(sql, field.collectionId, orderIndex(field.id));
}

/** The rows that have a value in the field. */
export function readHolders(sql: Sql, field: FieldDef): Promise<number[]> {
  return readIndexRows(sql, field.collectionId, orderIndex(field.id));
}

export const boxFields = (fields: FieldDef[]): FieldDef[] =>
  fields.filter(({ role }) => role === 'boxNumber' || role === 'boxCode');

/** The rows with exactly this box number or code, as typed. */
export async function readNumbered(sql: Sql, fields: FieldDef[], typed: string): Promise<number[]> {
  let rows: number[] = [];
  for (const field of boxFields(fields)) {
    const rules = rulesOf(field);
    const parsed = rules.parse(typed, field, deviceLocale());
    if (parsed.error !== undefined || parsed.value === undefined) continue;
    const [list, key] = [
      await readKeys(sql, field),
      rules.sortKey(parsed.value, field, deviceLocale()),
    ];
    rows = rows.concat(rowsIn(list, spanBetween(list, key, key)));
  }
  return rows;
}

export async function applyContains(
  sql: Sql,
  field: FieldDef,
  typed: string,
  sieve: Sieve,
): Promise<void> {
  await admitText(sql, field.collectionId, [wordIndex(field)], phraseTerm(typed), sieve);
  sieve.finish();
}

async function readPassingKeys(
  sql: Sql,
  field: FieldDef,
  filter: Filter,
): Promise<[KeyList, KeySpan[]]> {
  const [rules, locale] = [rulesOf(field), deviceLocale()];
  if (filter.kind === 'band') {
    const list = await readSortKeys(sql, field, filter);
    return [list, spansOfBand(filter.name, field, list, locale)];
  }
  const list = await readKeys(sql, field);
  if (filter.kind === 'values') {
    const keys = filter.values.map(
      (text) => rules.keyOfText?.(text, locale) ?? rules.sortKey(text, field, locale),
    );
    return [list, keys.map((key) => spanBetween(list, key, key))];
  }
  if (filter.kind === 'choices') {
    const marks = filter.options.map((option) => optionMark(option, field)).sort();
    const passes = (key: string) =>
      filter.isExact ? key === marks.join('') : marks.some((mark) => key.includes(mark));
    return [list, list.keys.flatMap((key, at) => (passes(key as string) ? [[at, at + 1]] : []))];
  }
  const isRange = filter.kind === 'numberRange' || filter.kind === 'dateRange';
  return [list, [isRange ? spanBetween(list, filter.from, filter.to) : spanBetween(list)]];
}

const asksForNoValue = (filter: Filter) =>
  filter.kind === 'checkbox' ? !filter.ticked : filter.kind === 'presence' && !filter.hasValue;

export async function applyFieldFilter(
  sql: Sql,
  { field, filter }: FieldFilter,
  sieve: Sieve,
): Promise<void> {
  if (filter.kind === 'text') return applyContains(sql, field, filter.text, sieve);
  if (asksForNoValue(filter)) return sieve.exclude(await readHolders(sql, field));
  if (filter.kind === 'all') {
    for (const part of filter.filters) await applyFieldFilter(sql, { field, filter: part }, sieve);
    return;
  }
  const [list, spans] = await readPassingKeys(sql, field, filter);
  for (const span of spans) sieve.admit(list, span);
  sieve.finish();
}
