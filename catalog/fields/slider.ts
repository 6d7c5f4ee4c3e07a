import { clamp } from 'es-toolkit';

import { decimalsOf, editableNumber, plainNumber, readNumber } from '../values/numbers';
import type { FieldDef } from '../types';
import { inRoundBands } from './groupings';
import { EXPORT_LOCALE, EMPTY, byAmount, isNumber, same, type RulesOf } from './rules';

type Range = Pick<FieldDef, 'min' | 'max' | 'step'>;

// Counted in whole units, so that steps such as 0.1 are exact.
function inUnits({ min, max, step }: Range) {
  const scale = 10 ** Math.max(decimalsOf(min), decimalsOf(max), decimalsOf(step));
  const units = (value: number) => Math.round(value * scale);
  return { scale, min: units(min), max: units(max), step: units(step) };
}

export function lastStep(range: Range): number {
  const { min, max, step } = inUnits(range);
  return Math.floor((max - min) / step);
}

export function valueAtStep(index: number, range: Range): number {
  const { scale, min, step } = inUnits(range);
  return (min + index * step) / scale;
}

export function nearestStep(value: number, range: Range): number {
  const { scale, min, step } = inUnits(range);
  return clamp(Math.round((value * scale - min) / step), 0, lastStep(range));
}

const snap = (value: number, range: Range) => valueAtStep(nearestStep(value, range), range);

export const slider: RulesOf<'slider'> = {
  label: 'Slider',
  icon: 'options',
  settings: 'range',
  filter: 'numberRange',
  singleLine: true,
  blank: '',
  toInput: (value, _field, locale) => editableNumber(value, 0, locale),
  parse(input, field, locale) {
    if (!input.trim()) return EMPTY;
    const value = readNumber(input, locale)?.value;
    if (value === undefined || value < field.min || value > field.max) {
      const [min, max] = [field.min, field.max].map((end) => editableNumber(end, 0, locale));
      return { error: `Enter a number from ${min} to ${max}.` };
    }
    return { value: snap(value, field) };
  },
  isValue: isNumber,
  conform: snap,
  sortKey: same,
  grouping: inRoundBands,
  directions: byAmount,
  searchText: (value) => plainNumber(value),
  display: (value, _field, locale) => editableNumber(value, 0, locale),
  exportText: (value) => plainNumber(value),
  readExported: (text, field) => slider.parse(text, field, EXPORT_LOCALE),
};
