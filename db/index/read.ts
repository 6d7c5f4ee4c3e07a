// Reads indexes through the cache. All that is asked for at once takes one trip to SQLite.
import { chunk, uniqBy } from 'es-toolkit';

import { MEMBER_INDEX, isProse } from '@/catalog/index/entries';
import type { KeyList } from '@/catalog/index/keyList';
import { Prose } from '@/catalog/index/prose';
import type { RowRuns } from '@/catalog/index/ranking';

import type { Sql } from '../connection';
import { recall, remember } from './cache';
import { PARTS, READ_PARTS } from './parts';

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

/** A stored row is about six characters, and in memory a number, a rank and an amount. */
const BYTES_PER_CHARACTER = 3;

const nameOf = ({ index, part }: Wanted) => `${part} ${index}`;

/** A cached list follows small writes, so the parts that it implies need not be read again. */
const PARTS_OF_LIST: Partial<Record<Wanted['part'], (list: KeyList) => unknown>> = {
  rows: ({ rows }) => rows,
  runs: ({ rows }) => rows,
  extent: ({ rows }) => [rows.length, rows.at(-1) ?? 0],
};

function recallPart(collectionId: string, { index, part }: Wanted): unknown {
  const [known, partOf] = [recall({ collectionId, index, part }), PARTS_OF_LIST[part]];
  if (known || !partOf) return known;
  const list = recall<KeyList>({ collectionId, index, part: 'list' });
  return list && partOf(list);
}

/** Call it ahead with all that a query will need. The answers are shared, and must not be changed. */
export async function readParts(
  sql: Sql,
  collectionId: string,
  wanted: Wanted[],
): Promise<unknown[]> {
  const answers = wanted.map((one) => recallPart(collectionId, one));
  if (answers.every(Boolean)) return answers;
  const missing = uniqBy(
    wanted.filter((_, at) => !answers[at]),
    nameOf,
  );
  const cell = await sql.text(READ_PARTS, [collectionId, JSON.stringify(missing)]);
  const fresh = new Map<string, unknown>();
  for (const [key, text = ''] of chunk(cell.split('\r'), 2)) {
    const one = missing[Number(key)]!;
    const answer = PARTS[one.part].read(text);
    const unread = answer instanceof Prose ? answer.list.rows.length * 4 : 0;
    remember({ collectionId, ...one }, answer, text.length * BYTES_PER_CHARACTER + unread);
    fresh.set(nameOf(one), answer);
  }
  return wanted.map((one, at) => answers[at] ?? fresh.get(nameOf(one)));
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
