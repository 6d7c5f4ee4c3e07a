import type { Item } from '@/catalog/types';
import type { Undo } from '@/services/undo';

import type { AddFigure } from '../itemActions/useAddFigure';
import type { ItemActions } from '../itemActions/useItemActions';

/** Overlays stand outside the navigator, so the screen hands over whatever needs it. */
export interface ScanActions {
  /** The collection that the scan began in. */
  collectionId: string | undefined;
  open(item: Item): void;
  buy: ItemActions['buy'];
  add: AddFigure;
  offerUndo(message: string, undo: Undo): void;
}
