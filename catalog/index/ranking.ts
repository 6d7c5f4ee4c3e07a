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
function orderBy(rows: Int32Array, level: RankedLevel, lastRow: number): Int32Array {
  const { list, direction, emptiesFirst } = level;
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
  const parts = [ordered.subarray(0, holders), ordered.subarray(holders)] as const;
  if (direction === 'desc') parts.forEach((part) => part.reverse());
  if (!emptiesFirst) return ordered;
  const turned = new Int32Array(rows.length);
  turned.set(parts[1]);
  turned.set(parts[0], parts[1].length);
  return turned;
}

/** `byAge` lists every row, and settles the ties that the levels leave. */
export function orderRows(byAge: KeyList, levels: RankedLevel[], lastRow: number): Int32Array {
  const tieless = levels.findIndex(({ list }) => list.keys.length === byAge.rows.length);
  if (tieless < 0) {
    return levels.reduceRight<Int32Array>(
      (rows, level) => orderBy(rows, level, lastRow),
      new Int32Array(byAge.rows),
    );
  }
  const { list, direction } = levels[tieless]!;
  const base = new Int32Array(list.rows);
  if (direction === 'desc') base.reverse();
  return levels
    .slice(0, tieless)
    .reduceRight<Int32Array>((rows, level) => orderBy(rows, level, lastRow), base);
}
