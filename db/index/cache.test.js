import { range } from 'es-toolkit';
import fc from 'fast-check';

import { listOfRows } from '@/testing/keyLists';

import {
  EVERYTHING,
  MOST_BYTES,
  MOST_KEYS_FOLLOWED,
  followChanges,
  forgetChanged,
  forgetIndexes,
  recall,
  remember,
} from './cache';

const place = (collectionId, index) => ({ collectionId, index, part: 'list' });
const PLACES = [
  place('shelf', 'name'),
  place('shelf', 'notes'),
  place('shelf', undefined),
  place('attic', 'name'),
  place('attic', EVERYTHING),
];

const held = () => PLACES.flatMap((one, at) => (recall(one) ? at : []));

beforeEach(() => {
  forgetIndexes();
  for (const one of PLACES) remember(one, 'answer', MOST_BYTES / 8);
});

test('at the ceiling, what was unused for longest makes room, and no more than needs to', () => {
  recall(PLACES[0]);
  remember(place('loft', 'notes'), 'answer', MOST_BYTES / 2);
  expect(held()).toEqual([0, 2, 3, 4]);
});

test('what is larger than the ceiling is not kept, and costs nothing that is', () => {
  expect(remember(place('loft', 'notes'), 'answer', MOST_BYTES + 1)).toBe('answer');
  expect(recall(place('loft', 'notes'))).toBeUndefined();
  expect(held()).toEqual([0, 1, 2, 3, 4]);
});

test('a write outdates its indexes, its collection’s order and what draws on all collections', () => {
  forgetChanged('shelf', []);
  expect(held()).toEqual([0, 1, 2, 3]);
  forgetChanged('shelf', ['notes']);
  expect(held()).toEqual([0, 3]);
});

describe('a list after small writes', () => {
  const [NAMES] = PLACES;
  const write = (changes) => followChanges('shelf', new Map([['name', changes]]));

  test('is as if read afresh, however many writes pass between two reads', () => {
    const step = fc.record({
      row: fc.integer({ min: 296, max: 303 }),
      key: fc.option(fc.integer({ min: -1, max: 4 }), { nil: undefined }),
      isRead: fc.boolean(),
    });
    fc.assert(
      fc.property(fc.array(step, { maxLength: 40, size: 'max' }), (steps) => {
        const keyByRow = new Map(range(1, 300).map((row) => [row, row % 4]));
        remember(NAMES, listOfRows(keyByRow), 1);
        for (const { row, key, isRead } of steps) {
          const old = keyByRow.get(row);
          if (key === old) continue;
          const changes = new Map([
            [old, [-row]],
            [key, [row]],
          ]);
          changes.delete(undefined);
          write(changes);
          // The writer uses its map again.
          changes.clear();
          if (key === undefined) keyByRow.delete(row);
          else keyByRow.set(row, key);
          if (isRead) expect(recall(NAMES)).toEqual(listOfRows(keyByRow));
        }
        expect(recall(NAMES)).toEqual(listOfRows(keyByRow));
        expect(recall(NAMES)).toBe(recall(NAMES));
      }),
      { seed: 8, numRuns: 60 },
    );
  });

  test('costs the write nothing until it is read', () => {
    const get = jest.fn(Reflect.get);
    remember(NAMES, new Proxy(listOfRows([[1, 'ant']]), { get }), 1);
    write(new Map([['bee', [2]]]));
    expect(get).not.toHaveBeenCalled();
    expect(recall(NAMES).keys).toEqual(['ant', 'bee']);
  });

  test('is dropped once too many of its keys wait', () => {
    const addAll = (count) => {
      remember(NAMES, listOfRows([]), 1);
      for (const row of range(1, count + 1)) write(new Map([[row, [row]]]));
      return recall(NAMES);
    };
    expect(addAll(MOST_KEYS_FOLLOWED).rows).toHaveLength(MOST_KEYS_FOLLOWED);
    expect(addAll(MOST_KEYS_FOLLOWED + 1)).toBeUndefined();
  });
});
