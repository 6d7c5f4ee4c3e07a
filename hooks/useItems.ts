import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ItemQuery } from '@/services/browsing';
import { deleteItem, duplicateItem, loadItem, type ItemWithMedia } from '@/services/items';
import { listPins, type ItemPin } from '@/services/places';
import { computeTotals, type Totals } from '@/services/totals';

import { CATALOG, useWrite } from './queryClient';

export type { ItemPin, ItemWithMedia, Totals };

export function useItem(itemId: string): UseQueryResult<ItemWithMedia> {
  return useQuery({ queryKey: ['items', 'one', itemId], queryFn: () => loadItem(itemId) });
}

export function usePins(collectionId: string): UseQueryResult<ItemPin[]> {
  return useQuery({
    queryKey: ['items', 'pins', collectionId],
    queryFn: () => listPins(collectionId),
    structuralSharing: false,
  });
}

export function useTotals(query: ItemQuery): UseQueryResult<Totals> {
  return useQuery({ queryKey: ['items', 'totals', query], queryFn: () => computeTotals(query) });
}

export function useItemWrites() {
  return { duplicate: useWrite(duplicateItem, CATALOG), remove: useWrite(deleteItem, CATALOG) };
}
