// Opens a backup's ZIP. Entries are looked up by name and never written under it.
import { Uint8ArrayWriter, ZipReader, type FileEntry } from '@zip.js/zip.js';

import { CATALOG_ENTRY, MEDIA_FOLDER, NOT_A_BACKUP } from '@/catalog/backupFormat';
import { LIMITS } from '@/constants/limits';
import type { FileReader } from '@/device/fileTypes';
import type { Write } from '@/device/writeFile';
import { Refusal, messageOf } from '@/utils/errors';

import { ZipSource, zipSink } from './zip';

export interface Archive {
  catalogJson: string;
  hasMedia(name: string): boolean;
  extractMedia(name: string, write: Write): Promise<unknown>;
}

const CUT_SHORT = 'This backup is cut short or damaged. Copy the file again, then retry.';
const VERIFIED = { checkCrc32: true };

function unreadable(entry: FileEntry) {
  return (error: unknown): never => {
    throw new Refusal(
      `This backup is damaged: “${entry.filename}” cannot be read. ${messageOf(error)}.`,
    );
  };
}

async function listFiles(file: FileReader): Promise<Map<string, FileEntry>> {
  try {
    const entries = await new ZipReader(new ZipSource(file)).getEntries();
    return new Map(
      entries.flatMap((entry) =>
        entry.directory ? [] : [[entry.filename.replaceAll('\\', '/'), entry]],
      ),
    );
  } catch (error) {
    const start = file.size < 2 ? '' : String.fromCharCode(...(await file.read(0, 2)));
    throw new Refusal(start === 'PK' ? CUT_SHORT : NOT_A_BACKUP, { cause: error });
  }
}

export async function openArchive(file: FileReader): Promise<Archive> {
  const entries = await listFiles(file);
  // Unpacked and zipped again, a backup gains a folder around it.
  const [path] = [...entries.keys()]
    .filter((name) => `/${name}`.endsWith(`/${CATALOG_ENTRY}`))
    .sort((one, other) => one.length - other.length);
  const catalog = path && entries.get(path);
  if (!catalog) throw new Refusal(NOT_A_BACKUP);
  if (catalog.uncompressedSize > LIMITS.backupCatalogBytes) {
    throw new Refusal(
      `This backup has more than the ${LIMITS.backupCatalogBytes / 2 ** 20} MB of text that can be restored.`,
    );
  }
  const mediaEntry = (name: string) =>
    entries.get(path.slice(0, -CATALOG_ENTRY.length) + MEDIA_FOLDER + name);
  return {
    catalogJson: new TextDecoder().decode(
      await catalog.getData(new Uint8ArrayWriter(), VERIFIED).catch(unreadable(catalog)),
    ),
    hasMedia: (name) => Boolean(mediaEntry(name)),
    async extractMedia(name, write) {
      const entry = mediaEntry(name);
      if (!entry)
        throw new Refusal(`This backup is damaged: the file “${name}” is missing from it.`);
      let latestWrite = Promise.resolve();
      const sink = zipSink((bytes) => (latestWrite = write(bytes)));
      return entry.getData(sink, VERIFIED).catch(async (error: unknown) => {
        // A write that failed or was cancelled throws here, and is no fault of the backup.
        await latestWrite;
        return unreadable(entry)(error);
      });
    },
  };
}
