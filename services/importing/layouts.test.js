// Whole sheets, laid out as different people keep them.
import fs from 'node:fs';
import path from 'node:path';

import { columnQuestions, nearQuestion } from '@/catalog/spreadsheet/questions';
import { FIGURE_DEFAULT, READY_MADE_DETAILS } from '@/catalog/template/templates';
import { listCollections, loadTemplate } from '@/services/collections';
import { storeImport } from '@/services/importing/storeImport';
import { createShelf, fieldOf, launch, saveItem, saveItems } from '@/testing/catalog';
import { expectConsistent } from '@/testing/contents';
import {
  choose,
  csv,
  importFile,
  itemsIn,
  openFile,
  previewed,
  send,
  store,
} from '@/testing/importing';
import RESULTS from '@/testing/spreadsheets/results';

beforeEach(launch);

const FOLDER = path.join(__dirname, '../../testing/spreadsheets');

test.each(fs.readdirSync(FOLDER).filter((name) => !name.endsWith('.js')))(
  '%s gives its figures and no others',
  async (name) => {
    const { items, unread = [] } = RESULTS[path.parse(name).name];
    const bytes = fs.readFileSync(path.join(FOLDER, name));
    const file = await openFile(bytes, { name });
    expect(previewed(file)).toMatchObject(items);
    expect([
      file.latest.table.unread,
      columnQuestions(file.latest.main, file.latest.choices),
    ]).toEqual([unread, []]);
    const again = await openFile(bytes, { into: (await store(file)).collectionId });
    expect(
      (await choose(again, { whenOwned: 'update' })).parts.flatMap(({ writes, near }) => [
        ...writes,
        ...near,
      ]),
    ).toEqual([]);
  },
);

test.each([
  [
    'opens the table and its sections',
    ['Woods', 'Owl,1,5', 'Fox,2,6', 'Sea', 'Eel,3,7', 'Cod,4,8'],
    ['Woods', 'Woods', 'Sea', 'Sea'],
  ],
  ['follows a gap, with none before it', ['Owl,1,5', '', 'Fox', 'Eel,3,7'], Array(3).fill()],
  ['stands among full rows', ['Owl,1,5', 'Fox', 'Eel,3,7'], Array(3).fill()],
  ['is one of many', ['Owl', 'Fox', '', 'Eel', 'Cod,4,8'], Array(4).fill()],
  ['ends the table', ['Owl,1,5', 'Eel,3,7', '', 'Fox'], Array(3).fill()],
])(
  'a lone name is a heading only where the layout says so: one that %s',
  async (_, lines, series) => {
    const items = previewed(await openFile(csv('Name,Number,Paid', ...lines)));
    expect(items.map(({ Series }) => Series)).toEqual(series);
  },
);

test('headings and sums are found under any label, with tick boxes filled down past them', async () => {
  const section = (name, sum, ...figures) => [`**${name}**,,`, ...figures, `Razem,,${sum}`];
  const lines = [
    ...section('Woods', 11, 'Owl,1,5', 'Fox,2,6'),
    ...section('Sea', 15, 'Eel,3,7', 'Cod,4,8'),
    'Wszystko,,26',
  ];
  const file = await openFile(
    csv('Name,Number,Paid,Boxed', ...lines.map((line) => `${line},FALSE`)),
  );
  expect(previewed(file).map(({ Name, Series }) => `${Series} ${Name}`)).toEqual([
    'Woods Owl',
    'Woods Fox',
    'Sea Eel',
    'Sea Cod',
  ]);
});

test('a heading above each repeated header names its section, the first one too', async () => {
  const file = await openFile(csv('Woods', 'Name,Paid', 'Owl,5', 'Sea', 'Name,Paid', 'Eel,7'));
  expect(previewed(file).map(({ Series }) => Series)).toEqual(['Woods', 'Sea']);
});

test('a figure is not taken for a sum because of its number, or a name that is one', async () => {
  const file = await openFile(
    csv('Name,Number,Paid', 'Owl,2,5', 'Eel,3,5', 'Fox,4,5', ',9,', '9,,9'),
  );
  expect(previewed(file)).toHaveLength(5);
});

