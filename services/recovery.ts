// Carrying on after damage. Nothing that a lost database owned is deleted until the collector says so.
import { exportFileName } from '@/catalog/export/fileNames';
import { DATABASE_NAME, disconnect, withSql, type Sql } from '@/db/connection';
import { rebuildDespiteDamage } from '@/db/damage';
import { readSetting, writeSetting, type PinRecord } from '@/db/settings';
import { newId } from '@/device/privacy/crypto';
import { moveDatabaseToMedia } from '@/device/database/databaseFile';
import { files } from '@/device/files/files';
import { readSecureCopy } from '@/device/privacy/secureCopy';
import { shareExport } from '@/device/sharing/sharing';
import { Refusal } from '@/utils/errors';
import type { Job } from '@/utils/job';
import { observable } from '@/utils/observable';
import { stopJobs } from '@/utils/runningJobs';
import { today } from '@/utils/time';

import { releaseFiles } from './media/mediaFiles';
import { endUndo } from './writing';
import { addMedia, writeZip } from './zip/writeZip';

/** The names of the collections found, since launch, to have items that cannot be read. */
export const damagedCollections = observable<string[]>([]);

/** Damage to the derived tables alone is repaired without a word. */
export async function mendAndReport(sql: Sql): Promise<void> {
  damagedCollections.set(await rebuildDespiteDamage(sql));
  if (!damagedCollections.get().length) return;
  throw new Refusal(
    `Some items of ${damagedCollections.get().join(', ')} are damaged and cannot be shown. Settings says what to do. Try again to see the rest.`,
  );
}

/** The damaged file joins its media, and the next launch sets them aside together. */
export async function setCatalogAside(): Promise<void> {
  await stopJobs();
  await endUndo();
  await disconnect();
  await moveDatabaseToMedia(DATABASE_NAME, `damaged-${newId()}.db`);
}

/** For a new database. The PIN that guarded the files goes on guarding them. */
export async function adoptLeftFiles(sql: Sql): Promise<boolean> {
  const names = await files.list('media');
  if (!names.length) return false;
  const pin = await readSecureCopy();
  await writeSetting(sql, 'setAsideFiles', names);
  await writeSetting(sql, 'pin', pin === null ? null : (JSON.parse(pin) as PinRecord));
  return true;
}

export async function listSetAside(): Promise<string[]> {
  return (await withSql((sql) => readSetting(sql, 'setAsideFiles'))) ?? [];
}

/** Resolves with the step that hands the ZIP to the collector. */
export async function packSetAside(job: Job = {}): Promise<() => Promise<void>> {
  const [names, name] = [await listSetAside(), exportFileName('Set-aside files', today(), 'zip')];
  await writeZip(name, job, (add) => addMedia(add, '', names, job));
  return () => shareExport(name, 'zip');
}

export async function deleteSetAside(job: Job = {}): Promise<void> {
  const names = await listSetAside();
  await withSql((sql) => writeSetting(sql, 'setAsideFiles', null));
  await releaseFiles(names, job);
}
