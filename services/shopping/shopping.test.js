import { range } from 'es-toolkit';

import { DOUBLES, NOT_OWNED } from '@/catalog/finding/filters';
import { titleOf } from '@/catalog/item/items';
import { figureCards, unknownCodeWords } from '@/catalog/shopping/scanAnswer';
import {
  BARCODE,
  FIGURE_DEFAULT,
  READY_MADE_DETAILS,
  fieldSpec,
  inCurrency,
} from '@/catalog/template/templates';
import { withSql } from '@/db/connection';
import { readRows } from '@/db/items';
import { choose } from '@/testing/bulk';
import {
  changeField,
  createShelf,
  launch,
  queryOf,
  saveItem,
  saveItems,
  valuesOf,
} from '@/testing/catalog';
import { expectConsistent, readContents, readExactly } from '@/testing/contents';

import { loadTemplate, loadTemplates } from '../collections';
import { browse } from '../finding/browsing';
import { write } from '../writing';
import { storeDeal } from './deals';
import { findByBarcode, findFiguresLike, suggestFromChecklists } from './figures';

const detail = (name) => READY_MADE_DETAILS.find((spec) => spec.name === name);
const FIELDS = [...FIGURE_DEFAULT, BARCODE, ...['Variant', 'Quantity', 'Lent to'].map(detail)];
const CODE = '040000000006';

async function collectionOf(name, items, fields = FIELDS) {
  const id = await createShelf(fields, name);
  return { id, itemIds: await saveItems(id, items) };
}

const nameOf = ({ template, item }) => item.values[template.fields[0].id];
const likeness = (title, more) => ({ title, series: '', number: '', ...more });

async function flagged(id, flag) {
  const query = { ...(await queryOf(id)), filters: { [flag]: { kind: 'flag' } } };
  const { seqs } = await browse(query);
  const rows = await withSql((sql) => readRows(sql, seqs));
  return rows.map(({ values }) => titleOf(values, query.template)).sort();
}

beforeEach(launch);

test('a figure with no copies left does not make a wish owned', async () => {
  const owl = { Name: 'Owl', Barcode: CODE };
  const wishes = await collectionOf('Wishlist', [owl, { Name: 'Fox' }]);
  const shelf = await collectionOf('Shelf', [{ ...owl, Quantity: '0' }, { Name: 'Fox' }]);
  expect(await flagged(wishes.id, NOT_OWNED)).toEqual(['Owl']);
  const like = await findFiguresLike(await loadTemplates(), likeness('Owl'));
  expect(like.map(({ template }) => template.collection.kind)).toEqual(['wishlist', 'owned']);
  await saveItem(shelf.id, { Quantity: '1' }, shelf.itemIds[0]);
  expect(await flagged(wishes.id, NOT_OWNED)).toEqual([]);
});

test('a code that a collection has under several names tells no figure from another', async () => {
  const boxes = (...names) => names.map((Name) => ({ Name, Barcode: CODE }));
  const [bat, batman] = ['Bat', 'Batman'].map((Name) => ({ Name, Barcode: '040000000013' }));
  const optional = FIELDS.map((spec) => ({ ...spec, required: false }));
  const checklist = await collectionOf('Checklist', [...boxes('Fox', 'Owl', 'Yeti'), batman]);
  const wishes = await collectionOf('Wishlist', boxes('Yeti'));
  const shelf = await collectionOf('Shelf', [...boxes('Owl', 'owl'), bat], optional);
  expect(await flagged(checklist.id, NOT_OWNED)).toEqual(['Fox', 'Yeti']);

  await saveItems(shelf.id, [...boxes('Fox', 'Elk'), batman, { Barcode: bat.Barcode }]);
  expect(await flagged(shelf.id, DOUBLES)).toEqual(['Bat', 'Batman', 'Owl', 'Untitled', 'owl']);
  expect(await flagged(wishes.id, NOT_OWNED)).toEqual(['Yeti']);
  const like = async (title) =>
    (await findFiguresLike([await loadTemplate(shelf.id)], likeness(title, { barcode: CODE })))
      .map(nameOf)
      .sort();
  expect(await like('Yeti')).toEqual([]);
  expect(await like('Fox')).toEqual(['Fox']);
  expect(await like('')).toEqual(['Elk', 'Fox', 'Owl', 'owl']);
});

