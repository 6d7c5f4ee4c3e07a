// The search rule: what is kept of a text, and what typed words ask of it.
import { uniq } from 'es-toolkit';

import { LIMITS } from '@/constants/limits';
import { Refusal } from '@/utils/errors';
import { cleanText } from '@/utils/words';

import { fold, punctuationIn, wordsIn } from './folding';

export interface IndexedText {
  /** Its distinct words and runs of punctuation. */
  keys: string[];
  /** Its words in order, each after a space. Null when there are not two to join. */
  phrase: string | null;
}

/** Found inside a word, or across words from the start of one. */
export interface TextTerm {
  text: string;
  /** The words as they were spaced, which are also found from inside a word. */
  spaced?: string[];
}

export type Term = TextTerm | { boxNumber: string };

const spokenWords = (folded: string) => wordsIn(folded.replaceAll('&', ' and '));

export function searchWords(text: string): string[] {
  return spokenWords(fold(text));
}

const ONLY_WORDS = /^[a-z\d]+(?: [a-z\d]+)*$/;

export function indexedText(text: string): IndexedText {
  const lowered = text.toLowerCase();
  const folded = ONLY_WORDS.test(lowered) ? null : fold(text);
  const words = folded === null ? lowered.split(' ') : spokenWords(folded);
  const keys = folded === null ? words : words.concat(punctuationIn(folded));
  return {
    keys: keys.length > 1 ? uniq(keys) : keys,
    phrase: words.length > 1 ? ` ${words.join(' ')}` : null,
  };
}

function foldTyped(typed: string): string {
  if (typed.length > LIMITS.textLength) throw tooLong();
  return fold(cleanText(typed));
}

const tooLong = () =>
  new Refusal(
    `Search takes up to ${LIMITS.searchWords} words and ${LIMITS.textLength} characters.`,
  );

const BOX_NUMBER = /#\s*(\d[a-z\d]*)/g;

/** Every term must be found. Where the collection has no box numbers, #57 is the word 57. */
export function searchTerms(typed: string, hasBoxNumbers: boolean): Term[] {
  const folded = foldTyped(typed);
  const numbers: Term[] = [];
  const rest = hasBoxNumbers
    ? folded.replace(BOX_NUMBER, (_, boxNumber: string) => (numbers.push({ boxNumber }), ' '))
    : folded;
  const words = wordsIn(folded).length ? spokenWords(rest) : punctuationIn(folded);
  const texts = uniq(words.map((word) => word.replace(/^0+(?=\d)/, '')));
  if (texts.length + numbers.length > LIMITS.searchWords) throw tooLong();
  // The longest first, since it leaves the fewest rows for the others.
  return [
    ...numbers,
    ...texts.sort((one, other) => other.length - one.length).map((text) => ({ text })),
  ];
}

/** For "contains": the typed words in their order, however they are spaced. */
export function phraseTerm(typed: string): TextTerm {
  const folded = foldTyped(typed);
  if (!wordsIn(folded).length) return { text: punctuationIn(folded).join('') };
  const words = spokenWords(folded);
  return { text: words.join(''), ...(words.length > 1 && { spaced: words }) };
}

/** For a search that shows what comes closest. */
export function describeSetAside(words: string[]): string {
  return `Nothing has every word. Showing matches without ${words.map((word) => `“${word}”`).join(' and ')}.`;
}
