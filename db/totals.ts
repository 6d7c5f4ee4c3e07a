// Reads what the figures and charts of some rows are made from.
import type { Amounts } from '@/catalog/totals/amounts';
import { barsOf, type Bar, type Listed, type Measure } from '@/catalog/totals/charts';
import { sortLevels } from '@/catalog/order/sorting';
import { figuresOf, moneyFieldsOf, type Figures } from '@/catalog/totals/totals';
import type { CollectionKind, FieldDef } from '@/catalog/types';

import { readAmounts } from './amounts';
import type { Sql } from './connection';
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
  kind: CollectionKind,
): Promise<Figures> {
  return figuresOf(await readAmounts(sql, fields, undefined, lastSeq), money, seqs, kind);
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
