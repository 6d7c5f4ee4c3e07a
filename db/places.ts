import type { FieldDef, Place } from '@/catalog/types';

import type { Sql } from './connection';

export type PlacedItem = [itemId: string, title: string | null, place: Place];

/** Only what a pin needs: reading whole items would take several times as long. */
export function readPlaces(
  sql: Sql,
  field: FieldDef,
  titleFieldId: string | null,
): Promise<PlacedItem[]> {
  const path = `$."${field.id}"`;
  return sql.json(
    `SELECT json_group_array(json_array(id, "values" ->> ?, "values" -> ?))
     FROM items WHERE collectionId = ? AND "values" -> ? IS NOT NULL`,
    [`$."${titleFieldId}"`, path, field.collectionId, path],
  );
}
