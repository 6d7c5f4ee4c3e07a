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

const PAGES_AT_ONCE = 100;

interface PageEntry {
  indexId: number;
  pageId: number;
  start: PageStart;
}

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
    await sql.run(
      `INSERT OR REPLACE INTO indexPages SELECT value ->> 0, value ->> 1, value -> 2, value ->> 3,
         value ->> 4, value ->> 5, value ->> 6, value ->> 7 FROM json_each(?)`,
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

/** Takes the changes by index id. */
export async function writePages(
  sql: Sql,
  changed: Map<number, KeyChanges>,
  job: Job,
): Promise<void> {
  const entries = await sql.json<PageEntry[]>(
    `SELECT json_group_array(json_object('indexId', indexId, 'pageId', id, 'start', json(start)))
     FROM indexPages WHERE indexId ${IN_LIST}`,
    [JSON.stringify([...changed.keys()])],
  );
  const entriesOf = groupBy(entries, ({ indexId }) => indexId);
  const shares: Share[] = [];
  for (const [indexId, changes] of changed) {
    const pages = (entriesOf[indexId] ?? []).sort((one, other) =>
      comparePageStarts(one.start, other.start),
    );
    const starts = pages.map(({ start }) => start);
    for (const [page, share] of shareOut(listOfChanges(changes), starts)) {
      shares.push({ indexId, pageId: pages[page]?.pageId ?? null, changes: share });
    }
    await giveWay(job);
  }
  for (const some of chunk(shares, PAGES_AT_ONCE)) await rewrite(sql, some, job);
}
