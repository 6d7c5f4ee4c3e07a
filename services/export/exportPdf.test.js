import fs from 'node:fs';

import { IS_USUAL_IN } from '@/catalog/pdf/layouts';
import { BOX_CODE, FIGURE_DEFAULT, READY_MADE_DETAILS } from '@/catalog/template/templates';
import { LIMITS } from '@/constants/limits';
import { readRecords, readSeqs } from '@/db/items';
import {
  EVERY_INPUT,
  chooseView,
  createShelf,
  launch,
  named,
  queryOf,
  saveItem,
  saveItems,
  sortShelf,
} from '@/testing/catalog';
import { setClock, setTimeZone } from '@/testing/clock';
import { EVERY_TYPE } from '@/testing/fields';
import { addFigures } from '@/testing/pdf';
import phone from '@/testing/phone';

import { loadTemplate, renameCollection } from '../collections';
import { exportPdf } from './exportPdf';
import { loadItem } from '../items';
import { write } from '../writing';

const LAYOUTS = Object.keys(IS_USUAL_IN);
const DETAILS = READY_MADE_DETAILS.filter(({ name }) =>
  ['Current value', 'Quantity', 'Stored in', 'Place on the map'].includes(name),
);
const FIGURES = [
  { Name: 'Rex', Series: 'Toys', 'Purchase price': '12.50', Quantity: '3', 'Current value': '20' },
  { Name: 'Cowboy', Series: 'Toys', 'Purchase price': '5', 'Stored in': 'Attic' },
  { Name: 'Knight', Series: 'Castle', 'Current value': '70' },
  { Name: 'Blob' },
];

let shelf;

/** The body that was printed. Without `names`, it has the layout's usual fields. */
async function printed({ layout = 'blocks', names, criteria, ...choices } = {}) {
  const query = await queryOf(shelf, criteria);
  const all = query.template.fields;
  const fields = names?.map((name) => named(all, name)) ?? all.filter(IS_USUAL_IN[layout]);
  await exportPdf(query, fields, {}, { layout, hasAllPhotos: false, owner: '', ...choices });
  return phone.state.printed.at(-1).split('<body>')[1];
}

