// Numbers and currencies as spreadsheets spell them.
import { LIMITS } from '@/constants/limits';

import { CURRENCY_MARK, canMean, currenciesMeantBy, currencyNameOf } from '../values/currencies';
import { fromUnits, readNumber, toUnits } from '../values/numbers';
import type { Locale } from '../types';
import type { Cell } from './cells';

export type DecimalMark = '.' | ',';

const PLAIN = /^-?\d{1,15}(?:\.\d\d?)?$/;
const EXPONENT = /^-?\d(?:[.,]\d+)?e[+-]\d\d?$/i;
/** Past this, an exponent is what Excel leaves of a barcode. */
const LARGEST_IN_EXPONENT_FORM = 1e11;
const RUINED_BARCODE = /^\d(?:[.,]\d+)?e\+1\d$|^\d{6,7}0{6}$/i;
const MARK_IN_NAME = new RegExp(`(?:^|[\\s([])(${CURRENCY_MARK})[)\\]]?$`, 'u');
/** More decimals than a price has. */
const CALCULATED = /[.,，．][\d０-９]{4}/;

export function readAmount(cell: Cell, decimalMark: DecimalMark): number | null {
  if (typeof cell !== 'string') return typeof cell === 'number' ? cell : cell.value;
  if (PLAIN.test(cell)) return Number(cell) || 0;
  if (EXPONENT.test(cell)) {
    const value = Number(cell.replace(',', '.'));
    return Math.abs(value) < LARGEST_IN_EXPONENT_FORM ? value : null;
  }
  const typed = readNumber(cell, { tag: 'en', decimalMark });
  return typed && (typed.digits <= LIMITS.numberDigits || isInexact(cell)) ? typed.value : null;
}

/** Its last decimals are left over from arithmetic. */
export function isInexact(cell: Cell): boolean {
  return typeof cell === 'object' ? cell.isInexact : CALCULATED.test(String(cell));
}

/** Halves go away from zero, as in a spreadsheet. */
export function rounded(value: number, decimals: number): number {
  if (Number.isInteger(value) || decimals > LIMITS.numberDigits) return value;
  return Number(fromUnits(toUnits(value, decimals), decimals)) || 0;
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
  if (typeof cell === 'number' || (typeof cell === 'string' && PLAIN.test(cell))) return '';
  const marks =
    typeof cell === 'string'
      ? readNumber(cell, { tag: 'en', decimalMark: '.' })?.marks
      : [cell.mark];
  // Of "$5 CAD", the code says more.
  const mark = marks?.at(-1);
  return mark ? currencyNameOf(mark) : '';
}

/** The currency in a name such as "Price (€)" or "Price in EUR", or else ''. */
export function currencyNamedBy(name: string): string {
  const mark = MARK_IN_NAME.exec(name)?.[1];
  return mark ? currencyNameOf(mark) : '';
}

/** A shared sign is the device's own currency if it can be, and otherwise its best known. */
export function currencyMeantBy(
  mark: string,
  { currency, locale }: { currency: string | null; locale: Locale },
): string | null {
  if (!mark || (currency && canMean(mark, currency, locale))) return currency;
  const [first = null, other] = currenciesMeantBy(mark);
  // No krona or rupee is much likelier than the next.
  return other && !/\p{Sc}/u.test(mark) ? null : first;
}

/** Leading zeros, a plus or a barcode's length: as a number it would lose something. */
export function isCode(cell: Cell): boolean {
  return /^(?:#?0\d|\+|\d{11})/.test(String(cell));
}

/** 8.89698E+11, or the same written out again. */
export const isRuinedBarcode = (cell: Cell): boolean => RUINED_BARCODE.test(String(cell));
