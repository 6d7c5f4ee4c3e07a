import { BACKUP_FORMAT } from '@/catalog/backup/format';
import {
  EVERY_INPUT,
  backupBytes,
  chooseView,
  createShelf,
  fieldOf,
  launch,
  listedTitles,
  restoreFrom,
  saveItem,
  sortShelf,
} from '@/testing/catalog';
import { expectConsistent, readContents } from '@/testing/contents';
import { EVERY_TYPE } from '@/testing/fields';
import phone from '@/testing/phone';
import { unzipped, zipped } from '@/testing/zip';
import { Cancelled, Refusal } from '@/utils/errors';

import { chooseCover } from '../collections';
import { loadItem } from '../items';
import { wipeEverything } from '../lifecycle';

let shelf, media, backup;

const many = (count) => Array.from({ length: count }, (_, index) => `entry ${index}`);

/** The backup, after `alter` has changed its catalogue or its files in place. */
async function altered(alter) {
  const files = await unzipped(backup);
  const catalog = JSON.parse(files['catalog.json']);
  const field = (type) => catalog.fields.find((candidate) => candidate.type === type);
  const setValue = (type, value) => (catalog.items[0].values[field(type).id] = value);
  alter({ catalog, files, field, setValue });
  return zipped({ ...files, 'catalog.json': JSON.stringify(catalog) });
}

async function expectRefused(bytes, message) {
  const before = await readContents();
  const error = await restoreFrom(bytes).catch((thrown) => thrown);
  expect(error).toBeInstanceOf(Refusal);
  expect(error.message).toMatch(message);
  expect(error.message).toMatch(/Nothing was changed\.$/);
  expect(await readContents()).toEqual(before);
  await expectConsistent();
}

beforeEach(async () => {
  await launch();
  shelf = await createShelf(EVERY_TYPE);
  media = Object.values((await loadItem(await saveItem(shelf, EVERY_INPUT))).media);
  backup = await backupBytes();
});

