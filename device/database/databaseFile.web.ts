// expo-sqlite keeps each database under a random name, behind a header that starts with its path.
import { files } from '../files/files';
import { deleteSqlite } from './sqlite';

const POOL = 'expo-sqlite';
const HEADER_BYTES = 4096;

export async function moveDatabaseToMedia(name: string, newName: string): Promise<void> {
  const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle(POOL);
  for await (const entry of pool.keys()) {
    const file = await (await pool.getFileHandle(entry)).getFile();
    if (!(await file.slice(0, HEADER_BYTES).text()).startsWith(`/${name}\0`)) continue;
    await files.adopt(URL.createObjectURL(file.slice(HEADER_BYTES)), newName);
  }
  await deleteSqlite(name);
}