describe('the figures like an entry', () => {
  const like = async (...asked) =>
    (await findFiguresLike(await loadTemplates(), ...asked)).map(({ template, whatDiffers }) =>
      `${template.collection.kind} ${whatDiffers}`.trim(),
    );

  test('are the same ones and then the near ones, owned first, and never the item itself', async () => {
    const batman = { Name: 'Batman', Series: 'DC', Number: '1' };
    await collectionOf('Wishlist', [batman]);
    const { itemIds } = await collectionOf('Shelf', [
      { ...batman, Variant: ['Chase'] },
      { ...batman, Name: 'Batman (Blue)' },
      { ...batman, Series: 'Batman 1966' },
      { Name: 'The Bat-Man' },
    ]);
    const entered = likeness('batman', { series: 'dc', number: '01' });
    const near = ['owned Other variant: Chase', 'owned Other name'];
    expect(await like(entered)).toEqual(['owned', 'wishlist', ...near]);
    expect(await like(entered, itemIds[3])).toEqual(['wishlist', ...near]);
  });

  test('are found by a barcode alone, and follow a role that is given or taken later', async () => {
    const fields = [...FIGURE_DEFAULT, fieldSpec('Code', 'text'), fieldSpec('Rare', 'checkbox')];
    const { id } = await collectionOf('Shelf', [{ Name: 'Owl', Code: CODE, Rare: true }], fields);
    const coded = likeness('', { barcode: `0${CODE}` });
    expect(await like(coded)).toEqual([]);
    await changeField(id, 'Code', { role: 'barcode' });
    expect(await like(coded)).toEqual(['owned']);
    await changeField(id, 'Rare', { role: 'variant' });
    await changeField(id, 'Rare', { name: 'Chase' });
    expect(await like({ ...coded, variant: 'chase' })).toEqual(['owned']);
    await expectConsistent();
  });
});

describe('a scanned code', () => {
  const cardsFor = async (code) =>
    figureCards((await findByBarcode(code)).figures).map(({ standing, entries }) => [
      nameOf(entries[0]),
      standing,
    ]);

  test('has a card for each figure that shares it, with the copies of every shelf', async () => {
    const owl = { Name: 'Owl', Barcode: CODE };
    await collectionOf('Sold', [owl]);
    await collectionOf('Wishlist', [{ ...owl, Name: 'Gold owl', Variant: ['Chase'] }]);
    await collectionOf('Shelf', [
      { ...owl, Quantity: '2' },
      { ...owl, Barcode: '040000000013' },
    ]);
    await collectionOf('Office', [{ ...owl, Barcode: '40000000006' }]);
    expect(await cardsFor(`0${CODE}`)).toEqual([
      ['Owl', 'Owned ×3 · Sold'],
      ['Gold owl', 'On your wishlist'],
    ]);
  });

  test('does not call a figure with no copies owned', async () => {
    await collectionOf('Shelf', [{ Name: 'Owl', Barcode: CODE, Quantity: '0' }]);
    expect(await cardsFor(CODE)).toEqual([['Owl', 'None left']]);
  });

  test('of a mystery box has a card for each name', async () => {
    const boxes = ['Fox', 'Owl'].map((Name) => ({ Name, Barcode: CODE }));
    await collectionOf('Shelf', [boxes[1]]);
    await collectionOf('Checklist', boxes);
    expect(await cardsFor(CODE)).toEqual([
      ['Owl', 'Owned'],
      ['Fox', 'On your checklist'],
    ]);
  });

  test('finds an owned figure without a barcode through a checklist', async () => {
    const fox = { Name: 'Fox', Series: 'Woods', Number: '2' };
    await collectionOf('Shelf', [fox, { ...fox, Number: '3' }], FIGURE_DEFAULT);
    await collectionOf('Checklist', [
      { ...fox, Barcode: CODE },
      { ...fox, Barcode: CODE, Variant: ['Chase'] },
    ]);
    expect(await cardsFor(CODE)).toEqual([
      ['Fox', 'Owned'],
      ['Fox', 'On your checklist'],
    ]);
  });

  test('is found on whichever pages of a long index hold it', async () => {
    const shelf = await createShelf(FIELDS);
    const { fields, collection } = await loadTemplate(shelf);
    const { id } = fields.find(({ role }) => role === 'barcode');
    const items = range(3100).map((at) => {
      const values = { [id]: String(1 + Math.floor(at / 90)) };
      return { after: { ...collection, id: `item ${at}`, collectionId: shelf, values, media: [] } };
    });
    await write(() => ({ items }));
    const counts = [];
    for (const code of range(37)) counts.push((await findByBarcode(String(code))).figures.length);
    expect(counts).toEqual([0, ...Array(34).fill(90), 40, 0]);
  });

  test('is called not owned only when it is whole and every owned figure has another', async () => {
    const verdict = async (code) =>
      unknownCodeWords(code, (await findByBarcode(code)).ownedWithoutCode)[0];
    await collectionOf('Wishlist', [{ Name: 'Yeti' }]);
    const { id } = await collectionOf('Shelf', [{ Name: 'Owl', Barcode: '040000000013' }]);
    expect(await verdict(CODE)).toBe('Not owned');
    expect(await verdict('040000000007')).toBe('Check the digits');
    await saveItem(id, { Name: 'Fox', Barcode: '8.89698E+11' });
    expect(await verdict(CODE)).toBe('No figure has this code');
  });
});

