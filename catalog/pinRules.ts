// When the app locks, and for how long wrong tries shut out the keypad.

export const TRIES_PER_ROUND = 5;
export const RELOCK_AFTER_MS = 60_000;
const FIRST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 15 * 60_000;

export interface Attempts {
  failedAttempts: number;
  lockedUntil: string | null;
}

export const NO_ATTEMPTS: Attempts = { failedAttempts: 0, lockedUntil: null };

export function pinError(pin: string): string | undefined {
  return /^\d{4,6}$/.test(pin) ? undefined : 'Enter 4 to 6 digits.';
}

function waitEarned(failedAttempts: number): number {
  const rounds = Math.floor(failedAttempts / TRIES_PER_ROUND);
  return rounds ? Math.min(FIRST_WAIT_MS * 2 ** (rounds - 1), LONGEST_WAIT_MS) : 0;
}

const waitingFrom = (now: number, failedAttempts: number): Attempts => ({
  failedAttempts,
  lockedUntil: new Date(now + waitEarned(failedAttempts)).toISOString(),
});

export function afterWrongTry(attempts: Attempts, now: number): Attempts {
  const failedAttempts = attempts.failedAttempts + 1;
  return failedAttempts % TRIES_PER_ROUND
    ? { failedAttempts, lockedUntil: null }
    : waitingFrom(now, failedAttempts);
}

export function waitLeft({ lockedUntil }: Attempts, now: number): number {
  return lockedUntil ? Math.max(0, Date.parse(lockedUntil) - now) : 0;
}

/** A clock that was set back must not stretch the wait beyond what was earned. */
export function withClockChecked(attempts: Attempts, now: number): Attempts {
  const isStretched = waitLeft(attempts, now) > waitEarned(attempts.failedAttempts);
  return isStretched ? waitingFrom(now, attempts.failedAttempts) : attempts;
}

/** The wall clock can be changed, and the steady clock may stop while the phone sleeps. */
export interface Moment {
  wall: number;
  steady: number;
}

const CLOCK_SLACK_MS = 2_000;

export function shouldRelock(left: Moment, back: Moment): boolean {
  const [wall, steady] = [back.wall - left.wall, back.steady - left.steady];
  const wasSetBack = wall < steady - CLOCK_SLACK_MS;
  return wasSetBack || Math.max(wall, steady) >= RELOCK_AFTER_MS;
}
