// The screens without tests of their own, reached through the app's own navigation.
import { screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';
import fs from 'node:fs';
import path from 'node:path';
import { Appearance, Platform } from 'react-native';

import { fieldSpec } from '@/catalog/template/templates';
import { viewsOf } from '@/components/fields';
import { listCollections } from '@/services/collections';
import { replacePin } from '@/services/pin';
import { valuesOf } from '@/testing/catalog';
import phone from '@/testing/phone';
import {
  alerts,
  control,
  expectCrashReports,
  fire,
  givenShelf,
  killAndReopen,
  leaveApp,
  maybeControl,
  openApp,
  openItem,
  openNewItem,
  openShelf,
  picturesIn,
  returnAfter,
  select,
  setOnline,
  tap,
  tapAll,
  textBox,
  titles,
  type,
} from '@/testing/ui/app';

jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = require('@/app.config');
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});

const FIGURES = [
  { Name: 'Cowboy', Series: 'Toys', Condition: ['Mint'], 'Purchase price': '5', Photos: 2 },
  { Name: 'Knight', Series: 'Castle', Condition: ['Loose'], 'Purchase price': '12.50' },
  { Name: 'Rex', Series: 'Toys', Condition: ['Mint'] },
];

describe('Item detail', () => {
  test('hides empty fields, and duplicates an item with its own files', async () => {
    await openShelf(FIGURES);
    await openItem('Cowboy');
    expect(screen.getByText('Purchase price')).toBeVisible();
    expect(screen.queryByText('Notes')).toBeNull();
    await tapAll('Menu', 'Duplicate');
    expect(phone.mediaFiles()).toHaveLength(8);
    await tapAll('Menu', 'Delete', 'Delete item');
    expect(titles()).toEqual(['Rex', 'Knight', 'Cowboy']);
    await tap('Dismiss');
    expect(phone.mediaFiles()).toHaveLength(4);
  });

  test('makes a photo the cover of its collection', async () => {
    await openShelf(FIGURES);
    const firstPhoto = picturesIn(control(/Cowboy/));
    await openItem('Cowboy');
    await tapAll('Photos 1 of 2', 'Next', 'Make collection cover', 'OK', 'Back', 'Back');
    const [{ coverThumb }] = await listCollections();
    expect(picturesIn(control(/^Shelf, /).parent)).toEqual([coverThumb]);
    expect([coverThumb]).not.toEqual(firstPhoto);
  });
});

describe('Template editor', () => {
  const fieldNames = () =>
    screen.getAllByTestId('template-field').map(({ props }) => props.accessibilityLabel);

  test('reorders by dragging and from the handle’s menu', async () => {
    await openShelf(
      [],
      ['A', 'B', 'C'].map((name) => fieldSpec(name, 'text')),
    );
    await tapAll('Menu', 'Edit template', 'Move A', 'Move down');
    expect(fieldNames()).toEqual(['B', 'A', 'C']);
    const list = screen.getByTestId('sortable');
    const [b, a, c] = list.props.data;
    await fire(list, 'dragEnd', { data: [c, b, a], fromIndex: 2, toIndex: 0 });
    await killAndReopen();
    await tapAll(/^Shelf, /, 'Menu', 'Edit template');
    expect(fieldNames()).toEqual(['C', 'B', 'A']);
  });

  test('locks the type of a field in use, follows a renamed option and warns of a removed one', async () => {
    const { ids } = await openShelf(FIGURES);
    await tapAll('Menu', 'Edit template', 'Condition');
    expect(control('Type: Choices')).toBeDisabled();
    await type('Option 1', 'Sealed');
    await tapAll('Remove Option 4', 'Save');
    expect(screen.getByText(/^1 item will lose an option/)).toBeVisible();
    await tap('Change anyway');
    const values = await Promise.all(ids.map(valuesOf));
    expect(values.map(({ Condition }) => Condition)).toEqual([['Sealed'], undefined, ['Sealed']]);
  });
});

