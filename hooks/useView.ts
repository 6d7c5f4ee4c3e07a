import { useCallback } from 'react';
import { useDispatch, useStore } from 'react-redux';

import { DEFAULT_VIEW, type View } from '@/catalog/order/views';
import { loadViews } from '@/services/finding/viewChoices';
import type { AppState } from '@/store';
import { viewChosen, viewsLoaded } from '@/store/views';

import { useStoreValue } from './useStore';

export function useView(collectionId: string): View {
  return useStoreValue((state) => state.views[collectionId] ?? DEFAULT_VIEW);
}

/** For what need not render when another choice changes. */
export function useViewChoice<K extends keyof View>(collectionId: string, name: K): View[K] {
  return useStoreValue((state) => (state.views[collectionId] ?? DEFAULT_VIEW)[name]);
}

/** For a tap, so that its button need not render at every change. */
export function useCurrentView(collectionId: string): () => View {
  const store = useStore<AppState>();
  return () => store.getState().views[collectionId] ?? DEFAULT_VIEW;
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
