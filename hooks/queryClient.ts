import {
  MutationCache,
  QueryCache,
  QueryClient,
  notifyManager,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useCallback } from 'react';

import { takeChanged, type Subject } from '@/db/changedSubjects';
import { noteFailure } from '@/services/errorLog';
import { Cancelled, Refusal } from '@/utils/errors';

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

const latestRefresh = new WeakMap<QueryClient, Promise<unknown>>();

/** A query's key starts with the subject that it reads, or with a list of them. */
function refreshChanged(client: QueryClient): Promise<unknown> {
  const changed = takeChanged();
  const rereading = client.invalidateQueries({
    predicate: ({ queryKey }) =>
      [queryKey[0]].flat().some((one) => changed.includes(one as Subject)),
  });
  // An earlier refresh may have taken this caller's changes, and still be reading.
  const refresh = Promise.all([latestRefresh.get(client), rereading]).then(() => undefined);
  latestRefresh.set(client, refresh);
  return refresh;
}

/** Reads again whatever has been written since the last refresh. */
export function useRefresh(): () => Promise<unknown> {
  const client = useQueryClient();
  return useCallback(() => refreshChanged(client), [client]);
}

/** Resolves once what the write touched has been read again, so no stale row can be tapped. */
export function useWrite<A extends unknown[], R>(
  write: (...args: A) => Promise<R>,
): (...args: A) => Promise<R> {
  const refresh = useRefresh();
  const { mutateAsync } = useMutation({
    mutationFn: (args: A) => write(...args),
    onSettled: () => refresh(),
  });
  return (...args) => mutateAsync(args);
}
