// A column has one number style and one date order, taken from its own cells.
import { maxBy } from 'es-toolkit';

import { showDate } from '../values/calendar';
import { plainNumber } from '../values/numbers';
import { currencyOf, markShownBy, readAmount, type DecimalMark } from './amounts';
import { dependsOnOrder, readDate, type DateOrder } from './dates';
import { inTurns } from './inTurns';
import type { Context } from './readColumn';
import type { Column } from './table';

export interface Style {
  decimalMark: DecimalMark;
  dateOrder: DateOrder;
  /** The one that most of its amounts are in. */
  currency: string;
}

/** A cell that reads two ways, where the rest of its column does not settle which. */
export interface Question {
  cell: string;
  answers: { label: string; style: Partial<Style> }[];
}

export interface Finding {
  style: Partial<Style>;
  question?: Question;
}

export const PLAIN_STYLE: Style = { decimalMark: '.', dateOrder: 'dayFirst', currency: '' };

const THREE_DIGITS_AFTER_MARK = /[.,，．][\d０-９]{3}/;

export async function findNumberStyle(column: Column, context: Context): Promise<Finding> {
  const { locale, job } = context;
  const marks = new Set<DecimalMark | undefined>();
  const currencies = new Map<string, number>();
  let unsure: string | undefined;
  await inTurns(column.distinct, job, (cell, at) => {
    const amount = readAmount(cell, '.');
    if (amount === null) return;
    if (typeof cell === 'string') {
      if (THREE_DIGITS_AFTER_MARK.test(cell) && amount !== readAmount(cell, ',')) unsure ??= cell;
      else marks.add(markShownBy(cell));
    }
    const currency = currencyOf(cell);
    // Bare amounts are in the device's currency, so one price in yen does not make yen of them.
    if (currency || (context.currency && amount))
      currencies.set(currency, (currencies.get(currency) ?? 0) + column.counts[at]!);
  });
  const [currency = ''] = maxBy([...currencies], ([mark, count]) => count + (mark ? 0.5 : 0)) ?? [];
  const style: Partial<Style> = { currency, decimalMark: marks.has(',') ? ',' : '.' };
  const cell = unsure;
  if (!cell || marks.has(',') !== marks.has('.')) return { style };

  const answers = (['.', ','] as const).map((decimalMark) => {
    const amount = readAmount(cell, decimalMark) ?? 0;
    const kind = cell.includes(decimalMark) ? 'decimals' : 'thousands';
    const digits = plainNumber(amount).replace('.', locale.decimalMark);
    return { label: `${digits} (${kind})`, style: { decimalMark } };
  });
  return { style, question: { cell, answers } };
}

const ORDERS = ['dayFirst', 'monthFirst'] as const;

export async function findDateOrder(
  { distinct }: Column,
  { locale, job }: Context,
): Promise<Finding> {
  const votes = { dayFirst: 0, monthFirst: 0 };
  let unsure: string | undefined;
  await inTurns(distinct, job, (cell) => {
    if (typeof cell !== 'string' || !dependsOnOrder(cell)) return;
    const [dayFirst, monthFirst] = [readDate(cell, 'dayFirst'), readDate(cell, 'monthFirst')];
    if (dayFirst === monthFirst) return;
    if (dayFirst && monthFirst) unsure ??= cell;
    else votes[dayFirst ? 'dayFirst' : 'monthFirst']++;
  });
  const style = { dateOrder: maxBy(ORDERS, (order) => votes[order]) };
  const cell = unsure;
  if (!cell || !votes.dayFirst !== !votes.monthFirst) return { style };

  const answers = ORDERS.map((dateOrder) => ({
    label: showDate(readDate(cell, dateOrder)!, locale),
    style: { dateOrder },
  }));
  return { style, question: { cell, answers } };
}
