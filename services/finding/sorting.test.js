import fs from 'node:fs';
import path from 'node:path';

import fc from 'fast-check';

import { sumOf } from '@/catalog/totals/amounts';
import { DATE_ADDED, LAST_EDITED } from '@/catalog/order/sorting';
import { fieldSpec } from '@/catalog/template/templates';
import { inputOf, seededDraw, valueOrEmpty } from '@/testing/arbitraries';
import { deleteItem } from '@/testing/bulk';
import {
  chooseView,
  createShelf,
  fieldOf,
  launch,
  listedRows,
  listedTitles,
  queryOf,
  saveItem,
  saveItems,
  sortShelf,
} from '@/testing/catalog';
import { moveClock } from '@/testing/clock';
import { EVERY_TYPE, SEED } from '@/testing/fields';
import phone from '@/testing/phone';
import { expectTrueGroups } from '@/testing/referenceGroups';
import { inReferenceOrder } from '@/testing/referenceOrder';
import { launchWithShelf, saveNamed, storeItems } from '@/testing/shelfToQuery';

import { browse } from './browsing';
import { duplicateItem } from '../items';
import { editField } from '../templateChanges';

const DIRECTIONS = ['asc', 'desc'];
const PRICE = 'Purchase price';

let shelf;

beforeEach(async () => {
  shelf = await launchWithShelf();
});

