import fc from 'fast-check';

import { SEED } from '@/testing/fields';

import { chosenLevels, recentSortsOf, sortName, sortedBy, withFieldAt } from './sortChoices';
import { sortablesOf } from './sorting';
import { FIGURE_DEFAULT, fieldSpec } from '../template/templates';
import { DEFAULT_VIEW } from './views';

const FIELDS = [...FIGURE_DEFAULT, fieldSpec('Stored in', 'text')].map((spec) => ({
  ...spec,
  id: spec.name,
}));
const SORTABLES = sortablesOf(FIELDS);

function picked(view, at, name) {
  const sortable = SORTABLES.find((candidate) => candidate.name === name);
  const sort = withFieldAt(chosenLevels(FIELDS, view.sort), at, sortable, FIELDS);
  return { ...view, ...sortedBy(sort, view, FIELDS) };
}

const after = (picks) => picks.reduce((view, [at, name]) => picked(view, at, name), DEFAULT_VIEW);

test.each([
  [[[0, 'Series']], 'Series, Number'],
  [
    [
      [0, 'Series'],
      [0, 'Condition'],
    ],
    'Condition',
  ],
  [
    [
      [0, 'Series'],
      [2, 'Number'],
    ],
    'Series, Number',
  ],
  [
    [
      [0, 'Series'],
      [1, 'Name'],
      [0, 'Condition'],
    ],
    'Condition, Name',
  ],
  [
    [
      [0, 'Stored in'],
      [1, 'Series'],
    ],
    'Stored in, Series, Number',
  ],
  [
    [
      [0, 'Stored in'],
      [1, 'Condition'],
      [2, 'Series'],
    ],
    'Stored in, Condition, Series',
  ],
  [
    [
      [0, 'Stored in'],
      [1, 'Name'],
      [0, 'Name'],
    ],
    'Name',
  ],
])('picking %j sorts by %s', (picks, name) => {
  expect(sortName(chosenLevels(FIELDS, after(picks).sort))).toBe(name);
});

test('after any picks the field is among at most three levels, and the last four other sorts are kept', () => {
  const pick = fc.tuple(fc.nat(2), fc.constantFrom(...SORTABLES.map(({ name }) => name)));
  fc.assert(
    fc.property(fc.array(pick, { minLength: 1 }), (picks) => {
      const used = ['Date added'];
      let view = DEFAULT_VIEW;
      for (const [at, name] of picks) {
        view = picked(view, at, name);
        const names = chosenLevels(FIELDS, view.sort).map((level) => level.name);
        expect(names).toContain(name);
        expect(view.sort).toHaveLength(Math.min(3, new Set(names).size));
        used.unshift(names.join(', '));
      }
      expect(recentSortsOf(view, FIELDS).map(sortName)).toEqual([...new Set(used)].slice(1, 5));
    }),
    { seed: SEED },
  );
});

test('a recent sort goes with its first field', () => {
  const view = after([
    [0, 'Stored in'],
    [0, 'Condition'],
    [0, 'Name'],
  ]);
  const left = FIELDS.filter(({ name }) => name !== 'Stored in');
  expect(recentSortsOf(view, left).map(sortName)).toEqual(['Condition', 'Date added']);
});
