import { act, fireEvent, screen } from '@testing-library/react-native';
import { TextInput } from 'react-native';

import { FIGURE_DEFAULT, READY_MADE_DETAILS, fieldSpec } from '@/catalog/template/templates';
import { withSql } from '@/db/connection';
import { listCollections } from '@/services/collections';
import { EVERY_INPUT, createShelf, saveItem, valuesOf } from '@/testing/catalog';
import { expectConsistent, readContents, readExactly } from '@/testing/contents';
import { EVERY_TYPE } from '@/testing/fields';
import phone from '@/testing/phone';
import {
  alerts,
  control,
  givenShelf,
  maybeControl,
  openApp,
  openItem,
  openShelf,
  pressAndroidBack,
  select,
  settle,
  tap,
  tapAll,
  textsOf,
  tick,
  titles,
  type,
  wait,
} from '@/testing/ui/app';

const FIGURES = [
  { Name: 'Ranger', Series: 'Space', Condition: ['Mint'], Photos: 1 },
  { Name: 'Robot', Series: 'Marvel' },
  { Name: 'Wizard' },
];

const selectAllFor = (action) => tapAll('Menu', 'Select', /^Select all/, action);
const notice = () => textsOf('notice').join();
const valuesIn = async (name) => (await readContents())[0].items.map(({ values }) => values[name]);
const counts = async () => (await listCollections()).map(({ itemCount }) => itemCount);

/** Keeps the database busy, as a long write would, until the returned step is taken. */
function holdDatabase() {
  let release;
  void withSql(() => new Promise((resolve) => (release = resolve)));
  return async () => {
    release();
    await settle();
  };
}

describe('Set field', () => {
  beforeEach(async () => {
    await openShelf(FIGURES);
    await selectAllFor('Set field');
  });

  test('says what will change, changes it, and undoes it', async () => {
    expect(maybeControl('Photos', 'radio')).toBeNull();
    await select('Series');
    expect(control(/^Apply/)).toBeDisabled();
    await type('Series', ' Marvel ');
    expect(screen.getByText('2 items will change. 1 holds another value now.')).toBeTruthy();
    await tap('Apply to 2 items');
    expect(await valuesIn('Series')).toEqual(['Marvel', 'Marvel', 'Marvel']);
    expect(notice()).toContain('Set “Series” on 2 items');
    expect(maybeControl('Set field')).toBeNull();
    await tap('Undo');
    expect(await valuesIn('Series')).toEqual(['Space', 'Marvel', undefined]);
  });

  test('keeps what was typed through an error and a full disk', async () => {
    await select('Purchase price');
    await type('Purchase price', '1,2,3');
    await tap(/^Apply/);
    expect(alerts()).toEqual([expect.stringMatching(/^Enter a number/)]);
    await type('Purchase price', '19,99');
    phone.fillDisk();
    await tap(/^Apply/);
    expect(alerts()).toEqual([expect.stringMatching(/^Not enough storage/)]);
    phone.mend();
    await tap(/^Apply/);
    expect(await valuesIn('Purchase price')).toEqual([19.99, 19.99, 19.99]);
  });

  test('adds a new option, and removes an old one', async () => {
    await select('Condition');
    await select('Add');
    await tap('New option for Condition');
    await type('Option', 'Signed');
    await tapAll('Add option', 'Apply to 3 items');
    await selectAllFor('Set field');
    await select('Condition');
    await select('Remove');
    await tick('Mint');
    await tap('Apply to 1 item');
    expect(await valuesIn('Condition')).toEqual([['Signed'], ['Signed'], ['Signed']]);
    await expectConsistent();
  });

  test('clears a field, but not a required one', async () => {
    await select('Name');
    expect(maybeControl('Clear', 'radio')).toBeNull();
    await tap('Another field');
    await select('Series');
    await select('Clear');
    await tap('Apply to 2 items');
    expect(await valuesIn('Series')).toEqual([undefined, undefined, undefined]);
  });

  test('still shows the change and offers Undo if it is dismissed during the write', async () => {
    await select('Name');
    await type('Name', 'Same');
    const release = holdDatabase();
    await fireEvent.press(control(/^Apply/));
    await pressAndroidBack();
    await release();
    expect(titles()).toEqual(['Same', 'Same', 'Same']);
    expect(control('Undo')).toBeTruthy();
  });
});

test('every type without files has its input in Set field', async () => {
  await openShelf([{ text: EVERY_INPUT.text }], EVERY_TYPE);
  await selectAllFor('Set field');
  const names = screen
    .getAllByRole('radio')
    .map(({ props }) => props.accessibilityLabel ?? props['aria-label']);
  expect(names).toHaveLength(16);
  for (const name of names) {
    await select(name);
    expect(control(/^Apply/)).toBeDisabled();
    await tap('Another field');
  }
});

