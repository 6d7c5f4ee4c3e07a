import { screen } from '@testing-library/react-native';

import { FIGURE_DEFAULT, fieldSpec } from '@/catalog/template/templates';
import { backupBytes, createShelf, saveItems } from '@/testing/catalog';
import { setClock } from '@/testing/clock';
import phone from '@/testing/phone';
import {
  alerts,
  control,
  fire,
  givenShelf,
  maybeControl,
  openApp,
  openItem,
  select,
  tap,
  tapAll,
  textBox,
  textsOf,
  titles,
  type,
} from '@/testing/ui/app';

const FIGURES = [
  { Name: 'Iron Man', 'Purchase price': '5', Photos: 2 },
  { Name: 'Batman', 'Purchase price': '12.50' },
  { Name: 'Skywalker' },
];

test('refuses an empty name, and starts a Blank collection with no fields', async () => {
  await openApp();
  await tapAll('Create', 'Create collection');
  expect(alerts()).toHaveLength(1);
  await type('Collection name', 'Wishlist');
  expect(alerts()).toEqual([]);
  expect(control('Wishlist', 'radio')).toBeChecked();
  await select('Blank');
  await tapAll('Create collection', /^Wishlist, /, 'Add');
  expect(screen.getByText(/no fields yet/)).toBeVisible();
});

test('a long press renames, duplicates the template and deletes', async () => {
  await givenShelf(FIGURES);
  await openApp();
  await fire(control(/^Shelf, 3 items/), 'longPress');
  await tap('Rename');
  await type('Collection name', 'Attic');
  await tapAll('Rename', 'Actions for Attic', 'Duplicate template');
  await type('Collection name', 'Wishlist');
  await tapAll('Create collection', 'Actions for Attic', 'Delete');
  expect(screen.getByText(/deletes its 3 items/)).toBeVisible();
  await tap('Delete collection');
  expect(maybeControl(/^Attic, /)).toBeNull();
  expect(control(/^Wishlist, 0 items/)).toBeVisible();
  expect(phone.mediaFiles()).toEqual([]);
});

test('a row gives its value and the date of its last change', async () => {
  setClock('2026-03-14T12:00:00');
  await givenShelf(FIGURES);
  jest.useRealTimers();
  await openApp();
  expect(control('Shelf, 3 items, paid 17.50, Updated Mar 14, 2026')).toBeVisible();
});

test('only an owned collection has a worth, and a kind can be chosen and changed', async () => {
  await givenShelf(FIGURES);
  await openApp();
  await tap('Create');
  await type('Collection name', 'shelf');
  await select('Checklist');
  await tap('Create collection');
  expect(alerts()).toEqual(['There is already a collection called “Shelf”.']);
  await type('Collection name', 'All sold out');
  await tapAll('Create collection', 'Actions for Shelf', 'Change kind');
  await select('Wishlist');
  expect(control(/^All sold out, 0 items, Checklist, /)).toBeVisible();
  expect(control(/^Shelf, 3 items, Wishlist, /)).toBeVisible();
  await type('Search all collections', 'batman');
  expect(screen.getAllByText('On your wishlist')[0]).toBeVisible();
});

test('the value of a few items is not passed off as the worth of all', async () => {
  const fields = [...FIGURE_DEFAULT, fieldSpec('Value', 'number', { role: 'value' })];
  await givenShelf([{ Name: 'Owl', Value: '45' }, { Name: 'Fox' }], fields, 'Some');
  await givenShelf([{ Name: 'Owl', Value: '45' }], fields, 'All');
  await openApp();
  expect(control(/^Some, 2 items, 1 valued at 45,/)).toBeVisible();
  expect(control(/^All, 1 item, worth 45,/)).toBeVisible();
});

test('a duplicate’s suggested name is a free one', async () => {
  await givenShelf();
  await createShelf(FIGURE_DEFAULT, 'Shelf 2');
  await openApp();
  await tapAll('Actions for Shelf', 'Duplicate template');
  expect(textBox('Collection name')).toHaveDisplayValue('Shelf 3');
});

test('deleting an empty collection counts no items', async () => {
  await givenShelf();
  await openApp();
  await tapAll('Actions for Shelf', 'Delete');
  expect(screen.getByText('It is empty, so only its template is lost.')).toBeVisible();
});

test('the empty first screen restores a backup', async () => {
  await givenShelf(FIGURES);
  const backup = await backupBytes();
  await openApp();
  await tapAll('Actions for Shelf', 'Delete', 'Delete collection');
  phone.willPickDocument(backup);
  await tapAll('Restore backup', 'OK');
  expect(control(/^Shelf, 3 items/)).toBeVisible();
});

describe('searching all collections', () => {
  async function search(text) {
    await givenShelf(FIGURES);
    await saveItems(await createShelf(FIGURE_DEFAULT, 'Wishlist'), [
      { Name: 'Mothman' },
      { Name: 'Yeti' },
    ]);
    await openApp();
    await type('Search all collections', text);
  }

  test('lists the matches under their collections, and opens either', async () => {
    await search('man');
    expect(textsOf('group-header').sort()).toEqual(['Shelf\u00a0· 2', 'Wishlist\u00a0· 1']);
    expect(titles().sort()).toEqual(['Batman', 'Iron Man', 'Mothman']);
    await openItem('Mothman');
    expect(control('Edit')).toBeVisible();
    await tapAll('Back', 'Open Wishlist: 1 match');
    expect(textBox('Search')).toHaveDisplayValue('man');
    expect(titles()).toEqual(['Mothman']);
    await tapAll('Back', 'Clear search');
    expect(control(/^Shelf, 3 items/)).toBeVisible();
  });

  test('finds the items of a backup that was just restored', async () => {
    await givenShelf(FIGURES);
    const backup = await backupBytes();
    await openApp();
    phone.willPickDocument(backup);
    await tapAll('Settings', 'Restore backup');
    await select('Add as a copy');
    await tapAll('Restore 3 items', 'OK', 'Back');
    await type('Search all collections', 'batman');
    expect(textsOf('group-header').sort()).toEqual(['Shelf 2\u00a0· 1', 'Shelf\u00a0· 1']);
  });

  test('with no matches, offers a near spelling and adds to a chosen collection', async () => {
    await search('skywaker');
    await tap('Did you mean “skywalker”?');
    expect(titles()).toEqual(['Skywalker']);
    await type('Search all collections', 'Gandalf');
    await tapAll('Add “Gandalf”', 'Wishlist', 'Save');
    expect([titles(), textsOf('group-header')]).toEqual([['Gandalf'], ['Wishlist\u00a0· 1']]);
  });
});
