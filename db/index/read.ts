import { MEMBER_INDEX } from '@/catalog/index/entries';
import type { KeyList } from '@/catalog/index/keyList';
import { listOfPages, numbersIn } from '@/catalog/index/pages';
import type { RowRuns } from '@/catalog/index/ranking';
import type { Join } from '@/catalog/index/wordMatching';

import type { Sql } from '../connection';
import { EXTENT, MEMBERS, recall, remember, rowsOnly } from './cache';
import { PAGE_ORDER, phraseId } from './tables';

const INDEX_ID = '(SELECT id FROM indexes WHERE collectionId = ? AND name = ?)';
const fromPages = (columns: string) =>
  `FROM (SELECT ${columns} FROM indexPages WHERE indexId = ${INDEX_ID} ORDER BY ${PAGE_ORDER})`;
const joined = (column: string) => `coalesce(group_concat("${column}", ''), '')`;

const WHOLE = `SELECT json_group_array(keyCount) || '|' || ${joined('rows')} || '|' || ${joined('sizes')}
  || '|' || ${joined('keys')} ${fromPages('keyCount, "rows", sizes, keys')}`;
const ROWS = `SELECT ${joined('rows')} ${fromPages('"rows"')}`;

/** The list is shared, and must not be changed. */
export async function readIndex(sql: Sql, collectionId: string, name: string): Promise<KeyList> {
  const known = recall<KeyList>(collectionId, name);
  if (known) return known;
  const text = await sql.text(WHOLE, [collectionId, name]);
  // The keys come last, since they may hold the bar themselves.
  const [counts = '', rows = '', sizes = ''] = text.split('|', 3);
  const keys = text.slice(counts.length + rows.length + sizes.length + 3);
  const list = listOfPages({ keys, sizes, rows }, JSON.parse(counts) as number[]);
  remember(collectionId, name, list, list.rows.length);
  return list;
}

export async function readIndexes(
  sql: Sql,
  collectionId: string,
  names: string[],
): Promise<KeyList[]> {
  const lists: KeyList[] = [];
  for (const name of names)
    lists.push(recall(collectionId, name) ?? (await readIndex(sql, collectionId, name)));
  return lists;
}

/** An index's rows in key order, for when its keys do not matter. */
export async function readIndexRows(
  sql: Sql,
  collectionId: string,
  name: string,
): Promise<number[]> {
  const known =
    recall<KeyList>(collectionId, name)?.rows ?? recall<number[]>(collectionId, rowsOnly(name));
  if (known) return known;
  const rows = numbersIn(await sql.text(ROWS, [collectionId, name]));
  remember(collectionId, rowsOnly(name), rows, rows.length);
  return rows;
}

// A page's rows ascend, so it has no gap if it ends where its length says.
const MEMBER_RUNS = `
  SELECT coalesce(group_concat(iif(substr("rows", -length(ending)) = ending, ',-' || first || ',' || rowCount, "rows"), ''), '')
  FROM (SELECT "rows", rowCount, start ->> 1 AS first, ',' || ((start ->> 1) + rowCount - 1) AS ending
        FROM indexPages WHERE indexId = ${INDEX_ID})`;

/** A collection's rows, in no order. Items are mostly added one after another, so this is short. */
export async function readMemberRuns(sql: Sql, collectionId: string): Promise<RowRuns> {
  const known = recall<RowRuns>(collectionId, MEMBERS);
  if (known) return known;
  const runs = numbersIn(await sql.text(MEMBER_RUNS, [collectionId, MEMBER_INDEX]));
  remember(collectionId, MEMBERS, runs, runs.length);
  return runs;
}

/** How many items a collection has, and a row number that none of them exceeds. */
export async function readExtent(
  sql: Sql,
  collectionId: string,
): Promise<[total: number, lastSeq: number]> {
  const known = recall<[number, number]>(collectionId, EXTENT);
  if (known) return known;
  const extent = await sql.json<[number, number]>(
    `SELECT json_array(total(rowCount), coalesce((SELECT seq FROM sqlite_sequence WHERE name = 'items'), 0))
       FROM indexPages WHERE indexId = ${INDEX_ID}`,
    [collectionId, MEMBER_INDEX],
  );
  remember(collectionId, EXTENT, extent, 0);
  return extent;
}

/** The rows whose phrase really has the words of its join side by side. */
export function readJoined(
  sql: Sql,
  collectionId: string,
  joins: (Join & { index: string })[],
): Promise<number[]> {
  // instr, unlike LIKE, has no wildcards to escape.
  return sql.json(
    `WITH asked AS MATERIALIZED (
       SELECT indexes.id AS indexId, value ->> 'needle' AS needle, value -> 'rows' AS candidates
       FROM json_each(?) CROSS JOIN indexes ON collectionId = ? AND name = value ->> 'index')
     SELECT json_group_array(candidate.value)
     FROM asked CROSS JOIN json_each(candidates) AS candidate
     CROSS JOIN phrases ON phrases.id = ${phraseId('indexId', 'candidate.value')}
     WHERE instr(text, needle)`,
    [JSON.stringify(joins), collectionId],
  );
}
