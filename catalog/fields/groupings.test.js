import { fieldSpec } from '../template/templates';
import { inRoundBands } from './groupings';

const EN = { tag: 'en-US', decimalMark: '.' };
const DE = { tag: 'de-DE', decimalMark: ',' };

test.each([
  [null, EN, '1,000 – 1,999.99'],
  ['USD', EN, '$1,000 – $1,999.99'],
  ['EUR', DE, '1.000\u00a0€ – 1.999,99\u00a0€'],
])('a band of money in %s is worded as its amounts are', (currency, locale, label) => {
  const field = fieldSpec('Paid', 'number', { isMoney: true, decimals: 2, currency });
  expect(inRoundBands({ keys: [1234.5], locale }, field).label(1234.5)).toBe(label);
});
