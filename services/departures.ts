// Tells an open editor that its item or its collection has gone.
import type { Applied } from '@/db/batch';

interface Watched {
  collectionId: string;
  itemId: string;
}

/** An item has also gone when it has moved to another collection. */
export type Departed = 'item' | 'collection';

const watchers = new Set<(applied: Applied) => void>();

/** Calls `onGone` once, straight after the commit. Returns the way to stop watching. */
export function watchForDeparture(
  { collectionId, itemId }: Watched,
  onGone: (departed: Departed) => void,
): () => void {
  const stop = () => void watchers.delete(watcher);
  function watcher({ removedCollectionIds, departedItemIds }: Applied): void {
    const isCollectionGone = removedCollectionIds.includes(collectionId);
    if (!isCollectionGone && !departedItemIds.has(itemId)) return;
    stop();
    onGone(isCollectionGone ? 'collection' : 'item');
  }
  watchers.add(watcher);
  return stop;
}

export function announceDepartures(applied: Applied): void {
  for (const watcher of watchers) watcher(applied);
}
