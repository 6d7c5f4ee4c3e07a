// The ways of dividing a sorted list under headings, from which each type chooses.
import dayjs from 'dayjs';
import { isEqual, memoize } from 'es-toolkit';

import { initialOf, orderKey } from '../order/textKeys';
import { decimalsOf, editableNumber, plainNumber, showAmount } from '../values/numbers';
import type { FieldDef, Locale } from '../types';
import type { Grouping, SortKey, Spread } from './rules';

const MOST_VALUE_GROUPS = 5_000;
const MOST_MONTHS = 36;
/** How many bands most of a field's numbers should fall into. */
const BANDS = 12;

const byText = (): Grouping => ({
  filter: (_key, label) => ({ kind: 'values', values: [label] }),
});

export function byLetter({ locale }: Pick<Spread, 'locale'>): Grouping {
  const letterOf = (key: SortKey) => initialOf(key as string, locale);
  return {
    bandOf: letterOf,
    label: letterOf,
    renamed: (letter) => letterOf(orderKey(letter, locale)),
  };
}

/** Titles go by letter, and other text by value where it repeats. */
export function byValueOrLetter(spread: Spread, { role }: FieldDef): Grouping {
  const { keys, holders, isByLetter } = spread;
  const repeats = role === 'series' || keys.length <= Math.max(BANDS, holders / 2);
  const isByValue = repeats && !isByLetter && role !== 'title' && keys.length <= MOST_VALUE_GROUPS;
  return isByValue ? byText() : byLetter(spread);
}

export function byNumber(show: (value: number) => string): Grouping {
  return {
    isByValue: true,
    label: (key) => show(Number(key)),
    filter: (key) => ({ kind: 'numberRange', from: Number(key), to: Number(key) }),
  };
}

// The bands are Gregorian months, whichever calendar the locale prefers.
const monthFormat = memoize(
  (tag: string) =>
    new Intl.DateTimeFormat(tag, {
      month: 'long',
      year: 'numeric',
      calendar: 'gregory',
      timeZone: 'UTC',
    }),
);

/** A period is YYYY or YYYY-MM. */
function showPeriod(period: string, { tag }: Locale): string {
  return period.length > 4 ? monthFormat(tag).format(new Date(`${period}-15T12:00:00Z`)) : period;
}

function daysOf(period: string): { from: string; to: string } {
  if (period.length === 4) return { from: `${period}-01-01`, to: `${period}-12-31` };
  return { from: `${period}-01`, to: `${period}-${dayjs(`${period}-15`).daysInMonth()}` };
}

/** The name of the year or month that these days are, if they are one. */
export function periodSpanning(
  { from = '', to }: { from?: string; to?: string },
  locale: Locale,
): string | undefined {
  const period = [from.slice(0, 4), from.slice(0, 7)].find((one) =>
    isEqual(daysOf(one), { from, to }),
  );
  return period && showPeriod(period, locale);
}

/** By month, or by year once there would be too many. `dateOf` starts with YYYY-MM. */
export function byPeriod(
  { keys, locale, isBroad }: Spread,
  dateOf: (key: SortKey) => string,
): Grouping {
  const monthCount = (key: SortKey) =>
    Number(dateOf(key).slice(0, 4)) * 12 + Number(dateOf(key).slice(5, 7));
  const isByYear = isBroad || monthCount(keys.at(-1)!) - monthCount(keys[0]!) >= MOST_MONTHS;
  const periodOf = (key: SortKey) => dateOf(key).slice(0, isByYear ? 4 : 7);
  return {
    bandOf: periodOf,
    label: (key) => showPeriod(periodOf(key), locale),
    filter: (key) => ({ kind: 'dateRange', ...daysOf(periodOf(key)) }),
  };
}

/** Of 1, 2, 5, 10, 20 and so on: the last at or below the amount, and the first above it. */
function roundAmountsAround(amount: number): [number, number] {
  const [lead = '', power] = amount.toExponential().split('e');
  const steps = [1, 2, 5, 10];
  const above = steps.findIndex((step) => step > Number(lead));
  return [Number(`${steps[above - 1]}e${power}`), Number(`${steps[above]}e${power}`)];
}

/** A bare number beside a count says nothing. Money has its sign, and the sum that names it. */
function headingOf(numbers: string[], { role, name, isMoney }: FieldDef): string {
  if (role === 'boxNumber') return numbers.map((number) => `#${number}`).join(' – ');
  const range = numbers.join(' – ');
  return isMoney ? range : `${role === 'quantity' ? 'Qty' : name} ${range}`;
}

/** Prices spread by factors, so their bands widen. Other numbers get bands of one width. */
export function inRoundBands({ keys, locale }: Spread, field: FieldDef): Grouping {
  if (!field.isMoney && keys.length <= BANDS)
    return byNumber((value) => headingOf([editableNumber(value, 0, locale)], field));
  const decimals = Math.max(field.decimals, decimalsOf(field.step), decimalsOf(field.min));
  const scale = 10 ** decimals;
  const inUnits = (key: SortKey | undefined) => Math.round(Number(key) * scale);
  const show = (units: number) =>
    field.isMoney
      ? showAmount(plainNumber(units / scale), field, locale)
      : editableNumber(units / scale, 0, locale);
  // The middle half decides the width, so that one stray number does not flatten the rest.
  const middle = inUnits(keys[(keys.length * 3) >> 2]) - inUnits(keys[keys.length >> 2]);
  const [, width] = roundAmountsAround(Math.max(1, (2 * middle) / BANDS));

  function bandAround(key: SortKey): [from: number, below: number] {
    const units = inUnits(key);
    if (!field.isMoney) {
      const from = Math.floor(units / width) * width;
      return [from, from + width];
    }
    if (units < 0) return [-Infinity, 0];
    return units < scale ? [0, scale] : roundAmountsAround(units);
  }

  return {
    bandOf: (key) => bandAround(key)[0],
    label(key) {
      const [from, below] = bandAround(key);
      if (from === -Infinity) return 'Below 0';
      return headingOf((below - from === 1 ? [from] : [from, below - 1]).map(show), field);
    },
    filter(key) {
      const [from, below] = bandAround(key);
      const to = (below - 1) / scale;
      return { kind: 'numberRange', ...(from > -Infinity && { from: from / scale }), to };
    },
  };
}
