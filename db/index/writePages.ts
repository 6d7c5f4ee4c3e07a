// Merges changes into the stored pages that they fall in.
import { chunk, groupBy } from 'es-toolkit';

import {
  emptyList,
  listOfChanges,
  withChanges,
  type KeyChanges,
  type KeyList,
} from '@/catalog/index/keyList';
import {
  comparePageStarts,
  intoPages,
  listOfPages,
  shareOut,
  startOfPage,
  textOfPage,
  type PageText,
  type PageStart,
} from '@/catalog/index/pages';
import { giveWay, type Job } from '@/utils/job';

import type { Sql } from '../connection';
import { IN_LIST } from '../records';

const PAGES_AT_ONCE = 400;
/** A few changed keys are each looked up, and many in this number of stretches. */
const MOST_LOOKUPS = 32;

type PageEntry = [indexId: number, pageId: number, start: PageStart];

interface Share {
  indexId: number;
  /** Null while the index has no page. */
  pageId: number | null;
  changes: KeyList;
}

/** A page without an id is new. */
type Placed = Pick<Share, 'indexId' | 'pageId'> & { page: KeyList };

async function storePages(sql: Sql, pages: Placed[], job: Job): Promise<void> {
  for (const some of chunk(pages, PAGES_AT_ONCE)) {
    const rows = some.map(({ indexId, pageId, page }) => {
      const text = textOfPage(page);
      return [
        pageId,
        indexId,
        startOfPage(page),
        page.keys.length,
        page.rows.length,
        text.keys,
        text.sizes,
        text.rows,
      ];
    });
    // Not REPLACE, whose deletion has SQLite rewrite each page's neighbours as well.
    await sql.run(
      `INSERT INTO indexPages SELECT value ->> 0, value ->> 1, value -> 2, value ->> 3,
         value ->> 4, value ->> 5, value ->> 6, value ->> 7 FROM json_each(?) WHERE true
       ON CONFLICT (id) DO UPDATE SET start = excluded.start, keyCount = excluded.keyCount,
         rowCount = excluded.rowCount, keys = excluded.keys, sizes = excluded.sizes,
         "rows" = excluded."rows"`,
      [JSON.stringify(rows)],
    );
    await giveWay(job);
  }
}

async function rewrite(sql: Sql, shares: Share[], job: Job): Promise<void> {
  const stored = await sql.json<Record<number, PageText>>(
    `SELECT json_group_object(CAST(id AS TEXT), json_object('keys', keys, 'sizes', sizes, 'rows', "rows"))
     FROM indexPages WHERE id ${IN_LIST}`,
    [JSON.stringify(shares.map(({ pageId }) => pageId))],
  );
  const pages: Placed[] = [];
  const emptied: (number | null)[] = [];
  for (const { indexId, pageId, changes } of shares) {
    const merged = withChanges(
      pageId === null ? emptyList() : listOfPages(stored[pageId]!),
      changes,
    );
    intoPages(merged).forEach((page, at) =>
      pages.push({ indexId, pageId: at ? null : pageId, page }),
    );
    if (!merged.rows.length) emptied.push(pageId);
    await giveWay(job);
  }
  await storePages(sql, pages, job);
  if (emptied.length)
    await sql.run(`DELETE FROM indexPages WHERE id ${IN_LIST}`, [JSON.stringify(emptied)]);
}

/** Every page that a change can fall in, and few others. The first takes what precedes it. */
function readPagesNear(sql: Sql, changed: [number, KeyList][]): Promise<PageEntry[]> {
  const stretches = changed.flatMap(([indexId, { keys }]) =>
    chunk(keys, Math.ceil(keys.length / MOST_LOOKUPS)).map((some) => [
      indexId,
      some[0],
      some.at(-1),
    ]),
  );
  return sql.json(
    `WITH stretches (wanted, low, high) AS MATERIALIZED (
       SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?))
     SELECT json_group_array(json_array(indexId, id, json(start))) FROM (
       SELECT DISTINCT indexId, id, start FROM stretches CROSS JOIN indexPages ON indexId = wanted
       WHERE start ->> 0 >= coalesce(
           (SELECT max(start ->> 0) FROM indexPages WHERE indexId = wanted AND start ->> 0 < low), low)
         AND start ->> 0 <= max(high, (SELECT min(start ->> 0) FROM indexPages WHERE indexId = wanted)))`,
    [JSON.stringify(stretches)],
  );
}

/** Takes the changes by index id. */
export async function writePages(
  sql: Sql,
  changed: Map<number, KeyChanges>,
  job: Job,
): Promise<void> {
  const lists: [number, KeyList][] = [];
  for (const [indexId, changes] of changed) {
    lists.push([indexId, listOfChanges(changes)]);
    await giveWay(job);
  }
  const entriesOf = groupBy(await readPagesNear(sql, lists), ([indexId]) => indexId);
  const shares: Share[] = [];
  for (const [indexId, changes] of lists) {
    const pages = (entriesOf[indexId] ?? []).sort((one, other) =>
      comparePageStarts(one[2], other[2]),
    );
    const starts = pages.map(([, , start]) => start);
    for (const [page, share] of shareOut(changes, starts))
      shares.push({ indexId, pageId: pages[page]?.[1] ?? null, changes: share });
    await giveWay(job);
  }
  for (const some of chunk(shares, PAGES_AT_ONCE)) await rewrite(sql, some, job);
}
