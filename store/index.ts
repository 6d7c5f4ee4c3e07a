import { combineReducers, configureStore } from '@reduxjs/toolkit';
import { PERSIST, REHYDRATE, persistReducer, persistStore } from 'redux-persist';

import { withSql } from '@/db/connection';
import { readSetting, writeSetting } from '@/db/settings';
import { logError } from '@/services/errorLog';

import { narrowing } from './narrowing';
import { preferences } from './preferences';

type Key = `persist:${string}`;

const storage = {
  getItem: (key: Key) => withSql((sql) => readSetting(sql, key)),
  setItem: (key: Key, value: string) => withSql((sql) => writeSetting(sql, key, value)),
  removeItem: (key: Key) => withSql((sql) => writeSetting(sql, key, null)),
};

function createStore() {
  const persistence = {
    key: 'preferences',
    storage,
    timeout: 0,
    writeFailHandler: (error: Error) => void logError(error),
  };
  return configureStore({
    reducer: combineReducers({
      preferences: persistReducer(persistence, preferences.reducer),
      narrowing: narrowing.reducer,
    }),
    middleware: (defaults) =>
      defaults({ serializableCheck: { ignoredActions: [PERSIST, REHYDRATE] } }),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppState = ReturnType<AppStore['getState']>;

/** Resolves once the stored preferences are in it. */
export function loadStore(): Promise<AppStore> {
  const store = createStore();
  return new Promise((resolve) => persistStore(store, null, () => resolve(store)));
}
