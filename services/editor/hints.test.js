import { createShelf, fieldOf, launch, saveItem, saveItems } from '@/testing/catalog';

import { findAlreadyOwned, suggestValues } from './hints';

let shelf;

beforeEach(async () => {
  await launch();
  shelf = await createShelf();
});

test('suggestions start with what was typed, most used first', async () => {
  const used = ['Toy Story', 'Star Wars', 'Stranger Things', 'Stranger Things', 'Pokémon'];
  await saveItems(
    shelf,
    used.map((Series) => ({ Name: 'Figure', Series })),
  );
  const series = await fieldOf(shelf, 'Series');
  expect(await suggestValues(series, 'st')).toEqual(['Stranger Things', 'Star Wars', 'Toy Story']);
  expect(await suggestValues(series, 'pokemon')).toEqual(['Pokémon']);
  expect(await suggestValues(series, 'Pokémon')).toEqual([]);
});

test('a namesake in any collection is found, unless its Number differs', async () => {
  const [itemId] = await saveItems(shelf, [
    { Name: 'Ranger', Number: '57' },
    { Name: 'ranger', Number: '58' },
  ]);
  await saveItem(await createShelf(undefined, 'Wishlist'), { Name: 'Ranger' });
  const inWishlist = { collectionName: 'Wishlist', count: 1 };
  expect(await findAlreadyOwned({ itemId, title: 'Ranger', number: 57 })).toEqual([inWishlist]);
  expect(await findAlreadyOwned({ itemId: 'new', title: 'RANGER' })).toEqual([
    { collectionName: 'Shelf', count: 2 },
    inWishlist,
  ]);
});
