// What the rest of the catalogue says about the shape of an editor. No index page is read.
import { MEMBER_INDEX, orderIndex } from '@/catalog/index/entries';
import type { Template } from '@/catalog/types';

import type { Sql } from './connection';

export interface EditorHints {
  /** The ids of the fields that at least half of the items have a value in. */
  commonIds: Set<string>;
  /** Another collection is a checklist. */
  hasChecklists: boolean;
}

export async function readEditorHints(
  sql: Sql,
  { collection, fields }: Template,
): Promise<EditorHints> {
  const [checklists, [total = 0, ...holders]] = await sql.json<[number, number[]]>(
    `SELECT json_array(
       (SELECT count(*) FROM collections WHERE kind = 'checklist' AND id <> ?),
       json_group_array((
         SELECT total(rowCount) FROM indexes JOIN indexPages ON indexId = indexes.id
         WHERE collectionId = ? AND name = value)))
     FROM json_each(?)`,
    [
      collection.id,
      collection.id,
      JSON.stringify([MEMBER_INDEX, ...fields.map(({ id }) => orderIndex(id))]),
    ],
  );
  const common = fields.filter((_, at) => total && 2 * holders[at]! >= total);
  return { commonIds: new Set(common.map(({ id }) => id)), hasChecklists: checklists > 0 };
}
