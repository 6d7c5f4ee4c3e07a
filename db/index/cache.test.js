import { EXTENT, MEMBERS, forgetIndexes, recall, remember } from './cache';
import { readExtent, readMemberRuns } from './read';

const LONG_NOTES = 2_000_000;
const ANSWERS = [
  ['shelf', 'words:name', 100],
  ['shelf', 'words:notes', LONG_NOTES],
  ['attic', 'words:notes', LONG_NOTES],
  ['attic', 'words:name', 100],
];

const held = () => ANSWERS.filter(([collection, name]) => recall(collection, name));

beforeEach(() => {
  jest.useFakeTimers();
  forgetIndexes();
  for (const [collection, name, rows] of ANSWERS) remember(collection, name, 'index', rows);
});
afterEach(() => jest.useRealTimers());

test('all that one search read is there for the next keystroke, however large', () => {
  expect(held()).toEqual(ANSWERS);
});

test('once idle, the indexes unused for longest make room, and no more of them than need to', () => {
  jest.advanceTimersByTime(10 * 60_000);
  recall('shelf', 'words:name');
  remember('wishlist', 'words:name', 'index', 100);
  expect(held()).toEqual([ANSWERS[0], ANSWERS[2], ANSWERS[3]]);
});

test.each([
  [EXTENT, readExtent],
  [MEMBERS, readMemberRuns],
])('after a pause, reading the %s that is kept drops no words', async (name, read) => {
  remember('shelf', name, [1, 1], 0);
  jest.advanceTimersByTime(10 * 60_000);
  expect(await read(null, 'shelf')).toEqual([1, 1]);
  expect(held()).toEqual(ANSWERS);
});
