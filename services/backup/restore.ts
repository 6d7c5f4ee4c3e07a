// Adds what a backup has and the catalogue lacks, and overwrites nothing: files first, then one write.
import { sumBy, uniq } from 'es-toolkit';

import { allMissing, takesAny, type RestoreChoice } from '@/catalog/backup/choices';
import type { BackedUpCollection } from '@/catalog/backup/format';
import { isAllNew, type Comparison } from '@/catalog/backup/matching';
import { withSql } from '@/db/connection';
import type { FileReader } from '@/device/files/fileTypes';
import { withReader } from '@/device/files/readFile';
import { Cancelled, Refusal } from '@/utils/errors';
import { advance, stopIfCancelled, type Job } from '@/utils/job';

import { addingFiles, discardTemporary, releaseFiles, type NameFile } from '../media/mediaFiles';
import { endUndo, write } from '../writing';
import { openArchive } from './archive';
import { compareWithCatalog } from './comparing';
import { restoringBatch, type Part } from './storing';
import { mediaUnpacker, type MediaUnpacker } from './unpacking';

export interface RestoreOffer {
  comparisons: Comparison[];
  /** The name in the media folder of a missing item's thumbnail, by its name in the backup. */
  thumbnails: Map<string, string>;
}

export interface RestoreJob extends Job {
  /** Asked when some of the backup is here already. Without it, what is here is added as a copy. */
  choose?(offer: RestoreOffer): Promise<RestoreChoice[] | undefined>;
  /** Asked before anything is added. Without it, a damaged backup is refused. */
  acceptsLosses?(losses: string[]): Promise<boolean>;
}

/** What one collection got. */
export interface Restored {
  name: string;
  /** Otherwise it was here, and only got items back. */
  isAdded: boolean;
  items: number;
  drafts: number;
  files: number;
}

const countMedia = ({ items }: BackedUpCollection) => sumBy(items, ({ media }) => media.length);

async function choicesFor(comparisons: Comparison[], unpacker: MediaUnpacker, job: RestoreJob) {
  const known = comparisons.filter((one) => !isAllNew(one));
  if (!known.length || !job.choose) {
    return comparisons.map((one) => (isAllNew(one) ? allMissing(one) : 'copy'));
  }
  const thumbnails = await unpacker.unpackThumbnails(known, job);
  const choices = await job.choose({ comparisons, thumbnails });
  if (!choices) throw new Cancelled();
  return choices;
}

function partFor(comparison: Comparison, choice: RestoreChoice = null): Part[] {
  const { shelf, here, missing } = comparison;
  if (!takesAny(comparison, choice)) return [];
  if (choice === 'copy') return [{ shelf, isCopy: true }];
  const items = missing.filter(({ id }) => choice.has(id));
  const drafts = here
    ? []
    : shelf.drafts.filter(({ isNew, itemId }) => isNew || choice.has(itemId));
  return [{ shelf: { ...shelf, items, drafts }, isCopy: false, into: here?.collection }];
}

async function agreeToLosses(losses: string[], canRestoreRest: boolean, job: RestoreJob) {
  if (!losses.length) return;
  if (!canRestoreRest || !job.acceptsLosses) {
    throw new Refusal(`This backup is damaged. This cannot be read: ${losses[0]}.`);
  }
  if (!(await job.acceptsLosses(losses))) throw new Cancelled();
  stopIfCancelled(job);
}

async function restoreFrom(
  file: FileReader,
  nameFile: NameFile,
  job: RestoreJob,
): Promise<Restored[]> {
  const archive = await openArchive(file, job);
  const unpacked: string[] = [];
  const unpacker = mediaUnpacker(archive, (extension) => {
    const name = nameFile(extension);
    unpacked.push(name);
    return name;
  });
  const comparisons = await withSql((sql) => compareWithCatalog(sql, archive.shelves, job));
  const choices = await choicesFor(comparisons, unpacker, job);
  const parts = comparisons.flatMap((comparison, at) => partFor(comparison, choices[at]));
  const shelves = parts.map(({ shelf }) => shelf);
  const items = sumBy(shelves, (shelf) => shelf.items.length);
  // Most records have two files, and a file takes longer than an item.
  const fileSteps = 4 * sumBy(shelves, countMedia);
  let itemsDone = 0;

  const lostFiles = await unpacker.unpackAll(shelves, {
    signal: job.signal,
    onProgress: (done, total) =>
      job.onProgress?.((done / total) * fileSteps, fileSteps + items || 1),
  });
  await agreeToLosses(uniq([...archive.losses, ...lostFiles]), parts.length > 0, job);
  // An item that Undo could bring back may be one that is brought back here.
  await endUndo();
  const onItems = (count: number) =>
    advance(job, fileSteps + (itemsDone += count), fileSteps + items);
  await write((sql) => restoringBatch(sql, archive, parts, onItems), job);
  // Such as the thumbnails of items that were not ticked.
  await releaseFiles(unpacked);
  return parts.map(({ shelf, into }) => ({
    name: (into ?? shelf.collection).name,
    isAdded: !into,
    items: shelf.items.length,
    drafts: shelf.drafts.length,
    files: countMedia(shelf),
  }));
}

export async function restoreBackup(uri: string, job: RestoreJob = {}): Promise<Restored[]> {
  try {
    return await withReader(uri, (file) =>
      addingFiles((nameFile) => restoreFrom(file, nameFile, job)),
    );
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    throw new Refusal(`${error.message} Nothing was changed.`, { cause: error });
  } finally {
    discardTemporary(uri);
  }
}
