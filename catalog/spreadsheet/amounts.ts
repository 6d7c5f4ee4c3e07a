// Numbers as spreadsheets spell them.
import { LIMITS } from '@/constants/limits';

import { isCurrencyCode, readNumber } from '../values/numbers';
import type { FieldDef } from '../types';
import type { Cell } from './cells';

export type DecimalMark = '.' | ',';

const PLAIN = /^-?\d{1,15}(?:\.\d\d?)?$/;
const EXPONENT = /^-?\d(?:[.,]\d+)?e[+-]\d\d?$/i;
/** Past this, an exponent is what Excel leaves of a barcode. */
const LARGEST_IN_EXPONENT_FORM = 1e11;
const CURRENCY_CODES = new Map([
  ['€', 'EUR'],
  ['£', 'GBP'],
  ['US$', 'USD'],
  ['円', 'JPY'],
]);
const WITHOUT_DOLLAR_SIGN = ['EUR', 'GBP', 'JPY'];

export function readAmount(cell: Cell, decimalMark: DecimalMark): number | null {
  if (typeof cell === 'number') return cell;
  if (PLAIN.test(cell)) return Number(cell) || 0;
  if (EXPONENT.test(cell)) {
    const value = Number(cell.replace(',', '.'));
    return Math.abs(value) < LARGEST_IN_EXPONENT_FORM ? value : null;
  }
  const typed = readNumber(cell, { tag: 'en', decimalMark });
  return typed && typed.digits <= LIMITS.numberDigits ? typed.value : null;
}

/** The decimal mark that a cell gives away: 12,50 and 1.234.567 both tell of a comma. */
export function markShownBy(text: string): DecimalMark | undefined {
  const [first, ...later] = (text.match(/[.,](?=[\d-])/g) ?? []) as DecimalMark[];
  const last = later.pop();
  if (!last) return first;
  if (last !== first) return last;
  return last === '.' ? ',' : '.';
}

/** The code of the currency beside an amount, its sign where several share it, or else ''. */
export function currencyOf(cell: Cell): string {
  if (typeof cell === 'number' || PLAIN.test(cell) || EXPONENT.test(cell)) return '';
  const sign = cell
    .normalize('NFKC')
    .replace(/[^\p{L}\p{Sc}]/gu, '')
    .toUpperCase();
  return CURRENCY_CODES.get(sign) ?? sign;
}

/** The currency in a name such as "Price (€)" or "Price in EUR", or else ''. */
export function currencyNamedBy(name: string): string {
  return currencyOf(/[€£]|(?:US)?\$|\b(?:USD|EUR|GBP)\b/.exec(name)?.[0] ?? '');
}

/** Whether amounts with this code or sign are surely not the field's. A shared sign may be its own. */
export function isForeignTo(
  { name, currency }: Pick<FieldDef, 'name' | 'currency'>,
  sign: string,
): boolean {
  if (!currency || sign === currency || sign === currencyNamedBy(name)) return false;
  return sign === '$' ? WITHOUT_DOLLAR_SIGN.includes(currency) : isCurrencyCode(sign);
}

/** Leading zeros, a plus or a barcode's length: as a number it would lose something. */
export function isCode(cell: Cell): boolean {
  return /^(?:#?0\d|\+|\d{11})/.test(String(cell));
}
