// A browser takes several times as long to create a file as to store a record, so thumbnails and
// other small pictures are records in IndexedDB.
import { clear, createStore, delMany, get, keys, setMany } from 'idb-keyval';

import { StorageFull } from '@/utils/errors';
import { oneAtATime } from '@/utils/queue';

/** Chromium would make a file of a larger record anyway. */
export const SMALL_BYTES = 60_000;

const store = createStore('media', 'smallPictures');

/** A player needs the type that a file has by its name. An image finds out for itself. */
export const mayBeSmallPicture = (name: string): boolean => /\.(?:jpe?g|png)$/.test(name);

/** What arrives during one transaction shares the next, since each costs more than its records. */
function inBatches<T>(commit: (batch: T[]) => Promise<void>): (entry: T) => Promise<void> {
  const enqueue = oneAtATime();
  const waiting: T[] = [];
  let next: Promise<void>;
  return (entry) => {
    if (waiting.push(entry) === 1) next = enqueue(() => commit(waiting.splice(0)));
    return next;
  };
}

const put = inBatches((entries: [string, Uint8Array][]) =>
  setMany(entries, store).catch((error: DOMException | null) => {
    // It comes without a message.
    const isFull = error?.name === 'QuotaExceededError';
    throw isFull ? new StorageFull(error) : error;
  }),
);

export const smallPictures = {
  async read(name: string): Promise<Blob | undefined> {
    const bytes = await get<Uint8Array<ArrayBuffer>>(name, store);
    return bytes && new Blob([bytes]);
  },
  write: (name: string, bytes: Uint8Array): Promise<void> => put([name, bytes]),
  remove: inBatches((names: string[]) => delMany(names, store)),
  list: (): Promise<string[]> => keys<string>(store),
  clear: (): Promise<void> => clear(store),
};
