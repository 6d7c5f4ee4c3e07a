// One SQLite connection behind one queue: no query ever runs inside another job's transaction.
import { discardDatabase } from '@/device/database/databaseFile';
import { openSqlite, type Sqlite } from '@/device/database/sqlite';
import { Refusal, isDamage } from '@/utils/errors';
import { oneAtATime } from '@/utils/queue';

import { forgetIndexes } from './index/cache';

export type Sql = Omit<Sqlite, 'close'>;
type Work<T> = (sql: Sql) => Promise<T>;

/** It has the queue's turn, in which it may close the connection and open it on another file. */
export type Repair = (damaged: Sql, file: typeof connectionFile) => Promise<void>;

export const DATABASE_NAME = 'catalog.db';
const enqueue = oneAtATime();
let connection: Sqlite | null = null;
let awaitingDamage: Repair | null = null;

const connectionFile = {
  /** Keeps a connection that is already open: reopening one has broken Android's handles. */
  open: async (): Promise<Sql> => (connection ??= await openSqlite(DATABASE_NAME)),
  async close(): Promise<void> {
    const closing = connection;
    connection = null;
    await closing?.close();
  },
};

export const connect = (): Promise<unknown> => enqueue(connectionFile.open);
export const disconnect = (): Promise<void> => enqueue(connectionFile.close);

export async function deleteDatabase(): Promise<void> {
  await disconnect();
  await discardDatabase(DATABASE_NAME);
}

function openConnection(): Sql {
  if (!connection) throw new Refusal('The catalogue is not open.');
  return connection;
}

export function repairNow(repair: Repair): Promise<void> {
  return enqueue(() => repair(openConnection(), connectionFile));
}

/** Has `repair` run straight after each piece of work that meets damage. */
export function repairOnDamage(repair: Repair | null): void {
  awaitingDamage = repair;
}

function inTurn<T>(work: Work<T>, afterRepair: Work<T>): Promise<T> {
  return enqueue(async () => {
    try {
      return await work(openConnection());
    } catch (error) {
      if (!isDamage(error) || !awaitingDamage) throw error;
      await awaitingDamage(openConnection(), connectionFile);
      return afterRepair(openConnection());
    }
  });
}

export function withSql<T>(work: Work<T>): Promise<T> {
  return inTurn(work, work);
}

/** For work that holds the queue's turn already. */
export async function inTransaction<T>(sql: Sql, work: Work<T>): Promise<T> {
  await sql.exec('BEGIN IMMEDIATE');
  try {
    const result = await work(sql);
    await sql.exec('COMMIT');
    return result;
  } catch (error) {
    forgetIndexes();
    // After a full disk SQLite has already rolled back, and the first error is the one to show.
    await sql.exec('ROLLBACK').catch(() => undefined);
    throw error;
  }
}

/** Never repeated by itself: its work may have used up what it was given. */
export function transact<T>(work: Work<T>): Promise<T> {
  return inTurn(
    (sql) => inTransaction(sql, work),
    () => Promise.reject(new Refusal('The catalogue needed a repair first. Try again.')),
  );
}
