// The history table: one row for each item that an action changed. It follows its item.
import { saysAnything, type HistoryEntry, type HistoryRecord } from '@/catalog/history/entries';
import { giveWay, type Job } from '@/utils/job';

import { noteChanged } from './changedSubjects';
import type { Sql } from './connection';
import { IN_LIST } from './records';

const RECORDS_AT_ONCE = 1_000;

// The body is JSON already: joining it in as text saves SQLite from parsing it.
const RECORD = `'{"itemId":' || json_quote(items.id) || ',"at":' || at || ',' || substr(body, 2)`;

type Visit = (records: HistoryRecord[], rowIds: number[]) => Promise<void> | void;

async function visitRows(sql: Sql, rowIds: number[], job: Job, visit: Visit): Promise<void> {
  for (let start = 0; start < rowIds.length; start += RECORDS_AT_ONCE) {
    const [found, records] = await sql.json<[number[], HistoryRecord[]]>(
      `SELECT '[' || json_group_array(history.rowid) || ',[' || coalesce(group_concat(${RECORD}), '') || ']]'
       FROM history CROSS JOIN items USING (seq) WHERE history.rowid ${IN_LIST}`,
      [`[${rowIds.slice(start, start + RECORDS_AT_ONCE).join()}]`],
    );
    await visit(records, found);
    await giveWay(job);
  }
}

const rowIdsWhere = (sql: Sql, condition: string, params: string[] = []) =>
  sql.json<number[]>(`SELECT json_group_array(rowid) FROM history WHERE ${condition}`, params);

/** All of it, some at a time. */
export async function visitHistory(sql: Sql, job: Job, visit: Visit): Promise<void> {
  await visitRows(sql, await rowIdsWhere(sql, 'rowid > 0'), job, visit);
}

/** Each item's are oldest first. */
export function readHistoryOf(sql: Sql, seqs: number[]): Promise<HistoryRecord[]> {
  return sql.json(
    `SELECT '[' || coalesce(group_concat(${RECORD}), '') || ']'
     FROM history CROSS JOIN items USING (seq) WHERE history.seq ${IN_LIST}`,
    [`[${seqs.join()}]`],
  );
}

/** Their items must be stored already. A record without one is dropped. */
export async function addHistory(sql: Sql, records: HistoryRecord[]): Promise<void> {
  if (!records.length) return;
  await sql.run(
    `INSERT OR REPLACE INTO history
     SELECT seq, value ->> 'at', collectionId, json_remove(value, '$.itemId', '$.at')
     FROM json_each(?) CROSS JOIN items ON items.id = value ->> 'itemId'`,
    [JSON.stringify(records)],
  );
}

export type NewEntry = [seq: number, collectionId: string, body: Omit<HistoryEntry, 'at'>];

/** Each item then loses its oldest entries beyond `most`. */
export async function addAction(sql: Sql, at: number, entries: NewEntry[], most: number) {
  if (!entries.length) return;
  await sql.run(
    `INSERT OR REPLACE INTO history SELECT value ->> 0, ?, value ->> 1, value -> 2 FROM json_each(?)`,
    [at, JSON.stringify(entries)],
  );
  await sql.run(
    `DELETE FROM history WHERE rowid IN (
       SELECT old.rowid FROM json_each(?) CROSS JOIN history AS old ON old.seq = value AND old.at <= (
         SELECT at FROM history WHERE seq = value ORDER BY at DESC LIMIT 1 OFFSET ${most}))`,
    [`[${entries.map(([seq]) => seq).join()}]`],
  );
}

export function removeAction(sql: Sql, collectionIds: string[], at: number): Promise<void> {
  return sql.run(`DELETE FROM history WHERE collectionId ${IN_LIST} AND at = ?`, [
    JSON.stringify(collectionIds),
    at,
  ]);
}

/** Of one item, or of all in the collection. */
export function removeHistory(sql: Sql, collectionId: string, itemId?: string): Promise<void> {
  noteChanged('items');
  return itemId
    ? sql.run('DELETE FROM history WHERE seq = (SELECT seq FROM items WHERE id = ?)', [itemId])
    : sql.run('DELETE FROM history WHERE collectionId = ?', [collectionId]);
}

/** Changes the entries that name any of the ids, which are a collection's own or its fields'. */
export async function rewriteHistory(
  sql: Sql,
  { collectionId, ids }: { collectionId: string; ids: string[] },
  job: Job,
  change: (record: HistoryRecord) => HistoryRecord,
): Promise<void> {
  // Only an item that has moved can name another collection.
  const naming = await rowIdsWhere(
    sql,
    `(collectionId = ? OR seq IN (SELECT seq FROM history WHERE instr(body, '"movedFrom":')))
     AND EXISTS (SELECT 1 FROM json_each(?) WHERE instr(body, json_quote(value)))`,
    [collectionId, JSON.stringify(ids)],
  );
  await visitRows(sql, naming, job, async (records, rowIds) => {
    await sql.run(`DELETE FROM history WHERE rowid ${IN_LIST}`, [`[${rowIds.join()}]`]);
    await addHistory(sql, records.map(change).filter(saysAnything));
  });
}
