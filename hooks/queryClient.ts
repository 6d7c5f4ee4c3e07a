import { QueryCache, QueryClient, notifyManager, useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

import { logError } from '@/services/errorLog';
import { Cancelled, Refusal } from '@/utils/errors';

/** The first part of every query key. */
export type Entity = 'collections' | 'template' | 'items' | 'drafts' | 'settings';

// By default results reach the screen a timer later, after Save has already gone back to the list.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

export function reportError(error: unknown): void {
  if (!(error instanceof Refusal || error instanceof Cancelled)) void logError(error);
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: reportError }),
    // The data is on the device and changes only through our own writes.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
    },
  });
}

export function useRefresh(): (entities: readonly Entity[]) => Promise<unknown> {
  const client = useQueryClient();
  return useCallback(
    (entities) =>
      client.invalidateQueries({
        predicate: ({ queryKey }) => entities.includes(queryKey[0] as Entity),
      }),
    [client],
  );
}

/** Resolves once what the write touched has been read again, so no stale row can be tapped. */
export function useWrite<A extends unknown[], R>(
  write: (...args: A) => Promise<R>,
  touches: readonly Entity[],
): (...args: A) => Promise<R> {
  const refresh = useRefresh();
  return async (...args) => {
    try {
      return await write(...args);
    } finally {
      await refresh(touches);
    }
  };
}

export const CATALOG: readonly Entity[] = ['collections', 'template', 'items', 'drafts'];
