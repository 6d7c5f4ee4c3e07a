// Holds a whole index of figures against itself or another. Keys are taken apart only where a title
// and series meet, since most figures have no namesake in their series.
import { derivedFromList, startsOf, type KeyList } from '../index/keyList';
import { GAP, figureAt, figuresIn } from './figureIndex';
import { haveSameKeys } from './likeness';
import { Namesakes } from './namesakes';

const leadOf = (key: string) => key.slice(0, key.indexOf(GAP) + 1);
const leadAndSeriesOf = (key: string) => key.slice(0, key.indexOf(GAP, key.indexOf(GAP) + 1) + 1);

/** Where the keys that start so end, counting from `from`. */
function endOfRun(keys: string[], start: string, from: number): number {
  let below = from;
  while (below < keys.length && keys[below]!.startsWith(start)) below++;
  return below;
}

/** The first key from `first` on that is not below `start`. It is near, so the steps double. */
function firstFrom(keys: string[], start: string, first: number, stride: number): number {
  let from = first;
  let high = first + stride - 1;
  for (let step = stride; high < keys.length && keys[high]! < start; high += step *= 2)
    from = high + 1;
  if (high > keys.length) high = keys.length;
  while (from < high) {
    const middle = (from + high) >>> 1;
    if (keys[middle]! < start) from = middle + 1;
    else high = middle;
  }
  return from;
}

function rowsAt(list: KeyList, places: Iterable<number>): number[] {
  const [starts, rows] = [startsOf(list), [] as number[]];
  for (const at of places)
    for (let row = starts[at]!; row < starts[at + 1]!; row++) rows.push(list.rows[row]!);
  return rows;
}

/** The rows that are the same figure as another row of the list. */
export const doubledRows = derivedFromList((list) => {
  const keys = list.keys as string[];
  const { sizes } = list;
  const places: number[] = [];
  for (let from = 0, below = 1; from < keys.length; from = below++) {
    const key = keys[from]!;
    const leadEnd = key.indexOf(GAP) + 1;
    const seriesEnd = key.indexOf(GAP, leadEnd);
    // A figure without a series sorts first, and may be the same as one of any series.
    const start = key.slice(0, seriesEnd === leadEnd ? leadEnd : seriesEnd + 1);
    if (!keys[below]?.startsWith(start)) {
      if (sizes[from]! > 1) places.push(from);
      continue;
    }
    below = endOfRun(keys, start, below + 1);
    const figures = figuresIn(list, from, below);
    if (figures.length === 2) {
      const isPair = haveSameKeys(figures[0]!.keys, figures[1]!.keys);
      for (let at = from; at < below; at++) if (isPair || sizes[at]! > 1) places.push(at);
      continue;
    }
    const namesakes = new Namesakes(figures);
    for (const figure of figures) {
      if (sizes[figure.at]! > 1 || namesakes.sameAs(figure.keys).length > 1) places.push(figure.at);
    }
  }
  return rowsAt(list, places);
});

/** Looks each figure of the shorter list up in the longer, which is never walked. */
function findRowsAlsoIn(list: KeyList, other: KeyList): number[] {
  const places = new Set<number>();
  const isShorter = list.keys.length < other.keys.length;
  const [short, long] = isShorter ? [list, other] : [other, list];
  const [asked, keys] = [short.keys as string[], long.keys as string[]];
  const stride = Math.ceil(keys.length / asked.length) || 1;
  for (let from = 0, below = 0, open = 0; from < asked.length; from = below) {
    const start = leadAndSeriesOf(asked[from]!);
    const lead = leadOf(start);
    below = endOfRun(asked, start, from + 1);
    // Those without a series, and then those with this one. Without one of its own, all of them.
    const hasSeries = start.length > lead.length + 1;
    open = firstFrom(keys, lead, open, stride);
    const openEnd = endOfRun(keys, hasSeries ? lead + GAP : lead, open);
    const placed = hasSeries ? firstFrom(keys, start, openEnd, 1) : openEnd;
    const placedEnd = hasSeries ? endOfRun(keys, start, placed) : placed;
    const count = openEnd - open + placedEnd - placed;
    if (!count) continue;
    const only = openEnd > open ? open : placed;
    if (count === 1 && below - from === 1 && asked[from] === keys[only]) {
      places.add(isShorter ? from : only);
      continue;
    }
    const namesakes = new Namesakes(
      figuresIn(long, open, openEnd).concat(figuresIn(long, placed, placedEnd)),
    );
    for (let at = from; at < below; at++) {
      const found = namesakes.sameAs(figureAt(short, at).keys);
      if (!isShorter) for (const figure of found) places.add(figure.at);
      else if (found.length) places.add(at);
    }
  }
  return rowsAt(list, places);
}

const rowsAlsoInEach = derivedFromList((list) =>
  derivedFromList((other) => findRowsAlsoIn(list, other)),
);

/** The list's rows that are the same figure as a row of the other. Kept while both lists are. */
export const rowsAlsoIn = (list: KeyList, other: KeyList): number[] => rowsAlsoInEach(list)(other);
