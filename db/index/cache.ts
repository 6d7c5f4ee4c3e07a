// What has been read or worked out from the indexes, kept across collections until a write outdates it.
import {
  inSuccession,
  listOfChanges,
  withChanges,
  type KeyChanges,
  type KeyList,
} from '@/catalog/index/keyList';

/** A list with more changes than this is quicker to read again, if it is ever needed. */
export const MOST_KEYS_FOLLOWED = 128;

/** The ceiling. What a search of 100,000 items with long notes reads still fits. */
export const MOST_BYTES = 128 * 1024 * 1024;

export interface Place {
  collectionId: string;
  /** The index that it comes from. Without one, a change to any of the collection's outdates it. */
  index?: string;
  part: string;
}

interface Entry extends Place {
  value: unknown;
  bytes: number;
  /** What has been written to a list since it was last read. Most are not read before the next write. */
  waiting?: KeyChanges;
}

/** Least recently used first. */
const entries = new Map<string, Entry>();
let heldBytes = 0;

/** In the place of an index: it draws on other collections, so that any write outdates it. */
export const EVERYTHING = 'everything';

const keyOf = ({ collectionId, index = '', part }: Place) => `${collectionId} ${index} ${part}`;

function drop(key: string): void {
  heldBytes -= entries.get(key)?.bytes ?? 0;
  entries.delete(key);
}

function dropAll(isOutdated: (entry: Entry) => boolean): void {
  for (const [key, entry] of entries)
    if (entry.index === EVERYTHING || isOutdated(entry)) drop(key);
}

export function recall<T>(place: Place): T | undefined {
  const key = keyOf(place);
  const entry = entries.get(key);
  if (!entry) return undefined;
  entries.delete(key);
  entries.set(key, entry);
  if (entry.waiting)
    entry.value = withChanges(entry.value as KeyList, listOfChanges(entry.waiting));
  entry.waiting = undefined;
  return entry.value as T;
}

function keep(entry: Entry): void {
  drop(keyOf(entry));
  if (entry.bytes > MOST_BYTES) return;
  for (const key of entries.keys()) {
    if (heldBytes + entry.bytes <= MOST_BYTES) break;
    drop(key);
  }
  entries.set(keyOf(entry), entry);
  heldBytes += entry.bytes;
}

/** `bytes` is an estimate, with room for the ranks and sums that are worked out from the value. */
export function remember<T>(place: Place, value: T, bytes: number): T {
  keep({ ...place, value, bytes });
  return value;
}

/** After a write to a collection, which changed these of its indexes. */
export function forgetChanged(collectionId: string, indexes: string[]): void {
  dropAll(
    ({ collectionId: holder, index }) =>
      holder === collectionId && (index ? indexes.includes(index) : indexes.length > 0),
  );
}

/** For a write that may yet fail, in which case all must be forgotten. */
export function followChanges(collectionId: string, changed: Map<string, KeyChanges>): void {
  const followed = [...changed].flatMap(([index, changes]) => {
    const entry = entries.get(keyOf({ collectionId, index, part: 'list' }));
    if (!entry || (entry.waiting?.size ?? 0) + changes.size > MOST_KEYS_FOLLOWED) return [];
    return { ...entry, waiting: inSuccession(entry.waiting, changes) };
  });
  forgetChanged(collectionId, [...changed.keys()]);
  followed.forEach(keep);
}

/** Of one collection, or of all when none is given. */
export function forgetIndexes(collectionId?: string): void {
  dropAll((entry) => entry.collectionId === (collectionId ?? entry.collectionId));
}
