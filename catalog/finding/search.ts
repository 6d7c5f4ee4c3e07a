// The search rule: what is kept of a text, and what typed words ask of it.
import { uniq } from 'es-toolkit';

import { LIMITS } from '@/constants/limits';
import { Refusal } from '@/utils/errors';
import { cleanText } from '@/utils/words';

import { fold, punctuationIn, wordsIn } from './folding';

export interface IndexedText {
  /** Its distinct words and runs of punctuation. */
  keys: string[];
  /** Its words in order, each after a space. Null when there are too few. */
  phrase: string | null;
}

/** Found inside a word, or across words from the start of one. */
export interface TextTerm {
  text: string;
  /** The words as they were spaced, which are also found from inside a word. */
  spaced?: string[];
}

const spokenWords = (folded: string) => wordsIn(folded.replaceAll('&', ' and '));

export function searchWords(text: string): string[] {
  return spokenWords(fold(text));
}

const ONLY_WORDS = /^[a-z\d]+(?: [a-z\d]+)*$/;

export function indexedText(text: string, fewestInPhrase = 2): IndexedText {
  const lowered = text.toLowerCase();
  const folded = ONLY_WORDS.test(lowered) ? null : fold(text);
  const words = folded === null ? lowered.split(' ') : spokenWords(folded);
  const keys = folded === null ? words : words.concat(punctuationIn(folded));
  return {
    keys: keys.length > 1 ? uniq(keys) : keys,
    phrase: words.length >= fewestInPhrase ? ` ${words.join(' ')}` : null,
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

const BOX_NUMBER = /#\s*(\d[a-z\d]*)/;
/** As it is printed under the bars: one digit and then groups, or two halves. */
const SPACED_BARCODE = /^(?=\d[\s-]|\d{6})\d(?:[\s-]*\d){10,13}$/;

const withoutZeros = (word: string) => word.replace(/^0+(?=\d)/, '');

/** In their typed order. Where the collection has no box numbers, #57 is the word 57. */
export function typedWords(typed: string, hasBoxNumbers: boolean): string[] {
  const folded = foldTyped(typed);
  if (SPACED_BARCODE.test(folded)) return [withoutZeros(folded.replace(/\D/g, ''))];
  const words = wordsIn(folded).length
    ? (hasBoxNumbers ? folded.split(BOX_NUMBER) : [folded]).flatMap((part, at) =>
        at % 2 ? `#${part}` : spokenWords(part).map(withoutZeros),
      )
    : punctuationIn(folded);
  if (uniq(words).length > LIMITS.searchWords) throw tooLong();
  return words;
}

export const boxNumberIn = (word: string): string | undefined => BOX_NUMBER.exec(word)?.[1];

/** For "contains": the typed words in their order, however they are spaced. */
export function phraseTerm(typed: string): TextTerm {
  const folded = foldTyped(typed);
  if (!wordsIn(folded).length) return { text: punctuationIn(folded).join('') };
  const words = spokenWords(folded);
  return { text: words.join(''), ...(words.length > 1 && { spaced: words }) };
}

/** For a search that shows what comes closest. */
export function describeSetAside(words: string[]): string {
  const quoted = words.map((word) => `“${word}”`).join(', ');
  return `Nothing has every word. These match without ${quoted}.`;
}
