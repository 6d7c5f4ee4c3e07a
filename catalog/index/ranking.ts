// Orders rows by keys that are already sorted, without comparing anything.
import type { Direction } from '../types';
import { derivedFromList, startsOf, type KeyList } from './keyList';

const rankMemory = derivedFromList(() => ({ ranks: new Int32Array(0) }));

/** By row: 1 for the lowest key, equal for ties, 0 for no value. */
export function ranksOf(list: KeyList, lastRow: number): Int32Array {
  const memory = rankMemory(list);
  if (memory.ranks.length > lastRow) return memory.ranks;
  const ranks = new Int32Array(lastRow + 1);
  const [{ rows }, starts] = [list, startsOf(list)];
  for (let at = 0, rank = 0, end = 0, count = rows.length; at < count; at++) {
    if (at === end) end = starts[++rank]!;
    ranks[rows[at]!] = rank;
  }
  return (memory.ranks = ranks);
}

export interface RankedLevel {
  list: KeyList;
  direction: Direction;
  /** Otherwise the rows without a value go last. */
  emptiesFirst: boolean;
}

/** A stable counting sort of all of a collection's rows. */
export function orderBy(rows: Int32Array, level: RankedLevel, lastRow: number): Int32Array {
  const { list, direction, emptiesFirst } = level;
  if (list.keys.length === rows.length) {
    const tieless = new Int32Array(list.rows);
    return direction === 'asc' ? tieless : tieless.reverse();
  }
  const ranks = ranksOf(list, lastRow);
  const holders = list.rows.length;
  const next = new Int32Array(list.keys.length + 2);
  next.set(startsOf(list), 1);
  next[0] = holders;

  // Descending is ascending between two reversals, which the engine does far quicker than a loop.
  const given = direction === 'asc' ? rows : rows.slice().reverse();
  const ordered = new Int32Array(rows.length);
  for (let at = 0, count = given.length; at < count; at++) {
    ordered[next[ranks[given[at]!]!]!++] = given[at]!;
  }
  const [valued, empties] = [ordered.subarray(0, holders), ordered.subarray(holders)];
  if (direction === 'desc') for (const part of [valued, empties]) part.reverse();
  if (!emptiesFirst) return ordered;
  const turned = new Int32Array(rows.length);
  turned.set(empties);
  turned.set(valued, empties.length);
  return turned;
}

/** An index's rows as they stand, then the members that it lacks: an ascending order with no sorting. */
export function withEmptiesLast(holders: number[], members: number[], lastRow: number): Int32Array {
  const ordered = new Int32Array(members.length);
  ordered.set(holders);
  const isHolder = new Uint8Array(lastRow + 1);
  for (let at = 0, count = holders.length; at < count; at++) isHolder[holders[at]!] = 1;
  for (let at = 0, next = holders.length, count = members.length; at < count; at++) {
    if (!isHolder[members[at]!]) ordered[next++] = members[at]!;
  }
  return ordered;
}
