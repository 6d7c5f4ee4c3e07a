// Reads what the figures and charts of some rows are made from.
import type { Amounts } from '@/catalog/totals/amounts';
import { barsOf, type Bar, type Listed, type Measure } from '@/catalog/totals/charts';
import type { Filter, KeyRange } from '@/catalog/finding/filters';
import { startsOf } from '@/catalog/index/keyList';
import { Sieve } from '@/catalog/index/sieve';
import { sortLevels } from '@/catalog/order/sorting';
import { figuresOf, moneyFieldsOf, type Figures } from '@/catalog/totals/totals';
import type { FieldDef } from '@/catalog/types';

import { readAmounts } from './amounts';
import type { Sql } from './connection';
import { readLastSeq } from './items';
import { applyFilter } from './matches';
import { readGroups, readSortKeys } from './order';
import type { ItemQuery, QueryResult } from './query';

/** The amounts of each money field among `shown`. Copies are counted from all `fields`. */
export async function readMoney(
  sql: Sql,
  fields: FieldDef[],
  shown: FieldDef[],
  lastSeq: number,
): Promise<Amounts[]> {
  const money = [];
  for (const field of moneyFieldsOf(shown)) {
    money.push(await readAmounts(sql, fields, field, lastSeq));
  }
  return money;
}

export async function readFigures(
  sql: Sql,
  fields: FieldDef[],
  money: Amounts[],
  { seqs, lastSeq }: QueryResult,
): Promise<Figures> {
  return figuresOf(await readAmounts(sql, fields, undefined, lastSeq), money, seqs);
}

/** The groups that the list has when sorted by the field, with dates by year. */
export async function readBars(
  sql: Sql,
  { order }: ItemQuery,
  field: FieldDef,
  listed: Listed,
  measure: Measure,
): Promise<Bar[]> {
  const [level] = sortLevels([field], [{ id: field.id, direction: 'asc' }]);
  const list = await readSortKeys(sql, field, order);
  const asked = { ...order, isGrouped: true, isBroad: true };
  return barsOf(await readGroups(sql, level, list, listed.total, asked), list, listed, measure);
}

/** One filter for the rows that pass both, since a field holds only one. */
export async function readOverlap(
  sql: Sql,
  { order }: ItemQuery,
  field: FieldDef,
  standing: Filter,
  { filter, label }: Pick<Bar, 'label' | 'filter'>,
): Promise<Filter> {
  const list = await readSortKeys(sql, field, order);
  const sieve = new Sieve(await readLastSeq(sql), Infinity);
  await applyFilter(sql, { field, filter }, order, sieve);
  const alone = sieve.remaining;
  await applyFilter(sql, { field, filter: standing }, order, sieve);
  if (sieve.remaining === alone) return filter;

  const starts = startsOf(list);
  const passes = (at: number) => at >= 0 && sieve.awaits(list.rows[starts[at]!]!);
  const groups: KeyRange[] = [];
  list.keys.forEach((key, at) => {
    if (!passes(at)) return;
    if (passes(at - 1)) groups[groups.length - 1]!.to = key;
    else groups.push({ label, from: key, to: key });
  });
  return { kind: 'groups', groups, ignoresArticles: order.ignoresArticles };
}
