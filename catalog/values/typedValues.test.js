// Whatever is typed is either refused or reads back as the same thing.
import fc from 'fast-check';

import { ENGLISH, GERMAN, SEED, aField } from '@/testing/fields';

import { displayValue, readInput } from '../fields';
import { dialled } from '../fields/phone';
import { refusedCode } from '../template/boxCodes';

const read = (type, input, settings) => readInput(aField(type, settings), input, ENGLISH);
const dollars = { name: 'Price', isMoney: true, currency: 'USD' };
const BOX_NUMBER = { role: 'boxNumber', decimals: 0, isMoney: false };
const check = (...parts) => fc.assert(fc.property(...parts), { seed: SEED, numRuns: 300 });

describe('a number', () => {
  test.each(['paid', 'value', 'soldFor', 'quantity', 'boxNumber'])(
    '%s is never negative',
    (role) => {
      expect(read('number', '-2', { role, name: 'It' }).error).toBe('It cannot be negative.');
      expect(read('number', '-0', { role })).toEqual({ value: 0 });
    },
  );

  test.each([
    ['€20', 'EUR'],
    ['20 cad', 'CAD'],
    ['$20 CAD', 'CAD'],
    ['C$20', 'C$'],
    ['¥20', '¥'],
    ['20 kr', 'kr'],
  ])('%s is refused by a field in dollars, with both currencies named', (typed, named) => {
    expect(read('number', typed, dollars).error).toBe(
      `This is in ${named}, but Price is in USD. Enter the amount in USD.`,
    );
  });

  test.each([
    ['USD', ['$20', 'US $20', '20 $US', '20 usd', '#20']],
    ['CAD', ['$20', 'C$20', 'CA$20', '$20 CAD']],
    ['BRL', ['R$ 20']],
    ['SEK', ['20 kr', '20 kr.', '20:-']],
    ['JPY', ['¥20', '￥20', '20円', 'JP¥20']],
    [null, ['€20', '$20']],
  ])('a field in %s takes its own signs', (currency, typed) => {
    for (const text of typed)
      expect(read('number', text, { isMoney: true, currency })).toEqual({ value: 20 });
  });

  test.each(['99¢', '$12⁹⁹'])('the cents of %s are not taken for whole units', (typed) => {
    expect(read('number', typed, dollars).error).toBeDefined();
  });

  test.each(['FR12', 'RM12', '12 ft', '$12'])('the box number %s is no amount', (typed) => {
    expect(read('number', typed, BOX_NUMBER).error).toBe('Enter a whole number, like 57.');
  });

  test('a code that looks like francs is offered as a code', () => {
    expect(refusedCode(aField('number', BOX_NUMBER), 'FR12', ENGLISH)).toBe('FR12');
  });

  test('an amount as shown is taken by its own currency, and by no other', () => {
    const code = fc.constantFrom('EUR', 'GBP', 'USD', 'JPY', 'INR', 'KRW', 'CHF', 'PLN');
    const locale = fc.constantFrom(ENGLISH, GERMAN);
    check(code, code, fc.nat(9_999_999), locale, (shownIn, typedIn, cents, where) => {
      const [from, to] = [shownIn, typedIn].map((currency) =>
        aField('number', { isMoney: true, currency }),
      );
      const { value } = readInput(to, displayValue(from, cents / 100, where), where);
      expect(value).toBe(shownIn === typedIn ? cents / 100 : undefined);
    });
  });
});

describe('a phone number', () => {
  test.each(['555-1234 / 555-5678', '555-1234/5678', '555-1234 555-5678', '+1 555 1234 +1 555 99'])(
    '%s is two, and refused',
    (typed) => expect(read('phone', typed).error).toBe('Enter one phone number.'),
  );

  test.each(['+49 33203/1234567', '033203/12345', '0475/12.34.56', '01 23 45 67 89'])(
    '%s is one',
    (typed) => expect(dialled(read('phone', typed).value)).toBe(typed.replace(/[ ./]/g, '')),
  );

  test('two are never dialled as one', () => {
    const one = fc.stringMatching(/^[2-9]\d\d[-. ]\d{4}$/);
    check(one, one, fc.constantFrom('/', ' / ', ', ', '; ', ' or ', '\n'), (first, second, by) => {
      expect(read('phone', first + by + second).error).toBeDefined();
    });
  });
});

test.each(['(sam@example.com', '"sam@example.com', 'sam@example.12'])(
  'the address %s is refused',
  (typed) => expect(read('email', typed).error).toBeDefined(),
);

describe('a link', () => {
  test.each([
    ['https://example.com/my photos/owl.jpg', 'https://example.com/my%20photos/owl.jpg'],
    ['example.com/snowy owl.jpg', 'https://example.com/snowy%20owl.jpg'],
    ['See https://example.com/my photos/owl.jpg today', 'https://example.com/my%20photos/owl.jpg'],
    ['Deal: https://example.com/owl w/ free post', 'https://example.com/owl'],
    ['Deal: https://example.com/owl via shop.com', 'https://example.com/owl'],
    ['https://example.com is the shop', 'https://example.com'],
    ['https://example.com/owl, on sale', 'https://example.com/owl'],
  ])('%s is %s', (typed, value) => expect(read('url', typed)).toEqual({ value }));

  test.each([
    'https://example.com/my photos',
    'https://example.com/owl via shop.com',
    'https://a.example https://b.example',
  ])('%s may be more than its start, and is refused', (typed) =>
    expect(read('url', typed).error).toMatch(/^Enter (one|the) link/),
  );

  test('one that stands alone is never cut', () => {
    const words = fc.array(fc.stringMatching(/^[a-z]{1,6}$/), { minLength: 1, maxLength: 3 });
    const path = fc.array(
      words.map((some) => some.join(' ')),
      { minLength: 1, maxLength: 3 },
    );
    check(path, fc.constantFrom('', '.jpg', '?a=b'), (parts, end) => {
      const typed = `https://example.com/${parts.join('/')}${end}`;
      const { value = typed } = read('url', typed);
      expect(decodeURI(value)).toBe(typed);
    });
  });
});

describe('a map link', () => {
  const place = (path) =>
    read('location', { coordinates: `https://maps.example${path}`, label: '' });

  test.each([
    '/place/Shop/@47.9001,-122.3301,11z/data=!4m6!3m5!8m2!3d47.979!4d-122.2077',
    '/place/47.979,-122.2077/@47.9001,-122.3301,11z',
    '/search/47.979,+-122.2077',
    '/#map=17/47.979/-122.2077',
    '/?mlat=47.979&mlon=-122.2077#map=11/47.9001/-122.3301',
    '/?sll=47.9001,-122.3301&q=47.979%2C-122.2077',
  ])('%s gives the place, not the centre of the view', (path) => {
    expect(place(path).value).toEqual({ lat: 47.979, lng: -122.2077, label: '' });
  });

  test('a search for an address, which names 0,0 in place of a position, is refused', () => {
    const coordinates = 'geo:0,0?q=12+High+Street';
    expect(read('location', { coordinates, label: '' }).error).toBeDefined();
  });

  test('a route, whose centre is neither of its ends, is refused', () => {
    expect(place('/dir/Home/Shop/@47.9001,-122.3301,11z').error).toBeDefined();
  });
});
