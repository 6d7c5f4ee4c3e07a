import type { View } from '@/catalog/order/views';

import type { Sql } from './connection';

/** By collection id. A collection that was never sorted has none. */
export function readViews(sql: Sql): Promise<Record<string, View>> {
  return sql.json('SELECT json_group_object(collectionId, json(body)) FROM views');
}

/** Does nothing once the collection has gone. */
export function writeView(sql: Sql, collectionId: string, view: View): Promise<void> {
  return sql.run('INSERT OR REPLACE INTO views SELECT id, ? FROM collections WHERE id = ?', [
    JSON.stringify(view),
    collectionId,
  ]);
}
