import { act, screen } from '@testing-library/react-native';
import { writeXlsx } from 'hucre/xlsx';

import { files } from '@/device/files/files';
import { listCollections } from '@/services/collections';
import { backupBytes, createShelf, saveItem } from '@/testing/catalog';
import { csv, itemsIn } from '@/testing/importing';
import phone from '@/testing/phone';
import { jpegBytes } from '@/testing/standIns/mediaFormats';
import {
  alerts,
  control,
  givenShelf,
  maybeControl,
  openApp,
  openShelf,
  select,
  settle,
  tap,
  tapAll,
  textsOf,
  tick,
  titles,
  type,
} from '@/testing/ui/app';
import { zipped } from '@/testing/zip';

let mockNavigation;
jest.mock('@react-navigation/native', () => {
  const actual = jest.requireActual('@react-navigation/native');
  return {
    ...actual,
    useNavigationContainerRef: () => (mockNavigation = actual.useNavigationContainerRef()),
  };
});

const FIGURES = csv('Name,Series,Paid', 'Owl,Woods,5', 'Eel,Sea,7.50');

async function pick(content, name = 'Attic.csv', button = 'Import spreadsheet') {
  phone.willPickDocument(content, name);
  await tap(button);
  await settle();
}

async function preview(content, name) {
  await openApp();
  await pick(content, name);
}

const stored = async () => itemsIn((await listCollections())[0].id);

test('a file becomes a collection named after it, and Undo takes it back', async () => {
  await preview(FIGURES);
  expect(textsOf('import-row')[0]).toMatch(/^Owl.*Woods/);
  expect(textsOf('import-sums')).toEqual(['2 items · Paid\u00a012.50']);
  expect(control(/^Paid.*New Number field, used as Paid$/)).toBeTruthy();
  await tap('Import 2 items');
  expect(titles().sort()).toEqual(['Eel', 'Owl']);
  expect(await listCollections()).toMatchObject([{ name: 'Attic' }]);

  await tap('Undo');
  expect(screen.getByText('No collections yet')).toBeTruthy();
});

test('Undo leaves the collection that it takes away, also while selecting in it', async () => {
  await preview(FIGURES);
  await tapAll('Import 2 items', 'Menu', 'Select', 'Undo');
  expect(screen.getByText('No collections yet')).toBeVisible();
  expect(maybeControl(/^Switch collection/)).toBeNull();
});

test('into a collection, owned rows are skipped unless they are to update', async () => {
  const { shelf } = await openShelf([{ Name: 'Owl', Number: '3' }]);
  await tap('Menu');
  await pick(FIGURES);
  expect(control('Import 1 item')).toBeTruthy();
  await select('Update those items');
  expect(screen.getByText('1 new · 1 changed · 0 unchanged')).toBeTruthy();
  expect(screen.getByText('Purchase price: empty → 5.00')).toBeTruthy();
  await tap('Import 2 items');
  expect(textsOf('notice')[0]).toContain('Updated 1 item, and added 1 item');
  expect((await itemsIn(shelf))[0]).toEqual({
    Name: 'Owl',
    Number: 3,
    Series: 'Woods',
    'Purchase price': 5,
  });

  await tap('Menu');
  await pick(FIGURES);
  expect(screen.getByText('2 rows are already owned')).toBeTruthy();
  expect(control('Nothing to import')).toBeDisabled();
});

test('nothing is imported until a date that reads two ways is settled', async () => {
  await preview(csv('Name,Bought,Sold', 'Owl,03/04/2024,05/06/2024'));
  await select('May 6, 2024');
  await tapAll('Import 1 item', 'Close');
  expect(await listCollections()).toEqual([]);
  await tapAll('Import 1 item', 'Apr 3, 2024');
  expect(await stored()).toEqual([{ Name: 'Owl', Bought: '2024-04-03', Sold: '2024-05-06' }]);
});

test('the sheet, the header, a column and the name can be changed', async () => {
  const sheets = [
    { name: 'Shelf', rows: [['Name'], ['Fox']] },
    {
      name: 'Wishlist',
      rows: [
        ['Old', 'list', 'here'],
        ['Who', 'Spent', 'Junk'],
        ['Owl', 5, 'a'],
        ['Eel', 'a gift', 'b'],
      ],
    },
  ];
  await preview(await writeXlsx({ sheets }), 'Lists.xlsx');
  await select('Wishlist');
  await tap('Header: row 1');
  await select('Row 2');
  await tap(/^Spent/);
  await select('Number');
  await select('Paid');
  await tapAll('Done', /^Junk/);
  await select('Skip this column');
  await tap('Done');
  expect(screen.getByText(/Row 4\s+Spent: a gift/)).toBeTruthy();

  await type('Collection name', ' ');
  await tap('Import 2 items');
  expect(alerts()).toContain('Enter a name.');
  await type('Collection name', 'Wanted');
  await tap('Import 2 items');
  expect(await stored()).toEqual([
    { Who: 'Owl', Spent: 5 },
    { Who: 'Eel', Notes: 'Spent: a gift' },
  ]);
});

test('rows are put back and left out, and a text file is split at another separator', async () => {
  const above = ['Ann, Bo, Cy', 'One, two, three', 'Red, green, blue', 'Up, down, left', 'A, B, C'];
  await preview(csv(...above, 'Name;Paid', 'Owl;5', 'Eel;7', 'Total;12'));
  await tap('Separator: comma');
  await select('Semicolon');
  await tapAll('Show 1 more', 'Put back row 9', 'Leave rows out');
  await type('Find a row', 'owl');
  await tapAll('Leave out row 7', 'Import 2 items');
  expect(titles().sort()).toEqual(['Eel', 'Total']);
});

