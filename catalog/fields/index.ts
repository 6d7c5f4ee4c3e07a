// The table of field types. Other code asks it instead of switching on a type.
import type { FieldDef, FieldType, Input, Locale, Value } from '../types';
import { checkbox } from './checkbox';
import { choices } from './choices';
import { color } from './color';
import { date } from './date';
import { email } from './email';
import { list } from './list';
import { location } from './location';
import { audio, photos, sketch, videos } from './media';
import { notes } from './notes';
import { number } from './number';
import { phone } from './phone';
import { rating } from './rating';
import type { FieldRules, Parsed, RulesOf } from './rules';
import { slider } from './slider';
import { stopwatch } from './stopwatch';
import { text } from './text';
import { time } from './time';
import { url } from './url';

export const FIELD_RULES: { [T in FieldType]: RulesOf<T> } = {
  text,
  notes,
  number,
  choices,
  checkbox,
  date,
  time,
  rating,
  slider,
  photos,
  videos,
  audio,
  sketch,
  location,
  url,
  phone,
  email,
  color,
  stopwatch,
  list,
};

export const FIELD_TYPES = Object.keys(FIELD_RULES) as FieldType[];

export function rulesOf(field: Pick<FieldDef, 'type'>): FieldRules<Value, Input> {
  return FIELD_RULES[field.type];
}

export function inputFor(field: FieldDef, value: Value | undefined, locale: Locale): Input {
  const rules = rulesOf(field);
  return value === undefined ? rules.blank : rules.toInput(value, field, locale);
}

export function displayValue(field: FieldDef, value: Value | undefined, locale: Locale): string {
  return value === undefined ? '' : rulesOf(field).display(value, field, locale);
}

/** Reads an input and applies the field's "required". */
export function readInput(field: FieldDef, input: Input, locale: Locale): Parsed<Value> {
  const rules = rulesOf(field);
  const parsed = rules.parse(input, field, locale);
  const isEmpty = parsed.error === undefined && parsed.value === undefined && !rules.isYesOrNo;
  return field.required && isEmpty ? { error: `${field.name} is required.` } : parsed;
}
