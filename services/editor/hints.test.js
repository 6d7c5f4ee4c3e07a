import { createShelf, fieldOf, launch, saveItems } from '@/testing/catalog';

import { suggestValues } from './hints';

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

test('suggestions rank by use, however long the row numbers have grown', async () => {
  const used = [...Array(4).fill('Early'), ...Array(96).fill(''), ...Array(3).fill('Late')];
  await saveItems(
    shelf,
    used.map((Series) => ({ Name: 'Figure', Series })),
  );
  expect(await suggestValues(await fieldOf(shelf, 'Series'), '')).toEqual(['Early', 'Late']);
});
