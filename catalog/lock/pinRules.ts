// When the app locks, and for how long wrong tries shut out the keypad.

export const TRIES_PER_ROUND = 5;
const RELOCK_AFTER_MS = 60_000;
const FIRST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 15 * 60_000;

/** The wall clock can be changed, and the steady clock may stop while the phone sleeps. */
export interface Moment {
  wall: number;
  steady: number;
  /** On phones. In a browser the steady clock starts again with the page. */
  countsFromBoot?: boolean;
}

export interface Attempts {
  failedAttempts: number;
  lockedUntil: string | null;
  /** When the wait began, on a steady clock that counts from boot. */
  waitingSince?: number;
}

export const NO_ATTEMPTS: Attempts = { failedAttempts: 0, lockedUntil: null };

export function pinError(pin: string): string | undefined {
  return /^\d{4,6}$/.test(pin) ? undefined : 'Enter 4 to 6 digits.';
}

function waitEarned(failedAttempts: number): number {
  const rounds = Math.floor(failedAttempts / TRIES_PER_ROUND);
  return rounds ? Math.min(FIRST_WAIT_MS * 2 ** (rounds - 1), LONGEST_WAIT_MS) : 0;
}

const waitingFrom = (now: Moment, failedAttempts: number): Attempts => ({
  failedAttempts,
  lockedUntil: new Date(now.wall + waitEarned(failedAttempts)).toISOString(),
  ...(now.countsFromBoot && { waitingSince: now.steady }),
});

export function afterWrongTry(attempts: Attempts, now: Moment): Attempts {
  const failedAttempts = attempts.failedAttempts + 1;
  return failedAttempts % TRIES_PER_ROUND
    ? { failedAttempts, lockedUntil: null }
    : waitingFrom(now, failedAttempts);
}

export function waitLeft(attempts: Attempts, now: Moment): number {
  const { failedAttempts, lockedUntil, waitingSince } = attempts;
  if (!lockedUntil) return 0;
  const left =
    waitingSince === undefined
      ? Date.parse(lockedUntil) - now.wall
      : waitEarned(failedAttempts) - (now.steady - waitingSince);
  return Math.max(0, left);
}

/** A restart or a clock set back must neither stretch a wait nor bring back one that was served. */
export function withClockChecked(attempts: Attempts, now: Moment): Attempts {
  const { failedAttempts, lockedUntil, waitingSince } = attempts;
  const left = waitLeft(attempts, now);
  if (!left) return lockedUntil ? { failedAttempts, lockedUntil: null } : attempts;
  if (left <= waitEarned(failedAttempts)) return attempts;
  // After a restart, the time since boot has been served at least.
  return waitingSince === undefined
    ? waitingFrom(now, failedAttempts)
    : { ...attempts, waitingSince: 0 };
}

const CLOCK_SLACK_MS = 2_000;

export function shouldRelock(left: Moment, back: Moment): boolean {
  const [wall, steady] = [back.wall - left.wall, back.steady - left.steady];
  const wasSetBack = wall < steady - CLOCK_SLACK_MS;
  return wasSetBack || Math.max(wall, steady) >= RELOCK_AFTER_MS;
}
