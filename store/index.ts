import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { PERSIST, REHYDRATE, persistReducer, persistStore } from 'redux-persist';

import { withSql } from '@/db/connection';
import { readDrafts } from '@/db/drafts';
import { readSetting, writeSetting } from '@/db/settings';
import { loadTemplates } from '@/services/collections';
import { noteFailure } from '@/services/errorLog';
import { loadViews } from '@/services/finding/viewChoices';

import { criteria } from './criteria';
import { catalogListed } from './leftovers';
import { carriedInputs } from './carriedInputs';
import { preferences } from './preferences';
import { viewKeeper, views, viewsLoaded } from './views';

type Key = `persist:${string}`;

/** As 1.1.0 stored it. */
const CARRIED_KEY = 'pinnedInputs';

const storage = {
  getItem: (key: Key) => withSql((sql) => readSetting(sql, key)),
  setItem: (key: Key, value: string) => withSql((sql) => writeSetting(sql, key, value)),
  removeItem: (key: Key) => withSql((sql) => writeSetting(sql, key, null)),
};

function createStore() {
  const keptAs = (key: string) => ({
    key,
    storage,
    timeout: 0,
    writeFailHandler: (error: Error) => void noteFailure(error),
  });
  return configureStore({
    reducer: combineReducers({
      preferences: persistReducer(keptAs('preferences'), preferences.reducer),
      carriedInputs: persistReducer(keptAs(CARRIED_KEY), carriedInputs.reducer),
      criteria: criteria.reducer,
      views: views.reducer,
    }),
    middleware: (defaults) =>
      defaults({ serializableCheck: { ignoredActions: [PERSIST, REHYDRATE] } }).prepend(
        viewKeeper.middleware,
      ),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppState = ReturnType<AppStore['getState']>;

/** Resolves once the stored preferences, carried inputs and views are in it. */
export async function loadStore(): Promise<AppStore> {
  const store = createStore();
  store.dispatch(viewsLoaded(await loadViews()));
  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  // A detail that only a draft has so far may be carried already.
  const added = (await withSql((sql) => readDrafts(sql))).flatMap((draft) => draft.addedFields);
  const listed = (await loadTemplates()).map(({ collection, fields }) => {
    const own = [...fields, ...added.filter((field) => field.collectionId === collection.id)];
    return [collection.id, own.map(({ id }) => id)] as const;
  });
  store.dispatch(catalogListed(Object.fromEntries(listed)));
  return store;
}
