// One SQLite connection behind one queue: no query ever runs inside another job's transaction.
import { deleteSqlite, openSqlite, type Sqlite } from '@/device/database/sqlite';
import { Refusal, isDamage } from '@/utils/errors';
import { oneAtATime } from '@/utils/queue';

export type Sql = Omit<Sqlite, 'close'>;
type Work<T> = (sql: Sql) => Promise<T>;
type Mender = Work<void>;

export const DATABASE_NAME = 'catalog.db';
const enqueue = oneAtATime();
let connection: Sqlite | null = null;
let mender: Mender | null = null;

/** Keeps a connection that is already open: reopening one has broken Android's handles. */
export function connect(): Promise<void> {
  return enqueue(async () => {
    connection ??= await openSqlite(DATABASE_NAME);
  });
}

export function disconnect(): Promise<void> {
  return enqueue(async () => {
    const closing = connection;
    connection = null;
    await closing?.close();
  });
}

export async function deleteDatabase(): Promise<void> {
  await disconnect();
  await deleteSqlite(DATABASE_NAME);
}

/** Has `mend` run once, straight after the first piece of work that meets damage. */
export function onFirstDamage(mend: Mender | null): void {
  mender = mend;
}

function inTurn<T>(work: Work<T>, afterMending: Work<T>): Promise<T> {
  return enqueue(async () => {
    const sql = connection;
    if (!sql) throw new Refusal('The catalogue is not open.');
    try {
      return await work(sql);
    } catch (error) {
      const mend = isDamage(error) && mender;
      if (!mend) throw error;
      mender = null;
      await mend(sql);
      return afterMending(sql);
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
