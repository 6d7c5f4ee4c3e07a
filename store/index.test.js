import { launch } from '@/testing/catalog';

import { loadStore } from '.';
import { searchTyped } from './criteria';
import { themeChosen } from './preferences';

// redux-persist writes from a timer.
beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('the theme outlasts a relaunch, and a search does not', async () => {
  await launch();
  const store = await loadStore();
  store.dispatch(themeChosen('purple'));
  store.dispatch(searchTyped({ collectionId: 'shelf', search: 'ranger' }));
  await jest.runAllTimersAsync();

  await launch();
  const { preferences, criteria } = (await loadStore()).getState();
  expect([preferences.theme, criteria]).toEqual(['purple', {}]);
});