async function titlesBy(...sort) {
  await sortShelf(shelf, ...sort);
  return listedTitles(shelf);
}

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
    {
      added: ['Dr. Strange', 'Draco', 'Dr Zaius', 'Dr Doom'],
      sorted: ['Dr Doom', 'Dr. Strange', 'Dr Zaius', 'Draco'],
    },
    {
      added: ['"Macho" Max', '¡Amigos!', 'Batman', 'Zorro'],
      sorted: ['¡Amigos!', 'Batman', '"Macho" Max', 'Zorro'],
    },
    { added: ['🚀', '\uf8ff', 'Z', '𠮷'], sorted: ['\uf8ff', '🚀', 'Z', '𠮷'] },
  ])('names sort as $sorted', async ({ added, sorted }) => {
    await saveNamed(shelf, added);
    expect(await titlesBy('Name')).toEqual(sorted);
  });

  test('a leading article counts until it is switched off, but the A of A-Wing always does', async () => {
    await saveNamed(shelf, ['The Joker', 'Superman', 'Batman', 'A-Wing', 'An Owl']);
    expect(await titlesBy('Name')).toEqual(['A-Wing', 'An Owl', 'Batman', 'Superman', 'The Joker']);
    await chooseView(shelf, { ignoresArticles: true });
    expect(await listedTitles(shelf)).toEqual([
      'A-Wing',
      'Batman',
      'The Joker',
      'An Owl',
      'Superman',
    ]);
  });

  test('the sort outlasts a relaunch, with added and edited items in their place', async () => {
    const [edited] = await saveNamed(shelf, ['A', 'C']);
    expect(await titlesBy('Name', 'desc')).toEqual(['C', 'A']);
    await saveNamed(shelf, ['B']);
    await saveItem(shelf, { Name: 'D' }, edited);
    await launch();
    expect(await listedTitles(shelf)).toEqual(['D', 'C', 'B']);
  });

  test('a new collection shows the newest first, and Last edited follows edits', async () => {
    const [first] = await saveNamed(shelf, ['First']);
    moveClock(1);
    await saveNamed(shelf, ['Second']);
    moveClock(1);
    await saveItem(shelf, { Series: 'Edited' }, first);
    expect(await listedTitles(shelf)).toEqual(['Second', 'First']);
    await sortShelf(shelf, LAST_EDITED, 'desc');
    expect(await listedTitles(shelf)).toEqual(['First', 'Second']);
    await sortShelf(shelf, DATE_ADDED);
    expect(await listedTitles(shelf)).toEqual(['First', 'Second']);
  });

  test('a change of language sorts anew at the next launch, and a letter’s filter follows', async () => {
    await saveNamed(shelf, ['Örn', 'Zorro', 'Åsa', 'Olle']);
    expect(await titlesBy('Name')).toEqual(['Åsa', 'Olle', 'Örn', 'Zorro']);
    phone.state.locale = 'sv-SE';
    await launch();
    expect(await listedTitles(shelf)).toEqual(['Olle', 'Zorro', 'Åsa', 'Örn']);
    expect(await listedTitles(shelf, { search: 'asa' })).toEqual(['Åsa']);
    const { groups } = await browse(await queryOf(shelf));
    expect(groups.map(({ label }) => label)).toEqual(['O', 'Z', 'Å', 'Ö']);
    const filters = { Name: groups[3].filter };
    expect(await listedTitles(shelf, { filters })).toEqual(['Örn']);
    phone.state.locale = 'en-GB';
    await launch();
    expect(await listedTitles(shelf, { filters })).toEqual(['Olle', 'Örn']);
  });

  test('choices switch between their own order and A to Z, which takes in a new option', async () => {
    const conditions = ['Mint', 'Box damage', 'Loose'];
    await saveItems(
      shelf,
      conditions.map((Name) => ({ Name, Condition: [Name] })),
    );
    expect(await titlesBy('Condition')).toEqual(conditions);
    const { options } = await fieldOf(shelf, 'Condition');
    const edit = async (change) => {
      const field = await fieldOf(shelf, 'Condition');
      await editField(field, { spec: { ...field, ...change }, renames: new Map() });
    };
    await edit({ sortsAlphabetically: true });
    expect(await listedTitles(shelf)).toEqual(['Box damage', 'Loose', 'Mint']);
    await edit({ options: [...options, 'Good'] });
    await saveItem(shelf, { Name: 'Good', Condition: ['Good'] });
    expect(await titlesBy('Condition', 'desc')).toEqual(['Mint', 'Loose', 'Good', 'Box damage']);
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
    'every type sorts and groups as a plain comparator does, after random edits (seed %d)',
    async (seed) => {
      const draw = seededDraw(seed);
      const specs = EVERY_TYPE.map((spec) => ({ ...spec, sortsAlphabetically: seed > SEED }));
      shelf = await createShelf(specs);
      let items = [];
      const save = async (fields, item) => {
        const drawn = fields.map((field) => [field, draw(valueOrEmpty(field))]);
        const inputs = drawn.map(([field, value]) => [field.name, inputOf(field, value)]);
        const id = await saveItem(shelf, Object.fromEntries(inputs), item?.id);
        if (!item) items.push((item = { id, values: {} }));
        for (const [field, value] of drawn) item.values[field.name] = value;
      };
      const expectOrder = async (...chosen) => {
        const ignoresArticles = draw.oneOf([true, false]);
        const sort = chosen.flatMap(({ field, direction }) => [field.name, direction]);
        await sortShelf(shelf, ...sort);
        await chooseView(shelf, { ignoresArticles });
        const levels = (
          chosen[1] ? chosen : [...chosen, { field: specs[0], direction: 'asc' }]
        ).map((level) => ({ ...level, ignoresArticles }));
        const expected = inReferenceOrder(items, levels);
        expect([sort, (await listedRows(shelf)).map(({ id }) => id)]).toEqual([
          sort,
          expected.map(({ id }) => id),
        ]);

        const { groups } = await browse(await queryOf(shelf));
        expectTrueGroups(groups, expected, levels[0]);
        const { filter, start, count } = draw.oneOf(groups);
        const shown = await listedRows(shelf, { filters: { [sort[0]]: filter } });
        expect(shown.map(({ id }) => id)).toEqual(
          expected.slice(start, start + count).map(({ id }) => id),
        );
      };

      for (let count = 0; count < 24; count++) await save(specs);
      for (const field of specs) {
        const [edited, copied, deleted] = [0, 1, 2].map(() => draw.oneOf(items));
        await save([field, draw.oneOf(specs.filter((other) => other !== field))], edited);
        items.push({ id: await duplicateItem(copied.id), values: { ...copied.values } });
        await deleteItem(deleted.id);
        items = items.filter((item) => item !== deleted);
        moveClock(500);

        for (const direction of DIRECTIONS) {
          const others = specs.filter((candidate) => candidate !== field);
          const [other, third] = draw(
            fc.shuffledSubarray(others, { minLength: 2, maxLength: 2 }),
          ).map((one) => ({ field: one, direction: draw.oneOf(DIRECTIONS) }));
          await expectOrder({ field, direction });
          await expectOrder({ field, direction }, other);
          await expectOrder(other, { field, direction }, third);
          await expectOrder(third, other, { field, direction });
        }
      }
    },
  );
});

