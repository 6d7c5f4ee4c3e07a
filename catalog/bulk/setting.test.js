import { aField } from '@/testing/fields';

import { holdingsOf, outcomeOf, valueAfter } from './setting';

const HELD = [undefined, ['Mint'], ['Mint'], ['Loose'], ['Mint', 'Loose']];

test.each([
  [{ kind: 'set', value: ['Mint'] }, false, { changed: 3, replaced: 2, spared: 0 }],
  [{ kind: 'set', value: undefined }, false, { changed: 4, replaced: 4, spared: 0 }],
  [{ kind: 'add', options: ['Loose'] }, false, { changed: 3, replaced: 0, spared: 0 }],
  [{ kind: 'remove', options: ['Mint'] }, false, { changed: 3, replaced: 0, spared: 0 }],
  [{ kind: 'remove', options: ['Mint'] }, true, { changed: 1, replaced: 0, spared: 2 }],
])('%j, with required %s, is counted beforehand', (setting, required, outcome) => {
  expect(outcomeOf(holdingsOf(HELD), aField('choices', { required }), setting)).toEqual(outcome);
});

test('an added option takes its place in the template’s order', () => {
  const added = valueAfter(['Loose'], aField('choices'), { kind: 'add', options: ['Mint'] });
  expect(added).toEqual(['Mint', 'Loose']);
});

test('zero is a value, and a required checkbox can be unticked', () => {
  expect(valueAfter(undefined, aField('rating'), { kind: 'set', value: 0 })).toBe(0);
  const unticking = { kind: 'set', value: undefined };
  expect(valueAfter(true, aField('checkbox', { required: true }), unticking)).toBeUndefined();
});
