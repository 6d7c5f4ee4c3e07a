// Reads indexes through the cache. All that is asked for at once takes one trip to SQLite.
import { chunk, isEqual, uniqWith } from 'es-toolkit';

import { MEMBER_INDEX, isProse } from '@/catalog/index/entries';
import type { KeyList } from '@/catalog/index/keyList';
import { listOfPages, numbersIn } from '@/catalog/index/pages';
import { Prose } from '@/catalog/index/prose';
import type { RowRuns } from '@/catalog/index/ranking';

import type { Sql } from '../connection';
import { recall, remember } from './cache';
import { PAGE_ORDER } from './tables';

const fromPages = (columns: string) =>
  `FROM (SELECT ${columns} FROM indexPages WHERE indexId = asked.indexId ORDER BY ${PAGE_ORDER})`;
const joined = (column: string) => `coalesce(group_concat("${column}", ''), '')`;

function readList(text: string): KeyList {
  // The keys come last, since they may hold the bar themselves.
  const [counts = '', rows = '', sizes = ''] = text.split('|', 3);
  const keys = text.slice(counts.length + rows.length + sizes.length + 3);
  return listOfPages({ keys, sizes, rows }, JSON.parse(counts) as number[]);
}

const SELECT_LIST = `SELECT json_group_array(keyCount) || '|' || ${joined('rows')} || '|' ||
  ${joined('sizes')} || '|' || ${joined('keys')} ${fromPages('keyCount, "rows", sizes, keys')}`;

/** Up to this many pages, one trip for the whole index is quicker than several for its parts. */
export const MOST_PAGES_READ_WHOLE = 100;

// As a list, but with each page's id and number of rows in the place of its rows.
const SELECT_WORDS = `SELECT json_group_array(keyCount) || '|' || group_concat(',' || id || ',' || rowCount, '')
  || '|' || ${joined('sizes')} || '|' || ${joined('keys')} ${fromPages('id, keyCount, rowCount, sizes, keys')}`;

function readProse(text: string): KeyList | Prose {
  const { rows, ...words } = readList(text.slice(1));
  if (text.startsWith('L')) return { ...words, rows };
  const pages = chunk(rows, 2).map(([id, rowCount]) => ({ id: id!, rowCount: rowCount! }));
  return new Prose(words, pages);
}

/** What can be read of an index. */
const PARTS = {
  list: { select: SELECT_LIST, read: readList },
  prose: {
    select: `SELECT iif(count(*) > ${MOST_PAGES_READ_WHOLE}, 'W' || (${SELECT_WORDS}), 'L' || (${SELECT_LIST}))
      FROM indexPages WHERE indexId = asked.indexId`,
    read: readProse,
  },
  rows: { select: `SELECT ${joined('rows')} ${fromPages('"rows"')}`, read: numbersIn },
  // A page's rows ascend, so it has no gap if it ends where its length says.
  runs: {
    select: `SELECT coalesce(group_concat(iif(substr("rows", -length(ending)) = ending, ',-' || first || ',' || rowCount, "rows"), ''), '')
      ${fromPages(`"rows", rowCount, start ->> 1 AS first, ',' || ((start ->> 1) + rowCount - 1) AS ending`)}`,
    read: numbersIn,
  },
  extent: {
    select: `SELECT ',' || coalesce(sum(rowCount), 0) || ',' ||
        coalesce((SELECT seq FROM sqlite_sequence WHERE name = 'items'), 0)
      FROM indexPages WHERE indexId = asked.indexId`,
    read: numbersIn,
  },
};

export interface Wanted {
  index: string;
  part: keyof typeof PARTS;
}

export const listOf = (index: string): Wanted => ({ index, part: 'list' });
export const rowsOf = (index: string): Wanted => ({ index, part: 'rows' });
export const wordsOf = (index: string): Wanted => ({
  index,
  part: isProse(index) ? 'prose' : 'list',
});
export const MEMBER_RUNS: Wanted = { index: MEMBER_INDEX, part: 'runs' };
export const EXTENT: Wanted = { index: MEMBER_INDEX, part: 'extent' };

const CASES = Object.entries(PARTS).map(([part, { select }]) => `WHEN '${part}' THEN (${select})`);
// No key holds a carriage return.
const READ_PARTS = `
  WITH asked AS MATERIALIZED (
    SELECT key, value ->> 'part' AS part,
      (SELECT id FROM indexes WHERE collectionId = ? AND name = value ->> 'index') AS indexId
    FROM json_each(?))
  SELECT group_concat(key || char(13) || CASE part ${CASES.join(' ')} END, char(13)) FROM asked`;

/** A stored row is about six characters, and in memory a number, a rank and an amount. */
const BYTES_PER_CHARACTER = 3;

function recallPart(collectionId: string, { index, part }: Wanted): unknown {
  const list = part === 'rows' ? recall<KeyList>({ collectionId, index, part: 'list' }) : undefined;
  return list?.rows ?? recall({ collectionId, index, part });
}

/** Call it ahead with all that a query will need. The answers are shared, and must not be changed. */
export async function readParts(
  sql: Sql,
  collectionId: string,
  wanted: Wanted[],
): Promise<unknown[]> {
  const answers = wanted.map((one) => recallPart(collectionId, one));
  const missing = uniqWith(
    wanted.filter((_, at) => !answers[at]),
    isEqual,
  );
  if (!missing.length) return answers;
  const cell = await sql.text(READ_PARTS, [collectionId, JSON.stringify(missing)]);
  for (const [key, text = ''] of chunk(cell.split('\r'), 2)) {
    const one = missing[Number(key)]!;
    const answer = PARTS[one.part].read(text);
    const unread = answer instanceof Prose ? answer.list.rows.length * 4 : 0;
    remember({ collectionId, ...one }, answer, text.length * BYTES_PER_CHARACTER + unread);
    wanted.forEach((other, at) => isEqual(one, other) && (answers[at] = answer));
  }
  return answers;
}

async function readPart<T>(sql: Sql, collectionId: string, wanted: Wanted): Promise<T> {
  return (recallPart(collectionId, wanted) ??
    (await readParts(sql, collectionId, [wanted]))[0]) as T;
}

export function readIndex(sql: Sql, collectionId: string, name: string): Promise<KeyList> {
  return readPart(sql, collectionId, listOf(name));
}

/** An index's rows in key order, for when its keys do not matter. */
export function readIndexRows(sql: Sql, collectionId: string, name: string): Promise<number[]> {
  return readPart(sql, collectionId, rowsOf(name));
}

/** A collection's rows. Items are mostly added one after another, so this is short. */
export function readMemberRuns(sql: Sql, collectionId: string): Promise<RowRuns> {
  return readPart(sql, collectionId, MEMBER_RUNS);
}

/** How many items a collection has, and a row number that none of them exceeds. */
export function readExtent(
  sql: Sql,
  collectionId: string,
): Promise<[total: number, lastSeq: number]> {
  return readPart(sql, collectionId, EXTENT);
}
