import fc from 'fast-check';
import Papa from 'papaparse';

import { csvRows } from '@/catalog/export/csv';
import {
  EVERY_INPUT,
  createShelf,
  launch,
  named,
  queryOf,
  saveItem,
  saveItems,
  sortShelf,
} from '@/testing/catalog';
import { setClock, setTimeZone } from '@/testing/clock';
import { EVERY_TYPE, SEED, aField } from '@/testing/fields';
import { openFile, previewed } from '@/testing/importing';
import { addFigures } from '@/testing/pdf';
import phone from '@/testing/phone';
import { Cancelled, describeError } from '@/utils/errors';

import { loadTemplate, renameCollection } from '../collections';
import { exportCsv } from './exportCsv';
import { exportPdf } from './exportPdf';
import { loadItem } from '../items';

let shelf;

const cellsOf = (csv) =>
  Papa.parse(csv.replace(/\r\n$/, ''), { delimiter: ',', newline: '\r\n' }).data;

async function exported(exporter, { names, criteria, job } = {}) {
  const query = await queryOf(shelf, criteria);
  const { fields } = query.template;
  const share = await exporter(query, names?.map((name) => named(fields, name)) ?? fields, job);
  await share();
  return phone.state.shared.at(-1);
}

const csvCells = async (options) => cellsOf((await exported(exportCsv, options)).bytes.toString());

beforeEach(async () => {
  setTimeZone('UTC');
  setClock('2024-01-02T10:00:00Z');
  await launch();
  shelf = await createShelf(EVERY_TYPE);
});

describe('CSV', () => {
  test('holds all 20 types, in UTF-8 that Excel recognises', async () => {
    const { item, media } = await loadItem(await saveItem(shelf, EVERY_INPUT));
    const { fields } = await loadTemplate(shelf);
    const filesIn = (name) =>
      item.values[named(fields, name).id].map((id) => media[id].localUri).join('; ');
    const { name, mimeType, bytes } = await exported(exportCsv);
    expect([name, mimeType]).toEqual(['Shelf 2024-01-02.csv', 'text/csv']);
    expect(bytes.toString('hex', 0, 3)).toBe('efbbbf');

    const [header, row] = cellsOf(bytes.toString());
    expect(Object.fromEntries(header.map((column, index) => [column, row[index]]))).toEqual({
      ...EVERY_INPUT,
      choices: 'Mint; Loose',
      checkbox: 'Yes',
      rating: '0',
      photos: filesIn('photos'),
      videos: filesIn('videos'),
      audio: filesIn('audio'),
      sketch: filesIn('sketch'),
      location: '-33.8568,151.2153',
      url: 'https://example.com/pop?id=57',
      phone: "'+44 (20) 7946-0000",
      color: '#FF8800',
      stopwatch: '0:01:01',
      list: 'Helmet; Stand',
    });
  });

  test('a formula stays text, and a negative number stays a number', async () => {
    await saveItem(shelf, { text: '=1+1', notes: '@SUM(A1)\nmore', number: '-5' });
    const [, row] = await csvCells({ names: ['text', 'notes', 'number'] });
    expect(row).toEqual(["'=1+1", "'@SUM(A1)\nmore", '-5.00']);
  });

  test('any note comes back as one identical cell', () => {
    const note = fc.string({ unit: fc.constantFrom(...'a",;\n\r é🚀') }).map((text) => `a${text}`);
    fc.assert(
      fc.property(note, (notes) => {
        const csv = csvRows([{ values: { notes }, files: [] }], [aField('notes'), aField('text')]);
        expect(cellsOf(csv)).toEqual([[notes, '']]);
      }),
      { seed: SEED },
    );
  });

  test('a list row with a semicolon in it comes back as one row', async () => {
    const list = ['Hat; red', 'Stand'];
    await saveItem(shelf, { text: 'Owl', list: list.map((text) => ({ key: text, text })) });
    const { bytes } = await exported(exportCsv, { names: ['text', 'list'] });
    const into = await createShelf(EVERY_TYPE);
    expect(previewed(await openFile(bytes, { into }))).toEqual([{ text: 'Owl', list }]);
  });

  test('follows the sort and the search, and keeps a row that is empty', async () => {
    await saveItems(shelf, [{ text: 'Bat', number: '1' }, { text: 'Cat' }, { text: 'Dog' }]);
    await sortShelf(shelf, 'text', 'desc');
    expect(await csvCells({ names: ['number'], criteria: { search: 'at' } })).toEqual([
      ['number'],
      [''],
      ['1.00'],
    ]);
  });

  test('has one row per item across batches', async () => {
    await addFigures(shelf, 1001);
    const rows = await csvCells({ names: ['text'] });
    expect([rows.length, rows.at(-1)]).toEqual([1002, ['Figure 1000']]);
  });
});

describe.each([
  ['CSV', exportCsv],
  ['PDF', exportPdf],
])('%s export', (_, exporter) => {
  test('is refused without items or without fields', async () => {
    await expect(exported(exporter)).rejects.toThrow('There are no items to export.');
    await expect(exported(exporter, { names: [] })).rejects.toThrow('Choose at least one field');
  });

  test('leaves no file when it is cancelled or the disk is full', async () => {
    await addFigures(shelf, 120);
    const stop = new AbortController();
    const job = { signal: stop.signal, onProgress: () => stop.abort() };
    await expect(exported(exporter, { job })).rejects.toThrow(Cancelled);
    phone.breakWrite('full', 3);
    expect(await exported(exporter).catch(describeError)).toMatch(/^Not enough storage/);
    expect([phone.cacheFiles(), phone.state.shared]).toEqual([[], []]);
  });

  test('gets a safe file name from any collection name', async () => {
    await addFigures(shelf, 1);
    await renameCollection(shelf, '../50% “Pop”: 日本?');
    expect((await exported(exporter)).name).toMatch(/^50 Pop 日本 2024-01-02\.\w{3}$/);
  });
});
