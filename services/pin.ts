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
/** Holds the count while a full disk cannot, so that tries stay limited and the right PIN still works. */
let unstoredAttempts: Attempts | null = null;

const hashOf = (pin: string, salt: string) => sha256(`${salt}:${pin}`);

async function storeAttempts(attempts: Attempts): Promise<void> {
  unstoredAttempts = await withSql((sql) => writeSetting(sql, 'pinAttempts', attempts)).then(
    () => null,
    () => attempts,
  );
}

async function currentAttempts(): Promise<Attempts> {
  const stored =
    unstoredAttempts ?? (await withSql((sql) => readSetting(sql, 'pinAttempts'))) ?? NO_ATTEMPTS;
  const checked = withClockChecked(stored, thisMoment());
  if (checked !== stored) await storeAttempts(checked);
  return checked;
}

async function announce(record: PinRecord | null): Promise<void> {
  hasPin.set(record !== null);
  // The database is the authority, so a keychain that fails must not keep anyone out.
  await keepSecureCopy(record && JSON.stringify(record)).catch(noteFailure);
  await hideFromAppSwitcher(record !== null).catch(noteFailure);
}

/** Also repairs the keychain's copy, which outlives an uninstall and does not survive a transfer. */
export async function loadPin(): Promise<void> {
  unstoredAttempts = null;
  await announce(await withSql((sql) => readSetting(sql, 'pin')));
}

export function pinWaitLeft(): Promise<number> {
  return inTurn(async () => waitLeft(await currentAttempts(), thisMoment()));
}

export function checkPin(pin: string): Promise<PinCheck> {
  return inTurn(async () => {
    let attempts = await currentAttempts();
    let isCorrect = false;
    if (!waitLeft(attempts, thisMoment())) {
      const record = await withSql((sql) => readSetting(sql, 'pin'));
      isCorrect = !record || (await hashOf(pin, record.pinSalt)) === record.pinHash;
      attempts = isCorrect ? NO_ATTEMPTS : afterWrongTry(attempts, thisMoment());
      await storeAttempts(attempts);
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
  const record = next === null ? null : { pinSalt, pinHash: await hashOf(next, pinSalt) };
  await transact((sql) => writeSetting(sql, 'pin', record));
  await announce(record);
}
