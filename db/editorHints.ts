// What the rest of the catalogue says about the shape of an editor. No index page is read.
import { MEMBER_INDEX, orderIndex } from '@/catalog/index/entries';

import type { Sql } from './connection';

export interface EditorHints {
  /** At least half of the items have a value in the field. */
  isCommon(fieldId: string): boolean;
  /** Another collection is a checklist. */
  hasChecklists: boolean;
}

export async function readEditorHints(sql: Sql, collectionId: string): Promise<EditorHints> {
  const [checklists, rowCounts] = await sql.json<[number, Record<string, number>]>(
    `SELECT json_array(
       (SELECT count(*) FROM collections WHERE kind = 'checklist' AND id <> ?1),
       json_group_object(name, (SELECT total(rowCount) FROM indexPages WHERE indexId = indexes.id)))
     FROM indexes WHERE collectionId = ?1 AND (name = ?2 OR instr(name, ?3) = 1)`,
    [collectionId, MEMBER_INDEX, orderIndex('')],
  );
  const total = rowCounts[MEMBER_INDEX] ?? 0;
  return {
    isCommon: (fieldId) => total > 0 && 2 * (rowCounts[orderIndex(fieldId)] ?? 0) >= total,
    hasChecklists: checklists > 0,
  };
}
