// Counts, sums and charts for the items that a query matches.
import { hasOptions } from '@/catalog/fields/traits';
import { ownedAmong } from '@/catalog/order/groupFacts';
import { fieldWithRole } from '@/catalog/template/roles';
import {
  CHART_ROLES,
  barsByOption,
  firstBreakdownField,
  highestRows,
  inReadingOrder,
  listedOf,
  withEmptyYears,
  type Chart,
  type Measure,
} from '@/catalog/totals/charts';
import type { Figures } from '@/catalog/totals/totals';
import type { FieldDef, Role } from '@/catalog/types';
import { withSql, type Sql } from '@/db/connection';
import { readRows, type ItemRow } from '@/db/items';
import { runQuery, type ItemQuery } from '@/db/query';
import { readBars, readFigures, readMoney } from '@/db/totals';

const MOST_VALUABLE = 5;

export interface Totals extends Figures {
  /** In the collection, matched or not. */
  total: number;
  /** The typed words that were left out of the search. */
  setAside: string[];
  /** How many of a wishlist's or a checklist's items are owned. Null in other collections. */
  ownedCount: number | null;
  /** Null for a template without fields. */
  breakdown: Chart | null;
  /** What was paid in each year, or what sales fetched. Null without such amounts and their dates. */
  years: Chart | null;
  /** By option. */
  condition: Chart | null;
  /** By the amount for one copy. */
  highest: { field: FieldDef; rows: ItemRow[] } | null;
}

async function readTotals(sql: Sql, query: ItemQuery, breakdownId?: string): Promise<Totals> {
  const { fields, collection } = query.template;
  const roles = CHART_ROLES[collection.kind];
  const result = await runQuery(sql, query);
  const listed = listedOf(result);
  const money = await readMoney(sql, fields, fields, result.lastSeq);
  const figures = await readFigures(sql, fields, money, result, collection.kind);

  /** Null unless a listed item has such an amount. */
  function measureOf(role: Role | undefined): Measure {
    const whole = figures.money.find(({ field, holders }) => field.role === role && holders);
    const amounts = whole && money.find((one) => one.money!.field === whole.field);
    return amounts ? { amounts, whole } : null;
  }
  async function chartOf(field: FieldDef | undefined, measure: Measure): Promise<Chart | null> {
    if (!field) return null;
    const bars = await readBars(sql, query, field, listed, measure);
    const isByOption = hasOptions(field) && field.role !== 'series';
    return {
      field,
      money: measure?.amounts.money!.field,
      bars: isByOption ? barsByOption(bars, field, measure) : inReadingOrder(bars, field),
    };
  }

  const worth = roles.worth.map(measureOf).find(Boolean) ?? null;
  const dividing = fields.find(({ id }) => id === breakdownId) ?? firstBreakdownField(fields);
  const yearly = measureOf(roles.years?.money);
  const years = yearly && (await chartOf(fieldWithRole(roles.years!.date, fields), yearly));
  const ranked = roles.ranking.map(measureOf).find(Boolean)?.amounts.money;
  const rows = ranked && (await readRows(sql, highestRows(ranked.list, listed, MOST_VALUABLE)));
  return {
    ...figures,
    total: result.total,
    setAside: result.setAside,
    ownedCount: result.owned && ownedAmong(result.seqs, result.owned),
    breakdown: await chartOf(dividing, worth),
    years: years && { ...years, bars: withEmptyYears(years.bars) },
    condition: await chartOf(fieldWithRole('condition', fields), worth),
    highest: rows ? { field: ranked.field, rows: rows.filter((row) => row !== null) } : null,
  };
}

/** `breakdownId` names the field to break them down by, which is Series unless given. */
export function computeTotals(query: ItemQuery, breakdownId?: string): Promise<Totals> {
  return withSql((sql) => readTotals(sql, query, breakdownId));
}
