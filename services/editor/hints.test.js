import { createShelf, fieldOf, launch, saveItem, saveItems } from '@/testing/catalog';

import { loadTemplates } from '../collections';
import { findSameFigures, suggestValues } from './hints';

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

describe('the same figure', () => {
  async function ownedIn([title, series = '', number = ''], itemId = 'new') {
    const found = await findSameFigures(await loadTemplates(), { title, series, number }, itemId);
    return found.map(({ template }) => template.collection.name);
  }

  test.each([
    [['Batman', 'DC Heroes', '1'], ['Batman', 'Batman 1966', '1'], false],
    [['Batman', 'DC Heroes', '1'], ['Batman', 'dc-heroes', '2'], false],
    [['Batman', 'DC Heroes', '1'], ['Robin', 'DC Heroes', '1'], false],
    [['Batman', 'DC Heroes', '1'], ['BATMAN'], true],
    [['Spider-Man'], ['Spiderman', 'Marvel', '3'], true],
    [['Lilo & Stitch'], ['Lilo and Stitch'], true],
    [['The Joker'], ['Joker'], true],
    [['Gandalf the White', 'Rings', '845'], ['Gandalf White', 'Rings', '0845'], true],
    [['Gandalf the White', 'Rings'], ['Gandalf', 'Rings'], false],
  ])(
    'owning %j, %j is reported: %s',
    async ([Name, Series = '', Number = ''], entered, isOwned) => {
      await saveItem(shelf, { Name, Series, Number });
      expect(await ownedIn(entered)).toEqual(isOwned ? ['Shelf'] : []);
    },
  );

  test('is found in any collection, and is never the item itself', async () => {
    const itemId = await saveItem(shelf, { Name: 'Ranger' });
    await saveItem(await createShelf(undefined, 'Wishlist'), { Name: 'Ranger' });
    expect(await ownedIn(['Ranger'])).toEqual(['Shelf', 'Wishlist']);
    expect(await ownedIn(['Ranger'], itemId)).toEqual(['Wishlist']);
  });
});
