// Breaks each write of an operation in turn.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { describeError } from '@/utils/errors';

import phone from './phone';
import crypto from './standIns/crypto';

const { randomUUID } = crypto;
afterEach(() => void (crypto.randomUUID = randomUUID));

/** So that two runs of an operation leave the same rows and files. */
function countIdsFrom(first) {
  let count = first;
  crypto.randomUUID = () => `00000000-0000-4000-8000-${String(count++).padStart(12, '0')}`;
}

const remembered = fs.mkdtempSync(path.join(os.tmpdir(), 'documents-'));
afterAll(() => fs.rmSync(remembered, { recursive: true }));

/** Ends the app, and returns the step that puts the phone's documents back as they are now. */
export function rememberDocuments() {
  phone.relaunch();
  const copy = fs.mkdtempSync(`${remembered}/`);
  fs.cpSync(phone.state.documents, copy, { recursive: true });
  const names = fs.readdirSync(copy, { recursive: true });
  const files = Array.from(names).filter((name) => fs.statSync(`${copy}/${name}`).isFile());
  return () => {
    phone.relaunch();
    const { documents } = phone.state;
    for (const name of fs.readdirSync(documents))
      fs.rmSync(`${documents}/${name}`, { recursive: true });
    for (const name of files) {
      fs.mkdirSync(path.dirname(`${documents}/${name}`), { recursive: true });
      // Only the database is changed in place.
      const bring = name.startsWith('SQLite') ? fs.copyFileSync : fs.linkSync;
      bring(`${copy}/${name}`, `${documents}/${name}`);
    }
  };
}

/** Sums up the database and the files that the next launch would find. */
function fingerprint() {
  const hash = createHash('sha1');
  const names = phone
    .allFiles()
    .filter((name) => /^(documents\/(?!SQLite)|cache\/exports)/.test(name));
  hash.update(names.join());
  for (const name of names.filter((one) => one.startsWith('documents/media')))
    hash.update(fs.readFileSync(`${phone.state.root}/${name}`));
  const connection = phone.state.connections.find(({ open }) => open);
  if (phone.state.isKilled && connection?.inTransaction) connection.exec('ROLLBACK');
  if (connection) hash.update(connection.serialize());
  else if (fs.existsSync(phone.databasePath())) hash.update(fs.readFileSync(phone.databasePath()));
  return hash.digest('hex');
}

/**
 * Runs `operation` with each fault at each of its writes, on the phone that `start` sets up.
 * While the app lives, `whileAlive` is given the error or null.
 * `afterRestart` runs once for each distinct state that the phone is left in.
 */
export async function atEveryWrite({ start, operation, whileAlive, afterRestart }) {
  const checked = new Set();
  /** Set while all is as `start` left it. The next attempt then follows on, in the same run of the app. */
  let startState = null;

  async function attempt(fault, nth) {
    if (!startState) {
      countIdsFrom(0);
      await start();
      startState = fingerprint();
    }
    countIdsFrom(1_000_000);
    phone.breakWrite(fault, nth);
    const error = await operation().then(
      () => null,
      (thrown) => thrown,
    );
    const { faultStruck } = phone.state;
    if (error && fault === 'full') expect(describeError(error)).toMatch(/^Not enough storage/);
    if (fault !== 'kill') await whileAlive?.(error);
    const state = fingerprint();
    const name = state === startState ? 'as started' : state;
    const isNew = !checked.has(name);
    if (isNew) await afterRestart();
    checked.add(name);
    phone.mend();
    if (isNew || state !== startState) startState = null;
    return faultStruck;
  }

  for (const fault of ['fail', 'full', 'kill']) {
    let nth = 1;
    try {
      while (await attempt(fault, nth)) nth++;
    } catch (failure) {
      failure.message = `With “${fault}” at write ${nth}: ${failure.message}`;
      throw failure;
    }
    expect(nth).toBeGreaterThan(1);
  }
}
