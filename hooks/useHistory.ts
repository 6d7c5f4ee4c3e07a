import { keepPreviousData, skipToken, useQuery, type UseQueryResult } from '@tanstack/react-query';

import type { ValuePoint } from '@/catalog/history/valuePoints';
import type { FieldDef } from '@/catalog/types';
import type { ItemQuery } from '@/services/finding/browsing';
import {
  listActionEntries,
  listActions,
  loadItemHistory,
  loadItemValues,
  loadTotalValues,
  type Action,
  type ItemHistory,
  type TitledEntry,
} from '@/services/history/reading';
import { clearHistory, revertAction, revertMove, revertValue } from '@/services/history/reverting';

import { useWrite } from './queryClient';
import { questionOf } from './useListing';

export function useItemHistory(itemId: string): UseQueryResult<ItemHistory> {
  return useQuery({
    queryKey: ['items', 'history', itemId],
    queryFn: () => loadItemHistory(itemId),
  });
}

export function useActions(collectionId: string, most: number): UseQueryResult<Action[]> {
  return useQuery({
    queryKey: ['items', 'actions', collectionId, most],
    queryFn: () => listActions(collectionId, most),
    placeholderData: keepPreviousData,
  });
}

export function useActionEntries(
  collectionId: string,
  at: number,
  most: number,
): UseQueryResult<TitledEntry[]> {
  return useQuery({
    queryKey: ['items', 'action', collectionId, at, most],
    queryFn: () => listActionEntries(collectionId, at, most),
    placeholderData: keepPreviousData,
  });
}

export function useItemValues(value: FieldDef | undefined, seq: number): ValuePoint[] | undefined {
  return useQuery({
    queryKey: ['items', 'values', value?.id, seq],
    queryFn: value ? () => loadItemValues(value, seq) : skipToken,
    // Most items have no line, and their page need not be drawn again to learn it.
    select: (points) => (points.length > 1 ? points : undefined),
  }).data;
}

export function useTotalValues(query: ItemQuery): ValuePoint[] | undefined {
  return useQuery({
    queryKey: ['items', 'total values', questionOf(query), query.template.fields],
    queryFn: () => loadTotalValues(query),
    select: (points) => (points.length > 1 ? points : undefined),
  }).data;
}

export function useHistoryWrites() {
  return {
    revertValue: useWrite(revertValue),
    revertMove: useWrite(revertMove),
    revertAction: useWrite(revertAction),
    clear: useWrite(clearHistory),
  };
}
