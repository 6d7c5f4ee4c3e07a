import fc from 'fast-check';

import { drawBarcode, withCheckDigit } from '@/testing/barcodes';

import { readBarcode } from './readBarcode';

const UPC = '036000291452';
const EAN = '4006381333931';

function seeded(seed, amount) {
  let state = seed;
  return () => ((state = (state * 48271) % 2147483647) / 2147483647 - 0.5) * amount;
}

test.each([0, 90, 180, 270, 12, 100])('reads both kinds turned by %i degrees', (degrees) => {
  const read = (code) =>
    readBarcode(drawBarcode(code, { degrees, width: 240, height: 240, unit: 2 }));
  expect([read(UPC), read(EAN)]).toEqual([UPC, EAN]);
});

test('reads any code wherever it lies, faint and grainy too', () => {
  const property = fc.property(
    fc.stringMatching(/^\d{12}$/).map(withCheckDigit),
    fc.record({
      unit: fc.integer({ min: 18, max: 26 }).map((tenths) => tenths / 10),
      degrees: fc.integer({ min: -10, max: 10 }),
      middle: fc.constantFrom([0.5, 0.5], [0.45, 0.25], [0.55, 0.8]),
      ink: fc.integer({ min: 0, max: 130 }),
    }),
    fc.integer({ min: 1, max: 1e6 }),
    (code, look, seed) => {
      const picture = drawBarcode(code, {
        ...look,
        width: 320,
        height: 120,
        noise: seeded(seed, 16),
      });
      expect(readBarcode(picture)).toBe(code.replace(/^0/, ''));
    },
  );
  fc.assert(property, { seed: 27, numRuns: 40 });
});

test('gives nothing for noise, a wrong check digit, or a code that is cut off', () => {
  const pictures = [
    drawBarcode(null),
    drawBarcode(null, { paper: 128, noise: seeded(7, 255) }),
    drawBarcode('036000291453'),
    drawBarcode(UPC, { middle: [0.2, 0.5] }),
    drawBarcode(null, { width: 2, height: 2 }),
  ];
  expect(pictures.map(readBarcode)).toEqual(pictures.map(() => null));
});

test('gives neither of two codes, since the wrong box would be answered for', () => {
  const stacked = (codes) => ({
    width: 240,
    height: 240,
    rgba: Buffer.concat(
      codes.map((code) =>
        Buffer.from(drawBarcode(code, { width: 240, height: 120, unit: 2 }).rgba),
      ),
    ),
  });
  expect([stacked([UPC, UPC]), stacked([UPC, EAN])].map(readBarcode)).toEqual([UPC, null]);
});
