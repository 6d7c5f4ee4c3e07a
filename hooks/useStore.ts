import { useMemo } from 'react';
import { useSelector, useStore } from 'react-redux';

import { activeFilters, type Filter, type Filters } from '@/catalog/finding/filters';
import type { Template } from '@/catalog/types';
import type { AppState } from '@/store';
import { NO_CRITERIA, filterSet, filtersSet, searchTyped, type Criteria } from '@/store/criteria';

export const useStoreValue = useSelector.withTypes<AppState>();

const criteriaIn = (state: AppState, collectionId: string) =>
  state.criteria[collectionId] ?? NO_CRITERIA;

export function useCriteria(collectionId: string): Criteria {
  return useStoreValue((state) => criteriaIn(state, collectionId));
}

export function useSearch(collectionId: string): string {
  return useStoreValue((state) => criteriaIn(state, collectionId).search);
}

/** For what a keystroke in the search need not redraw. */
export function useFilters(collectionId: string): Filters {
  return useStoreValue((state) => criteriaIn(state, collectionId).filters);
}

export function useFilter(collectionId: string, fieldId: string): Filter | undefined {
  return useStoreValue((state) => state.criteria[collectionId]?.filters[fieldId]);
}

export function useIsFiltered({ collection, fields }: Template): boolean {
  return useStoreValue(
    (state) => activeFilters(criteriaIn(state, collection.id).filters, fields).length > 0,
  );
}

export interface CriteriaActions {
  /** For a tap, so that its button need not render at every change. */
  currentFilters(): Filters;
  setSearch(search: string): void;
  setFilter(fieldId: string, filter: Filter | null): void;
  setFilters(filters: Filters): void;
  clearFilters(): void;
}

export function useCriteriaActions(collectionId: string): CriteriaActions {
  const { dispatch, getState } = useStore<AppState>();
  return useMemo(
    () => ({
      currentFilters: () => criteriaIn(getState(), collectionId).filters,
      setSearch: (search) => dispatch(searchTyped({ collectionId, search })),
      setFilter: (fieldId, filter) => dispatch(filterSet({ collectionId, fieldId, filter })),
      setFilters: (filters) => dispatch(filtersSet({ collectionId, filters })),
      clearFilters: () => dispatch(filtersSet({ collectionId, filters: {} })),
    }),
    [dispatch, getState, collectionId],
  );
}
