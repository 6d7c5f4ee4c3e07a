// expo-sqlite's native module over better-sqlite3, so real SQL runs under Expo's own JavaScript.
const fs = require('node:fs');
const path = require('node:path');

const Database = require('better-sqlite3');

const { nextFault, requireAlive } = require('./faults');
const { isAndroid } = require('./fileSystem');
const state = require('./state');

const NEEDS_NO_SPACE = /^\s*(BEGIN|ROLLBACK|PRAGMA (?!user_version))/i;

const CODES = { ERROR: 1, BUSY: 5, IOERR: 10, CORRUPT: 11, FULL: 13, CONSTRAINT: 19, NOTADB: 26 };

/** From SQLite 3.54 a scalar subquery's JSON is plain text to the call around it, unless json() restates it. */
const BARE_JSON_SUBQUERY = /'\w+',\s*\(\s*SELECT\s+json_(group_)?(array|object)\(/;

const located = (databasePath) => path.join(state.documents, databasePath);

function beforeWrite(connection) {
  const fault = nextFault('Error code 13: database or disk is full');
  if (!fault) return;
  // As SQLite does when it runs out of space.
  if (state.isDiskFull && connection.inTransaction) connection.exec('ROLLBACK');
  throw fault;
}

/** better-sqlite3 makes its errors in the first test file's realm, where `instanceof` fails. */
function natively(call) {
  try {
    return call();
  } catch (error) {
    const code = CODES[error.code?.split('_')[1]];
    throw new Error(code ? `Error code ${code}: ${error.message}` : error.message);
  }
}

/** Android binds whole numbers as integers. iOS binds every number as a real, as better-sqlite3 does. */
const bindable = (value) => (Number.isSafeInteger(value) && isAndroid() ? BigInt(value) : value);

function bindings(source, params, isArray) {
  const entries = Object.entries(params).map(([key, value]) => [
    isArray ? Number(key) + 1 : key.slice(1),
    bindable(value),
  ]);
  // To better-sqlite3, ?1 is a name.
  const isPositional = isArray && !/\?\d/.test(source);
  return isPositional ? entries.map(([, value]) => value) : [Object.fromEntries(entries)];
}

class NativeDatabase {
  constructor(databasePath) {
    this.databasePath = databasePath;
    /** Statements that gave a row, and have not been reset since. */
    this.reading = new Set();
  }

  /** Reopens after a relaunch, since the app's modules outlive it and still hold this object. */
  get connection() {
    requireAlive();
    if (this.isClosed) throw new Error('Access to closed resource');
    if (!this.opened?.open) {
      const file = located(this.databasePath);
      fs.mkdirSync(path.dirname(file), { recursive: true });
      this.opened = new Database(file);
      state.connections.push(this.opened);
      // Off by default on phones.
      this.opened.pragma('foreign_keys = OFF');
      // A test's kill is no power cut, so nothing need reach the disk.
      if (state.skipsSync) this.opened.pragma('synchronous = OFF');
    }
    return this.opened;
  }

  async initAsync() {
    natively(() => this.connection);
  }

  async closeAsync() {
    this.isClosed = true;
    this.opened?.close();
  }

  async execAsync(source) {
    if (this.reading.size && /\b(VACUUM|DROP)\b/.test(source))
      throw new Error('Error code 6: database table is locked');
    if (!NEEDS_NO_SPACE.test(source)) beforeWrite(this.connection);
    natively(() => this.connection.exec(source));
  }

  async prepareAsync(statement, source) {
    if (BARE_JSON_SUBQUERY.test(source)) throw new Error(`Wrap the subquery in json(): ${source}`);
    statement.prepared = natively(() => this.connection.prepare(source));
  }
}

class NativeStatement {
  async runAsync(database, params, blobs, isArray) {
    const connection = natively(() => database.connection);
    if (!this.prepared) throw new Error('Access to closed resource');
    // Like its database, a statement outlives a relaunch.
    if (this.prepared.database !== connection)
      await database.prepareAsync(this, this.prepared.source);
    const { prepared } = this;
    const values = bindings(prepared.source, { ...params, ...blobs }, isArray);
    if (!prepared.readonly) beforeWrite(connection);
    if (!prepared.reader) {
      const { changes, lastInsertRowid } = natively(() => prepared.run(...values));
      return { changes, lastInsertRowId: lastInsertRowid, firstRowValues: [] };
    }
    const [firstRowValues = []] = natively(() => prepared.raw().all(...values));
    this.reading = database.reading;
    if (firstRowValues.length) this.reading.add(this);
    return { changes: 0, lastInsertRowId: 0, firstRowValues };
  }

  /** Expo steps only where the run gave no row, and SQLite then runs the statement again. */
  async stepAsync() {
    if (!this.prepared.readonly) throw new Error(`This would write twice: ${this.prepared.source}`);
    return null;
  }

  async resetAsync() {
    this.reading?.delete(this);
  }

  async getColumnNamesAsync() {
    return this.prepared.reader ? this.prepared.columns().map(({ name }) => name) : [];
  }

  async finalizeAsync() {
    this.reading?.delete(this);
    this.prepared = null;
  }
}

module.exports = {
  NativeDatabase,
  NativeStatement,
  defaultDatabaseDirectory: 'SQLite',
  async ensureDatabasePathExistsAsync() {},
};
