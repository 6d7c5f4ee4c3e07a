// Opening the catalogue at launch, and wiping it.
import { INDEX_VERSION } from '@/catalog/index/entries';
import { connect, deleteDatabase, transact, withSql } from '@/db/connection';
import { readDrafts } from '@/db/drafts';
import { forgetIndexes } from '@/db/index/cache';
import { rebuildDerivedTables } from '@/db/index/rebuild';
import { migrate } from '@/db/migrations';
import { readSetting } from '@/db/settings';
import { files } from '@/device/files';
import { takeInterruptedPick } from '@/device/picker';
import { clearImageCaches } from '@/device/privacy';
import { keepSecureCopy } from '@/device/secureCopy';
import type { Job } from '@/utils/job';

import { EditorSession } from './editor/session';
import { noteFailure } from './errorLog';
import { sweepStrayFiles } from './mediaFiles';
import { loadPin } from './pin';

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

/** Resolves when the app is usable. `tidied` follows once stray files have been cleared. */
export async function openCatalog(): Promise<{ tidied: Promise<unknown> }> {
  await connect();
  forgetIndexes();
  const { wasCreated } = await migrate();
  if ((await withSql((sql) => readSetting(sql, 'indexVersion'))) !== INDEX_VERSION)
    await rebuildIndexes();
  await loadPin();
  await recoverInterruptedPicks().catch(noteFailure);
  // Not sooner than the next launch: the app that received an export may still be reading it.
  await files.clear('exports').catch(noteFailure);
  // To a new database every file looks stray.
  return { tidied: wasCreated ? Promise.resolve() : sweepStrayFiles().catch(noteFailure) };
}

/** The database goes last of the data: until then the PIN still guards whatever is left. */
export async function wipeEverything(): Promise<void> {
  await files.clear('media');
  await clearImageCaches();
  await files.clearTemporary();
  await deleteDatabase();
  // The next launch clears it too, and with the database gone there is nothing left to retry.
  await keepSecureCopy(null).catch(() => undefined);
}
