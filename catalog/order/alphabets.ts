// Where each language files the letters that others treat as accented, after the Unicode CLDR.
// Tables, because Intl.Collator gives no sort keys and is far too slow per comparison on a phone.
import { memoize } from 'es-toolkit';

import type { Locale } from '../types';

// In a run, < is followed by the next letter of the alphabet and = by another spelling of the last.
const DANISH = 'y=ü=ű z<æ=ä<ø=ö=ő<å=aa';
const CROATIAN = 'c<č<ć d<dž<đ l<lj n<nj s<š z<ž';
const LATIN: Record<string, string> = {
  bs: CROATIAN,
  cs: 'c<č h<ch r<ř s<š z<ž',
  da: DANISH,
  es: 'n<ñ',
  et: 's<š<z<ž w<õ<ä<ö<ü',
  fi: 'y=ü z<å<ä=æ<ö=ø',
  gl: 'n<ñ',
  hr: CROATIAN,
  hu: 'c<cs d<dz<dzs g<gy l<ly n<ny o<ö=ő s<sz t<ty u<ü=ű z<zs',
  is: 'a<á d<ð e<é i<í o<ó u<ú y<ý z<þ<æ=ä<ö=ø<å',
  lt: 'c<č i=y s<š z<ž',
  lv: 'c<č g<ģ i<y k<ķ l<ļ n<ņ s<š z<ž',
  nb: DANISH,
  nn: DANISH,
  no: DANISH,
  pl: 'a<ą c<ć e<ę l<ł n<ń o<ó s<ś z<ź<ż',
  ro: 'a<ă<â i<î s<ș=ş t<ț=ţ',
  sk: 'a<ä c<č h<ch o<ô r<ř s<š z<ž',
  sl: 'c<č<ć d<đ s<š z<ž',
  sr: CROATIAN,
  sv: 'y=ü=ű z<å<ä=æ<ö=ø=ő=œ',
  tr: 'c<ç g<ğ ı<i o<ö s<ş u<ü',
  vi: 'a<ă<â d<đ e<ê o<ô<ơ u<ư',
};
/** One order serves all the languages that are written in it. */
const CYRILLIC = 'а<ә г<ґ<ғ д<ђ<ѓ е<є з<ѕ и<і<ї й<ј к<қ л<љ н<њ<ң о<ө т<ћ<ќ у<ў<ұ<ү х<һ ч<џ';

/** A letter that is above all others and that folding leaves alone. Ñ is spelled n, this, a. */
export const AFTER = '\ud7fb';

export interface Alphabet {
  /** The same for languages that sort alike. */
  id: string;
  /** Spells the language's own letters so that they keep their places through folding. */
  respell(text: string): string;
  /** The capital of each such spelling, once folded. */
  capitals: Map<string, string>;
}

// Only Turkish moves the i, and there its capital keeps the dot.
const inCapitals = (letter: string) => (letter === 'i' ? 'İ' : letter.toUpperCase());
const capitalOf = (letter: string) => inCapitals(letter.charAt(0)) + letter.slice(1);

/** Each way of writing a moved letter, decomposed, with its spelling. */
function readRuns(runs: string): Pick<Alphabet, 'capitals'> & { spellings: Map<string, string> } {
  const [spellings, capitals] = [new Map<string, string>(), new Map<string, string>()];
  for (const run of runs.split(' ')) {
    const anchor = run.charAt(0).replace('ı', 'i');
    run.split('<').forEach((variants, rank) => {
      const letters = variants.split('=');
      const spelling = rank ? anchor + AFTER + String.fromCharCode(0x60 + rank) : anchor;
      if (rank) capitals.set(spelling, capitalOf(letters[0]!));
      for (const letter of letters.slice(rank ? 0 : 1)) {
        for (const written of [letter, capitalOf(letter), inCapitals(letter)])
          spellings.set(written.normalize('NFD'), spelling);
      }
    });
  }
  return { spellings, capitals };
}

const NOT_ASCII = /[^ -~]/;
/** A Vietnamese tone, which decomposing puts between a letter and its own mark. */
const DOT_BELOW = /\u0323/g;

const alphabetFrom = memoize((id: string): Alphabet => {
  const { spellings, capitals } = readRuns(`${id} ${CYRILLIC}`.trim());
  const forms = [...spellings.keys()].sort((one, other) => other.length - one.length);
  const moved = new RegExp(forms.join('|'), 'g');
  const movesAscii = forms.some((form) => !NOT_ASCII.test(form));
  const spell = (text: string) => text.replace(moved, (form) => spellings.get(form)!);
  return {
    id,
    capitals,
    respell(text) {
      if (NOT_ASCII.test(text)) return spell(text.normalize('NFD').replace(DOT_BELOW, ''));
      return movesAscii ? spell(text) : text;
    },
  };
});

const alphabetOfTag = memoize((tag: string) => alphabetFrom(LATIN[tag.split('-')[0]!] ?? ''));

export const alphabetOf = ({ tag }: Locale): Alphabet => alphabetOfTag(tag);
