// Turns the list's groups into bars with counts and sums, from the indexes alone.
import { sumBy } from 'es-toolkit';

import type { TintName } from '@/constants/tints';

import { sumFrom, sumOf, type Amounts, type Sum } from './amounts';
import { rulesOf } from '../fields';
import { colorOfOption, optionMark } from '../fields/choices';
import { isDateField } from '../fields/traits';
import type { Filter } from '../finding/filters';
import type { Group } from '../order/groups';
import type { KeyList } from '../index/keyList';
import { sameName } from '../template/naming';
import { fieldWithRole } from '../template/roles';
import type { FieldDef } from '../types';

export interface Bar {
  label: string;
  count: number;
  /** Null where there is no money to add up. */
  amount: Sum | null;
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
}

export function listedOf(seqs: Int32Array, total: number, lastRow: number): Listed {
  if (seqs.length === total) return { seqs, total, marks: null };
  const marks = new Uint8Array(lastRow + 1);
  for (let at = 0, count = seqs.length; at < count; at++) marks[seqs[at]!] = 1;
  return { seqs, total, marks };
}

function addedUp(bars: Bar[]): Pick<Sum, 'units' | 'holders'> & { count: number } {
  return {
    count: sumBy(bars, ({ count }) => count),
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
  let next = 0;
  const bars = groups.map(({ label, filter, isEmpties, count }): Bar => {
    const rows =
      filter.kind === 'groups' ? listedAmong(list.rows, next, (next += count), listed) : [];
    const amount = measure && sumOf(measure.amounts, rows);
    return { label, filter, isEmpties, count: rows.length, amount };
  });
  // No index lists the rows without a value: they are what the other bars leave.
  const rest = bars.find(({ filter }) => filter.kind !== 'groups');
  if (rest) {
    const { count, units, holders } = addedUp(bars);
    rest.count = listed.seqs.length - count;
    rest.amount =
      measure &&
      sumFrom(measure.amounts, measure.whole.units - units, measure.whole.holders - holders);
  }
  return bars.filter(({ count }) => count > 0);
}

/** Joins a choices field's bars by option, so an item with two options counts under both. */
export function barsByOption(bars: Bar[], field: FieldDef, measure: Measure): Bar[] {
  const byOption = field.options.map((option): Bar => {
    const mark = optionMark(option, field);
    const { count, units, holders } = addedUp(
      bars.filter(
        ({ filter }) => filter.kind === 'groups' && String(filter.groups[0]!.from).includes(mark),
      ),
    );
    return {
      label: option,
      count,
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

/** Each bar's length from 0 to 1: by amount, or by count where no bar has one. */
export function sharesOf(bars: Bar[], measure: 'amount' | 'count'): number[] {
  const byAmount = measure === 'amount' && bars.some(({ amount }) => amount && amount.units > 0n);
  const sizes = bars.map(({ amount, count }) => (byAmount ? Number(amount!.units) : count));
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

/** No role marks the day of purchase: it is the date field of that name, or else the first. */
export function purchaseDateField(fields: FieldDef[]): FieldDef | undefined {
  const dates = fields.filter(isDateField);
  return dates.find(({ name }) => sameName(name, 'Purchase date')) ?? dates[0];
}
