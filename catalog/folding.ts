// Folds text so that case, accents and typographic variants compare equal.
// A change here needs INDEX_VERSION raised, so that stored keys are rebuilt.

const PLAIN_ASCII = /^[ -_a-~\n]*$/;
const APOSTROPHES = /[‘’‚‛ʼ´`′]/g;
const QUOTES = /[“”„‟″]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u2060\ufe0e\ufe0f\ufeff]/g;
// Marks on other scripts make another letter (が, й, Thai and Indic vowels), so they stay.
const ACCENTED = /([a-z\u00df-\u024f\u0370-\u03ff])[\u0300-\u036f]+/g;
const OPTIONAL_MARKS = /[\u0300\u0301\u0591-\u05bd\u05c1\u05c2\u064b-\u0652]/g;
const UNDECOMPOSED: Record<string, string> = {
  ß: 'ss',
  ø: 'o',
  æ: 'ae',
  œ: 'oe',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  ё: 'е',
};

function foldUnicode(text: string): string {
  return text
    .replace(APOSTROPHES, "'")
    .replace(QUOTES, '"')
    .normalize('NFKD')
    .toLowerCase()
    .replace(INVISIBLE, '')
    .replace(DASHES, '-')
    .replace(ACCENTED, '$1')
    .normalize('NFC')
    .replace(OPTIONAL_MARKS, '')
    .replace(/[ßøæœłđðþıςё]/g, (letter) => UNDECOMPOSED[letter] ?? letter);
}

export function fold(text: string): string {
  const folded = PLAIN_ASCII.test(text) ? text.toLowerCase() : foldUnicode(text);
  return folded.replace(/\s+/g, ' ').trim();
}

/** A key whose byte order is natural order: each run of digits is prefixed with its length. */
export function naturalKey(text: string): string {
  return fold(text).replace(/0*(\d+)/g, (_, digits: string) => {
    const length = String(digits.length);
    return `${length.length}${length}${digits}`;
  });
}
