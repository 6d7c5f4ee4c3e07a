import { File, Paths } from 'expo-file-system';

import { files } from '../files/files';

/** Close the database first. It goes last, so that its journal never meets a new one. */
export async function moveDatabaseToMedia(name: string, newName: string): Promise<void> {
  for (const suffix of ['-shm', '-wal', '']) {
    const file = new File(Paths.document, 'SQLite', name + suffix);
    if (file.exists) await files.adopt(file.uri, newName + suffix);
  }
}
