import { range } from 'es-toolkit';
import fc from 'fast-check';

import { listOfRows } from '@/testing/keyLists';

import { listOfChanges, withChanges } from './keyList';

const ROWS = 600;

test.each([500, 6, 1])(
  'few changes or many to %i keys give the list that the rows’ new keys would',
  (keys) => {
    const key = fc.option(fc.integer({ min: -5, max: keys + 5 }), { nil: undefined });
    const moves = fc.uniqueArray(fc.tuple(fc.integer({ min: 1, max: ROWS + 20 }), key), {
      selector: ([row]) => row,
      maxLength: 12,
    });
    fc.assert(
      fc.property(moves, (moved) => {
        const keyByRow = new Map(range(1, ROWS).map((row) => [row, (row * 7) % keys]));
        const before = listOfRows(keyByRow);
        const changes = new Map();
        const note = (key, row) =>
          key !== undefined && changes.set(key, [...(changes.get(key) ?? []), row]);
        for (const [row, key] of moved.filter(([row, key]) => key !== keyByRow.get(row))) {
          note(keyByRow.get(row), -row);
          note(key, row);
          if (key === undefined) keyByRow.delete(row);
          else keyByRow.set(row, key);
        }
        expect(withChanges(before, listOfChanges(changes))).toEqual(listOfRows(keyByRow));
      }),
      { seed: 5, numRuns: 200 },
    );
  },
);

test('a row that loses a key and gains it again in one round keeps it', () => {
  const list = listOfRows(range(1, ROWS).map((row) => [row, 'same']));
  expect(withChanges(list, listOfChanges(new Map([['same', [-9, 9]]])))).toEqual(list);
});

test('a vast list takes more changes than a call could have arguments', () => {
  const [held, added] = [6_400_000, 100_000];
  const list = { keys: ['box'], sizes: [held], rows: range(1, held + 1) };
  const changes = listOfChanges(new Map([['mint', range(1, added + 1)]]));
  const { sizes, rows } = withChanges(list, changes);
  expect([sizes, rows.length]).toEqual([[held, added], held + added]);
});
