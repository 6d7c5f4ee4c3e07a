import { keyBy } from 'es-toolkit';

import type { MediaById } from '@/catalog/types';
import { withSql, type Sql } from '@/db/connection';
import { readRecord, type StoredItem, type StoredRecord } from '@/db/items';
import { readTemplate } from '@/db/templates';
import { Refusal } from '@/utils/errors';
import { nowIso } from '@/utils/time';

import { copyOf } from './copying';
import { addingFiles } from './media/mediaFiles';
import { write } from './writing';

export const ITEM_IS_GONE = 'This item no longer exists.';

export interface ItemWithMedia {
  item: StoredItem;
  media: MediaById;
}

export async function requireRecord(sql: Sql, itemId: string): Promise<StoredRecord> {
  const record = await readRecord(sql, itemId);
  if (!record) throw new Refusal(ITEM_IS_GONE);
  return record;
}

export async function loadItem(itemId: string): Promise<ItemWithMedia> {
  const { media, ...item } = await withSql((sql) => requireRecord(sql, itemId));
  return { item, media: keyBy(media, ({ id }) => id) };
}

/** Returns the copy's id. */
export async function duplicateItem(itemId: string): Promise<string> {
  let copyId = '';
  await addingFiles((nameFile) =>
    write(async (sql) => {
      const original = await requireRecord(sql, itemId);
      const { fields } = await readTemplate(sql, original.collectionId);
      const [{ item: copy }, now] = [await copyOf(original, fields, nameFile), nowIso()];
      copyId = copy.id;
      return { items: [{ after: { ...copy, createdAt: now, updatedAt: now } }] };
    }),
  );
  return copyId;
}
