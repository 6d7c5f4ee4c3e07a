// Opening the catalogue at launch, and wiping it.
import { INDEX_VERSION } from '@/catalog/index/entries';
import { connect, deleteDatabase, onFirstDamage, transact, withSql } from '@/db/connection';
import { rebuildDespiteDamage, replaceDamagedDerivedTables } from '@/db/damage';
import { readDrafts } from '@/db/drafts';
import { forgetIndexes } from '@/db/index/cache';
import { rebuildDerivedTables } from '@/db/index/rebuild';
import { DATABASE_VERSION, migrate, readVersion } from '@/db/migrations';
import { readSetting, writeSetting } from '@/db/settings';
import { releaseSpace } from '@/db/space';
import { readAllTemplates } from '@/db/templates';
import { files } from '@/device/files/files';
import { readDeviceLocale } from '@/device/system/locale';
import { takeInterruptedPick } from '@/device/pictures/picker';
import { clearImageCaches } from '@/device/privacy/privacy';
import { keepSecureCopy } from '@/device/privacy/secureCopy';
import { ifDamaged } from '@/utils/errors';
import type { Job } from '@/utils/job';
import { stopJobs } from '@/utils/runningJobs';
import { groupCountsAs } from '@/utils/words';

import { EditorSession } from './editor/session';
import { noteFailure } from './errorLog';
import { forgetHolds, sweepStrayFiles } from './media/mediaFiles';
import { VIDEO_CLEANING, cleanOlderVideos } from './media/olderVideos';
import { loadPin } from './pin';
import { adoptLeftFiles, damagedCollections, mendAndReport } from './recovery';
import { endUndo } from './writing';

export function rebuildIndexes(job?: Job): Promise<void> {
  return transact((sql) => rebuildDerivedTables(sql, job));
}

/** Android may have killed the app behind the camera. The picture still belongs to its draft. */
async function recoverInterruptedPicks(): Promise<void> {
  for (const draft of await withSql((sql) => readDrafts(sql))) {
    if (!draft.pickingFor) continue;
    const session = await EditorSession.open(
      draft.collectionId,
      draft.isNew ? undefined : draft.itemId,
    );
    const field = session.fields.find(({ id }) => id === session.draft.get().pickingFor);
    if (field) await session.attachments.addPicked(field, await takeInterruptedPick());
    await session.flush();
  }
}

async function prepareDatabase(job: Job): Promise<{ followsLoss: boolean }> {
  const version = await readVersion();
  let followsLoss = false;
  if (version > 0 && version < DATABASE_VERSION) job.onProgress?.(0, 1);
  await migrate(async (sql) => {
    await writeSetting(sql, 'videoCleaning', VIDEO_CLEANING);
    followsLoss = await adoptLeftFiles(sql);
  });
  if ((await withSql((sql) => readSetting(sql, 'indexVersion'))) !== INDEX_VERSION) {
    // Without its derived tables, a database of release 1.0.0 is at its smallest.
    await releaseSpace();
    await rebuildIndexes(job);
  }
  // No screen can do without these, so their damage is met here, where there is a way out.
  await withSql(readAllTemplates);
  return { followsLoss };
}

async function prepareDespiteDamage(job: Job): Promise<{ followsLoss: boolean }> {
  await withSql(replaceDamagedDerivedTables);
  await migrate();
  damagedCollections.set(await withSql((sql) => rebuildDespiteDamage(sql, job)));
  return { followsLoss: false };
}

export interface Opened {
  /** It was created just now, beside the files of one that was lost. */
  followsLoss: boolean;
  /** Resolves once stray files have been cleared and older videos cleaned. */
  tidied: Promise<unknown>;
}

/** Resolves when the app is usable. Only an upgrade or a repair reports progress. */
export async function openCatalog(job: Job = {}, tidyAfterMs = 0): Promise<Opened> {
  groupCountsAs(readDeviceLocale());
  onFirstDamage(null);
  damagedCollections.set([]);
  await connect();
  forgetIndexes();
  const { followsLoss } =
    (await prepareDatabase(job).catch(ifDamaged(null))) ?? (await prepareDespiteDamage(job));
  await loadPin();
  onFirstDamage(mendAndReport);
  await recoverInterruptedPicks().catch(noteFailure);
  // Not sooner than the next launch: the app that received an export may still be reading it.
  await files.clear('exports').catch(noteFailure);
  const swept = sweepStrayFiles(tidyAfterMs).catch(noteFailure);
  return { followsLoss, tidied: swept.then(cleanOlderVideos).catch(noteFailure) };
}

/** The database goes last of the data: until then the PIN still guards whatever is left. */
export async function wipeEverything(): Promise<void> {
  await stopJobs();
  await endUndo();
  forgetHolds();
  await files.clear('media');
  await files.clear('reserve');
  await clearImageCaches();
  await files.clearTemporary();
  await deleteDatabase();
  forgetIndexes();
  // The next launch clears it too, and with the database gone there is nothing left to retry.
  await keepSecureCopy(null).catch(() => undefined);
}
