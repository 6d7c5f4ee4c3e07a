import {
  MutationCache,
  QueryCache,
  QueryClient,
  notifyManager,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { noteFailure } from '@/services/errorLog';
import { Cancelled, Refusal } from '@/utils/errors';

/** The first part of every query key. */
export type Entity = 'collections' | 'template' | 'items' | 'drafts' | 'settings';

// By default results reach the screen a timer later, after Save has already gone back to the list.
notifyManager.setScheduler((notify) => void Promise.resolve().then(notify));

const reported = new WeakSet<object>();

/** Once for each error, however many layers it passes through. */
export function reportError(error: unknown): void {
  if (error instanceof Refusal || error instanceof Cancelled || reported.has(error as object))
    return;
  if (error instanceof Object) reported.add(error);
  void noteFailure(error);
}

export function createQueryClient(): QueryClient {
  return new QueryClient({
    queryCache: new QueryCache({ onError: reportError }),
    mutationCache: new MutationCache({ onError: reportError }),
    // The data is on the device and changes only through our own writes.
    defaultOptions: {
      queries: { networkMode: 'always', retry: false, staleTime: Infinity, gcTime: 0 },
      mutations: { networkMode: 'always', gcTime: 0 },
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
  const { mutateAsync } = useMutation({
    mutationFn: (args: A) => write(...args),
    onSettled: () => refresh(touches),
  });
  return (...args) => mutateAsync(args);
}

export const CATALOG: readonly Entity[] = ['collections', 'template', 'items', 'drafts'];
