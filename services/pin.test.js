import { createHash } from 'node:crypto';

import { delay } from 'es-toolkit';

import { withSql } from '@/db/connection';
import { readSetting } from '@/db/settings';
import { launch } from '@/testing/catalog';
import { moveClock, setClock } from '@/testing/clock';
import phone from '@/testing/phone';

import { checkPin, hasPin, pinWaitLeft, replacePin } from './pin';

const storedPin = () => withSql((sql) => readSetting(sql, 'pin'));
const opens = async (pin) => (await checkPin(pin)).isCorrect;
const tryWrong = async (count) =>
  (await Promise.all(Array.from({ length: count }, () => checkPin('0000')))).at(-1);

let uptime;

function pass(ms) {
  moveClock(ms);
  uptime += ms;
}

afterEach(() => jest.restoreAllMocks());

beforeEach(async () => {
  uptime = 3_600_000;
  jest.spyOn(performance, 'now').mockImplementation(() => uptime);
  setClock('2024-01-02T10:00:00Z');
  await launch();
  await replacePin('', '1234');
});

test('only a salted hash is kept, in the database and the keychain', async () => {
  const record = await storedPin();
  expect(record).toEqual({
    pinSalt: expect.stringMatching(/^[\da-f]{32}$/),
    pinHash: createHash('sha256').update(`${record.pinSalt}:1234`).digest('hex'),
  });
  expect(JSON.parse(phone.state.keychain.get('pin'))).toEqual(record);

  await replacePin('1234', '1234');
  expect((await storedPin()).pinHash).not.toBe(record.pinHash);
});

test('five wrong tries lock for 30 s, across a restart, and then the PIN opens', async () => {
  expect(await tryWrong(4)).toEqual({ isCorrect: false, triesLeft: 1, waitMs: 0 });
  await launch();
  expect((await tryWrong(1)).waitMs).toBe(30_000);
  await launch();
  pass(29_999);
  expect(await opens('1234')).toBe(false);
  pass(1);
  expect(await opens('1234')).toBe(true);
  expect((await tryWrong(5)).waitMs).toBe(30_000);
});

test('the wait doubles up to 15 minutes, and tries during it do not count', async () => {
  const waits = [];
  for (let round = 0; round < 7; round++) {
    waits.push((await tryWrong(8)).waitMs);
    pass(waits.at(-1));
  }
  expect(waits.map((ms) => ms / 1000)).toEqual([30, 60, 120, 240, 480, 900, 900]);
});

test.each([2023, 2025])('a clock set to %d leaves the same wait, which runs out', async (year) => {
  await tryWrong(5);
  setClock(`${year}-01-02T10:00:00Z`);
  await launch();
  expect(await pinWaitLeft()).toBe(30_000);
  pass(30_000);
  expect(await opens('1234')).toBe(true);
});

test('after the phone restarts, only the time since then counts as served', async () => {
  await tryWrong(5);
  uptime = 20_000;
  await launch();
  expect(await pinWaitLeft()).toBe(10_000);
  pass(10_000);
  expect(await opens('1234')).toBe(true);
});

test('changing or removing needs the current PIN, and wrong tries there count', async () => {
  await expect(replacePin('9999', '5678')).rejects.toThrow('The current PIN is wrong.');
  await expect(replacePin('9999', null)).rejects.toThrow('The current PIN is wrong.');
  await expect(replacePin('1234', '12')).rejects.toThrow('Enter 4 to 6 digits.');
  expect((await tryWrong(1)).triesLeft).toBe(2);

  await replacePin('1234', '567890');
  expect([await opens('1234'), await opens('567890')]).toEqual([false, true]);
  expect(phone.state.isHiddenFromSwitcher).toBe(true);

  await replacePin('567890', null);
  expect([hasPin.get(), phone.state.keychain.size]).toEqual([false, 0]);
  expect(phone.state.isHiddenFromSwitcher).toBe(false);
});

test('on a full disk tries stay limited and the right PIN still opens', async () => {
  phone.fillDisk();
  expect((await tryWrong(5)).waitMs).toBe(30_000);
  pass(30_000);
  expect(await opens('1234')).toBe(true);
});

test('tries are answered during a long write, and stored after it', async () => {
  let finishWrite;
  const write = withSql(() => new Promise((resolve) => (finishWrite = resolve)));
  const answers = Promise.all([opens('1234'), tryWrong(5), pinWaitLeft()]);
  const first = await Promise.race([answers, delay(5_000)]);
  finishWrite();
  await write;
  expect(first).toEqual([true, { isCorrect: false, triesLeft: 5, waitMs: 30_000 }, 30_000]);
  await storedPin();
  await launch();
  expect(await pinWaitLeft()).toBe(30_000);
});

test('a keychain that outlived an uninstall locks nobody out', async () => {
  const { keychain } = phone.state;
  phone.reset();
  phone.state.keychain = keychain;
  await launch();
  expect([hasPin.get(), keychain.size]).toEqual([false, 0]);
});
