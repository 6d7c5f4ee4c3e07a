import { useSyncExternalStore } from 'react';

import type { Observable } from '@/utils/observable';

/** Renders again only when the selected part changes, so `select` must not build a new object. */
export function useObservable<T, S = T>(source: Observable<T>, select?: (value: T) => S): S {
  return useSyncExternalStore(source.subscribe, () =>
    select ? select(source.get()) : (source.get() as unknown as S),
  );
}
