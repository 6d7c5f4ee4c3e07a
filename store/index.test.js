import { deleteCollection } from '@/services/collections';
import { createShelf, launch } from '@/testing/catalog';

import { loadStore } from '.';
import { searchTyped } from './criteria';
import { pinsChanged } from './pinnedInputs';
import { exportFieldsChosen, themeChosen } from './preferences';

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

test('a deleted collection’s pins and export choices are gone at the next launch', async () => {
  await launch();
  const [kept, gone] = [await createShelf(), await createShelf(undefined, 'Sold')];
  const store = await loadStore();
  for (const id of [kept, gone]) {
    store.dispatch(pinsChanged({ collectionId: id, pins: { a: { type: 'text', input: 'Sam' } } }));
    for (const checklist of [id, `${id} sheet`])
      store.dispatch(exportFieldsChosen({ checklist, omitted: ['a'], added: ['b'] }));
  }
  await jest.runAllTimersAsync();
  await deleteCollection(gone);

  await launch();
  const { pinnedInputs, preferences } = (await loadStore()).getState();
  const { omittedFromExport, addedToExport } = preferences;
  expect([pinnedInputs.byCollection, omittedFromExport, addedToExport].map(Object.keys)).toEqual([
    [kept],
    [kept, `${kept} sheet`],
    [kept, `${kept} sheet`],
  ]);
});
