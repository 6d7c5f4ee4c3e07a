import fc from 'fast-check';

import { ENGLISH, GERMAN, SEED, aField } from '@/testing/fields';

import { displayValue, inputFor, readInput } from '../fields';
import { fromUnits, readNumber, showAmount, toUnits } from './numbers';

const price = aField('number');
const whole = aField('number', { decimals: 0, isMoney: false });

describe.each([ENGLISH, GERMAN])('in $tag', (locale) => {
  test.each([
    ['19,99', 19.99],
    ['19.99', 19.99],
    ['$1,234.56', 1234.56],
    ['1.234,56', 1234.56],
    ['45,75 €', 45.75],
    ['1 234,5', 1234.5],
    ['1\u202f234,50\u00a0€', 1234.5],
    ['CHF 1’234.50', 1234.5],
    ['₹1,23,456.00', 123456],
    ['1,234,567', 1234567],
    ['#57', 57],
    ['-$5', -5],
    ['$-5', -5],
    ['−5', -5],
    ['+.5', 0.5],
    ['5.', 5],
    ['-0', 0],
    ['007', 7],
    ['１２．５', 12.5],
    ['١٢٫٥', 12.5],
    ['12.500000', 12.5],
  ])('the price %s is %d', (typed, value) => {
    expect(readInput(price, typed, locale)).toEqual({ value });
  });

  test.each(['1,2,3', 'abc', '1..2', '12,34,5', '1e5', 'Infinity', '--5', '-$-5', '$', '.', '5 5'])(
    'the price %s is refused with an example',
    (typed) => {
      expect(readInput(price, typed, locale).error).toBe(
        `Enter a number, like 19${locale.decimalMark}5.`,
      );
    },
  );

  test('a number shown in the editor reads back unchanged', () => {
    const units = fc.integer({ min: -(10 ** 15) + 1, max: 10 ** 15 - 1 });
    const small = fc.integer({ min: -99_999, max: 99_999 });
    fc.assert(
      fc.property(fc.oneof(units, small), fc.integer({ min: 0, max: 6 }), (count, decimals) => {
        const [field, value] = [aField('number', { decimals }), Number(`${count}e-${decimals}`)];
        expect(readInput(field, inputFor(field, value, locale), locale)).toEqual({ value });
        expect(readInput(field, displayValue(field, value, locale), locale)).toEqual({ value });
      }),
      { seed: SEED, numRuns: 500 },
    );
  });
});

test('1,234 and 1.234 follow the locale', () => {
  const read = (locale) => ['1,234', '1.234'].map((typed) => readNumber(typed, locale).value);
  expect(read(ENGLISH)).toEqual([1234, 1.234]);
  expect(read(GERMAN)).toEqual([1.234, 1234]);
});

test.each([
  [whole, 'SE', 'Enter a whole number, like 57.'],
  [whole, '1.5', 'Enter a whole number, like 57.'],
  [price, '1.999', 'Use at most 2 decimal places.'],
  [whole, '1234567890123456', 'Use at most 15 digits.'],
])('nothing is rounded silently: %#', (field, typed, error) => {
  expect(readInput(field, typed, ENGLISH)).toEqual({ error });
});

test('amounts are shown with grouping, and whole numbers without', () => {
  expect(displayValue(price, 1234.5, ENGLISH)).toBe('1,234.50');
  expect(displayValue(price, -1234.5, GERMAN)).toBe('-1.234,50');
  expect(displayValue(whole, 1234, ENGLISH)).toBe('1234');
});

test('any text is read as a finite number or not at all', () => {
  const typed = fc.string({ unit: fc.constantFrom(..."0123456789.,' -+$€#e"), maxLength: 12 });
  fc.assert(
    fc.property(typed, (text) => {
      expect(Number.isFinite(readNumber(text, ENGLISH)?.value ?? 0)).toBe(true);
    }),
    { seed: SEED, numRuns: 1000 },
  );
});

test.each([
  [1.005, '1.01'],
  [-1.005, '-1.01'],
  [-0.004, '0.00'],
  [0.1, '0.10'],
])('%d in cents is %s, with halves rounded away from zero', (value, shown) => {
  expect(fromUnits(toUnits(value, 2), 2)).toBe(shown);
});

test('an amount of up to 15 digits keeps every one of them as units', () => {
  const digits = fc.bigInt({ min: 1n - 10n ** 15n, max: 10n ** 15n - 1n });
  fc.assert(
    fc.property(digits, fc.nat(4), fc.nat(2), (units, decimals, spare) => {
      const value = Number(fromUnits(units, decimals));
      expect(toUnits(value, decimals + spare)).toBe(units * 10n ** BigInt(spare));
    }),
    { seed: SEED, numRuns: 1000 },
  );
});

test.each([
  ['1234.50', { isMoney: true, currency: 'USD' }, ENGLISH, '$1,234.50'],
  ['-1234.50', { isMoney: true, currency: 'EUR' }, GERMAN, '-1.234,50\u00a0€'],
  ['3700', { isMoney: true, currency: 'JPY' }, ENGLISH, '¥3,700'],
  ['12.345', { isMoney: true, currency: 'JPY' }, ENGLISH, '¥12.345'],
  ['3700', { isMoney: true, currency: null }, ENGLISH, '3,700'],
  ['3700', { isMoney: true, currency: 'not a code' }, ENGLISH, '3,700'],
  ['3700', { isMoney: false, currency: 'USD' }, ENGLISH, '3700'],
])('the amount %s of %j is shown whole, with its label', (plain, field, locale, shown) => {
  expect(showAmount(plain, field, locale)).toBe(shown);
});

describe('on an iPhone', () => {
  const euros = { isMoney: true, currency: 'EUR' };

  // Hermes drops a locale's extensions there, the one that asks for Latin digits among them.
  beforeEach(() => {
    const { NumberFormat } = Intl;
    jest
      .spyOn(Intl, 'NumberFormat')
      .mockImplementation((tag, options) => new NumberFormat(tag.replace(/-u-.*/, ''), options));
  });
  afterEach(() => jest.restoreAllMocks());

  test.each([
    ['ar-EG', '1,234,567.50'],
    ['fa-IR', '1,234,567.50'],
    ['bn-BD', '12,34,567.50'],
  ])('set to %s, a price keeps its digits', (tag, digits) => {
    const shown = showAmount('1234567.50', euros, { tag, decimalMark: '.', groupMark: ',' });
    expect([shown.includes(digits), shown.match(/\p{Nd}/gu).length]).toEqual([true, 9]);
  });

  test('set to English in Germany, both separators are the region’s', () => {
    const locale = { tag: 'en-GB', decimalMark: ',', groupMark: '.' };
    expect(showAmount('1234.50', euros, locale)).toBe('€1.234,50');
  });
});
