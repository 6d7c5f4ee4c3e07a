import { ENGLISH, aField } from '@/testing/fields';

import { showWorth } from './totals';

test.each([
  ['value', 3, 'worth 40.00'],
  ['value', 1, '1 valued at 40.00'],
  ['soldFor', 3, 'sold for 40.00'],
  ['soldFor', 1, '1 sold for 40.00'],
])('the sum of %s on %i of 3 items reads “%s”', (role, holders, words) => {
  const field = aField('number', { role, isMoney: true, currency: null });
  expect(showWorth({ field, holders, sum: '40.00' }, 3, ENGLISH)).toBe(words);
});
