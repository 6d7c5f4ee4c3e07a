// Holds a whole index of figures against itself or another. Keys are taken apart only where a title
// and series meet, since most figures have no namesake in their series.
import { derivedFromList, startsOf, type KeyList, type KeySpan } from '../index/keyList';
import { GAP, figureAt, figuresIn } from './figureIndex';
import { Namesakes } from './namesakes';

const leadOf = (key: string) => key.slice(0, key.indexOf(GAP) + 1);
const leadAndSeriesOf = (key: string) => key.slice(0, key.indexOf(GAP, key.indexOf(GAP) + 1) + 1);

/** Visits each run of neighbouring keys that start alike. */
function forEachRun(
  keys: string[],
  [first, end]: KeySpan,
  startOf: (key: string) => string,
  visit: (start: string, from: number, below: number) => void,
): void {
  for (let from = first, below = first + 1; from < end; from = below++) {
    const start = startOf(keys[from]!);
    while (below < end && keys[below]!.startsWith(start)) below++;
    visit(start, from, below);
  }
}

function rowsAt(list: KeyList, places: Iterable<number>): number[] {
  const [starts, rows] = [startsOf(list), [] as number[]];
  for (const at of places)
    for (let row = starts[at]!; row < starts[at + 1]!; row++) rows.push(list.rows[row]!);
  return rows;
}

/** The rows that are the same figure as another row of the list. */
export const doubledRows = derivedFromList((list) => {
  const [keys, places] = [list.keys as string[], [] as number[]];
  function compareAll(_: string, from: number, below: number): void {
    if (below - from === 1) return void (list.sizes[from]! > 1 && places.push(from));
    const namesakes = new Namesakes(figuresIn(list, from, below));
    for (const figure of namesakes.entries) {
      if (list.sizes[figure.at]! > 1 || namesakes.sameAs(figure.keys).length > 1)
        places.push(figure.at);
    }
  }
  forEachRun(keys, [0, keys.length], leadOf, (lead, from, below) => {
    // A figure without a series sorts first, and may be the same as one of any series.
    if (below - from === 1 || keys[from]![lead.length] === GAP) compareAll(lead, from, below);
    else forEachRun(keys, [from, below], leadAndSeriesOf, compareAll);
  });
  return rowsAt(list, places);
});

/** As `spanStarting`, without its calls: it runs once for each figure of a shelf, with no JIT. */
function spanFrom(keys: string[], start: string, first: number): KeySpan {
  let from = first;
  for (let high = keys.length; from < high;) {
    const middle = (from + high) >>> 1;
    if (keys[middle]! < start) from = middle + 1;
    else high = middle;
  }
  let below = from;
  while (below < keys.length && keys[below]!.startsWith(start)) below++;
  return [from, below];
}

function findRowsAlsoIn(list: KeyList, other: KeyList): number[] {
  const places = new Set<number>();
  const isShorter = list.keys.length < other.keys.length;
  const [short, long] = isShorter ? [list, other] : [other, list];
  const [asked, keys] = [short.keys as string[], long.keys as string[]];
  forEachRun(asked, [0, asked.length], leadAndSeriesOf, (start, from, below) => {
    const lead = leadOf(start);
    const hasSeries = start.length > lead.length + 1;
    const open = spanFrom(keys, hasSeries ? lead + GAP : lead, 0);
    const placed: KeySpan = hasSeries ? spanFrom(keys, start, open[1]) : [0, 0];
    const count = open[1] - open[0] + placed[1] - placed[0];
    if (!count) return;
    if (count === 1 && below - from === 1 && asked[from] === keys[placed[0]] && hasSeries)
      return void places.add(isShorter ? from : placed[0]);
    const namesakes = new Namesakes(
      figuresIn(long, open[0], open[1]).concat(figuresIn(long, placed[0], placed[1])),
    );
    for (let at = from; at < below; at++) {
      const found = namesakes.sameAs(figureAt(short, at).keys);
      if (!isShorter) for (const figure of found) places.add(figure.at);
      else if (found.length) places.add(at);
    }
  });
  return rowsAt(list, places);
}

const rowsAlsoInEach = derivedFromList((list) =>
  derivedFromList((other) => findRowsAlsoIn(list, other)),
);

/** The list's rows that are the same figure as a row of the other. Kept while both lists are. */
export const rowsAlsoIn = (list: KeyList, other: KeyList): number[] => rowsAlsoInEach(list)(other);
