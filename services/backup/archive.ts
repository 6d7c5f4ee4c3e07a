// Reads a backup's ZIP. Entries are looked up by name and never written under it.
import { BACKUP_FORMAT, CATALOG_ENTRY, MEDIA_FOLDER } from '@/catalog/backup/format';
import { LIMITS } from '@/constants/limits';
import type { FileReader } from '@/device/files/fileTypes';
import { Refusal } from '@/utils/errors';
import type { Job } from '@/utils/job';
import { listReader } from '@/utils/jsonLists';

import { entriesOf, ifEntryIsDamaged, type ZipEntry } from '../zip/readZip';

const NOT_A_BACKUP = 'This file is not a backup made by this app.';
const CUT_SHORT = 'This backup is cut short or damaged. Copy the file again, then retry.';
const LISTS = ['collections', 'fields', 'items', 'media'];

export interface Archive {
  /** Resolves with false if the text has changed since it was packed. */
  readCatalog(visit: (list: string, record: unknown) => void): Promise<boolean>;
  /** Their paths are inside the media folder. */
  mediaFiles(): AsyncGenerator<ZipEntry>;
}

/** Unpacked and zipped again, a backup gains a folder around it. */
async function findCatalog(entries: AsyncGenerator<ZipEntry>): Promise<[string, ZipEntry]> {
  let found: [folder: string, entry: ZipEntry] | undefined;
  for await (const entry of entries) {
    const { path } = entry;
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
  const [folder, catalog] = await findCatalog(entriesOf(file, 'This backup', job));
  if (catalog.size > LIMITS.backupCatalogBytes) {
    throw new Refusal(
      `This backup has more than the ${LIMITS.backupCatalogBytes / 2 ** 20} MB of text that can be restored.`,
    );
  }
  return {
    async readCatalog(visit) {
      const [reader, decoder] = [listReader(visit), new TextDecoder()];
      const read = async (bytes: Uint8Array) =>
        reader.push(decoder.decode(bytes, { stream: true }));
      const isIntact = await catalog
        .unpack(async () => {}, job)
        .then(() => true, ifEntryIsDamaged(false));
      await catalog.unpack(read, job, { isChecked: false }).catch(ifEntryIsDamaged(undefined));
      checkOutline(reader.end() as Record<string, unknown> | null);
      return isIntact;
    },

    async *mediaFiles() {
      const prefix = folder + MEDIA_FOLDER;
      for await (const entry of entriesOf(file, 'This backup', job)) {
        if (entry.path.startsWith(prefix))
          yield { ...entry, path: entry.path.slice(prefix.length) };
      }
    },
  };
}
