// Naming, copying and clearing up the files in the media folder.
import { attempt, chunk, delay } from 'es-toolkit';

import { withSql } from '@/db/connection';
import { findStrayFiles } from '@/db/ownedFiles';
import { newId } from '@/device/privacy/crypto';
import { files } from '@/device/files/files';
import { Refusal } from '@/utils/errors';
import { giveWay, type Job } from '@/utils/job';
import { asRunningJob } from '@/utils/runningJobs';

const DELETE_BATCH = 25;

/** Set while a sweep runs: a file being imported has no record yet. */
let namedDuringSweep: Set<string> | null = null;

/** Set while a backup copies files: what is deleted meanwhile is still in its snapshot. */
let heldDeletions: string[][] | null = null;

/** Names are never reused, so a cached picture is never a stale one. */
function newFileName(extension: string): string {
  const name = `${newId()}.${extension}`;
  namedDuringSweep?.add(name);
  return name;
}

/** Never fails: the change has already committed, and the next sweep takes what is left. */
export async function deleteFiles(names: string[], { onProgress }: Job = {}): Promise<void> {
  if (heldDeletions) return void heldDeletions.push(names);
  let done = 0;
  for (const batch of chunk(names, DELETE_BATCH)) {
    await Promise.allSettled(batch.map((name) => files.remove('media', name)));
    done += batch.length;
    onProgress?.(done, names.length);
    // Deleting is synchronous on phones, so the screen needs a turn.
    if (done < names.length) await giveWay();
  }
}

export async function withDeletionsHeld<T>(work: () => Promise<T>): Promise<T> {
  if (heldDeletions) throw new Refusal('A backup is already being made.');
  const held = (heldDeletions = []);
  try {
    return await work();
  } finally {
    heldDeletions = null;
    await deleteFiles(held.flat());
  }
}

/** Never fails: the phone empties its own cache, and the work that used the file is done. */
export function discardTemporary(uri: string): void {
  attempt(() => files.discardTemporary(uri));
}

/** Gives a new file its name. */
export type NameFile = (extension: string) => string;

/** Runs work that adds files and then commits. If it fails, the files it named are removed. */
export function addingFiles<T>(work: (nameFile: NameFile) => Promise<T>): Promise<T> {
  const named: string[] = [];
  const nameFile = (extension: string) => {
    const name = newFileName(extension);
    named.push(name);
    return name;
  };
  return asRunningJob(async () => {
    try {
      return await work(nameFile);
    } catch (error) {
      await deleteFiles(named);
      throw error;
    }
  });
}

/** Removes what a kill left behind. It must start before anything else can add a file. */
export async function sweepStrayFiles(afterMs: number): Promise<void> {
  const spared = (namedDuringSweep = new Set<string>());
  try {
    if (afterMs) await delay(afterMs);
    const present = await files.list('media');
    const strays = await withSql((sql) => findStrayFiles(sql, present));
    await deleteFiles(strays.filter((name) => !spared.has(name)));
  } finally {
    namedDuringSweep = null;
  }
}
