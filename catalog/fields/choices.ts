import { rangeRight, sortBy, union } from 'es-toolkit';

import type { TintName } from '@/constants/tints';

import { textKey } from '../order/textKeys';
import { nameKey } from '../template/naming';
import type { FieldDef, Locale } from '../types';
import {
  alphabetical,
  isStrings,
  joined,
  same,
  type Grouping,
  type Parsed,
  type RulesOf,
  type SortKey,
  type Spread,
} from './rules';

const FIRST_MARK = 0x100;
/** Above the marks of any field, so that no key is mistaken for one in the other order. */
const FIRST_ALPHABETICAL_MARK = 0x4000;

/** One character per option, ordered as the template orders them. */
export function optionMark(option: string, field: FieldDef): string {
  return String.fromCharCode(FIRST_MARK + field.options.indexOf(option));
}

function fromAToZ(options: string[], locale: Locale): string[] {
  const keyed = options.map((option) => ({ option, key: textKey(option, locale) }));
  return sortBy(keyed, ['key']).map(({ option }) => option);
}

const optionsMarked = (key: SortKey, options: string[], firstMark: number) =>
  Array.from(String(key), (mark) => options[mark.charCodeAt(0) - firstMark]!);

/** Keys are stored in the template's order, so that a new option or this switch rewrites no item. */
function resorting(field: FieldDef, locale: Locale): ((key: string) => string) | undefined {
  if (!field.sortsAlphabetically) return undefined;
  const sorted = fromAToZ(field.options, locale);
  return (key) =>
    optionsMarked(key, field.options, FIRST_MARK)
      .map((option) => String.fromCharCode(FIRST_ALPHABETICAL_MARK + sorted.indexOf(option)))
      .sort()
      .join('');
}

function byOptions({ keys, locale }: Spread, field: FieldDef): Grouping {
  const [options, firstMark] = field.sortsAlphabetically
    ? [fromAToZ(field.options, locale), FIRST_ALPHABETICAL_MARK]
    : [field.options, FIRST_MARK];
  const isExact = !field.chooseOne || keys.some((key) => String(key).length > 1);
  return {
    isByValue: true,
    label: (key) => optionsMarked(key, options, firstMark).join(', '),
    filter: (key) => ({
      kind: 'choices',
      options: optionsMarked(key, options, firstMark),
      ...(isExact && { isExact }),
    }),
  };
}

function directions({ options, sortsAlphabetically }: FieldDef): [string, string] {
  if (sortsAlphabetically) return alphabetical();
  return options.length > 1
    ? [`${options[0]} first`, `${options[options.length - 1]} first`]
    : ['In option order', 'In reverse order'];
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
  resorting,
  grouping: byOptions,
  directions,
  searchText: (value) => value.join(' '),
  display: (value) => value.join(', '),
  exportText: joined,
  readExported: readOptions,
};
