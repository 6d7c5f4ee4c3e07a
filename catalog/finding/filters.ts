// Filters hold values, never sort keys, so that one saved for years still means the same.
import { isEqual, mapKeys } from 'es-toolkit';

import { rulesOf } from '../fields';
import { periodSpanning } from '../fields/groupings';
import { isNumber, isString, isStrings, type Renames } from '../fields/rules';
import { marginFields } from '../order/gain';
import type { Collection, FieldDef, Locale } from '../types';
import { isDate, showDate } from '../values/calendar';
import { editableNumber, plainNumber, showAmount } from '../values/numbers';

export type Filter =
  | { kind: 'presence'; hasValue: boolean }
  | { kind: 'text'; text: string }
  /** Any of these whole texts, however they are cased, accented or spaced. */
  | { kind: 'values'; values: string[] }
  /** Any of the options, or with `isExact` all of them and no other. */
  | { kind: 'choices'; options: string[]; isExact?: boolean }
  | { kind: 'checkbox'; ticked: boolean }
  | { kind: 'numberRange'; from?: number; to?: number }
  | { kind: 'dateRange'; from?: string; to?: string }
  /** A group that is no range of values, such as a letter or a family of colours. */
  | { kind: 'band'; name: string; label: string; ignoresArticles?: boolean }
  | { kind: 'all'; filters: Filter[] }
  /** About the figure as a whole. Its id says what it asks. */
  | { kind: 'flag' };

/** By the id of a field, of Gain, of Profit or of a flag. */
export type Filters = Record<string, Filter>;

export interface FieldFilter {
  field: FieldDef;
  filter: Filter;
}

export type Flag = Pick<FieldDef, 'id' | 'name'>;
export type ActiveFilter = FieldFilter | { field: Flag; filter: { kind: 'flag' } };

export const DOUBLES = 'doubles';
export const NOT_OWNED = 'notOwned';

const doubles: Flag = { id: DOUBLES, name: 'Doubles' };
const notOwned: Flag = { id: NOT_OWNED, name: 'Not owned' };

/** Whether its figures are marked where they are owned. */
export const marksOwned = ({ kind }: Pick<Collection, 'kind'>): boolean =>
  kind === 'wishlist' || kind === 'checklist';

/** The flags that a collection offers. */
export function flagsOf(collection: Pick<Collection, 'kind'>): Flag[] {
  return marksOwned(collection) ? [notOwned, doubles] : [doubles];
}

function narrows(filter: Filter): boolean {
  if (filter.kind === 'text') return Boolean(filter.text.trim());
  if (filter.kind === 'values') return filter.values.length > 0;
  if (filter.kind === 'choices') return filter.options.length > 0;
  if (filter.kind === 'all') return filter.filters.every(narrows);
  if (filter.kind === 'numberRange' || filter.kind === 'dateRange')
    return filter.from !== undefined || filter.to !== undefined;
  return true;
}

function suits(filter: Filter, field: FieldDef): boolean {
  if (filter.kind === 'all') return filter.filters.every((part) => suits(part, field));
  if (filter.kind === 'presence' || filter.kind === 'band') return true;
  return rulesOf(field).filter === (filter.kind === 'values' ? 'text' : filter.kind);
}

/** The filters that still have a field of their kind and say something. */
export function fieldFilters(filters: Filters, fields: FieldDef[]): FieldFilter[] {
  return fields.concat(marginFields(fields)).flatMap((field) => {
    const filter = filters[field.id];
    return filter && suits(filter, field) && narrows(filter) ? [{ field, filter }] : [];
  });
}

/** All that narrows a list: the fields' filters, and then the flags. */
export function activeFilters(filters: Filters, fields: FieldDef[]): ActiveFilter[] {
  const flags = [notOwned, doubles].filter(({ id }) => filters[id]);
  return [
    ...fieldFilters(filters, fields),
    ...flags.map((field) => ({ field, filter: { kind: 'flag' as const } })),
  ];
}

function describeRange(from: string | undefined, to: string | undefined): string {
  if (from && to) return from === to ? from : `${from} to ${to}`;
  return from ? `from ${from}` : `up to ${to}`;
}

