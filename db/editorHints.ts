// What the rest of the catalogue says about the shape of an editor.
import { MEMBER_INDEX, orderIndex } from '@/catalog/index/entries';
import type { Template } from '@/catalog/types';

import type { Sql } from './connection';

/** The ids of the fields that at least half of the items have a value in. No page is read. */
export async function readCommonFields(
  sql: Sql,
  { collection, fields }: Template,
): Promise<Set<string>> {
  const [total = 0, ...holders] = await sql.json<number[]>(
    `SELECT json_group_array((
       SELECT total(rowCount) FROM indexes JOIN indexPages ON indexId = indexes.id
       WHERE collectionId = ? AND name = value)) FROM json_each(?)`,
    [collection.id, JSON.stringify([MEMBER_INDEX, ...fields.map(({ id }) => orderIndex(id))])],
  );
  return new Set(fields.filter((_, at) => total && 2 * holders[at]! >= total).map(({ id }) => id));
}

export async function hasOtherChecklist(sql: Sql, collectionId: string): Promise<boolean> {
  const query = "SELECT count(*) FROM collections WHERE kind = 'checklist' AND id <> ?";
  return (await sql.json<number>(query, [collectionId])) > 0;
}
