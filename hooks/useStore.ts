import { useDispatch, useSelector } from 'react-redux';

import type { Filter } from '@/catalog/filters';
import type { AppState } from '@/store';
import {
  NOT_NARROWED,
  filterSet,
  filtersCleared,
  searchTyped,
  type Narrowing,
} from '@/store/narrowing';

export const useStoreValue = useSelector.withTypes<AppState>();

export function useNarrowing(collectionId: string): Narrowing {
  return useStoreValue((state) => state.narrowing[collectionId] ?? NOT_NARROWED);
}

export interface NarrowingActions {
  setSearch(search: string): void;
  setFilter(fieldId: string, filter: Filter | null): void;
  clearFilters(): void;
}

export function useNarrowingActions(collectionId: string): NarrowingActions {
  const dispatch = useDispatch();
  return {
    setSearch: (search) => dispatch(searchTyped({ collectionId, search })),
    setFilter: (fieldId, filter) => dispatch(filterSet({ collectionId, fieldId, filter })),
    clearFilters: () => dispatch(filtersCleared({ collectionId })),
  };
}
