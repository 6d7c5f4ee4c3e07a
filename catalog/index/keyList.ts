// The one shape of every index: distinct keys in order, each with the rows that hold it.
// These loops run over whole collections without a JIT, so they index arrays and call nothing.
import { range, uniqBy } from 'es-toolkit';

import { firstPast } from '@/utils/lists';

import type { SortKey } from '../fields/rules';

export interface KeyList {
  /** Ascending, and all text or all numbers. */
  keys: SortKey[];
  /** How many rows hold each key. */
  sizes: number[];
  /** The rows of the first key in ascending order, then those of the second, and so on. */
  rows: number[];
}

/** By key, the rows that gain it, and negated the rows that lose it. */
export type KeyChanges = Map<SortKey, number[]>;

/** Indexes into a list's keys. */
export type KeySpan = [from: number, below: number];

export const emptyList = (): KeyList => ({ keys: [], sizes: [], rows: [] });

const bySize = (one: number, other: number) =>
  (one < 0 ? -one : one) - (other < 0 ? -other : other);

/** The changes as a list, whose rows keep their signs. */
export function listOfChanges(changes: KeyChanges): KeyList {
  const unsorted = [...changes.keys()];
  // Without a comparator, both sorts stay inside the engine.
  const keys =
    typeof unsorted[0] === 'number'
      ? Array.from(new Float64Array(unsorted as number[]).sort())
      : unsorted.sort();
  const list: KeyList = { ...emptyList(), keys };
  for (const key of keys) {
    const rows = changes.get(key)!;
    if (rows.length > 1) rows.sort(bySize);
    list.sizes.push(rows.length);
    for (let at = 0; at < rows.length; at++) list.rows.push(rows[at]!);
  }
  return list;
}

/** Two rounds of changes as one. Of those to the same key and row, the last stands. */
export function inSuccession(earlier: KeyChanges | undefined, later: KeyChanges): KeyChanges {
  const both = new Map(earlier);
  for (const [key, rows] of later)
    both.set(key, uniqBy((both.get(key) ?? []).concat(rows).reverse(), Math.abs));
  return both;
}

function merged(list: KeyList, changes: KeyList): KeyList {
  const result = emptyList();
  const [old, changed, { rows }] = [list.rows, changes.rows, result];
  let [oldKey, oldAt, changedKey, changedAt] = [0, 0, 0, 0];
  while (oldKey < list.keys.length || changedKey < changes.keys.length) {
    const one = list.keys[oldKey];
    const other = changes.keys[changedKey];
    const key = other === undefined || (one !== undefined && one < other) ? one! : other;
    const oldEnd = one === key ? oldAt + list.sizes[oldKey++]! : oldAt;
    const changedEnd = other === key ? changedAt + changes.sizes[changedKey++]! : changedAt;
    const before = rows.length;
    while (changedAt < changedEnd) {
      const change = changed[changedAt++]!;
      const row = change < 0 ? -change : change;
      while (oldAt < oldEnd && old[oldAt]! < row) rows.push(old[oldAt++]!);
      if (oldAt < oldEnd && old[oldAt] === row) oldAt++;
      if (change > 0) rows.push(row);
    }
    while (oldAt < oldEnd) rows.push(old[oldAt++]!);
    if (rows.length === before) continue;
    result.keys.push(key);
    result.sizes.push(rows.length - before);
  }
  return result;
}

/** Keeps what is worked out from a list for as long as the list itself is kept. */
export function derivedFromList<T>(derive: (list: KeyList) => T): (list: KeyList) => T {
  const known = new WeakMap<KeyList, T>();
  return (list) => {
    if (!known.has(list)) known.set(list, derive(list));
    return known.get(list)!;
  };
}

/** Where each key's rows start, and after the last key where they end. */
export const startsOf = derivedFromList(({ sizes }) => {
  const count = sizes.length;
  const starts = new Int32Array(count + 1);
  for (let at = 0, start = 0; at < count; at++) starts[at + 1] = start += sizes[at]!;
  return starts;
});

export function rowsIn(list: KeyList, [from, below]: KeySpan): number[] {
  return from < below ? list.rows.slice(startsOf(list)[from], startsOf(list)[below]) : [];
}

/** Both ends are included, and either may be open. */
export function spanBetween({ keys }: KeyList, from?: SortKey, to?: SortKey): KeySpan {
  return [
    from === undefined ? 0 : firstPast(0, keys.length, (at) => keys[at]! >= from),
    to === undefined ? keys.length : firstPast(0, keys.length, (at) => keys[at]! > to),
  ];
}

export function spanStarting(list: KeyList, prefix: string): KeySpan {
  return spanBetween(list, prefix, `${prefix}\uffff`);
}

/** Finds each change's place, and leaves the copying of all between them to the engine. */
function patched(list: KeyList, changes: KeyList): KeyList {
  const starts = startsOf(list);
  const [keys, sizes, rows]: [SortKey[][], number[][], number[][]] = [[], [], []];
  let [copiedKeys, copiedRows] = [0, 0];
  changes.keys.forEach((key, at) => {
    const [from, below] = spanBetween(list, key, key);
    const [start, end] = [starts[from]!, starts[below]!];
    let size = end - start;
    for (const change of rowsIn(changes, [at, at + 1])) {
      const row = Math.abs(change);
      const place = firstPast(Math.max(start, copiedRows), end, (at) => list.rows[at]! >= row);
      const lost = Number(place < end && list.rows[place] === row);
      const gained = change > 0 ? [row] : [];
      rows.push(list.rows.slice(copiedRows, place), gained);
      copiedRows = place + lost;
      size += gained.length - lost;
    }
    keys.push(list.keys.slice(copiedKeys, from), size ? [key] : []);
    sizes.push(list.sizes.slice(copiedKeys, from), size ? [size] : []);
    copiedKeys = below;
  });
  const joined = <T>(parts: T[][], rest: T[]) => ([] as T[]).concat(...parts, rest);
  return {
    keys: joined(keys, list.keys.slice(copiedKeys)),
    sizes: joined(sizes, list.sizes.slice(copiedKeys)),
    rows: joined(rows, list.rows.slice(copiedRows)),
  };
}

/** With more changes than this share of the rows, one pass over them all is quicker. */
const SPARSE = 1 / 64;
/** Each is two arguments of one call, and engines limit those. */
const MOST_PATCHES = 1000;

export function withChanges(list: KeyList, changes: KeyList): KeyList {
  const isFew = changes.rows.length <= Math.min(list.rows.length * SPARSE, MOST_PATCHES);
  return isFew ? patched(list, changes) : merged(list, changes);
}

/** The list with the keys that start with `prefix` replaced by keys that do not. */
export function rekeyed(list: KeyList, prefix: string, keyFor: (key: string) => string): KeyList {
  const changes: KeyChanges = new Map();
  for (const at of range(...spanStarting(list, prefix))) {
    const [key, rows] = [list.keys[at] as string, rowsIn(list, [at, at + 1])];
    const replacement = keyFor(key);
    changes.set(
      key,
      rows.map((row) => -row),
    );
    changes.set(replacement, rows.concat(changes.get(replacement) ?? []));
  }
  return changes.size ? withChanges(list, listOfChanges(changes)) : list;
}
