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

/** Visits each word that contains the text, until `visit` answers true. */
function visitWordsContaining(
  text: string,
  words: KeyList,
  visit: (word: number) => boolean,
): void {
  const { all, ends } = wordsAsText(words);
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
    if (visit(word)) return;
  }
}

export function admitWordsContaining(text: string, words: KeyList, sieve: Sieve): void {
  const starts = startsOf(words);
  visitWordsContaining(text, words, (word) => {
    sieve.admitRows(words.rows, starts[word], starts[word + 1]);
    return sieve.isFull;
  });
}

export function wordsContaining(text: string, words: KeyList): number[] {
  const found: number[] = [];
  visitWordsContaining(text, words, (word) => found.push(word) < 0);
  return found;
}

/** Each whole word that `rest` starts with, short of all of it, by its length and its place. */
function leadingWords(rest: string, words: KeyList): [length: number, span: KeySpan][] {
  const leading: [number, KeySpan][] = [];
  for (let length = 1; length < rest.length; length++) {
    const word = rest.slice(0, length);
    const [from, below] = spanStarting(words, word);
    if (from === below) break;
    if (words.keys[from] === word) leading.push([length, [from, from + 1]]);
  }
  return leading;
}

/** The whole words that `joinsSpelling` may look at. */
export function wordsSpelling(text: string, words: KeyList): KeySpan[] {
  const spans: KeySpan[] = [];
  const reached = new Set([0]);
  for (const start of reached) {
    for (const [length, span] of leadingWords(text.slice(start), words)) {
      reached.add(start + length);
      spans.push(span);
    }
  }
  return spans;
}

/**
 * The ways in which `text` divides into words that a row holds, the last of them maybe cut short.
 * Where the rows of the last are not held, the phrases alone decide.
 */
export function joinsSpelling(
  text: string,
  words: KeyList,
  sieve: Sieve,
  isHeld: (span: KeySpan) => boolean,
): Join[] {
  const joins: Join[] = [];
  let divisions = 0;
  const holding = (span: KeySpan, among?: number[]) =>
    span[0] < span[1] ? sieve.awaiting(rowsIn(words, span), among) : [];
  function divide(rest: string, needle: string, among?: number[]): void {
    if (among) {
      const last = spanStarting(words, rest);
      const rows = isHeld(last) ? holding(last, among) : among;
      if (rows.length) joins.push({ needle: needle + rest, rows });
    }
    for (const [length, span] of leadingWords(rest, words)) {
      const rows = divisions < MOST_DIVISIONS ? holding(span, among) : [];
      if (!rows.length) continue;
      divisions++;
      divide(rest.slice(length), `${needle}${rest.slice(0, length)} `, rows);
    }
  }
  divide(text, ' ');
  return joins;
}

export function secondWordOf(spaced: string[], words: KeyList): KeySpan {
  const second = spaced[1]!;
  return spaced.length > 2 ? spanBetween(words, second, second) : spanStarting(words, second);
}

/** For a phrase typed with its spaces, whose first word may be the end of a longer one. */
export function joinAsSpaced(spaced: string[], words: KeyList, sieve: Sieve): Join {
  const rows = sieve.awaiting(rowsIn(words, secondWordOf(spaced, words)));
  return { needle: spaced.join(' '), rows };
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
export function nearSpellings(text: string, { keys }: Pick<KeyList, 'keys'>): string[] {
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
