// The items table. Only the write path, db/changes.ts, changes it.
import { chunk } from 'es-toolkit';

import type { MediaFiles } from '@/catalog/item/items';
import type { FieldDef, Item, ItemRecord, Value } from '@/catalog/types';
import { advance, giveWay, type Job } from '@/utils/job';

import type { Sql } from './connection';
import { MEDIA_OF_ITEM } from './media';
import { IN_LIST } from './records';

/** `seq` is the item's row number. Queries pass these instead of ids. */
export interface StoredItem extends Item {
  seq: number;
}

/** What a list needs to draw an item. */
export interface ItemRow extends StoredItem {
  files: MediaFiles;
}

export type StoredRecord = ItemRecord & StoredItem;
export type Seqs = Int32Array | number[];

export const BATCH_SIZE = 500;

// The values are JSON already: joining them in as text saves SQLite from parsing them.
const itemText = (extra = '') => `'{"values":' || "values" || ',' || substr(json_object(
    'seq', seq, 'id', items.id, 'collectionId', collectionId,
    'createdAt', createdAt, 'updatedAt', updatedAt ${extra}), 2)`;
const ROW_TEXT = itemText(`, 'files', json((
  SELECT json_group_array(json_array(id, localUri, thumbUri)) FROM media WHERE itemId = items.id))`);

const selectAll = (text: string) =>
  `SELECT '[' || coalesce(group_concat(${text}), '') || ']' FROM items`;
const ITEMS = selectAll(itemText());
const ROWS = selectAll(ROW_TEXT);
const RECORDS = selectAll(itemText(`, 'media', ${MEDIA_OF_ITEM}`));

async function readInOrder<T extends StoredItem>(sql: Sql, select: string, seqs: Seqs) {
  const found = await sql.json<T[]>(`${select} WHERE seq ${IN_LIST}`, [`[${seqs.join()}]`]);
  const bySeq = new Map(found.map((item) => [item.seq, item]));
  return Array.from(seqs, (seq) => bySeq.get(seq) ?? null);
}

/** In the order asked for. A row that was deleted meanwhile is null. */
export function readRows(sql: Sql, seqs: Seqs): Promise<(ItemRow | null)[]> {
  return readInOrder<ItemRow>(sql, ROWS, seqs);
}

/** Those that are still in the collection, unparsed. JSON never holds the character that parts them. */
export async function readRowTexts(
  sql: Sql,
  collectionId: string,
  seqs: Seqs,
): Promise<[seq: number, text: string][]> {
  const cell = await sql.text(
    `SELECT coalesce(group_concat(seq || char(30) || ${ROW_TEXT}, char(30)), '')
     FROM items WHERE seq ${IN_LIST} AND +collectionId = ?`,
    [`[${seqs.join()}]`, collectionId],
  );
  return cell ? chunk(cell.split('\x1e'), 2).map(([seq, text]) => [Number(seq), text!]) : [];
}

export async function readItem(sql: Sql, id: string): Promise<StoredItem | null> {
  return (await sql.json<StoredItem[]>(`${ITEMS} WHERE id = ?`, [id]))[0] ?? null;
}

export async function readRecord(sql: Sql, id: string): Promise<StoredRecord | null> {
  return (await sql.json<StoredRecord[]>(`${RECORDS} WHERE id = ?`, [id]))[0] ?? null;
}

/** In the order asked for, without any that were deleted meanwhile. */
export async function readRecords(sql: Sql, seqs: Seqs): Promise<StoredRecord[]> {
  return (await readInOrder<StoredRecord>(sql, RECORDS, seqs)).filter((item) => item !== null);
}

/** Visits the rows a few hundred at a time, with progress, Cancel and turns for the screen. */
export async function visitRecords(
  sql: Sql,
  seqs: Seqs,
  job: Job,
  visit: (records: StoredRecord[]) => Promise<void> | void,
): Promise<void> {
  for (let start = 0; start < seqs.length; start += BATCH_SIZE) {
    await visit(await readRecords(sql, seqs.slice(start, start + BATCH_SIZE)));
    advance(job, Math.min(start + BATCH_SIZE, seqs.length), seqs.length);
    await giveWay(job);
  }
}

/** Ascending, and from the items themselves, so it needs no index. */
export function readSeqs(sql: Sql, collectionId: string): Promise<number[]> {
  return sql.json(
    'SELECT json_group_array(seq) FROM (SELECT seq FROM items WHERE collectionId = ? ORDER BY seq)',
    [collectionId],
  );
}

/** The highest row number ever given out. */
export async function readLastSeq(sql: Sql): Promise<number> {
  return (
    (await sql.json<number | null>("SELECT seq FROM sqlite_sequence WHERE name = 'items'")) ?? 0
  );
}

/** What the rows hold in one field, in the order asked for. */
export async function readValues(
  sql: Sql,
  field: FieldDef,
  seqs: Seqs,
): Promise<(Value | undefined)[]> {
  const found = await sql.json<(number | Value | null)[]>(
    `SELECT '[' || coalesce(group_concat(wanted.key || ',' || ("values" -> ?)), '') || ']'
     FROM json_each(?) AS wanted CROSS JOIN items ON seq = wanted.value`,
    [`$."${field.id}"`, `[${seqs.join()}]`],
  );
  const values = new Array<Value | undefined>(seqs.length).fill(undefined);
  for (let at = 0; at < found.length; at += 2) values[found[at] as number] = found[at + 1] as Value;
  return values;
}

export async function writeItems(sql: Sql, items: StoredItem[]): Promise<void> {
  if (!items.length) return;
  const rows = items.map((item) => [
    item.seq,
    item.id,
    item.collectionId,
    item.createdAt,
    item.updatedAt,
    item.values,
  ]);
  await sql.run(
    `INSERT INTO items (seq, id, collectionId, createdAt, updatedAt, "values")
     SELECT value ->> 0, value ->> 1, value ->> 2, value ->> 3, value ->> 4, value -> 5
     FROM json_each(?) WHERE true
     ON CONFLICT (seq) DO UPDATE SET collectionId = excluded.collectionId,
       createdAt = excluded.createdAt, updatedAt = excluded.updatedAt, "values" = excluded."values"`,
    [JSON.stringify(rows)],
  );
}

/** Their media records follow by cascade. */
export async function removeItems(sql: Sql, seqs: number[]): Promise<void> {
  if (seqs.length) await sql.run(`DELETE FROM items WHERE seq ${IN_LIST}`, [JSON.stringify(seqs)]);
}