test('a checklist suggests titles that start with what was typed, and then that hold it', async () => {
  await collectionOf('Shelf', [{ Name: 'Bat Boy' }]);
  const names = ['Combat Owl', 'Batman Beyond', 'Batman', 'Robin'];
  await collectionOf(
    'Checklist',
    names.map((Name) => ({ Name, Series: Name === 'Batman' ? 'DC' : 'Other' })),
  );
  const suggested = async (typed) =>
    (await suggestFromChecklists(await loadTemplates(), typed)).map(nameOf);
  expect(await suggested(likeness('bat'))).toEqual(['Batman', 'Batman Beyond', 'Combat Owl']);
  expect(await suggested(likeness('bat', { series: 'dc' }))).toEqual(['Batman']);
});

describe('a deal', () => {
  const deal = async (itemId, terms) => storeDeal({ ...(await choose([itemId])), ...terms });
  const inEuros = FIELDS.map((spec) => inCurrency(spec, 'EUR'));
  const sale = {
    kind: 'sale',
    to: { newName: 'Gone', kind: 'sold' },
    price: 30,
    date: '2026-05-01',
  };

  test('moves a wish with its photo, and gives a bare shelf the fields for price and date', async () => {
    const shelf = await createShelf([FIGURE_DEFAULT[0]]);
    const wish = { Name: 'Yeti', 'Purchase price': '20', Photos: 1 };
    const { itemIds } = await collectionOf('Wishlist', [wish], inEuros);
    const to = { collectionId: shelf };
    await deal(itemIds[0], { kind: 'purchase', to, price: 14.5, date: '2026-02-03' });
    expect(await valuesOf(itemIds[0])).toEqual({
      Name: 'Yeti',
      'Purchase price': 14.5,
      'Purchase date': '2026-02-03',
      Photos: [expect.any(String)],
    });
    expect((await loadTemplate(shelf)).fields[1]).toMatchObject({ role: 'paid', currency: 'EUR' });
    await expectConsistent();
  });

  test('sells one of three, leaves two and what was paid, and is undone as one', async () => {
    const owl = { Name: 'Owl', 'Purchase price': '10', Quantity: '3', 'Lent to': 'Sam', Photos: 1 };
    const { itemIds } = await collectionOf('Shelf', [owl], inEuros);
    const before = await readExactly();
    await expect(deal(itemIds[0], { ...sale, copies: 4 })).rejects.toThrow('from 1 to 3');

    const { item, template, undo } = await deal(itemIds[0], { ...sale, copies: 1 });
    expect(await valuesOf(itemIds[0])).toMatchObject({ Quantity: 2, 'Lent to': 'Sam' });
    expect(await valuesOf(item.id)).toEqual({
      Name: 'Owl',
      'Purchase price': 10,
      Quantity: 1,
      Photos: [expect.any(String)],
      'Sold for': 30,
      'Sold on': '2026-05-01',
    });
    expect(template.collection.kind).toBe('sold');
    expect(template.fields.find(({ role }) => role === 'soldFor').currency).toBe('EUR');
    await expectConsistent();

    await undo.run();
    await undo.end();
    expect(await readExactly()).toEqual(before);
  });

  test('is for one copy where the quantity is 0', async () => {
    const { itemIds } = await collectionOf('Wishlist', [{ Name: 'Yeti', Quantity: '0' }]);
    await deal(itemIds[0], { kind: 'purchase', to: { newName: 'Shelf' }, price: 12 });
    expect((await valuesOf(itemIds[0])).Quantity).toBe(1);
  });

  test('that sells every copy moves the item itself, into a field of the usual name', async () => {
    const { itemIds } = await collectionOf('Shelf', [{ Name: 'Owl', Quantity: '2' }]);
    const sold = await createShelf([FIGURE_DEFAULT[0], fieldSpec('Sold for', 'number')], 'Sold');
    await deal(itemIds[0], { ...sale, to: { collectionId: sold }, copies: 2 });
    expect((await readContents()).map(({ items }) => items.length)).toEqual([0, 1]);
    expect(await valuesOf(itemIds[0])).toMatchObject({ Quantity: 2, 'Sold for': 30 });
  });
});
