// A database's files. It must be closed for all of these.
import { File, Paths } from 'expo-file-system';

import { files } from '../files/files';

/** The database itself comes last, so that its journal never meets a new one. */
const PARTS = ['-shm', '-wal', '-journal', ''];

const fileOf = (name: string) => new File(Paths.document, 'SQLite', name);
const partsOf = (name: string) => PARTS.filter((suffix) => fileOf(name + suffix).exists);

export const hasDatabase = async (name: string): Promise<boolean> => fileOf(name).exists;

/** Ignores one that is not there. */
export async function discardDatabase(name: string): Promise<void> {
  for (const suffix of partsOf(name)) fileOf(name + suffix).delete();
}

export async function moveDatabaseToMedia(name: string, newName: string): Promise<void> {
  for (const suffix of partsOf(name))
    await files.adopt(fileOf(name + suffix).uri, newName + suffix);
}

/** A kill leaves `newName` whole or empty. */
export async function renameDatabase(name: string, newName: string): Promise<void> {
  await discardDatabase(newName);
  await fileOf(name).move(fileOf(newName));
}
