// Reads the form that adds or edits a field.
import { dropRightWhile } from 'es-toolkit';

import { LIMITS } from '@/constants/limits';
import type { TintName } from '@/constants/tints';
import { cleanText, thousands } from '@/utils/words';

import { rulesOf } from '../fields';
import type { Renames } from '../fields/rules';
import { lastStep } from '../fields/slider';
import { fieldNameError, nameKey, optionErrorAmong } from './naming';
import { decimalsOf, editableNumber, isCurrencyCode, readNumber } from '../values/numbers';
import { fieldWithRole, isMoneyByRole, rolesFor, withUsualRoles } from './roles';
import { fieldSpec, type FieldSpec } from './templates';
import type { ListRow, Locale } from '../types';

type Numeric = 'min' | 'max' | 'step' | 'decimals';

export type OptionRow = ListRow & { color?: TintName | null };

export type FieldForm = Omit<FieldSpec, Numeric | 'options'> &
  Record<Numeric, string> & {
    /** A row's key is the option's index before the edit, which is how renames are followed. */
    options: OptionRow[];
  };

export type FieldFormErrors = Partial<
  Record<'name' | 'options' | 'range' | 'decimals' | 'currency', string>
>;

export interface FieldEdit {
  spec: FieldSpec;
  renames: Renames;
}

const SLIDER_BOUND = 1_000_000_000;
/** The signs that name a single currency. */
const CURRENCY_SIGNS: Record<string, string> = { '€': 'EUR', '£': 'GBP', '₹': 'INR', '₩': 'KRW' };

export function toFieldForm(spec: FieldSpec, locale: Locale): FieldForm {
  const typed = (name: Numeric) => editableNumber(spec[name], 0, locale);
  return {
    ...spec,
    options: spec.options.map((text, index) => ({
      key: String(index),
      text,
      color: spec.optionColors[index] ?? null,
    })),
    min: typed('min'),
    max: typed('max'),
    step: typed('step'),
    decimals: typed('decimals'),
  };
}

/**
 * For a new field, what the collector has left open: a vacant role by its usual name, the title if
 * there is none, and cents for money.
 */
export function suggestionsFor(
  form: FieldForm,
  entered: Partial<FieldForm>,
  others: FieldSpec[],
): Pick<FieldForm, 'role' | 'decimals'> {
  const holders = others.filter(({ role }) => role);
  const usual = withUsualRoles([...holders, fieldSpec(form.name, form.type)]).at(-1)?.role;
  const title = rolesFor(form.type).includes('title') && !fieldWithRole('title', others);
  const { role = usual ?? (title ? 'title' : null) } = entered;
  const { decimals = isMoney({ ...form, role }) ? '2' : form.decimals } = entered;
  return { role, decimals };
}

function isMoney(form: FieldForm): boolean {
  return rulesOf(form).settings === 'decimals' && (isMoneyByRole(form.role) ?? form.isMoney);
}

function rangeError(range: Pick<FieldSpec, 'min' | 'max' | 'step'>): string | undefined {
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

function decimalsError(decimals: number): string | undefined {
  return Number.isInteger(decimals) && decimals >= 0 && decimals <= LIMITS.decimals
    ? undefined
    : `Enter a whole number from 0 to ${LIMITS.decimals}.`;
}

function readOptions(rows: OptionRow[], before: string[]) {
  const options: string[] = [];
  const colors: FieldSpec['optionColors'] = [];
  const taken = new Set<string>();
  let error: string | undefined;
  // A removed option maps to no option, even where a renamed one takes over its name.
  const renames = new Map(before.map((option) => [option, '']));
  for (const [index, row] of rows.entries()) {
    const option = cleanText(row.text);
    if (!option) continue;
    const refusal = optionErrorAmong(option, taken);
    if (refusal) error ??= `Option ${index + 1}: ${refusal}`;
    taken.add(nameKey(option));
    options.push(option);
    colors.push(row.color ?? null);
    const original = before[Number(row.key)];
    if (original !== undefined) renames.set(original, option);
  }
  // Removing an option and typing it again is no change.
  const takenOver = new Set(renames.values());
  for (const [original, option] of renames) {
    if (!option && options.includes(original) && !takenOver.has(original)) renames.delete(original);
  }
  return { options, colors: dropRightWhile(colors, (color) => !color), renames, error };
}

export function readFieldForm(
  form: FieldForm,
  context: { before?: FieldSpec; otherNames: string[]; locale: Locale },
): { edit: FieldEdit; errors: FieldFormErrors } {
  const rules = rulesOf(form);
  const typed = (name: Numeric) => readNumber(form[name], context.locale)?.value ?? NaN;
  const spec = fieldSpec(cleanText(form.name), form.type, {
    role: rolesFor(form.type).find((role) => role === form.role) ?? null,
    required: form.required,
    showInList: form.showInList,
    searchable: form.searchable && Boolean(rules.searchText),
  });
  const errors: FieldFormErrors = { name: fieldNameError(form.name, context.otherNames) };
  let renames: Renames = new Map();

  if (rules.settings === 'options') {
    const read = readOptions(form.options, context.before?.options ?? []);
    spec.options = read.options;
    spec.optionColors = read.colors;
    spec.chooseOne = form.chooseOne;
    spec.sortsAlphabetically = form.sortsAlphabetically;
    renames = read.renames;
    errors.options = read.error;
  } else if (rules.settings === 'range') {
    Object.assign(spec, { min: typed('min'), max: typed('max'), step: typed('step') });
    errors.range = rangeError(spec);
  } else if (rules.settings === 'decimals') {
    spec.decimals = typed('decimals');
    errors.decimals = decimalsError(spec.decimals);
    spec.isMoney = isMoney({ ...form, role: spec.role });
    const currency = (spec.isMoney && cleanText(form.currency ?? '').toUpperCase()) || null;
    spec.currency = currency && (CURRENCY_SIGNS[currency] ?? currency);
    if (spec.currency && !isCurrencyCode(spec.currency))
      errors.currency = 'Enter a currency’s three letters, like USD or EUR, or leave it empty.';
  }
  return { edit: { spec, renames }, errors };
}
