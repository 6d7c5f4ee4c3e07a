import { useStore } from 'react-redux';

import { useAppNavigation } from '@/components/Screen';
import type { AppState } from '@/store';
import { searchTyped } from '@/store/criteria';

/** Shows another collection in this one's place, with the same search. */
export function useSwitchCollection(fromId: string): (collectionId: string) => void {
  const navigation = useAppNavigation();
  const store = useStore<AppState>();
  return (collectionId) => {
    const search = store.getState().criteria[fromId]?.search ?? '';
    store.dispatch(searchTyped({ collectionId, search }));
    navigation.setParams({ collectionId });
  };
}
