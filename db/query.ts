// Combines sort, search and filters into a list of row numbers.
import { activeFilters, type Filters } from '@/catalog/filters';
import { countTrailingEmpties, keepMembers } from '@/catalog/ranking';
import { searchTerms } from '@/catalog/search';
import type { Template } from '@/catalog/types';
import type { Order } from '@/catalog/views';

import type { Sql } from './connection';
import { readFilterMatches, readSearchMatches } from './matches';
import { readOrder } from './order';

export interface ItemQuery {
  template: Template;
  order: Order;
  search: string;
  filters: Filters;
}

export interface QueryResult {
  seqs: Int32Array;
  /** How many rows at the end have no value to sort by. */
  emptyCount: number;
  /** Items in the collection, whatever the search and filters. */
  total: number;
  /** Matches of the search that the filters hide. */
  hiddenByFilters: number;
}

export async function runQuery(
  sql: Sql,
  { template, order, search, filters }: ItemQuery,
): Promise<QueryResult> {
  const terms = searchTerms(search);
  const { seqs: all, lastSeq, ranking } = await readOrder(sql, template, order.sort);
  const found = terms.length
    ? keepMembers(all, await readSearchMatches(sql, template.collection.id, terms), lastSeq)
    : all;

  let seqs = found;
  for (const active of activeFilters(filters, template.fields)) {
    const wanted = active.filter.kind !== 'checkbox' || active.filter.ticked;
    seqs = keepMembers(seqs, await readFilterMatches(sql, active), lastSeq, wanted);
  }
  return {
    seqs,
    emptyCount: countTrailingEmpties(seqs, ranking),
    total: all.length,
    hiddenByFilters: terms.length ? found.length - seqs.length : 0,
  };
}
