import { openDatabaseAsync, type SQLiteStatement } from 'expo-sqlite';
import { Platform } from 'react-native';

import { DatabaseDamaged, StorageFull, messageOf } from '@/utils/errors';
import { together } from '@/utils/together';

import { claimStorage } from './soleInstance';

type Params = (string | number | null)[];

export const KEPT_STATEMENTS = 50;

export interface Sqlite {
  exec(script: string): Promise<void>;
  /** For a statement that gives no rows. */
  run(source: string, params?: Params): Promise<void>;
  /** The first cell of the first row as JSON, or null. Only for reads: with no row, it runs twice. */
  json<T>(source: string, params?: Params): Promise<T>;
  /** The same cell as it stands. */
  text(source: string, params?: Params): Promise<string>;
  /** Another one after anything that may have changed what a read answers. */
  stamp(): symbol;
  close(): Promise<void>;
}

const CODES = { error: 1, io: 10, corrupt: 11, full: 13, notADatabase: 26 };
/** SQLite has no code of its own for these, and the app's queries cause none in a sound file. */
const GENERAL_DAMAGE = ['malformed JSON', 'no such table', 'unsupported file format'];

/** On every platform the code arrives inside the message, ahead of SQLite's own words. */
export function explainedByCode(error: unknown): unknown {
  const [, digits, words = ''] = /Error code (\d+): (.*)/.exec(messageOf(error)) ?? [];
  const code = Number(digits) & 0xff;
  // A browser that has run out of its quota makes SQLite report an I/O error.
  if (code === CODES.full || (code === CODES.io && Platform.OS === 'web'))
    return new StorageFull(error);
  const isDamaged =
    code === CODES.corrupt ||
    code === CODES.notADatabase ||
    (code === CODES.error && GENERAL_DAMAGE.some((start) => words.startsWith(start)));
  return isDamaged ? new DatabaseDamaged(words, { cause: error }) : error;
}

function rethrow(error: unknown): never {
  throw explainedByCode(error);
}

const release = (statement: SQLiteStatement) => statement.finalizeAsync().catch(() => undefined);

// Not runAsync: in the browser its error from finalising hides the real one, a full disk included.
function execute(statement: SQLiteStatement, params: Params) {
  return statement.executeForRawResultAsync<Record<string, string | number>>(params);
}

async function firstCell(statement: SQLiteStatement, params: Params): Promise<string> {
  const result = await execute(statement, params);
  // A read holds its lock until it is reset, which need not wait for a trip of its own.
  const [row] = await together(result.getFirstAsync(), result.resetAsync());
  return String(row?.[0] ?? null);
}

export async function openSqlite(name: string): Promise<Sqlite> {
  await claimStorage();
  const database = await openDatabaseAsync(name).catch(rethrow);
  /** Least recently used first. Reuse saves the two native calls that prepare and finalise. */
  const idle = new Map<string, SQLiteStatement>();

  async function forget(source: string): Promise<void> {
    const statement = idle.get(source);
    idle.delete(source);
    if (statement) await release(statement);
  }

  async function withStatement<T>(
    source: string,
    work: (statement: SQLiteStatement) => Promise<T>,
  ) {
    const prepared = idle.get(source);
    // Out of the map while it runs, so that two reads at once never share a cursor.
    idle.delete(source);
    const statement = prepared ?? (await database.prepareAsync(source).catch(rethrow));
    const result = await work(statement).catch(async (error: unknown) => {
      await release(statement);
      return rethrow(error);
    });
    if (idle.has(source)) await release(statement);
    else idle.set(source, statement);
    if (idle.size > KEPT_STATEMENTS) await forget(idle.keys().next().value!);
    return result;
  }

  const text = (source: string, params: Params = []) =>
    withStatement(source, (statement) => firstCell(statement, params));

  let stamp = Symbol();

  return {
    stamp: () => stamp,
    exec(script) {
      stamp = Symbol();
      return database.execAsync(script).catch(rethrow);
    },
    async run(source, params = []) {
      stamp = Symbol();
      await withStatement(source, (statement) => execute(statement, params));
    },
    text,
    json: async <T>(source: string, params?: Params) => JSON.parse(await text(source, params)) as T,
    async close() {
      for (const source of [...idle.keys()]) await forget(source);
      await database.closeAsync();
    },
  };
}
