import { keyBy } from 'es-toolkit';

import { extensionOf } from '@/catalog/fileNames';
import { withMediaIds } from '@/catalog/items';
import type { FieldDef, ItemRecord, Media, MediaById } from '@/catalog/types';
import { withSql, type Sql } from '@/db/connection';
import { readRecord, type StoredItem, type StoredRecord } from '@/db/items';
import { readTemplate } from '@/db/templates';
import { newId } from '@/device/crypto';
import { files } from '@/device/files';
import { Refusal } from '@/utils/errors';
import { nowIso } from '@/utils/time';

import { addingFiles } from './mediaFiles';
import { write } from './writing';

export const ITEM_IS_GONE = 'This item no longer exists.';

export interface ItemWithMedia {
  item: StoredItem;
  media: MediaById;
}

async function requireRecord(sql: Sql, itemId: string): Promise<StoredRecord> {
  const record = await readRecord(sql, itemId);
  if (!record) throw new Refusal(ITEM_IS_GONE);
  return record;
}

export async function loadItem(itemId: string): Promise<ItemWithMedia> {
  const { media, ...item } = await withSql((sql) => requireRecord(sql, itemId));
  return { item, media: keyBy(media, ({ id }) => id) };
}

/** A new item with files of its own, so that it outlives the original. Missing files are left out. */
export async function copyOf(
  { collectionId, values, media, createdAt, updatedAt }: ItemRecord,
  fields: FieldDef[],
  nameFile: (extension: string) => string,
): Promise<ItemRecord> {
  async function copyFile(name: string | null): Promise<string | null> {
    const original = name && (await files.openMedia(name));
    if (!original) return null;
    original.close();
    const copyName = nameFile(extensionOf(name, 'bin'));
    await files.copyMedia(name, copyName);
    return copyName;
  }
  const id = newId();
  const copies = new Map<string, Media>();
  for (const original of media) {
    const localUri = await copyFile(original.localUri);
    if (!localUri) continue;
    const thumbUri = await copyFile(original.thumbUri);
    copies.set(original.id, { ...original, id: newId(), itemId: id, localUri, thumbUri });
  }
  const copied = withMediaIds(values, fields, (mediaId) => copies.get(mediaId)?.id ?? []);
  return { id, collectionId, values: copied, media: [...copies.values()], createdAt, updatedAt };
}

/** Returns the copy's id. */
export async function duplicateItem(itemId: string): Promise<string> {
  let copyId = '';
  await addingFiles((nameFile) =>
    write(async (sql) => {
      const original = await requireRecord(sql, itemId);
      const { fields } = await readTemplate(sql, original.collectionId);
      const [copy, now] = [await copyOf(original, fields, nameFile), nowIso()];
      copyId = copy.id;
      return { items: [{ after: { ...copy, createdAt: now, updatedAt: now } }] };
    }),
  );
  return copyId;
}
