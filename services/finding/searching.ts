// What helps when a search is wider than one collection, or finds nothing in it.
import { maxBy, takeWhile } from 'es-toolkit';

import { fold } from '@/catalog/finding/folding';
import type { Group } from '@/catalog/order/groups';
import { sortIndex } from '@/catalog/index/entries';
import { Sieve } from '@/catalog/index/sieve';
import { nearSpellings } from '@/catalog/index/wordMatching';
import { fieldWithRole } from '@/catalog/template/roles';
import type { Term } from '@/catalog/finding/search';
import { sortLevels } from '@/catalog/order/sorting';
import type { FieldDef, Template } from '@/catalog/types';
import { DEFAULT_VIEW, type Order } from '@/catalog/order/views';
import { withSql, type Sql } from '@/db/connection';
import { readExtent, readIndexes } from '@/db/index/read';
import { readLastSeq } from '@/db/items';
import { applySearch, searchedIndexes, termsFor } from '@/db/matches';
import { readGroups, readSortKeys } from '@/db/order';
import { runQuery } from '@/db/query';
import { stopIfCancelled } from '@/utils/job';

import { listingOf, type Listing } from './browsing';

/** Enough for the first screen of results. The rest load as they are scrolled to. */
const PRELOADED_ROWS = 12;

async function countMatches(
  sql: Sql,
  template: Template,
  terms: Term[],
  lastSeq: number,
): Promise<number> {
  const sieve = new Sieve(lastSeq, Infinity);
  await applySearch(sql, template, terms, sieve);
  return sieve.remaining;
}

export interface CollectionMatches {
  template: Template;
  count: number;
}

/** The collections with matches, in the order given. An empty search matches nothing. */
export function countEverywhere(
  templates: Template[],
  search: string,
  signal?: AbortSignal,
): Promise<CollectionMatches[]> {
  return withSql(async (sql) => {
    const found: CollectionMatches[] = [];
    const lastSeq = await readLastSeq(sql);
    for (const template of templates) {
      stopIfCancelled({ signal });
      const terms = termsFor(search, template.fields);
      const count = terms.length && (await countMatches(sql, template, terms, lastSeq));
      if (count) found.push({ template, count });
    }
    return found;
  });
}

function byTitle({ fields }: Template): Order {
  const title = fieldWithRole('title', fields);
  return {
    ...DEFAULT_VIEW,
    isGrouped: false,
    sort: title ? [{ id: title.id, direction: 'asc' }] : [],
  };
}

/** One listing for each collection with matches, by title, with the first rows loaded. */
export function searchEverywhere(
  templates: Template[],
  search: string,
  signal?: AbortSignal,
): Promise<Listing[]> {
  return withSql(async (sql) => {
    stopIfCancelled({ signal });
    const queries = templates
      .filter(({ fields }) => termsFor(search, fields).length)
      .map((template) => ({ template, order: byTitle(template), search, filters: {} }));
    // Together, since most of a query's time is spent waiting for SQLite to answer.
    const all = await Promise.all(
      queries.map(async (query) => listingOf(query, await runQuery(sql, query))),
    );
    const listings = all.filter(({ seqs }) => seqs.length);
    let above = 0;
    const inSight = takeWhile(
      listings,
      ({ seqs }) => (above += seqs.length) - seqs.length < PRELOADED_ROWS,
    );
    await Promise.all(inSight.map(({ rows }) => rows.preload([], (read) => read(sql))));
    return listings;
  });
}

async function respell(sql: Sql, template: Template, search: string): Promise<string | null> {
  const terms = termsFor(search, template.fields);
  const lists = await readIndexes(sql, template.collection.id, searchedIndexes(template.fields));
  const lastSeq = await readLastSeq(sql);
  const working: { typed: string; word: string; count: number }[] = [];
  for (const term of terms) {
    if (!('text' in term)) continue;
    for (const word of new Set(lists.flatMap((list) => nearSpellings(term.text, list)))) {
      const tried = terms.map((other) => (other === term ? { text: word } : other));
      const count = await countMatches(sql, template, tried, lastSeq);
      if (count) working.push({ typed: term.text, word, count });
    }
  }
  const best = maxBy(working, ({ count }) => count);
  return best ? fold(search).replaceAll("'", '').replace(best.typed, best.word).trim() : null;
}

/** For a search without matches: the same with one letter put right, if that finds something. */
export function nearSpelling(templates: Template[], search: string): Promise<string | null> {
  return withSql(async (sql) => {
    for (const template of templates) {
      const respelled = await respell(sql, template, search);
      if (respelled) return respelled;
    }
    return null;
  });
}

/** The values of a field that repeats, with their counts and filters. None where it does not. */
export async function repeatingValues(
  template: Template,
  field: FieldDef,
  { ignoresArticles }: Order = DEFAULT_VIEW,
): Promise<Group[]> {
  const [level] = sortLevels(template.fields, [{ id: field.id, direction: 'asc' }]);
  const order = { ...DEFAULT_VIEW, ignoresArticles };
  const groups = await withSql(async (sql) => {
    const list = await readSortKeys(sql, field, order);
    return readGroups(sql, level, list, list.rows.length, order);
  });
  const values = groups.filter(({ isOneValue }) => isOneValue);
  return values.some(({ count }) => count > 1) ? values : [];
}

/** Reads the words and the titles that a first keystroke would wait for, a collection to a turn. */
export async function prepareSearch(templates: Template[]): Promise<void> {
  await Promise.all(
    templates.map(({ collection, fields }) =>
      withSql(async (sql) => {
        const title = fieldWithRole('title', fields);
        await readExtent(sql, collection.id);
        await readIndexes(sql, collection.id, [
          ...searchedIndexes(fields),
          ...(title ? [sortIndex(title)] : []),
        ]);
      }),
    ),
  );
}
