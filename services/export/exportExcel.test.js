import { mapKeys, omit, omitBy } from 'es-toolkit';
import fc from 'fast-check';
import { readXlsx } from 'hucre/xlsx';

import { inputFor, rulesOf } from '@/catalog/fields';
import { fieldSpec } from '@/catalog/template/templates';
import { valueOf } from '@/testing/arbitraries';
import {
  EVERY_INPUT,
  createShelf,
  launch,
  queryOf,
  saveItem,
  saveItems,
  sortShelf,
} from '@/testing/catalog';
import { setTimeZone } from '@/testing/clock';
import { ENGLISH, EVERY_TYPE, SEED } from '@/testing/fields';
import { importFile, itemsIn, openFile } from '@/testing/importing';
import phone from '@/testing/phone';
import { unzipped, zipped } from '@/testing/zip';
import { DATE_ADDED } from '@/catalog/order/sorting';
import { Cancelled } from '@/utils/errors';

import { loadTemplate } from '../collections';
import { exportExcel } from './exportExcel';
import { exportCsv } from './exportCsv';

beforeEach(launch);

async function exported(shelf, exporter = exportExcel, job = undefined) {
  await sortShelf(shelf, DATE_ADDED, 'asc');
  const query = await queryOf(shelf);
  await (
    await exporter(query, query.template.fields, job)
  )();
  return new Uint8Array(phone.state.shared.at(-1).bytes);
}

test('holds real numbers and dates, text that stays text, and a column for a label', async () => {
  setTimeZone('Pacific/Honolulu');
  const shelf = await createShelf([...EVERY_TYPE, fieldSpec('Barcode', 'text')], "'Shelf: 1/2");
  await saveItem(shelf, { ...EVERY_INPUT, text: '=1+1', Barcode: '0412' });
  const [{ name, rows, cells }] = (await readXlsx(await exported(shelf))).sheets;
  expect([name, cells]).toEqual(['Shelf  1 2', undefined]);
  expect(Object.fromEntries(rows[0].map((heading, at) => [heading, rows[1][at]]))).toMatchObject({
    text: '=1+1',
    number: 1234.56,
    date: new Date('2024-01-02T00:00:00Z'),
    checkbox: true,
    rating: 0,
    phone: '+44 (20) 7946-0000',
    Barcode: '0412',
    location: '-33.8568, 151.2153',
    'location label': 'Sydney fair',
    photos: expect.stringMatching(/\.jpg; .*\.jpg$/),
  });
});

test('states each size ahead of its entry, and is the only file left', async () => {
  const shelf = await createShelf();
  await saveItem(shelf, { Name: 'Owl' });
  const bytes = Buffer.from(await exported(shelf));
  const SIZE_FOLLOWS = 8;
  expect(bytes.readUInt16LE(6) & SIZE_FOLLOWS).toBe(0);
  expect(phone.cacheFiles()).toHaveLength(1);
});

test('Cancel, or a cell too long for Excel, leaves no file', async () => {
  const shelf = await createShelf();
  await saveItem(shelf, { Name: 'Owl', Notes: 'x'.repeat(40_000) });
  await expect(exported(shelf)).rejects.toThrow(/32,767 characters, and Notes of “Owl”/);
  await expect(exported(shelf, exportExcel, { signal: AbortSignal.abort() })).rejects.toThrow(
    Cancelled,
  );
  expect(phone.cacheFiles()).toEqual([]);
});

