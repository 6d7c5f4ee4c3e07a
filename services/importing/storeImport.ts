// Carries out a preview: first the pictures' files, then one write that can be undone.
import { chunk, isEqual } from 'es-toolkit';

import { filesOf } from '@/catalog/item/items';
import type { RowWrite } from '@/catalog/spreadsheet/plan';
import { withFields } from '@/catalog/template/templates';
import type { ItemRecord, Media, Template } from '@/catalog/types';
import { BATCH_SIZE, readRecords } from '@/db/items';
import { findTemplate } from '@/db/templates';
import { newId } from '@/device/privacy/crypto';
import { Refusal, isStorageFull } from '@/utils/errors';
import { advance, type Job } from '@/utils/job';
import { nowIso } from '@/utils/time';

import { newTemplate } from '../collections';
import { deleteFiles } from '../media/mediaFiles';
import type { NewMedia } from '../media/mediaImport';
import { writeUndoably, type Plan, type Undo } from '../writing';
import type { Preview } from './openImport';
import type { PictureFile } from './pictureFiles';

export interface Imported {
  collectionId: string;
  added: number;
  updated: number;
  /** Why each picture that could not be imported was left out. */
  unreadable: string[];
  undo: Undo;
}

type Write = RowWrite<PictureFile>;
type Photos = Map<Write, [fieldId: string, photo: NewMedia][]>;

/** For the progress bar: a picture takes about as long as this many rows. */
const ROWS_PER_PICTURE = 1_000;

const picturesOf = (write: Write) =>
  write.pictures.flatMap(({ field, files }) => files.map((file) => ({ write, field, file })));

function withRow(item: ItemRecord, write: Write, photos: Photos): ItemRecord {
  const added = photos.get(write);
  if (!added) return { ...item, values: write.values };
  const values = { ...write.values };
  const media: Media[] = [...item.media];
  for (const [fieldId, photo] of added) {
    values[fieldId] = [...((values[fieldId] as string[] | undefined) ?? []), photo.id];
    media.push({ ...photo, itemId: item.id });
  }
  return { ...item, values, media };
}

function planOf(
  { target, writes }: Preview,
  after: Template,
  photos: Photos,
  onStored: (rows: number) => void,
): Plan {
  const collectionId = after.collection.id;
  const before = target.isNew ? undefined : target.template;
  return async (sql) => {
    if (!isEqual(await findTemplate(sql, collectionId), before)) {
      throw new Refusal('The collection changed meanwhile. Check the preview, then import again.');
    }
    const now = nowIso();
    const blank = { collectionId, values: {}, media: [], createdAt: now, updatedAt: now };
    return {
      templates: [{ before, after }],
      async items(apply) {
        for (const some of chunk(writes, BATCH_SIZE)) {
          const seqs = some.flatMap(({ seq }) => seq ?? []);
          const records = seqs.length ? await readRecords(sql, seqs) : [];
          const bySeq = new Map(records.map((record) => [record.seq, record]));
          await apply(
            some.map((write) => {
              const stored = bySeq.get(write.seq ?? -1);
              const item = stored ?? { ...blank, id: newId() };
              return { before: stored, after: withRow(item, write, photos) };
            }),
          );
          onStored(some.length);
        }
      },
    };
  };
}

/** `name` is for a new collection. */
export async function storeImport(
  preview: Preview,
  name: string,
  job: Job = {},
): Promise<Imported> {
  const { target, fields, writes, obstacle } = preview;
  if (obstacle) throw new Refusal(obstacle);
  const own = target.template.collection;
  const collection = target.isNew ? { ...newTemplate(name, []).collection, id: own.id } : own;
  const after = withFields(collection, fields);

  const wanted = writes.filter(({ pictures }) => pictures.length).flatMap(picturesOf);
  const total = writes.length + wanted.length * ROWS_PER_PICTURE;
  let done = 0;
  const proceed = (rows: number) => advance(job, (done += rows), total);
  const [photos, unreadable]: [Photos, Set<string>] = [new Map(), new Set()];
  try {
    for (const { write, field, file } of wanted) {
      try {
        photos.set(write, [...(photos.get(write) ?? []), [field.id, await file.store(job)]]);
      } catch (error) {
        // One bad picture must not cost the whole import.
        if (!(error instanceof Refusal) || isStorageFull(error)) throw error;
        unreadable.add(error.message);
      }
      proceed(ROWS_PER_PICTURE);
    }
    const undo = await writeUndoably(planOf(preview, after, photos, proceed), {
      signal: job.signal,
    });
    const added = writes.filter(({ seq }) => seq === undefined).length;
    const updated = writes.length - added;
    return { collectionId: own.id, added, updated, unreadable: [...unreadable], undo };
  } catch (error) {
    await deleteFiles(filesOf([...photos.values()].flat().map(([, photo]) => photo)));
    throw error;
  }
}
