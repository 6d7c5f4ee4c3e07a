// Copies a backup's media into the media folder under new names, and points their records at them.
import type { BackedUpCollection } from '@/catalog/backup/format';
import type { Comparison } from '@/catalog/backup/matching';
import { draftPlace, itemPlace } from '@/catalog/backup/reading';
import { extensionOf } from '@/catalog/export/fileNames';
import { filesOf, leadingMediaId } from '@/catalog/item/items';
import type { Media, MediaKind } from '@/catalog/types';
import { files } from '@/device/files/files';
import { writeFile } from '@/device/files/writeFile';
import { isStorageFull } from '@/utils/errors';
import { giveWay, type Job } from '@/utils/job';
import { oneAtATime } from '@/utils/queue';

import type { NameFile } from '../media/mediaFiles';
import { makeThumbnail } from '../media/mediaImport';
import { removeVideoPosition } from '../media/videoPosition';
import { ifEntryIsDamaged, type ZipEntry } from '../zip/readZip';
import type { Archive } from './archive';

/** By a file's name in the backup. `name` is null until the file has been unpacked whole. */
type Copies = Map<string, { name: string | null; mediaId: string | null }>;

/** Opening a file costs more than filling a small one, so several are under way at once. */
const FILES_AT_ONCE = 32;
/** Larger ones take turns: their time goes on the checksum, which holds the screen up. */
const SMALL_BYTES = 64 * 1024;

const KIND_WORDS: Record<MediaKind, string> = {
  photo: 'a photo',
  video: 'a video',
  sketch: 'a sketch',
  audio: 'a voice note',
};

async function copyOut(archive: Archive, copies: Copies, nameFile: NameFile, job: Job) {
  const packed = archive.mediaFiles();
  const failures: unknown[] = [];
  const inTurn = oneAtATime();
  const total = [...copies.values()].filter(({ name }) => name === null).length;
  let done = 0;

  async function copyOne(file: ZipEntry): Promise<void> {
    const copy = copies.get(file.path);
    // An empty name marks a file that is under way, should the ZIP list it twice.
    if (copy?.name !== null || failures.length) return;
    copy.name = '';
    const name = nameFile(extensionOf(file.path, 'bin'));
    copy.name = await writeFile('media', name, (write) => file.unpack(write, job)).then(
      () => name,
      ifEntryIsDamaged(null),
    );
    job.onProgress?.((done += 1), total);
  }

  async function work(): Promise<void> {
    for await (const file of packed) {
      if (failures.length || done === total) return;
      await (file.size > SMALL_BYTES ? inTurn(() => copyOne(file)) : copyOne(file));
    }
  }

  // Every write must have ended before a failure clears the new files away.
  await Promise.all(
    Array.from({ length: FILES_AT_ONCE }, () =>
      work().catch((error: unknown) => failures.push(error)),
    ),
  );
  if (failures.length) throw failures[0];
}

function placer(copies: Copies, nameFile: NameFile) {
  /** A draft may share a file with the record that it changes. Any other record needs its own. */
  async function claim(packedName: string | null, { id }: Media): Promise<string | null> {
    const copy = packedName === null ? undefined : copies.get(packedName);
    if (!copy?.name) return null;
    if ((copy.mediaId ??= id) === id) return copy.name;
    const name = nameFile(extensionOf(copy.name, 'bin'));
    await files.copyMedia(copy.name, name);
    return name;
  }

  /** False for a record whose file is missing or spoilt. A thumbnail can be made again. */
  return async (record: Media): Promise<boolean> => {
    const localUri = await claim(record.localUri, record);
    if (!localUri) return false;
    record.localUri = localUri;
    if (record.kind === 'video') await removeVideoPosition(localUri);
    record.thumbUri = await claim(record.thumbUri, record);
    if (record.thumbUri || !record.mime.startsWith('image/')) return true;
    record.thumbUri = await makeThumbnail(localUri, nameFile).catch((error: unknown) => {
      if (isStorageFull(error)) throw error;
      return null;
    });
    return true;
  };
}

export interface MediaUnpacker {
  /** Of the missing items' leading pictures. Resolves with their new names, by their packed ones. */
  unpackThumbnails(comparisons: Comparison[], job: Job): Promise<Map<string, string>>;
  /** Changes the records in place, and drops those without a file. Resolves with what was lost. */
  unpackAll(shelves: BackedUpCollection[], job: Job): Promise<string[]>;
}

export function mediaUnpacker(archive: Archive, nameFile: NameFile): MediaUnpacker {
  const copies: Copies = new Map();

  function want(names: string[]): void {
    for (const name of names)
      if (!copies.has(name)) copies.set(name, { name: null, mediaId: null });
  }

  return {
    async unpackThumbnails(comparisons, job) {
      for (const { shelf, missing } of comparisons) {
        for (const { values, media } of missing) {
          await giveWay(job);
          const leadingId = leadingMediaId(values, shelf.fields);
          want(media.flatMap(({ id, thumbUri }) => (id === leadingId && thumbUri) || []));
        }
      }
      await copyOut(archive, copies, nameFile, job);
      return new Map([...copies].flatMap(([packed, { name }]) => (name ? [[packed, name]] : [])));
    },

    async unpackAll(shelves, job) {
      for (const { media } of shelves.flatMap(({ items, drafts }) => [...items, ...drafts])) {
        await giveWay(job);
        want(filesOf(media));
      }
      await copyOut(archive, copies, nameFile, job);

      const place = placer(copies, nameFile);
      const losses: string[] = [];
      for (const shelf of shelves) {
        for (const holder of [...shelf.items, ...shelf.drafts]) {
          await giveWay(job);
          for (const record of holder.media) {
            if (await place(record)) continue;
            const where = 'values' in holder ? itemPlace(holder.values, shelf) : draftPlace(shelf);
            losses.push(`${where}: ${KIND_WORDS[record.kind]}`);
            holder.media = holder.media.filter((other) => other !== record);
          }
        }
      }
      return losses;
    },
  };
}
