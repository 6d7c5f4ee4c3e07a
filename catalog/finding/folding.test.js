import fc from 'fast-check';

import { SEED } from '@/testing/fields';

import { fold, withDigitsByValue } from './folding';

test.each([
  ['Pokémon', 'pokemon'],
  ['Poke\u0301mon', 'pokemon'],
  ['Straße STRAẞE', 'strasse strasse'],
  ['Søren Æon Łódź Đorđe', 'soren aeon lodz dorde'],
  ['İstanbul', 'istanbul'],
  ['ＰＯＰ　５７', 'pop 57'],
  ['Batman™ ©DC', 'batman dc'],
  ['٥٧ ۵۷ ५७ ৫৭ ๕๗', '57 57 57 57 57'],
  ['O’Hara', "o'hara"],
  ['a–b—c‑d', 'a-b-c-d'],
  ['ΟΔΥΣΣΕΎΣ', 'οδυσσευσ'],
  ['ｶﾞﾝﾀﾞﾑ', 'がんだむ'],
])('%s folds to %s', (text, folded) => {
  expect(fold(text)).toBe(folded);
});

test.each([
  ['が', 'か'],
  ['й', 'и'],
  ['कि', 'क'],
  ['กิ', 'ก'],
])('%s stays another letter than %s', (marked, bare) => {
  expect(fold(marked)).not.toBe(fold(bare));
});

test('composed and decomposed text fold alike', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme' }), (text) => {
      expect(fold(text.normalize('NFD'))).toBe(fold(text.normalize('NFC')));
    }),
    { seed: SEED, numRuns: 500 },
  );
});

test('runs of digits compare by value, whatever their length and prefix', () => {
  const count = fc.bigInt({ min: 0n, max: 10n ** 30n });
  fc.assert(
    fc.property(count, count, fc.nat(500), (one, other, prefixLength) => {
      const keyOf = (digits) => withDigitsByValue(`${'x'.repeat(prefixLength)} ${digits}`);
      expect(keyOf(`00${one}`) < keyOf(other)).toBe(one < other);
    }),
    { seed: SEED },
  );
});
