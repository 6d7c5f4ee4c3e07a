import fs from 'node:fs';
import path from 'node:path';

import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';
import { Platform } from 'react-native';

import { replacePin } from '@/services/pin';
import { backupBytes, startDraft } from '@/testing/catalog';
import { zeroHeader, zeroPageOf } from '@/testing/damage';
import phone from '@/testing/phone';
import {
  alerts,
  control,
  givenShelf,
  maybeControl,
  openApp,
  select,
  tap,
  tapAll,
  titles,
  type,
} from '@/testing/ui/app';

const RANGER = { Name: 'Ranger', Photos: 1 };
const restoreAsCopy = () => select('Add as a copy').then(() => tap('Restore 1 item'));
const filesIn = (folder) => phone.allFiles().filter((name) => name.startsWith(folder + path.sep));

describe('backing up', () => {
  beforeEach(async () => {
    await givenShelf([RANGER]);
    await openApp();
    await tap('Settings');
  });

  test('does not count when the share sheet is dismissed', async () => {
    phone.willDismissShareSheet();
    await tap('Back up');
    expect(screen.getByText('No backup kept yet.')).toBeVisible();
    await tap('No');
    expect([phone.state.shared, screen.queryByText(/^Last backup/)]).toEqual([[], null]);
  });

  test('counts once the collector says that it is saved', async () => {
    await tapAll('Back up', 'Yes, it is saved');
    expect(screen.getByText(/^Last backup made/)).toBeVisible();
    expect([maybeControl('Yes, it is saved'), phone.cacheFiles()]).toEqual([null, []]);
  });

  test('leaves no file behind when the question is not answered', async () => {
    await tapAll('Back up', 'Back up');
    expect(phone.cacheFiles()).toHaveLength(1);
    await tap('Back');
    expect(phone.cacheFiles()).toEqual([]);
  });

  test('counts once it is in a folder, and not when that picker is cancelled', async () => {
    phone.willDismissShareSheet();
    await tapAll('Back up', 'Save to a folder');
    expect([screen.queryByText(/^Last backup/), alerts()]).toEqual([null, []]);
    phone.state.picksFolder = true;
    await tap('Save to a folder');
    expect(screen.getByText(/^Last backup made/)).toBeVisible();
    expect(filesIn('provider')).toHaveLength(1);
  });
});

describe('restoring through the document picker', () => {
  let backup;

  beforeEach(async () => {
    const { shelf } = await givenShelf([RANGER]);
    await startDraft(shelf, { Name: 'Unfinished', Photos: 1 });
    backup = await backupBytes();
    await openApp();
    await tap('Settings');
  });

  test.each([true, false])('adds the backup and leaves no copy (can seek: %s)', async (canSeek) => {
    phone.state.providerCanSeek = canSeek;
    await tap('Restore backup');
    expect([alerts(), maybeControl('OK')]).toEqual([[], null]);

    phone.willPickDocument(backup);
    await tap('Restore backup');
    expect(control('Nothing to restore')).toBeDisabled();
    await restoreAsCopy();
    expect(
      screen.getByText(/^Added 1 collection with 1 item .* 1 draft came with it/),
    ).toBeVisible();
    await tapAll('OK', 'Back');
    expect(control(/^Shelf 2, 1 item/)).toBeVisible();
    expect(['cache', 'tmp', 'host'].flatMap(filesIn)).toEqual([]);
    expect(filesIn('provider')).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  });

  test('names a damaged photo, and offers the rest', async () => {
    const [record] = /"localUri":"([^"]+)"/.exec(backup.toString()).slice(1);
    const content = fs.readFileSync(phone.mediaPath(record));
    backup[backup.indexOf(content, backup.indexOf(`media/${record}`))] ^= 1;
    phone.willPickDocument(backup);
    await tap('Restore backup');
    await restoreAsCopy();
    expect(screen.getByText(/“Ranger” in Shelf: a photo$/)).toBeVisible();
    await tap('Do not restore');
    expect([alerts(), phone.mediaFiles().length]).toEqual([[], 4]);

    phone.willPickDocument(backup);
    await tap('Restore backup');
    await restoreAsCopy();
    await tap('Restore the rest');
    expect(screen.getByText(/^Added 1 collection with 1 item and 0 media files/)).toBeVisible();
  });
});

test('the first screen reminds after 20 changes, until a backup is kept', async () => {
  await givenShelf(range(20).map((at) => ({ Name: `Figure ${at}` })));
  await openApp();
  expect(screen.getByText('20 changes and no backup yet.')).toBeVisible();
  await tapAll('Back up', 'Yes, it is saved');
  expect(screen.queryByTestId('backup-reminder')).toBeNull();
});

test('a damaged database is set aside behind its PIN, and a backup takes its place', async () => {
  await givenShelf([RANGER]);
  await replacePin('', '1234');
  phone.willPickDocument(await backupBytes());
  zeroHeader();
  await openApp();
  expect(screen.getByText(/^Its file is damaged/)).toBeVisible();
  await tap('Set aside and start again');
  expect(maybeControl('Restore a backup')).toBeNull();
  await type('PIN', '1234');
  await tapAll('Unlock', 'Restore a backup', 'OK');
  expect(control(/^Shelf, 1 item/)).toBeVisible();

  await tap('Settings');
  expect(screen.getByText('3 files')).toBeVisible();
  await tapAll('Delete files', 'Delete for good');
  expect([phone.mediaFiles().length, maybeControl('Delete files')]).toEqual([2, null]);
});

test('what damage took is told until it is dismissed, and a backup brings it back', async () => {
  await givenShelf(range(8).map((at) => ({ Name: `Wanted ${at}`, Notes: `${at} `.repeat(1_500) })));
  phone.willPickDocument(await backupBytes());
  zeroPageOf('items');
  await openApp();
  expect(screen.getByText(/could not be read:\s• 2 items of Shelf/)).toBeVisible();
  await tapAll('Later', /^Shelf, 6 items/);
  expect(titles()).toHaveLength(6);

  await tapAll('Back', 'Some of the catalogue was lost', 'Restore a backup', 'Restore 2 items');
  expect(control(/^Shelf, 8 items/)).toBeVisible();
  await tapAll('Some of the catalogue was lost', 'Dismiss');
  expect(maybeControl('Some of the catalogue was lost')).toBeNull();
});