/** With its field, amounts of money are shown as money. */
export function describeCondition(filter: Filter, locale: Locale, field?: FieldDef): string {
  const showNumber = (end: number | undefined) => {
    if (end === undefined) return undefined;
    const plain = plainNumber(end, end % 1 ? field?.decimals : 0);
    return field?.isMoney ? showAmount(plain, field, locale) : editableNumber(end, 0, locale);
  };
  switch (filter.kind) {
    case 'presence':
      return filter.hasValue ? 'has a value' : 'is empty';
    case 'text':
      return `“${filter.text.trim()}”`;
    case 'values':
      return filter.values.join(' or ');
    case 'choices':
      return filter.isExact ? `only ${filter.options.join(' and ')}` : filter.options.join(' or ');
    case 'checkbox':
      return filter.ticked ? 'ticked' : 'not ticked';
    case 'numberRange':
      return describeRange(showNumber(filter.from), showNumber(filter.to));
    case 'dateRange': {
      const [from, to] = [filter.from, filter.to].map((end) => end && showDate(end, locale));
      return periodSpanning(filter, locale) ?? describeRange(from, to);
    }
    case 'band':
      return filter.label;
    case 'all':
      return filter.filters.map((part) => describeCondition(part, locale, field)).join(', and ');
    case 'flag':
      return 'yes';
  }
}

export function describeFilter({ field, filter }: ActiveFilter, locale: Locale): string {
  if (filter.kind === 'flag') return field.name;
  return `${field.name}: ${describeCondition(filter, locale, field as FieldDef)}`;
}

function overlapOf<T>(one: { from?: T; to?: T }, other: { from?: T; to?: T }) {
  const keepsFrom = other.from === undefined || one.from! > other.from!;
  const keepsTo = other.to === undefined || one.to! < other.to!;
  return { from: keepsFrom ? one.from : other.from, to: keepsTo ? one.to : other.to };
}

/** Its items all hold the same value, or none, so another filter passes all of them or none. */
function isOneValue(filter: Filter): boolean {
  if (filter.kind === 'choices') return Boolean(filter.isExact);
  return filter.kind === 'values' || filter.kind === 'presence' || filter.kind === 'checkbox';
}

/** One filter for the listed items of a group, since a field holds only one. */
export function narrowedTo(standing: Filter | undefined, group: Filter): Filter {
  if (!standing || !narrows(standing) || standing.kind === 'presence') return group;
  if (isOneValue(group)) return group;
  if (standing.kind === 'numberRange' && group.kind === 'numberRange')
    return { ...group, ...overlapOf(standing, group) };
  if (standing.kind === 'dateRange' && group.kind === 'dateRange')
    return { ...group, ...overlapOf(standing, group) };
  if (standing.kind === 'choices' && group.kind === 'choices') {
    if (standing.isExact) return standing;
    if (group.options.every((option) => standing.options.includes(option))) return group;
  }
  const parts = standing.kind === 'all' ? standing.filters : [standing];
  return parts.some((part) => isEqual(part, group))
    ? standing
    : { kind: 'all', filters: [...parts, group] };
}

export function followOptions(filter: Filter, options: string[], renames: Renames): Filter {
  if (filter.kind === 'all') {
    const filters = filter.filters.map((part) => followOptions(part, options, renames));
    return { ...filter, filters };
  }
  if (filter.kind !== 'choices') return filter;
  const renamed = filter.options.map((option) => renames.get(option) ?? option);
  return { ...filter, options: options.filter((option) => renamed.includes(option)) };
}

export function filtersWithFieldIds(filters: Filters, newIdOf: (id: string) => string): Filters {
  return mapKeys(filters, (_, id) => newIdOf(id));
}

type Shape = Record<string, unknown>;

const isBoolean = (value: unknown) => typeof value === 'boolean';
const areEnds = ({ from, to }: Shape, isEnd: (end: unknown) => boolean) =>
  [from, to].every((end) => end === undefined || isEnd(end));

const SHAPES: Record<Filter['kind'], (filter: Shape) => boolean> = {
  presence: ({ hasValue }) => isBoolean(hasValue),
  text: ({ text }) => isString(text),
  values: ({ values }) => isStrings(values),
  choices: ({ options }) => isStrings(options),
  checkbox: ({ ticked }) => isBoolean(ticked),
  numberRange: (filter) => areEnds(filter, isNumber),
  dateRange: (filter) => areEnds(filter, isDate),
  band: ({ name, label }) => isString(name) && isString(label),
  all: ({ filters }) =>
    Array.isArray(filters) &&
    filters.every((part: Shape | null) => part?.kind !== 'all' && isFilter(part)),
  flag: () => true,
};

/** Checks the shape of a filter read from a backup. */
export function isFilter(raw: unknown): raw is Filter {
  const kind = (raw as Shape | null)?.kind as Filter['kind'];
  return Object.hasOwn(SHAPES, kind) && SHAPES[kind](raw as Shape);
}
