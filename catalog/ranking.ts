// Orders row numbers by keys that the database has already sorted, without comparing anything.
import type { Direction } from './types';

export interface Ranking {
  /** By row number: 1 for the lowest key, equal for ties, 0 for no value. */
  ranks: Int32Array;
  distinct: number;
  unsetIsLowest: boolean;
}

/** `runs` lists row numbers from the lowest key up, with a 0 before each new key. */
export function toRanking(runs: number[], lastRow: number, unsetIsLowest = false): Ranking {
  const ranks = new Int32Array(lastRow + 1);
  let distinct = unsetIsLowest ? 1 : 0;
  if (unsetIsLowest) ranks.fill(1);
  for (let at = 0; at < runs.length; at++) {
    const row = runs[at]!;
    if (row) ranks[row] = distinct;
    else distinct++;
  }
  return { ranks, distinct, unsetIsLowest };
}

/** The rank for "unset" may be vacant, so only one rank more than rows rules ties out. */
export function hasTies({ distinct, unsetIsLowest }: Ranking, rowCount: number): boolean {
  return distinct < rowCount + (unsetIsLowest ? 1 : 0);
}

/** A stable counting sort. Rows without a value go last in both directions. */
export function orderBy(
  rows: ArrayLike<number>,
  { ranks, distinct }: Ranking,
  direction: Direction,
): Int32Array {
  const next = new Int32Array(distinct + 1);
  for (let at = 0; at < rows.length; at++) next[ranks[rows[at]!]!]!++;

  let start = 0;
  for (let step = 1; step <= distinct; step++) {
    const rank = direction === 'asc' ? step : distinct + 1 - step;
    const size = next[rank]!;
    next[rank] = start;
    start += size;
  }
  next[0] = start;

  const ordered = new Int32Array(rows.length);
  for (let at = 0; at < rows.length; at++) {
    const row = rows[at]!;
    ordered[next[ranks[row]!]!++] = row;
  }
  return ordered;
}

/** By row number: 1 for the members. Far quicker to build and to ask than a Set. */
export function membership(members: ArrayLike<number>, lastRow: number): Uint8Array {
  const isMember = new Uint8Array(lastRow + 1);
  for (let at = 0; at < members.length; at++) isMember[members[at]!] = 1;
  return isMember;
}

/** The rows that are, or with `wanted` false are not, among `members`, in their own order. */
export function keepMembers(
  rows: Int32Array,
  members: number[],
  lastRow: number,
  wanted = true,
): Int32Array {
  const isMember = membership(members, lastRow);
  const kept = new Int32Array(rows.length);
  const mark = wanted ? 1 : 0;
  let count = 0;
  for (let at = 0; at < rows.length; at++) {
    const row = rows[at]!;
    if (isMember[row] === mark) kept[count++] = row;
  }
  return kept.subarray(0, count);
}

export function countTrailingEmpties(rows: Int32Array, { ranks }: Ranking): number {
  let end = rows.length;
  while (end && !ranks[rows[end - 1]!]) end--;
  return rows.length - end;
}
