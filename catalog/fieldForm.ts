// Reads the form that adds or edits a field.
import { LIMITS } from '@/constants/limits';
import { cleanText, thousands } from '@/utils/words';

import { rulesOf } from './fields';
import type { Renames } from './fields/rules';
import { lastStep } from './fields/slider';
import { fieldNameError, optionError } from './naming';
import { decimalsOf, editableNumber, readNumber } from './numbers';
import { fieldSpec, type FieldSpec } from './templates';
import type { ListRow, Locale } from './types';

type Numeric = 'min' | 'max' | 'step' | 'decimals';

export type FieldForm = Omit<FieldSpec, Numeric | 'options'> &
  Record<Numeric, string> & {
    /** A row's key is the option's index before the edit, which is how renames are followed. */
    options: ListRow[];
  };

export type FieldFormErrors = Partial<Record<'name' | 'options' | 'range' | 'decimals', string>>;

export interface FieldEdit {
  spec: FieldSpec;
  renames: Renames;
}

const SLIDER_BOUND = 1_000_000_000;

export function toFieldForm(spec: FieldSpec, locale: Locale): FieldForm {
  const typed = (name: Numeric) => editableNumber(spec[name], 0, locale);
  return {
    ...spec,
    options: spec.options.map((text, index) => ({ key: String(index), text })),
    min: typed('min'),
    max: typed('max'),
    step: typed('step'),
    decimals: typed('decimals'),
  };
}

export function rangeError(range: Pick<FieldSpec, 'min' | 'max' | 'step'>): string | undefined {
  const { min, max, step } = range;
  if ([min, max, step].some(isNaN)) return 'Enter a number for the minimum, maximum and step.';
  if (
    [min, max, step].some(
      (end) => Math.abs(end) > SLIDER_BOUND || decimalsOf(end) > LIMITS.decimals,
    )
  ) {
    return `Use numbers up to ${thousands(SLIDER_BOUND)} with at most ${LIMITS.decimals} decimals.`;
  }
  if (max <= min) return 'The maximum must be above the minimum.';
  if (step <= 0 || !lastStep(range)) return 'The step must be above 0 and fit within the range.';
  return lastStep(range) > LIMITS.sliderSteps
    ? `A slider has up to ${thousands(LIMITS.sliderSteps)} steps. Use a larger step.`
    : undefined;
}

export function decimalsError(decimals: number): string | undefined {
  return Number.isInteger(decimals) && decimals >= 0 && decimals <= LIMITS.decimals
    ? undefined
    : `Enter a whole number from 0 to ${LIMITS.decimals}.`;
}

function readOptions(rows: ListRow[], before: string[]) {
  const options: string[] = [];
  let error: string | undefined;
  // A removed option maps to no option, even where a renamed one takes over its name.
  const renames = new Map(before.map((option) => [option, '']));
  for (const row of rows) {
    const option = cleanText(row.text);
    if (!option) continue;
    error ??= optionError(option, options);
    options.push(option);
    const original = before[Number(row.key)];
    if (original !== undefined) renames.set(original, option);
  }
  // Removing an option and typing it again is no change.
  const takenOver = new Set(renames.values());
  for (const [original, option] of renames) {
    if (!option && options.includes(original) && !takenOver.has(original)) renames.delete(original);
  }
  return { options, renames, error };
}

export function readFieldForm(
  form: FieldForm,
  context: { before?: FieldSpec; otherNames: string[]; locale: Locale },
): { edit: FieldEdit; errors: FieldFormErrors } {
  const rules = rulesOf(form);
  const typed = (name: Numeric) => readNumber(form[name], context.locale)?.value ?? NaN;
  const spec = fieldSpec(cleanText(form.name), form.type, {
    role: form.role,
    optionColors: form.optionColors,
    chooseOne: form.chooseOne,
    isMoney: form.isMoney && rules.settings === 'decimals',
    currency: form.currency,
    required: form.required,
    showInList: form.showInList,
    searchable: form.searchable && Boolean(rules.searchText),
  });
  const errors: FieldFormErrors = { name: fieldNameError(form.name, context.otherNames) };
  let renames: Renames = new Map();

  if (rules.settings === 'options') {
    const read = readOptions(form.options, context.before?.options ?? []);
    spec.options = read.options;
    renames = read.renames;
    errors.options = read.error;
  } else if (rules.settings === 'range') {
    Object.assign(spec, { min: typed('min'), max: typed('max'), step: typed('step') });
    errors.range = rangeError(spec);
  } else if (rules.settings === 'decimals') {
    spec.decimals = typed('decimals');
    errors.decimals = decimalsError(spec.decimals);
  }
  return { edit: { spec, renames }, errors };
}