describe('Delete', () => {
  beforeEach(async () => {
    await openShelf(FIGURES);
    await selectAllFor('Delete');
  });

  test('can be undone for ten seconds, after which the files go', async () => {
    const before = await readExactly();
    await tap('Delete 3 items');
    await wait(9000);
    expect(titles()).toEqual([]);
    await tap('Undo');
    expect(titles()).toEqual(['Wizard', 'Robot', 'Ranger']);
    expect(await readExactly()).toEqual(before);

    await selectAllFor('Delete');
    await tap('Delete 3 items');
    await wait(10_000);
    expect(maybeControl('Undo')).toBeNull();
    expect(phone.mediaFiles()).toEqual([]);
  });

  test('is offered again when undoing it fails', async () => {
    await tap('Delete 3 items');
    phone.fillDisk();
    await tap('Undo');
    expect(screen.getByText(/^Not enough storage/)).toBeTruthy();
    phone.mend();
    await tapAll('OK', 'Undo');
    expect(titles()).toHaveLength(3);
  });

  test('stops being offered at a write that it would clash with', async () => {
    await tap('Delete 3 items');
    const [{ id }] = await listCollections();
    await act(() => saveItem(id, { Name: 'New' }));
    expect(maybeControl('Undo')).toBeNull();
  });

  test('shows progress when it is long, and can be cancelled', async () => {
    const release = holdDatabase();
    await tap('Delete 3 items');
    expect(screen.getByText('Working…')).toBeTruthy();
    await tap('Cancel');
    await release();
    expect(await counts()).toEqual([3]);
    expect([notice(), ...alerts()]).toEqual(['']);
  });
});

describe('Move', () => {
  const SOLD = [
    fieldSpec('Title', 'text', { role: 'title' }),
    fieldSpec('Sold for', 'number', { isMoney: true }),
  ];
  let ids;

  beforeEach(async () => {
    ({ ids } = await givenShelf(FIGURES));
    await createShelf(SOLD, 'Sold');
    await createShelf(FIGURE_DEFAULT, 'Wishlist');
    await openApp();
    await tap(/^Shelf, /);
  });

  test('finds a collection, and says first what will not fit', async () => {
    await selectAllFor('Move');
    await type('Find or name a collection', 'sol');
    expect(maybeControl('Wishlist')).toBeNull();
    await tap('Sold');
    expect(screen.getByText('Series, Condition, Photos')).toBeTruthy();
    await tap('Add what is missing', 'switch');
    expect(screen.getByText('Series (2 items), Condition (1 item)')).toBeTruthy();
    await tap('Move 3 items');
    expect(notice()).toContain('Moved 3 items to Sold');
    expect(await valuesOf(ids[1])).toEqual({ Title: 'Robot', Notes: 'Series: Marvel' });
  });

  test('copies to a new collection, whose screen is left when that is undone', async () => {
    await selectAllFor('Move');
    await select('Copy');
    await tapAll('New collection', 'Continue');
    expect(alerts()).toEqual(['Enter a name.']);
    await type('Collection name', 'Box 3');
    await tapAll('Continue', 'Copy 3 items');
    expect(await counts()).toEqual([3, 0, 0, 3]);
    await tapAll('Back', /^Box 3, /, 'Undo');
    expect(control(/^Shelf, /)).toBeTruthy();
    expect(await counts()).toEqual([3, 0, 0]);
    await expectConsistent();
  });

  test('opens a sold item at its price, and Undo closes that editor', async () => {
    await openItem('Ranger');
    await tapAll('Menu', 'Move', 'Sold', 'Move and edit price and date');
    expect(TextInput.prototype.focus.mock.contexts.at(-1).props['aria-label']).toBe('Sold for');
    await tap('Undo');
    expect(maybeControl('Save')).toBeNull();
    expect(titles()).toContain('Ranger');
  });
});

test('a question about a selection says how much of it is out of sight', async () => {
  await openShelf(FIGURES);
  await tapAll('Menu', 'Select', /^Select all/);
  await type('Search', 'robot');
  await tap('Delete');
  expect(screen.getByText(/^2 of them are hidden by the search or filters\./)).toBeVisible();
});

test('going through a selection follows the list’s order', async () => {
  await openShelf([{ Name: 'Owl' }, { Name: 'Fox' }, { Name: 'Elk' }, ...FIGURES]);
  await selectAllFor('Go through');
  await tap('Series');
  expect(screen.getByText('1 of 6')).toBeVisible();
  expect(screen.getByText('Wizard')).toBeVisible();
});

test('one of two lent copies is sold from its page, and the other is returned', async () => {
  const details = READY_MADE_DETAILS.filter(({ role }) => ['quantity', 'lentTo'].includes(role));
  const owl = { Name: 'Owl', Quantity: '2', 'Lent to': 'Sam', 'Purchase price': '10' };
  const { ids } = await openShelf([owl], [...FIGURE_DEFAULT, ...details]);
  await openItem('Owl');
  await tapAll('Menu', 'Sold');
  await type('Copies sold', '3');
  await type('Sold for', '25');
  await tap('Move to Sold');
  expect(alerts()).toEqual(['Enter a number from 1 to 2.']);
  await type('Copies sold', '1');
  await tap('Move to Sold');
  expect(notice()).toContain('Moved 1 of “Owl” to Sold');
  await tap('Returned');
  expect(await valuesOf(ids[0])).toEqual({ Name: 'Owl', Quantity: 1, 'Purchase price': 10 });
  await tapAll('Back', 'Back', /^Sold, 1 item, sold for 25.00,/, 'Menu', 'Totals');
  expect(screen.getByText('Profit')).toBeVisible();
  expect(screen.getByText('+15.00')).toBeVisible();
});
