import { ENGLISH } from '@/testing/fields';

import { faceOf, tintOfSeries } from './face';
import { FIGURE_DEFAULT } from '../template/templates';

const FIELDS = FIGURE_DEFAULT.map((spec) => ({ ...spec, id: spec.name }));

test.each([
  [{ Name: 'Batman', Number: 57 }, '#57'],
  [{ Name: 'Spider-Man Noir' }, 'SM'],
  [{ Name: '"Macho" émile' }, 'MÉ'],
  [{ Name: '🚀 初音ミク' }, '初'],
  [{ Name: 'Space Ranger', Number: 889698123456 }, 'SR'],
  [{}, ''],
])('%j is lettered "%s"', (values, text) => {
  expect(faceOf(values, FIELDS, ENGLISH).text).toBe(text);
});

test('a series has one tint however it is spelled, and series differ', () => {
  expect(faceOf({ Series: ' POKEMON' }, FIELDS, ENGLISH).tint).toBe(tintOfSeries('Pokémon'));
  expect(tintOfSeries('')).toBeNull();
  const series = ['Marvel', 'Star Wars', 'Disney', 'DC Heroes', 'Pokémon', 'Harry Potter'];
  expect(new Set(series.map(tintOfSeries)).size).toBeGreaterThan(3);
});
