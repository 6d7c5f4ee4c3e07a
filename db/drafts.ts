import { hasChanges, keyOfDraft, type Draft } from '@/catalog/editor/drafts';

import { noteChanged } from './changedSubjects';
import type { Sql } from './connection';

export function readStoredDraft(sql: Sql, key: string): Promise<Draft | null> {
  return sql.json('SELECT body FROM drafts WHERE key = ?', [key]);
}

/** Of one collection, or of all when none is given. */
export function readDrafts(sql: Sql, collectionId?: string): Promise<Draft[]> {
  return sql.json(
    'SELECT json_group_array(json(body)) FROM drafts WHERE collectionId = coalesce(?, collectionId)',
    [collectionId ?? null],
  );
}

/** A draft that holds nothing and awaits no picture is removed. One whose item has gone is dropped. */
export function storeDraft(sql: Sql, draft: Draft): Promise<void> {
  if (!hasChanges(draft) && !draft.pickingFor) return removeDraft(sql, keyOfDraft(draft));
  noteChanged('drafts', 'collections');
  return sql.run(
    `INSERT OR REPLACE INTO drafts SELECT ?, id, ? FROM collections
     WHERE id = ? AND (? OR id = (SELECT collectionId FROM items WHERE items.id = ?))`,
    [keyOfDraft(draft), JSON.stringify(draft), draft.collectionId, +draft.isNew, draft.itemId],
  );
}

export function removeDraft(sql: Sql, key: string): Promise<void> {
  noteChanged('drafts', 'collections');
  return sql.run('DELETE FROM drafts WHERE key = ?', [key]);
}
