import type { ReactNode } from 'react';

import { useAddFigure } from '../itemActions/useAddFigure';
import { useItemActions } from '../itemActions/useItemActions';
import { present } from '../overlay';
import { useAppNavigation } from '../Screen';
import { IconButton } from '../themed';
import { useUndoOffer } from '../useUndoOffer';
import type { ScanActions } from './scanActions';
import { Scanning } from './Scanning';

/** A figure that is added goes to `collectionId` by preference. */
export function ScanButton({ collectionId }: { collectionId?: string }): ReactNode {
  const navigation = useAppNavigation();
  const actions: ScanActions = {
    collectionId,
    open: (item) =>
      navigation.navigate('ItemDetail', { collectionId: item.collectionId, itemId: item.id }),
    buy: useItemActions().buy,
    add: useAddFigure(),
    offerUndo: useUndoOffer(),
  };
  return (
    <IconButton
      label="Scan barcode"
      icon="barcode-outline"
      tone="action"
      size={24}
      onPress={() => void present((close) => <Scanning actions={actions} onClose={close} />)}
    />
  );
}
