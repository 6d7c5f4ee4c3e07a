// Exact sums of a money field over any rows. An amount is per copy.
import { fromUnits, toUnits } from './numbers';
import type { FieldDef } from './types';

/** A number field's values, by row. */
export interface Numbers {
  field: FieldDef;
  /** By row: 0 for no value, or else one more than the value's place in `values`. */
  ranks: Int32Array;
  values: number[];
}

export interface Amounts {
  /** Without one, each copy counts as 1. */
  money?: Numbers;
  /** Where it is empty, an item is one copy. */
  quantity?: Numbers;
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

export function sumOf({ money, quantity }: Amounts, rows: ArrayLike<number>): Sum {
  const [moneyDecimals, copyDecimals] = [money?.field.decimals ?? 0, quantity?.field.decimals ?? 0];
  const [moneyScale, copyScale] = [10 ** moneyDecimals, 10 ** copyDecimals];
  const [{ round }, amountRanks, copyRanks] = [Math, money?.ranks, quantity?.ranks];
  let [units, pending, holders] = [0n, 0, 0];
  for (let at = 0, count = rows.length; at < count; at++) {
    const rank = amountRanks ? amountRanks[rows[at]!] : -1;
    if (!rank) continue;
    holders++;
    const amount = money ? money.values[rank - 1]! : 1;
    const copyRank = copyRanks ? copyRanks[rows[at]!] : 0;
    const copies = copyRank ? quantity!.values[copyRank - 1]! : 1;
    const part = round(amount * moneyScale) * (copyRank ? round(copies * copyScale) : copyScale);
    const next = pending + part;
    if (next < EXACT_BELOW && next > -EXACT_BELOW) pending = next;
    else units += toUnits(amount, moneyDecimals) * toUnits(copies, copyDecimals);
  }
  units += BigInt(pending);
  const decimals = moneyDecimals + copyDecimals;
  return { units, decimals, sum: fromUnits(units, decimals), holders };
}
