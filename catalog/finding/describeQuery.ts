import { activeFilters, describeFilter, type Filters } from './filters';
import type { FieldDef, Locale } from '../types';

/** The search and each filter in words. A filter on a field that is not `shown` is only named. */
export function describeConditions(
  {
    search,
    filters,
    template,
  }: { search: string; filters: Filters; template: { fields: FieldDef[] } },
  locale: Locale,
  shown = template.fields,
): string[] {
  return [
    ...(search.trim() ? [`Search: “${search.trim()}”`] : []),
    ...activeFilters(filters, template.fields).map((active) =>
      shown.some(({ id }) => id === active.field.id)
        ? describeFilter(active, locale)
        : `Filtered by ${active.field.name}`,
    ),
  ];
}
