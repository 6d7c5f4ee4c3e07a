import { showDate } from './calendar';
import { rulesOf } from './fields';
import type { Renames } from './fields/rules';
import { editableNumber } from './numbers';
import type { FieldDef, Locale } from './types';

export type Filter =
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
  return filter.kind === 'checkbox' || filter.from !== undefined || filter.to !== undefined;
}

/** The filters that still have a field of their kind and say something. */
export function activeFilters(filters: Filters, fields: FieldDef[]): FieldFilter[] {
  return fields.flatMap((field) => {
    const filter = filters[field.id];
    return filter && filter.kind === rulesOf(field).filter && narrows(filter)
      ? [{ field, filter }]
      : [];
  });
}

export function followOptions(filter: Filter, options: string[], renames: Renames): Filter {
  if (filter.kind !== 'choices') return filter;
  const renamed = filter.options.map((option) => renames.get(option) ?? option);
  return { ...filter, options: options.filter((option) => renamed.includes(option)) };
}

function describeCondition(filter: Filter, locale: Locale): string {
  if (filter.kind === 'text') return `“${filter.text.trim()}”`;
  if (filter.kind === 'choices') return filter.options.join(' or ');
  if (filter.kind === 'checkbox') return filter.ticked ? 'ticked' : 'not ticked';
  const [from, to] = [filter.from, filter.to].map((end) =>
    typeof end === 'number' ? editableNumber(end, 0, locale) : end && showDate(end, locale),
  );
  if (from && to) return `${from} to ${to}`;
  return from ? `from ${from}` : `up to ${to}`;
}

export function describeFilter({ field, filter }: FieldFilter, locale: Locale): string {
  return `${field.name}: ${describeCondition(filter, locale)}`;
}
