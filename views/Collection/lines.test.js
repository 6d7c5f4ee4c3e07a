import fc from 'fast-check';
import { range, sum } from 'es-toolkit';

import { SEED } from '@/testing/fields';

import { Lines } from './lines';
import { FINE_FROM, FINE_STEP, scrubbed, stopOf } from './scrubbing';

function sectionsOf(counts, startsBare = false) {
  let next = 0;
  return counts.map((count, at) => ({
    start: (next += count) - count,
    count,
    label: startsBare && !at ? undefined : 'ABCDEFGHIJKL'[at],
  }));
}

const allOf = (lines) => range(lines.length).map((at) => lines.at(at));

test.each([
  [[2, 1], 1, 'A 1 1 B 1'],
  [[4, 4], 3, 'A 3 1 B 3 1'],
  [[1, 1, 1, 1], 3, 'ABC 3 D 1'],
  [[1, 7], 3, 'AB 3 3 2'],
  [[4, 1, 1, 5], 3, 'A 3 BC 3 D 3 2'],
  [[2, 2], 3, 'A 2 B 2'],
])('groups of %j, %i abreast, are laid out as %s', (counts, abreast, drawn) => {
  const lines = allOf(new Lines(sectionsOf(counts), abreast));
  const draw = ({ count, headed }) => count || headed.map(({ label }) => label).join('');
  expect(lines.map(draw).join(' ')).toBe(drawn);
});

test('every item has one place, under its heading, and no short group has a line to itself', () => {
  const counts = fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1, maxLength: 12 });
  fc.assert(
    fc.property(counts, fc.boolean(), fc.integer({ min: 1, max: 6 }), (sizes, isBare, abreast) => {
      const sections = sectionsOf(sizes, isBare);
      const lines = new Lines(sections, abreast);
      const all = allOf(lines);
      const positions = range(sum(sizes));
      expect(all.flatMap(({ start, count }) => range(start, start + count))).toEqual(positions);
      expect(Math.max(...all.map(({ count }) => count))).toBeLessThanOrEqual(abreast);
      expect(all.flatMap(({ headed }) => headed)).toEqual(sections.filter(({ label }) => label));
      expect(lines.headings).toEqual(range(all.length).filter((at) => !all[at].count));
      for (const at of lines.headings) {
        const { start, count } = all[at + 1];
        for (const section of all[at].headed)
          expect(range(start, start + count)).toContain(section.start);
        const isAlone = all[at].headed[0].start === start && at + 2 < all.length;
        if (isAlone) expect(count).toBeGreaterThan(abreast / 2);
      }
      for (const position of positions) {
        const at = all.findIndex(({ start, count }) => position < start + count);
        expect(lines.lineAt(position)).toBe(all[at - 1]?.count === 0 ? at - 1 : at);
      }
    }),
    { seed: SEED, numRuns: 200 },
  );
});

test('one drag reaches any of 5,000 groups: along the edge, then slowly', () => {
  const [stops, track] = [5000, 400];
  fc.assert(
    fc.property(fc.nat(stops - 1), (wanted) => {
      const near = scrubbed(
        { place: 0, y: 0 },
        Math.round((wanted / stops) * track),
        0,
        stops,
        track,
      );
      const short = wanted + 0.5 - near.place;
      expect(Math.abs(short) * FINE_STEP).toBeLessThan(track / 2);
      const y = Math.round(near.y + short * FINE_STEP);
      expect(stopOf(scrubbed(near, y, FINE_FROM + 1, stops, track), stops)).toBe(wanted);
    }),
    { seed: SEED },
  );
});
