import { BARCODE, FIGURE_DEFAULT } from '@/catalog/template/templates';
import {
  chooseView,
  createShelf,
  listedTitles,
  queryOf,
  saveItems,
  sortShelf,
} from '@/testing/catalog';
import { launchWithShelf, saveNamed } from '@/testing/shelfToQuery';

import { loadTemplates } from '../collections';
import { browse } from './browsing';
import { searchEverywhere } from './searching';

let shelf;

beforeEach(async () => {
  await launchWithShelf();
  shelf = await createShelf([...FIGURE_DEFAULT, { ...BARCODE, searchable: false }], 'Figures');
  await saveItems(shelf, [
    { Name: 'Betty', Series: 'Pop! Comics', Number: '174', Barcode: '8 89698 12345 6' },
    { Name: 'E.T.', Series: 'Movies', Number: '130', Barcode: '040000000006' },
    { Name: 'Elliott', Series: 'Movies', Number: '74', Barcode: '40000000006' },
    { Name: 'L', Series: 'Death Note', Number: '218' },
    { Name: 'Iron Man', Series: 'Marvel', Number: '2' },
    { Name: 'Iron Man', Series: 'Avengers', Number: '285' },
    { Name: 'Batman', Series: 'Pop! Heroes', Number: '740' },
    { Name: 'Grey Hulk', Series: 'Marvel' },
    { Name: 'Rey' },
  ]);
  await sortShelf(shelf, 'Name');
});

const listingOf = async (search, filters) => browse(await queryOf(shelf, { search, filters }));
const headingsOf = async (search) =>
  (await listingOf(search)).groups.map(({ label, start, count }) => [label, start, count]);

test('the figure of exactly that name or number stands first, and the rest keep the sort', async () => {
  const first = async (search) => (await listedTitles(shelf, { search })).join(', ');
  expect(await first('E.T.')).toBe('E.T., Batman, Betty, Elliott, L');
  expect(await first('L')).toBe('L, Elliott, Grey Hulk, Iron Man');
  expect(await first('74')).toBe('Elliott, Batman, Betty');
  expect(await first('rey')).toBe('Rey, Grey Hulk');
  expect(await headingsOf('74')).toEqual([
    ['Exact matches', 0, 1],
    ['B', 1, 2],
  ]);
  expect(await headingsOf('ironman')).toEqual([['I', 0, 2]]);
  expect(await headingsOf('iron man 2')).toEqual([
    ['Exact matches', 0, 1],
    ['I', 1, 1],
  ]);

  const filters = { Number: { kind: 'numberRange', from: 100 } };
  expect(await listedTitles(shelf, { search: '74', filters })).toEqual(['Batman', 'Betty']);
  await chooseView(shelf, { isGrouped: false });
  await sortShelf(shelf, 'Series');
  expect(await first('rey')).toBe('Rey, Grey Hulk');
  expect(await headingsOf('rey')).toEqual([['Exact matches', 0, 1]]);
});

test('when nothing has every word, what comes closest is listed, and the word is named', async () => {
  const cases = [
    ['batman™', ['Batman'], []],
    ['Pop! Iron Man', ['Iron Man', 'Iron Man'], ['pop']],
    ['no. 2 iron man', ['Iron Man', 'Iron Man'], ['no']],
    ['Funko Pop Rey', ['Rey', 'Grey Hulk'], ['funko', 'pop']],
    ['iron man #9', ['Iron Man', 'Iron Man'], ['#9']],
    ['Gandalf the Grey', [], []],
    ['xylophone', [], []],
    ['٧٤', ['Elliott', 'Batman', 'Betty'], []],
  ];
  for (const [search, titles, setAside] of cases) {
    const found = [await listedTitles(shelf, { search }), (await listingOf(search)).setAside];
    expect([search, ...found]).toEqual([search, titles, setAside]);
  }
  expect((await listingOf('no. 2 iron man')).groups[0]).toMatchObject({ isExact: true, count: 1 });
});

test('across collections, a word is set aside only when none of them has it', async () => {
  await saveNamed(await createShelf(undefined, 'Attic'), ['Iron Man Chase', 'Iron Giant']);
  const found = async (search) =>
    (await searchEverywhere(await loadTemplates(), search)).map(({ query, seqs, setAside }) => [
      query.template.collection.name,
      seqs.length,
      ...setAside,
    ]);
  expect(await found('iron man chase')).toEqual([['Attic', 1]]);
  expect(await found('funko iron man')).toEqual([
    ['Figures', 2, 'funko'],
    ['Attic', 1, 'funko'],
  ]);
  expect(await found('funko iron giant')).toEqual([['Attic', 1, 'funko']]);
});

test('a barcode finds its figures in any of its forms', async () => {
  for (const search of ['040000000006', '0040000000006', '40000000006', '0 40000 00000 6'])
    expect(await listedTitles(shelf, { search })).toEqual(['E.T.', 'Elliott']);
  await saveNamed(shelf, ['2025, 2023 and 2024']);
  expect(await listedTitles(shelf, { search: '2023 2024 2025' })).toHaveLength(1);
  expect(await listedTitles(shelf, { search: '0889698123456' })).toEqual(['Betty']);
  expect(await listedTitles(shelf, { search: 'elliott 040000000006' })).toEqual(['Elliott']);
});
