// Exact sums of a money field over any rows. An amount is per copy.
import { derivedFromList, emptyList, type KeyList } from '../index/keyList';
import { ranksOf } from '../index/ranking';
import { fromUnits, toUnits } from '../values/numbers';
import type { FieldDef } from '../types';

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

// Rows hold 32-bit units, of which a double adds up millions without error. Two values are marks.
const NO_AMOUNT = -(2 ** 31);
const TOO_LARGE = NO_AMOUNT + 1;
const NO_NUMBERS = emptyList();

const placesOf = (numbers: Numbers | undefined) => numbers?.field.decimals ?? 0;

function scaleRows({ money, quantity, lastRow }: Amounts): Int32Array {
  const [moneyScale, copyScale] = [10 ** placesOf(money), 10 ** placesOf(quantity)];
  const [{ round }, least, most] = [Math, TOO_LARGE, -TOO_LARGE];
  const units = new Int32Array(lastRow + 1).fill(money ? NO_AMOUNT : copyScale);
  if (money) {
    const { keys, sizes, rows } = money.list;
    for (let key = 0, at = 0, count = keys.length; key < count; key++) {
      const scaled = round((keys[key] as number) * moneyScale) * copyScale;
      const each = scaled > least && scaled < most ? scaled : least;
      for (const end = at + sizes[key]!; at < end; at++) units[rows[at]!] = each;
    }
  }
  if (quantity) {
    const { keys, sizes, rows } = quantity.list;
    for (let key = 0, at = 0, count = keys.length; key < count; key++) {
      const copies = round((keys[key] as number) * copyScale);
      for (const end = at + sizes[key]!; at < end; at++) {
        const row = rows[at]!;
        const each = units[row]!;
        if (each <= least) continue;
        const all = (each / copyScale) * copies;
        units[row] = all > least && all < most ? all : least;
      }
    }
  }
  return units;
}

const memoryOf = derivedFromList(() =>
  derivedFromList(() => ({ places: -1, units: new Int32Array(0) as Int32Array })),
);

/** By row: the amount times the copies, in units. */
function unitsByRow(amounts: Amounts): Int32Array {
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
  let shown = units;
  let places = decimals;
  for (; places > placesOf(money) && shown % 10n === 0n; places--) shown /= 10n;
  return { units, decimals, sum: fromUnits(shown, places), holders };
}

export function sumOf(amounts: Amounts, rows: ArrayLike<number>): Sum {
  const { money, quantity, lastRow } = amounts;
  const byRow = unitsByRow(amounts);
  const tooLarge = TOO_LARGE;
  let large = 0n;
  let small = 0;
  let holders = rows.length;
  for (let at = 0, count = holders; at < count; at++) {
    const part = byRow[rows[at]!]!;
    if (part > tooLarge) small += part;
    else if (part < tooLarge) holders--;
    else large += exactUnits(money, rows[at]!, lastRow) * exactUnits(quantity, rows[at]!, lastRow);
  }
  return sumFrom(amounts, large + BigInt(small), holders);
}

/** Value less paid, over the rows that have both. */
export function gainOf(value: Amounts, paid: Amounts, rows: ArrayLike<number>): Sum {
  const [values, prices, none] = [unitsByRow(value), unitsByRow(paid), NO_AMOUNT];
  const room = new Int32Array(rows.length);
  let holders = 0;
  for (let at = 0, count = rows.length; at < count; at++) {
    const row = rows[at]!;
    if (values[row] !== none && prices[row] !== none) room[holders++] = row;
  }
  const finer = placesOf(value.money) > placesOf(paid.money) ? value : paid;
  const unitsOf = (amounts: Amounts) =>
    sumOf(amounts, room.subarray(0, holders)).units *
    BigInt(10 ** (placesOf(finer.money) - placesOf(amounts.money)));
  return sumFrom(finer, unitsOf(value) - unitsOf(paid), holders);
}
