// The PIN: kept as a salted hash, with every wrong try counted wherever it is made.
import {
  NO_ATTEMPTS,
  TRIES_PER_ROUND,
  afterWrongTry,
  pinError,
  waitLeft,
  withClockChecked,
  type Attempts,
} from '@/catalog/lock/pinRules';
import { transact, withSql } from '@/db/connection';
import { readSetting, writeSetting, type PinRecord } from '@/db/settings';
import { thisMoment } from '@/device/system/clocks';
import { newSalt, sha256 } from '@/device/privacy/crypto';
import { hideFromAppSwitcher } from '@/device/privacy/privacy';
import { keepSecureCopy } from '@/device/privacy/secureCopy';
import { Refusal } from '@/utils/errors';
import { observable } from '@/utils/observable';
import { oneAtATime } from '@/utils/queue';

import { noteFailure } from './errorLog';

export interface PinCheck {
  isCorrect: boolean;
  triesLeft: number;
  waitMs: number;
}

export const hasPin = observable(false);

const inTurn = oneAtATime();
/** In memory, so that neither a long write nor a full disk holds up an answer or lifts the limit. */
let record: PinRecord | null = null;
let attempts = NO_ATTEMPTS;

/** A try is stored before it is answered, unless the database is busy for longer than this. */
const LONGEST_STORE_MS = 100;

const hashOf = (pin: string, salt: string) => sha256(`${salt}:${pin}`);

async function keepAttempts(next: Attempts): Promise<void> {
  if (next === attempts) return;
  attempts = next;
  await new Promise<void>((resolve) => {
    const timer = setTimeout(resolve, LONGEST_STORE_MS);
    void withSql((sql) => writeSetting(sql, 'pinAttempts', next))
      .catch(() => undefined)
      .then(() => resolve(clearTimeout(timer)));
  });
}

const checkClock = () => keepAttempts(withClockChecked(attempts, thisMoment()));

async function applyPin(next: PinRecord | null): Promise<void> {
  record = next;
  hasPin.set(record !== null);
  // The database is the authority, so a keychain that fails must not keep anyone out.
  await Promise.all([
    keepSecureCopy(record && JSON.stringify(record)).catch(noteFailure),
    hideFromAppSwitcher(record !== null).catch(noteFailure),
  ]);
}

/** Also repairs the keychain's copy, which outlives an uninstall and does not survive a transfer. */
export async function loadPin(): Promise<void> {
  const stored = await withSql((sql) => readSetting(sql, 'pin'));
  attempts = (stored && (await withSql((sql) => readSetting(sql, 'pinAttempts')))) ?? NO_ATTEMPTS;
  await applyPin(stored);
}

export function pinWaitLeft(): Promise<number> {
  return inTurn(() => checkClock().then(() => waitLeft(attempts, thisMoment())));
}

export function checkPin(pin: string): Promise<PinCheck> {
  return inTurn(async () => {
    await checkClock();
    let isCorrect = false;
    if (!waitLeft(attempts, thisMoment())) {
      isCorrect = !record || (await hashOf(pin, record.pinSalt)) === record.pinHash;
      await keepAttempts(isCorrect ? NO_ATTEMPTS : afterWrongTry(attempts, thisMoment()));
    }
    const triesLeft = TRIES_PER_ROUND - (attempts.failedAttempts % TRIES_PER_ROUND);
    return { isCorrect, triesLeft, waitMs: waitLeft(attempts, thisMoment()) };
  });
}

/** Sets, changes or, with null, removes the PIN. `current` is ignored when none is set. */
export async function replacePin(current: string, next: string | null): Promise<void> {
  const error = next === null ? undefined : pinError(next);
  if (error) throw new Refusal(error);
  if (!(await checkPin(current)).isCorrect) throw new Refusal('The current PIN is wrong.');
  const pinSalt = await newSalt();
  const replaced = next === null ? null : { pinSalt, pinHash: await hashOf(next, pinSalt) };
  await transact((sql) => writeSetting(sql, 'pin', replaced));
  await applyPin(replaced);
}
