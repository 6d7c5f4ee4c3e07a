// The one way to offer Undo: a notice that lasts as long as the offer, and ends it when it goes.
import type { Routes } from '@/constants/routes';
import { useRefresh } from '@/hooks/queryClient';
import { endSelection } from '@/hooks/useSelection';
import type { Undo } from '@/services/undo';
import { Cancelled } from '@/utils/errors';

import { showNotice } from './overlay';
import { withProgressIfLong } from './overlay/withProgressIfLong';
import { useAppNavigation } from './Screen';

/** Call it from a screen. The offer outlives that screen. */
export function useUndoOffer(): (message: string, undo: Undo) => void {
  const navigation = useAppNavigation();
  const refresh = useRefresh();

  return (message, undo) => {
    const earlier = new Set(navigation.getState().routes.map(({ key }) => key));

    /** An editor does not follow changes, and a removed collection has nothing left to show. */
    function leaveStrandedScreens(): void {
      const { routes } = navigation.getState();
      const first = routes.findIndex(({ key, name, params }) => {
        const { collectionId, itemId } = (params ?? {}) as Partial<Routes['ItemEditor']>;
        if (!collectionId) return false;
        const isNewEditor = name === 'ItemEditor' && !earlier.has(key);
        return undo.removes(collectionId) || (isNewEditor && undo.alters(collectionId, itemId));
      });
      if (first > 0) navigation.pop(routes.length - first);
    }

    async function run(): Promise<void> {
      // First, since a screen refuses to be left until it has been drawn without its selection.
      endSelection();
      try {
        await withProgressIfLong('Undoing', undo.run);
      } catch (error) {
        offer();
        if (error instanceof Cancelled) return;
        throw error;
      }
      leaveStrandedScreens();
      await refresh();
    }

    function offer(): void {
      if (!undo.isOpen.get()) return;
      const takeDown = showNotice({ message, action: { label: 'Undo', run }, onEnd: undo.end });
      undo.isOpen.subscribe(takeDown);
    }
    if (undo.isOpen.get()) offer();
    else showNotice({ message });
  };
}
