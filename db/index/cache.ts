// What has been read or worked out from the indexes, kept across collections until a write outdates it.

/** Each row costs about 20 bytes with its share of keys and ranks. */
const MOST_ROWS = 3_000_000;
/** What is in use stays whatever its size, or each keystroke of a search would read it all again. */
const IN_USE_MS = 60_000;

interface Entry {
  collectionId: string;
  value: unknown;
  rows: number;
  usedAt: number;
}

/** Least recently used first. */
const entries = new Map<string, Entry>();
let heldRows = 0;

/** Names of what is kept about a whole collection. A change to any of its indexes outdates them. */
export const LATEST_ORDER = 'latest order';
export const EXTENT = 'extent';
export const MEMBERS = 'member runs';

export const rowsOnly = (index: string): string => `rows of ${index}`;

const keyOf = (collectionId: string, name: string) => `${collectionId} ${name}`;

function drop(key: string): void {
  heldRows -= entries.get(key)?.rows ?? 0;
  entries.delete(key);
}

export function recall<T>(collectionId: string, name: string): T | undefined {
  const key = keyOf(collectionId, name);
  const entry = entries.get(key);
  if (!entry) return undefined;
  entry.usedAt = performance.now();
  entries.delete(key);
  entries.set(key, entry);
  return entry.value as T;
}

export function remember(collectionId: string, name: string, value: unknown, rows: number): void {
  drop(keyOf(collectionId, name));
  const usedAt = performance.now();
  for (const [key, oldest] of entries) {
    if (heldRows + rows <= MOST_ROWS || usedAt - oldest.usedAt < IN_USE_MS) break;
    drop(key);
  }
  entries.set(keyOf(collectionId, name), { collectionId, value, rows, usedAt });
  heldRows += rows;
}

export function forgetIndex(collectionId: string, name: string): void {
  for (const outdated of [name, rowsOnly(name), LATEST_ORDER, EXTENT, MEMBERS])
    drop(keyOf(collectionId, outdated));
}

/** Of one collection, or of all when none is given. */
export function forgetIndexes(collectionId?: string): void {
  for (const [key, entry] of [...entries]) {
    if (entry.collectionId === (collectionId ?? entry.collectionId)) drop(key);
  }
}
