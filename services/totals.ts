// Counts and sums for the items that a query matches, from the sort keys alone.
import { sumOf } from '@/catalog/amounts';
import { rulesOf } from '@/catalog/fields';
import type { FieldDef } from '@/catalog/types';
import { readAmounts } from '@/db/amounts';
import { withSql } from '@/db/connection';
import { readValues } from '@/db/items';
import { runQuery, type ItemQuery } from '@/db/query';

export interface Totals {
  count: number;
  /** In the collection, matched or not. */
  total: number;
  /** `sum` is an exact decimal. */
  amounts: { field: FieldDef; sum: string; lacking: number }[];
  choices: { field: FieldDef; options: { option: string; count: number }[]; lacking: number }[];
}

export function computeTotals(query: ItemQuery): Promise<Totals> {
  return withSql(async (sql) => {
    const { seqs, total, lastSeq } = await runQuery(sql, query);
    const { fields } = query.template;
    const totals: Totals = { count: seqs.length, total, amounts: [], choices: [] };
    for (const field of fields) {
      if (field.isMoney) {
        const { sum, holders } = sumOf(await readAmounts(sql, fields, field, lastSeq), seqs);
        totals.amounts.push({ field, sum, lacking: seqs.length - holders });
      } else if (rulesOf(field).settings === 'options') {
        const held = (await readValues(sql, field, seqs)).filter(Boolean) as string[][];
        const options = field.options.map((option) => ({
          option,
          count: held.filter((chosen) => chosen.includes(option)).length,
        }));
        totals.choices.push({ field, options, lacking: seqs.length - held.length });
      }
    }
    return totals;
  });
}
