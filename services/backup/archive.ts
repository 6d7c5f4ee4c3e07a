// Reads a backup's ZIP.
import { DamageTally, listOf } from '@/catalog/backup/damage';
import {
  BACKUP_FORMAT,
  CATALOG_ENTRY,
  MEDIA_FOLDER,
  type BackedUpCollection,
} from '@/catalog/backup/format';
import { BackupReading } from '@/catalog/backup/reading';
import type { FileReader } from '@/device/files/fileTypes';
import { Refusal } from '@/utils/errors';
import type { Job } from '@/utils/job';
import { listReader, type Found } from '@/utils/jsonLists';

import { entriesOf, ifEntryIsDamaged, type ZipEntry } from '../zip/readZip';

const NOT_A_BACKUP = 'This file is not a backup made by this app.';
export const CUT_SHORT = 'This backup is cut short or damaged. Copy the file again, then retry.';
const CHANGED_TEXT = 'Some of its text, which may be restored with a mistake in it';
const TEMPLATE_LISTS = ['collections', 'fields'];
const REQUIRED_LISTS = [...TEMPLATE_LISTS, 'items', 'media'];
const LONGEST_OUTLINE = 100_000;

/** The records of one piece of the text. */
type Records = (Found & { list: string })[];

export interface Archive {
  /** With their items only listed. */
  shelves: BackedUpCollection[];
  losses: string[];
  /** Goes through the text again. */
  readRecords(visit: (records: Records) => Promise<void>): Promise<unknown>;
  /** Their paths are inside the media folder. */
  mediaFiles(): AsyncGenerator<ZipEntry>;
}

class Enough extends Error {}

/** Unpacked and zipped again, a backup gains a folder around it. */
async function findCatalog(entries: AsyncGenerator<ZipEntry>): Promise<[string, ZipEntry]> {
  let found: [folder: string, entry: ZipEntry] | undefined;
  for await (const entry of entries) {
    if (!`/${entry.path}`.endsWith(`/${CATALOG_ENTRY}`)) continue;
    const folder = entry.path.slice(0, -CATALOG_ENTRY.length);
    if (!found || folder.length < found[0].length) found = [folder, entry];
    if (!folder) break;
  }
  if (!found) throw new Refusal(NOT_A_BACKUP);
  return found;
}

/** Resolves with the text after the last record. Only a checked reading fails for damage. */
async function readRecords(
  catalog: ZipEntry,
  job: Job,
  visit: (records: Records) => Promise<void> | void,
  isChecked = false,
): Promise<string> {
  const records: Records = [];
  const reader = listReader((found) => {
    const list = listOf(found);
    return list !== null && records.push({ ...found, list }) > 0;
  });
  const decoder = new TextDecoder();
  const reading = catalog.unpack(
    async (bytes) => {
      reader.push(decoder.decode(bytes, { stream: true }));
      await visit(records.splice(0));
    },
    job,
    { isChecked },
  );
  await (isChecked ? reading : reading.catch(ifEntryIsDamaged(undefined)));
  const rest = reader.end();
  await visit(records);
  return rest;
}

/** Takes the text without its records. */
function checkOutline(outline: string): void {
  const format = Number(/"format"\s*:\s*(\d+)/.exec(outline)?.[1]);
  if (!(format >= 1)) throw new Refusal(NOT_A_BACKUP);
  if (format > BACKUP_FORMAT) {
    throw new Refusal(
      'This backup was made by a newer version of the app. Update the app to restore it.',
    );
  }
  const hasLists = REQUIRED_LISTS.every((list) =>
    new RegExp(`"${list}"\\s*:\\s*\\[`).test(outline),
  );
  if (!hasLists || !/[\]\d]\s*\}\s*$/.test(outline)) throw new Refusal(CUT_SHORT);
}

/** Items are checked against the fields. The app writes those first, so this ends early. */
async function readTemplates(catalog: ZipEntry, job: Job, reading: BackupReading): Promise<void> {
  const seen = new Set<string>();
  await readRecords(catalog, job, (records) => {
    for (const { list, record } of records) {
      if (TEMPLATE_LISTS.includes(list)) reading.add(list, record);
      else if (TEMPLATE_LISTS.every((one) => seen.has(one))) throw new Enough();
      seen.add(list);
    }
  }).catch((error: unknown) => {
    if (!(error instanceof Enough)) throw error;
  });
  reading.settleTemplates();
}

async function readCatalog(catalog: ZipEntry, job: Job, isIntact: boolean) {
  const [reading, tally] = [new BackupReading(), new DamageTally()];
  await readTemplates(catalog, job, reading);
  let outline = '';
  const look = (records: Records) => {
    for (const found of records) {
      if (found.gap.trim() !== ',' && outline.length < LONGEST_OUTLINE) outline += found.gap;
      tally.note(found.list, found);
      if (!TEMPLATE_LISTS.includes(found.list)) reading.add(found.list, found.record);
    }
  };
  const rest = await readRecords(catalog, job, look, isIntact);
  tally.note(null, { gap: rest, length: 0 });
  if (isIntact) checkOutline(outline + rest);
  const shelves = await reading.finish(job);
  if (!isIntact && !shelves.length) throw new Refusal(CUT_SHORT);
  const losses = [...tally.losses(shelves, reading.unreadableItems, isIntact), ...reading.losses];
  return { shelves, losses: isIntact || losses.length ? losses : [CHANGED_TEXT] };
}

export async function openArchive(file: FileReader, job: Job): Promise<Archive> {
  const entries = () => entriesOf(file, 'This backup', job);
  const [folder, catalog] = await findCatalog(entries());
  const contents =
    (await readCatalog(catalog, job, true).catch(ifEntryIsDamaged(null))) ??
    (await readCatalog(catalog, job, false));
  return {
    ...contents,
    readRecords: (visit) => readRecords(catalog, job, visit),
    async *mediaFiles() {
      const prefix = folder + MEDIA_FOLDER;
      try {
        for await (const entry of entries()) {
          if (entry.path.startsWith(prefix))
            yield { ...entry, path: entry.path.slice(prefix.length) };
        }
      } catch (error) {
        // Where the ZIP's list of files breaks off, those after it are named as missing.
        if (!(error instanceof Refusal)) throw error;
      }
    },
  };
}
