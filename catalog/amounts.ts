// Exact sums of a money field over any rows. An amount is per copy.
import { derivedFromList, emptyList, startsOf, type KeyList } from './index/keyList';
import { ranksOf } from './index/ranking';
import { fromUnits, toUnits } from './numbers';
import type { FieldDef } from './types';

/** A number field with its index. */
export interface Numbers {
  field: FieldDef;
  list: KeyList;
}

export interface Amounts {
  /** Without one, each copy counts as 1. */
  money?: Numbers;
  /** Where it is empty, an item is one copy. */
  quantity?: Numbers;
  /** No row number is higher. */
  lastRow: number;
}

export interface Sum {
  /** In the smallest unit, such as cents. */
  units: bigint;
  decimals: number;
  /** The same as a plain decimal. */
  sum: string;
  /** How many of the rows have an amount. */
  holders: number;
}

/** Below this a double holds every whole number, and a value scales to its units without error. */
const EXACT_BELOW = 1e14;
const NO_NUMBERS = emptyList();

const placesOf = (numbers: Numbers | undefined) => numbers?.field.decimals ?? 0;

function scaleRows({ money, quantity, lastRow }: Amounts): Float64Array {
  const [moneyScale, copyScale] = [10 ** placesOf(money), 10 ** placesOf(quantity)];
  const units = new Float64Array(lastRow + 1).fill(money ? NaN : copyScale);
  for (const numbers of [money, quantity]) {
    if (!numbers) continue;
    const [{ keys, rows }, starts, { round }] = [numbers.list, startsOf(numbers.list), Math];
    for (let key = 0, at = 0, count = keys.length; key < count; key++) {
      const end = starts[key + 1]!;
      if (numbers === money) {
        const each = round((keys[key] as number) * moneyScale) * copyScale;
        while (at < end) units[rows[at++]!] = each;
      } else {
        const copies = round((keys[key] as number) * copyScale);
        for (; at < end; at++) units[rows[at]!] = round(units[rows[at]!]! / copyScale) * copies;
      }
    }
  }
  return units;
}

const memoryOf = derivedFromList(() =>
  derivedFromList(() => ({ places: -1, units: new Float64Array(0) as Float64Array })),
);

/** By row: the amount times the copies, in units, or NaN. It is rounded past `EXACT_BELOW`. */
export function unitsByRow(amounts: Amounts): Float64Array {
  const { money, quantity, lastRow } = amounts;
  const memory = memoryOf(money?.list ?? NO_NUMBERS)(quantity?.list ?? NO_NUMBERS);
  const places = placesOf(money) * 100 + placesOf(quantity);
  if (memory.places !== places || memory.units.length <= lastRow) {
    Object.assign(memory, { places, units: scaleRows(amounts) });
  }
  return memory.units;
}

function exactUnits(numbers: Numbers | undefined, row: number, lastRow: number): bigint {
  const value = numbers?.list.keys[ranksOf(numbers.list, lastRow)[row]! - 1] ?? 1;
  return toUnits(value as number, placesOf(numbers));
}

/** A sum of units. It shows no more decimals than the money has, unless a part of a copy needs them. */
export function sumFrom({ money, quantity }: Amounts, units: bigint, holders: number): Sum {
  const decimals = placesOf(money) + placesOf(quantity);
  let [shown, places] = [units, decimals];
  for (; places > placesOf(money) && shown % 10n === 0n; places--) shown /= 10n;
  return { units, decimals, sum: fromUnits(shown, places), holders };
}

export function sumOf(amounts: Amounts, rows: ArrayLike<number>): Sum {
  const { money, quantity, lastRow } = amounts;
  const [byRow, most, least] = [unitsByRow(amounts), EXACT_BELOW, -EXACT_BELOW];
  let large = 0n;
  let small = 0;
  let holders = rows.length;
  for (let at = 0, count = holders; at < count; at++) {
    const part = byRow[rows[at]!]!;
    const next = small + part;
    if (next < most && next > least) small = next;
    else if (part !== part) holders--;
    else large += exactUnits(money, rows[at]!, lastRow) * exactUnits(quantity, rows[at]!, lastRow);
  }
  return sumFrom(amounts, large + BigInt(small), holders);
}

/** Value less paid, over the rows that have both. */
export function gainOf(value: Amounts, paid: Amounts, rows: ArrayLike<number>): Sum {
  const [values, prices] = [unitsByRow(value), unitsByRow(paid)];
  const room = new Int32Array(rows.length);
  let holders = 0;
  for (let at = 0, count = rows.length; at < count; at++) {
    const row = rows[at]!;
    const both = values[row]! + prices[row]!;
    if (both === both) room[holders++] = row;
  }
  const finer = placesOf(value.money) > placesOf(paid.money) ? value : paid;
  const unitsOf = (amounts: Amounts) =>
    sumOf(amounts, room.subarray(0, holders)).units *
    BigInt(10 ** (placesOf(finer.money) - placesOf(amounts.money)));
  return sumFrom(finer, unitsOf(value) - unitsOf(paid), holders);
}
