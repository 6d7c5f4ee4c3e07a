import { mapValues } from 'es-toolkit';

import { DEFAULT_VIEW, type View } from '@/catalog/order/views';

import type { Sql } from './connection';

/** By collection id. A collection that was never sorted has none. */
export async function readViews(sql: Sql): Promise<Record<string, View>> {
  const stored = await sql.json<Record<string, Partial<View>>>(
    'SELECT json_group_object(collectionId, json(body)) FROM views',
  );
  // An earlier release stored fewer choices.
  return mapValues(stored, (view) => ({ ...DEFAULT_VIEW, ...view }));
}

/** Does nothing once the collection has gone. */
export function writeView(sql: Sql, collectionId: string, view: View): Promise<void> {
  return sql.run('INSERT OR REPLACE INTO views SELECT id, ? FROM collections WHERE id = ?', [
    JSON.stringify(view),
    collectionId,
  ]);
}
