// What helps when a search is wider than one collection, or finds nothing in it.
import { isEqual, maxBy, sortBy, takeWhile } from 'es-toolkit';

import { fold } from '@/catalog/finding/folding';
import type { Group } from '@/catalog/order/groups';
import { sortIndex } from '@/catalog/index/entries';
import { Sieve } from '@/catalog/index/sieve';
import { nearSpellings } from '@/catalog/index/wordMatching';
import { fieldWithRole } from '@/catalog/template/roles';
import { sortLevels } from '@/catalog/order/sorting';
import type { FieldDef, Template } from '@/catalog/types';
import { DEFAULT_VIEW, type Order } from '@/catalog/order/views';
import { withSql, type Sql } from '@/db/connection';
import { EXTENT, listOf, readExtent, readParts } from '@/db/index/read';
import { readVocabularies } from '@/db/index/words';
import { readGroups, readSortKeys } from '@/db/order';
import { runQuery } from '@/db/query';
import { applySearch, partsSearched, searchedIndexes, wordsFor } from '@/db/search';
import { stopIfCancelled } from '@/utils/job';

import { listingOf, type Listing } from './browsing';

/** Enough for the first screen of results. The rest load as they are scrolled to. */
const PRELOADED_ROWS = 12;

async function countMatches(sql: Sql, template: Template, words: string[]): Promise<number> {
  const [total, lastSeq] = await readExtent(sql, template.collection.id);
  const sieve = new Sieve(lastSeq, total);
  await applySearch(sql, template, words, sieve);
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
    for (const template of templates) {
      stopIfCancelled({ signal });
      const words = wordsFor(search, template.fields);
      const count = words.length && (await countMatches(sql, template, words));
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

/** Those that set aside the same words as the closest of all does. */
function closestListings(listings: Listing[]): Listing[] {
  const [closest] = sortBy(listings, [
    ({ exact }) => Number(!exact.length),
    ({ setAside }) => setAside.length,
    ({ setAside }) => setAside.join('').length,
  ]);
  return listings.filter(({ setAside }) => isEqual(setAside, closest!.setAside));
}

/** One listing for each collection with matches, by title, with the first rows loaded. */
export function searchEverywhere(
  templates: Template[],
  search: string,
  signal?: AbortSignal,
): Promise<Listing[]> {
  return withSql(async (sql) => {
    stopIfCancelled({ signal });
    const searched = templates.filter(({ fields }) => wordsFor(search, fields).length);
    async function listAll(needsEveryWord: boolean): Promise<Listing[]> {
      // Together, since most of a query's time is spent waiting for SQLite to answer.
      const all = await Promise.all(
        searched.map(async (template) => {
          const query = { template, order: byTitle(template), search, filters: {}, needsEveryWord };
          return listingOf(query, await runQuery(sql, query));
        }),
      );
      return all.filter(({ seqs }) => seqs.length);
    }
    const whole = await listAll(true);
    const listings = whole.length ? whole : closestListings(await listAll(false));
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
  const { collection, fields } = template;
  const words = wordsFor(search, fields);
  const known = await readVocabularies(sql, collection.id, searchedIndexes(fields));
  const working: { typed: string; word: string; count: number }[] = [];
  for (const typed of words) {
    for (const word of new Set(known.flatMap((list) => nearSpellings(typed, list)))) {
      const tried = words.map((other) => (other === typed ? word : other));
      const count = await countMatches(sql, template, tried);
      if (count) working.push({ typed, word, count });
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
export async function repeatingValues(template: Template, field: FieldDef): Promise<Group[]> {
  const [level] = sortLevels(template.fields, [{ id: field.id, direction: 'asc' }]);
  const groups = await withSql(async (sql) => {
    const list = await readSortKeys(sql, field, DEFAULT_VIEW);
    return readGroups(sql, level, list, list.rows.length, DEFAULT_VIEW);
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
        const order = title ? [listOf(sortIndex(title))] : [];
        await readParts(sql, collection.id, [EXTENT, ...partsSearched(fields), ...order]);
      }),
    ),
  );
}