describe('Map', () => {
  const TEMPLATE = [fieldSpec('Name', 'text', { role: 'title' }), fieldSpec('Found', 'location')];
  const PLACED = [
    { Name: 'Cowboy', Found: { coordinates: '51.5, -0.12', label: 'London' } },
    { Name: 'Rex' },
  ];
  const setMapsKey = (hasAndroidMapsKey) =>
    jest.replaceProperty(Constants, 'expoConfig', { extra: { hasAndroidMapsKey } });

  test('a pin opens its item', async () => {
    setMapsKey(true);
    await openShelf(PLACED, TEMPLATE);
    await tapAll('Menu', 'Map');
    const marker = screen.getByTestId('marker');
    expect(marker).toHaveProp('coordinate', { latitude: 51.5, longitude: -0.12 });
    await fire(marker, 'press');
    expect(control('Cowboy', 'heading')).toBeVisible();
    await tap('Open the map of Found');
    expect(control('London', 'heading')).toBeVisible();
  });

  test('offline, a banner shows and the list of pins still works', async () => {
    setMapsKey(true);
    setOnline(false);
    await openShelf(PLACED, TEMPLATE);
    await tapAll('Menu', 'Map');
    expect(screen.getByText('Map unavailable offline')).toBeVisible();
    await tap('Cowboy');
    expect(control('Cowboy', 'heading')).toBeVisible();
  });

  test('without a Google key only Android goes without a map', async () => {
    setMapsKey(false);
    await openShelf(PLACED, TEMPLATE);
    await tapAll('Menu', 'Map');
    expect({
      maps: screen.queryAllByTestId('map').length,
      reasons: screen.queryAllByText(/no Google Maps key/).length,
    }).toEqual(Platform.select({ android: { maps: 0, reasons: 1 }, ios: { maps: 1, reasons: 0 } }));
    expect(control('Cowboy')).toBeVisible();
  });

  test('a dropped pin fills in a location', async () => {
    setMapsKey(true);
    await openNewItem([], TEMPLATE);
    await tap('Drop a pin');
    const coordinate = { latitude: 35.68123456, longitude: 139.7 };
    await fire(screen.getByTestId('map'), 'press', { nativeEvent: { coordinate } });
    await tap('Use pin');
    expect(textBox('Found')).toHaveDisplayValue('35.681235, 139.7');
  });
});

describe('Settings', () => {
  test('the theme reaches the system’s own controls and is remembered', async () => {
    const setScheme = jest.spyOn(Appearance, 'setColorScheme');
    await openApp();
    await tap('Settings');
    await select('Dark');
    expect(setScheme).toHaveBeenLastCalledWith('dark');
    await killAndReopen();
    await tap('Settings');
    expect(control('Dark', 'radio')).toBeChecked();
  });

  test('a backup restores beside the original, and another file is refused', async () => {
    await givenShelf(FIGURES);
    await openApp();
    await tapAll('Settings', 'Back up', 'Yes, it is saved');
    expect(screen.getByText(/^Last backup made/)).toBeVisible();
    phone.willPickDocument(Buffer.from('a shopping list'));
    await tap('Restore backup');
    expect(alerts()).toEqual([expect.stringMatching(/not a backup/)]);
    phone.willPickDocument(phone.state.shared[0].bytes);
    await tap('Restore backup');
    await select('Add as a copy');
    await tap('Restore 3 items');
    expect(screen.getByText(/^Added 1 collection with 3 items/)).toBeVisible();
    await tapAll('OK', 'Back');
    expect(screen.getAllByRole('button', { name: /, 3 items/ })).toHaveLength(2);
  });

  test('a PIN is set with a repeat, and removed only with the current one', async () => {
    await openApp();
    await tapAll('Settings', 'Set PIN');
    await type('New PIN', '1234');
    await fire(textBox('New PIN'), 'submitEditing');
    expect(alerts()).toEqual([]);
    await type('Repeat PIN', '1243');
    await tap('Save PIN');
    expect(alerts()).toEqual(['The two PINs differ.']);
    await type('Repeat PIN', '1234');
    await tapAll('Save PIN', 'Remove PIN');
    expect(phone.state.isHiddenFromSwitcher).toBe(true);
    await type('Current PIN', '0000');
    await tap('Remove');
    expect(alerts()).toEqual(['Wrong PIN. 4 tries left before a wait.']);
    await type('Current PIN', '1234');
    await tap('Remove');
    expect(control('Set PIN')).toBeVisible();
    expect(phone.state.isHiddenFromSwitcher).toBe(false);
  });
});