describe('exporting and importing again', () => {
  const SPECS = [
    ...EVERY_TYPE.filter((spec) => !rulesOf(spec).mediaKind),
    fieldSpec('fine', 'number', { decimals: 6 }),
    fieldSpec('odd options', 'choices', {
      options: ['a; b', 'a', 'b', 'É', 'e', '007', '=x', 'n/a'],
    }),
  ];
  const awkward = fc.constantFrom(
    ...['=1+1', "'=1", "'", '-', 'n/a', '007', '1,234', '03/04/2024', 'Total', 'a; b', ';', '"'],
    ...['_x0041_', '<b>&amp;', '="7"', '+44', '@a', '\u0007', '\uffff', '🚀', 'a\tb', 'sep=;'],
    ...['1.10', 'No', 'N/A', '&\u2060lt;'],
  );
  const phrase = fc.array(awkward, { minLength: 1, maxLength: 2 }).map((words) => words.join(' '));
  const degrees = (most) => fc.integer({ min: -most * 1e6, max: most * 1e6 }).map((n) => n / 1e6);
  const WIDER = {
    text: phrase,
    notes: fc.tuple(phrase, phrase).map((lines) => lines.join('\n')),
    list: fc.array(phrase, { minLength: 1, maxLength: 3 }),
    date: fc
      .date({ min: new Date('1890-01-01'), max: new Date('2100-01-01'), noInvalidDate: true })
      .map((date) => date.toISOString().slice(0, 10)),
    time: fc
      .nat(24 * 60 - 1)
      .map((minutes) => new Date(minutes * 60_000).toISOString().slice(11, 16)),
    location: fc.record({ lat: degrees(90), lng: degrees(180), label: phrase }),
  };
  const stopped = fc
    .oneof(fc.integer({ min: 1, max: 1e8 }), fc.integer({ min: 5e9, max: 6e9 }))
    .map((elapsedMs) => ({ elapsedMs, runningSince: null }));

  function inputsFor(specs) {
    const inputOf = (spec) => {
      const usual = spec.type === 'stopwatch' ? stopped : valueOf(spec);
      return fc
        .oneof(usual, WIDER[spec.type] ?? usual)
        .map((value) => (spec.isMoney ? Math.abs(value) : value))
        .map((value) => (spec.chooseOne ? value.slice(-1) : value))
        .map((value) => inputFor(spec, value, ENGLISH));
    };
    const inputs = Object.fromEntries(specs.map((spec) => [spec.name, inputOf(spec)]));
    return fc.array(fc.record(inputs, { requiredKeys: ['email'] }), { minLength: 1, maxLength: 4 });
  }

  const comesBack = (specs, exporter) =>
    fc.assert(
      fc.asyncProperty(inputsFor(specs), async (items) => {
        const [shelf, into] = [await createShelf(specs), await createShelf(specs)];
        await saveItems(shelf, items);
        const bytes = await exported(shelf, exporter);
        await importFile(bytes, { into });
        expect(await itemsIn(into)).toEqual(await itemsIn(shelf));
        expect((await openFile(bytes, { into: shelf })).latest.main.writes).toEqual([]);
      }),
      { seed: SEED, numRuns: 40 },
    );

  test('from Excel gives the same values for every type but media', () =>
    comesBack(SPECS, exportExcel));

  test('from CSV gives the same values, where CSV holds all of one', () => {
    const isWhole = ({ name }) => !['location', 'stopwatch', 'list', 'odd options'].includes(name);
    return comesBack(SPECS.filter(isWhole), exportCsv);
  });

  test('from Excel into a new collection gives every value, type, role and currency', () => {
    const cast = (name, type, role, more) => fieldSpec(name, type, { role, ...more });
    const money = (name, role, currency, decimals) =>
      cast(name, 'number', role, { isMoney: true, currency, decimals });
    const OTHERS = [
      money('Price', 'value', 'JPY', 0),
      money('Cost (€)', 'paid', 'USD', 3),
      money('Value', null, null, 2),
      cast('#', 'text', 'boxNumber'),
      cast('Status', 'choices', 'variant', {
        options: ['Sold', 'Owned', 'No', 'N/A'],
        chooseOne: true,
      }),
      cast('Name _x0041_ <&>', 'text', 'series'),
      cast('Snaps', 'photos', null),
    ];
    const shelves = fc.shuffledSubarray(OTHERS).chain((others) => {
      const specs = [...others, ...SPECS];
      const typed = specs.filter((spec) => !rulesOf(spec).mediaKind);
      return fc.tuple(fc.constant(specs), fc.constantFrom('Shelf', 'Wishlist'), inputsFor(typed));
    });
    const described = async (id) => {
      const { collection, fields } = await loadTemplate(id);
      const specs = fields.map((field) => omit(field, ['id', 'collectionId']));
      return { kind: collection.kind, specs, items: await itemsIn(id) };
    };
    return fc.assert(
      fc.asyncProperty(shelves, async ([specs, name, items]) => {
        const shelf = await createShelf(specs, name);
        await saveItems(shelf, items);
        const { collectionId } = await importFile(await exported(shelf));
        expect(await described(collectionId)).toEqual(await described(shelf));
      }),
      { seed: SEED, numRuns: 25 },
    );
  });

  test('from Excel, saved again without its fields, finds the types from the cells', async () => {
    const shelf = await createShelf(EVERY_TYPE);
    await saveItem(shelf, EVERY_INPUT);
    const parts = omit(await unzipped(await exported(shelf)), ['catalog/template.xml']);
    const { collectionId } = await importFile(await zipped(parts));
    const [original] = await itemsIn(shelf);
    const [imported] = await itemsIn(collectionId);
    expect(mapKeys(imported, (_, name) => name.toLowerCase())).toEqual(
      omitBy(original, (_, type) => rulesOf({ type }).mediaKind),
    );
  });
});
