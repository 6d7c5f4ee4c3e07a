// Folds text so that case, accents and typographic variants compare equal.
// A change here needs INDEX_VERSION raised, so that stored keys are rebuilt.

const PLAIN_ASCII = /^[ -_a-~\n]*$/;
const TRADEMARKS = /[™℠©®]/g;
const APOSTROPHES = /[‘’‚‛ʼ´`′]/g;
const QUOTES = /[“”„‟″]/g;
const DASHES = /[\u2010-\u2015\u2212]/g;
const INVISIBLE = /[\u00ad\u200b\u200e\u200f\u2060\ufe0e\ufe0f\ufeff]/g;
// Marks on other scripts make another letter (が, й, Thai and Indic vowels), so they stay.
const ACCENTED = /([a-z\u00df-\u024f\u0370-\u03ff])[\u0300-\u036f]+/g;
const OPTIONAL_MARKS = /[\u0300\u0301\u0591-\u05bd\u05c1\u05c2\u064b-\u0652]/g;
// SQLite and JavaScript order these differently, or cannot carry them.
const UNSORTABLE = /[\0\ue000-\uffff\p{Surrogate}]/gu;
/** Arabic, Persian, Devanagari, Bengali, Thai and Burmese. */
const OTHER_DIGITS = /[٠-٩۰-۹०-९০-৯๐-๙၀-၉]/g;
const KATAKANA = /[\u30a1-\u30f6]/g;
const TO_HIRAGANA = 0x60;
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

function latinDigit(digit: string): string {
  const code = digit.charCodeAt(0);
  // The Indic digits start at 6 in their row of sixteen.
  return String((code % 16) - (code >> 8 === 9 ? 6 : 0));
}

function foldUnicode(text: string): string {
  return text
    .replace(TRADEMARKS, '')
    .replace(APOSTROPHES, "'")
    .replace(QUOTES, '"')
    .normalize('NFKD')
    .toLowerCase()
    .replace(INVISIBLE, '')
    .replace(DASHES, '-')
    .replace(ACCENTED, '$1')
    .normalize('NFC')
    .replace(OPTIONAL_MARKS, '')
    .replace(UNSORTABLE, '□')
    .replace(OTHER_DIGITS, latinDigit)
    .replace(KATAKANA, (kana) => String.fromCharCode(kana.charCodeAt(0) - TO_HIRAGANA))
    .replace(/[ßøæœłđðþıςё]/g, (letter) => UNDECOMPOSED[letter] ?? letter);
}

export function fold(text: string): string {
  return PLAIN_ASCII.test(text) ? text.toLowerCase() : foldUnicode(text);
}

// Emoji and % are letters. Without a JIT the Unicode classes are several times slower.
const WORD = /[\p{L}\p{M}\p{N}\p{So}%]+/gu;
const ASCII_WORD = /[a-z\d%]+/g;
const PUNCTUATION = /[^\p{L}\p{M}\p{N}\p{So}%\s]+/gu;
const ASCII_PUNCTUATION = /[^a-z\d%\s]+/g;

/** The words of folded text. An apostrophe joins, and other punctuation divides. */
export function wordsIn(folded: string): string[] {
  return folded.replaceAll("'", '').match(PLAIN_ASCII.test(folded) ? ASCII_WORD : WORD) ?? [];
}

export function punctuationIn(folded: string): string[] {
  return folded.match(PLAIN_ASCII.test(folded) ? ASCII_PUNCTUATION : PUNCTUATION) ?? [];
}

/** Folded text with a dot in the place of each word. */
export function withoutWords(folded: string): string {
  return folded.replace(PLAIN_ASCII.test(folded) ? ASCII_WORD : WORD, '.');
}

/** Drops a leading The, A or An. The A of A-Wing is no article. */
export function withoutArticle(text: string): string {
  return text.replace(/^[\s"“(]*(?:the|an?)\s+(?=\S)/i, '');
}

/** Puts its length before each run of digits, so that runs compare by value. */
export function withDigitsByValue(words: string): string {
  return words.replace(/0*(\d+)/g, (_, digits: string) => {
    const length = String(digits.length);
    return `${length.length}${length}${digits}`;
  });
}
