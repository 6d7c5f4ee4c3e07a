// Reads each different cell of a column once, and remembers it for the next preview.
import type { Job } from '@/utils/job';

import { rulesOf } from '../fields';
import { isDateField } from '../fields/traits';
import { ROLE_RULES } from '../template/roles';
import type { FieldSpec } from '../template/templates';
import type { FieldType, Locale } from '../types';
import { currencyNamedBy, isInexact, isRuinedBarcode, readAmount } from './amounts';
import { namesCodes } from './meanings';
import type { Cell } from './cells';
import { hasTimeOfDay, isDayNumber } from './dates';
import { inTurns } from './inTurns';
import { cellReader, foreignTest, type Reading } from './readCell';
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
  /** How many of the different cells the field cannot hold, apart from amounts in other currencies. */
  misfits: number;
  foreign: number;
  /** Barcodes that a spreadsheet has rounded. */
  ruined: Cell[];
  /** Dates with a time of day. The field takes the day, and the notes the whole cell. */
  timed: Set<Cell>;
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
  context: Context,
): Promise<Finding & { style: Style }> {
  const { filter } = rulesOf({ type });
  if (filter !== 'numberRange' && filter !== 'dateRange') return { style: PLAIN_STYLE };
  const { style, question } = await onceFor(column, filter, () =>
    STYLE_FINDERS[filter](column, context),
  );
  const currency = currencyNamedBy(column.heading) || (style.currency ?? '');
  return { style: { ...PLAIN_STYLE, ...style, currency, ...answer }, question };
}

export function readColumn(
  column: Column,
  spec: FieldSpec,
  style: Style,
  context: Context,
): Promise<ColumnReading> {
  const { type, role, options, chooseOne, decimals, min, max, step, currency, isMoney } = spec;
  const settings = [type, options, chooseOne, decimals, min, max, step, currency, isMoney];
  const rules = [
    role === 'barcode',
    role && ROLE_RULES[role].isNeverNegative,
    currencyNamedBy(spec.name),
  ];
  return onceFor(column, [settings, rules.map((rule) => rule || false), style], async () => {
    const read = cellReader(spec, style, context);
    const isForeign = spec.isMoney ? foreignTest(spec, style, context) : undefined;
    const isDate = isDateField(spec);
    const isOfCodes = role === 'barcode' || namesCodes(column.heading);
    const result: ColumnReading = {
      readings: new Map(),
      misfits: 0,
      foreign: 0,
      ruined: [],
      timed: new Set(),
    };
    await inTurns(column.distinct, context.job, (cell) => {
      const isRuined = isOfCodes && isRuinedBarcode(cell);
      // It would pass for a code, and in an update replace the true one.
      const reading = isRuined && role === 'barcode' ? null : read(cell);
      result.readings.set(cell, reading);
      if (isRuined) result.ruined.push(cell);
      else if (reading === null) result[isForeign?.(cell) ? 'foreign' : 'misfits']++;
      else if (isDate && hasTimeOfDay(String(cell))) result.timed.add(cell);
      else if (isDate && isDayNumber(String(cell)))
        result.remark ??= `Numbers such as ${String(cell)} are read as a spreadsheet’s dates.`;
      else if (
        typeof reading === 'number' &&
        isInexact(cell) &&
        reading !== readAmount(cell, style.decimalMark)
      )
        result.remark ??= `Calculated amounts are rounded: ${String(cell)} is ${reading}.`;
    });
    return result;
  });
}
