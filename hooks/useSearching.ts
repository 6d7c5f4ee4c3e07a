import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { Group } from '@/catalog/order/groups';
import type { FieldDef, Template } from '@/catalog/types';
import type { Listing } from '@/services/finding/browsing';
import {
  countEverywhere,
  nearSpelling,
  prepareSearch,
  repeatingValues,
  searchEverywhere,
  type CollectionMatches,
} from '@/services/finding/searching';
import { editField } from '@/services/templateChanges';

import { reportError, useWrite } from './queryClient';

/** A change of fields is a write, which refreshes every query of items. */
const idsOf = (templates: Template[]) => templates.map(({ collection }) => collection.id);

export function useSearchEverywhere(
  templates: Template[],
  search: string,
  enabled = true,
): UseQueryResult<Listing[]> {
  return useQuery({
    enabled,
    queryKey: ['items', 'everywhere', idsOf(templates), search],
    queryFn: ({ signal }) => searchEverywhere(templates, search, signal),
    placeholderData: keepPreviousData,
    structuralSharing: false,
  });
}

export function useMatchCounts(templates: Template[], search: string): CollectionMatches[] {
  const { data } = useQuery({
    queryKey: ['items', 'counts', idsOf(templates), search],
    queryFn: ({ signal }) => countEverywhere(templates, search, signal),
    structuralSharing: false,
  });
  return data ?? [];
}

export function useNearSpelling(templates: Template[], search: string): string | null {
  const { data } = useQuery({
    queryKey: ['items', 'spelling', idsOf(templates), search],
    queryFn: () => nearSpelling(templates, search),
  });
  return data ?? null;
}

export function useRepeatingValues(template: Template, field: FieldDef): Group[] {
  const { data } = useQuery({
    queryKey: ['items', 'values', field],
    queryFn: () => repeatingValues(template, field),
    structuralSharing: false,
  });
  return data ?? [];
}

/** Switches a choices field between A to Z and the order of its options. */
export function useSortAlphabetically(): (field: FieldDef, isOn: boolean) => Promise<void> {
  const edit = useWrite(editField);
  return (field, sortsAlphabetically) =>
    edit(field, { spec: { ...field, sortsAlphabetically }, renames: new Map() });
}

/** Call it when a search box gains the focus. */
export function warmUpSearch(templates: Template[]): void {
  prepareSearch(templates).catch(reportError);
}
