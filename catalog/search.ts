// What is stored for search, and how typed words are matched against it.
import { uniq } from 'es-toolkit';

import { LIMITS } from '@/constants/limits';
import { Refusal } from '@/utils/errors';
import { cleanText } from '@/utils/words';

import { fold } from './folding';

/** One typed word. It matches when the text contains any of its spellings. */
export type Term = string[];

const INNER_PUNCTUATION = /([\p{L}\p{M}\p{N}])(\p{P}+)(?=([\p{L}\p{N}]))/gu;
const MAY_HAVE_PUNCTUATION = /[^a-z0-9 ][^ ]/;
const DIGIT = /\d/;

function withoutInnerPunctuation(word: string): string {
  if (!MAY_HAVE_PUNCTUATION.test(word)) return word;
  return word.replace(INNER_PUNCTUATION, (_, before: string, marks: string, after: string) => {
    // 12.5 is not 125, but it is 12,5.
    const isDecimalMark = /^[.,]$/.test(marks) && DIGIT.test(before) && DIGIT.test(after);
    return isDecimalMark ? `${before}.` : before;
  });
}

/** The folded text, followed by the bare spelling of each word with punctuation inside. */
export function searchable(text: string): string {
  const folded = fold(text);
  if (!MAY_HAVE_PUNCTUATION.test(folded)) return folded;
  const bare = folded.split(' ').flatMap((word) => {
    const spelling = withoutInnerPunctuation(word);
    return spelling === word ? [] : [spelling];
  });
  return [folded, ...bare].join('\n');
}

export function searchTerms(typed: string): Term[] {
  const words = uniq(fold(cleanText(typed)).split(' ')).filter(Boolean);
  if (words.length > LIMITS.searchWords || typed.length > LIMITS.textLength) {
    throw new Refusal(
      `Search takes up to ${LIMITS.searchWords} words and ${LIMITS.textLength} characters.`,
    );
  }
  return words
    .map((word) => word.replace(/^#(?=\d)/, ''))
    .map((word) => uniq([word, withoutInnerPunctuation(word)]));
}

/** The typed text as one phrase, for "contains". */
export function phraseTerm(typed: string): Term {
  const phrase = fold(cleanText(typed));
  return uniq([phrase, withoutInnerPunctuation(phrase)]);
}
