// Turns the list's groups into bars with counts and sums, from the indexes alone.
import { partition, range, sumBy } from 'es-toolkit';

import type { TintName } from '@/constants/tints';

import { sumFrom, sumOf, type Amounts, type Sum } from './amounts';
import { rulesOf } from '../fields';
import { colorOfOption } from '../fields/choices';
import { fieldFilters, narrowedTo, type Filter, type Filters } from '../finding/filters';
import { ownedAmong } from '../order/groupFacts';
import type { Group } from '../order/groups';
import type { KeyList } from '../index/keyList';
import { fieldWithRole } from '../template/roles';
import type { CollectionKind, FieldDef, Role } from '../types';

interface ChartRoles {
  /** The bars add up the first of these that a listed item has. */
  worth: Role[];
  /** Likewise for the five highest. */
  ranking: Role[];
  /** Absent where no money has changed hands. */
  years?: { money: Role; date: Role; title: string };
}

export const CHART_ROLES: Record<CollectionKind, ChartRoles> = {
  owned: {
    worth: ['value', 'paid'],
    ranking: ['value', 'paid'],
    years: { money: 'paid', date: 'boughtOn', title: 'Spending by year' },
  },
  sold: {
    worth: ['soldFor', 'paid'],
    ranking: ['soldFor'],
    years: { money: 'soldFor', date: 'soldOn', title: 'Sales by year' },
  },
  wishlist: { worth: ['value', 'paid'], ranking: [] },
  checklist: { worth: [], ranking: [] },
};

export interface Bar {
  label: string;
  count: number;
  /** Null where there is no money to add up. */
  amount: Sum | null;
  /** How many of its items are owned. Null but in a wishlist or a checklist. */
  ownedCount: number | null;
  /** On the chart's field, this shows the bar's items alone. */
  filter: Filter;
  isEmpties: boolean;
  tint?: TintName;
}

export interface Chart {
  field: FieldDef;
  /** What the amounts add up. */
  money: FieldDef | undefined;
  bars: Bar[];
}

/** The rows that the search and filters leave. */
export interface Listed {
  seqs: Int32Array;
  /** Items in the collection, listed or not. */
  total: number;
  /** By row, 1 for those in `seqs`. Null when that is the whole collection. */
  marks: Uint8Array | null;
  /** By row, 1 where the figure is owned. */
  owned: Uint8Array | null;
}

export function listedOf({
  seqs,
  total,
  owned,
  lastSeq,
}: Omit<Listed, 'marks'> & { lastSeq: number }): Listed {
  if (seqs.length === total) return { seqs, total, owned, marks: null };
  const marks = new Uint8Array(lastSeq + 1);
  for (let at = 0, count = seqs.length; at < count; at++) marks[seqs[at]!] = 1;
  return { seqs, total, owned, marks };
}

function addedUp(bars: Bar[]): Pick<Sum, 'units' | 'holders'> & Pick<Bar, 'count' | 'ownedCount'> {
  return {
    count: sumBy(bars, ({ count }) => count),
    ownedCount: bars[0]?.ownedCount === null ? null : sumBy(bars, (bar) => bar.ownedCount!),
    units: bars.reduce((units, { amount }) => units + (amount?.units ?? 0n), 0n),
    holders: sumBy(bars, ({ amount }) => amount?.holders ?? 0),
  };
}

/** What a chart's bars add up, and the sum of that over all the listed rows. */
export type Measure = { amounts: Amounts; whole: Sum } | null;

function listedAmong(rows: number[], from: number, below: number, { marks }: Listed): number[] {
  if (!marks) return rows.slice(from, below);
  const kept = [];
  for (let at = from; at < below; at++) if (marks[rows[at]!]) kept.push(rows[at]!);
  return kept;
}

/** A bar for each of the list's groups that has listed rows. The groups ascend, as the index does. */
export function barsOf(groups: Group[], list: KeyList, listed: Listed, measure: Measure): Bar[] {
  const { owned } = listed;
  let next = 0;
  const bars = groups.map(({ label, filter, isEmpties, hasValues, count }): Bar => {
    const rows = hasValues ? listedAmong(list.rows, next, (next += count), listed) : [];
    const amount = measure && sumOf(measure.amounts, rows);
    return {
      label,
      filter,
      isEmpties,
      count: rows.length,
      ownedCount: owned && ownedAmong(rows, owned),
      amount,
    };
  });
  // No index lists the rows without a value: they are what the other bars leave.
  const rest = bars[groups.findIndex(({ hasValues }) => !hasValues)];
  if (rest) {
    const { count, ownedCount, units, holders } = addedUp(bars);
    rest.count = listed.seqs.length - count;
    rest.ownedCount = owned && ownedAmong(listed.seqs, owned) - (ownedCount ?? 0);
    rest.amount =
      measure &&
      sumFrom(measure.amounts, measure.whole.units - units, measure.whole.holders - holders);
  }
  return bars.filter(({ count }) => count > 0);
}

