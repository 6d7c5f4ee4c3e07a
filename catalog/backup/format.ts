// What a backup holds, and how its records are written.
import type { Draft } from '../editor/drafts';
import { DATE_ADDED } from '../order/sorting';
import type { Collection, ItemRecord, Template } from '../types';
import type { View } from '../order/views';

export const BACKUP_FORMAT = 3;
export const CATALOG_ENTRY = 'catalog.json';
export const MEDIA_FOLDER = 'media/';

export interface BackedUpCollection extends Template {
  view: View;
  /** In the order in which they were added. */
  items: ItemRecord[];
  drafts: Draft[];
}

/** The first sort level and the layout are repeated beside the view, where format 1 has them. */
export function collectionRecord(collection: Collection, view: View): object {
  const [{ id, direction } = { id: DATE_ADDED, direction: 'desc' }] = view.sort;
  return {
    ...collection,
    sortFieldId: id === DATE_ADDED ? null : id,
    sortDir: direction,
    viewMode: view.viewMode,
    tableFieldIds: view.tableFieldIds,
    view,
  };
}
