// What Restore needs to know about the records that are here.
import type { Sql } from './connection';
import { readDrafts } from './drafts';

export type ItemIdentity = [id: string, seq: number, collectionId: string, createdAt: string];

export function readItemIdentities(sql: Sql): Promise<ItemIdentity[]> {
  return sql.json(
    'SELECT json_group_array(json_array(id, seq, collectionId, createdAt)) FROM items',
  );
}

/** Of every kind of record, with those that a draft has set aside for when it is saved. */
export async function readIdsInUse(sql: Sql): Promise<Set<string>> {
  const ids = new Set(
    await sql.json<string[]>(
      `SELECT json_group_array(id) FROM (SELECT id FROM collections UNION ALL SELECT id FROM fields
       UNION ALL SELECT id FROM items UNION ALL SELECT id FROM media)`,
    ),
  );
  for (const { itemId, addedFields, media } of await readDrafts(sql)) {
    for (const { id } of [{ id: itemId }, ...addedFields, ...media]) ids.add(id);
  }
  return ids;
}
