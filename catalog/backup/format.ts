// What a backup holds, and how its records are written.
import type { Draft } from '../editor/drafts';
import { DATE_ADDED } from '../order/sorting';
import type { Collection, ItemRecord, Template } from '../types';
import type { View } from '../order/views';

export const BACKUP_FORMAT = 3;
export const CATALOG_ENTRY = 'catalog.json';
export const MEDIA_FOLDER = 'media/';

/** What a collection held, so that a damaged backup can say what it has lost. */
export interface Counts {
  items: number;
  drafts: number;
}

export interface BackedUpCollection extends Template {
  view: View;
  counts: Counts | null;
  /** In the order in which they were added, with only their naming values, choices and media. */
  items: ItemRecord[];
  drafts: Draft[];
}

/** The first sort level and the layout are repeated beside the view, where format 1 has them. */
export function collectionRecord(collection: Collection, view: View, counts: Counts): object {
  const [{ id, direction } = { id: DATE_ADDED, direction: 'desc' }] = view.sort;
  return {
    ...collection,
    sortFieldId: id === DATE_ADDED ? null : id,
    sortDir: direction,
    viewMode: view.viewMode,
    tableFieldIds: view.tableFieldIds,
    view,
    counts,
  };
}
