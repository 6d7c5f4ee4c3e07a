// Looks a typed word up among a field's distinct words.
import { firstPast } from '@/utils/lists';

import {
  derivedFromList,
  rowsIn,
  spanBetween,
  spanStarting,
  startsOf,
  type KeyList,
  type KeySpan,
} from './keyList';
import type { Sieve } from './sieve';

/** Rows that hold the words of `needle`. They match if their phrase has them side by side. */
export interface Join {
  needle: string;
  rows: number[];
}

/** Only text made to repeat itself can be divided in more ways. */
const MOST_DIVISIONS = 200;
const SHORTEST_TO_CORRECT = 4;

/** The words as one text, which the engine searches far quicker than a loop over them could. */
const wordsAsText = derivedFromList(({ keys }) => {
  const ends = new Int32Array(keys.length);
  for (let at = 0, end = 0; at < keys.length; at++)
    ends[at] = end += (keys[at] as string).length + 1;
  return { all: keys.join('\n'), ends };
});

/** Walking to the next word found is quicker than halving while it is this near. */
const NEAR_WORDS = 32;

export function admitWordsContaining(text: string, words: KeyList, sieve: Sieve): void {
  const { all, ends } = wordsAsText(words);
  const starts = startsOf(words);
  let word = 0;
  for (
    let at = all.indexOf(text);
    at >= 0 && word < ends.length;
    at = all.indexOf(text, ends[word++])
  ) {
    const found = at;
    if (ends[word + NEAR_WORDS]! <= found)
      word = firstPast(word, ends.length, (next) => ends[next]! > found);
    while (ends[word]! <= found) word++;
    sieve.admitRows(words.rows, starts[word], starts[word + 1]);
    if (sieve.isFull) return;
  }
}

/** The ways in which `text` divides into words that a row holds, the last of them maybe cut short. */
export function joinsSpelling(text: string, words: KeyList, sieve: Sieve): Join[] {
  const joins: Join[] = [];
  let divisions = 0;
  const holding = (span: KeySpan, among?: number[]) =>
    span[0] < span[1] ? sieve.awaiting(rowsIn(words, span), among) : [];
  function divide(rest: string, needle: string, among?: number[]): void {
    const ending = among ? holding(spanStarting(words, rest), among) : [];
    if (ending.length) joins.push({ needle: needle + rest, rows: ending });
    for (let length = 1; length < rest.length && divisions < MOST_DIVISIONS; length++) {
      const word = rest.slice(0, length);
      const [from, below] = spanStarting(words, word);
      if (from === below) return;
      const rows = words.keys[from] === word ? holding([from, from + 1], among) : [];
      if (!rows.length) continue;
      divisions++;
      divide(rest.slice(length), `${needle}${word} `, rows);
    }
  }
  divide(text, ' ');
  return joins;
}

/** For a phrase typed with its spaces, whose first word may be the end of a longer one. */
export function joinAsSpaced(spaced: string[], words: KeyList, sieve: Sieve): Join {
  const second = spaced[1]!;
  const span = spaced.length > 2 ? spanBetween(words, second, second) : spanStarting(words, second);
  return { needle: spaced.join(' '), rows: sieve.awaiting(rowsIn(words, span)) };
}

/** One letter added, dropped or changed, or two neighbours swapped. */
function isOneSlipFrom(typed: string, word: string): boolean {
  let at = 0;
  while (at < typed.length && typed[at] === word[at]) at++;
  const [one, other] = [typed.slice(at), word.slice(at)];
  const swapped = one.charAt(1) + one.charAt(0) + one.slice(2);
  return (
    one.slice(1) === other.slice(1) ||
    one === other.slice(1) ||
    one.slice(1) === other ||
    swapped === other
  );
}

/** The words that are one slip from the typed one. */
export function nearSpellings(text: string, { keys }: KeyList): string[] {
  const near: string[] = [];
  if (text.length < SHORTEST_TO_CORRECT || /\d/.test(text)) return near;
  // One slip leaves one end of the word whole.
  const [start, end] = [text.charAt(0), text.slice(-1)];
  for (let at = 0; at < keys.length; at++) {
    const word = keys[at] as string;
    const longer = word.length - text.length;
    if (longer > 1 || longer < -1 || (word[0] !== start && !word.endsWith(end))) continue;
    if (isOneSlipFrom(text, word)) near.push(word);
  }
  return near;
}
