// Puts one field's value into another field, and never passes off a changed value as the same.
import { isEqual, pick } from 'es-toolkit';

import { displayValue, rulesOf } from '../fields';
import { hasOptions } from '../fields/traits';
import { nameKey, optionErrorAmong } from '../template/naming';
import type { FieldDef, Locale, Value } from '../types';

export interface Fit {
  /** As much as the field can hold. */
  value: Value | undefined;
  isWhole: boolean;
}

const NO_FIT: Fit = { value: undefined, isWhole: false };

const exported = (value: Value, field: FieldDef) => rulesOf(field).exportText(value, field, String);

/** A place's label, for one, is not in its exported text. */
function survivesExport(value: Value, field: FieldDef): boolean {
  const read = rulesOf(field).readExported?.(exported(value, field), field);
  return read !== undefined && read.error === undefined && isEqual(read.value, value);
}

/** All of the value, worded for the notes. */
export function wholeText(value: Value, field: FieldDef, locale: Locale): string {
  const shown = displayValue(field, value, locale);
  const isRecord = typeof value === 'object' && !Array.isArray(value);
  return isRecord && !survivesExport(value, field) ? `${shown} (${exported(value, field)})` : shown;
}

const asOptions = (value: Value, from: FieldDef): string[] =>
  Array.isArray(value) ? value : typeof value === 'object' ? [] : [exported(value, from)];

/** Appends the options that these values need, while there is room. */
export function withOptionsFor(values: Value[], from: FieldDef, to: FieldDef): FieldDef {
  if (!hasOptions(to)) return to;
  const needed = new Set(values.flatMap((value) => asOptions(value, from)));
  const taken = new Set(to.options.map(nameKey));
  const options = [...to.options];
  // The source's order comes first, since it is the order that the options sort in.
  for (const option of [...from.options.filter((one) => needed.has(one)), ...needed]) {
    if (option.includes('\n') || optionErrorAmong(option, taken)) continue;
    taken.add(nameKey(option));
    options.push(option);
  }
  if (options.length === to.options.length) return to;
  const optionColors = options.map((option, at) => {
    const color =
      at < to.options.length
        ? to.optionColors[at]
        : from.optionColors[from.options.indexOf(option)];
    return color ?? null;
  });
  return { ...to, options, optionColors };
}

function optionFitter(from: FieldDef, to: FieldDef): (value: Value) => Fit {
  const keys = to.options.map(nameKey);
  return (value) => {
    const wanted = new Set(asOptions(value, from).map(nameKey));
    const found = to.options.filter((_, at) => wanted.has(keys[at]!));
    const held = to.chooseOne ? found.slice(0, 1) : found;
    return held.length ? { value: held, isWhole: held.length === wanted.size } : NO_FIT;
  };
}

function throughText(value: Value, from: FieldDef, to: FieldDef): Fit {
  const text = exported(value, from);
  if (rulesOf(to).singleLine && text.includes('\n')) return NO_FIT;
  const read = rulesOf(to).readExported?.(text, to);
  if (!read || read.error !== undefined || read.value === undefined) return NO_FIT;
  // A slider snaps to its nearest step.
  const isMoved = typeof read.value === 'number' && Math.abs(Number(text) - read.value) > 0;
  return isMoved ? NO_FIT : { value: read.value, isWhole: survivesExport(value, from) };
}

const SETTINGS = {
  options: ['options', 'chooseOne'],
  range: ['min', 'max', 'step'],
  decimals: ['decimals'],
} as const;

function takesValuesAsTheyAre(from: FieldDef, to: FieldDef): boolean {
  const { settings } = rulesOf(from);
  const names = settings ? SETTINGS[settings] : [];
  return from.type === to.type && isEqual(pick(from, names), pick(to, names));
}

/** Values repeat, so each is worked out once. */
export function fitter(from: FieldDef, to: FieldDef | undefined): (value: Value) => Fit {
  if (!to) return () => NO_FIT;
  if (takesValuesAsTheyAre(from, to)) return (value) => ({ value, isWhole: true });
  const fit = hasOptions(to)
    ? optionFitter(from, to)
    : (value: Value) => throughText(value, from, to);
  const known = new Map<string, Fit>();
  return (value) => {
    const key = JSON.stringify(value);
    if (!known.has(key)) known.set(key, fit(value));
    return known.get(key)!;
  };
}
