// Opening the catalogue at launch, and wiping it.
import { connect, deleteDatabase, repairOnDamage, transact, withSql } from '@/db/connection';
import { forgetIndexes } from '@/db/index/cache';
import { hasCurrentIndexes, rebuildDerivedTables } from '@/db/index/rebuild';
import { DATABASE_VERSION, migrate, readVersion } from '@/db/migrations';
import { writeSetting } from '@/db/settings';
import { checkSoundnessIfQuick } from '@/db/soundness';
import { releaseSpace } from '@/db/space';
import { files } from '@/device/files/files';
import { gatherOlderMedia } from '@/device/files/olderMedia';
import { readDeviceLocale } from '@/device/system/locale';
import { clearImageCaches } from '@/device/privacy/privacy';
import { keepSecureCopy } from '@/device/privacy/secureCopy';
import { isDamage, isStorageFull } from '@/utils/errors';
import type { Job } from '@/utils/job';
import { stopJobs } from '@/utils/runningJobs';
import { groupCountsAs } from '@/utils/words';

import { forgetOpenDrafts } from './editor/draftKeeper';
import { recoverPictures } from './editor/recoverPictures';
import { noteFailure } from './errorLog';
import { forgetHolds, sweepStrayFiles } from './media/mediaFiles';
import { VIDEO_CLEANING, cleanOlderVideos } from './media/olderVideos';
import { loadPin } from './pin';
import {
  discardSalvaged,
  finishBrokenOffRepair,
  newLoss,
  repairAtFirstDamage,
  repairAtLaunch,
  setLeftFilesAside,
} from './recovery';
import { tidySpace } from './space';
import { endUndo } from './writing';

export function rebuildIndexes(job?: Job): Promise<void> {
  return transact((sql) => rebuildDerivedTables(sql, job));
}

async function prepareDatabase(job: Job): Promise<void> {
  const version = await readVersion();
  if (version < DATABASE_VERSION) {
    if (version) job.onProgress?.(0, 1);
    await gatherOlderMedia(job);
    // Earlier releases left copies of thumbnails there.
    if (version) await clearImageCaches().catch(noteFailure);
    if (!version) await finishBrokenOffRepair();
  }
  // A repair that has just been finished brings a version of its own.
  await migrate(version || (await readVersion()), async (sql) => {
    await writeSetting(sql, 'videoCleaning', VIDEO_CLEANING);
    await setLeftFilesAside(sql);
  });
  if (!(await withSql(hasCurrentIndexes))) {
    // Without its derived tables, a database of release 1.0.0 is at its smallest.
    await releaseSpace();
    await rebuildIndexes(job);
  }
  await loadPin();
}

/** If nothing can be saved, it fails with the damage, for which the collector is offered a way out. */
async function prepareDespiteDamage(job: Job, damage: unknown): Promise<void> {
  if (!isDamage(damage)) throw damage;
  job.onProgress?.(0, 1);
  await repairAtLaunch(job).catch((error: unknown) => {
    throw isStorageFull(error) ? error : damage;
  });
  await prepareDatabase(job);
}

/** All that the first screen need not wait for. */
async function tidy(afterMs: number): Promise<void> {
  // Not sooner than the next launch: the app that received an export may still be reading it.
  await Promise.all([
    files.clear('exports').catch(noteFailure),
    sweepStrayFiles(afterMs).catch(noteFailure),
  ]);
  await withSql(discardSalvaged).catch(noteFailure);
  await checkSoundnessIfQuick().catch(noteFailure);
  await tidySpace();
  await cleanOlderVideos().catch(noteFailure);
}

/** Resolves when the app is usable. Only an upgrade or a repair reports progress. */
export async function openCatalog(
  job: Job = {},
  tidyAfterMs = 0,
): Promise<{ tidied: Promise<void> }> {
  groupCountsAs(readDeviceLocale());
  repairOnDamage(null);
  newLoss.set(null);
  await connect();
  forgetIndexes();
  await prepareDatabase(job).catch((error: unknown) => prepareDespiteDamage(job, error));
  repairAtFirstDamage();
  await recoverPictures().catch(noteFailure);
  return { tidied: tidy(tidyAfterMs) };
}

/** The database goes last of the data: until then the PIN still guards whatever is left. */
export async function wipeEverything(): Promise<void> {
  await stopJobs();
  await endUndo();
  forgetHolds();
  forgetOpenDrafts();
  await files.clear('media');
  await files.clear('reserve');
  await clearImageCaches();
  await files.clearTemporary();
  await discardSalvaged();
  await deleteDatabase();
  forgetIndexes();
  // The next launch clears it too, and with the database gone there is nothing left to retry.
  await keepSecureCopy(null).catch(() => undefined);
}
