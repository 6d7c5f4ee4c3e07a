import { rangeRight, union } from 'es-toolkit';

import type { TintName } from '@/constants/tints';

import { nameKey } from '../template/naming';
import type { FieldDef } from '../types';
import { byValue } from './groupings';
import { type Parsed, isStrings, joined, same, type RulesOf } from './rules';

/** One character per option, ordered as the template orders them. */
export function optionMark(option: string, field: FieldDef): string {
  return String.fromCharCode(0x100 + field.options.indexOf(option));
}

export function colorOfOption(option: string, field: FieldDef): TintName | null {
  return field.optionColors[field.options.indexOf(option)] ?? null;
}

export function withOptionChosen(selected: string[], option: string, field: FieldDef): string[] {
  return field.chooseOne ? [option] : union(selected, [option]);
}

function inTemplateOrder(selected: string[], field: FieldDef): string[] | undefined {
  const kept = field.options.filter((option) => selected.includes(option));
  return kept.length ? kept : undefined;
}

/** An option may itself hold a semicolon, so the longest run of parts that names one is taken. */
function readOptions(text: string, field: FieldDef): Parsed<string[]> {
  const parts = text.split(';');
  const keys = field.options.map(nameKey);
  const longest = Math.max(1, ...field.options.map((option) => option.split(';').length));
  const chosen: string[] = [];
  while (parts.length) {
    const optionOf = (count: number) =>
      field.options[keys.indexOf(nameKey(parts.slice(0, count).join(';')))];
    const count = rangeRight(1, longest + 1).find(optionOf);
    const stray = !count && parts[0]?.trim();
    if (stray) return { error: `“${stray}” is not an option of ${field.name}.` };
    if (count) chosen.push(optionOf(count)!);
    parts.splice(0, count ?? 1);
  }
  return { value: inTemplateOrder(chosen, field) };
}

export const choices: RulesOf<'choices'> = {
  label: 'Choices',
  icon: 'pricetags',
  settings: 'options',
  filter: 'choices',
  blank: [],
  toInput: same,
  parse: (input, field) =>
    field.chooseOne && input.length > 1
      ? { error: 'Choose one option.' }
      : { value: inTemplateOrder(input, field) },
  isValue: isStrings,
  isEmpty: (value) => !value.length,
  conform: (value, field, renames) =>
    inTemplateOrder(
      value.map((option) => renames.get(option) ?? option),
      field,
    ),
  sortKey: (value, field) =>
    value
      .map((option) => optionMark(option, field))
      .sort()
      .join(''),
  grouping: byValue,
  directions: ({ options }) =>
    options.length > 1
      ? [`${options[0]} first`, `${options[options.length - 1]} first`]
      : ['In option order', 'In reverse order'],
  searchText: (value) => value.join(' '),
  display: (value) => value.join(', '),
  exportText: joined,
  readExported: readOptions,
};
