import { EVERYTHING, MOST_BYTES, forgetChanged, forgetIndexes, recall, remember } from './cache';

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
