// Counts and sums for the items that a query matches, from the sort keys alone.
import { rulesOf } from '@/catalog/fields';
import { optionMark } from '@/catalog/fields/choices';
import type { SortKey } from '@/catalog/fields/rules';
import { fromUnits, toUnits } from '@/catalog/numbers';
import { membership } from '@/catalog/ranking';
import type { FieldDef } from '@/catalog/types';
import { withSql } from '@/db/connection';
import { readKeys } from '@/db/matches';
import { runQuery, type ItemQuery } from '@/db/query';

export interface Totals {
  count: number;
  /** In the collection, matched or not. */
  total: number;
  /** `sum` is an exact decimal. */
  amounts: { field: FieldDef; sum: string; lacking: number }[];
  choices: { field: FieldDef; options: { option: string; count: number }[]; lacking: number }[];
}

function countMatched(holders: [SortKey, ...number[]], isMatched: Uint8Array): number {
  let count = 0;
  for (let at = 1; at < holders.length; at++) count += isMatched[holders[at] as number] ?? 0;
  return count;
}

export function computeTotals(query: ItemQuery): Promise<Totals> {
  return withSql(async (sql) => {
    const { seqs: rows, total } = await runQuery(sql, query);
    const isMatched = membership(
      rows,
      rows.reduce((last, seq) => Math.max(last, seq), 0),
    );
    const totals: Totals = { count: rows.length, total, amounts: [], choices: [] };
    const sumOf = (counts: [SortKey, number][]) =>
      counts.reduce((sum, [, count]) => sum + count, 0);

    for (const field of query.template.fields) {
      const { settings } = rulesOf(field);
      const isAmount = field.isMoney;
      if (!isAmount && settings !== 'options') continue;
      const counts = (await readKeys(sql, field)).map((holders): [SortKey, number] => [
        holders[0],
        countMatched(holders, isMatched),
      ]);
      const lacking = rows.length - sumOf(counts);
      if (isAmount) {
        const units = counts.reduce(
          (sum, [key, count]) => sum + toUnits(Number(key), field.decimals) * BigInt(count),
          0n,
        );
        totals.amounts.push({ field, sum: fromUnits(units, field.decimals), lacking });
      } else {
        const options = field.options.map((option) => {
          const mark = optionMark(option, field);
          return { option, count: sumOf(counts.filter(([key]) => String(key).includes(mark))) };
        });
        totals.choices.push({ field, options, lacking });
      }
    }
    return totals;
  });
}
