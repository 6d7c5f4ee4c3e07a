import fs from 'node:fs';

import { Platform } from 'react-native';

import { withSql } from '@/db/connection';
import { writeSetting } from '@/db/settings';
import {
  EVERY_INPUT,
  backupBytes,
  createShelf,
  launch,
  listedTitles,
  restoreFrom,
  saveItem,
  startDraft,
} from '@/testing/catalog';
import { expectConsistent, readContents } from '@/testing/contents';
import { EVERY_TYPE } from '@/testing/fields';
import phone from '@/testing/phone';
import { tmpFile } from '@/testing/standIns/fileSystem';
import { Cancelled } from '@/utils/errors';
import { asRunningJob } from '@/utils/runningJobs';

import { loadErrorLog, noteFailure, setCrashReports } from './errorLog';
import { openCatalog, wipeEverything } from './lifecycle';
import { hasPin, replacePin } from './pin';

let shelf;

const { databasePath } = phone;

beforeEach(async () => {
  await launch();
  shelf = await createShelf(EVERY_TYPE);
  await saveItem(shelf, EVERY_INPUT);
  await startDraft(shelf, { photos: 1 });
});

describe('at launch', () => {
  test('stray files and old exports go, and those of items and drafts stay', async () => {
    const inUse = phone.mediaFiles();
    fs.writeFileSync(phone.mediaPath('stray.jpg'), '');
    await backupBytes();
    await launch();
    expect([phone.mediaFiles(), phone.cacheFiles()]).toEqual([inUse, []]);
  });

  test('a photo imported while the sweep runs is spared', async () => {
    const { tidied } = await openCatalog();
    await Promise.all([startDraft(shelf, { photos: 3 }), tidied]);
    await expectConsistent();
  });

  test('the work done does not grow with the number of files', async () => {
    const cost = async () => {
      phone.state.addressesParsed = 0;
      await launch();
      return phone.state.addressesParsed;
    };
    const before = await cost();
    await saveItem(shelf, { ...EVERY_INPUT, photos: 10 });
    expect(await cost()).toBe(before);
  });

  test('all media still open after the documents folder has moved', async () => {
    const before = await readContents();
    phone.moveDocuments();
    await launch();
    expect(await readContents()).toEqual(before);
    await expectConsistent();
  });

  test('indexes of another version are rebuilt', async () => {
    await withSql(async (sql) => {
      await sql.run('DELETE FROM indexPages');
      await writeSetting(sql, 'indexVersion', 0);
    });
    await launch();
    expect(await listedTitles(shelf, { search: 'emile' })).toEqual([EVERY_INPUT.text]);
  });

  test('a full disk does not keep the catalogue shut', async () => {
    phone.relaunch();
    phone.fillDisk();
    await openCatalog();
    expect(await listedTitles(shelf)).toEqual([EVERY_INPUT.text]);
  });

  test.each([
    ['from a newer version', () => withSql((sql) => sql.exec('PRAGMA user_version = 99')), /newer/],
    [
      'that is unreadable',
      () => {
        phone.relaunch();
        fs.writeFileSync(databasePath(), 'not a database, although long enough to be read as one');
      },
      /not a database/,
    ],
  ])('a database %s is refused and left untouched', async (_, spoil, message) => {
    await setCrashReports(true);
    await spoil();
    phone.relaunch();
    const stored = () => [fs.readFileSync(databasePath(), 'base64'), phone.mediaFiles()];
    const before = stored();
    await expect(launch()).rejects.toThrow(message);
    await noteFailure(new Error('Could not open'));
    phone.relaunch();
    expect(stored()).toEqual(before);
  });
});

describe('a wipe', () => {
  beforeEach(async () => {
    await replacePin('', '1234');
    await backupBytes();
  });

  test('leaves no database, media, export or keychain entry', async () => {
    await wipeEverything();
    expect([phone.allFiles(), phone.state.keychain.size]).toEqual([[], 0]);
    await launch();
    expect([hasPin.get(), await readContents()]).toEqual([false, []]);
  });

  test.each([1, 2, 3])('that is killed at write %d still has its PIN', async (nth) => {
    phone.breakWrite('kill', nth);
    await expect(wipeEverything()).rejects.toThrow('killed');
    await launch();
    expect(hasPin.get()).toBe(true);
  });

  test('clears what iOS keeps of filmed videos and picked documents', async () => {
    if (Platform.OS === 'ios') tmpFile('mov', 'the original');
    await wipeEverything();
    expect(phone.allFiles()).toEqual([]);
  });

  test('first stops a running job, which then leaves nothing behind', async () => {
    const [bytes, stop] = [await backupBytes(), new AbortController()];
    let wiped;
    const job = { signal: stop.signal, onProgress: () => void (wiped ??= wipeEverything()) };
    await expect(asRunningJob(() => restoreFrom(bytes, job), stop)).rejects.toThrow(Cancelled);
    await wiped;
    expect(phone.allFiles()).toEqual([]);
  });

  test('succeeds although the keychain fails', async () => {
    phone.state.keychain.delete = () => {
      throw new Error('The keychain is locked');
    };
    await wipeEverything();
    expect(phone.allFiles()).toEqual([]);
  });
});

test('errors are logged only after opting in, and opting out forgets them', async () => {
  await noteFailure(new Error('Before'));
  await setCrashReports(true);
  expect((await loadErrorLog()).entries).toEqual([]);
  for (let count = 1; count <= 51; count++) await noteFailure(new Error(`Failure ${count}.`));
  const { entries } = await loadErrorLog();
  expect([entries.length, entries[0].message]).toEqual([50, expect.stringContaining('Failure 2.')]);
  await setCrashReports(false);
  expect(await loadErrorLog()).toEqual({ isOn: false, entries: [] });
});
