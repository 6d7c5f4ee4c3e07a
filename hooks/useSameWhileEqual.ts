import { useMemo } from 'react';

/** A copy of small, plain data, which stays the same object for as long as its contents do. */
export function useSameWhileEqual<T extends object>(value: T): T {
  const text = JSON.stringify(value);
  return useMemo(() => JSON.parse(text) as T, [text]);
}
