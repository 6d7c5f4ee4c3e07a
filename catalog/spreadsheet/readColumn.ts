import type { Job } from '@/utils/job';

import { rulesOf } from '../fields';
import { isDateField } from '../fields/traits';
import type { FieldSpec } from '../template/templates';
import type { FieldType, Locale } from '../types';
import { currencyNamedBy, isForeignTo } from './amounts';
import type { Cell } from './cells';
import { hasTimeOfDay, isDayNumber } from './dates';
import { inTurns } from './inTurns';
import { cellReader, type Reading } from './readCell';
import { PLAIN_STYLE, findDateOrder, findNumberStyle, type Finding, type Style } from './styles';
import type { Column } from './table';

/** What reading needs besides the file. */
export interface Context {
  locale: Locale;
  currency: string | null;
  job: Job;
}

export interface ColumnReading {
  readings: Map<Cell, Reading>;
  misfits: number;
  /** Something that the reading does which the collector might not expect. */
  remark?: string;
}

const STYLE_FINDERS = { numberRange: findNumberStyle, dateRange: findDateOrder };

/** Every change in the preview plans the import afresh, but most columns read as before. */
const remembered = new WeakMap<Column, Map<string, unknown>>();

export async function onceFor<T>(column: Column, key: unknown, work: () => Promise<T>): Promise<T> {
  const known = remembered.get(column) ?? new Map<string, unknown>();
  remembered.set(column, known);
  const name = JSON.stringify(key);
  if (!known.has(name)) known.set(name, await work());
  return known.get(name) as T;
}

/** The column's style when it is read as this type, and the question that leaves open, if any. */
export async function styleOf(
  column: Column,
  type: FieldType,
  answer: Partial<Style> | undefined,
  { locale, job }: Context,
): Promise<Finding & { style: Style }> {
  const { filter } = rulesOf({ type });
  if (filter !== 'numberRange' && filter !== 'dateRange') return { style: PLAIN_STYLE };
  const { style, question } = await onceFor(column, filter, () =>
    STYLE_FINDERS[filter](column.distinct, locale, job),
  );
  const currency = style.currency || currencyNamedBy(column.heading);
  return { style: { ...PLAIN_STYLE, ...style, currency, ...answer }, question };
}

function remarkOnDate(text: string): string | undefined {
  if (isDayNumber(text)) return `Numbers such as ${text} are read as a spreadsheet’s dates.`;
  return hasTimeOfDay(text) ? 'The time of day is left off. Choose Text to keep it.' : undefined;
}

export function readColumn(
  column: Column,
  spec: FieldSpec,
  style: Style,
  job: Job,
): Promise<ColumnReading> {
  const { type, options, chooseOne, decimals, min, max, step } = spec;
  const settings = [type, options, chooseOne, decimals, min, max, step];
  return onceFor(column, [settings, style, isForeignTo(spec, style.currency)], async () => {
    const read = cellReader(spec, style);
    const isDate = isDateField(spec);
    const result: ColumnReading = { readings: new Map(), misfits: 0 };
    await inTurns(column.distinct, job, (cell) => {
      const reading = read(cell);
      result.readings.set(cell, reading);
      if (reading === null) result.misfits++;
      else if (isDate && reading) result.remark ??= remarkOnDate(String(cell));
    });
    return result;
  });
}