describe('groups', () => {
  async function headings(criteria) {
    const { groups, seqs, worth } = await browse(await queryOf(shelf, criteria));
    const sum = ({ start, count }) =>
      worth && sumOf(worth, seqs.subarray(start, start + count)).sum;
    return groups.map((group) => [group.label, group.count, sum(group)]);
  }

  beforeEach(() =>
    saveItems(shelf, [
      { Name: 'Woody', Series: 'Disney', [PRICE]: '12.50', 'Purchase date': '2023-12-31' },
      { Name: 'Wall-E', Series: 'disney', [PRICE]: '19.99', 'Purchase date': '2024-01-01' },
      { Name: '2-Pack', Series: 'Marvel', [PRICE]: '20' },
      { Name: 'Éowyn' },
    ]),
  );

  test.each([
    [
      'Series',
      'desc',
      [
        ['Marvel', 1, '20.00'],
        ['Disney', 2, '32.49'],
        ['No series', 1, '0.00'],
      ],
    ],
    [
      'Name',
      'asc',
      [
        ['#', 1, '20.00'],
        ['E', 1, '0.00'],
        ['W', 2, '32.49'],
      ],
    ],
    [
      PRICE,
      'asc',
      [
        ['10 – 19.99', 2, '32.49'],
        ['20 – 49.99', 1, '20.00'],
        ['No purchase price', 1, '0.00'],
      ],
    ],
    [
      'Purchase date',
      'asc',
      [
        ['December 2023', 1, '12.50'],
        ['January 2024', 1, '19.99'],
        ['No purchase date', 2, '20.00'],
      ],
    ],
    [DATE_ADDED, 'desc', [['January 2024', 4, '52.49']]],
  ])('by %s %s', async (name, direction, expected) => {
    await sortShelf(shelf, name, direction);
    expect(await headings()).toEqual(expected);
  });

  test('follow a search, and leave only the empties when switched off', async () => {
    await sortShelf(shelf, 'Series');
    expect(await headings({ search: 'wo' })).toEqual([['Disney', 1, '12.50']]);
    await chooseView(shelf, { isGrouped: false });
    expect(await headings()).toEqual([['No series', 1, null]]);
  });

  test('of dates become years when the months would be too many', async () => {
    await saveItem(shelf, { Name: 'First', 'Purchase date': '2015-06-01' });
    await sortShelf(shelf, 'Purchase date');
    expect((await headings()).map(([label]) => label)).toEqual([
      '2015',
      '2023',
      '2024',
      'No purchase date',
    ]);
  });
});

const realData = process.env.REAL_DATA_DIR;

(realData ? test : test.skip)('927 real figures sort by name and by release date', async () => {
  const { amiibos } = JSON.parse(fs.readFileSync(path.join(realData, 'amiibo', 'amiibo.json')));
  const figures = Object.values(amiibos).map(({ name, release }) => ({ name, date: release.eu }));
  shelf = await createShelf([
    fieldSpec('name', 'text', { role: 'title' }),
    fieldSpec('date', 'date'),
  ]);
  const ids = await storeItems(shelf, figures);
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
