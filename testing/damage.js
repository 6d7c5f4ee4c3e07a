// Spoils the closed database's file as failing storage does.
import fs from 'node:fs';

import Database from 'better-sqlite3';

import phone from './phone';

function overwrite(offset, length) {
  const descriptor = fs.openSync(phone.databasePath(), 'r+');
  fs.writeSync(descriptor, Buffer.alloc(length), 0, length, offset);
  fs.closeSync(descriptor);
}

export function zeroHeader() {
  phone.relaunch();
  overwrite(0, 100);
}

export function emptyDatabase() {
  phone.relaunch();
  fs.truncateSync(phone.databasePath());
}

/** Counted from 1. A disk's own block is half of a page. */
export function zeroPage(number, { size, half }) {
  phone.relaunch();
  overwrite((number - 1 + (half ?? 0) / 2) * size, half === undefined ? size : size / 2);
}

/** Zeroes the last page that holds rows of the table. */
export function zeroPageOf(table) {
  phone.relaunch();
  const database = new Database(phone.databasePath());
  const { pageno, pgsize } = database
    .prepare("SELECT * FROM dbstat WHERE name = ? AND pagetype = 'leaf' ORDER BY path DESC")
    .get(table);
  database.close();
  overwrite((pageno - 1) * pgsize, pgsize);
}