describe('restoring', () => {
  test('after a wipe gives identical values and bytes for all 20 types', async () => {
    await createShelf([], 'Blank');
    await saveItem(shelf, {
      stopwatch: { elapsedMs: 0, runningSince: '2024-01-02T10:00:00.000Z' },
    });
    await sortShelf(shelf, 'color', 'desc', 'date', 'desc');
    await chooseView(shelf, {
      viewMode: 'table',
      tableFieldIds: [(await fieldOf(shelf, 'url')).id],
    });
    await chooseCover(shelf, media.find(({ kind }) => kind === 'photo').id);
    const [before, bytes] = [await readContents(), await backupBytes()];
    await wipeEverything();
    await launch();
    expect(await readContents()).toEqual([]);

    expect(await restoreFrom(bytes)).toEqual([
      { name: 'Shelf', isAdded: true, items: 2, drafts: 0, files: 5 },
      { name: 'Blank', isAdded: true, items: 0, drafts: 0, files: 0 },
    ]);
    expect(await readContents()).toEqual(before);
    expect(phone.cacheFiles()).toEqual([]);
    await expectConsistent();
  });

  test('adds beside what is there, under a free name', async () => {
    await restoreFrom(backup);
    await restoreFrom(backup);
    const [original, ...copies] = await readContents();
    expect(copies).toEqual(['Shelf 2', 'Shelf 3'].map((name) => ({ ...original, name })));
    await expectConsistent();
  });

  test('needs none of the properties that this app adds to the records', async () => {
    const bytes = await altered(({ catalog }) => {
      delete catalog.drafts;
      delete catalog.history;
      for (const name of ['view', 'kind', 'counts']) delete catalog.collections[0][name];
      for (const field of catalog.fields) {
        for (const name of [
          'role',
          'isMoney',
          'currency',
          'optionColors',
          'chooseOne',
          'sortsAlphabetically',
        ])
          delete field[name];
      }
      for (const record of catalog.media) {
        for (const name of ['thumbUri', 'width', 'height', 'caption', 'marks']) delete record[name];
      }
      for (const field of catalog.fields.filter(({ type }) => type !== 'slider')) {
        Object.assign(field, { min: 0, max: 0, step: 0 });
      }
    });
    await restoreFrom(bytes);
    const [, { fields, items }] = await readContents();
    expect(fields[0].role).toBe('title');
    expect(items[0].values.photos[0].thumbnail).toEqual(expect.any(String));
    await expectConsistent();
  });

  test('stores timestamps in UTC, however they were spelled', async () => {
    const bytes = await altered(({ catalog }) => {
      for (const record of [...catalog.collections, ...catalog.items, ...catalog.media]) {
        record.createdAt = '2024-01-02T15:30:00+05:30';
      }
    });
    await restoreFrom(bytes);
    const [, copy] = await readContents();
    const [item] = copy.items;
    expect([copy, item, item.values.photos[0]].map(({ createdAt }) => createdAt)).toEqual(
      Array(3).fill('2024-01-02T10:00:00.000Z'),
    );
  });

  test('takes a backup that was unpacked and compressed again inside a folder', async () => {
    const files = Object.entries(await unzipped(backup));
    const moved = Object.fromEntries(files.map(([name, bytes]) => [`Backup/${name}`, bytes]));
    expect(await restoreFrom(await zipped(moved, 6))).toMatchObject([{ items: 1, files: 5 }]);
  });

  test('takes the lists in any order, and indented', async () => {
    const files = await unzipped(backup);
    const reversed = Object.fromEntries(
      Object.entries(JSON.parse(files['catalog.json'])).reverse(),
    );
    await restoreFrom(
      await zipped({ ...files, 'catalog.json': JSON.stringify(reversed, null, 8) }),
    );
    const [original, copy] = await readContents();
    expect(copy).toEqual({ ...original, name: 'Shelf 2' });
  });

  test.each(['../escaped.jpg', '../../SQLite/catalog.db', '/escaped.jpg'])(
    'writes nothing outside the media folder for the name %s',
    async (name) => {
      const outside = () => phone.allFiles().filter((file) => !file.startsWith('documents/media/'));
      const bytes = await altered(({ catalog, files }) => {
        files[`media/${name}`] = 'outside';
        catalog.media[0].localUri = name;
      });
      const before = outside();
      await restoreFrom(bytes).catch((error) => expect(error).toBeInstanceOf(Refusal));
      expect(outside()).toEqual(before);
      expect(await listedTitles(shelf)).toEqual([EVERY_INPUT.text]);
      await expectConsistent();
    },
  );

  test('changes nothing when it is cancelled', async () => {
    const stop = new AbortController();
    const job = { signal: stop.signal, onProgress: () => stop.abort() };
    await expect(restoreFrom(backup, job)).rejects.toThrow(Cancelled);
    expect(await readContents()).toHaveLength(1);
    await expectConsistent();
  });

  test('does not blame the backup for a write that fails', async () => {
    const voiceOnly = await altered(({ setValue }) =>
      ['photos', 'videos', 'sketch'].forEach((type) => setValue(type, [])),
    );
    phone.breakWrite('fail', 2);
    await expect(restoreFrom(voiceOnly)).rejects.toThrow(/^disk I\/O error$/);
  });
});

describe('restoring refuses', () => {
  test.each([0.01, 0.5, 0.999])('a file cut short at %d of its length', (part) =>
    expectRefused(backup.subarray(0, backup.length * part), /cut short/),
  );

  test('an empty file, a text file and a ZIP of something else', async () => {
    const others = [await zipped({ 'notes.txt': 'x' }), await zipped({ 'catalog.json': '[]' })];
    for (const bytes of ['', 'Name,Series\n', ...others])
      await expectRefused(bytes, /not a backup/);
  });

  test('a catalogue that stops short', async () =>
    expectRefused(await zipped({ 'catalog.json': '{"format":1,' }), /cut short/));

  test.each([
    ['a newer format', ({ catalog }) => (catalog.format = BACKUP_FORMAT + 1), /newer version/],
    ['no list of items', ({ catalog }) => delete catalog.items, /damaged/],
    [
      '51 fields',
      ({ catalog, field }) =>
        catalog.fields.push(...many(31).map((id) => ({ ...field('text'), id, name: id }))),
      /up to 50 fields/,
    ],
    ['damage, when nobody can be asked', ({ setValue }) => setValue('number', '12'), /number/],
  ])('%s', async (_, alter, message) => expectRefused(await altered(alter), message));
});

