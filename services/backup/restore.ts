// Adds a backup's collections beside the existing ones: files first, then one transaction.
import { sumBy, uniq } from 'es-toolkit';

import type { BackedUpCollection } from '@/catalog/backup/format';
import { BackupReading } from '@/catalog/backup/reading';
import { renewed } from '@/catalog/backup/withNewIds';
import { freeName } from '@/catalog/template/naming';
import type { Sql } from '@/db/connection';
import { readAllTemplates } from '@/db/templates';
import { writeView } from '@/db/viewChoices';
import { newId } from '@/device/privacy/crypto';
import type { FileReader } from '@/device/files/fileTypes';
import { withReader } from '@/device/files/readFile';
import { Cancelled, Refusal } from '@/utils/errors';
import { advance, stopIfCancelled, type Job } from '@/utils/job';

import { addingFiles, discardTemporary } from '../media/mediaFiles';
import { write, type Batch } from '../writing';
import { openArchive } from './archive';
import { unpackMedia } from './unpacking';

export interface RestoreJob extends Job {
  /** Asked before anything is added. Without it, a damaged backup is refused. */
  acceptsLosses?(losses: string[]): Promise<boolean>;
}

export interface Restored {
  collectionNames: string[];
  items: number;
  drafts: number;
  files: number;
}

/** Few enough that items of 50 fields leave the screen a turn, without a JIT. */
const ITEMS_AT_ONCE = 125;
const CHANGED_TEXT = 'Some of its text, which may be restored with a mistake in it';

/** A name that is taken gets a number. The backup's own collections may share one. */
async function giveFreeNames(sql: Sql, shelves: BackedUpCollection[]): Promise<void> {
  const existing = (await readAllTemplates(sql)).map(({ collection }) => collection.name);
  for (const { collection } of shelves) {
    if (freeName(collection.name, existing) === collection.name) continue;
    const restored = shelves.map((shelf) => shelf.collection.name);
    collection.name = freeName(collection.name, [...existing, ...restored]);
  }
}

function batchOf(sql: Sql, shelves: BackedUpCollection[], onItems: (count: number) => void): Batch {
  const copies = shelves.map((shelf) => renewed(shelf, newId));
  return {
    keepsEditDates: true,
    skipsBackupReminder: true,
    templates: copies.map(({ template }) => ({ after: template })),
    drafts: copies.flatMap(({ drafts }) => drafts.map((after) => ({ after }))),
    async items(apply) {
      for (const [at, { template, view, renewItem }] of copies.entries()) {
        await writeView(sql, template.collection.id, view);
        // Taken out of the list, so that what has been stored need not stay in memory.
        for (const { items } = shelves[at]!; items.length;) {
          const some = items.splice(0, ITEMS_AT_ONCE);
          await apply(some.map((item) => ({ after: renewItem(item) })));
          onItems(some.length);
        }
      }
    },
  };
}

async function agreeToLosses(losses: string[], canRestoreRest: boolean, job: RestoreJob) {
  if (!losses.length) return;
  if (!canRestoreRest || !job.acceptsLosses) {
    throw new Refusal(`This backup is damaged. This cannot be read: ${losses[0]}.`);
  }
  if (!(await job.acceptsLosses(losses))) throw new Cancelled();
  stopIfCancelled(job);
}

async function restoreFrom(file: FileReader, job: RestoreJob): Promise<Restored> {
  const archive = await openArchive(file, job);
  const reading = new BackupReading();
  const isIntact = await archive.readCatalog((list, record) => reading.add(list, record));
  const shelves = await reading.finish(job);
  const items = sumBy(shelves, (shelf) => shelf.items.length);
  const countMedia = () =>
    sumBy(shelves, (shelf) => sumBy(shelf.items, ({ media }) => media.length));
  // Most records have two files, and a file takes longer than an item.
  const fileSteps = 4 * countMedia();
  let itemsDone = 0;

  return addingFiles(async (nameFile) => {
    const lostFiles = await unpackMedia(archive, shelves, nameFile, {
      signal: job.signal,
      onProgress: (done, total) =>
        job.onProgress?.((done / total) * fileSteps, fileSteps + items || 1),
    });
    const losses = uniq([...reading.losses, ...lostFiles, ...(isIntact ? [] : [CHANGED_TEXT])]);
    await agreeToLosses(losses, shelves.length > 0, job);
    const mediaCount = countMedia();
    await write(async (sql) => {
      await giveFreeNames(sql, shelves);
      return batchOf(sql, shelves, (count) =>
        advance(job, fileSteps + (itemsDone += count), fileSteps + items),
      );
    }, job);
    return {
      collectionNames: shelves.map(({ collection }) => collection.name),
      items,
      drafts: sumBy(shelves, ({ drafts }) => drafts.length),
      files: mediaCount,
    };
  });
}

export async function restoreBackup(uri: string, job: RestoreJob = {}): Promise<Restored> {
  try {
    return await withReader(uri, (file) => restoreFrom(file, job));
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    throw new Refusal(`${error.message} Nothing was changed.`, { cause: error });
  } finally {
    discardTemporary(uri);
  }
}
