import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import type { MoneyTotal } from '@/catalog/totals/totals';
import { listCollectionValues } from '@/services/totals/collectionValues';

/** By collection, for those with an amount. */
export function useCollectionValues(): Record<string, MoneyTotal> {
  const isFocused = useIsFocused();
  const { data } = useQuery({
    queryKey: ['collections', 'values'],
    queryFn: ({ signal }) => listCollectionValues({ signal }),
    // A save on a later screen must not wait for it.
    enabled: isFocused,
  });
  return data ?? {};
}
