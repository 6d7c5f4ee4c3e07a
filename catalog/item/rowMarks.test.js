import fc from 'fast-check';

import { SEED } from '@/testing/fields';

import { NO_ROWS, areAllMarked, isMarked, markedRows, withRowsMarked } from './rowMarks';

test('marks behave as a set of row numbers', () => {
  const seqs = fc.uniqueArray(fc.integer({ min: 1, max: 20 }), { maxLength: 8 });
  fc.assert(
    fc.property(fc.array(fc.tuple(seqs, fc.boolean())), seqs, (steps, asked) => {
      const set = new Set();
      let rows = NO_ROWS;
      for (const [some, isOn] of steps) {
        rows = withRowsMarked(rows, Int32Array.from(some), isOn);
        for (const seq of some) set[isOn ? 'add' : 'delete'](seq);
      }
      expect(markedRows(rows)).toEqual([...set].sort((one, other) => one - other));
      expect(rows.count).toBe(set.size);
      expect(asked.map((seq) => isMarked(rows, seq))).toEqual(asked.map((seq) => set.has(seq)));
      expect(areAllMarked(rows, asked)).toBe(
        asked.length > 0 && asked.every((seq) => set.has(seq)),
      );
    }),
    { seed: SEED },
  );
});
