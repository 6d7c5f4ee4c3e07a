// Writes the derived tables. sortKeys has one row per distinct key, listing its items as ",4,9".
import {
  SEARCH_INDEX,
  itemEntries,
  searchTextOf,
  searchedFields,
  type IndexEntry,
} from '@/catalog/indexing';
import type { SortKey } from '@/catalog/fields/rules';
import type { FieldDef, Item } from '@/catalog/types';

import type { Sql } from './connection';
import { IN_LIST } from './records';

type Indexed = Item & { seq: number };

/** Takes a collection id and an index name. */
export const INDEX_ID = '(SELECT id FROM indexes WHERE collectionId = ? AND name = ?)';

let revision = 0;

/** Changes whenever an order computed earlier may have gone stale. */
export function indexRevision(): number {
  return revision;
}

export function markIndexesChanged(): void {
  revision++;
}

async function indexIds(
  sql: Sql,
  collectionId: string,
  names: string[],
): Promise<Record<string, number>> {
  markIndexesChanged();
  await sql.run(
    'INSERT OR IGNORE INTO indexes (collectionId, name) SELECT ?, value FROM json_each(?)',
    [collectionId, JSON.stringify(names)],
  );
  return sql.json('SELECT json_group_object(name, id) FROM indexes WHERE collectionId = ?', [
    collectionId,
  ]);
}

export async function addEntries(
  sql: Sql,
  collectionId: string,
  entriesBySeq: [seq: number, entries: IndexEntry[]][],
): Promise<void> {
  const byIndex = new Map<string, Map<SortKey, string>>();
  for (const [seq, entries] of entriesBySeq) {
    for (const [index, key] of entries) {
      const keys = byIndex.get(index) ?? new Map<SortKey, string>();
      byIndex.set(index, keys.set(key, `${keys.get(key) ?? ''},${seq}`));
    }
  }
  if (!byIndex.size) return;
  const ids = await indexIds(sql, collectionId, [...byIndex.keys()]);
  const rows = [...byIndex].flatMap(([index, keys]) =>
    [...keys].map((row) => [ids[index], ...row]),
  );
  await sql.run(
    `INSERT INTO sortKeys SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?) WHERE true
     ON CONFLICT DO UPDATE SET seqs = seqs || excluded.seqs`,
    [JSON.stringify(rows)],
  );
}

async function removeEntries(
  sql: Sql,
  { collectionId, seq }: Indexed,
  entries: IndexEntry[],
): Promise<void> {
  if (!entries.length) return;
  const listed = `(indexId, key) IN (
    SELECT indexes.id, entry.value ->> 1 FROM json_each(?) AS entry
    CROSS JOIN indexes ON collectionId = ? AND name = entry.value ->> 0)`;
  const params = [JSON.stringify(entries), collectionId];
  await sql.run(`DELETE FROM sortKeys WHERE seqs = ? AND ${listed}`, [`,${seq}`, ...params]);
  await sql.run(
    `UPDATE sortKeys SET seqs = rtrim(replace(seqs || ',', ?, ','), ',') WHERE ${listed}`,
    [`,${seq},`, ...params],
  );
}

export async function writeSearchText(
  sql: Sql,
  collectionId: string,
  items: Indexed[],
  fields: FieldDef[],
): Promise<void> {
  const searched = searchedFields(fields);
  await indexIds(sql, collectionId, [SEARCH_INDEX]);
  await sql.run(
    `INSERT OR REPLACE INTO searchText SELECT ${INDEX_ID}, value ->> 0, value ->> 1 FROM json_each(?)`,
    [
      collectionId,
      SEARCH_INDEX,
      JSON.stringify(items.map(({ seq, values }) => [seq, searchTextOf(values, searched)])),
    ],
  );
}

export async function indexNewItems(
  sql: Sql,
  collectionId: string,
  items: Indexed[],
  fields: FieldDef[],
): Promise<void> {
  await addEntries(
    sql,
    collectionId,
    items.map((item) => [item.seq, itemEntries(item, fields)]),
  );
  await writeSearchText(sql, collectionId, items, fields);
}

export async function indexEdit(
  sql: Sql,
  before: Indexed,
  after: Indexed,
  fields: FieldDef[],
): Promise<void> {
  const [old, fresh] = [itemEntries(before, fields), itemEntries(after, fields)];
  const notIn = (others: IndexEntry[]) => (entry: IndexEntry) =>
    !others.some(([index, key]) => index === entry[0] && key === entry[1]);
  await removeEntries(sql, before, old.filter(notIn(fresh)));
  await addEntries(sql, after.collectionId, [[after.seq, fresh.filter(notIn(old))]]);
  await writeSearchText(sql, after.collectionId, [after], fields);
}

export async function indexRemoval(sql: Sql, item: Indexed, fields: FieldDef[]): Promise<void> {
  markIndexesChanged();
  await removeEntries(sql, item, itemEntries(item, fields));
  await sql.run(`DELETE FROM searchText WHERE indexId = ${INDEX_ID} AND seq = ?`, [
    item.collectionId,
    SEARCH_INDEX,
    item.seq,
  ]);
}

export function dropIndexes(sql: Sql, collectionId: string, names: string[]): Promise<void> {
  markIndexesChanged();
  return sql.run(`DELETE FROM indexes WHERE collectionId = ? AND name ${IN_LIST}`, [
    collectionId,
    JSON.stringify(names),
  ]);
}

export function dropAllIndexes(sql: Sql): Promise<void> {
  markIndexesChanged();
  return sql.run('DELETE FROM indexes');
}
