import { createAction } from '@reduxjs/toolkit';

/** The ids of every collection's fields, by collection. What is kept for any other can go. */
export const catalogListed = createAction<Record<string, string[]>>('catalogListed');

/** A key starts with the id that it belongs to. */
export function dropUnlisted(kept: Record<string, unknown>, ids: string[]): void {
  for (const key of Object.keys(kept)) if (!ids.some((id) => key.startsWith(id))) delete kept[key];
}
