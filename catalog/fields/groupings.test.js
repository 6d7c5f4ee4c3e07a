import { fieldSpec } from '../template/templates';
import { byPeriod, inRoundBands } from './groupings';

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

test.each(['ar-EG', 'fa-IR', 'bn-BD', 'th-TH'])(
  'in %s a month keeps its days and its name',
  (tag) => {
    const grouping = byPeriod({ keys: ['2024-02-10'], locale: { tag, decimalMark: '.' } }, String);
    const february = new Intl.DateTimeFormat(`${tag}-u-ca-gregory`, { month: 'long' });
    expect(grouping.label('2024-02-10')).toContain(february.format(new Date(2024, 1, 15)));
    expect(grouping.filter('2024-02-10')).toMatchObject({ from: '2024-02-01', to: '2024-02-29' });
  },
);
