// The box numbers that a series skips between two that are owned.
import { range } from 'es-toolkit';

import { figureAt } from '../finding/figureIndex';
import { derivedFromList, startsOf, type KeyList } from '../index/keyList';

/** A longer jump is more likely another line's numbers than figures that are missing. */
const LONGEST_GAP = 3;

interface SeriesHeld {
  numbers: number[];
  rows: number[];
}

/** By the series' key, from a collection's figures by title. */
const seriesIn = derivedFromList((list) => {
  const [held, starts] = [new Map<string, SeriesHeld>(), startsOf(list)];
  for (let at = 0; at < list.keys.length; at++) {
    const { series, number } = figureAt(list, at).keys;
    if (!series) continue;
    if (!held.has(series)) held.set(series, { numbers: [], rows: [] });
    const { numbers, rows } = held.get(series)!;
    if (/^\d+$/.test(number)) numbers.push(Number(number));
    for (let row = starts[at]!; row < starts[at + 1]!; row++) rows.push(list.rows[row]!);
  }
  return held;
});

export function shortGapsIn(numbers: number[]): number[] {
  const sorted = new Float64Array(numbers).sort();
  const missing: number[] = [];
  for (let at = 1; at < sorted.length; at++) {
    const [below, above] = [sorted[at - 1]!, sorted[at]!];
    if (above - below > 1 && above - below <= LONGEST_GAP + 1)
      missing.push(...range(below + 1, above));
  }
  return missing;
}

export interface Gaps {
  /** An item of the series, from which to take its name. */
  row: number;
  missing: number[];
}

/** Any owned collection fills a gap, and a series that a checklist holds is left to that. */
export function gapsOf(
  own: KeyList,
  { owned, checklists }: { owned: KeyList[]; checklists: KeyList[] },
  isListed: (row: number) => boolean,
): Gaps[] {
  return [...seriesIn(own)].flatMap(([series, { rows }]) => {
    const row = rows.find(isListed);
    if (row === undefined || checklists.some((list) => seriesIn(list).has(series))) return [];
    const missing = shortGapsIn(owned.flatMap((list) => seriesIn(list).get(series)?.numbers ?? []));
    return missing.length ? { row, missing } : [];
  });
}
