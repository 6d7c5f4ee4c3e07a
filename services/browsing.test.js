import fs from 'node:fs';
import path from 'node:path';

import { DATE_ADDED, LAST_EDITED } from '@/catalog/sorting';
import { fieldSpec } from '@/catalog/templates';
import { inputOf, seededDraw, valueOrEmpty } from '@/testing/arbitraries';
import {
  changeField,
  createShelf,
  launch,
  listedRows,
  listedTitles,
  queryOf,
  saveItem,
  saveItems,
  sortShelf,
} from '@/testing/catalog';
import { moveClock, setClock } from '@/testing/clock';
import { EVERY_TYPE, SEED } from '@/testing/fields';
import { inReferenceOrder } from '@/testing/referenceOrder';
import { Cancelled } from '@/utils/errors';

import { KEPT_PAGES, PAGE_SIZE, browse } from './browsing';
import { deleteItem, duplicateItem } from './items';

const DIRECTIONS = ['asc', 'desc'];
const PRICE = 'Purchase price';

let shelf;

const addNamed = (names) =>
  saveItems(
    shelf,
    names.map((Name) => ({ Name })),
  );

async function titlesBy(...sort) {
  await sortShelf(shelf, ...sort);
  return listedTitles(shelf);
}

beforeEach(async () => {
  setClock('2024-01-02T10:00:00Z');
  await launch();
  shelf = await createShelf();
});

describe('sorting', () => {
  test('prices sort by amount, with the empty one last both ways', async () => {
    const prices = ['100', '12.5', '', '0', '12.25'];
    await saveItems(
      shelf,
      prices.map((price) => ({ Name: price || 'empty', [PRICE]: price })),
    );
    expect(await titlesBy(PRICE, 'asc')).toEqual(['0', '12.25', '12.5', '100', 'empty']);
    expect(await titlesBy(PRICE, 'desc')).toEqual(['100', '12.5', '12.25', '0', 'empty']);
    expect((await browse(await queryOf(shelf))).groups.at(-1)).toMatchObject({
      isEmpties: true,
      count: 1,
    });
  });

  test.each([
    { added: ['Wave 10', 'Wave 2', 'wave 1'], sorted: ['wave 1', 'Wave 2', 'Wave 10'] },
    { added: ['Zed', 'Émile', 'apple'], sorted: ['apple', 'Émile', 'Zed'] },
    { added: ['027a', '3', '27', 'SE'], sorted: ['3', '27', '027a', 'SE'] },
  ])('names sort as $sorted', async ({ added, sorted }) => {
    await addNamed(added);
    expect(await titlesBy('Name')).toEqual(sorted);
  });

  test('the sort outlasts a relaunch, with added and edited items in their place', async () => {
    const [edited] = await addNamed(['A', 'C']);
    expect(await titlesBy('Name', 'desc')).toEqual(['C', 'A']);
    await addNamed(['B']);
    await saveItem(shelf, { Name: 'D' }, edited);
    await launch();
    expect(await listedTitles(shelf)).toEqual(['D', 'C', 'B']);
  });

  test('a new collection shows the newest first, and Last edited follows edits', async () => {
    const [first] = await addNamed(['First']);
    moveClock(1);
    await addNamed(['Second']);
    moveClock(1);
    await saveItem(shelf, { Series: 'Edited' }, first);
    expect(await listedTitles(shelf)).toEqual(['Second', 'First']);
    await sortShelf(shelf, LAST_EDITED, 'desc');
    expect(await listedTitles(shelf)).toEqual(['First', 'Second']);
    await sortShelf(shelf, DATE_ADDED);
    expect(await listedTitles(shelf)).toEqual(['First', 'Second']);
  });

  test('a running stopwatch overtakes a stopped one as time passes', async () => {
    shelf = await createShelf(EVERY_TYPE);
    await saveItems(shelf, [
      { text: 'Stopped', stopwatch: { elapsedMs: 5000, runningSince: null } },
      { text: 'Running', stopwatch: { elapsedMs: 0, runningSince: new Date().toISOString() } },
    ]);
    expect(await titlesBy('stopwatch')).toEqual(['Running', 'Stopped']);
    moveClock(6000);
    expect(await listedTitles(shelf)).toEqual(['Stopped', 'Running']);
  });

  test.each([SEED, SEED + 1])(
    'every type sorts as a plain comparator does, after random edits (seed %d)',
    async (seed) => {
      const draw = seededDraw(seed);
      shelf = await createShelf(EVERY_TYPE);
      let items = [];
      const save = async (fields, item) => {
        const drawn = fields.map((field) => [field, draw(valueOrEmpty(field))]);
        const inputs = drawn.map(([field, value]) => [field.name, inputOf(field, value)]);
        const id = await saveItem(shelf, Object.fromEntries(inputs), item?.id);
        if (!item) items.push((item = { id, values: {} }));
        for (const [field, value] of drawn) item.values[field.name] = value;
      };
      const expectOrder = async (first, second) => {
        const then = second ? [second.field.name, second.direction] : [];
        await sortShelf(shelf, first.field.name, first.direction, ...then);
        const levels = [first, second ?? { field: EVERY_TYPE[0], direction: 'asc' }];
        const sort = [first.field.name, first.direction, ...then].join(' ');
        expect([sort, (await listedRows(shelf)).map(({ id }) => id)]).toEqual([
          sort,
          inReferenceOrder(items, levels).map(({ id }) => id),
        ]);
      };

      for (let count = 0; count < 24; count++) await save(EVERY_TYPE);
      for (const field of EVERY_TYPE) {
        const [edited, copied, deleted] = [0, 1, 2].map(() => draw.oneOf(items));
        await save([field, draw.oneOf(EVERY_TYPE.filter((other) => other !== field))], edited);
        items.push({ id: await duplicateItem(copied.id), values: { ...copied.values } });
        await deleteItem(deleted.id);
        items = items.filter((item) => item !== deleted);
        moveClock(500);

        for (const direction of DIRECTIONS) {
          const other = {
            field: draw.oneOf(EVERY_TYPE.filter((candidate) => candidate !== field)),
            direction: draw.oneOf(DIRECTIONS),
          };
          await expectOrder({ field, direction });
          await expectOrder({ field, direction }, other);
          await expectOrder(other, { field, direction });
        }
      }
    },
  );
});

