import fs from 'node:fs';

import { range } from 'es-toolkit';

import { withSql } from '@/db/connection';
import { deleteItem } from '@/testing/bulk';
import {
  EVERY_INPUT,
  backupBytes,
  createShelf,
  launch,
  restoreFrom,
  saveItem,
  saveItems,
} from '@/testing/catalog';
import { moveClock, setClock } from '@/testing/clock';
import { expectConsistent, readContents } from '@/testing/contents';
import { EVERY_TYPE } from '@/testing/fields';
import phone from '@/testing/phone';
import { unzipped } from '@/testing/zip';
import { Cancelled } from '@/utils/errors';

import { loadItem } from '../items';
import { replacePin } from '../pin';
import { backUp, loadBackupState } from './backUp';

let shelf, itemId;

beforeEach(async () => {
  await launch();
  shelf = await createShelf(EVERY_TYPE);
  itemId = await saveItem(shelf, EVERY_INPUT);
});

test('a backup holds the catalogue under the spec’s names, its media, and no PIN', async () => {
  await replacePin('', '1234');
  const files = await unzipped(await backupBytes());
  const packed = phone.mediaFiles().map((name) => `media/${name}`);
  expect(Object.keys(files).sort()).toEqual(['catalog.json', ...packed]);
  const catalog = JSON.parse(files['catalog.json']);
  expect(Object.keys(catalog).join()).toBe('format,collections,fields,items,media,drafts,history');
  expect(catalog.collections).toMatchObject([
    { sortFieldId: null, sortDir: 'desc', viewMode: 'list', tableFieldIds: [] },
  ]);
  expect(Object.keys(catalog.items[0]).sort().join()).toBe(
    'collectionId,createdAt,id,updatedAt,values',
  );
});

test('a catalogue of more than 200 MB of text is backed up', async () => {
  await withSql((sql) =>
    sql.run(
      `WITH RECURSIVE counter (at) AS (SELECT 1 UNION ALL SELECT at + 1 FROM counter LIMIT 700)
       INSERT INTO items (id, collectionId, createdAt, updatedAt, "values")
       SELECT 'long ' || at, items.collectionId, createdAt, updatedAt, json_object(fields.id, ?)
       FROM counter, items, fields WHERE type = 'notes'`,
      ['\x01'.repeat(50_000)],
    ),
  );
  await backUp();
  const [packed] = phone.cacheFiles();
  expect(fs.statSync(`${phone.state.cache}/${packed}`).size).toBeGreaterThan(200 * 2 ** 20);
});

test('files that have gone from the device are counted, and the rest restores', async () => {
  const media = Object.values((await loadItem(itemId)).media);
  const [photo, video] = ['photo', 'video'].map((kind) => media.find((one) => one.kind === kind));
  for (const name of [photo.localUri, video.thumbUri]) fs.rmSync(phone.mediaPath(name));
  expect((await backUp()).missingFiles).toBe(2);
  expect(await restoreFrom(await backupBytes())).toMatchObject([{ items: 1, files: 4 }]);
});

test('Cancel stops it inside a large file, and leaves nothing', async () => {
  for (const name of phone.mediaFiles()) fs.truncateSync(phone.mediaPath(name), 20 * 2 ** 20);
  const stop = new AbortController();
  let writes;
  const onProgress = () => {
    ({ writes } = phone.state);
    stop.abort();
  };
  await expect(backUp({ signal: stop.signal, onProgress })).rejects.toThrow(Cancelled);
  expect(phone.state.writes - writes).toBeLessThan(5);
  expect(phone.cacheFiles()).toEqual([]);
});

test('writes made while it runs change nothing in it', async () => {
  const before = await readContents();
  let written;
  const onProgress = () =>
    void (written ??= deleteItem(itemId).then(() => saveItem(shelf, EVERY_INPUT)));
  const backup = await backUp({ onProgress });
  await Promise.all([written, backup.share()]);
  await expectConsistent();

  const [{ bytes }] = phone.state.shared;
  phone.reset();
  await launch();
  await restoreFrom(bytes);
  expect([backup.missingFiles, await readContents()]).toEqual([0, before]);
});

test('it counts only once it is kept, and covers only the changes before it', async () => {
  setClock('2024-01-02T10:00:00Z');
  const backup = await backUp();
  await backup.share();
  await expect(backup.saveToFolder()).rejects.toThrow(Cancelled);
  expect(await loadBackupState()).toMatchObject({ lastAt: null, changes: 1 });

  moveClock(60_000);
  await saveItem(shelf, { text: 'Later' });
  phone.state.picksFolder = true;
  await backup.saveToFolder();
  expect(await loadBackupState()).toMatchObject({ lastAt: '2024-01-02T10:00:00.000Z', changes: 1 });
  expect(phone.allFiles()).toContainEqual(expect.stringMatching(/^provider.Catalog backup .*zip$/));
});

test('a backup is due after 20 changes and 30 days', async () => {
  const isDue = async () => (await loadBackupState()).isDue;
  const change = (count) =>
    saveItems(
      shelf,
      range(count).map(() => ({ text: 'Rex' })),
    );
  setClock('2024-01-02T10:00:00Z');
  await change(18);
  expect(await isDue()).toBe(false);
  await change(1);
  expect(await isDue()).toBe(true);
  await (await backUp()).markKept();
  await change(20);
  moveClock(29 * 86_400_000);
  expect(await isDue()).toBe(false);
  moveClock(86_400_000);
  expect(await isDue()).toBe(true);
});
