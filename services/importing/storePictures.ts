// Stores the pictures of an import's rows, before any row is written.
import { range } from 'es-toolkit';

import { filesOf } from '@/catalog/item/items';
import type { RowWrite } from '@/catalog/spreadsheet/plan';
import type { FieldDef } from '@/catalog/types';
import { Refusal, isStorageFull } from '@/utils/errors';
import { stopIfCancelled, type Job } from '@/utils/job';
import { together } from '@/utils/together';

import type { FileHold } from '../media/mediaFiles';
import type { NewMedia } from '../media/mediaImport';
import type { PictureFile } from './pictureFiles';

export type Write = RowWrite<PictureFile>;
export type AddedPhoto = [fieldId: string, photo: NewMedia];
export type Photos = Map<Write, AddedPhoto[]>;

interface Wanted {
  write: Write;
  field: FieldDef;
  file: PictureFile;
}

/** The browser encodes this many side by side. A phone takes them in turn, while the next unpacks. */
const PICTURES_AT_ONCE = 3;

export const picturesOf = (write: Write): Wanted[] =>
  write.pictures.flatMap(({ field, files }) => files.map((file) => ({ write, field, file })));

/** Resolves once none is under way any more, so that the hold has every file that was made. */
export async function storePictures(
  wanted: Wanted[],
  hold: FileHold,
  job: Job,
  onStored: () => void,
): Promise<{ photos: Photos; unreadable: string[] }> {
  const stored = new Map<Wanted, NewMedia>();
  const unreadable = new Set<string>();
  const waiting = [...wanted].reverse();
  async function work() {
    for (let next; (next = waiting.pop());) {
      try {
        stopIfCancelled(job);
        const photo = await next.file.store(job);
        hold.add(filesOf([photo]));
        stored.set(next, photo);
        onStored();
      } catch (error) {
        // One bad picture must not cost the whole import.
        if (error instanceof Refusal && !isStorageFull(error)) unreadable.add(error.message);
        else {
          waiting.length = 0;
          throw error;
        }
      }
    }
  }
  await together(...range(PICTURES_AT_ONCE).map(work));

  const photos: Photos = new Map();
  for (const one of wanted) {
    const photo = stored.get(one);
    if (photo) photos.set(one.write, [...(photos.get(one.write) ?? []), [one.field.id, photo]]);
  }
  return { photos, unreadable: [...unreadable] };
}