test.each([
  ['201 options', ({ field }) => field('choices').options.push(...many(197))],
  ['an option that the field does not list', ({ setValue }) => setValue('choices', ['Odd'])],
  ['overlong text', ({ setValue }) => setValue('text', 'x'.repeat(2001))],
  ['an overlong link', ({ setValue }) => setValue('url', `https://${'x'.repeat(1993)}.com`)],
  ['more decimals than the field has', ({ setValue }) => setValue('number', 0.125)],
  ['an overlong name', ({ catalog }) => (catalog.collections[0].name = 'x'.repeat(61))],
  ['an item that misnames its collection', ({ catalog }) => (catalog.items[0].collectionId = 'x')],
  ['a missing thumbnail', ({ catalog }) => (catalog.media[0].thumbUri = 'gone.jpg')],
  [
    'one file for two photos',
    ({ catalog }) => {
      const [first, second] = catalog.media.filter(({ kind }) => kind === 'photo');
      second.localUri = first.localUri;
    },
  ],
])('what only the editor would refuse restores whole: %s', async (_, alter) => {
  expect(await restoreFrom(await altered(alter))).toMatchObject([{ items: 1, files: 5 }]);
  expect(Object.keys((await readContents())[1].items[0].values)).toHaveLength(20);
  await expectConsistent();
});

describe('of a damaged backup, the loss is named and the rest restores', () => {
  const ITEM = `“${EVERY_INPUT.text}” in Shelf`;

  async function expectRestRestored(bytes, losses, valuesLeft) {
    const acceptsLosses = jest.fn(async () => false);
    await expect(restoreFrom(bytes, { acceptsLosses })).rejects.toThrow(Cancelled);
    expect(acceptsLosses.mock.calls).toEqual([[losses]]);
    expect(await readContents()).toHaveLength(1);
    await expectConsistent();

    await restoreFrom(bytes, { acceptsLosses: async () => true });
    const [, { items }] = await readContents();
    expect(items.flatMap(({ values }) => Object.keys(values))).toHaveLength(valuesLeft);
    await expectConsistent();
  }

  test('a changed byte in a file', async () => {
    backup[backup.indexOf('sound')] ^= 1;
    await expectRestRestored(backup, [`${ITEM}: a voice note`], 19);
  });

  test('a changed byte in the text', async () => {
    backup[backup.indexOf('Helmet')] ^= 1;
    await expectRestRestored(backup, [expect.stringMatching(/^Some of its text/)], 20);
  });

  const photoOf = (catalog) => catalog.media.find(({ kind }) => kind === 'photo');
  const RECOVERED = 'The name and settings of a field of Shelf, which becomes “Recovered field”';

  test.each([
    ['text in a number', ({ setValue }) => setValue('number', '12'), [`${ITEM}: number`], 19],
    ['a rating of 2.5', ({ setValue }) => setValue('rating', 2.5), [`${ITEM}: rating`], 19],
    [
      'a link that runs code',
      ({ setValue }) => setValue('url', 'javascript:x'),
      [`${ITEM}: url`],
      19,
    ],
    [
      'a missing file',
      ({ catalog }) => (photoOf(catalog).localUri = 'x'),
      [`${ITEM}: a photo`],
      20,
    ],
    [
      'a spoilt record',
      ({ catalog }) => delete photoOf(catalog).mime,
      [`${ITEM}: a file in photos`],
      20,
    ],
    [
      'an unknown type',
      ({ field }) => (field('time').type = 'x'),
      ['The field “time”', RECOVERED],
      20,
    ],
    [
      'a slider without steps',
      ({ field }) => (field('slider').step = 0),
      ['The field “slider”', RECOVERED],
      20,
    ],
    ['an item listed twice', ({ catalog }) => catalog.items.push(catalog.items[0]), ['1 item'], 20],
    [
      'an unreadable collection',
      ({ catalog }) => (catalog.collections[0].createdAt = 'never'),
      ['The collection “Shelf”', 'The name of a collection, which becomes “Recovered collection”'],
      20,
    ],
    [
      'a draft that the editor could not open',
      ({ catalog, field }) => {
        const { collectionId, updatedAt } = catalog.items[0];
        const inputs = { [field('list').id]: 'rows', [field('text').id]: 'Kept' };
        catalog.drafts.push({ collectionId, itemId: 'new', isNew: true, inputs, updatedAt });
      },
      ['A draft in Shelf: list'],
      20,
    ],
  ])('%s', async (_, alter, ...expected) => expectRestRestored(await altered(alter), ...expected));
});