const realData = process.env.REAL_DATA_DIR;

(realData ? test : test.skip)('927 real figures sort by name and by release date', async () => {
  const { amiibos } = JSON.parse(fs.readFileSync(path.join(realData, 'amiibo', 'amiibo.json')));
  const figures = Object.values(amiibos).map(({ name, release }) => ({ name, date: release.eu }));
  shelf = await createShelf([
    fieldSpec('name', 'text', { role: 'title' }),
    fieldSpec('date', 'date'),
  ]);
  const ids = await saveItems(
    shelf,
    figures.map(({ name, date }) => ({ name, date: date ?? '' })),
  );
  const items = figures.map((values, index) => ({ id: ids[index], values }));
  const level = (name, type, direction) => ({ field: { name, type }, direction });
  const expectOrder = async (levels) =>
    expect(await listedTitles(shelf)).toEqual(
      inReferenceOrder(items, levels).map(({ values }) => values.name),
    );
  expect(items).toHaveLength(927);

  for (const direction of DIRECTIONS) {
    await sortShelf(shelf, 'name', direction);
    await expectOrder([level('name', 'text', direction)]);
    await sortShelf(shelf, 'date', direction);
    await expectOrder([level('date', 'date', direction), level('name', 'text', 'asc')]);
    expect((await browse(await queryOf(shelf))).groups.at(-1)).toMatchObject({
      isEmpties: true,
      count: 140,
    });
  }
});

describe('search', () => {
  beforeEach(async () => {
    await addNamed([
      'Pokémon',
      'O’Hara',
      'Spider-Man',
      '100% Vinyl',
      '1000 Cranes',
      'a_b',
      'ガンダム',
    ]);
    await saveItem(shelf, {
      Name: 'Space Ranger',
      Series: 'Toy Box',
      Number: '57',
      Condition: ['Box damage'],
      [PRICE]: '88',
      Notes: 'From the\nflea market',
    });
  });

  test.each([
    ['pokemon', ['Pokémon']],
    ["o'hara", ['O’Hara']],
    ['ohara', ['O’Hara']],
    ['spiderman', ['Spider-Man']],
    ['spider–man', ['Spider-Man']],
    ['100%', ['100% Vinyl']],
    ['_', ['a_b']],
    ['ンダ', ['ガンダム']],
    ['カン', []],
    ['RANGER', ['Space Ranger']],
    [' flea  toy ang ', ['Space Ranger']],
    ['#57', ['Space Ranger']],
    ['damage', ['Space Ranger']],
    ['ranger pokemon', []],
    ['88', []],
    ["'; DROP TABLE items; --", []],
  ])('%s finds %j', async (search, titles) => {
    expect(await listedTitles(shelf, { search })).toEqual(titles);
  });

  test('it stays within its collection', async () => {
    await saveItem(await createShelf(undefined, 'Wishlist'), { Name: 'Lone Ranger' });
    expect(await listedTitles(shelf, { search: 'ranger' })).toEqual(['Space Ranger']);
  });

  test('it follows the searchable switch', async () => {
    await changeField(shelf, PRICE, { searchable: true });
    await changeField(shelf, 'Series', { searchable: false });
    expect(await listedTitles(shelf, { search: '88' })).toEqual(['Space Ranger']);
    expect(await listedTitles(shelf, { search: 'toy' })).toEqual([]);
  });

  test('too many words are refused, and an outdated search stops', async () => {
    const search = Array.from({ length: 21 }, (_, index) => `w${index}`).join(' ');
    await expect(listedTitles(shelf, { search })).rejects.toThrow('up to 20 words');
    await expect(browse(await queryOf(shelf), [], { aborted: true })).rejects.toThrow(Cancelled);
  });
});

