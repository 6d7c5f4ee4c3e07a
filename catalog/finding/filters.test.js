import { ENGLISH, aField } from '@/testing/fields';

import {
  DOUBLES,
  activeFilters,
  describeFilter,
  filtersWithFieldIds,
  followOptions,
  isFilter,
  narrowedTo,
} from './filters';

const price = aField('number', { name: 'Price', isMoney: true, currency: 'USD' });
const [date, choices, text] = ['date', 'choices', 'text'].map((type) => aField(type));
const range = (from, to) => ({ kind: 'numberRange', from, to });
const anyOf = (...options) => ({ kind: 'choices', options });
const letter = { kind: 'band', name: 'B', label: 'B' };
const contains = { kind: 'text', text: 'man' };

test.each([
  ['Price: $5 to $9.99', price, range(5, 9.99)],
  ['Price: up to $0.50', price, range(undefined, 0.5)],
  ['rating: 3', aField('rating'), range(3, 3)],
  ['date: February 2024', date, { kind: 'dateRange', from: '2024-02-01', to: '2024-02-29' }],
  ['date: from Feb 1, 2024', date, { kind: 'dateRange', from: '2024-02-01' }],
  ['date: up to Feb 1, 2024', date, { kind: 'dateRange', to: '2024-02-01' }],
  ['choices: only Mint and Loose', choices, { ...anyOf('Mint', 'Loose'), isExact: true }],
  ['text: “man”, and B', text, { kind: 'all', filters: [contains, letter] }],
])('%s', (words, field, filter) => {
  expect(describeFilter({ field, filter }, ENGLISH)).toBe(words);
});

test('a filter is active while it suits its field and says something', () => {
  const filters = { text: range(1, 2), choices: anyOf(), number: range(0), gone: contains };
  const active = activeFilters({ ...filters, [DOUBLES]: { kind: 'flag' } }, [text, choices, price]);
  expect(active.map((one) => describeFilter(one, ENGLISH))).toEqual(['Price: from $0', 'Doubles']);
});

test.each([
  [undefined, letter, letter],
  [range(7), range(5, 9.99), range(7, 9.99)],
  [range(undefined, 3), range(undefined, -0.01), range(undefined, -0.01)],
  [anyOf('Mint', 'Loose'), anyOf('Mint'), anyOf('Mint')],
  [anyOf('Loose'), anyOf('Mint'), { kind: 'all', filters: [anyOf('Loose'), anyOf('Mint')] }],
  [contains, letter, { kind: 'all', filters: [contains, letter] }],
  [letter, letter, letter],
])('within %j, the group %j opens as %j', (standing, group, narrowed) => {
  expect(narrowedTo(standing, group)).toEqual(narrowed);
});

test('a saved filter follows renamed options and new field ids', () => {
  const filter = { kind: 'all', filters: [{ ...anyOf('Mint', 'Gone'), isExact: true }] };
  expect(followOptions(filter, ['Loose', 'Sealed'], new Map([['Mint', 'Sealed']]))).toEqual({
    kind: 'all',
    filters: [{ ...anyOf('Sealed'), isExact: true }],
  });
  expect(filtersWithFieldIds({ old: letter }, (id) => `${id}er`)).toEqual({ older: letter });
});

test.each([
  null,
  'text',
  { kind: 'constructor' },
  { kind: 'values', values: [1] },
  { kind: 'dateRange', from: '2024-13-01' },
  { kind: 'numberRange', to: '5' },
  { kind: 'all', filters: [{ kind: 'all', filters: [] }] },
  { kind: 'all', filters: [null] },
])('%j from a backup is no filter', (raw) => {
  expect(isFilter(raw)).toBe(false);
});
