// Release 1.1.0 kept small pictures in IndexedDB, whose files hold on to what is deleted.
import type { Job } from '@/utils/job';

import { writeFile } from './writeFile';

const [DATABASE, STORE] = ['media', 'smallPictures'];
const PICTURES_AT_ONCE = 64;

function answerTo<T>(request: IDBRequest<T>): Promise<T> {
  return new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });
}

/** Each record goes only once its file is there, so this can be broken off and needs little room. */
async function moveIntoFiles(database: IDBDatabase, job: Job): Promise<void> {
  const store = (mode?: IDBTransactionMode) => database.transaction(STORE, mode).objectStore(STORE);
  const names = (await answerTo(store().getAllKeys())) as string[];
  for (let done = 0; done < names.length; done += PICTURES_AT_ONCE) {
    job.onProgress?.(done, names.length);
    const some = names.slice(done, done + PICTURES_AT_ONCE);
    const range = IDBKeyRange.bound(some[0], some.at(-1));
    const pictures = (await answerTo(store().getAll(range))) as Uint8Array[];
    await Promise.all(
      some.map((name, at) => writeFile('media', name, (write) => write(pictures[at]!))),
    );
    await answerTo(store('readwrite').delete(range));
  }
}

export async function gatherOlderMedia(job: Job): Promise<void> {
  if (!(await indexedDB.databases()).some(({ name }) => name === DATABASE)) return;
  const database = await answerTo(indexedDB.open(DATABASE));
  try {
    if (database.objectStoreNames.contains(STORE)) await moveIntoFiles(database, job);
  } finally {
    database.close();
  }
  await answerTo(indexedDB.deleteDatabase(DATABASE));
}
