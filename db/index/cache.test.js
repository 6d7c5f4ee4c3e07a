import { forgetIndexes, recall, remember } from './cache';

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