test('a further collection needs a name of its own, and can be given its kind', async () => {
  await givenShelf([]);
  await preview(FIGURES);
  await select('Checklist');
  await type('Collection name', 'shelf');
  await tap('Import 2 items');
  expect(alerts()).toContain('There is already a collection called “Shelf”.');
  await type('Collection name', 'All of them');
  await tap('Import 2 items');
  expect(await listCollections()).toContainEqual(
    expect.objectContaining({ name: 'All of them', kind: 'checklist' }),
  );
});

test('a near match is asked about before anything is added', async () => {
  const { shelf } = await openShelf([{ Name: 'Owl', Series: 'Woodland' }]);
  await tap('Menu');
  await pick(FIGURES);
  expect(screen.getByText('You have Owl · Woodland')).toBeTruthy();
  await tapAll('Import 1 item', 'Same figures');
  expect((await itemsIn(shelf)).map(({ Name }) => Name)).toEqual(['Owl', 'Eel']);
});

test('pictures are picked in the preview, which lists the names not found', async () => {
  await preview(csv('Name,Photo', 'Owl,owl.jpg', 'Eel,eel.jpg'));
  await pick(jpegBytes({ width: 40, height: 30, comment: '' }), 'OWL.jpg', 'Choose pictures');
  expect(screen.getByText('1 picture to add, 1 name not found.')).toBeTruthy();
  await tap('Import 2 items');
  expect((await stored())[0].Photo).toHaveLength(1);
});

test('Back during an import keeps its progress in sight, and loses no picture', async () => {
  const names = Array.from({ length: 8 }, (_, at) => `figure${at}.jpg`);
  await preview(csv('Name,Photo', ...names.map((name, at) => `Figure ${at},${name}`)));
  const picture = jpegBytes({ width: 40, height: 30, comment: '' });
  await pick(
    await zipped(Object.fromEntries(names.map((name) => [name, picture]))),
    'All.zip',
    'Choose pictures',
  );

  // The first pictures wait, so that the others are still to be read from the ZIP.
  let proceed;
  const held = new Promise((resolve) => (proceed = resolve));
  const { adopt } = files;
  const spy = jest
    .spyOn(files, 'adopt')
    .mockImplementation((...file) => held.then(() => adopt(...file)));
  await tap('Import 8 items');
  // As the browser's Back does, from outside any screen.
  await act(async () => mockNavigation.goBack());
  await settle();
  expect(screen.getByText('Importing')).toBeTruthy();
  proceed();
  await settle();
  spy.mockRestore();
  expect((await stored()).map(({ Photo }) => Photo?.length)).toEqual(Array(8).fill(1));
});

test('a figure whose status has changed is named, and asked about', async () => {
  const { shelf } = await openShelf([{ Name: 'Owl' }]);
  await tap('Menu');
  await pick(csv('Name,Status', 'Owl,Sold', 'Eel,Owned'));
  expect(screen.getByText('Shelf → Sold')).toBeTruthy();
  await tapAll('Import 2 items', 'Move and update');
  expect(await itemsIn(shelf)).toEqual([{ Name: 'Eel' }]);
});

test('a question that only arises from an answer is asked too', async () => {
  const { shelf } = await givenShelf([{ Name: 'Owl', Series: 'Woods' }]);
  await saveItem(await createShelf(undefined, 'Sold'), { Name: 'Owl', Series: 'Woodland' });
  await openApp();
  await tapAll(/^Shelf, /, 'Menu');
  await pick(csv('Name,Series,Status', 'Owl,Woods,Sold', 'Eel,Sea,Owned'));
  await tapAll('Import 1 item', 'New figures', 'Move and update');
  expect(await itemsIn(shelf)).toEqual([{ Name: 'Eel', Series: 'Sea' }]);
});

test('of more than 50 columns, those to keep are ticked', async () => {
  const facts = Array.from({ length: 51 }, (_, at) => `Fact ${at}`);
  await preview(csv(`Name,${facts}`, `Owl,${facts.map((_, at) => at + 2)}`));
  await tick('Fact 0');
  await tick('Fact 50');
  await tap('Import 1 item');
  const [item] = await stored();
  expect([item['Fact 0'], item['Fact 50']]).toEqual([undefined, 52]);
});

test('a full disk leaves the preview as it was, to try again', async () => {
  await preview(FIGURES);
  phone.fillDisk();
  await tap('Import 2 items');
  expect(alerts()[0]).toContain('Not enough storage');
  phone.mend();
  await tap('Import 2 items');
  expect(titles()).toHaveLength(2);
});

test('a file that cannot be read is explained where it was picked', async () => {
  await preview(Buffer.from('Name\nZoë\n', 'latin1'));
  expect(screen.getByText(/not UTF-8/)).toBeTruthy();
  await tap('OK');
  expect(maybeControl('Create')).toBeTruthy();
});

test('a spreadsheet given to Restore is previewed', async () => {
  await openApp();
  await pick(FIGURES, 'Attic.CSV', 'Restore backup');
  expect(control('Import 2 items')).toBeTruthy();
});

test('a backup given to Import goes to Restore, whatever it is called', async () => {
  await givenShelf([{ Name: 'Owl', Photos: 1 }]);
  await preview(await backupBytes(), 'Attic.xlsx');
  await settle();
  expect(control('Nothing to restore')).toBeTruthy();
});
