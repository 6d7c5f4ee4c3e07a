import { screen } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { FIGURE_DEFAULT, fieldSpec } from '@/catalog/template/templates';
import { listedRows, valuesOf } from '@/testing/catalog';
import {
  control,
  maybeControl,
  openItem,
  openNewItem,
  tap,
  textBox,
  textsOf,
  tick,
  type,
} from '@/testing/ui/app';

const SHELVES = range(30).map((at) => `Bookcase ${at}`);
const SPECS = [
  ...FIGURE_DEFAULT,
  fieldSpec('Shelf', 'choices', { options: SHELVES }),
  fieldSpec('Lent to', 'text'),
  fieldSpec('Signed by', 'text'),
];
const ITEMS = [
  { Name: 'Knight', Shelf: ['Bookcase 20'], 'Purchase price': '5', 'Lent to': 'Sam' },
  { Name: 'Robot', Shelf: ['Bookcase 20', 'Bookcase 25'], 'Purchase price': '6' },
  { Name: 'Owl', Shelf: ['Bookcase 9', 'Bookcase 25', 'Bookcase 20'] },
];

const shelfChips = () =>
  screen
    .getAllByRole('checkbox', { name: /^Bookcase/ })
    .map(({ props }) => props.accessibilityLabel);

test('rare fields are small until opened or filled, and long options start with the most used', async () => {
  const { shelf } = await openNewItem(ITEMS, SPECS);
  expect(textsOf('folded-field')).toEqual(
    ['Purchase date', 'Lent to', 'Signed by'].map((name) => expect.stringContaining(name)),
  );
  await tap('Signed by');
  await type('Signed by', 'Ann');
  await type('Signed by', '');
  expect(textBox('Signed by')).toBeVisible();

  const before = shelfChips();
  expect(before.slice(0, 3)).toEqual(['Bookcase 20', 'Bookcase 25', 'Bookcase 9']);
  expect(before.length).toBeLessThan(8);
  await tick('Bookcase 9');
  expect(shelfChips()).toEqual(before);
  await tap('More options for Shelf');
  await type('Search Shelf', 'case 17');
  await tick('Bookcase 17');
  await type('Search Shelf', 'Attic');
  await tap('Add “Attic”');
  for (const name of ['Bookcase 9', 'Bookcase 17', 'Attic'])
    expect(control(name, 'checkbox')).toBeChecked();
  await type('Name', 'Rex');
  await tap('Save');
  expect(await valuesOf((await listedRows(shelf))[0].id)).toEqual({
    Name: 'Rex',
    Shelf: ['Bookcase 9', 'Bookcase 17', 'Attic'],
  });

  await openItem('Knight');
  await tap('Edit');
  expect(textBox('Lent to')).toHaveDisplayValue('Sam');
  expect(maybeControl('Signed by')).toBeVisible();
});
