// Combines sort, search and filters into a list of row numbers, with its groups.
import type { Amounts } from '@/catalog/totals/amounts';
import { activeFilters, type Filters } from '@/catalog/finding/filters';
import type { Group } from '@/catalog/order/groups';
import { Sieve } from '@/catalog/index/sieve';
import type { Template } from '@/catalog/types';

import { readWorth } from './amounts';
import type { Sql } from './connection';
import { applyFilter, applySearch, termsFor } from './matches';
import { readOrder, type AskedOrder } from './order';

export interface ItemQuery {
  template: Template;
  order: AskedOrder;
  search: string;
  filters: Filters;
  /** Keeps to these rows, such as a selection. */
  among?: number[];
}

export interface QueryResult {
  /** The matching items' row numbers, in order. They are shared, and must not be changed. */
  seqs: Int32Array;
  /** In order, and none without items. With groups off there is at most the one of the empties. */
  groups: Group[];
  /** What the headings add up. Null with groups off, or when no item has an amount. */
  worth: Amounts | null;
  /** Items in the collection, whatever the search and filters. */
  total: number;
  /** Matches of the search that the filters hide. */
  hiddenByFilters: number;
  /** No row number is higher. */
  lastSeq: number;
}

function regrouped(groups: Group[], starts: number[], count: number): Group[] {
  const kept: Group[] = [];
  for (let at = 0; at < groups.length; at++) {
    const start = starts[at]!;
    const size = (starts[at + 1] ?? count) - start;
    if (size) kept.push({ ...groups[at]!, start, count: size });
  }
  return kept;
}

export async function runQuery(sql: Sql, query: ItemQuery): Promise<QueryResult> {
  const { template, order, among } = query;
  const { fields } = template;
  const terms = termsFor(query.search, fields);
  const { seqs: all, lastSeq, groups } = await readOrder(sql, template, order);
  const worth = order.isGrouped ? await readWorth(sql, fields, lastSeq) : null;

  const sieve = new Sieve(lastSeq, all.length);
  await applySearch(sql, template, terms, sieve);
  const found = sieve.remaining;
  for (const active of activeFilters(query.filters, fields))
    await applyFilter(sql, active, order, sieve);
  const hiddenByFilters = terms.length ? found - sieve.remaining : 0;
  if (among) {
    const wanted = new Set(among);
    sieve.admitRows(all.filter((seq) => wanted.has(seq)));
    sieve.finish();
  }
  const { rows: seqs, edges } = sieve.sift(
    all,
    groups.map(({ start }) => start),
  );
  return {
    seqs,
    groups: seqs === all ? groups : regrouped(groups, edges, seqs.length),
    worth,
    total: all.length,
    hiddenByFilters,
    lastSeq,
  };
}
