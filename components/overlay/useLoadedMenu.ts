import { useRef } from 'react';

import { runOrTell, showMenu, type MenuActions } from './questions';

/** Returns what opens a menu whose entries must be read first. A tap during the wait opens no second one. */
export function useLoadedMenu(title: string, load: () => Promise<MenuActions>): () => void {
  const isLoading = useRef(false);
  return () => {
    if (isLoading.current) return;
    isLoading.current = true;
    runOrTell('Could not open the menu', async () => {
      showMenu(title, await load().finally(() => (isLoading.current = false)));
    });
  };
}
