// Orders rows by keys that are already sorted, without comparing anything.
import type { Direction } from '../types';
import { derivedFromList, startsOf, type KeyList } from './keyList';

const rankMemory = derivedFromList(() => ({ ranks: new Int32Array(0) }));

/** By row: 1 for the lowest key, equal for ties, 0 for no value. */
export function ranksOf(list: KeyList, lastRow: number): Int32Array {
  const memory = rankMemory(list);
  if (memory.ranks.length > lastRow) return memory.ranks;
  const ranks = new Int32Array(lastRow + 1);
  const { rows } = list;
  const starts = startsOf(list);
  for (let at = 0, rank = 1, last = list.keys.length; rank <= last; rank++) {
    for (const end = starts[rank]!; at < end; at++) ranks[rows[at]!] = rank;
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
    const row = given[at]!;
    ordered[next[ranks[row]!]!++] = row;
  }
  const [valued, empties] = [ordered.subarray(0, holders), ordered.subarray(holders)];
  if (direction === 'desc') for (const part of [valued, empties]) part.reverse();
  if (!emptiesFirst) return ordered;
  const turned = new Int32Array(rows.length);
  turned.set(empties);
  turned.set(valued, empties.length);
  return turned;
}

/** Row numbers, except that a negative one starts an unbroken run, whose length follows it. */
export type RowRuns = number[];

/** An index's rows as they stand, then the members that it lacks: an ascending order with no sorting. */
export function withEmptiesLast(
  holders: number[],
  members: RowRuns,
  total: number,
  lastRow: number,
): Int32Array {
  const lacksValue = new Uint8Array(lastRow + 1);
  for (let at = 0; at < members.length; at++) {
    const row = members[at]!;
    if (row > 0) lacksValue[row] = 1;
    else lacksValue.fill(1, -row, members[++at]! - row);
  }
  for (let at = 0, count = holders.length; at < count; at++) lacksValue[holders[at]!] = 0;

  const ordered = new Int32Array(total);
  ordered.set(holders);
  for (let at = holders.length, row = 0; at < total; at++) {
    ordered[at] = row = lacksValue.indexOf(1, row + 1);
  }
  return ordered;
}
