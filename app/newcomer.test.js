import { range } from 'es-toolkit';

import {
  control,
  givenShelf,
  maybeControl,
  openApp,
  openItem,
  openShelf,
  tap,
  tapAll,
  type,
} from '@/testing/ui/app';

const figures = (count) => range(count).map((at) => ({ Name: `Owl ${at}` }));
const offered = (names, role) => names.filter((name) => maybeControl(name, role));

test('a kind is asked for from the second collection on, or when the name suggests one', async () => {
  await openApp();
  await tap('Create');
  expect(maybeControl('Owned', 'radio')).toBeNull();
  await type('Collection name', 'Wishlist');
  expect(control('Wishlist', 'radio')).toBeChecked();
  await type('Collection name', 'Shelf');
  await tapAll('Create collection', 'Actions for Shelf');
  expect(offered(['Rename', 'Change kind'])).toEqual(['Rename']);
  await tapAll('Close', 'Create');
  expect(control('Owned', 'radio')).toBeChecked();
});

test('History and Recent changes come with the first change', async () => {
  await openShelf(figures(2));
  await tap('Menu');
  expect(offered(['Totals', 'Recent changes'])).toEqual(['Totals']);
  await tap('Close');
  await openItem('Owl 1');
  await tap('Edit');
  await type('Series', 'Woods');
  await tapAll('Save', 'Menu');
  expect(control('History')).toBeVisible();
  await tapAll('Close', 'Next item', 'Menu');
  expect(offered(['Share', 'History'])).toEqual(['Share']);
  await tapAll('Close', 'Back', 'Menu');
  expect(control('Recent changes')).toBeVisible();
});

test.each([
  [5, 1, []],
  [6, 1, ['Sold']],
  [1, 2, ['Sold']],
])('with %i items in %i collections, an item’s menu adds %j', async (items, collections, added) => {
  if (collections > 1) await givenShelf([], undefined, 'Attic');
  await openShelf(figures(items));
  await openItem(`Owl ${items - 1}`);
  await tap('Menu');
  expect(offered(['Move', 'Sold'])).toEqual(['Move', ...added]);
});
