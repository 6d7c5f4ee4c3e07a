import { union } from 'es-toolkit';

import type { TintName } from '@/constants/tints';

import type { FieldDef } from '../types';
import { byValue } from './groupings';
import { isStrings, joined, same, type RulesOf } from './rules';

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

export const choices: RulesOf<'choices'> = {
  label: 'Choices',
  icon: 'pricetags',
  settings: 'options',
  filter: 'choices',
  carriesOver: true,
  blank: [],
  toInput: same,
  parse: (input, field) => ({ value: inTemplateOrder(input, field) }),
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
};
