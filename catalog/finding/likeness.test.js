import fc from 'fast-check';

import { SEED } from '@/testing/fields';

import { listOfChanges } from '../index/keyList';
import { fieldSpec } from '../template/templates';
import { figureSources } from './figureIndex';
import { doubledRows, rowsAlsoIn } from './figureMatching';
import {
  barcodeKey,
  describeDifferences,
  differencesBetween,
  haveSameKeys,
  keysOf,
  likenessOf,
} from './likeness';
import { sameFigureFinder } from './namesakes';

const isSameFigure = (one, other) => haveSameKeys(keysOf(one), keysOf(other));

const entry = ([title = '', series = '', number = '', variant = '', barcode = '']) => ({
  title,
  series,
  number,
  variant,
  barcode,
});

test.each([
  [['Batman', 'DC Heroes', '1'], ['Batman', 'Batman 1966', '1'], null],
  [['Batman', 'DC Heroes', '1'], ['Batman', 'dc-heroes', '2'], null],
  [['Batman', 'DC Heroes', '1'], ['Robin', 'DC Heroes', '1'], null],
  [['Batman', 'DC Heroes', '1'], ['BATMAN™'], []],
  [['Spider-Man'], ['Spiderman', 'Marvel', '3'], []],
  [['Lilo & Stitch'], ['Lilo and Stitch'], []],
  [['The Joker'], ['Joker'], []],
  [['Gandalf the White', 'Rings', '845'], ['Gandalf White', 'Rings', '#0845'], []],
  [['Gandalf the White', 'Rings'], ['Gandalf', 'Rings'], null],
  [['Batman (Chase)', 'DC', '1'], ['Batman', 'DC', '1'], ['name']],
  [['Loki', 'Disney'], ['Loki', 'Disney+'], null],
  [['Wave 1.10'], ['Wave 110'], null],
  [['???'], ['???'], []],
  [[], [], null],
  [['Batman', '', '', 'Chase'], ['Batman'], ['variant']],
  [['Batman', '', '', 'Glow, Flocked'], ['Batman', '', '', 'flocked; glow'], []],
  [['Batman', '', '', 'Target Exclusive'], ['Batman', '', '', 'Target'], []],
  [['Bat', '', '', '', '040000000006'], ['Batman', '', '', '', '40000000006'], []],
  [['Bat', '', '', 'Chase', '040000000006'], ['', '', '', '', '040000000006'], ['variant']],
  [['Bat', '', '', '', '040000000006'], ['Bat', '', '', '', '040000000013'], ['barcode']],
  [['Bat', '', '', '', '8.89698E+11'], ['Owl', '', '', '', '8.89698E+11'], null],
])('between %j and %j differ: %j', (one, other, differences) => {
  expect(differencesBetween(entry(one), entry(other))).toEqual(differences);
  expect(differencesBetween(entry(other), entry(one))).toEqual(differences);
  expect(isSameFigure(entry(one), entry(other))).toBe(differences?.length === 0);
});

test('a barcode is one code in all its forms, and a placeholder is none', () => {
  const forms = ['040000000006', '0040000000006', '40000000006', "'0 40000-00000 6"];
  expect(new Set(forms.map(barcodeKey))).toEqual(new Set(['40000000006']));
  expect(['000000000000', 'N/A', ''].map(barcodeKey)).toEqual(['', '', '']);
});

const withIds = (specs) => specs.map((spec) => ({ ...spec, id: spec.name }));

test('a variant is the same whichever kind of field holds it', () => {
  const fields = withIds([
    fieldSpec('Chase', 'checkbox', { role: 'variant' }),
    fieldSpec('Glow', 'text', { role: 'variant' }),
    fieldSpec('Variant', 'choices', { role: 'variant' }),
  ]);
  const variantOf = (values) => keysOf(likenessOf(values, fields)).variant;
  expect(variantOf({ Chase: true, Glow: 'Yes' })).toBe(variantOf({ Variant: ['Glow', 'Chase'] }));
  expect(variantOf({ Glow: 'No', Variant: ['Common'] })).toBe('');
  expect(describeDifferences(['variant'], likenessOf({ Chase: true }, fields))).toBe(
    'Other variant: Chase',
  );
});

test('matching many against many finds what comparing every pair finds', () => {
  const parts = { title: 'title', series: 'series', number: 'boxNumber' };
  const fields = withIds(
    Object.entries({ ...parts, variant: 'variant', barcode: 'barcode' }).map(([name, role]) =>
      fieldSpec(name, 'text', { role }),
    ),
  );
  const entries = fc.array(
    fc
      .tuple(
        fc.constantFrom('', 'Bat', 'bat', 'Bat 2'),
        fc.constantFrom('', 'DC', 'Marvel'),
        fc.constantFrom('', '1', '01', '2'),
        fc.constantFrom('', '', 'Chase'),
        fc.constantFrom('', '', '11', '011', '12'),
      )
      .map(entry),
    { maxLength: 60, size: 'max' },
  );
  const listsOf = (all) =>
    figureSources(fields).map((source) => {
      const changes = new Map();
      all.forEach((values, at) => {
        const value = source.valueIn({ values });
        for (const key of value ? source.entriesOf(value).keys : [])
          changes.set(key, [...(changes.get(key) ?? []), at + 1]);
      });
      return listOfChanges(changes);
    });
  const rowsWhere = (all, test) => new Set(all.flatMap((one, at) => (test(one) ? at + 1 : [])));

  fc.assert(
    fc.property(entries, entries, (mine, theirs) => {
      const [myLists, theirLists] = [listsOf(mine), listsOf(theirs)];
      const isAmong = (all) => (one) =>
        all.some((other) => other !== one && isSameFigure(one, other));
      expect(new Set(myLists.flatMap(doubledRows))).toEqual(rowsWhere(mine, isAmong(mine)));
      expect(new Set(myLists.flatMap((list, at) => rowsAlsoIn(list, theirLists[at])))).toEqual(
        rowsWhere(mine, isAmong(theirs)),
      );
      const find = sameFigureFinder(theirs.map((one, at) => ({ keys: keysOf(one), row: at + 1 })));
      for (const one of mine.slice(0, 5)) {
        expect(new Set(find(keysOf(one)).map(({ row }) => row))).toEqual(
          rowsWhere(theirs, (other) => isSameFigure(one, other)),
        );
      }
    }),
    { seed: SEED, numRuns: 25 },
  );
});
