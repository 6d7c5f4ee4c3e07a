// The order and the headings of Japanese, Korean and Chinese text, once it is folded.

const KANA = /[ぁ-ゖ]/g;
const SMALL_KANA = 'ぁぃぅぇぉっゃゅょゎゕゖ';
const LARGE_KANA = 'あいうえおつやゆよわかけ';
/** By vowel. The first also begins each row. */
const COLUMNS = [
  'あかさたなはまやらわ',
  'いきしちにひみりゐ',
  'うくすつぬふむゆる',
  'えけせてねへめれゑ',
  'おこそとのほもよろを',
];

const FIRST_SYLLABLE = 0xac00;
const SYLLABLES_PER_CONSONANT = 588;
const FIRST_CONSONANT = 0x1100;
/** A doubled consonant is filed under the single one. */
const CONSONANT_HEADINGS = 'ㄱㄱㄴㄷㄷㄹㅁㅂㅂㅅㅅㅇㅈㅈㅊㅋㅌㅍㅎ';

export const HAS_KANA_OR_JAMO = /[ぁ-ゖ\u1100-\u1112]/;

const plainKana = (kana: string) =>
  LARGE_KANA[SMALL_KANA.indexOf(kana)] ?? kana.normalize('NFD').charAt(0);
const vowelOf = (kana: string) => COLUMNS.find((column) => column.includes(kana))?.[0] ?? kana;

/** As dictionaries file it: kana without voicing or size, and a lone consonant with its syllables. */
export function asFiled(folded: string): string {
  return folded
    .replace(KANA, plainKana)
    .replace(/([ぁ-ゖ])(ー+)/g, (_, kana: string, long: string) =>
      kana.padEnd(long.length + 1, vowelOf(kana)),
    )
    .replace(/[\u1100-\u1112]/g, (consonant) =>
      String.fromCharCode(
        FIRST_SYLLABLE + (consonant.charCodeAt(0) - FIRST_CONSONANT) * SYLLABLES_PER_CONSONANT,
      ),
    );
}

/** A kana's row, a Korean syllable's first consonant, or one heading for all Chinese characters. */
export function eastAsianHeading(initial: string): string | undefined {
  if (initial >= 'ぁ' && initial <= 'ゖ') return [...COLUMNS[0]!].findLast((row) => row <= initial);
  if (initial >= '\u3400' && initial <= '\u9fff') return '漢';
  const consonant = (initial.charCodeAt(0) - FIRST_SYLLABLE) / SYLLABLES_PER_CONSONANT;
  return CONSONANT_HEADINGS[Math.floor(consonant)];
}
