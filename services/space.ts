// Deleting is how space is won back, so it must work on a full disk. SQLite needs room even for that.
import { withSql, type Sql } from '@/db/connection';
import { eraseDeletedText, eraseDeletedTextInPlace } from '@/db/deletedText';
import { releaseSpace } from '@/db/space';
import { files } from '@/device/files/files';
import { writeFile } from '@/device/files/writeFile';
import { isStorageFull } from '@/utils/errors';

const RESERVE = { name: 'zeros', bytes: 2 * 2 ** 20 };
const MOST_IN_A_STEP = 256;

/** How a deletion can be made a few items at a time, where there is no room for all of it. */
export interface Steps {
  readSeqs(sql: Sql): Promise<number[]>;
  take(seqs: number[]): Promise<void>;
}

/** Keeps a little of the disk for deleting. Never fails: it is tried again at each launch. */
async function renewReserve(): Promise<void> {
  try {
    if ((await files.list('reserve')).length) return;
    await writeFile('reserve', RESERVE.name, (write) => write(new Uint8Array(RESERVE.bytes)));
  } catch {
    // There is no room for it yet.
  }
}

/** For the launch. Never fails. */
export async function tidySpace(): Promise<void> {
  await eraseDeletedText();
  await renewReserve();
}

/** Null where the disk was too full for it. */
async function ifThereIsRoom<T>(work: () => Promise<T>): Promise<{ result: T } | null> {
  try {
    return { result: await work() };
  } catch (error) {
    if (!isStorageFull(error)) throw error;
    await releaseSpace();
    return null;
  }
}

/** Each step frees room for the next. The last item is left. */
async function takeSteps({ readSeqs, take }: Steps): Promise<void> {
  const seqs = (await withSql(readSeqs)).slice(0, -1);
  for (let size = MOST_IN_A_STEP; seqs.length;) {
    const some = seqs.slice(0, size);
    if (some.length > 1 && !(await ifThereIsRoom(() => take(some)))) size = some.length >> 1;
    else {
      if (some.length === 1) await take(some);
      seqs.splice(0, some.length);
      await releaseSpace();
    }
  }
}

/** Runs a deletion. On a full disk it spends the reserve, and then goes in steps and runs it on the rest. */
export async function despiteFullDisk<T>(deleteAll: () => Promise<T>, steps?: Steps): Promise<T> {
  const first = await ifThereIsRoom(deleteAll);
  if (first) return first.result;
  await files.remove('reserve', RESERVE.name);
  const second = steps && (await ifThereIsRoom(deleteAll));
  if (second) return second.result;
  if (steps) await takeSteps(steps);
  return deleteAll();
}

/** For when the app is out of sight. Never fails. */
export async function tidySpaceUnseen(): Promise<void> {
  await eraseDeletedText();
  await eraseDeletedTextInPlace();
}
