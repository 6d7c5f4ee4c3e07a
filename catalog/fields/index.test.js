import fc from 'fast-check';

import { LIMITS } from '@/constants/limits';
import { valueOf } from '@/testing/arbitraries';
import { setClock, setTimeZone } from '@/testing/clock';
import { ENGLISH, GERMAN, SEED, aField } from '@/testing/fields';

import { FIELD_TYPES, displayValue, inputFor, readInput, rulesOf } from '.';
import { dialled } from './phone';
import { lastStep, valueAtStep } from './slider';

const read = (type, input, settings) => readInput(aField(type, settings), input, ENGLISH);
const rows = (texts) => texts.map((text, index) => ({ key: String(index), text }));
const at = (coordinates, label = '') => ({ coordinates, label });

test('there are twenty types', () => {
  expect(FIELD_TYPES).toHaveLength(20);
});

test.each(FIELD_TYPES)('a blank %s is empty, and an error where it is required', (type) => {
  const { blank } = rulesOf({ type });
  expect(read(type, blank)).toEqual({ value: undefined });
  expect(read(type, blank, { required: true })).toEqual(
    type === 'checkbox' ? { value: undefined } : { error: `${type} is required.` },
  );
});

test.each(FIELD_TYPES.filter((type) => !rulesOf({ type }).mediaKind))(
  'a stored %s passes through the editor unchanged',
  (type) => {
    const field = aField(type);
    fc.assert(
      fc.property(valueOf(field), fc.constantFrom(ENGLISH, GERMAN), (value, locale) => {
        expect(readInput(field, inputFor(field, value, locale), locale)).toEqual({ value });
        expect(rulesOf(field).isValue(value)).toBe(true);
      }),
      { seed: SEED },
    );
  },
);

test.each([
  ['text', '  Space  Ranger 👩‍🚀 ', 'Space  Ranger 👩‍🚀'],
  ['text', 'half \ud83d an emoji\0', 'half  an emoji'],
  ['text', ' \t\u00a0', undefined],
  ['notes', '\nOne\n\nTwo\n', 'One\n\nTwo'],
  ['number', '0', 0],
  ['rating', 0, 0],
  ['choices', ['Loose', 'Gone', 'Mint'], ['Mint', 'Loose']],
  ['url', 'example.com/pop', 'https://example.com/pop'],
  ['url', 'example.com:8080', 'https://example.com:8080'],
  ['url', ' http://bücher.example/a?b=c#d ', 'http://bücher.example/a?b=c#d'],
  ['url', 'Deal: Space Ranger https://example.com/d/2Io', 'https://example.com/d/2Io'],
  ['url', 'Look (https://example.com/a). Nice!', 'https://example.com/a'],
  ['url', 'See https://example.com/Rex_(toy), too', 'https://example.com/Rex_(toy)'],
  ['url', '<www.example.com>', 'https://www.example.com'],
  ['url', '192.168.1.20/pops', 'https://192.168.1.20/pops'],
  ['email', 'Sam <sam@example.com>', 'sam@example.com'],
  ['email', 'mailto:sam@example.com', 'sam@example.com'],
  ['email', 'MAILTO:sam%2Bpop@example.com?subject=Hi', 'sam+pop@example.com'],
  ['phone', '555.123.4567', '555 123 4567'],
  ['phone', '+49 30/123456', '+49 30 123456'],
  ['phone', 'tel:+15551234567', '+15551234567'],
  ['number', '12,-', 12],
  ['number', '1.234,– €', 1234],
  ['number', '120:-', 120],
  ['number', '120 SEK', 120],
  ['number', 'US $12.99', 12.99],
  ['color', 'f80', '#FF8800'],
  ['color', '#aBcDeF', '#ABCDEF'],
  ['email', 'o.hara+pop@example.co.uk', 'o.hara+pop@example.co.uk'],
  ['phone', '\u202a+1 (425) 555\u20110100\u202c', '+1 (425) 555-0100'],
  ['phone', '123456', '123456'],
  ['phone', '1'.repeat(20), '1'.repeat(20)],
  ['date', '2024-02-29', '2024-02-29'],
  ['time', '00:00', '00:00'],
  ['list', rows([' ', ' Stand ', '']), ['Stand']],
  ['list', rows([' ']), undefined],
  ['location', at('48,85 2,35', ' Paris '), { lat: 48.85, lng: 2.35, label: 'Paris' }],
  ['location', at('33.9° S, 70.7° W'), { lat: -33.9, lng: -70.7, label: '' }],
  ['location', at('0, 0'), { lat: 0, lng: 0, label: '' }],
])('%s reads %j', (type, input, value) => {
  expect(read(type, input)).toEqual({ value });
});

