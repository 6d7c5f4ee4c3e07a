// What a row or a tile needs to draw the item at one position of a listing.
import { memoize } from 'es-toolkit';

import { filesWithId, leadingMediaId } from '@/catalog/item/items';
import { rowWording } from '@/catalog/item/rowText';
import type { Group } from '@/catalog/order/groups';
import { OWNED } from '@/components/items/marks';
import type { ShownItem } from '@/components/items/RowContent';
import { deviceLocale } from '@/device/system/locale';
import { useRow } from '@/hooks/useListing';
import type { ItemRow, Listing } from '@/services/finding/browsing';

import { useIsTicked } from './ItemTouchable';

export interface CellProps {
  listing: Listing;
  index: number;
  /** The group whose heading stands over it. */
  group?: Pick<Group, 'isOneValue'>;
}

interface Cell extends ShownItem {
  item?: ItemRow;
  isTicked: boolean | undefined;
}

const wordingsOf = memoize(
  ({ query: { template, order } }: Listing) =>
    memoize((isHeaded: boolean) =>
      rowWording(template.fields, deviceLocale(), order.sort, isHeaded),
    ),
  { cache: new WeakMap() as never },
);

export function useCell({ listing, index, group }: CellProps): Cell {
  const item = useRow(listing, index);
  const isTicked = useIsTicked(item);
  if (!item) return { isTicked };
  const { fields } = listing.query.template;
  return {
    item,
    isTicked,
    badge: listing.owned?.[item.seq] ? OWNED : undefined,
    text: wordingsOf(listing)(Boolean(group?.isOneValue))(item),
    file: item.files.length
      ? filesWithId(leadingMediaId(item.values, fields), item.files).thumbUri
      : undefined,
  };
}
