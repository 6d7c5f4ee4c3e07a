import { keyBy } from 'es-toolkit';

import { draftKey } from '@/catalog/drafts';
import { extensionOf } from '@/catalog/fileNames';
import { filesOf, withMediaIds } from '@/catalog/items';
import type { Item, Media, MediaById } from '@/catalog/types';
import { transact, withSql } from '@/db/connection';
import { readStoredDraft, removeDraft } from '@/db/drafts';
import { insertItems, readItem, removeItem, withoutSeq } from '@/db/items';
import { readMediaOfItems, writeMedia } from '@/db/media';
import { readTemplate, touchCollection } from '@/db/templates';
import { newId } from '@/device/crypto';
import { files } from '@/device/files';
import { Refusal } from '@/utils/errors';
import { nowIso } from '@/utils/time';

import { ITEM_IS_GONE } from './editor/saveDraft';
import { addingFiles, deleteFiles } from './mediaFiles';

export interface ItemWithMedia {
  item: Item;
  media: MediaById;
}

export function loadItem(itemId: string): Promise<ItemWithMedia> {
  return withSql(async (sql) => {
    const item = await readItem(sql, itemId);
    if (!item) throw new Refusal(ITEM_IS_GONE);
    return {
      item: withoutSeq(item),
      media: keyBy(await readMediaOfItems(sql, [itemId]), ({ id }) => id),
    };
  });
}

/** The copy gets its own files, so that it outlives the original. Returns its id. */
export async function duplicateItem(itemId: string): Promise<string> {
  const { item, media } = await loadItem(itemId);
  const [copyId, now] = [newId(), nowIso()];
  await addingFiles(async (nameFile) => {
    const copyFile = async (name: string) => {
      const copyName = nameFile(extensionOf(name, 'bin'));
      await files.copyMedia(name, copyName);
      return copyName;
    };
    const copies = new Map<string, Media>();
    for (const original of Object.values(media)) {
      const localUri = await copyFile(original.localUri);
      const thumbUri = original.thumbUri && (await copyFile(original.thumbUri));
      copies.set(original.id, { ...original, id: newId(), itemId: copyId, localUri, thumbUri });
    }
    await transact(async (sql) => {
      const { fields } = await readTemplate(sql, item.collectionId);
      const values = withMediaIds(item.values, fields, (id) => copies.get(id)?.id ?? id);
      await insertItems(
        sql,
        [{ ...item, id: copyId, values, createdAt: now, updatedAt: now }],
        fields,
      );
      await writeMedia(sql, item.collectionId, [...copies.values()]);
      await touchCollection(sql, item.collectionId, now);
    });
  });
  return copyId;
}

export async function deleteItem(itemId: string): Promise<void> {
  const unusedFiles = await transact(async (sql) => {
    const item = await readItem(sql, itemId);
    if (!item) return [];
    const key = draftKey(item.collectionId, itemId);
    const media = [
      ...(await readMediaOfItems(sql, [itemId])),
      ...((await readStoredDraft(sql, key))?.media ?? []),
    ];
    await removeDraft(sql, key);
    await removeItem(sql, item, (await readTemplate(sql, item.collectionId)).fields);
    await touchCollection(sql, item.collectionId, nowIso());
    return filesOf(media);
  });
  await deleteFiles(unusedFiles);
}