test.each([
  ['url', ['javascript:alert(1)', 'ftp://example.com', 'mailto:a@example.com', 'pop', 'a b.com']],
  ['url', ['19.99', 'https://19.99', 'javascript:https://example.com a']],
  ['email', ['a..b@example.com', '.a@example.com', 'A <a@example.com>, B <b@example.com>']],
  ['number', ['12 cats', '027a', '12-']],
  ['location', [at(`40°61'N 79°W`), at('40.5° 26 N 79° W'), at('40 26 79 58'), at('geo:1')]],
  ['color', ['#ff', '#ff88', 'orange', '#gggggg']],
  ['email', ['abc', 'a@b', 'a b@example.com', 'a@@example.com']],
  ['phone', ['12345', '1'.repeat(21), '555 0100 ext 2']],
  ['date', ['2023-02-29', '2024-13-01', '0024-01-02', '2024-1-2']],
  ['time', ['24:00', '9:5', '12:60']],
  ['slider', ['-1.1', '2', 'x']],
  ['location', [at('91, 0'), at('0, 181'), at('48,85'), at('', 'Only a label')]],
])('%s says what it expects', (type, inputs) => {
  for (const input of inputs) {
    expect({ input, ...read(type, input) }).toEqual({
      input,
      error: expect.stringMatching(/^Enter /),
    });
  }
});

test.each([
  `40°26'46.3"N 79°58'56.0"W`,
  '40° 26′ 46.3″ N, 79° 58′ 56″ W',
  `40°26'46.3", -79°58'56"`,
  'N 40° 26.767 W 79° 58.933',
  'n40.446 w79.982',
  'geo:40.446,-79.982',
  'geo:40.446,-79.982,250;u=35',
  'geo:0,0?q=40.446,-79.982(Fair)',
  'https://maps.example.com/place/Fair/@40.446,-79.982,17z',
])('the position %s is read', (typed) => {
  const near = (degrees) => expect.closeTo(degrees, 3);
  expect(read('location', at(typed)).value).toEqual({
    lat: near(40.446),
    lng: near(-79.982),
    label: '',
  });
});

test.each([
  ['+44 (0)20 7946 0000', '+442079460000'],
  ['0049 (0) 30 123456', '004930123456'],
  ['(0)20 7946 0000', '02079460000'],
])('%s is dialled as %s', (value, number) => {
  expect(dialled(value)).toBe(number);
});

test('a choose-one field refuses two', () => {
  expect(read('choices', ['Mint', 'Loose'], { chooseOne: true }).error).toBe('Choose one option.');
});

test.each([
  ['rating', 2.5, false],
  ['url', 'javascript:alert(1)', false],
  ['url', `https://19.99/${'a'.repeat(LIMITS.textLength)}`, true],
  ['email', 'a..b@example.com', true],
])('a stored %s is judged by its shape alone: %#', (type, value, isValue) => {
  expect(rulesOf({ type }).isValue(value)).toBe(isValue);
});

