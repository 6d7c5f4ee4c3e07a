// The one rule for whether two entries are the same figure, and for what keeps near ones apart.
// A change here needs INDEX_VERSION raised, since the keys are stored.
import { uniq } from 'es-toolkit';

import { remembering } from '@/utils/remembering';
import { dotted } from '@/utils/words';

import { fieldWithRole, fieldsWithRole } from '../template/roles';
import type { FieldDef, Role, Value, Values } from '../types';
import { fold, withoutArticle } from './folding';
import { searchWords } from './search';

/** Each part is text as it was entered, and empty where the entry has none. */
export interface Likeness {
  title: string;
  series: string;
  number: string;
  barcode?: string;
  /** "Chase, Glow", from every field with the role. */
  variant?: string;
}

/** The parts as they are compared. */
export type FigureKeys = Required<Likeness>;

export type Difference = 'name' | 'variant' | 'barcode';

export const LIKENESS_ROLES: Role[] = [
  'title',
  'series',
  'boxNumber',
  'boxCode',
  'barcode',
  'variant',
];

const NO_VARIANT = /^(?:no|n|false|none|n\/?a|-+|common|standard|regular|normal)$/i;
const YES = /^(?:yes|y|true|x|✓)$/i;

/** A tick, or a Yes, stands for the field's own name: Chase. */
function variantsIn(value: Value | undefined, { name }: FieldDef): string[] {
  if (!value) return [];
  if (value === true) return [name];
  return [value as string | string[]]
    .flat()
    .filter((text) => !NO_VARIANT.test(text))
    .map((text) => (YES.test(text) ? name : text));
}

/** For many entries of one template. */
export function likenessReader(fields: FieldDef[]): (values: Values) => Required<Likeness> {
  const [title, series, number, code, barcode] = LIKENESS_ROLES.map(
    (role) => fieldWithRole(role, fields)?.id ?? '',
  ) as [string, string, string, string, string];
  const variants = fieldsWithRole('variant', fields);
  const textOf = (value: Value | undefined) =>
    Array.isArray(value) ? [...value].sort().join(', ') : String((value as string | number) ?? '');
  return (values) => ({
    title: textOf(values[title]),
    series: textOf(values[series]),
    number: textOf(values[number] ?? values[code]),
    barcode: textOf(values[barcode]),
    variant: variants.length
      ? variants.flatMap((field) => variantsIn(values[field.id], field)).join(', ')
      : '',
  });
}

export function likenessOf(values: Values, fields: FieldDef[]): Required<Likeness> {
  return likenessReader(fields)(values);
}

const PLAIN = /^[a-z\d ]*$/;

/** Drops what people space, join or leave out as they like. Numbers stay apart: 1.10 is not 110. */
export const squashed = remembering((text) => {
  if (!text) return '';
  const bare = withoutArticle(text.replace(/™/g, '')).toLowerCase();
  const words = PLAIN.test(bare) ? bare : searchWords(bare.replace(/\+$/, ' plus')).join(' ');
  const joined = words
    .replace(/ (?:and|the)(?= )/g, '')
    .replace(/(\d) +(?=\d)/g, '$1.')
    .replace(/(^|\D)0+(?=\d)/g, '$1')
    .replace(/ /g, '');
  return joined || fold(text).replace(/\s/g, '');
});

/** UPC-A, EAN-13 and a code without its leading zeros give the same. 8.9E+11 is no code at all. */
export function barcodeKey(text: string): string {
  if (!text || /\de\+?\d/i.test(text)) return '';
  const digits = /\d+/.exec(fold(text).replace(/[\s-]/g, ''))?.[0];
  return digits?.replace(/^0+/, '') ?? '';
}

/** In any order and over any fields. "Target Exclusive" is "Target". */
const variantKey = remembering((text) => {
  if (!text) return '';
  const words = uniq(searchWords(text)).sort();
  const telling = words.filter((word) => word !== 'exclusive' && word !== 'and');
  return (telling.length ? telling : words).join(' ');
});

export function keysOf(likeness: Likeness): FigureKeys {
  return {
    title: squashed(likeness.title),
    series: squashed(likeness.series),
    number: squashed(likeness.number),
    barcode: barcodeKey(likeness.barcode ?? ''),
    variant: variantKey(likeness.variant ?? ''),
  };
}

const matches = (one: string, other: string) => one !== '' && one === other;
const differs = (one: string, other: string) => one !== '' && other !== '' && one !== other;

/** No series or box number that both have differs. */
export function shareAPlace(one: FigureKeys, other: FigureKeys): boolean {
  return !differs(one.series, other.series) && !differs(one.number, other.number);
}

export function haveSameKeys(one: FigureKeys, other: FigureKeys): boolean {
  return (
    (matches(one.title, other.title) || matches(one.barcode, other.barcode)) &&
    one.variant === other.variant &&
    shareAPlace(one, other) &&
    !differs(one.barcode, other.barcode)
  );
}

function hasWordsOf(title: string, other: string): boolean {
  const [words, wanted] = [searchWords(title), searchWords(other)];
  return wanted.length > 0 && wanted.every((word) => words.includes(word));
}

/**
 * Empty for the same figure, and null for another one. A near match has another variant or
 * barcode, or the same series and number under a name that adds words.
 */
export function differencesBetween(one: Likeness, other: Likeness): Difference[] | null {
  const [mine, theirs] = [keysOf(one), keysOf(other)];
  if (!shareAPlace(mine, theirs)) return null;
  const differences: Difference[] = [];
  if (!matches(mine.title, theirs.title) && !matches(mine.barcode, theirs.barcode)) {
    const isPlaced = matches(mine.series, theirs.series) && matches(mine.number, theirs.number);
    const overlaps = hasWordsOf(one.title, other.title) || hasWordsOf(other.title, one.title);
    if (!isPlaced || !overlaps) return null;
    differences.push('name');
  }
  if (mine.variant !== theirs.variant) differences.push('variant');
  if (differs(mine.barcode, theirs.barcode)) differences.push('barcode');
  return differences;
}

/** What a near match has instead: "Other variant: Chase". Empty for the same figure. */
export function describeDifferences(differences: Difference[], near: Likeness): string {
  const words: Record<Difference, string> = {
    name: 'Other name',
    variant: near.variant ? `Other variant: ${near.variant}` : 'Without a variant',
    barcode: 'Other barcode',
  };
  return dotted(...differences.map((difference) => words[difference]));
}
