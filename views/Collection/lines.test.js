import fc from 'fast-check';
import { chunk, range } from 'es-toolkit';

import { SEED } from '@/testing/fields';

import { Lines } from './lines';
import { FINE_FROM, FINE_STEP, scrubbed, stopOf } from './scrubbing';

const sections = fc
  .array(fc.record({ count: fc.integer({ min: 1, max: 9 }), isHeaded: fc.boolean() }), {
    minLength: 1,
  })
  .map((drawn) => {
    let next = 0;
    return drawn.map(({ count, isHeaded }) => ({
      start: (next += count) - count,
      count,
      label: isHeaded ? 'Heading' : undefined,
    }));
  });

function writtenOut(all, abreast) {
  return all.flatMap((section) => [
    ...(section.label ? [{ section, start: section.start, count: 0 }] : []),
    ...chunk(range(section.start, section.start + section.count), abreast).map((row) => ({
      section,
      start: row[0],
      count: row.length,
    })),
  ]);
}

test('lines made bit by bit are those of the list written out, and every item is found', () => {
  const abreasts = fc.integer({ min: 1, max: 4 });
  fc.assert(
    fc.property(sections, abreasts, fc.array(fc.nat(60)), (all, abreast, reaches) => {
      const [lines, expected] = [new Lines(all, abreast), writtenOut(all, abreast)];
      for (const reach of [...reaches, Infinity])
        expect(lines.slice(0, reach)).toEqual(expected.slice(0, reach));
      expect(lines).toHaveLength(expected.length);
      expect(lines.headings).toEqual(range(expected.length).filter((at) => !expected[at].count));
      for (const position of range(all.at(-1).start + all.at(-1).count)) {
        const shows = ({ start, count }) => position >= start && position < start + (count || 1);
        expect(lines.lineAt(position)).toBe(expected.findIndex(shows));
      }
    }),
    { seed: SEED, numRuns: 60 },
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