test('of two columns called Price, the collector says which was paid', async () => {
  const file = await openFile(csv('Name,Price,Price,List price', 'Owl,17000,29.23,30'));
  const [{ answers, isSettled }] = columnQuestions(file.latest.main, file.latest.choices);
  expect([answers.map(({ label }) => label), isSettled]).toEqual([
    ['Price: 17000', 'Price 2: 29.23'],
    false,
  ]);
  const { main, choices } = await choose(file, answers[1].change(file.latest.choices));
  expect(main.sums.money).toMatchObject([{ field: { name: 'Price 2' }, sum: 29.23 }]);
  expect(columnQuestions(main, choices)).toMatchObject([{ isSettled: true }]);
});

describe('a status column', () => {
  const TEXT = csv('Name,Status', 'Owl,Have', 'Eel,Wishlist', 'Fox,sold', 'Bat,Pre-order', 'Cod,');
  async function contents() {
    const collections = await listCollections();
    const entries = collections.map(async ({ id, name, kind }) => [
      name,
      [kind, await itemsIn(id)],
    ]);
    return Object.fromEntries(await Promise.all(entries));
  }

  test('makes a collection of each kind, and the same file then adds nothing to any', async () => {
    const { collectionId } = await importFile(TEXT);
    expect(await contents()).toEqual({
      List: ['owned', [{ Name: 'Owl' }, { Name: 'Cod' }]],
      Wishlist: ['wishlist', [{ Name: 'Eel' }, { Name: 'Bat', Notes: 'Status: Pre-order' }]],
      Sold: ['sold', [{ Name: 'Fox' }]],
    });
    expect(await importFile(TEXT, { into: collectionId })).toMatchObject({ added: 0 });
  });

  test('keeps wishes off a shelf, and Undo takes back every collection', async () => {
    const { undo } = await importFile(TEXT, { into: await createShelf() });
    expect((await contents()).Shelf[1]).toEqual([{ Name: 'Owl' }, { Name: 'Cod' }]);
    await undo.run();
    expect(await contents()).toEqual({ Shelf: ['owned', []] });
  });

  test('moves a figure whose status has changed, with what the app holds of it', async () => {
    const into = await createShelf();
    await saveItem(into, { Name: 'Owl', Notes: 'From Sam', Photos: 1 });
    await importFile(csv('Name,Status,Paid,Qty', 'Eel,Want,,', 'Bat,Have,5,'), {
      into,
    });
    const before = await contents();
    const text = csv(
      'Name,Status,Paid,Qty',
      'Owl,Sold,9,',
      'Eel,Have,7,',
      'Bat,Have,5,',
      'Bat,Sold,5,',
    );
    const file = await openFile(text, { into });
    await choose(file, { moves: true });
    const { added, updated, undo } = await store(file);
    expect([added, updated]).toEqual([1, 2]);
    expect(await contents()).toMatchObject({
      Shelf: ['owned', [{ Name: 'Bat' }, { Name: 'Eel', 'Purchase price': 7 }]],
      Wishlist: ['wishlist', []],
      Sold: [
        'sold',
        [
          { Name: 'Owl', 'Purchase price': 9, Notes: 'From Sam', Photos: { length: 1 } },
          { Name: 'Bat' },
        ],
      ],
    });
    await expectConsistent();
    await undo.run();
    expect(await contents()).toEqual(before);
    await expectConsistent();
  });

  describe('that says Sold of an item with three copies', () => {
    const FOX = { Name: 'Fox', Notes: 'From Sam', Photos: { length: 1 } };

    test.each([
      [['1'], [2], [1]],
      [['', ''], [1], [1, 1]],
      [['1', '2'], [], [1, 2]],
      [['0'], [], [0]],
    ])('takes as many as the rows say: %j leaves %j', async (quantities, kept, sold) => {
      const details = READY_MADE_DETAILS.filter(
        ({ role }) => role === 'quantity' || role === 'lentTo',
      );
      const into = await createShelf([...FIGURE_DEFAULT, ...details]);
      await saveItem(into, { ...FOX, Photos: 1, Quantity: '3', 'Lent to': 'Bo' });
      const before = await contents();
      const lines = quantities.map((quantity) => `Fox,Sold,${quantity},fox.jpg`);
      const text = csv('Name,Status,Qty,Photo', ...lines);
      const file = await openFile(text, { into });
      await choose(file, { moves: true });
      const { undo } = await store(file);

      const { Shelf, Sold } = await contents();
      expect(Shelf[1]).toMatchObject(
        kept.map((Quantity) => ({ ...FOX, Quantity, 'Lent to': 'Bo' })),
      );
      expect(Sold[1].map(({ Quantity }) => Quantity).sort()).toEqual(sold);
      expect(Sold[1]).toMatchObject(sold.map(() => FOX));
      expect(Sold[1].filter((item) => item['Lent to'])).toEqual([]);
      await expectConsistent();
      expect(previewed(await openFile(text, { into }))).toEqual([]);

      await undo.run();
      await undo.end();
      expect(await contents()).toEqual(before);
      await expectConsistent();
    });
  });

  test.each([
    ['a status that is out of date', csv('Name,Status', 'Owl,Have', 'Eel,Want', 'Fox,Want'), 3],
    ['no status', csv('Name', 'Owl'), 1],
  ])('asks before it adds again what has since been bought or sold: %s', async (_, text, count) => {
    const into = await createShelf();
    await saveItem(into, { Name: 'Eel' });
    await saveItems(await createShelf(undefined, 'Sold'), [{ Name: 'Owl' }, { Name: 'Fox' }]);
    const file = await openFile(text, { into });
    const { answers } = nearQuestion(file.latest.parts, file.latest.choices);
    expect(previewed(file)).toEqual([]);
    await choose(file, answers[1].change(file.latest.choices));
    expect(previewed(file)).toHaveLength(count);
    await choose(file, answers[0].change({ isSame: {} }));
    expect(previewed(file)).toEqual([]);
  });

  test('reads a column alike for every collection', async () => {
    const into = await createShelf();
    const text = csv('Name,Status,Outlay', 'Owl,Have,a gift', 'Fox,Sold,5');
    const file = await openFile(text, { into });
    const { id: fieldId } = await fieldOf(into, 'Purchase price');
    await send(file, 'Outlay', { kind: 'field', fieldId });
    expect(previewed(file)[1]).toEqual({ Name: 'Fox', 'Purchase price': 5 });
  });

  test('makes no two collections of one name', async () => {
    const { latest } = await openFile(TEXT);
    await expect(storeImport(latest, 'sold')).rejects.toThrow('already a collection called');
  });

  test('can be a field instead', async () => {
    const file = await openFile(TEXT);
    await send(file, 'Status', { kind: 'new', type: 'text', role: null });
    expect(file.latest.parts).toHaveLength(1);
    expect(previewed(file)[1]).toEqual({ Name: 'Eel', Status: 'Wishlist' });
  });
});

