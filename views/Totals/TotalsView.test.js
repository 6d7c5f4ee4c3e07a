import { screen, within } from '@testing-library/react-native';

import { FIGURE_DEFAULT, READY_MADE_DETAILS } from '@/catalog/template/templates';
import {
  control,
  openShelf,
  picturesIn,
  select,
  tap,
  tapAll,
  titles,
  type,
} from '@/testing/ui/app';

const TEMPLATE = [...FIGURE_DEFAULT, ...READY_MADE_DETAILS.filter(({ role }) => role)];
const bought = (price, date) => ({ 'Purchase price': price, 'Purchase date': date });
const FIGURES = [
  {
    Name: 'Rex',
    Series: 'Toys',
    ...bought('12.50', '2023-05-01'),
    'Current value': '20',
    Quantity: '3',
    Variant: ['Chase'],
  },
  { Name: 'Cowboy', Series: 'Toys', ...bought('5', '2024-01-02'), Condition: ['Mint', 'Loose'] },
  { Name: 'Knight', Series: 'Castle', 'Current value': '70', Condition: ['Mint'], Photos: 1 },
];

const barsIn = (section) =>
  within(screen.getByLabelText(section))
    .getAllByRole('button', { name: /, / })
    .map(({ props }) => props.accessibilityLabel);

async function openTotals(items = FIGURES) {
  await openShelf(items, TEMPLATE);
  await tapAll('Menu', 'Totals');
}

test('the figures lead, and each chart says its numbers', async () => {
  await openTotals();
  for (const text of ['3 items, 5 copies', '42.50', '130.00', '+22.50']) {
    expect(screen.getAllByText(text)[0]).toBeVisible();
  }
  expect(barsIn('By Series')).toEqual(['Castle, 70.00, 1 item', 'Toys, 60.00, 2 items']);
  expect(barsIn('Spending by year')).toEqual([
    '2024, 5.00, 1 item',
    '2023, 37.50, 1 item',
    'No purchase date, 1 item',
  ]);
  expect(barsIn('Condition')).toEqual([
    'Mint, 70.00, 2 items',
    'Loose, 1 item',
    'No condition, 60.00, 1 item',
  ]);
  const highest = within(screen.getByLabelText('Most valuable')).getAllByRole('button');
  expect(highest).toEqual([control(/^Knight.*70.00/), control(/^Rex.*20.00/)]);
  expect(picturesIn(highest[0])).toHaveLength(1);

  expect(screen.queryByLabelText('Variant')).toBeNull();

  await tap('Change the breakdown');
  await select('Quantity');
  expect(barsIn('By Quantity')).toEqual(['Qty 3, 60.00, 1 item', 'No quantity, 70.00, 2 items']);
});

test.each([
  [/^Toys, /, ['Cowboy', 'Rex']],
  [/^2023, /, ['Rex']],
  [/^Mint, /, ['Cowboy', 'Knight']],
  ['1 without a value', ['Cowboy']],
])('%s opens those items', async (name, opened) => {
  await openTotals();
  await tap(name);
  expect(titles().sort()).toEqual(opened);
});

test('totals follow the search, and say so', async () => {
  await openShelf(FIGURES, TEMPLATE);
  await type('Search', 'cowboy');
  await tapAll('Menu', 'Totals');
  expect(screen.getByText('1 of 3 items')).toBeVisible();
  expect(screen.getByText('Search: “cowboy”')).toBeVisible();
  expect(barsIn('By Series')).toEqual(['Toys, 5.00, 1 item']);
});

test('an empty collection says what to do', async () => {
  await openTotals([]);
  expect(screen.getByText('Add an item to see totals.')).toBeVisible();
});
