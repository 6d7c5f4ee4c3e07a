import { createAction } from '@reduxjs/toolkit';

/** The ids of all the collections there are. What is kept for any other can go. */
export const collectionsListed = createAction<string[]>('collectionsListed');

/** A key starts with its collection's id. */
export function dropUnlisted(kept: Record<string, unknown>, collectionIds: string[]): void {
  for (const key of Object.keys(kept))
    if (!collectionIds.some((id) => key.startsWith(id))) delete kept[key];
}
