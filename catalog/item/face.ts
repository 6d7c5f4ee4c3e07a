// What stands for an item that has no picture.
import { TINT_NAMES, type TintName } from '@/constants/tints';

import { squashed } from '../finding/likeness';
import type { FieldDef, Locale, Values } from '../types';
import { UNTITLED, boxNumberOf, seriesOf, titleOf } from './items';

export interface Face {
  /** Empty for an item with neither a box number nor a title. */
  text: string;
  tint: TintName | null;
}

/** A longer box number would be too small to read on a thumbnail. */
const LONGEST_NUMBER = 7;
const WORD_START = /(?:^|[\s-])[^\p{L}\p{N}\s-]*([\p{L}\p{N}])/gu;

/** The same for every spelling of a series that search takes as equal, and on every device. */
export function tintOfSeries(series: string): TintName | null {
  const letters = [...squashed(series)];
  if (!letters.length) return null;
  const hash = letters.reduce((sum, letter) => (sum * 31 + letter.codePointAt(0)!) % 65_521, 0);
  return TINT_NAMES[hash % TINT_NAMES.length]!;
}

function initialsOf(title: string): string {
  if (title === UNTITLED) return '';
  const starts = [...title.slice(0, 60).matchAll(WORD_START)].slice(0, 2);
  return starts.map(([, letter]) => letter!.toUpperCase()).join('');
}

export function letteringOf(title: string, boxNumber: string): string {
  return boxNumber !== '' && boxNumber.length <= LONGEST_NUMBER ? boxNumber : initialsOf(title);
}

export function faceOf(values: Values, fields: FieldDef[], locale: Locale): Face {
  return {
    text: letteringOf(titleOf(values, { fields }), boxNumberOf(values, fields, locale)),
    tint: tintOfSeries(seriesOf(values, fields, locale)),
  };
}
