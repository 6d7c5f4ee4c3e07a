import { createContext, useContext, type ReactNode } from 'react';
import { Platform } from 'react-native';

import type { Group } from '@/catalog/order/groups';
import { useAppNavigation } from '@/components/Screen';
import { Touchable, type TouchableProps } from '@/components/themed';
import { tick } from '@/device/input/haptics';
import { toggleRow, useIsSelected } from '@/hooks/useSelection';
import type { ItemRow, Listing } from '@/services/finding/browsing';

export interface CellProps {
  listing: Listing;
  index: number;
  /** The group whose heading stands over it. */
  group?: Pick<Group, 'isOneValue'>;
}

/** Null in a list whose rows cannot be selected. */
export const IsSelecting = createContext<boolean | null>(null);

/** Undefined while nothing is being selected. */
export function useIsTicked({ listing, index }: CellProps): boolean | undefined {
  const isSelected = useIsSelected(listing.seqs[index]);
  return useContext(IsSelecting) ? isSelected : undefined;
}

interface ItemTouchableProps extends TouchableProps {
  cell: CellProps;
  item: ItemRow | undefined;
  isTicked: boolean | undefined;
}

/** A tap opens the item, and a hold starts selecting. It keeps its size while its row loads. */
export function ItemTouchable({ cell, item, isTicked, ...rest }: ItemTouchableProps): ReactNode {
  const navigation = useAppNavigation();
  const isSelecting = useContext(IsSelecting);
  const collectionId = cell.listing.query.template.collection.id;
  const toggle = () => toggleRow(collectionId, cell.listing.seqs[cell.index]!);
  const open = () => item && navigation.navigate('ItemDetail', { collectionId, itemId: item.id });
  const hold = () => {
    tick();
    toggle();
  };
  return (
    <Touchable
      testID={item && 'item-row'}
      // It stays a button: a browser would replace the element, and lose the finger that holds it.
      {...{ [Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected']: isTicked }}
      aria-label={item ? undefined : 'Loading'}
      tone={isTicked ? 'confirm' : 'clear'}
      onPress={isSelecting ? toggle : open}
      onLongPress={isSelecting === null ? undefined : hold}
      {...rest}
    />
  );
}
