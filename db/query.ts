// Combines sort, search and filters into a list of row numbers, with its groups.
import { uniq } from 'es-toolkit';

import {
  DOUBLES,
  NOT_OWNED,
  fieldFilters,
  marksOwned,
  type Filters,
} from '@/catalog/finding/filters';
import { orderIndex } from '@/catalog/index/entries';
import { regrouped, type Group } from '@/catalog/order/groups';
import { rulingField, sortLevels } from '@/catalog/order/sorting';
import type { Amounts } from '@/catalog/totals/amounts';
import { CHART_ROLES } from '@/catalog/totals/charts';
import type { FieldDef, Template } from '@/catalog/types';

import { readAmounts, readFirstAmounts } from './amounts';
import type { Sql } from './connection';
import { EVERYTHING, recall, remember } from './index/cache';
import { readDoubles, readOwnedElsewhere } from './index/figures';
import { listOf, type Wanted } from './index/read';
import { applyFieldFilter } from './matches';
import { readOrder, type AskedOrder } from './order';
import { find, partsSearched } from './search';

export interface ItemQuery {
  template: Template;
  order: AskedOrder;
  search: string;
  filters: Filters;
  /** Keeps to these rows, such as a selection. */
  among?: number[];
  /** Leaves these rows out. */
  except?: number[];
  /** Otherwise a search that finds nothing lists what comes closest. */
  needsEveryWord?: boolean;
}

export interface QueryResult {
  /** The matching items' row numbers, in order. They are shared, and must not be changed. */
  seqs: Int32Array;
  /** In order, and none without items. With groups off there is at most the one of the empties. */
  groups: Group[];
  /** What the headings add up: the sorted money, or else the collection's worth. Null with groups off. */
  worth: Amounts | null;
  /** By row number, 1 where the figure is owned. Null but in a wishlist or a checklist. */
  owned: Uint8Array | null;
  /** The typed words that were left out, because no item has them all. */
  setAside: string[];
  /** The listed rows whose title or box number is exactly what was typed. */
  exact: number[];
  /** Items in the collection, whatever the search and filters. */
  total: number;
  /** Matches of the search that the filters hide. */
  hiddenByFilters: number;
  /** No row number is higher. */
  lastSeq: number;
}

interface Owned {
  rows: number[];
  marks: Uint8Array;
}

async function readOwned(sql: Sql, template: Template, lastSeq: number): Promise<Owned | null> {
  if (!marksOwned(template.collection)) return null;
  const place = { collectionId: template.collection.id, index: EVERYTHING, part: 'owned' };
  const known = recall<Owned>(place);
  if (known) return known;
  const [rows, marks] = [await readOwnedElsewhere(sql, template), new Uint8Array(lastSeq + 1)];
  for (const row of rows) marks[row] = 1;
  return remember(place, { rows, marks }, lastSeq + rows.length * 8);
}

function sortedMoney({ template, order }: ItemQuery): FieldDef | undefined {
  const field = rulingField(sortLevels(template.fields, order.sort)[0]);
  return field?.isMoney ? field : undefined;
}

function readHeadingAmounts(sql: Sql, query: ItemQuery, lastSeq: number): Promise<Amounts | null> {
  const [{ collection, fields }, money] = [query.template, sortedMoney(query)];
  if (money) return readAmounts(sql, fields, money, lastSeq);
  return readFirstAmounts(sql, fields, CHART_ROLES[collection.kind].worth, lastSeq);
}

/** What the query is likely to read besides its order, so that one trip fetches it all. */
function partsFor({ template, order, search, filters }: ItemQuery): Wanted[] {
  const { collection, fields } = template;
  const addedUp = order.isGrouped ? [...CHART_ROLES[collection.kind].worth, 'quantity'] : [];
  const keyed = fields.filter(
    ({ id, role }) => (filters[id] && filters[id].kind !== 'text') || addedUp.includes(role!),
  );
  const searched = search.trim() ? partsSearched(fields) : [];
  return [...keyed.map(({ id }) => listOf(orderIndex(id))), ...searched];
}

export async function runQuery(sql: Sql, query: ItemQuery): Promise<QueryResult> {
  const { template, order, filters, among, except } = query;
  const { fields } = template;
  const { seqs: all, lastSeq, groups } = await readOrder(sql, template, order, partsFor(query));
  const worth = order.isGrouped ? await readHeadingAmounts(sql, query, lastSeq) : null;
  const owned = await readOwned(sql, template, lastSeq);

  const { sieve, exact, setAside } = await find(sql, query, { seqs: all, lastSeq });
  const found = sieve.remaining;
  for (const active of fieldFilters(filters, fields)) await applyFieldFilter(sql, active, sieve);
  if (filters[DOUBLES]) sieve.keep(await readDoubles(sql, template));
  if (filters[NOT_OWNED] && owned) sieve.exclude(owned.rows);
  const hiddenByFilters = query.search.trim() ? found - sieve.remaining : 0;
  // Given rows may have left the collection since.
  const members = (seqs: number[], wanted = new Set(seqs)) => all.filter((seq) => wanted.has(seq));
  if (among) sieve.keep(members(among));
  if (except) sieve.exclude(members(except));
  const { rows: seqs, edges } = sieve.sift(
    all,
    groups.map(({ start }) => start),
  );
  return {
    seqs,
    groups: seqs === all ? groups : regrouped(groups, edges, seqs.length),
    worth,
    owned: owned?.marks ?? null,
    setAside,
    exact: sieve.awaiting(uniq(exact)),
    total: all.length,
    hiddenByFilters,
    lastSeq,
  };
}