describe('exported text', () => {
  const readBack = (field, value) =>
    rulesOf(field).readExported(rulesOf(field).exportText(value, field), field);
  // The text has no room for a place's label, nor for a stopwatch that runs.
  const AS_EXPORTED = {
    location: (place) => ({ ...place, label: '' }),
    stopwatch: ({ elapsedMs }) => ({ elapsedMs: elapsedMs + 3_599_000, runningSince: null }),
  };

  test.each(FIELD_TYPES.filter((type) => !rulesOf({ type }).mediaKind))(
    'of a %s reads back as its value',
    (type) => {
      const field = aField(type);
      expect(rulesOf(field).readExported(' ', field)).toEqual({ value: undefined });
      fc.assert(
        fc.property(valueOf(field).map(AS_EXPORTED[type] ?? ((value) => value)), (value) => {
          expect(readBack(field, value)).toEqual({ value });
        }),
        { seed: SEED },
      );
    },
  );

  test('keeps options whole that hold a semicolon', () => {
    const field = aField('choices', { options: ['Worn; sunned', 'Worn', 'A;B'] });
    fc.assert(
      fc.property(
        valueOf(field),
        (value) => void expect(readBack(field, value)).toEqual({ value }),
      ),
      { seed: SEED },
    );
  });

  test.each([
    ['choices', 'mint;Gone', '“Gone” is not an option of choices.'],
    ['rating', '2.5', 'Enter a whole number of stars from 0 to 5.'],
    ['checkbox', 'maybe', 'Enter Yes or No.'],
    ['stopwatch', '1:99', 'Enter hours, minutes and seconds, like 0:12:40.'],
  ])('that is no %s is refused', (type, text, error) => {
    expect(rulesOf({ type }).readExported(text, aField(type))).toEqual({ error });
  });
});

describe('limits', () => {
  const filled = (count) => Array.from({ length: count }, (_, index) => `entry ${index}`);

  test.each([
    ['text', LIMITS.textLength, (count) => '🚀'.repeat(count), /2,000 characters. This has 1 too/],
    ['url', LIMITS.textLength - 8, (count) => 'a.org/'.padEnd(count, 'a'), /This has 1 too/],
    ['notes', LIMITS.notesLength, (count) => 'a'.repeat(count), /at most 50,000 characters/],
    ['list', LIMITS.listRows, (count) => rows(filled(count)), /up to 500 rows/],
    ['list', LIMITS.textLength, (count) => rows(['a', 'b'.repeat(count)]), /^Row 2: Use at most/],
    ['location', LIMITS.textLength, (count) => at('1, 1', 'a'.repeat(count)), /at most 2,000/],
    ['photos', LIMITS.mediaPerField, filled, /up to 30 files/],
  ])('%s takes %d and refuses one more', (type, limit, inputOfSize, refusal) => {
    expect(read(type, inputOfSize(limit)).error).toBeUndefined();
    expect(read(type, inputOfSize(limit + 1)).error).toMatch(refusal);
  });
});

describe('a slider', () => {
  test.each([
    [{ min: 0, max: 10, step: 2 }, '3', 4],
    [{ min: 0, max: 1, step: 0.1 }, '0.3', 0.3],
    [{ min: 1, max: 10, step: 2 }, '3.9', 3],
    [{ min: 1, max: 10, step: 2 }, '10', 9],
  ])('of %j snaps %s to %d', (range, typed, value) => {
    expect(read('slider', typed, range)).toEqual({ value });
  });

  test('has exact steps, counted from its minimum', () => {
    const hundredths = (min, max) => fc.integer({ min, max });
    fc.assert(
      fc.property(hundredths(-999, 999), hundredths(1, 99), fc.nat(200), (from, by, steps) => {
        const range = { min: from / 100, step: by / 100, max: (from + by * 200) / 100 };
        const value = (from + by * steps) / 100;
        expect(lastStep(range)).toBe(200);
        expect(valueAtStep(steps, range)).toBe(value);
        expect(read('slider', String(value), range)).toEqual({ value });
      }),
      { seed: SEED },
    );
  });
});

test.each(['Pacific/Honolulu', 'Pacific/Kiritimati'])('%s shifts no date or time', (zone) => {
  setTimeZone(zone);
  expect(new Date().getTimezoneOffset()).toBe(zone.endsWith('Honolulu') ? 600 : -840);
  expect(displayValue(aField('date'), '2024-01-02', ENGLISH)).toBe('Jan 2, 2024');
  expect(displayValue(aField('time'), '23:30', GERMAN)).toBe('23:30');
});

test('a running stopwatch counts from when it started, and never backwards', () => {
  const running = { elapsedMs: 5000, runningSince: '2024-01-02T10:00:00.000Z' };
  setClock('2024-01-03T12:00:00Z');
  expect(displayValue(aField('stopwatch'), running, ENGLISH)).toBe('26:00:05, running');
  setClock('2024-01-01T00:00:00Z');
  expect(displayValue(aField('stopwatch'), running, ENGLISH)).toBe('0:05, running');
});
