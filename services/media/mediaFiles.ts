// The one owner of the media folder. A file goes only when no record, draft or hold claims it.
import { attempt, chunk, delay } from 'es-toolkit';

import { withSql } from '@/db/connection';
import { findUnclaimedFiles } from '@/db/ownedFiles';
import { checkSoundness } from '@/db/soundness';
import { files } from '@/device/files/files';
import { newId } from '@/device/privacy/crypto';
import { giveWay, type Job } from '@/utils/job';
import { asRunningJob } from '@/utils/runningJobs';

const DELETE_BATCH = 25;

/** A claim that lives in memory: an open editor's, an Undo's, a backup's or an import's. */
export interface FileHold {
  add(names: Iterable<string>): void;
  /** Releases the others. */
  keepOnly(names: string[]): Promise<void>;
  /** Releases all of them. */
  end(): Promise<void>;
}

/** Gives a new file its name. */
export type NameFile = (extension: string) => string;

const holds = new Set<Set<string>>();

/** Set while the sweep runs, which is only for what an earlier launch left behind. */
let namedDuringSweep: Set<string> | null = null;

function isFree(name: string): boolean {
  for (const held of holds) if (held.has(name)) return false;
  return true;
}

/**
 * Deletes those of the files that nothing claims. It waits for the database, so never await it
 * inside a query. It never fails: the next sweep takes what is left.
 */
export async function releaseFiles(names: string[], { onProgress }: Job = {}): Promise<void> {
  const free = names.filter(isFree);
  if (!free.length) return;
  const unclaimed = await withSql((sql) => findUnclaimedFiles(sql, free)).catch(() => []);
  let done = 0;
  for (const batch of chunk(unclaimed, DELETE_BATCH)) {
    await Promise.allSettled(batch.filter(isFree).map((name) => files.remove('media', name)));
    onProgress?.((done += batch.length), unclaimed.length);
    // Deleting is synchronous on phones, so the screen needs a turn.
    if (done < unclaimed.length) await giveWay();
  }
}

export function holdFiles(): FileHold {
  const held = new Set<string>();
  function add(names: Iterable<string>): void {
    for (const name of names) held.add(name);
    if (held.size) holds.add(held);
  }
  function keepOnly(names: string[]): Promise<void> {
    const earlier = [...held];
    held.clear();
    holds.delete(held);
    add(names);
    return releaseFiles(earlier);
  }
  return { add, keepOnly, end: () => keepOnly([]) };
}

/** However the work ends, the files that it held and nothing else has claimed are removed. */
export function holdingFiles<T>(work: (hold: FileHold) => Promise<T>): Promise<T> {
  const hold = holdFiles();
  return work(hold).finally(hold.end);
}

/** For when the catalogue that they were about has gone. */
export function forgetHolds(): void {
  holds.clear();
}

/** Runs work that makes files. If it fails they are released, and otherwise they are the caller's. */
export function addingFiles<T>(work: (nameFile: NameFile) => Promise<T>): Promise<T> {
  const named: string[] = [];
  // Names are never reused, so a cached picture is never a stale one.
  const nameFile = (extension: string) => {
    const name = `${newId()}.${extension}`;
    named.push(name);
    namedDuringSweep?.add(name);
    return name;
  };
  return asRunningJob(async () => {
    try {
      return await work(nameFile);
    } catch (error) {
      await releaseFiles(named);
      throw error;
    }
  });
}

/** Removes what a kill left behind. It must start before anything else can add a file. */
export async function sweepStrayFiles(afterMs: number): Promise<void> {
  const named = (namedDuringSweep = new Set<string>());
  try {
    if (afterMs) await delay(afterMs);
    const older = (await files.list('media')).filter((name) => !named.has(name));
    const strays = await withSql((sql) => findUnclaimedFiles(sql, older));
    if (!strays.length) return;
    // A damaged index would deny that a file has a record.
    await checkSoundness();
    await releaseFiles(strays);
  } finally {
    namedDuringSweep = null;
  }
}

/** Never fails: the phone empties its own cache, and the work that used the file is done. */
export function discardTemporary(uri: string): void {
  attempt(() => files.discardTemporary(uri));
}
