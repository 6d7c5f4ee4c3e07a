import fc from 'fast-check';

import { SEED, aField } from '@/testing/fields';

import { plotted } from './plot';
import { restoredRecord } from './restoring';
import { ValueSums, valueSteps } from './valuePoints';
import { excerptsOf } from './wording';

const DAY = 100;
const dayOf = (instant) => String(Math.floor(instant / DAY)).padStart(4, '0');

test('an item’s steps are its value at the end of each day on which that changed', () => {
  const edit = fc.tuple(fc.integer({ min: 1, max: 2 * DAY }), fc.option(fc.nat(3)));
  fc.assert(
    fc.property(fc.option(fc.nat(3)), fc.array(edit, { minLength: 1 }), (first, edits) => {
      const atEndOf = new Map([[dayOf(0), first]]);
      let [at, held] = [0, first];
      const changes = edits.map(([wait, value]) => {
        const change = [(at += wait), held, (held = value), null];
        atEndOf.set(dayOf(at), value);
        return change;
      });
      const days = [...atEndOf].map(([day, value]) => ({ day, value }));
      const steps = valueSteps(0, changes, dayOf);
      expect(steps).toEqual(
        days.filter(({ value }, at) => value !== (days[at - 1]?.value ?? null)),
      );
      const sums = new ValueSums(2);
      sums.add(steps, 3);
      expect(sums.points.at(-1)?.value ?? 0).toBe(3 * held);
    }),
    { seed: SEED },
  );
});

test('a line of ten years stays in its box, with few strokes and both its ends', () => {
  const points = Array.from({ length: 3650 }, (_, at) => ({
    day: new Date(at * 86_400_000).toISOString().slice(0, 10),
    value: at,
  }));
  const spots = plotted(points, 300, 40);
  expect([spots[0], spots.at(-1)]).toEqual([
    { x: 0, y: 40 },
    { x: 300, y: 0 },
  ]);
  expect(spots.length).toBeLessThan(65);
});

test('long notes are shown from where they differ, without half an emoji', () => {
  const note = `${'🚀'.repeat(200)}a`;
  expect(excerptsOf(note, `${note} Dented`)).toEqual([
    `…${'🚀'.repeat(14)}a`,
    `…${'🚀'.repeat(14)}a Dented`,
  ]);
});

test('a restored record gets today’s ids, and loses what has the wrong shape', () => {
  const here = {
    itemIdOf: (id) => (id === 'item' ? 'copy' : undefined),
    fieldOf: (type) => (type === 'gone' ? undefined : aField(type, { id: `new ${type}` })),
    collectionIdOf: () => undefined,
  };
  const values = { text: ['A', null], number: ['1', 2], photos: [null, ['x']], gone: [1, 2] };
  const record = { itemId: 'item', at: 5, cause: 'move', values, movedFrom: 'shelf' };
  expect(restoredRecord(record, here)).toEqual({
    ...record,
    itemId: 'copy',
    values: { 'new text': ['A', null] },
    movedFrom: null,
  });
  for (const fault of [{ itemId: 'other' }, { at: '5' }, { at: 1e300 }, { cause: 'magic' }])
    expect(restoredRecord({ ...record, ...fault }, here)).toBeUndefined();
});
