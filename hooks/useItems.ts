import {
  keepPreviousData,
  queryOptions,
  skipToken,
  useQuery,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useEffect } from 'react';

import { chooseCover } from '@/services/collections';
import type { ItemRow, Listing } from '@/services/finding/browsing';
import { duplicateItem, loadItem, type ItemWithMedia } from '@/services/items';
import { listMarkers, type ItemMarker } from '@/services/finding/places';
import { shareItem } from '@/services/export/sharingItems';
import { observable } from '@/utils/observable';

import { reportError, useWrite } from './queryClient';
import { useObservable } from './useObservable';

const itemQuery = (itemId: string | undefined) =>
  queryOptions({
    queryKey: ['items', 'one', itemId],
    queryFn: itemId ? () => loadItem(itemId) : skipToken,
  });

/** Keeps the item before until this one has loaded, so that a page never goes blank between two. */
export function useItem(itemId: string): UseQueryResult<ItemWithMedia> {
  return useQuery({ ...itemQuery(itemId), placeholderData: keepPreviousData });
}

const NO_PAGES: Listing['rows']['pages'] = observable<ReadonlyMap<number, (ItemRow | null)[]>>(
  new Map(),
);

/** The id of a listing's item, which is also read ahead. Undefined past either end. */
export function useItemAt(listing: Listing | undefined, index: number): string | undefined {
  const rows = listing?.seqs[index] === undefined ? undefined : listing.rows;
  const id = useObservable(rows?.pages ?? NO_PAGES, () => rows?.rowAt(index)?.id);
  useEffect(() => {
    rows?.reach(index).catch(reportError);
    return rows?.hold(index);
  }, [rows, index]);
  useQuery({ ...itemQuery(id), notifyOnChangeProps: [] });
  return id;
}

export function useMarkers(collectionId: string): UseQueryResult<ItemMarker[]> {
  return useQuery({
    queryKey: ['items', 'markers', collectionId],
    queryFn: () => listMarkers(collectionId),
    structuralSharing: false,
  });
}

export function useChooseCover(): typeof chooseCover {
  return useWrite(chooseCover);
}

export function useDuplicate(): typeof duplicateItem {
  return useWrite(duplicateItem);
}

export function useShareItem(): typeof shareItem {
  return useWrite(shareItem);
}
