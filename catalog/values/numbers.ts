// Reads numbers as people type them, and shows them in the device's locale.
import { LIMITS } from '@/constants/limits';
import { groupDigits } from '@/utils/words';

import type { FieldDef, Locale } from '../types';
import { CURRENCY_MARK, currencyPatterns } from './currencies';

export interface TypedNumber {
  value: number;
  /** Not counting trailing zeros. */
  decimals: number;
  digits: number;
  /** The currency signs and codes around it. */
  marks: string[];
}

const LONGEST_TYPED = 100;
// Normalising would make 1299 of a price tag's 12⁹⁹.
const RAISED_DIGIT = /[²³¹⁰-⁹]/;
const MARK = `(?:#|(${CURRENCY_MARK}))`;
const AMOUNT = new RegExp(
  String.raw`^([+-]?)\s*${MARK}?\s*([+-]?)([\d.,][\d.,' ]*?)\s*${MARK}?$`,
  'iu',
);
// Threes, or the Indian twos that end in a three.
const GROUPED = /^[1-9]\d{0,2}([.,' ])(?:(?:\d{3}\1)*|(?:\d{2}\1)+)\d{3}$/;

/** Also fills in the dash that price tags have for no cents, as in 12,- and 12:-. */
function toAscii(text: string): string {
  return text
    .normalize('NFKC')
    .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/\u066b/g, '.')
    .replace(/[’\u066c]/g, "'")
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/(\d):-/, '$1')
    .replace(/(\d[.,])--?(?!\d)/, (_, whole: string) => `${whole}0`)
    .trim();
}

function splitAtDecimalMark(body: string, locale: Locale): [string, string] {
  const at = Math.max(body.lastIndexOf('.'), body.lastIndexOf(','));
  // 1,234 reads both ways, so the locale decides.
  const isGrouping =
    GROUPED.test(body) && (body[at] !== locale.decimalMark || body.search(/[.,]/) !== at);
  return at < 0 || isGrouping ? [body, ''] : [body.slice(0, at), body.slice(at + 1)];
}

export function readNumber(typed: string, locale: Locale): TypedNumber | null {
  if (typed.length > LONGEST_TYPED || RAISED_DIGIT.test(typed)) return null;
  const [, outerSign, before, innerSign, body, after] = AMOUNT.exec(toAscii(typed)) ?? [];
  if (!body || !/\d/.test(body) || (outerSign && innerSign)) return null;

  const [whole, fraction] = splitAtDecimalMark(body, locale);
  const groupMark = GROUPED.exec(whole)?.[1];
  const wholeIsValid = groupMark ? groupMark !== body[whole.length] : /^\d*$/.test(whole);
  if (!wholeIsValid || !/^\d*$/.test(fraction)) return null;

  const wholeDigits = whole.replace(/\D/g, '').replace(/^0+/, '');
  const decimals = fraction.replace(/0+$/, '').length;
  const size = Number(`${wholeDigits || 0}.${fraction || 0}`);
  const value = size && (outerSign || innerSign) === '-' ? -size : size;
  const marks = [before, after].filter((mark) => mark !== undefined);
  return { value, decimals, digits: wholeDigits.length + decimals, marks };
}

export function decimalsOf(value: number): number {
  let decimals = 0;
  while (decimals < LIMITS.numberDigits && Number(value.toFixed(decimals)) !== value) decimals++;
  return decimals;
}

/** With a point and no grouping, padded to the field's decimals and never rounded. */
export function plainNumber(value: number, decimals = 0): string {
  const own = decimalsOf(value);
  const padding = '0'.repeat(Math.max(0, decimals - own));
  return `${value.toFixed(own)}${padding && !own ? '.' : ''}${padding}`;
}

export function editableNumber(value: number, decimals: number, locale: Locale): string {
  return plainNumber(value, decimals).replace('.', locale.decimalMark);
}

function grouped(plain: string, locale: Locale): string {
  const [, sign = '', whole = '', fraction] = /^(-?)(\d+)(?:\.(\d+))?$/.exec(plain) ?? [];
  return `${sign}${groupDigits(whole, locale)}${fraction ? locale.decimalMark + fraction : ''}`;
}

/** Shows a plain decimal string, with grouping unless it is a whole-number field's. */
function showDecimal(plain: string, locale: Locale): string {
  return plain.includes('.') ? grouped(plain, locale) : plain;
}

export const isCurrencyCode = (code: string): boolean => /^[A-Z]{3}$/.test(code);

/** Nothing is converted. A field without a currency is taken to be in the other's. */
export const currenciesDiffer = (one: FieldDef, other: FieldDef): boolean =>
  one.isMoney &&
  other.isMoney &&
  Boolean(one.currency && other.currency) &&
  one.currency !== other.currency;

/** Shows a plain decimal string as its field does. Money is grouped, and labelled with its currency. */
export function showAmount(
  plain: string,
  { isMoney, currency }: Pick<FieldDef, 'isMoney' | 'currency'>,
  locale: Locale,
): string {
  if (!isMoney) return showDecimal(plain, locale);
  if (!currency || !isCurrencyCode(currency)) return grouped(plain, locale);
  const { positive, negative } = currencyPatterns(`${locale.tag} ${currency}`);
  const pattern = plain.startsWith('-') ? negative : positive;
  return pattern.replace('#', grouped(plain.replace('-', ''), locale));
}

/** The value in its smallest unit (cents for two decimals), halves rounded away from zero. */
export function toUnits(value: number, decimals: number): bigint {
  // Nearly every amount is a whole number of units, and then its digits need not be written out.
  const nearest = Math.round(value * 10 ** decimals);
  if (nearest / 10 ** decimals === value && Math.abs(nearest) < 1e15) return BigInt(nearest);

  const [whole = '', fraction = ''] = plainNumber(Math.abs(value), decimals + 1).split('.');
  const units = (BigInt(whole + fraction.slice(0, decimals + 1)) + 5n) / 10n;
  return value < 0 ? -units : units;
}

export function fromUnits(units: bigint, decimals: number): string {
  const digits = String(units < 0n ? -units : units).padStart(decimals + 1, '0');
  const point = digits.length - decimals;
  return `${units < 0n ? '-' : ''}${digits.slice(0, point)}${decimals ? '.' : ''}${digits.slice(point)}`;
}
