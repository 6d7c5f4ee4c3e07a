// What the History screens and the value lines read.
import type { HistoryEntry } from '@/catalog/history/entries';
import { QUARTER_HOUR_MS, type ValueChange } from '@/catalog/history/valuePoints';
import type { FieldDef } from '@/catalog/types';

import type { Sql } from './connection';
import type { Seqs } from './items';
import { IN_LIST } from './records';

const ENTRY = `'{"seq":' || seq || ',"at":' || at || ',' || substr(body, 2)`;
const entriesOf = (rows: string) =>
  `SELECT '[' || coalesce(group_concat(${ENTRY}), '') || ']' FROM (${rows})`;

export type NumberedEntry = HistoryEntry & { seq: number };

export async function hasHistory(sql: Sql, collectionId: string): Promise<boolean> {
  return Boolean(
    await sql.json('SELECT 1 FROM history WHERE collectionId = ? LIMIT 1', [collectionId]),
  );
}

/** Newest first. */
export function readItemEntries(sql: Sql, seq: number): Promise<NumberedEntry[]> {
  return sql.json(entriesOf('SELECT * FROM history WHERE seq = ? ORDER BY at DESC'), [seq]);
}

/** Without `most`, all of them. */
export function readActionEntries(sql: Sql, collectionId: string, at: number, most = -1) {
  return sql.json<NumberedEntry[]>(
    entriesOf('SELECT * FROM history WHERE collectionId = ? AND at = ? LIMIT ?'),
    [collectionId, at, most],
  );
}

/** The newest actions, each with one of its entries. */
export function readActions(sql: Sql, collectionId: string, most: number) {
  return sql.json<[itemCount: number, entry: NumberedEntry][]>(
    `WITH RECURSIVE actions (at) AS (
       SELECT max(at) FROM history WHERE collectionId = ?1
       UNION ALL SELECT (SELECT max(at) FROM history WHERE collectionId = ?1 AND at < actions.at)
       FROM actions WHERE at NOT NULL LIMIT ?2)
     SELECT '[' || coalesce(group_concat('['
       || (SELECT count(*) FROM history WHERE collectionId = ?1 AND at = actions.at) || ','
       || (SELECT ${ENTRY} FROM history WHERE collectionId = ?1 AND at = actions.at) || ']'), '') || ']'
     FROM actions`,
    [collectionId, most],
  );
}

/** Of the items that the action moved, those that have moved again. */
export function readMovedSince(sql: Sql, collectionId: string, at: number): Promise<number[]> {
  return sql.json(
    `SELECT json_group_array(seq) FROM history
     WHERE collectionId = ? AND at > ? AND json_type(body, '$.movedFrom') NOT NULL`,
    [collectionId, at],
  );
}

const pathOf = (field: FieldDef | undefined) => `$."${field?.id}"`;
const ADDED_AT = "unixepoch(createdAt, 'subsec') * 1000";

export type ChangedValue = [addedAt: number, copies: number, changes: ValueChange[]];

/** For each of the rows whose value has changed. Its changes are oldest first. */
export function readValueChanges(
  sql: Sql,
  value: FieldDef,
  quantity: FieldDef | undefined,
  seqs: Seqs,
) {
  return sql.json<ChangedValue[]>(
    // Joined as text, which is much quicker. A change without the field is null, and so left out.
    `SELECT '[' || coalesce(group_concat(
       '[' || (${ADDED_AT}) || ',' || coalesce("values" -> ?2, 1) || ',[' || changes || ']]'), '') || ']'
     FROM (SELECT seq, group_concat('[' || at || ',' || trim(body -> ?1, '[]') || ','
             || coalesce(body -> '$.reverts', 'null') || ']') AS changes
           FROM history WHERE seq IN (SELECT value FROM json_each(?3)) GROUP BY seq)
     CROSS JOIN items USING (seq)`,
    [`$.values."${value.id}"`, pathOf(quantity), `[${seqs.join()}]`],
  );
}

/** What the rows whose value never changed are worth, by when they were added. */
export function readSteadyValues(
  sql: Sql,
  value: FieldDef,
  quantity: FieldDef | undefined,
  seqs: Seqs,
) {
  return sql.json<[addedAt: number, worth: number][]>(
    `SELECT json_group_array(json_array(quarter * ${QUARTER_HOUR_MS}, worth)) FROM (
       SELECT CAST(${ADDED_AT} / ${QUARTER_HOUR_MS} AS INTEGER) AS quarter,
         sum(("values" ->> ?) * coalesce("values" ->> ?, 1.0)) AS worth
       FROM items WHERE seq ${IN_LIST}
         AND NOT EXISTS (SELECT 1 FROM history WHERE seq = items.seq AND body -> ? NOT NULL)
       GROUP BY quarter HAVING worth NOT NULL)`,
    [pathOf(value), pathOf(quantity), `[${seqs.join()}]`, `$.values."${value.id}"`],
  );
}
