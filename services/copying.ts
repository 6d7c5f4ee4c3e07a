// A copy has files of its own, so that it outlives the original. Missing files are left out.
import { memoize } from 'es-toolkit';

import type { Draft } from '@/catalog/editor/drafts';
import { extensionOf } from '@/catalog/export/fileNames';
import { mediaIdsIn, withMediaIds } from '@/catalog/item/items';
import type { FieldDef, ItemRecord, Media } from '@/catalog/types';
import { newId } from '@/device/privacy/crypto';
import { files } from '@/device/files/files';

import type { NameFile } from './media/mediaFiles';

export async function copyOf(
  original: ItemRecord,
  fields: FieldDef[],
  nameFile: NameFile,
  draft?: Draft,
): Promise<{ item: ItemRecord; draft?: Draft }> {
  const itemId = newId();
  const newIdOf = memoize((_: string) => newId());

  async function copyFile(name: string | null): Promise<string | null> {
    if (!name || !(await files.hasMedia(name))) return null;
    const copyName = nameFile(extensionOf(name, 'bin'));
    await files.copyMedia(name, copyName);
    return copyName;
  }
  async function copyMedia(records: Media[]): Promise<Media[]> {
    const copies: Media[] = [];
    for (const record of records) {
      const localUri = await copyFile(record.localUri);
      if (!localUri) continue;
      const thumbUri = await copyFile(record.thumbUri);
      copies.push({ ...record, id: newIdOf(record.id), itemId, localUri, thumbUri });
    }
    return copies;
  }
  const idAmong = (copies: Media[]) => (id: string) =>
    copies.find((copy) => copy.id === newIdOf(id))?.id ?? [];

  const media = await copyMedia(original.media);
  const { collectionId, createdAt, updatedAt } = original;
  const values = withMediaIds(original.values, fields, idAmong(media));
  const item = { id: itemId, collectionId, values, media, createdAt, updatedAt };
  if (!draft) return { item };

  const drafted = await copyMedia(draft.media);
  const inputs = { ...draft.inputs };
  for (const field of [...fields, ...draft.addedFields]) {
    const ids = mediaIdsIn(inputs, [field]);
    if (ids.length) inputs[field.id] = ids.flatMap(idAmong([...media, ...drafted]));
  }
  return { item, draft: { ...draft, itemId, inputs, media: drafted } };
}
