import { useCallback, useLayoutEffect, useRef } from 'react';

/** For a handler: it keeps its identity, so that what it is given to is not drawn again. */
export function useStableCallback<A extends unknown[], R>(
  callback: (...args: A) => R,
): (...args: A) => R {
  const latest = useRef(callback);
  useLayoutEffect(() => {
    latest.current = callback;
  });
  return useCallback((...args) => latest.current(...args), []);
}
