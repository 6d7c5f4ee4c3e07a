// The one road back from damage: what can be read goes into a new database, the old file is set
// aside with the media that lost their records, and the loss is told until it is dismissed.
import {
  DATABASE_NAME,
  disconnect,
  inTransaction,
  repairNow,
  repairOnDamage,
  withSql,
  type Repair,
  type Sql,
} from '@/db/connection';
import { forgetIndexes } from '@/db/index/cache';
import { CONNECTION_SETTINGS } from '@/db/migrations';
import { findUnclaimedFiles } from '@/db/ownedFiles';
import { salvage } from '@/db/salvage/salvage';
import { readSetting, writeSetting, type Loss, type PinRecord } from '@/db/settings';
import { FILE_LAYOUT } from '@/db/space';
import {
  discardDatabase,
  hasDatabase,
  moveDatabaseToMedia,
  renameDatabase,
} from '@/device/database/databaseFile';
import { openSqlite } from '@/device/database/sqlite';
import { files } from '@/device/files/files';
import { newId } from '@/device/privacy/crypto';
import { readSecureCopy } from '@/device/privacy/secureCopy';
import type { Job } from '@/utils/job';
import { observable } from '@/utils/observable';
import { asRunningJob, stopJobs } from '@/utils/runningJobs';
import { nowIso } from '@/utils/time';

import { endUndo } from './writing';

const SALVAGED_NAME = 'salvaged.db';

/** For the screen, while the app is open. */
export const isRepairing = observable(false);
/** A loss that has not been announced yet. */
export const newLoss = observable<Loss | null>(null);

const setAsideName = () => `damaged-${newId()}.db`;

/** Nothing that the lost records owned is deleted until the collector says so, and the PIN stays. */
async function recordLoss(sql: Sql, lost: Loss['lost'], names: string[]): Promise<Loss> {
  const earlier = (await readSetting(sql, 'setAsideFiles')) ?? [];
  await writeSetting(sql, 'setAsideFiles', [...earlier, ...(await findUnclaimedFiles(sql, names))]);
  const pin = !(await readSetting(sql, 'pin')) && (await readSecureCopy());
  if (pin) await writeSetting(sql, 'pin', JSON.parse(pin) as PinRecord);
  const untold = (await readSetting(sql, 'loss'))?.lost ?? [];
  const loss: Loss = {
    at: nowIso(),
    lost: lost === 'everything' || untold === 'everything' ? 'everything' : [...untold, ...lost],
  };
  await writeSetting(sql, 'loss', loss);
  return loss;
}

/** One transaction, so a salvaged database that has a version is finished. */
async function makeSalvaged(damaged: Sql, asideAs: string, job: Job): Promise<Loss | null> {
  await discardDatabase(SALVAGED_NAME);
  const salvaged = await openSqlite(SALVAGED_NAME);
  try {
    await salvaged.exec(`${FILE_LAYOUT} PRAGMA secure_delete = ON`);
    return await inTransaction(salvaged, async () => {
      const lost = await salvage(damaged, salvaged, job);
      if (!lost.length) return null;
      return recordLoss(salvaged, lost, [...(await files.list('media')), asideAs]);
    });
  } finally {
    await salvaged.close();
  }
}

/** An empty database is one whose replacement was broken off, and the salvaged one is waiting. */
async function repair(...[damaged, file, job]: [...Parameters<Repair>, Job]): Promise<Loss | null> {
  const asideAs = setAsideName();
  const isEmpty = !(await damaged.json<number>('PRAGMA user_version'));
  const loss = isEmpty ? null : await makeSalvaged(damaged, asideAs, job);
  await file.close();
  try {
    // A file that gave up every row has nothing more in it.
    if (loss) await moveDatabaseToMedia(DATABASE_NAME, asideAs);
    await renameDatabase(SALVAGED_NAME, DATABASE_NAME);
  } finally {
    forgetIndexes();
    await (await file.open()).exec(CONNECTION_SETTINGS);
  }
  if (loss) newLoss.set(loss);
  return loss;
}

export function repairAtLaunch(job: Job): Promise<void> {
  return repairNow(async (...turn) => void (await repair(...turn, job)));
}

/** For an empty database. */
export async function finishBrokenOffRepair(): Promise<void> {
  if (await hasDatabase(SALVAGED_NAME)) await repairAtLaunch({});
}

/** Once only, so that a fault that merely looks like damage cannot keep the app repairing. */
export function repairAtFirstDamage(): void {
  repairOnDamage(async (...turn) => {
    isRepairing.set(true);
    const loss = await asRunningJob(() => repair(...turn, {})).finally(() =>
      isRepairing.set(false),
    );
    repairOnDamage(null);
    // They must not go on as if they had it all: an export would be short.
    if (loss) void Promise.all([stopJobs(), endUndo()]);
  });
}

/** A kill can leave one behind, with a copy of everything in it. */
export const discardSalvaged = (): Promise<void> => discardDatabase(SALVAGED_NAME);

/** For a file of which nothing can be read. It joins its media, and the next launch sets them aside. */
export async function setCatalogAside(): Promise<void> {
  await stopJobs();
  await disconnect();
  await discardSalvaged();
  await moveDatabaseToMedia(DATABASE_NAME, setAsideName());
}

/** For a database that has just been created. */
export async function setLeftFilesAside(sql: Sql): Promise<void> {
  const names = await files.list('media');
  if (names.length) newLoss.set(await recordLoss(sql, 'everything', names));
}

export const loadLoss = (): Promise<Loss | null> => withSql((sql) => readSetting(sql, 'loss'));
export const dismissLoss = (): Promise<void> => withSql((sql) => writeSetting(sql, 'loss', null));
