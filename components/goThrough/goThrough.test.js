import { screen } from '@testing-library/react-native';

import { valuesOf } from '@/testing/catalog';
import {
  alerts,
  control,
  openShelf,
  sortBy,
  tap,
  tapAll,
  textBox,
  titles,
  type,
} from '@/testing/ui/app';

const FIGURES = [
  { Name: 'Buzz', Series: 'Toys' },
  { Name: 'Knight' },
  { Name: 'Rex', Series: 'Toys' },
  ...['X', 'Y', 'Z'].map((Name) => ({ Name })),
];

async function openSorted() {
  const { ids } = await openShelf(FIGURES);
  await sortBy('Name', 'Ascending');
  return async (name) =>
    (await Promise.all(ids.slice(0, 3).map(valuesOf))).map((values) => values[name]);
}

test('with one field, the run keeps its figures as they stop matching the search', async () => {
  const valuesIn = await openSorted();
  await type('Search', 'toys');
  await tapAll('Menu', 'Go through', 'Series');
  expect(control('1 of 2', 'heading')).toBeVisible();
  await type('Series', 'x'.repeat(2_001));
  await tap('Next');
  expect(alerts()).toHaveLength(1);
  await type('Series', 'Space');
  expect(alerts()).toEqual([]);
  await tap('Next');
  expect(control('2 of 2', 'heading')).toBeVisible();
  expect(textBox('Series')).toHaveDisplayValue('Toys');
  await type('Series', 'Typo');
  await tap('Skip');
  expect(screen.getByTestId('notice')).toHaveTextContent(/Saved 1 item/);
  expect([titles(), await valuesIn('Series')]).toEqual([['Rex'], ['Space', undefined, 'Toys']]);
});

test('with the camera, a photo takes two taps a figure', async () => {
  const valuesIn = await openSorted();
  await tapAll('Menu', 'Go through', 'Take photos', 'Shutter', 'Next');
  expect(control('Knight', 'heading')).toBeVisible();
  expect(screen.getByText('2 of 6')).toBeVisible();
  await tapAll('Skip', 'Shutter', 'Shutter', 'Done');
  expect((await valuesIn('Photos')).map((ids) => ids?.length)).toEqual([1, undefined, 2]);
});

test('a new detail joins the template with its first value, after an item without one', async () => {
  const valuesIn = await openSorted();
  await tapAll('Menu', 'Go through', 'Add a detail', 'Stored in', 'Next');
  await type('Stored in', 'Attic');
  await tapAll('Next', 'Previous');
  expect(textBox('Stored in')).toHaveDisplayValue('Attic');
  await tap('Done');
  expect(await valuesIn('Stored in')).toEqual([undefined, 'Attic', undefined]);
});
