// What a menu asks as it opens, to leave out the entries that have nothing to show yet.
import { isFirstShelf } from '@/catalog/collection/handful';
import { withSql } from '@/db/connection';
import { hasHistory, readItemEntries } from '@/db/historyQueries';

import { listCollections } from './collections';

export async function hasOnlyFirstShelf(): Promise<boolean> {
  return isFirstShelf(await listCollections());
}

export function collectionHasHistory(collectionId: string): Promise<boolean> {
  return withSql((sql) => hasHistory(sql, collectionId));
}

export async function itemHasHistory(seq: number): Promise<boolean> {
  return (await withSql((sql) => readItemEntries(sql, seq))).length > 0;
}
