import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { listCollectionGlances, type CollectionGlance } from '@/services/totals/collectionGlances';

const NONE = {};

/** By collection, each with up to `faceCount` of its figures. */
export function useCollectionGlances(faceCount: number): Record<string, CollectionGlance> {
  const isFocused = useIsFocused();
  const { data } = useQuery({
    queryKey: ['collections', 'glances', faceCount],
    queryFn: ({ signal }) => listCollectionGlances(faceCount, { signal }),
    placeholderData: keepPreviousData,
    // A save on a later screen must not wait for it.
    enabled: isFocused,
  });
  return data ?? NONE;
}