const linesOf = (html) => html.split(/(?:<.*?>)+/).filter(Boolean);
const summaryOf = (html) => linesOf(html.split('</header>')[0]);
const headingsOf = (html) => (html.match(/<div class="group">.*?<\/div>/g) ?? []).map(linesOf);
const picturesOf = (html) => html.match(/(?<=base64,)[^"]+/g) ?? [];

beforeEach(async () => {
  setTimeZone('UTC');
  setClock('2024-01-02T10:00:00Z');
  await launch();
});

test('a photo sheet shows a box code in the place of the number', async () => {
  shelf = await createShelf([...FIGURE_DEFAULT, BOX_CODE]);
  await saveItem(shelf, { Name: 'Rex', [BOX_CODE.name]: 'SE' });
  expect(linesOf(await printed({ layout: 'sheet' })).slice(-2)).toEqual(['Rex', '#SE']);
});

describe('with figures', () => {
  beforeEach(async () => {
    shelf = await createShelf([...FIGURE_DEFAULT, ...DETAILS]);
    await saveItems(shelf, FIGURES);
    await sortShelf(shelf, 'Series');
  });

  test('a summary comes first', async () => {
    expect(summaryOf(await printed({ owner: ' Policy 44 ' }))).toEqual([
      'Shelf',
      'Owner: Policy 44',
      'Jan 2, 2024 · 4 items, 6 copies',
      ...['Paid', '42.50', '2 without a price'],
      ...['Value', '130.00', '2 without a value'],
      ...['Gain', '+22.50', 'On the 1 item with a price and a value'],
    ]);
  });

  test('a wishlist says so, and has no gain', async () => {
    shelf = await createShelf([...FIGURE_DEFAULT, ...DETAILS], 'Wishlist');
    await saveItem(shelf, FIGURES[0]);
    expect(summaryOf(await printed())).toEqual([
      'Wishlist',
      'A wishlist: figures that are wanted.',
      'Jan 2, 2024 · 1 item, 3 copies',
      ...['Purchase price', '37.50'],
      ...['Current value', '60.00'],
    ]);
  });

  test('the summary says what was left out, and adds up only the rest', async () => {
    const filters = { 'Purchase price': { kind: 'numberRange', to: 6 } };
    expect(summaryOf(await printed({ criteria: { search: 'toys', filters } }))).toEqual([
      'Shelf',
      'Jan 2, 2024 · 1 of 4 items',
      'Search: “toys”; Purchase price: up to 6',
      ...['Paid', '5.00'],
    ]);
  });

  test.each(['blocks', 'table'])('%s keep their groups, with subtotals', async (layout) => {
    expect(headingsOf(await printed({ layout }))).toEqual([
      ['Castle', '1 item · Value 70.00'],
      ['Toys', '2 items · Paid 42.50 · Value 60.00'],
      ['No series', '1 item'],
    ]);
    await chooseView(shelf, { isGrouped: false });
    expect(headingsOf(await printed({ layout }))).toEqual([]);
  });

  test('a photo sheet tells no price, place or owner, even when sorted and filtered by price', async () => {
    await sortShelf(shelf, 'Purchase price');
    const filters = { 'Purchase price': { kind: 'numberRange', from: 4 } };
    expect(
      linesOf(await printed({ layout: 'sheet', criteria: { filters }, owner: 'Policy 44' })),
    ).toEqual([
      'Shelf',
      'Jan 2, 2024 · 2 of 4 items',
      'Filtered by Purchase price',
      ...['C', 'Cowboy', 'Toys'],
      ...['R', 'Rex', 'Toys'],
    ]);
  });

  test('a sort by Gain has headings only while both of its amounts are ticked', async () => {
    await chooseView(shelf, { sort: [{ id: 'gain', direction: 'desc' }] });
    expect(headingsOf(await printed())).toHaveLength(2);
    const names = ['Name', 'Current value', 'Purchase price'];
    expect(headingsOf(await printed({ names }))).toHaveLength(2);
    expect(headingsOf(await printed({ names: ['Name', 'Current value'] }))).toEqual([]);
    expect(headingsOf(await printed({ layout: 'sheet' }))).toEqual([]);
  });

  test.each([
    ['blocks', /<\/article><\/div><p class="long"><b>Notes<\/b>Dented/],
    ['table', /See below.*<\/tbody><tbody>.*<b>Notes<\/b>Dented/],
  ])('in %s a long note is whole, outside the box that must not break', async (layout, place) => {
    const Notes = 'Dented. '.repeat(900).trim();
    await saveItem(shelf, { Name: 'Ghost', Notes });
    const html = await printed({ layout, names: ['Name', 'Notes'] });
    expect(html).toMatch(place);
    expect(html).toContain(Notes);
  });

  test('it is refused past its limit, before anything is printed', async () => {
    await addFigures(shelf, LIMITS.pdfItems + 1 - FIGURES.length);
    await expect(printed()).rejects.toThrow('up to 2,500 items, and this would have 2,501');
    expect(phone.state.printed).toEqual([]);
  });
});

describe('with every type of field', () => {
  let thumbnails;

  beforeEach(async () => {
    shelf = await createShelf(EVERY_TYPE);
    const inputs = { ...EVERY_INPUT, text: '<b>x</b>', notes: '<script>&' };
    const { item, media } = await loadItem(await saveItem(shelf, inputs));
    const { fields } = await loadTemplate(shelf);
    thumbnails = ['photos', 'sketch']
      .flatMap((name) => item.values[named(fields, name).id])
      .map((id) => fs.readFileSync(phone.mediaPath(media[id].thumbUri), 'base64'));
  });

  test.each(LAYOUTS)('%s: what was typed stays text', async (layout) => {
    await renameCollection(shelf, '<i>Shelf</i>');
    await saveItem(shelf, { text: 'b', notes: `<script>${'x'.repeat(200)}` });
    await sortShelf(shelf, 'notes');
    const html = await printed({ layout, names: ['text', 'notes'], owner: '<u>' });
    expect(linesOf(html)).toEqual(
      expect.arrayContaining(['&lt;i&gt;Shelf&lt;/i&gt;', '&lt;b&gt;x&lt;/b&gt;']),
    );
    expect(phone.state.printed[0]).not.toMatch(/<(i|u|script)>|<b>x/);
  });

  test.each(LAYOUTS)('%s: the first photo is shown while Photos is ticked', async (layout) => {
    const html = await printed({ layout, names: ['text', 'photos'] });
    expect(picturesOf(html)).toEqual([thumbnails[0]]);
    expect(html).not.toMatch(/photos/);
    expect(await printed({ layout, names: ['color'] })).not.toMatch(/<img|x&lt;|1,234/);
  });

  test.each([false, true])('marks lie over their photo unless hidden: %s', async (isHidden) => {
    const marks = {
      isHidden,
      strokes: [{ points: [0.1, 0.1, 0.5, 0.5], width: 0.01, color: '#E5484D' }],
    };
    await write(async (sql) => {
      const [before] = await readRecords(sql, await readSeqs(sql, shelf));
      const media = before.media.map((one) => ({ ...one, marks }));
      return { items: [{ before, after: { ...before, media } }] };
    });
    expect(/<img[^>]*><svg.*stroke="#E5484D"/.test(await printed())).toBe(!isHidden);
  });

  test('a table starts with a thumbnail', async () => {
    expect(picturesOf(await printed({ layout: 'table' }))).toEqual([thumbnails[0]]);
  });

  test('blocks can have all pictures, and count no files', async () => {
    const html = await printed({ hasAllPhotos: true });
    expect(picturesOf(html)).toEqual(thumbnails);
    expect(html).not.toMatch(/\d (photo|video|voice note|sketch)/);
  });

  test('a lost picture does not cost the document', async () => {
    fs.rmSync(phone.mediaPath(), { recursive: true });
    const html = await printed();
    expect([html.includes('#FF8800'), picturesOf(html)]).toEqual([true, []]);
  });

  test('a table has eight columns, and the other fields under each item', async () => {
    const html = await printed({ layout: 'table', names: EVERY_TYPE.map(({ name }) => name) });
    expect(linesOf(/<thead>.*<\/thead>/.exec(html)[0])).toHaveLength(8);
    expect(html).toContain('<b>email</b>seller@example.com · <b>color</b>#FF8800');
  });
});
