import type { FieldDef, Place } from '@/catalog/types';

import type { Sql } from './connection';
import { readHolders } from './matches';
import { IN_LIST } from './records';

export type PlacedItem = [itemId: string, title: string | null, place: Place];

/** Only what a marker needs: reading whole items would take several times as long. */
export async function readPlaces(
  sql: Sql,
  field: FieldDef,
  titleFieldId: string | null,
): Promise<PlacedItem[]> {
  return sql.json(
    `SELECT json_group_array(json_array(id, "values" ->> ?, "values" -> ?))
     FROM items WHERE seq ${IN_LIST}`,
    [`$."${titleFieldId}"`, `$."${field.id}"`, JSON.stringify(await readHolders(sql, field))],
  );
}
