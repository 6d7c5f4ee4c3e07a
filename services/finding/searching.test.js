import fc from 'fast-check';

import { fieldSpec } from '@/catalog/template/templates';
import { withSql } from '@/db/connection';
import { readRows } from '@/db/items';
import { seededDraw } from '@/testing/arbitraries';
import {
  changeField,
  createShelf,
  fieldOf,
  listedTitles,
  queryOf,
  saveItem,
  saveItems,
  startDraft,
} from '@/testing/catalog';
import { launchWithShelf, saveNamed } from '@/testing/shelfToQuery';
import { Cancelled } from '@/utils/errors';

import { browse } from './browsing';
import { loadTemplate, loadTemplates } from '../collections';
import { countEverywhere, nearSpelling, repeatingValues, searchEverywhere } from './searching';

const PRICE = 'Purchase price';

let shelf;

beforeEach(async () => {
  shelf = await launchWithShelf();
});

describe('search', () => {
  beforeEach(async () => {
    await saveNamed(shelf, [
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
    ['ranger pokemon', ['Pokémon']],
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

describe('however a name is punctuated or spaced', () => {
  beforeEach(async () => {
    await saveNamed(shelf, [
      'Dr Strange',
      'Obi Wan',
      'Batman',
      'Batman Chase',
      'Batman Dark',
      'Iron Man',
      'Spider Man',
      'Lilo & Stitch',
      'Rick and Morty',
      '初音ミク',
      'The Amazing Spider-Man',
      'Who?',
    ]);
    await saveItems(shelf, [
      { Name: 'Rey', Series: 'Star Wars', Number: '2' },
      { Name: 'Hulk', Series: 'Marvel', Number: '2' },
      { Name: 'Thor', Series: 'Marvel', Number: '12' },
      { Name: 'Loki 2', Series: 'Marvel', Number: '297' },
    ]);
  });

  test.each([
    ['dr. strange', ['Dr Strange']],
    ['obi-wan', ['Obi Wan']],
    ['"batman"', ['Batman', 'Batman Chase', 'Batman Dark']],
    ['batman (chase)', ['Batman Chase']],
    ['star wars: rey', ['Rey']],
    ['ironman', ['Iron Man']],
    ['ironm', ['Iron Man']],
    ['ronman', []],
    ['reystar', []],
    ['spider-man', ['Spider Man', 'The Amazing Spider-Man']],
    ['theamazingspiderman', ['The Amazing Spider-Man']],
    ['lilo and stitch', ['Lilo & Stitch']],
    ['rick & morty', ['Rick and Morty']],
    ['みく', ['初音ミク']],
    ['#2', ['Hulk', 'Rey']],
    ['#002', ['Hulk', 'Rey']],
    ['marvel#2', ['Hulk']],
    ['Star Wars #2', ['Rey']],
    ['012', ['Thor']],
    ['?', ['Who?']],
    ['&', ['Lilo & Stitch']],
  ])('%s finds %j', async (search, titles) => {
    expect(await listedTitles(shelf, { search })).toEqual(titles);
  });

  test('a match that joins words starts at the start of one', async () => {
    expect(await listedTitles(shelf, { search: 'mand' })).toEqual([]);
  });

  test('“contains” goes by the same rule', async () => {
    const filters = { Name: { kind: 'text', text: 'amazing spiderman' } };
    expect(await listedTitles(shelf, { filters })).toEqual(['The Amazing Spider-Man']);
  });
});

test('# finds a box number that is text, and is a plain word without box numbers', async () => {
  const Name = fieldSpec('Name', 'text', { role: 'title' });
  shelf = await createShelf([Name, fieldSpec('Code', 'text', { role: 'boxNumber' })]);
  await saveItems(shelf, [
    { Name: 'Chase', Code: '027a' },
    { Name: 'Common', Code: '#27' },
  ]);
  expect(await listedTitles(shelf, { search: '#27a' })).toEqual(['Chase']);
  expect(await listedTitles(shelf, { search: '#027' })).toEqual(['Common']);
  shelf = await createShelf([Name]);
  await saveNamed(shelf, ['Batman #27']);
  expect(await listedTitles(shelf, { search: '#27' })).toEqual(['Batman #27']);
});

test('a caption is found until it is changed', async () => {
  const id = await saveItem(shelf, { Name: 'Ranger', Photos: 1 });
  const photos = await fieldOf(shelf, 'Photos');
  async function caption(text) {
    const session = await startDraft(shelf, {}, id);
    session.attachments.setCaption(photos, session.attachments.idsIn(photos)[0], text);
    await session.save();
  }
  await caption('Crease, top left');
  expect(await listedTitles(shelf, { search: 'ranger crease' })).toEqual(['Ranger']);
  await caption('Receipt');
  expect(await listedTitles(shelf, { search: 'crease' })).toEqual([]);
});

test('search agrees with the rule, written plainly, after random edits', async () => {
  const draw = seededDraw();
  const word = fc.string({ unit: fc.constantFrom(...'abAé'), minLength: 1, maxLength: 3 });
  const text = fc
    .tuple(fc.array(word, { minLength: 1, maxLength: 4 }), fc.constantFrom(' ', '-', ', '))
    .map(([words, gap]) => words.join(gap));
  const typed = fc.array(
    fc.string({ unit: fc.constantFrom(...'abe'), minLength: 1, maxLength: 6 }),
    { minLength: 1, maxLength: 2 },
  );
  const holds = (value, wanted) => {
    const words = value
      .toLowerCase()
      .replaceAll('é', 'e')
      .match(/[a-z]+/g);
    return words.some(
      (one, at) => one.includes(wanted) || words.slice(at).join('').startsWith(wanted),
    );
  };
  const items = new Map();
  for (let step = 0; step < 60; step++) {
    const inputs = { Name: draw(text), Notes: draw(text) };
    items.set(
      await saveItem(shelf, inputs, step < 30 ? undefined : draw.oneOf([...items.keys()])),
      inputs,
    );
    for (const words of [draw(typed), draw(typed), draw(typed)]) {
      const expected = [...items].filter(([, inputs]) =>
        words.every((wanted) => Object.values(inputs).some((value) => holds(value, wanted))),
      );
      const query = await queryOf(shelf, { search: words.join(' ') });
      const { seqs } = await browse({ ...query, needsEveryWord: true });
      const found = await withSql((sql) => readRows(sql, seqs));
      expect([words, found.map(({ id }) => id).sort()]).toEqual([
        words,
        expected.map(([id]) => id).sort(),
      ]);
    }
  }
});

describe('beyond one collection', () => {
  beforeEach(async () => {
    await saveNamed(shelf, ['Luke Skywalker', 'Anakin Skywalker', 'Leia']);
    await saveItem(await createShelf(undefined, 'Wishlist'), { Name: 'Rey Skywalker' });
    await createShelf(undefined, 'Sold');
  });

  test('results come under their collections, by title', async () => {
    const templates = await loadTemplates();
    const listings = await searchEverywhere(templates, 'sky');
    const titles = ({ query, seqs, rows }) => [
      query.template.collection.name,
      ...Array.from(seqs, (_, at) => Object.values(rows.rowAt(at).values)[0]),
    ];
    expect(listings.map(titles)).toEqual([
      ['Shelf', 'Anakin Skywalker', 'Luke Skywalker'],
      ['Wishlist', 'Rey Skywalker'],
    ]);
    expect(await countEverywhere(templates, 'rey')).toEqual([{ template: templates[1], count: 1 }]);
    expect(await searchEverywhere(templates, ' ')).toEqual([]);
  });

  test.each([
    ['skywaker', 'skywalker'],
    ['Luke Skywlaker', 'luke skywalker'],
    ['xkywalker rey', 'skywalker rey'],
    ['leia skywaker', null],
    ['skwaker', null],
  ])('a near spelling of %s is %s', async (typed, respelled) => {
    expect(await nearSpelling(await loadTemplates(), typed)).toBe(respelled);
  });
});

test('a field whose values repeat lists them, each with its count and its filter', async () => {
  await saveItems(
    shelf,
    ['The Simpsons', 'Marvel', 'the simpsons', 'Simpsons'].map((Series, at) => ({
      Name: `Figure ${at}`,
      Series,
    })),
  );
  const template = await loadTemplate(shelf);
  const valuesOf = async (name) => repeatingValues(template, await fieldOf(shelf, name));
  const values = await valuesOf('Series');
  expect(values).toMatchObject([
    { label: 'Marvel', count: 1 },
    { label: 'Simpsons', count: 1 },
    { label: 'The Simpsons', count: 2 },
  ]);
  expect(await listedTitles(shelf, { filters: { Series: values[2].filter } })).toEqual([
    'Figure 0',
    'Figure 2',
  ]);
  expect(await valuesOf('Name')).toEqual([]);
});
