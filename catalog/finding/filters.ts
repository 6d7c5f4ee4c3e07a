import { uniq } from 'es-toolkit';

import { showDate } from '../values/calendar';
import { rulesOf } from '../fields';
import type { Renames, SortKey } from '../fields/rules';
import { editableNumber } from '../values/numbers';
import type { FieldDef, Locale } from '../types';

/** The items of one group of a sort, by its lowest and highest sort key. */
export interface KeyRange {
  label: string;
  from: SortKey;
  to: SortKey;
}

/** Any field takes `presence` and `groups`. The other kinds go with a type's `filter`. */
export type Filter =
  | { kind: 'presence'; hasValue: boolean }
  | {
      kind: 'groups';
      groups: KeyRange[];
      /** As the sort was when its keys were taken. */ ignoresArticles?: boolean;
    }
  | { kind: 'text'; text: string }
  | { kind: 'choices'; options: string[] }
  | { kind: 'checkbox'; ticked: boolean }
  | { kind: 'numberRange'; from?: number; to?: number }
  | { kind: 'dateRange'; from?: string; to?: string };

/** By field id. */
export type Filters = Record<string, Filter>;

export interface FieldFilter {
  field: FieldDef;
  filter: Filter;
}

function narrows(filter: Filter): boolean {
  if (filter.kind === 'text') return Boolean(filter.text.trim());
  if (filter.kind === 'choices') return filter.options.length > 0;
  if (filter.kind === 'groups') return filter.groups.length > 0;
  if (filter.kind === 'checkbox' || filter.kind === 'presence') return true;
  return filter.from !== undefined || filter.to !== undefined;
}

/** The filters that still have a field of their kind and say something. */
export function activeFilters(filters: Filters, fields: FieldDef[]): FieldFilter[] {
  return fields.flatMap((field) => {
    const filter = filters[field.id];
    return filter &&
      ['presence', 'groups', rulesOf(field).filter].includes(filter.kind) &&
      narrows(filter)
      ? [{ field, filter }]
      : [];
  });
}

export function followOptions(filter: Filter, options: string[], renames: Renames): Filter {
  // The keys of choices follow the options' order, which may have changed.
  if (filter.kind === 'groups' && options.length) return { ...filter, groups: [] };
  if (filter.kind !== 'choices') return filter;
  const renamed = filter.options.map((option) => renames.get(option) ?? option);
  return { ...filter, options: options.filter((option) => renamed.includes(option)) };
}

function describeCondition(filter: Filter, locale: Locale): string {
  if (filter.kind === 'text') return `“${filter.text.trim()}”`;
  if (filter.kind === 'choices') return filter.options.join(' or ');
  if (filter.kind === 'checkbox') return filter.ticked ? 'ticked' : 'not ticked';
  if (filter.kind === 'presence') return filter.hasValue ? 'has a value' : 'is empty';
  if (filter.kind === 'groups') return uniq(filter.groups.map(({ label }) => label)).join(' or ');
  const [from, to] = [filter.from, filter.to].map((end) =>
    typeof end === 'number' ? editableNumber(end, 0, locale) : end && showDate(end, locale),
  );
  if (from && to) return `${from} to ${to}`;
  return from ? `from ${from}` : `up to ${to}`;
}

export function describeFilter({ field, filter }: FieldFilter, locale: Locale): string {
  return `${field.name}: ${describeCondition(filter, locale)}`;
}
