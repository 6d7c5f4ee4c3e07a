// The two ways a draft ends: committed to its item, or discarded.
import { difference, isEqual } from 'es-toolkit';

import { fieldsWithDraft, keyOfDraft, readDraft, reconciled, type Draft } from '@/catalog/drafts';
import { filesOf, mediaIdsIn } from '@/catalog/items';
import { withFields } from '@/catalog/templates';
import type { Values } from '@/catalog/types';
import { transact, withSql, type Sql } from '@/db/connection';
import { readStoredDraft, removeDraft } from '@/db/drafts';
import { insertItems, readItem, updateItem } from '@/db/items';
import { readMediaOfItems, removeMedia, writeMedia } from '@/db/media';
import { readTemplate, touchCollection, writeTemplate } from '@/db/templates';
import { deviceLocale } from '@/device/locale';
import { Refusal } from '@/utils/errors';
import { nowIso } from '@/utils/time';

import { deleteFiles } from '../mediaFiles';

export const ITEM_IS_GONE = 'This item no longer exists.';

/** Returns the files that no record names any more. */
async function commitMedia(sql: Sql, draft: Draft, keptIds: string[]): Promise<string[]> {
  const stored = await readMediaOfItems(sql, [draft.itemId]);
  const written = draft.media.filter(({ id }) => keptIds.includes(id));
  await writeMedia(sql, draft.collectionId, written);
  await removeMedia(
    sql,
    stored.map(({ id }) => id).filter((id) => !keptIds.includes(id)),
  );
  const inUse = filesOf(
    keptIds.flatMap((id) => [...written, ...stored].find((media) => media.id === id) ?? []),
  );
  return filesOf([...stored, ...draft.media]).filter((name) => !inUse.includes(name));
}

async function commit(
  sql: Sql,
  unsettled: Draft,
): Promise<{ values: Values; unusedFiles: string[] }> {
  const stored = await readTemplate(sql, unsettled.collectionId);
  const draft = reconciled(unsettled, stored.fields);
  const template = withFields(stored.collection, fieldsWithDraft(stored.fields, draft));

  const before = await readItem(sql, draft.itemId);
  if (!before && !draft.isNew) throw new Refusal(ITEM_IS_GONE);
  const { values, errors } = readDraft(
    draft,
    template.fields,
    before?.values ?? {},
    deviceLocale(),
  );
  const [firstError] = Object.values(errors);
  if (firstError) throw new Refusal(firstError);

  const now = nowIso();
  const item = {
    id: draft.itemId,
    collectionId: draft.collectionId,
    values,
    createdAt: before?.createdAt ?? now,
    updatedAt: now,
  };
  const itemChanged = !isEqual(values, before?.values) || draft.media.length > 0;
  const templateChanged = !isEqual(template, stored);
  if (templateChanged) await writeTemplate(sql, template);
  if (!before) await insertItems(sql, [item], template.fields);
  else if (itemChanged) await updateItem(sql, before, item, template.fields);
  if (itemChanged || templateChanged) await touchCollection(sql, draft.collectionId, now);

  await removeDraft(sql, keyOfDraft(draft));
  return {
    values,
    unusedFiles: await commitMedia(sql, draft, mediaIdsIn(values, template.fields)),
  };
}

export async function saveDraft(draft: Draft): Promise<Values> {
  const { values, unusedFiles } = await transact((sql) => commit(sql, draft));
  await deleteFiles(unusedFiles);
  return values;
}

/** The draft may come from a list that is out of date, so what is stored decides what goes. */
export async function discardDraft(draft: Draft): Promise<void> {
  const unusedFiles = await withSql(async (sql) => {
    const stored = await readStoredDraft(sql, keyOfDraft(draft));
    const isCurrent = stored?.itemId === draft.itemId;
    const inUse = filesOf(await readMediaOfItems(sql, [draft.itemId]));
    if (isCurrent) await removeDraft(sql, keyOfDraft(draft));
    const drafted = filesOf([...draft.media, ...(isCurrent ? stored.media : [])]);
    return difference(drafted, inUse);
  });
  await deleteFiles(unusedFiles);
}
