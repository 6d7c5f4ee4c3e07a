// Counts, sums and charts for the items that a query matches.
import type { Amounts } from '@/catalog/totals/amounts';
import {
  barsByOption,
  firstBreakdownField,
  highestRows,
  inReadingOrder,
  listedOf,
  purchaseDateField,
  type Bar,
  type Chart,
  type Measure,
} from '@/catalog/totals/charts';
import { rulesOf } from '@/catalog/fields';
import { activeFilters, type Filter } from '@/catalog/finding/filters';
import type { Figures } from '@/catalog/totals/totals';
import type { FieldDef } from '@/catalog/types';
import { readWorth } from '@/db/amounts';
import { withSql, type Sql } from '@/db/connection';
import { readRows, type ItemRow } from '@/db/items';
import { runQuery, type ItemQuery } from '@/db/query';
import { readBars, readFigures, readMoney, readOverlap } from '@/db/totals';

const MOST_VALUABLE = 5;

export interface Totals extends Figures {
  /** In the collection, matched or not. */
  total: number;
  /** Null for a template without fields. */
  breakdown: Chart | null;
  /** What was paid in each year. Null without a date field or a price. */
  spending: Chart | null;
  /** Each choices field, by option. */
  choices: Chart[];
  /** By Value, or else Paid, for one copy. */
  highest: { field: FieldDef; rows: ItemRow[] } | null;
}

async function readTotals(sql: Sql, query: ItemQuery, breakdownId?: string): Promise<Totals> {
  const { fields } = query.template;
  const result = await runQuery(sql, query);
  const { seqs, total, lastSeq } = result;
  const listed = listedOf(seqs, total, lastSeq);
  const money = await readMoney(sql, fields, fields, lastSeq);
  const figures = await readFigures(sql, fields, money, result);

  const measureOf = (amounts: Amounts | null | undefined): Measure => {
    const whole = figures.money.find(({ field }) => field === amounts?.money?.field);
    return amounts && whole?.holders ? { amounts, whole } : null;
  };
  const worth = measureOf(await readWorth(sql, fields, lastSeq));
  const paid = measureOf(money.find((amounts) => amounts.money!.field.role === 'paid'));
  const chartOf = async (field: FieldDef, measure: Measure): Promise<Chart> => ({
    field,
    money: measure?.amounts.money!.field,
    bars: inReadingOrder(await readBars(sql, query, field, listed, measure), field),
  });

  const choices: Chart[] = [];
  for (const field of fields) {
    if (rulesOf(field).filter !== 'choices' || field.role === 'series') continue;
    const chart = await chartOf(field, worth);
    choices.push({ ...chart, bars: barsByOption(chart.bars, field, worth) });
  }
  const dividing = fields.find(({ id }) => id === breakdownId) ?? firstBreakdownField(fields);
  const date = purchaseDateField(fields);
  const ranked = worth?.amounts.money;
  const rows = ranked && (await readRows(sql, highestRows(ranked.list, listed, MOST_VALUABLE)));
  return {
    ...figures,
    total,
    breakdown: dividing ? await chartOf(dividing, worth) : null,
    spending: date && paid ? await chartOf(date, paid) : null,
    choices,
    highest: rows ? { field: ranked.field, rows: rows.filter((row) => row !== null) } : null,
  };
}

/** `breakdownId` names the field to break them down by, which is Series unless given. */
export function computeTotals(query: ItemQuery, breakdownId?: string): Promise<Totals> {
  return withSql((sql) => readTotals(sql, query, breakdownId));
}

/** What to put in the place of the field's filter, so that the list shows just the bar's items. */
export async function filterForBar(
  query: ItemQuery,
  field: FieldDef,
  bar: Pick<Bar, 'label' | 'filter'>,
): Promise<Filter> {
  const [standing] = activeFilters(query.filters, [field]);
  // No filter tells one item without a value from another.
  if (!standing || !['groups', 'choices'].includes(bar.filter.kind)) return bar.filter;
  return withSql((sql) => readOverlap(sql, query, field, standing.filter, bar));
}
