// Stops the wall clock at a chosen moment. Timers keep running.
import { runInThisContext } from 'node:vm';

const TIMERS = [
  'hrtime',
  'nextTick',
  'performance',
  'queueMicrotask',
  'requestAnimationFrame',
  'cancelAnimationFrame',
  'setImmediate',
  'clearImmediate',
  'setInterval',
  'clearInterval',
  'setTimeout',
  'clearTimeout',
];

// A test's own process.env is a copy, which the engine does not watch.
const environment = runInThisContext('process.env');
const ownZone = environment.TZ;

export function setClock(moment) {
  jest.useFakeTimers({ now: new Date(moment), doNotFake: TIMERS });
}

export function moveClock(ms) {
  jest.setSystemTime(Date.now() + ms);
}

export function setTimeZone(zone) {
  if (zone) environment.TZ = zone;
  else delete environment.TZ;
}

afterEach(() => {
  jest.useRealTimers();
  setTimeZone(ownZone);
});
