// The tools for a large catalogue stay out of sight while it is small.
import type { CollectionKind } from '../types';

const A_HANDFUL = 5;

/** So few are seen at a glance, and as quickly opened one by one. */
export function isHandful(itemCount: number): boolean {
  return itemCount <= A_HANDFUL;
}

/** One owned collection with a handful of items has no use for the other kinds yet. */
export function isFirstShelf(all: { kind: CollectionKind; itemCount: number }[]): boolean {
  return (
    all.length === 1 && all.every(({ kind, itemCount }) => kind === 'owned' && isHandful(itemCount))
  );
}
