import { LIMITS } from '@/constants/limits';
import { ENGLISH, GERMAN, aField } from '@/testing/fields';

import { readFieldForm, toFieldForm } from './fieldForm';

function submit(type, changes, locale = ENGLISH) {
  const before = aField(type);
  const form = { ...toFieldForm(before, locale), ...changes };
  return readFieldForm(form, { before, otherNames: ['Series'], locale });
}

const added = (...texts) => texts.map((text, index) => ({ key: `new ${index}`, text }));
const numbered = (count) => added(...Array.from({ length: count }, (_, index) => `#${index}`));

test.each([
  ['text', { name: '  ' }, 'name', /Enter a name/],
  ['text', { name: 'x'.repeat(61) }, 'name', /at most 60 characters. This has 61/],
  ['text', { name: ' series' }, 'name', /already a field called “series”/],
  ['choices', { options: added('Mint', 'mint ') }, 'options', /“mint” is already an option/],
  ['choices', { options: added('x'.repeat(101)) }, 'options', /at most 100 characters/],
  ['choices', { options: numbered(LIMITS.options + 1) }, 'options', /up to 200 options/],
  ['slider', { min: '' }, 'range', /Enter a number/],
  ['slider', { min: '1' }, 'range', /maximum must be above/],
  ['slider', { step: '0' }, 'range', /step must be above 0/],
  ['slider', { step: '3' }, 'range', /fit within the range/],
  ['slider', { step: '0.00001' }, 'range', /up to 100,000 steps/],
  ['slider', { max: '2000000000' }, 'range', /up to 1,000,000,000/],
  ['number', { decimals: '7' }, 'decimals', /from 0 to 6/],
  ['number', { decimals: '1.5' }, 'decimals', /from 0 to 6/],
])('%s settings are refused: %#', (type, changes, part, refusal) => {
  expect(submit(type, changes).errors[part]).toMatch(refusal);
});

test('the largest allowed field is accepted', () => {
  const { edit, errors } = submit('choices', {
    name: '🚀'.repeat(LIMITS.nameLength),
    options: numbered(LIMITS.options),
  });
  expect(errors).toEqual({});
  expect(edit.spec.options).toHaveLength(LIMITS.options);
});

test('an untouched range survives a decimal comma', () => {
  expect(submit('slider', {}, GERMAN).edit.spec).toMatchObject({ min: -1, max: 1, step: 0.1 });
});

test('a type with nothing to search is never searchable', () => {
  expect(submit('photos', { searchable: true }).edit.spec.searchable).toBe(false);
});

describe('options are followed by their row', () => {
  const renamesAfter = (options) => Object.fromEntries(submit('choices', { options }).edit.renames);

  test('a renamed option may take the name of a removed one', () => {
    expect(renamesAfter([{ key: '1', text: 'Mint' }])).toMatchObject({
      Mint: '',
      'Near mint': 'Mint',
    });
  });

  test('removing an option and typing it again is no change', () => {
    expect(renamesAfter(added('Mint'))).not.toHaveProperty('Mint');
  });
});
