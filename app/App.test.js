import { screen } from '@testing-library/react-native';
import Papa from 'papaparse';

import { FIGURE_DEFAULT, fieldSpec } from '@/catalog/template/templates';
import { loadItem } from '@/services/items';
import { replacePin } from '@/services/pin';
import { launch, listedRows, listedTitles, valuesOf } from '@/testing/catalog';
import phone from '@/testing/phone';
import {
  alerts,
  control,
  describeField,
  fire,
  killAndReopen,
  maybeControl,
  openApp,
  openItem,
  openNewItem,
  openShelf,
  picturesIn,
  setOnline,
  sortBy,
  tap,
  tapAll,
  textBox,
  tick,
  titles,
  type,
  wait,
} from '@/testing/ui/app';
import { audio } from '@/testing/ui/standIns/audio';

const THREE = [{ Name: 'Space Ranger' }, { Name: 'Cowboy' }, { Name: 'RANGER Rex' }];

test('acceptance check 1: a fresh install shows empty Collections with a Create button', async () => {
  await openApp();
  expect(control('Collections', 'heading')).toBeVisible();
  expect(screen.getByText('No collections yet')).toBeVisible();
  expect(control('Create')).toBeEnabled();
});

test('acceptance check 2: a new Figure default collection has 0 items and 8 fields', async () => {
  await openApp();
  await tap('Create');
  await type('Collection name', 'Shelf');
  expect(control('Figure default', 'radio')).toBeChecked();
  await tapAll('Create collection', /^Shelf, 0 items/, 'Menu', 'Edit template');
  expect(
    screen.getAllByTestId('template-field').map(({ props }) => props.accessibilityLabel),
  ).toEqual([
    'Name',
    'Series',
    'Number',
    'Condition',
    'Purchase price',
    'Purchase date',
    'Photos',
    'Notes',
  ]);
});

test('acceptance check 3: a new item is listed with its first photo as the thumbnail', async () => {
  const { shelf } = await openNewItem();
  await type('Name', 'Space Ranger');
  await tick('Mint');
  phone.willPick(phone.photo({ width: 900, height: 1200 }), phone.photo());
  await tapAll('Library for Photos', 'Save');

  expect(titles()).toEqual(['Space Ranger']);
  const [{ id }] = await listedRows(shelf);
  const { Photos, Condition } = await valuesOf(id);
  const { media } = await loadItem(id);
  const [first, second] = Photos.map((photo) => media[photo]);
  expect([Condition, first.width, second.width]).toEqual([['Mint'], 900, 4000]);
  expect(picturesIn(control(/Space Ranger/))).toEqual([first.thumbUri]);
});

test('acceptance check 4: search keeps only the matches, whatever their case', async () => {
  await openShelf(THREE);
  expect(titles()).toHaveLength(3);
  await type('Search', 'ranger');
  expect(titles().sort()).toEqual(['RANGER Rex', 'Space Ranger']);
});

test('acceptance check 5: prices sort 12, 5, empty when descending', async () => {
  await openShelf([
    { Name: 'Five', 'Purchase price': '5' },
    { Name: 'Twelve', 'Purchase price': '12' },
    { Name: 'Empty' },
  ]);
  await sortBy('Purchase price', 'Descending');
  expect(titles()).toEqual(['Twelve', 'Five', 'Empty']);
});

describe.each([
  ['the template editor', ['Menu', 'Edit template', 'Add field'], ['Back', 'Add item']],
  ['Add a detail', ['Add item', 'Add a detail', 'Something else'], []],
])('through %s', (_, toForm, toEditor) => {
  test('acceptance check 6: a slider of 0 to 10 in steps of 2 snaps 3 to a step', async () => {
    const { shelf } = await openShelf();
    await tapAll(...toForm);
    await describeField('Shine', 'Slider', { Minimum: '0', Maximum: '10', Step: '2' });
    await tapAll('Add', ...toEditor);
    await type('Name', 'Space Ranger');
    await type('Shine', '3');
    expect(screen.getByText('Snaps to 4')).toBeVisible();
    await fire(textBox('Shine'), 'blur');
    expect(textBox('Shine')).toHaveDisplayValue('4');

    // Saved with the cursor still in the box.
    await type('Shine', '6.5');
    await tap('Save');
    const [{ id }] = await listedRows(shelf);
    expect((await valuesOf(id)).Shine).toBe(6);
  });
});

test('acceptance check 7: the email "abc" shows an inline error and saves nothing', async () => {
  const { shelf } = await openNewItem([], [...FIGURE_DEFAULT, fieldSpec('Seller', 'email')]);
  await type('Name', 'Space Ranger');
  await type('Seller', 'abc');
  await tap('Save');
  expect(alerts()).toEqual([expect.stringContaining('user@example.com')]);
  expect(screen.getAllByTestId('field-row').at(-1)).toContainElement(screen.getByRole('alert'));
  expect(await listedTitles(shelf)).toEqual([]);
});

