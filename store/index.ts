import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { PERSIST, REHYDRATE, persistReducer, persistStore, type Storage } from 'redux-persist';

import { withSql } from '@/db/connection';
import { readDrafts } from '@/db/drafts';
import { readSetting, writeSetting } from '@/db/settings';
import { readAllTemplates } from '@/db/templates';
import { readViews } from '@/db/viewChoices';
import { noteFailure } from '@/services/errorLog';
import { together } from '@/utils/together';

import { criteria } from './criteria';
import { catalogListed } from './leftovers';
import { carriedInputs } from './carriedInputs';
import { preferences } from './preferences';
import { viewKeeper, views, viewsLoaded } from './views';

type Key = `persist:${string}`;

/** As 1.1.0 stored it. */
const CARRIED_KEY = 'pinnedInputs';

/** redux-persist writes what it has just read, which would hold up the launch. */
function storageWith(stored: Record<Key, string | null>): Storage {
  async function setItem(key: Key, value: string | null): Promise<void> {
    await withSql(async (sql) => {
      if (stored[key] !== value) await writeSetting(sql, key, value);
      stored[key] = value;
    });
  }
  return {
    getItem: (key: Key) => Promise.resolve(stored[key]),
    setItem,
    removeItem: (key: Key) => setItem(key, null),
  };
}

function createStore(storage: Storage) {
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
  const [storedViews, drafts, templates, chosen, carried] = await withSql((sql) =>
    together(
      readViews(sql),
      readDrafts(sql),
      readAllTemplates(sql),
      readSetting(sql, 'persist:preferences'),
      readSetting(sql, `persist:${CARRIED_KEY}`),
    ),
  );
  const store = createStore(
    storageWith({ 'persist:preferences': chosen, [`persist:${CARRIED_KEY}`]: carried }),
  );
  store.dispatch(viewsLoaded(storedViews));
  await new Promise<void>((resolve) => persistStore(store, null, resolve));
  // A detail that only a draft has so far may be carried already.
  const added = drafts.flatMap((draft) => draft.addedFields);
  const listed = templates.map(({ collection, fields }) => {
    const own = [...fields, ...added.filter((field) => field.collectionId === collection.id)];
    return [collection.id, own.map(({ id }) => id)] as const;
  });
  store.dispatch(catalogListed(Object.fromEntries(listed)));
  return store;
}
