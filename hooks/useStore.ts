import { useMemo } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import type { Filter, Filters } from '@/catalog/finding/filters';
import type { AppState } from '@/store';
import {
  NO_CRITERIA,
  filterSet,
  filtersCleared,
  searchTyped,
  type Criteria,
} from '@/store/criteria';

export const useStoreValue = useSelector.withTypes<AppState>();

export function useCriteria(collectionId: string): Criteria {
  return useStoreValue((state) => state.criteria[collectionId] ?? NO_CRITERIA);
}

/** For what a keystroke in the search need not redraw. */
export function useFilters(collectionId: string): Filters {
  return useStoreValue((state) => (state.criteria[collectionId] ?? NO_CRITERIA).filters);
}

export interface CriteriaActions {
  setSearch(search: string): void;
  setFilter(fieldId: string, filter: Filter | null): void;
  clearFilters(): void;
}

export function useCriteriaActions(collectionId: string): CriteriaActions {
  const dispatch = useDispatch();
  return useMemo(
    () => ({
      setSearch: (search) => dispatch(searchTyped({ collectionId, search })),
      setFilter: (fieldId, filter) => dispatch(filterSet({ collectionId, fieldId, filter })),
      clearFilters: () => dispatch(filtersCleared({ collectionId })),
    }),
    [dispatch, collectionId],
  );
}
