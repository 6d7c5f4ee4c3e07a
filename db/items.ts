// The items table. Every write here also updates the derived tables.
import { omit } from 'es-toolkit';

import type { MediaFiles } from '@/catalog/items';
import type { FieldDef, Item, Value, Values } from '@/catalog/types';

import type { Sql } from './connection';
import { indexEdit, indexNewItems, indexRemoval } from './indexes';
import { recordTable } from './records';

/** `seq` numbers items in the order they were added. Queries pass these instead of ids. */
export interface StoredItem extends Item {
  seq: number;
}

export interface ItemRow extends StoredItem {
  files: MediaFiles;
}

export const BATCH_SIZE = 1_000;

const items = recordTable<Item>(
  'items',
  ['id', 'collectionId', 'createdAt', 'updatedAt'],
  ['values'],
);
const STORED_ITEM = `'seq', items.seq, ${items.properties}`;

export function withoutSeq(item: StoredItem): Item {
  return omit(item, ['seq']);
}

export function readItem(sql: Sql, id: string): Promise<StoredItem | null> {
  return sql.json(`SELECT json_object(${STORED_ITEM}) FROM items WHERE id = ?`, [id]);
}

// The values are JSON already: joining them in as text saves SQLite from parsing them.
const ITEM_ROW = `'{"values":' || "values" || ',' || substr(json_object(
  'seq', seq, 'id', items.id, 'collectionId', collectionId,
  'createdAt', createdAt, 'updatedAt', updatedAt,
  'files', (
    SELECT json_group_array(json_array(id, localUri, thumbUri))
    FROM media WHERE itemId = items.id)
), 2)`;
// A LEFT JOIN is never reordered, so the rows come in the order of the list.
const ROWS_IN_ORDER = `
  SELECT '[' || coalesce(group_concat(coalesce(${ITEM_ROW}, 'null')), '') || ']'
  FROM json_each(?) AS wanted LEFT JOIN items ON seq = wanted.value`;

/** In the order asked for. A row that was deleted meanwhile is null. */
export function readRows(sql: Sql, seqs: Int32Array | number[]): Promise<(ItemRow | null)[]> {
  return sql.json(ROWS_IN_ORDER, [`[${seqs.join()}]`]);
}

export function readItemsAfter(sql: Sql, collectionId: string, seq: number): Promise<StoredItem[]> {
  return sql.json(
    `SELECT json_group_array(json_object(${STORED_ITEM})) FROM (
       SELECT * FROM items WHERE collectionId = ? AND seq > ? ORDER BY seq LIMIT ${BATCH_SIZE}
     ) AS items`,
    [collectionId, seq],
  );
}

/** Visits a collection oldest first, holding one batch at a time. */
export async function forEachBatch(
  sql: Sql,
  collectionId: string,
  visit: (batch: StoredItem[], done: number) => Promise<void> | void,
): Promise<void> {
  let [after, done] = [0, 0];
  for (;;) {
    const batch = await readItemsAfter(sql, collectionId, after);
    const last = batch[batch.length - 1];
    if (!last) return;
    done += batch.length;
    after = last.seq;
    await visit(batch, done);
  }
}

export function countItems(sql: Sql, collectionId: string): Promise<number> {
  return sql.json('SELECT count(*) FROM items WHERE collectionId = ?', [collectionId]);
}

const pathOf = (field: FieldDef) => `$."${field.id}"`;

/** Every value that items hold in one field. */
export function readFieldValues(sql: Sql, field: FieldDef): Promise<Value[]> {
  return sql.json(
    `SELECT json_group_array(json(held)) FROM (
       SELECT "values" -> ? AS held FROM items WHERE collectionId = ?
     ) WHERE held IS NOT NULL`,
    [pathOf(field), field.collectionId],
  );
}

/** Adds new items of one collection, which must be given oldest first. */
export async function insertItems(sql: Sql, added: Item[], fields: FieldDef[]): Promise<void> {
  const [first] = added;
  if (!first) return;
  await items.put(sql, added);
  const seqs = await sql.json<number[]>(
    `SELECT json_group_array(seq) FROM (SELECT seq FROM items ORDER BY seq DESC LIMIT ${added.length})`,
  );
  seqs.reverse();
  const stored = added.map((item, index) => ({ ...item, seq: seqs[index]! }));
  await indexNewItems(sql, first.collectionId, stored, fields);
}

export async function updateItem(
  sql: Sql,
  before: StoredItem,
  after: Item,
  fields: FieldDef[],
): Promise<void> {
  await items.put(sql, [after]);
  await indexEdit(sql, before, { ...after, seq: before.seq }, fields);
}

export async function removeItem(sql: Sql, item: StoredItem, fields: FieldDef[]): Promise<void> {
  await sql.run('DELETE FROM items WHERE seq = ?', [item.seq]);
  await indexRemoval(sql, item, fields);
}

/** For template changes, which rebuild the indexes they affect themselves. */
export async function overwriteValues(
  sql: Sql,
  changed: { seq: number; values: Values }[],
): Promise<void> {
  if (!changed.length) return;
  await sql.run(
    `UPDATE items SET "values" = change.value -> 1
     FROM json_each(?) AS change WHERE items.seq = change.value ->> 0`,
    [JSON.stringify(changed.map(({ seq, values }) => [seq, values]))],
  );
}
