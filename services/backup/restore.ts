// Adds a backup's collections beside the existing ones: files first, then one transaction.
import { chunk, groupBy, mapKeys, memoize, sumBy } from 'es-toolkit';

import { readCatalog, type BackedUpCollection } from '@/catalog/backupFormat';
import { extensionOf } from '@/catalog/fileNames';
import { withMediaIds } from '@/catalog/items';
import { freeName } from '@/catalog/naming';
import type { Media } from '@/catalog/types';
import { withFieldIds } from '@/catalog/views';
import { applyBatch } from '@/db/changes';
import { transact, type Sql } from '@/db/connection';
import { BATCH_SIZE } from '@/db/items';
import { readAllTemplates } from '@/db/templates';
import { writeView } from '@/db/viewChoices';
import { newId } from '@/device/crypto';
import { files } from '@/device/files';
import { writeFile } from '@/device/writeFile';
import { isStorageFull } from '@/utils/errors';
import { advance, type Job } from '@/utils/job';

import { addingFiles, discardTemporary } from '../mediaFiles';
import { makeThumbnail } from '../mediaImport';
import { openArchive, type Archive } from './archive';
import { cancellable } from './zip';

export interface Restored {
  collectionNames: string[];
  items: number;
  files: number;
}

/** Opening a file costs more than filling a small one, so several are under way at once. */
const FILES_AT_ONCE = 8;

function withNewIds({
  collection,
  fields,
  view,
  items,
  media,
}: BackedUpCollection): BackedUpCollection {
  const collectionId = newId();
  const fieldIds = new Map(fields.map(({ id }) => [id, newId()]));
  const [itemId, mediaId] = [memoize((_: string) => newId()), memoize((_: string) => newId())];
  const fieldId = (id: string) => fieldIds.get(id) ?? id;
  const cover = media.find(({ id }) => id === collection.coverMediaId);
  return {
    collection: {
      ...collection,
      id: collectionId,
      coverMediaId: cover ? mediaId(cover.id) : null,
    },
    view: withFieldIds(view, fieldId),
    fields: fields.map((field) => ({ ...field, id: fieldId(field.id), collectionId })),
    items: items.map((item) => ({
      ...item,
      id: itemId(item.id),
      collectionId,
      values: mapKeys(withMediaIds(item.values, fields, mediaId), (_, id) => fieldId(id)),
    })),
    media: media.map((record) => ({
      ...record,
      id: mediaId(record.id),
      itemId: itemId(record.itemId),
    })),
  };
}

/** Points the record at its files under their new names. */
async function extract(
  archive: Archive,
  record: Media,
  nameFile: (extension: string) => string,
  job: Job,
) {
  const copyOut = async (entry: string) => {
    const name = nameFile(extensionOf(entry, 'bin'));
    await writeFile('media', name, (write) => archive.extractMedia(entry, cancellable(write, job)));
    return name;
  };
  const packedThumbnail =
    record.thumbUri && archive.hasMedia(record.thumbUri) ? record.thumbUri : null;
  record.localUri = await copyOut(record.localUri);
  record.thumbUri = packedThumbnail && (await copyOut(packedThumbnail));
  if (record.thumbUri || !record.mime.startsWith('image/')) return;
  record.thumbUri = await makeThumbnail(record.localUri, nameFile).catch((error: unknown) => {
    if (isStorageFull(error)) throw error;
    return null;
  });
}

async function insert(
  sql: Sql,
  restored: BackedUpCollection[],
  onItems: (count: number) => void,
): Promise<string[]> {
  const names = (await readAllTemplates(sql)).map(({ collection }) => collection.name);
  const existing = [...names];
  for (const { collection, fields, view, items, media } of restored) {
    const isTaken = freeName(collection.name, existing) !== collection.name;
    const name = isTaken ? freeName(collection.name, names) : collection.name;
    names.push(name);
    const mediaOf = groupBy(media, ({ itemId }) => itemId);
    await applyBatch(sql, {
      templates: [{ after: { collection: { ...collection, name }, fields } }],
      keepsDates: true,
      async items(apply) {
        for (const batch of chunk(items, BATCH_SIZE)) {
          await apply(batch.map((item) => ({ after: { ...item, media: mediaOf[item.id] ?? [] } })));
          onItems(batch.length);
        }
      },
    });
    await writeView(sql, collection.id, view);
  }
  return names.slice(existing.length);
}

export async function restoreBackup(uri: string, job: Job = {}): Promise<Restored> {
  const file = await files.openReader(uri);
  try {
    const archive = await openArchive(file);
    const restored = readCatalog(archive.catalogJson).map(withNewIds);
    const media = restored.flatMap((collection) => collection.media);
    const items = sumBy(restored, (collection) => collection.items.length);
    let done = 0;
    const step = (count: number) => advance(job, (done += count), media.length + items);

    return await addingFiles(async (nameFile) => {
      for (const batch of chunk(media, FILES_AT_ONCE)) {
        // Every write must have ended before a failure clears the new files away.
        const outcomes = await Promise.allSettled(
          batch.map((record) => extract(archive, record, nameFile, job)),
        );
        for (const outcome of outcomes) if (outcome.status === 'rejected') throw outcome.reason;
        step(batch.length);
      }
      const collectionNames = await transact((sql) => insert(sql, restored, step));
      return { collectionNames, items, files: media.length };
    });
  } finally {
    file.close();
    discardTemporary(uri);
  }
}
