import { useCallback } from 'react';
import { useDispatch } from 'react-redux';

import { DEFAULT_VIEW, type View } from '@/catalog/order/views';
import { loadViews } from '@/services/finding/viewChoices';
import { viewChosen, viewsLoaded } from '@/store/views';

import { useStoreValue } from './useStore';

export function useView(collectionId: string): View {
  return useStoreValue((state) => state.views[collectionId] ?? DEFAULT_VIEW);
}

/** For what need not render when another choice changes. */
export function useViewChoice<K extends keyof View>(collectionId: string, name: K): View[K] {
  return useStoreValue((state) => (state.views[collectionId] ?? DEFAULT_VIEW)[name]);
}

export function useChooseView(collectionId: string): (choice: Partial<View>) => void {
  const dispatch = useDispatch();
  return useCallback(
    (choice) => void dispatch(viewChosen({ collectionId, choice })),
    [dispatch, collectionId],
  );
}

/** For a write that brings collections in with their own views, as a restore does. */
export function useReloadViews(): () => Promise<void> {
  const dispatch = useDispatch();
  return async () => void dispatch(viewsLoaded(await loadViews()));
}
