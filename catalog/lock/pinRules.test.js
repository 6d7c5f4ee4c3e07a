import fc from 'fast-check';

import { SEED } from '@/testing/fields';

import {
  NO_ATTEMPTS,
  afterWrongTry,
  pinError,
  shouldRelock,
  waitLeft,
  withClockChecked,
} from './pinRules';

const NOW = Date.parse('2024-01-02T10:00:00Z');
const at = (wall) => ({ wall, steady: 0 });
const afterTries = (count) =>
  Array.from({ length: count }).reduce((attempts) => afterWrongTry(attempts, at(NOW)), NO_ATTEMPTS);

test('a PIN is 4 to 6 digits', () => {
  const typed = ['123', '0000', '123456', '1234567', '12a4', '12 34', '1234\n', '١٢٣٤'];
  expect(typed.filter((pin) => !pinError(pin))).toEqual(['0000', '123456']);
});

test('every fifth wrong try doubles the wait, up to 15 minutes', () => {
  const seconds = [4, 5, 6, 10, 15, 20, 25, 30, 35, 10_000].map(
    (tries) => waitLeft(afterTries(tries), at(NOW)) / 1000,
  );
  expect(seconds).toEqual([0, 30, 0, 60, 120, 240, 480, 900, 900, 900]);
});

test('a clock set back neither skips the wait nor stretches it', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 9 }), fc.nat(1e12), (rounds, setBackMs) => {
      const attempts = afterTries(rounds * 5);
      const now = at(NOW - setBackMs);
      expect(waitLeft(withClockChecked(attempts, now), now)).toBe(waitLeft(attempts, at(NOW)));
    }),
    { seed: SEED },
  );
});

test('on a phone no change of the clock and no restart shortens a wait or stretches it', () => {
  const seconds = fc.nat(100).map((count) => count * 1000);
  const step = fc.record({ passed: seconds, setBy: fc.integer(), restarts: fc.boolean() });
  fc.assert(
    fc.property(seconds, fc.array(step), (uptime, steps) => {
      let now = { wall: NOW, steady: uptime, countsFromBoot: true };
      let [attempts, served] = [afterWrongTry(afterTries(9), now), 0];
      for (const { passed, setBy, restarts } of steps) {
        served += passed;
        now = { ...now, wall: now.wall + setBy, steady: (restarts ? 0 : now.steady) + passed };
        attempts = withClockChecked(attempts, now);
        expect(waitLeft(attempts, now)).toBeGreaterThanOrEqual(60_000 - served);
        expect(waitLeft(attempts, now)).toBeLessThanOrEqual(60_000);
      }
    }),
    { seed: SEED },
  );
});

test.each([
  ['59 s away', 59_000, 59_000, false],
  ['60 s away', 60_000, 60_000, true],
  ['asleep, with the steady clock stopped', 3_600_000, 1000, true],
  ['the wall clock set back', -3_600_000, 1000, true],
  ['the wall clock set back to hide two minutes', 1000, 120_000, true],
])('relocking after %s', (_, wall, steady, isLocked) => {
  expect(shouldRelock({ wall: NOW, steady: 0 }, { wall: NOW + wall, steady })).toBe(isLocked);
});
