// When no item has every typed word: which of the words to keep.
import { sortBy, sumBy } from 'es-toolkit';

/** A choice of the words, and the rows that have exactly those. */
export interface PartialMatch {
  words: string[];
  rows: number[];
}

/** So that “Gandalf the Grey” does not list every figure with “the”. */
const LEAST_SHARE_KEPT = 1 / 3;
const MOST_COMPARED = 200;

const lettersIn = (words: string[]) => sumBy(words, ({ length }) => length);

/** The choices to which no row adds a further word. `rowsOfEach` has the rows that hold each word. */
export function partialMatches(words: string[], rowsOfEach: Int32Array[]): PartialMatch[] {
  const heldByRow = new Map<number, number>();
  rowsOfEach.forEach((rows, at) => {
    for (const row of rows) heldByRow.set(row, (heldByRow.get(row) ?? 0) | (1 << at));
  });
  const rowsByHeld = new Map<number, number[]>();
  heldByRow.forEach((held, row) => rowsByHeld.get(held)?.push(row) ?? rowsByHeld.set(held, [row]));
  const choices = [...rowsByHeld].map(([held, rows]) => ({
    held,
    rows,
    words: words.filter((_, at) => held & (1 << at)),
  }));
  const fullest = sortBy(choices, [(choice) => -choice.words.length]).slice(0, MOST_COMPARED);
  return fullest.filter(({ held }) =>
    fullest.every((other) => other.held === held || (other.held & held) !== held),
  );
}

/** One that names a figure exactly, or else the one that keeps the most and lists the fewest. */
export function closestOf<M extends PartialMatch & { isExact: boolean }>(
  matches: M[],
  typed: string[],
): M | undefined {
  const telling = matches.filter(
    ({ words, isExact }) => isExact || lettersIn(words) >= lettersIn(typed) * LEAST_SHARE_KEPT,
  );
  return sortBy(telling, [
    ({ isExact }) => -isExact,
    ({ words }) => -words.length,
    ({ words }) => -lettersIn(words),
    ({ rows }) => rows.length,
  ])[0];
}