test('acceptance check 8: a denied microphone is explained, with Open settings', async () => {
  phone.deny('microphone');
  await openNewItem();
  await tap('Record voice note');
  expect(alerts()).toEqual(['Microphone access is off. The app needs it to record sound.']);
  await tap('Open settings');
  expect(phone.state.openedLinks).toEqual(['app-settings:']);
  await tap('Close');
  expect(screen.getAllByTestId('field-row')).toHaveLength(8);
});

test('acceptance check 9: offline, adding, editing and deleting last through a relaunch', async () => {
  setOnline(false);
  await openNewItem([{ Name: 'Cowboy' }, { Name: 'Rex' }]);
  await type('Name', 'Space Ranger');
  await tap('Save');
  await openItem('Rex');
  await tap('Edit');
  await type('Name', 'Dinosaur');
  await tapAll('Save', 'Back');
  await openItem('Cowboy');
  await tapAll('Menu', 'Delete', 'Delete item');
  expect(titles()).toEqual(['Space Ranger', 'Dinosaur']);

  await killAndReopen();
  await tap(/^Shelf, 2 items/);
  expect(titles()).toEqual(['Space Ranger', 'Dinosaur']);
});

test('acceptance check 10: a CSV with a header and 3 rows reaches the share sheet', async () => {
  await openShelf(THREE);
  await tapAll('Menu', 'Export');
  await tap('CSV', 'radio');
  await tap('Export and share');
  const [{ mimeType, bytes }] = phone.state.shared;
  const [header, ...rows] = Papa.parse(Buffer.from(bytes).toString().trim()).data;
  expect(mimeType).toBe('text/csv');
  expect(header).toEqual(FIGURE_DEFAULT.map(({ name }) => name));
  expect(rows.map(([name]) => name)).toEqual(['RANGER Rex', 'Cowboy', 'Space Ranger']);
});

test('acceptance check 11: five wrong PINs lock input for 30 s, and then 1234 unlocks', async () => {
  await launch();
  await replacePin('', '1234');
  await openApp();
  for (let tries = 0; tries < 5; tries++) {
    await type('PIN', '9999');
    await tap('Unlock');
  }
  expect(alerts()).toEqual(['Too many wrong tries. Try again in 30 s.']);
  await wait(29_000);
  expect(textBox('PIN')).toBeDisabled();
  expect(control('Unlock')).toBeDisabled();

  await wait(1_500);
  await type('PIN', '1234');
  expect(maybeControl('Collections', 'heading')).toBeNull();
  await tap('Unlock');
  expect(control('Collections', 'heading')).toBeVisible();
});

test('acceptance check 12: deleting a field warns of its 2 items and removes the values', async () => {
  const { ids } = await openShelf([
    { Name: 'Space Ranger', Series: 'Toys' },
    { Name: 'Cowboy', Series: 'Toys' },
    { Name: 'Rex' },
  ]);
  await tapAll('Menu', 'Edit template', 'Delete Series');
  expect(screen.getByText(/holds values in 2 items/)).toBeVisible();
  await tapAll('Delete field', 'Back');
  expect(screen.queryByText(/Toys/)).toBeNull();
  expect(await Promise.all(ids.map(valuesOf))).toEqual([
    { Name: 'Space Ranger' },
    { Name: 'Cowboy' },
    { Name: 'Rex' },
  ]);
});

test('a figure with photos, condition, notes and a voice note survives a relaunch and sorts', async () => {
  await openApp();
  await tap('Create');
  await type('Collection name', 'Shelf');
  await tapAll('Create collection', /^Shelf, /, 'Add');
  await type('Name', 'Space Ranger');
  await tick('Mint');
  await type('Purchase price', '12');
  await type('Notes', 'From the fair.\nBox is sealed.');
  await tapAll('Take photo', 'Shutter', 'Done');
  phone.willPick(phone.photo());
  await tapAll('Choose photos', 'Record voice note');
  await wait(5_000);
  await tapAll('Stop', 'Keep', 'Save and add another');
  await type('Name', 'Unpriced');
  await tap('Save and add another');
  await type('Name', 'Cowboy');
  await type('Purchase price', '5');
  await tap('Save');

  await killAndReopen();
  await tap(/^Shelf, 3 items/);
  await sortBy('Purchase price', 'Descending');
  expect(titles()).toEqual(['Space Ranger', 'Cowboy', 'Unpriced']);
  await sortBy('Purchase price', 'Ascending');
  expect(titles()).toEqual(['Cowboy', 'Space Ranger', 'Unpriced']);
  expect(picturesIn(control(/Space Ranger/))).toHaveLength(1);

  await openItem('Space Ranger');
  expect(screen.getByText('Mint')).toBeVisible();
  expect(screen.getByText('From the fair. Box is sealed.')).toBeVisible();
  expect(control('Photos 2 of 2')).toBeVisible();
  await tap('Play Voice notes 1');
  await wait(2_000);
  expect(audio.playing()).toEqual([expect.stringMatching(/\/media\/.+\.m4a$/)]);
  expect(screen.getByText('0:02 / 0:05')).toBeVisible();
});
