import { isHandful } from '@/catalog/collection/handful';
import { useObservable } from '@/hooks/useObservable';

import type { LatestListing } from './Listed';

/** Whether the whole collection is one, whatever the search and filters leave of it. */
export function useIsHandful(listed: LatestListing): boolean {
  return useObservable(listed, (listing) => isHandful(listing?.total ?? 0));
}
