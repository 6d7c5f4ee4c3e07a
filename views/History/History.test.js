import { screen } from '@testing-library/react-native';

import { moveAll, setAll } from '@/testing/bulk';
import { createShelf, saveItem, valuesOf } from '@/testing/catalog';
import {
  control,
  givenShelf,
  maybeControl,
  openApp,
  openItem,
  tap,
  tapAll,
  titles,
} from '@/testing/ui/app';

test('a change, a move and an action are each reverted from their list', async () => {
  const { shelf, ids } = await givenShelf([{ Name: 'Ranger' }, { Name: 'Robot' }]);
  await setAll(ids, 'Series', { kind: 'set', value: 'Wrong' });
  await saveItem(shelf, { Series: 'Space' }, ids[0]);
  const wish = await saveItem(await createShelf(undefined, 'Wishlist'), { Name: 'Owl' });
  await (await moveAll([wish], shelf)).undo.end();
  await openApp();

  await tapAll(/^Shelf, /, 'Menu', 'Recent changes', 'Revert “Set Series on 2 items”');
  expect(
    screen.getByText('Reverted 1 item. Later changes to 1 item were left alone.'),
  ).toBeVisible();
  expect(await valuesOf(ids[1])).toEqual({ Name: 'Robot' });

  await tap('Back');
  await openItem('Robot');
  await tapAll('Menu', 'History');
  // The older change has its old value back already.
  await tap('Revert Series');
  expect((await valuesOf(ids[1])).Series).toBe('Wrong');
  await tapAll('Clear history', 'Clear');
  expect(screen.getByText('No changes yet')).toBeVisible();

  await tapAll('Back', 'Back');
  await openItem('Owl');
  await tapAll('Menu', 'History', 'Revert the move from Wishlist');
  expect(maybeControl('Edit')).toBeNull();
  expect(titles().sort()).toEqual(['Ranger', 'Robot']);
  expect(control('Undo')).toBeVisible();
});
