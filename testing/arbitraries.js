// Random values for each field type, from small ranges so that ties are common.
import fc from 'fast-check';

import { inputFor, rulesOf } from '@/catalog/fields';

import { ENGLISH, SEED } from './fields';

const between = (min, max) => fc.integer({ min, max });
const twoDigits = (min, max) => between(min, max).map((part) => String(part).padStart(2, '0'));
const joined = (separator, ...parts) => fc.tuple(...parts).map((all) => all.join(separator));

export const word = fc.oneof(
  fc.constantFrom('wave', 'Wave', 'Émile', 'emile', 'apple', 'Zed', 'über', 'SE', 'яблоко', '日本'),
  fc.constantFrom('2', '10', '02', '027a', '27', '12345678901', 'a9', 'a10'),
);
const lead = fc.oneof(
  { arbitrary: fc.constant(''), weight: 3 },
  fc.constantFrom('The ', 'a ', 'A-', '"', '¡'),
);
const gap = fc.constantFrom(' ', ' ', '. ', '-', ': ');
const end = fc.constantFrom('', '', '', '', '+');
const phrase = fc
  .tuple(lead, fc.array(word, { minLength: 1, maxLength: 3 }), gap, end)
  .map(([start, words, between, last]) => start + words.join(between) + last);
const handle = joined('', fc.constantFrom('a', 'B', 'ab'), fc.constantFrom(1, 2, 10));
const channel = fc.constantFrom('00', '33', '80', 'FF');
const fileCount = () => between(1, 2);

const VALUES = {
  text: () => phrase,
  notes: () => fc.oneof(phrase, joined('\n', phrase, phrase)),
  number: ({ decimals }) =>
    fc.oneof(between(-3, 3), between(-1e9, 1e9)).map((units) => units / 10 ** decimals),
  choices: ({ options }) => fc.subarray(options, { minLength: 1 }),
  checkbox: () => fc.constant(true),
  date: () => joined('-', between(1999, 2001), twoDigits(9, 10), twoDigits(9, 11)),
  time: () => joined(':', twoDigits(0, 23), fc.constantFrom('00', '59')),
  rating: () => between(0, 5),
  slider: ({ min, max, step }) =>
    between(0, Math.floor((max - min) / step)).map((n) => Number((min + n * step).toFixed(6)) || 0),
  photos: fileCount,
  videos: fileCount,
  audio: fileCount,
  sketch: fileCount,
  location: () =>
    fc.record(
      {
        lat: fc.constantFrom(-90, -9.5, -0.001, 0, 9.5, 51.5, 90),
        lng: between(-180, 180),
        label: fc.oneof(fc.constant(''), phrase),
      },
      { noNullPrototype: true },
    ),
  url: () =>
    joined('', fc.constantFrom('http://', 'https://', 'https://www.'), handle, fc.constant('.org')),
  phone: () => joined('', fc.constantFrom('', '+', '(0) '), between(9, 11), fc.constant('-55 500')),
  email: () => handle.map((name) => `${name}@example.com`),
  color: () => joined('', fc.constant('#'), channel, channel, channel),
  stopwatch: () =>
    fc.oneof(
      between(1, 5).map((seconds) => ({ elapsedMs: seconds * 1000, runningSince: null })),
      fc.tuple(between(0, 3), between(0, 3)).map(([banked, ago]) => ({
        elapsedMs: banked * 1000,
        runningSince: new Date(Date.now() - ago * 1000).toISOString(),
      })),
    ),
  list: () => fc.array(phrase, { minLength: 1, maxLength: 3 }),
};

/** What the field stores. For a media field, the number of files. */
export const valueOf = (field) => VALUES[field.type](field);

export const valueOrEmpty = (field) => fc.option(valueOf(field), { nil: undefined, freq: 3 });

export function inputOf(field, value) {
  return rulesOf(field).mediaKind ? (value ?? 0) : inputFor(field, value, ENGLISH);
}

/** For tests whose next choice depends on what has happened so far. */
export function seededDraw(seed = SEED) {
  let count = 0;
  const draw = (arbitrary) =>
    fc.sample(arbitrary, { seed: seed + 7919 * count++, numRuns: 1, unbiased: true })[0];
  draw.oneOf = (list) => list[draw(between(0, list.length - 1))];
  return draw;
}