describe('the lock', () => {
  async function openLocked() {
    await givenShelf(FIGURES);
    await replacePin('', '1234');
    await openApp();
  }

  async function unlock() {
    await type('PIN', '1234');
    await tap('Unlock');
  }

  test('returns after a minute away, over an open sheet, and the draft survives', async () => {
    await openLocked();
    await unlock();
    await tapAll(/^Shelf, /, 'Add item');
    await type('Name', 'Space Ranger');
    await tap('Add a detail');
    await leaveApp();
    expect(maybeControl('Gift from')).toBeNull();
    await returnAfter(59_000);
    expect(control('Gift from')).toBeVisible();

    await leaveApp();
    await returnAfter(61_000);
    expect(screen.getAllByRole('button').map(({ props }) => props.accessibilityLabel)).toEqual([
      'Unlock',
      'Forgot PIN',
    ]);
    await unlock();
    await tap('Gift from');
    expect(textBox('Name')).toHaveDisplayValue('Space Ranger');
    expect(textBox('Gift from')).toBeVisible();
  });

  test('a forgotten PIN erases everything after two confirmations', async () => {
    await openLocked();
    await tapAll('Forgot PIN', 'Erase all data', 'Keep my data');
    expect(phone.mediaFiles()).toHaveLength(4);
    await tapAll('Forgot PIN', 'Erase all data', 'Yes, erase everything');
    expect(screen.getByText('No collections yet')).toBeVisible();
    expect([phone.mediaFiles().length, phone.state.keychain.size]).toEqual([0, 0]);
  });
});

describe('failures', () => {
  test('a database that will not open says so, erases nothing and opens on a retry', async () => {
    await givenShelf(FIGURES);
    phone.relaunch();
    const file = phone.allFiles().find((name) => name.endsWith('catalog.db'));
    const database = path.join(phone.state.root, file);
    fs.renameSync(database, `${database}.intact`);
    fs.writeFileSync(database, 'not a database, '.repeat(100));
    await openApp();
    expect(screen.getByText('The catalogue could not be opened')).toBeVisible();
    expect(fs.readFileSync(database, 'utf8')).toMatch(/^not a database/);

    phone.relaunch();
    fs.renameSync(`${database}.intact`, database);
    await tap('Try again');
    expect(control(/^Shelf, 3 items/)).toBeVisible();
    expect(phone.mediaFiles()).toHaveLength(4);
  });

  test('a crash in a screen offers a way back, and is logged for one who opted in', async () => {
    await givenShelf(FIGURES);
    await openApp();
    await tap('Settings');
    await tap('Crash reports', 'switch');
    await tapAll('Back', /^Shelf, /);
    expectCrashReports();
    jest.spyOn(viewsOf({ type: 'choices' }), 'Display').mockImplementation(() => {
      throw new Error('Out of paint');
    });
    await openItem('Rex');
    expect(screen.getByText('This screen stopped working')).toBeVisible();
    await tap('Go back');
    expect(titles()).toHaveLength(3);
    await tapAll('Back', 'Settings', 'Copy log (1 error)');
    expect(setStringAsync).toHaveBeenCalledWith(expect.stringContaining('Out of paint'));
  });
});
