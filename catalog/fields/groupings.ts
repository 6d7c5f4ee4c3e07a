// The ways of dividing a sorted list under headings, from which each type chooses.
import { memoize } from 'es-toolkit';

import { decimalsOf, editableNumber, plainNumber, showAmount } from '../values/numbers';
import type { FieldDef } from '../types';
import type { Grouping, SortKey, Spread } from './rules';

const MOST_VALUE_GROUPS = 5_000;
const MOST_MONTHS = 36;
/** How many bands most of a field's numbers should fall into. */
const BANDS = 12;

export const byValue = (): Grouping => ({});

function initialOf(key: SortKey): string {
  return (key as string) < 'a' ? '#' : String.fromCodePoint((key as string).codePointAt(0)!);
}

export const byLetter = (): Grouping => ({
  bandOf: initialOf,
  label: (key) => initialOf(key).toUpperCase(),
});

/** Titles go by letter, and other text by value where it repeats. */
export function byValueOrLetter({ keys, holders }: Spread, { role }: FieldDef): Grouping {
  const repeats = role === 'series' || keys.length <= Math.max(BANDS, holders / 2);
  return repeats && role !== 'title' && keys.length <= MOST_VALUE_GROUPS ? byValue() : byLetter();
}

const monthFormat = memoize(
  (tag: string) =>
    new Intl.DateTimeFormat(tag, { month: 'long', year: 'numeric', timeZone: 'UTC' }),
);

/** By month, or by year once there would be too many. `dateOf` starts with YYYY-MM. */
export function byPeriod(
  { keys, locale, isBroad }: Spread,
  dateOf: (key: SortKey) => string,
): Grouping {
  const yearOf = (key: SortKey) => dateOf(key).slice(0, 4);
  const monthOf = (key: SortKey) => dateOf(key).slice(0, 7);
  const monthCount = (key: SortKey) => Number(yearOf(key)) * 12 + Number(monthOf(key).slice(5));
  if (isBroad || monthCount(keys[keys.length - 1]!) - monthCount(keys[0]!) >= MOST_MONTHS) {
    return { bandOf: yearOf, label: yearOf };
  }
  return {
    bandOf: monthOf,
    label: (key) => monthFormat(locale.tag).format(new Date(`${monthOf(key)}-15T12:00:00Z`)),
  };
}

/** Of 1, 2, 5, 10, 20 and so on: the last at or below the amount, and the first above it. */
function roundAmountsAround(amount: number): [number, number] {
  const [lead = '', power] = amount.toExponential().split('e');
  const steps = [1, 2, 5, 10];
  const above = steps.findIndex((step) => step > Number(lead));
  return [Number(`${steps[above - 1]}e${power}`), Number(`${steps[above]}e${power}`)];
}

/** Prices spread by factors, so their bands widen. Other numbers get bands of one width. */
export function inRoundBands({ keys, locale }: Spread, field: FieldDef): Grouping {
  if (!field.isMoney && keys.length <= BANDS) return byValue();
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
      return below - from === 1 ? show(from) : `${show(from)} – ${show(below - 1)}`;
    },
  };
}
