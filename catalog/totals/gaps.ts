// The box numbers that a series skips between two that are owned.
import { range } from 'es-toolkit';

import { GAP } from '../finding/figureIndex';
import { derivedFromList, type KeyList } from '../index/keyList';

/** A longer jump is more likely another line's numbers than figures that are missing. */
const LONGEST_GAP = 3;
const WHOLE_NUMBER = /^\d+$/;

interface SeriesHeld {
  numbers: number[];
  rows: number[];
}

/** By the series' key, from a collection's figures by title. Splitting each key would take twice as long. */
const seriesIn = derivedFromList(({ keys, sizes, rows }) => {
  const bySeries = new Map<string, SeriesHeld>();
  for (let place = 0, at = 0; place < keys.length; place++) {
    const key = keys[place] as string;
    const seriesStart = key.indexOf(GAP) + 1;
    const numberStart = key.indexOf(GAP, seriesStart) + 1;
    const series = key.slice(seriesStart, numberStart - 1);
    const number = key.slice(numberStart, key.indexOf(GAP, numberStart));
    let held = bySeries.get(series);
    if (!held) bySeries.set(series, (held = { numbers: [], rows: [] }));
    if (WHOLE_NUMBER.test(number)) held.numbers.push(+number);
    for (const end = at + sizes[place]!; at < end; at++) held.rows.push(rows[at]!);
  }
  bySeries.delete('');
  return bySeries;
});

function shortGapsIn(numbers: number[]): number[] {
  const sorted = new Float64Array(numbers).sort();
  const missing: number[] = [];
  for (let at = 1; at < sorted.length; at++) {
    const below = sorted[at - 1]!;
    const above = sorted[at]!;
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
    const missing = shortGapsIn(
      ([] as number[]).concat(...owned.map((list) => seriesIn(list).get(series)?.numbers ?? [])),
    );
    return missing.length ? { row, missing } : [];
  });
}
