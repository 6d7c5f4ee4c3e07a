// The keys that text sorts by, which compare as plain strings in JavaScript and in SQLite.
// A change here needs INDEX_VERSION raised, so that stored keys are rebuilt.
import { memoize } from 'es-toolkit';

import { remembering } from '@/utils/remembering';

import { fold, withDigitsByValue, withoutArticle, withoutWords, wordsIn } from '../finding/folding';
import type { Locale } from '../types';
import { AFTER, alphabetOf } from './alphabets';
import { HAS_KANA_OR_JAMO, asFiled, eastAsianHeading } from './eastAsian';

/** Below every character of a key. What follows it only tells apart values that sort as one. */
const TIE = '\u0001';

const PLAIN_WORDS = /^[a-z\d]+(?: [a-z\d]+)*$/;
const HAS_NUMBER_MARKS = /\d[.,\u00a0\u202f]\d/;
const LENGTH_UNIT = String.raw`[\s-]?(?:["”″]|''|(?:in|inch|inches|ft|feet|foot|mm|cm|m|zoll|мм|см)(?![a-z]))`;
const THOUSANDS = /(?<![\d.,])[1-9]\d{0,2}(?:[,\u00a0\u202f]\d{3})+(?!\d)/g;
const DOTTED_THOUSANDS = /(?<![\d.,])[1-9]\d{0,2}(?:\.\d{3})+(?!\d)/g;
const FRACTION = new RegExp(String.raw`(?<=\d)[.,](\d+)(?=${LENGTH_UNIT})`, 'gi');

const digitsOf = (grouped: string) => grouped.replace(/\D/g, '');

/** In letters, which compare from the left as a fraction's digits do. */
function spellFraction(_: string, digits: string): string {
  const letters = digits.replace(/0+$/, '').replace(/\d/g, (digit) => 'abcdefghij'[+digit]!);
  return letters ? `${AFTER}${letters} ` : '';
}

/** Grouped thousands, and a decimal before a unit of length. A bare 1.10 stays two numbers. */
function withAmountsJoined(text: string, { decimalMark }: Locale): string {
  if (!HAS_NUMBER_MARKS.test(text)) return text;
  const joined = text.replace(THOUSANDS, digitsOf).replace(FRACTION, spellFraction);
  return decimalMark === ',' ? joined.replace(DOTTED_THOUSANDS, digitsOf) : joined;
}

/** Up to XXXIX, only the numerals that end in IX are out of alphabetical order. */
const ENDS_IN_NINE = /(^| )(x{0,3})ix(?= |$)/g;
// Nothing may sort above AFTER, so emoji go before the digits and rare characters with the Chinese.
const EMOJI = /\p{So}/gu;
const RARE_LETTERS = /(?<!!)[\u{10000}-\u{10ffff}]/gu;
const NOT_ASCII = /[^ -~]/;

function filedWords(text: string, locale: Locale): string {
  const respelled = alphabetOf(locale).respell(withAmountsJoined(text, locale));
  const lowered = respelled.toLowerCase();
  if (PLAIN_WORDS.test(lowered)) return lowered;
  const words = wordsIn(fold(respelled)).join(' ');
  if (!NOT_ASCII.test(words)) return words;
  const filed = HAS_KANA_OR_JAMO.test(words) ? asFiled(words) : words;
  return filed.replace(EMOJI, '!$&').replace(RARE_LETTERS, '\u9fff$&');
}

/** Natural order in the locale's alphabet, whatever the case, accents and punctuation. */
export function orderKey(text: string, locale: Locale): string {
  return withDigitsByValue(filedWords(text, locale).replace(ENDS_IN_NINE, '$1$2viiii'));
}

const ONLY_SPACED = /^[a-z\d .,:']*$/i;
/** A dash inside the text, the # of a number, and the punctuation that people put in or leave out as they like. */
const SPACING = /(?<=\S)\s*-+(?=\s*\S)|#(?=\s*\d)|[\s.,:;'"()[\]¡¿·・、。「」]+/g;

/** What the order passes over, but makes another value: symbols, and the voicing of kana. */
function distinctionsIn(text: string): string {
  if (ONLY_SPACED.test(text)) return '';
  const bare = fold(text).replace(SPACING, '');
  if (HAS_KANA_OR_JAMO.test(bare) && asFiled(bare) !== bare) return bare;
  const symbols = withoutWords(bare);
  return symbols === '.' ? '' : symbols;
}

function keyOfText(text: string, locale: Locale, ignoresArticles: boolean): string {
  const bare = withoutArticle(text);
  const key = orderKey(ignoresArticles ? bare : text, locale);
  const article = bare === text ? '' : ` ${/[a-z]+/i.exec(text)![0].toLowerCase()}`;
  const distinctions = distinctionsIn(bare) + article;
  return distinctions ? key + TIE + distinctions : key;
}

const keysIn = memoize((locale: Locale) => remembering((text) => keyOfText(text, locale, false)), {
  cache: new WeakMap() as never,
});

/** Sorts as `orderKey` does, and is equal only for values that a collector would call the same. */
export function textKey(text: string, locale: Locale, ignoresArticles = false): string {
  const dropsArticle = ignoresArticles && withoutArticle(text) !== text;
  return dropsArticle ? keyOfText(text, locale, true) : keysIn(locale)(text);
}

/** The heading that a key stands under: a letter of the alphabet, or # for anything before A. */
export function initialOf(key: string, locale: Locale): string {
  if (key < 'a') return '#';
  const initial = key.charAt(0);
  const own = alphabetOf(locale).capitals.get(key.slice(0, 3));
  return own ?? eastAsianHeading(initial) ?? initial.toUpperCase();
}
