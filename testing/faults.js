// Breaks each write of an operation in turn.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import Database from 'better-sqlite3';

import { describeError } from '@/utils/errors';

import phone from './phone';
import crypto from './standIns/crypto';

export const FAULTS = ['fail', 'full', 'kill'];

const { randomUUID } = crypto;
afterEach(() => void (crypto.randomUUID = randomUUID));

/** So that two runs of an operation leave the same rows and files. */
function restartIds() {
  let count = 0;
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

/** Ends the app, and sums up every row and file that the next launch will find. */
function fingerprint() {
  phone.relaunch();
  const hash = createHash('sha1').update(phone.allFiles().join());
  for (const name of phone.mediaFiles()) hash.update(fs.readFileSync(phone.mediaPath(name)));
  if (!fs.existsSync(phone.databasePath())) return hash.digest('hex');
  const database = new Database(phone.databasePath());
  const rowsOf = (source) => database.prepare(source).raw().all();
  const tables = rowsOf("SELECT name, sql FROM sqlite_schema WHERE type = 'table'");
  const rows = tables.map(([name]) => rowsOf(`SELECT * FROM "${name}"`));
  hash.update(JSON.stringify([rowsOf('PRAGMA user_version'), tables, rows]));
  database.close();
  return hash.digest('hex');
}

/**
 * Runs `operation` with the fault at each of its writes. While the app lives, `whileAlive` is given
 * the error or null. `afterRestart` runs once for each distinct state that the phone is left in.
 */
export async function atEveryWrite(faults, { prepare, operation, whileAlive, afterRestart }) {
  const checked = new Set();
  for (const fault of faults) {
    let [nth, faultStruck] = [0, true];
    while (faultStruck) {
      restartIds();
      await prepare();
      phone.breakWrite(fault, ++nth);
      const error = await operation().then(
        () => null,
        (thrown) => thrown,
      );
      ({ faultStruck } = phone.state);
      try {
        if (error && fault === 'full') expect(describeError(error)).toMatch(/^Not enough storage/);
        if (fault !== 'kill') await whileAlive?.(error);
        const state = `${fingerprint()} ${fault === 'kill'}`;
        if (!checked.has(state)) await afterRestart(fault === 'kill');
        checked.add(state);
      } catch (failure) {
        failure.message = `With “${fault}” at write ${nth}: ${failure.message}`;
        throw failure;
      }
    }
    expect(nth).toBeGreaterThan(1);
  }
}
