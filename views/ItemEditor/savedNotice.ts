// Says "Saved" once the editor has closed, since the sort or a search may put the item out of sight.
import { useEffect } from 'react';

import { titleOf } from '@/catalog/items';
import type { Values } from '@/catalog/types';
import { showNotice } from '@/components/overlay';
import { useAppNavigation } from '@/components/Screen';
import type { EditorSession } from '@/hooks/useEditor';

let takeDown: (() => void) | undefined;

export function savedMessage(session: EditorSession, values: Values): string {
  return `Saved “${titleOf(values, session)}”`;
}

/** Returns what closes the editor after a save. */
export function useCloseSaved(session: EditorSession): (values: Values) => void {
  const navigation = useAppNavigation();
  // The last item's notice would cover this one's form.
  useEffect(() => takeDown?.(), []);

  return (values) => {
    const { collectionId, itemId } = session.draft.get();
    const isItemBehind = navigation.getState().routes.at(-2)?.name === 'ItemDetail';
    const view = () => navigation.navigate('ItemDetail', { collectionId, itemId });
    navigation.goBack();
    if (!isItemBehind) {
      const message = savedMessage(session, values);
      takeDown = showNotice({ message, action: { label: 'View', run: view } });
    }
  };
}