describe('filters and totals', () => {
  const range = (from, to) => ({ kind: 'numberRange', from, to });

  beforeEach(async () => {
    shelf = await createShelf(EVERY_TYPE);
    await saveItems(shelf, [
      { text: 'Ant', number: '0.1', choices: ['Mint'], checkbox: true, date: '2024-01-02' },
      { text: 'Bat', number: '0.2', choices: ['Mint', 'Loose'], rating: 0, slider: '0.3' },
      { text: 'Cat', number: '-5', choices: ['Near mint'], date: '2023-12-31', rating: 5 },
      { text: 'Rat', notes: 'Café in Köln, Spider-Man 2' },
    ]);
    await sortShelf(shelf, 'text');
  });

  test.each([
    [{ choices: { kind: 'choices', options: ['Loose', 'Near mint'] } }, ['Bat', 'Cat']],
    [{ checkbox: { kind: 'checkbox', ticked: true } }, ['Ant']],
    [{ checkbox: { kind: 'checkbox', ticked: false } }, ['Bat', 'Cat', 'Rat']],
    [{ number: range(0.1, 0.2) }, ['Ant', 'Bat']],
    [{ number: range(undefined, 0) }, ['Cat']],
    [{ rating: range(0, 0) }, ['Bat']],
    [{ slider: range(0.3) }, ['Bat']],
    [{ date: { kind: 'dateRange', from: '2024-01-02' } }, ['Ant']],
    [{ notes: { kind: 'text', text: 'CAFE in' } }, ['Rat']],
    [{ notes: { kind: 'text', text: 'spiderman' } }, ['Rat']],
    [{ notes: { kind: 'text', text: 'in cafe' } }, []],
    [{ text: { kind: 'text', text: 'at' }, number: range(0) }, ['Bat']],
    [{ text: { kind: 'text', text: ' ' }, number: range() }, ['Ant', 'Bat', 'Cat', 'Rat']],
  ])('%j keeps %j', async (filters, titles) => {
    expect(await listedTitles(shelf, { filters })).toEqual(titles);
  });

  test('a search counts the matches that the filters hide', async () => {
    const query = await queryOf(shelf, { search: 'at', filters: { number: range(0) } });
    expect(await browse(query)).toMatchObject({ hiddenByFilters: 2, total: 4 });
  });
});

test('scrolling holds a bounded window of the right rows', async () => {
  const count = PAGE_SIZE * (KEPT_PAGES + 3);
  const ids = await addNamed(Array.from({ length: count }, (_, index) => `Figure ${index}`));
  await sortShelf(shelf, 'Name');
  const { rows } = await browse(await queryOf(shelf));
  for (let index = 0; index < count; index += 7) {
    await rows.reach(index);
    expect(rows.rowAt(index).id).toBe(ids[index]);
    expect(rows.pages.get().size).toBeLessThanOrEqual(KEPT_PAGES);
  }
  expect(rows.rowAt(0)).toBeUndefined();
  await rows.reach(0);
  expect(rows.rowAt(0).id).toBe(ids[0]);
});

test('a row on screen loads and stays although a distant row is asked for after it', async () => {
  const count = PAGE_SIZE * (KEPT_PAGES + 3);
  const ids = await addNamed(Array.from({ length: count }, (_, index) => `Figure ${index}`));
  await sortShelf(shelf, 'Name');
  const { rows } = await browse(await queryOf(shelf), [count - 1]);
  const visitTheRest = async () => {
    for (let index = 2 * PAGE_SIZE; index < count; index += PAGE_SIZE) await rows.reach(index);
  };
  const release = rows.hold(0);
  await Promise.all([rows.reach(0), rows.reach(count - 1)]);
  await visitTheRest();
  expect(rows.rowAt(0).id).toBe(ids[0]);
  release();
  await visitTheRest();
  expect(rows.rowAt(0)).toBeUndefined();
});

test('a listing arrives with every row that is about to be shown, and none parked far away', async () => {
  const count = PAGE_SIZE * KEPT_PAGES;
  const ids = await addNamed(Array.from({ length: count }, (_, index) => `Figure ${index}`));
  await sortShelf(shelf, 'Name');
  const shown = Array.from({ length: 2 * PAGE_SIZE }, (_, index) => index + 5);
  const { rows } = await browse(await queryOf(shelf), [count + 10, ...shown]);
  expect(shown.map((index) => rows.rowAt(index).id)).toEqual(shown.map((index) => ids[index]));
  expect(rows.rowAt(count - 1)).toBeUndefined();
});
