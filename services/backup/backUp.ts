// Packs every collection, with its drafts and media, into one ZIP.
import dayjs from 'dayjs';
import { once } from 'es-toolkit';

import { CATALOG_ENTRY, MEDIA_FOLDER } from '@/catalog/backup/format';
import { exportFileName } from '@/catalog/export/fileNames';
import { transact, withSql } from '@/db/connection';
import { readSetting, writeSetting } from '@/db/settings';
import { checkSoundness } from '@/db/soundness';
import { files } from '@/device/files/files';
import { saveExportToFolder, shareExport } from '@/device/sharing/sharing';
import { writeFile } from '@/device/files/writeFile';
import type { Job } from '@/utils/job';

import { noteFailure } from '../errorLog';
import { holdingFiles, type FileHold } from '../media/mediaFiles';
import { addMedia, writeZip, type AddEntry } from '../zip/writeZip';
import { writeSnapshot, type Snapshot } from './snapshot';

export interface Backup extends Pick<Snapshot, 'followsLoss'> {
  /** Files that had gone from the device, and are left out. */
  missingFiles: number;
  /** The share sheet never says whether it was used, so this does not count the backup. */
  share(): Promise<void>;
  /** Counts the backup, once the collector has said that it is kept. */
  markKept(): Promise<void>;
  /** Saves it and counts it. Null where no folder can be chosen. */
  saveToFolder: (() => Promise<void>) | null;
  /** Removes it from the cache, where it would outlast whatever is deleted next. Never fails. */
  discard(): Promise<void>;
}

export interface BackupState {
  lastAt: string | null;
  changes: number;
  isDue: boolean;
}

const TITLE = 'Catalog backup';
const DUE_AFTER = { changes: 20, days: 30 };

async function addCatalog(add: AddEntry, hold: FileHold, job: Job): Promise<Snapshot> {
  const snapshot = await withSql(async (sql) => {
    const taken = await writeFile('exports', CATALOG_ENTRY, (write) =>
      writeSnapshot(sql, write, job),
    );
    hold.add(taken.fileNames);
    return taken;
  });
  try {
    await add(CATALOG_ENTRY, await files.openReader(await files.uriOf('exports', CATALOG_ENTRY)));
    return snapshot;
  } finally {
    await files.remove('exports', CATALOG_ENTRY);
  }
}

function markKept({ takenAt, changes }: Pick<Snapshot, 'takenAt' | 'changes'>): Promise<void> {
  return transact(async (sql) => {
    if ((await readSetting(sql, 'lastBackupAt')) === takenAt) return;
    const madeSince = ((await readSetting(sql, 'changesSinceBackup')) ?? 0) - changes;
    await writeSetting(sql, 'changesSinceBackup', madeSince > 0 ? madeSince : null);
    await writeSetting(sql, 'lastBackupAt', takenAt);
  });
}

export async function backUp(job: Job = {}): Promise<Backup> {
  await checkSoundness();
  // With the time, so that a second backup on one day can be saved beside the first.
  const name = exportFileName(TITLE, dayjs().format('YYYY-MM-DD HHmm'), 'zip');
  const { missingFiles, ...covered } = await holdingFiles((hold) =>
    writeZip(name, job, async (add) => {
      const { fileNames, ...snapshot } = await addCatalog(add, hold, job);
      const gone = await addMedia(add, MEDIA_FOLDER, [...fileNames], job);
      return { ...snapshot, missingFiles: snapshot.missingFiles.size + gone };
    }),
  );
  const save = saveExportToFolder;
  return {
    missingFiles,
    followsLoss: covered.followsLoss,
    share: () => shareExport(name, 'zip'),
    markKept: () => markKept(covered),
    saveToFolder: save && (() => save(name).then(() => markKept(covered))),
    // Once, since the next backup may take the same name.
    discard: once(() => files.remove('exports', name).catch(noteFailure)),
  };
}

export function loadBackupState(): Promise<BackupState> {
  return withSql(async (sql) => {
    const lastAt = await readSetting(sql, 'lastBackupAt');
    const changes = (await readSetting(sql, 'changesSinceBackup')) ?? 0;
    const isRecent = lastAt !== null && dayjs().diff(lastAt, 'day') < DUE_AFTER.days;
    return { lastAt, changes, isDue: changes >= DUE_AFTER.changes && !isRecent };
  });
}
