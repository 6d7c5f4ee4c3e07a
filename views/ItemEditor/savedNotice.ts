// Says "Saved" once the editor has closed, since the sort or a search may put the item out of sight.
import { NavigationContainerRefContext, useLinkBuilder } from '@react-navigation/native';
import { useContext } from 'react';

import { titleOf } from '@/catalog/item/items';
import type { Values } from '@/catalog/types';
import { showNotice } from '@/components/overlay';
import { useAppNavigation } from '@/components/Screen';
import { showAddress } from '@/device/system/address';
import type { EditorSession } from '@/services/editor/session';
import { counted } from '@/utils/words';

export function savedMessage(session: EditorSession, values: Values): string {
  const { leftOutCount } = session.attachments;
  const omission = leftOutCount ? ` without ${counted(leftOutCount, 'file')}` : '';
  return `Saved “${titleOf(values, session)}”${omission}`;
}

/** Returns what closes the editor after a save. */
export function useCloseSaved(session: EditorSession): (values: Values) => void {
  const navigation = useAppNavigation();
  const { buildHref } = useLinkBuilder();
  const root = useContext(NavigationContainerRefContext);

  return (values) => {
    const { collectionId, itemId } = session;
    const behind = navigation.getState().routes.at(-2);
    const isItemBehind = behind?.name === 'ItemDetail';
    const view = () => navigation.navigate('ItemDetail', { collectionId, itemId });
    if (behind) showAddress(buildHref(behind.name, behind.params));
    navigation.goBack();
    if (isItemBehind && !session.attachments.leftOutCount) return;

    const takeDown = showNotice({
      message: savedMessage(session, values),
      action: isItemBehind ? undefined : { label: 'View', run: view },
    });
    // It belongs to the screen that the editor returned to.
    const stopWatching = root?.addListener('state', () => {
      if (root.getCurrentRoute()?.key === behind?.key) return;
      takeDown();
      stopWatching?.();
    });
  };
}
