import fc from 'fast-check';

import { dragged, gripAt, squared } from './cropFrame';
import { UNEDITED, WHOLE, isSameEdit, pixelsOf, turned, turnedSize } from './photoEdit';

const SIZE = { width: 400, height: 200 };
const SEEDED = { seed: 13, numRuns: 300 };

const side = fc.integer({ min: 20, max: 900 });
const sizes = fc.record({ width: side, height: side });
const held = fc.constantFrom(-1, 0, 1);
const distance = fc.integer({ min: -1000, max: 1000 });
const drags = fc.array(
  fc.tuple(fc.record({ x: held, y: held }), fc.record({ x: distance, y: distance })),
  { maxLength: 6 },
);
const after = (moves, size, isSquare) =>
  moves.reduce(
    (crop, [grip, by]) => dragged(crop, grip, by, size, isSquare),
    isSquare ? squared(WHOLE, size) : WHOLE,
  );

test.each([
  ['a corner, from outside', { x: -20, y: -20 }, { x: -1, y: -1 }],
  ['an edge', { x: 390, y: 100 }, { x: 1, y: 0 }],
  ['the middle', { x: 200, y: 100 }, { x: 0, y: 0 }],
])('a finger takes %s', (_, point, grip) => {
  expect(gripAt(point, WHOLE, SIZE, 32)).toEqual(grip);
});

test('a corner moves its two edges, and the middle stops at the picture’s edge', () => {
  const smaller = dragged(WHOLE, { x: -1, y: 1 }, { x: 100, y: -100 }, SIZE, false);
  expect(smaller).toEqual({ left: 0.25, top: 0, right: 1, bottom: 0.5 });
  expect(dragged(smaller, { x: 0, y: 0 }, { x: -900, y: 50 }, SIZE, false)).toEqual({
    left: 0,
    top: 0.25,
    right: 0.75,
    bottom: 0.75,
  });
});

test('no drag takes the frame outside the picture, closes it, or makes a square oblong', () => {
  const property = fc.property(sizes, drags, fc.boolean(), (size, moves, isSquare) => {
    const { originX, originY, width, height } = pixelsOf(after(moves, size, isSquare), size);
    expect(Math.min(originX, originY)).toBeGreaterThanOrEqual(0);
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(3);
    expect(originX + width).toBeLessThanOrEqual(size.width);
    expect(originY + height).toBeLessThanOrEqual(size.height);
    if (isSquare) expect(Math.abs(width - height)).toBeLessThanOrEqual(1);
  });
  fc.assert(property, SEEDED);
});

test('a turn takes the top left quarter to the top right', () => {
  const { crop } = turned({ ...UNEDITED, crop: { ...WHOLE, right: 0.5, bottom: 0.5 } });
  expect(pixelsOf(crop, turnedSize(SIZE, 1))).toEqual({
    originX: 100,
    originY: 0,
    width: 100,
    height: 200,
  });
});

test('four turns, and no fewer, give back the same edit', () => {
  const property = fc.property(sizes, drags, (size, moves) => {
    const start = { ...UNEDITED, crop: after(moves, size, false) };
    let edit = start;
    const sameAfterEach = [1, 2, 3, 4].map(() => isSameEdit((edit = turned(edit)), start));
    expect(sameAfterEach).toEqual([false, false, false, true]);
  });
  fc.assert(property, SEEDED);
});