test('columns get their roles, and choices their options in order', async () => {
  const shelves = ['Loft 10', 'Den', 'Loft 2'];
  const grades = ['Out of box', 'Very good', 'Mint', 'Good', 'Box damaged', 'Near mint'];
  const variants = ['"Glow, Flocked"', '"Flocked, Glow"', 'Chase'];
  const rows = Array.from({ length: 9 }, (_, at) =>
    [
      `Figure ${at}`,
      shelves[at % 3],
      grades[at % 6],
      variants[at % 3],
      '"Salem, OR"',
      'yes',
      `0400${at}`,
      'Sam',
      9,
      4,
      '2024-01-02',
      '2023-01-02',
    ].join(),
  );
  const header =
    'Name,Shelf,Condition,Variant,Town,Exclusive,UPC,Loaned to,PPG value,Sale price,Date sold,Date bought';
  const { fields } = await loadTemplate((await importFile(csv(header, ...rows))).collectionId);
  expect(fields.slice(1, 12)).toMatchObject([
    { options: ['Den', 'Loft 2', 'Loft 10'], chooseOne: true, sortsAlphabetically: true },
    {
      role: 'condition',
      options: ['Mint', 'Near mint', 'Very good', 'Good', 'Box damaged', 'Out of box'],
      sortsAlphabetically: false,
    },
    { role: 'variant', options: ['Chase', 'Flocked', 'Glow'], chooseOne: false },
    { type: 'text' },
    { role: 'variant', type: 'checkbox' },
    ...['barcode', 'lentTo', 'value', 'soldFor', 'soldOn', 'boughtOn'].map((role) => ({ role })),
  ]);
});
