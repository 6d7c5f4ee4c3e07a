import { createContext, useContext, useLayoutEffect, useRef, type ReactNode } from 'react';
import { Platform, type StyleProp, type ViewStyle } from 'react-native';

import { useAppNavigation } from '@/components/Screen';
import { Touchable } from '@/components/themed';
import { tick } from '@/device/input/haptics';
import { toggleRow, useIsSelected } from '@/hooks/useSelection';
import type { ItemRow } from '@/services/finding/browsing';

/** Null in a list whose rows cannot be selected. */
export const IsSelecting = createContext<boolean | null>(null);

const TICKED_STATE = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

/** Undefined while nothing is being selected. */
export function useIsTicked(item: ItemRow | undefined): boolean | undefined {
  const isSelected = useIsSelected(item?.seq);
  return useContext(IsSelecting) ? isSelected : undefined;
}

interface ItemTouchableProps {
  item: ItemRow | undefined;
  isTicked: boolean | undefined;
  fades?: boolean;
  style: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** A tap opens the item, and a hold starts selecting. It keeps its size while its row loads. */
export function ItemTouchable({
  item,
  isTicked,
  fades,
  style,
  children,
}: ItemTouchableProps): ReactNode {
  const navigation = useAppNavigation();
  const isSelecting = useContext(IsSelecting);
  // Looked up at the tap, so that the button need not render when it is given another item.
  const shown = useRef(item);
  useLayoutEffect(() => void (shown.current = item), [item]);

  function toggle(): void {
    if (shown.current) toggleRow(shown.current.collectionId, shown.current.seq);
  }
  function open(): void {
    if (!shown.current) return;
    const { collectionId, id: itemId } = shown.current;
    navigation.navigate('ItemDetail', { collectionId, itemId });
  }
  function hold(): void {
    tick();
    toggle();
  }

  // It stays a button: a browser would replace the element, and lose the finger that holds it.
  const state = { [TICKED_STATE]: isTicked };
  return (
    <Touchable
      testID={item && 'item-row'}
      {...state}
      aria-label={item ? undefined : 'Loading'}
      tone={isTicked ? 'confirm' : 'clear'}
      fades={fades}
      // A ticked row may leave the list, and the next one take its place under the finger.
      repeatsAs={isSelecting ? item?.id : undefined}
      style={style as ViewStyle}
      onPress={isSelecting ? toggle : open}
      onLongPress={isSelecting === null ? undefined : hold}
    >
      {children}
    </Touchable>
  );
}
