// Reads a backup's ZIP. Entries are looked up by name and never written under it.
import { ZipReader, type FileEntry } from '@zip.js/zip.js';

import { BACKUP_FORMAT, CATALOG_ENTRY, MEDIA_FOLDER } from '@/catalog/backup/format';
import { LIMITS } from '@/constants/limits';
import type { FileReader } from '@/device/files/fileTypes';
import { Refusal } from '@/utils/errors';
import { giveWay, type Job } from '@/utils/job';
import { listReader } from '@/utils/jsonLists';

import { ZipSource, zipSink, type WriteBytes } from '../zip/streams';

const NOT_A_BACKUP = 'This file is not a backup made by this app.';
const CUT_SHORT = 'This backup is cut short or damaged. Copy the file again, then retry.';
const LISTS = ['collections', 'fields', 'items', 'media'];

/** Thrown for an entry whose bytes are not the ones that were packed. */
class DamagedEntry extends Error {}

export interface PackedFile {
  /** Inside the media folder. */
  name: string;
  size: number;
  unpack(write: WriteBytes): Promise<void>;
}

export interface Archive {
  /** Resolves with false if the text has changed since it was packed. */
  readCatalog(visit: (list: string, record: unknown) => void): Promise<boolean>;
  mediaFiles(): AsyncGenerator<PackedFile>;
}

/** One at a time: each entry takes 6 kB for as long as it is held. */
async function* entriesOf(file: FileReader, job: Job): AsyncGenerator<[string, FileEntry]> {
  const entries = new ZipReader(new ZipSource(file)).getEntriesGenerator();
  const refuse = async (cause: unknown): Promise<never> => {
    const start = file.size < 2 ? '' : String.fromCharCode(...(await file.read(0, 2)));
    throw new Refusal(start === 'PK' ? CUT_SHORT : NOT_A_BACKUP, { cause });
  };
  for (;;) {
    await giveWay(job);
    const { done, value: entry } = await entries.next().catch(refuse);
    if (done) return;
    if (!entry.directory) yield [entry.filename.replaceAll('\\', '/'), entry];
  }
}

async function unpack(entry: FileEntry, write: WriteBytes, checkCrc32 = true) {
  let latestWrite = Promise.resolve();
  const sink = zipSink((bytes) => (latestWrite = write(bytes)));
  await entry.getData(sink, { checkCrc32 }).catch(async (cause: unknown) => {
    // A write that failed or was cancelled throws here, and is no fault of the backup.
    await latestWrite;
    throw new DamagedEntry(entry.filename, { cause });
  });
}

/** Unpacked and zipped again, a backup gains a folder around it. */
async function findCatalog(file: FileReader, job: Job): Promise<[string, FileEntry]> {
  let found: [folder: string, entry: FileEntry] | undefined;
  for await (const [path, entry] of entriesOf(file, job)) {
    if (!`/${path}`.endsWith(`/${CATALOG_ENTRY}`)) continue;
    const folder = path.slice(0, -CATALOG_ENTRY.length);
    if (!found || folder.length < found[0].length) found = [folder, entry];
    if (!folder) break;
  }
  if (!found) throw new Refusal(NOT_A_BACKUP);
  return found;
}

function checkOutline(outline: Record<string, unknown> | null): void {
  if (!outline) throw new Refusal(CUT_SHORT);
  if (typeof outline.format !== 'number' || outline.format < 1) throw new Refusal(NOT_A_BACKUP);
  if (outline.format > BACKUP_FORMAT) {
    throw new Refusal(
      'This backup was made by a newer version of the app. Update the app to restore it.',
    );
  }
  if (!LISTS.every((list) => Array.isArray(outline[list]))) throw new Refusal(CUT_SHORT);
}

export async function openArchive(file: FileReader, job: Job): Promise<Archive> {
  const [folder, catalog] = await findCatalog(file, job);
  if (catalog.uncompressedSize > LIMITS.backupCatalogBytes) {
    throw new Refusal(
      `This backup has more than the ${LIMITS.backupCatalogBytes / 2 ** 20} MB of text that can be restored.`,
    );
  }
  return {
    async readCatalog(visit) {
      const [reader, decoder] = [listReader(visit), new TextDecoder()];
      const read = (bytes: Uint8Array) => {
        reader.push(decoder.decode(bytes, { stream: true }));
        return giveWay(job);
      };
      // Checked in a pass of its own: zip.js holds back the end of an entry that fails.
      const isIntact = await unpack(catalog, () => giveWay(job)).then(
        () => true,
        ifEntryIsDamaged(false),
      );
      await unpack(catalog, read, false).catch(ifEntryIsDamaged(undefined));
      checkOutline(reader.end() as Record<string, unknown> | null);
      return isIntact;
    },

    async *mediaFiles() {
      const prefix = folder + MEDIA_FOLDER;
      for await (const [path, entry] of entriesOf(file, job)) {
        if (!path.startsWith(prefix)) continue;
        yield {
          name: path.slice(prefix.length),
          size: entry.uncompressedSize,
          unpack: (write) => unpack(entry, write),
        };
      }
    },
  };
}

/** For `catch`: any other failure is the device's, and stops the restore. */
export function ifEntryIsDamaged<T>(instead: T): (error: unknown) => T {
  return (error) => {
    if (error instanceof DamagedEntry) return instead;
    throw error;
  };
}
