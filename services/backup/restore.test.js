import fs from 'node:fs';

import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from '@zip.js/zip.js';

import { LIMITS } from '@/constants/limits';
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
import { Cancelled, Refusal } from '@/utils/errors';

import { chooseCover } from '../collections';
import { loadItem } from '../items';
import { wipeEverything } from '../lifecycle';
import { replacePin } from '../pin';
import { backUp, lastBackupAt } from './backUp';

let shelf, media, backup;

async function unzipped(bytes) {
  const entries = await new ZipReader(new Uint8ArrayReader(new Uint8Array(bytes))).getEntries();
  const files = {};
  for (const entry of entries) {
    files[entry.filename] = Buffer.from(await entry.getData(new Uint8ArrayWriter()));
  }
  return files;
}

async function zipped(files, level = 0) {
  const zip = new ZipWriter(new Uint8ArrayWriter(), { level });
  for (const [name, content] of Object.entries(files)) {
    await zip.add(name, new Uint8ArrayReader(new Uint8Array(Buffer.from(content))));
  }
  return zip.close();
}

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
  expect(await readContents()).toEqual(before);
  await expectConsistent();
}

beforeEach(async () => {
  await launch();
  shelf = await createShelf(EVERY_TYPE);
  media = Object.values((await loadItem(await saveItem(shelf, EVERY_INPUT))).media);
  backup = await backupBytes();
});

describe('backing up', () => {
  test('writes the catalogue and its media, and no PIN', async () => {
    await replacePin('', '1234');
    const files = await unzipped(await backupBytes());
    const packed = phone.mediaFiles().map((name) => `media/${name}`);
    expect(Object.keys(files).sort()).toEqual(['catalog.json', ...packed]);
    expect(Object.keys(JSON.parse(files['catalog.json']))).toEqual([
      'format',
      'collections',
      'fields',
      'items',
      'media',
    ]);
    expect(await lastBackupAt()).toEqual(expect.any(String));
  });

  test('counts files that have gone from the device, and the rest restores', async () => {
    const [photo, video] = ['photo', 'video'].map((kind) => media.find((one) => one.kind === kind));
    for (const name of [photo.localUri, video.thumbUri]) fs.rmSync(phone.mediaPath(name));
    expect((await backUp()).missingFiles).toBe(2);
    expect(await restoreFrom(await backupBytes())).toMatchObject({ items: 1, files: 4 });
  });

  test('stops inside a large file when it is cancelled, and leaves nothing', async () => {
    await launch();
    for (const name of phone.mediaFiles()) fs.truncateSync(phone.mediaPath(name), 20 * 2 ** 20);
    const { writes } = phone.state;
    const stop = new AbortController();
    const job = { signal: stop.signal, onProgress: () => stop.abort() };
    await expect(backUp(job)).rejects.toThrow(Cancelled);
    expect(phone.state.writes - writes).toBeLessThan(10);
    expect(phone.cacheFiles()).toEqual([]);
  });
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

    expect(await restoreFrom(bytes)).toEqual({
      collectionNames: ['Shelf', 'Blank'],
      items: 2,
      files: 5,
    });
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
      for (const name of ['titleFieldId', 'thenFieldId', 'thenDir']) {
        delete catalog.collections[0][name];
      }
      for (const record of catalog.media) {
        for (const name of ['thumbUri', 'width', 'height']) delete record[name];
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
    expect(await restoreFrom(await zipped(moved, 6))).toMatchObject({ items: 1, files: 5 });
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

  test('a file with a changed byte', async () => {
    backup[backup.indexOf('sound')] ^= 1;
    await expectRefused(backup, /damaged: “media\/.*\.m4a” cannot be read/);
  });

  test('a catalogue that is not JSON', async () =>
    expectRefused(await zipped({ 'catalog.json': '{"format":1,' }), /not valid JSON/));

  test('a catalogue past the size limit', async () => {
    // The size is read from the last central directory record, which is the catalogue's.
    backup.writeUInt32LE(LIMITS.backupCatalogBytes + 1, backup.lastIndexOf('PK\x01\x02') + 24);
    await expectRefused(backup, /more than the 200 MB/);
  });

  const many = (count) => Array.from({ length: count }, (_, index) => `entry ${index}`);

  test.each([
    ['a newer format', ({ catalog }) => (catalog.format = 2), /newer version/],
    [
      '51 fields',
      ({ catalog, field }) =>
        catalog.fields.push(...many(31).map((id) => ({ ...field('text'), id, name: id }))),
      /up to 50 fields/,
    ],
    ['201 options', ({ field }) => field('choices').options.push(...many(197)), /200/],
    ['an overlong option', ({ field }) => field('choices').options.push('x'.repeat(101)), /100/],
    ['an option listed twice', ({ field }) => field('choices').options.push('Mint'), /already an/],
    ['31 photos', ({ setValue }) => setValue('photos', many(31)), /up to 30 files/],
    ['overlong text', ({ setValue }) => setValue('text', 'x'.repeat(2001)), /at most 2,000/],
    [
      'an overlong name',
      ({ catalog }) => (catalog.collections[0].name = 'x'.repeat(61)),
      /1 to 60/,
    ],
    ['an unknown type', ({ field }) => (field('text').type = 'barcode'), /type must be one of/],
    ['a slider without steps', ({ field }) => (field('slider').step = 0), /unusable settings/],
    ['text in a number', ({ setValue }) => setValue('number', '12'), /not of the type Number/],
    ['a link that runs code', ({ setValue }) => setValue('url', 'javascript:x'), /http or https/],
    ['an unknown option', ({ setValue }) => setValue('choices', ['Odd']), /“Odd” is not one of/],
    ['an item listed twice', ({ catalog }) => catalog.items.push(catalog.items[0]), /share an id/],
    ['a missing collection', ({ catalog }) => (catalog.items[0].collectionId = 'x'), /is missing/],
    ['a missing record', ({ catalog }) => catalog.media.pop(), /has no record/],
    [
      'a missing file',
      ({ catalog }) => (catalog.media[0].localUri = 'x.jpg'),
      /“x.jpg” is missing/,
    ],
  ])('%s', async (_, alter, message) => expectRefused(await altered(alter), message));
});
