// While a screen is at rest, it reads what its likeliest taps will need.
import { useFocusEffect } from '@react-navigation/native';
import { QueryObserver, useQueryClient } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useCallback } from 'react';
import { useStore } from 'react-redux';

import { DEFAULT_VIEW } from '@/catalog/order/views';
import type { Item, Template } from '@/catalog/types';
import { readOpeningAhead } from '@/services/editor/opening';
import { readListAhead, type Listing } from '@/services/finding/browsing';
import type { AppState } from '@/store';
import { NO_CRITERIA } from '@/store/criteria';

import { reportError } from './queryClient';
import { listingOptions } from './useListing';
import { useStableCallback } from './useStableCallback';

/** Time for a screen to finish drawing itself, and longer than the pause between two keys. */
const AT_REST_MS = 250;

/** Starts again when `shown` changes, and stops while another screen is in front. */
function useAtRest<T>(
  shown: T | undefined,
  read: (shown: T, signal: AbortSignal) => Promise<void>,
): void {
  const start = useStableCallback(read);
  useFocusEffect(
    useCallback(() => {
      if (!shown) return;
      const stop = new AbortController();
      const timer = setTimeout(() => void start(shown, stop.signal).catch(reportError), AT_REST_MS);
      return () => {
        clearTimeout(timer);
        stop.abort();
      };
    }, [shown, start]),
  );
}

/** The listing of the collection that is likeliest to be opened next. */
export function useListingReadAhead(likeliest: Template | undefined): void {
  const store = useStore<AppState>();
  const client = useQueryClient();
  useAtRest(likeliest, async (template, signal) => {
    const { views, criteria } = store.getState();
    const { id } = template.collection;
    const query = { template, order: views[id] ?? DEFAULT_VIEW, ...(criteria[id] ?? NO_CRITERIA) };
    const release = new QueryObserver(client, listingOptions(query)).subscribe(noop);
    signal.addEventListener('abort', release);
  });
}

/** For Add item, and for a sort, a search or a jump. */
export function useCollectionReadAhead(listing: Listing | undefined): void {
  useAtRest(listing, async ({ query }, signal) => {
    await readOpeningAhead(query.template.collection.id);
    await readListAhead(query, { signal });
  });
}

export function useEditorReadAhead(item: Item): void {
  useAtRest(item, ({ collectionId, id }) => readOpeningAhead(collectionId, id));
}