/** Joins a choices field's bars by option, so an item with two options counts under both. */
export function barsByOption(bars: Bar[], field: FieldDef, measure: Measure): Bar[] {
  const byOption = field.options.map((option): Bar => {
    const { count, ownedCount, units, holders } = addedUp(
      bars.filter(({ filter }) => filter.kind === 'choices' && filter.options.includes(option)),
    );
    return {
      label: option,
      count,
      ownedCount,
      amount: measure && sumFrom(measure.amounts, units, holders),
      filter: { kind: 'choices', options: [option] },
      isEmpties: false,
      tint: colorOfOption(option, field) ?? undefined,
    };
  });
  return [...byOption.filter(({ count }) => count), ...bars.filter(({ isEmpties }) => isEmpties)];
}

/** Names have no order worth keeping, so theirs go from the largest down. The empties stay last. */
export function inReadingOrder(bars: Bar[], field: FieldDef): Bar[] {
  if (field.role !== 'series' && rulesOf(field).filter !== 'text') return bars;
  const sized = bars.map((bar) => ({
    bar,
    size: bar.isEmpties ? -Infinity : Number(bar.amount?.units ?? 0),
  }));
  return sized
    .sort((one, other) => other.size - one.size || other.bar.count - one.bar.count)
    .map(({ bar }) => bar);
}

/** Years without any are named one by one up to this many in a row, and beyond it as one stretch. */
const MOST_EMPTY_YEARS = 2;

function emptyYears(first: number, last: number): Bar[] {
  const labels =
    last - first < MOST_EMPTY_YEARS ? range(first, last + 1).map(String) : [`${first} – ${last}`];
  const filter: Filter = { kind: 'presence', hasValue: true };
  return labels.map((label) => ({
    label,
    count: 0,
    amount: null,
    ownedCount: null,
    filter,
    isEmpties: false,
  }));
}

/** Takes a date field's bars, and gives them newest first with no year skipped. */
export function withEmptyYears(bars: Bar[]): Bar[] {
  const [undated, dated] = partition(bars, ({ isEmpties }) => isEmpties);
  const yearOf = ({ filter }: Bar) => (filter.kind === 'dateRange' ? parseInt(filter.from!) : NaN);
  const years = dated.flatMap((bar, at) => {
    const next = dated[at + 1];
    return next ? [bar, ...emptyYears(yearOf(bar) + 1, yearOf(next) - 1)] : bar;
  });
  return [...years.reverse(), ...undated];
}

/** What to put in the place of the field's filter, so that the list shows just the bar's items. */
export function filterForBar(filters: Filters, field: FieldDef, bar: Pick<Bar, 'filter'>): Filter {
  return narrowedTo(fieldFilters(filters, [field])[0]?.filter, bar.filter);
}

/** Each bar's length from 0 to 1: by amount, or by count where no bar has one. */
export function sharesOf(bars: Bar[], measure: 'amount' | 'count'): number[] {
  const byAmount = measure === 'amount' && bars.some(({ amount }) => amount && amount.units > 0n);
  const sizes = bars.map(({ amount, count }) => (byAmount ? Number(amount?.units ?? 0) : count));
  const largest = sizes.reduce((most, size) => Math.max(most, size), 1);
  return sizes.map((size) => Math.max(0, size) / largest);
}

/** The listed rows with the highest amounts for one copy, highest first. */
export function highestRows({ rows }: KeyList, { marks }: Listed, most: number): number[] {
  const highest: number[] = [];
  for (let at = rows.length - 1; at >= 0 && highest.length < most; at--) {
    if (!marks || marks[rows[at]!]) highest.push(rows[at]!);
  }
  return highest;
}

export function firstBreakdownField(fields: FieldDef[]): FieldDef | undefined {
  return (
    fieldWithRole('series', fields) ??
    fields.find((field) => !field.role && rulesOf(field).filter === 'text') ??
    fields[0]
  );
}
