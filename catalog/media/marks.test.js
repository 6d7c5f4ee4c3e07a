import fc from 'fast-check';

import { marksSvg, movedMarks } from './marks';
import { UNEDITED, WHOLE, pixelsOf, turnedSize } from './photoEdit';
import { touches } from './strokes';

const SIZE = { width: 4000, height: 3000 };
const ORIGINAL = { edit: UNEDITED, size: SIZE };
const stroke = (points, width = 0.01) => ({ points, width, color: '#E5484D' });
const marksOf = (...strokes) => ({ strokes, isHidden: false });
const versionOf = (edit) => ({
  edit,
  size: pixelsOf(edit.crop, turnedSize(SIZE, edit.quarterTurns)),
});

test('a mark stays on its pixel, and as thick, through a turn and a crop', () => {
  // At pixel 3000, 600, and 40 pixels thick.
  const dent = marksOf(stroke([0.75, 0.15]));
  const inPixels = (edit) => {
    const version = versionOf(edit);
    const [{ points, width }] = movedMarks(dent, ORIGINAL, version).strokes;
    return [...points, width].map((share) => Math.round(share * version.size.width));
  };
  expect(inPixels({ quarterTurns: 1, crop: WHOLE })).toEqual([2400, 3000, 40]);
  expect(inPixels({ quarterTurns: 0, crop: { ...WHOLE, left: 0.5 } })).toEqual([1000, 600, 40]);
  expect(inPixels({ quarterTurns: 3, crop: { ...WHOLE, top: 0.5 } })).toEqual([600, -1000, 40]);
});

test('marks come back to their places after any edits', () => {
  const share = (min, max) => fc.integer({ min, max }).map((percent) => percent / 100);
  const [start, end] = [share(0, 40), share(55, 100)];
  const edit = fc.record({
    quarterTurns: fc.nat(3),
    crop: fc.record({ left: start, top: start, right: end, bottom: end }),
  });
  const property = fc.property(fc.array(edit), share(0, 100), share(0, 75), (edits, x, y) => {
    const versions = [ORIGINAL, ...edits.map(versionOf), ORIGINAL];
    const [{ points, width }] = versions
      .slice(1)
      .reduce(
        (marks, to, at) => movedMarks(marks, versions[at], to),
        marksOf(stroke([x, y])),
      ).strokes;
    expect([...points, width]).toEqual([x, y, 0.01].map((wanted) => expect.closeTo(wanted, 3)));
  });
  fc.assert(property, { seed: 24 });
});

test('shown marks are drawn in the photo’s shape, and a colour stays text', () => {
  const marks = marksOf({ ...stroke([0.1, 0.2, 0.3, 0.2]), color: '"><script>' });
  const svg = marksSvg({ ...SIZE, marks });
  expect(svg).toContain('viewBox="0 0 1000 750"');
  expect(svg).toMatch(/d="M100.0 200.0Q.*L300.0 200.0.*stroke-width="10"/);
  expect(svg).not.toContain('<script');
  expect(marksSvg({ ...SIZE, marks: { ...marks, isHidden: true } })).toBeNull();
  expect(marksSvg({ ...SIZE, marks: null })).toBeNull();
});

test('an eraser meets a line that it crosses between two touches, or taps, and no other', () => {
  const line = stroke([0, 50, 100, 50], 6);
  const erasers = [
    [50, 0, 50, 100],
    [50, 58],
    [50, 70, 90, 70],
    [120, 0, 120, 100],
  ];
  expect(erasers.map((points) => touches(line, stroke(points, 18)))).toEqual([
    true,
    true,
    false,
    false,
  ]);
});
