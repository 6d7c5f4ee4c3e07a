import { kindProposedFor } from './kinds';

test.each([
  [
    'owned',
    ['Main shelf', 'Soldiers', 'To be sold', 'Not sold', 'Sold-out exclusives', 'Wishbone'],
  ],
  ['wishlist', ['Wishlist', 'Sam’s wish list', 'WANTS', 'To buy']],
  ['sold', ['Sold', 'Sold in 2025']],
  ['checklist', ['Marvel checklist', 'Check-list']],
])('a name proposes %s', (kind, names) => {
  expect(names.map(kindProposedFor)).toEqual(names.map(() => kind));
});
