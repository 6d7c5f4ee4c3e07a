// Addresses for the screens, which give the browser its Back button and survive a reload.
import { getStateFromPath, type LinkingOptions } from '@react-navigation/native';

import type { Routes } from '@/constants/routes';

const config: LinkingOptions<Routes>['config'] = {
  initialRouteName: 'Collections',
  screens: {
    Collections: '',
    Settings: 'settings',
    Import: 'import',
    Collection: 'collections/:collectionId',
    ItemDetail: 'collections/:collectionId/items/:itemId',
    ItemEditor: 'collections/:collectionId/edit/:itemId?',
    History: 'collections/:collectionId/items/:itemId/history',
    RecentChanges: 'collections/:collectionId/changes',
    Template: 'collections/:collectionId/template',
    Map: 'collections/:collectionId/map',
    Totals: 'collections/:collectionId/totals',
    Export: 'collections/:collectionId/export',
  },
};

/** Puts the collection underneath its own screens, so that Back from one leads there. */
const stateWithCollection: typeof getStateFromPath = (path, options) => {
  const state = getStateFromPath(path, options);
  const [home, screen] = state?.routes ?? [];
  const { collectionId } = (screen?.params ?? {}) as { collectionId?: string };
  if (!home || !screen || !collectionId || screen.name === 'Collection') return state;
  return { routes: [home, { name: 'Collection', params: { collectionId } }, screen] };
};

export function linking(acceptsLink: () => boolean): LinkingOptions<Routes> {
  return {
    prefixes: ['collectible-catalog://'],
    config,
    getStateFromPath: (path, options) =>
      acceptsLink() ? stateWithCollection(path, options) : undefined,
  };
}
