import { eraseCollection } from '@/services/collections';
import { deleteField } from '@/services/templateChanges';
import { createShelf, fieldOf, launch } from '@/testing/catalog';

import { loadStore } from '.';
import { searchTyped } from './criteria';
import { carriedChanged } from './carriedInputs';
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

test('the carried and export choices of what was deleted are gone at the next launch', async () => {
  await launch();
  const [kept, gone] = [await createShelf(), await createShelf(undefined, 'Sold')];
  const store = await loadStore();
  const pin = { type: 'text', input: 'Sam' };
  for (const id of [kept, gone]) {
    const carried = {
      [(await fieldOf(id, 'Series')).id]: pin,
      [(await fieldOf(id, 'Notes')).id]: pin,
    };
    store.dispatch(carriedChanged({ collectionId: id, carried }));
    for (const checklist of [id, `${id} sheet`])
      store.dispatch(exportFieldsChosen({ checklist, omitted: ['a'], added: ['b'] }));
  }
  await jest.runAllTimersAsync();
  await eraseCollection(gone);
  await deleteField(await fieldOf(kept, 'Notes'));

  await launch();
  const { carriedInputs, preferences } = (await loadStore()).getState();
  const { omittedFromExport, addedToExport } = preferences;
  expect(carriedInputs.byCollection).toEqual({
    [kept]: { [(await fieldOf(kept, 'Series')).id]: pin },
  });
  expect([omittedFromExport, addedToExport].map(Object.keys)).toEqual([
    [kept, `${kept} sheet`],
    [kept, `${kept} sheet`],
  ]);
});
