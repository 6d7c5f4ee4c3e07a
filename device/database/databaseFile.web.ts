// expo-sqlite keeps each database under a random name, behind a header that starts with its path.
import { backupDatabaseAsync, deleteDatabaseAsync, openDatabaseAsync } from 'expo-sqlite';

import { files } from '../files/files';
import { explainedByCode } from './sqlite';

const POOL = 'expo-sqlite';
const HEADER_BYTES = 4096;

async function contentOf(name: string): Promise<Blob | null> {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL);
  for await (const entry of pool.keys()) {
    const file = await (await pool.getFileHandle(entry)).getFile();
    if ((await file.slice(0, HEADER_BYTES).text()).startsWith(`/${name}\0`))
      return file.slice(HEADER_BYTES);
  }
  return null;
}

export const hasDatabase = async (name: string): Promise<boolean> =>
  (await contentOf(name)) !== null;

export async function discardDatabase(name: string): Promise<void> {
  for (const suffix of ['-wal', '-journal', '']) await deleteDatabaseAsync(name + suffix);
}

export async function moveDatabaseToMedia(name: string, newName: string): Promise<void> {
  const content = await contentOf(name);
  if (content) await files.adopt(URL.createObjectURL(content), newName);
  await discardDatabase(name);
}

/** The pool cannot rename, so SQLite copies it in one transaction. */
export async function renameDatabase(name: string, newName: string): Promise<void> {
  await discardDatabase(newName);
  const [sourceDatabase, destDatabase] = [
    await openDatabaseAsync(name),
    await openDatabaseAsync(newName),
  ];
  try {
    await backupDatabaseAsync({ sourceDatabase, destDatabase });
  } catch (error) {
    throw explainedByCode(error);
  } finally {
    await sourceDatabase.closeAsync();
    await destDatabase.closeAsync();
  }
  await discardDatabase(name);
}
