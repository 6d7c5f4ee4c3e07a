// One SQLite connection behind one queue: no query ever runs inside another job's transaction.
import { deleteSqlite, openSqlite, type Sqlite } from '@/device/sqlite';
import { Refusal } from '@/utils/errors';
import { oneAtATime } from '@/utils/queue';

export type Sql = Omit<Sqlite, 'close'>;

const DATABASE_NAME = 'catalog.db';
const enqueue = oneAtATime();
let connection: Sqlite | null = null;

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

export function withSql<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
  return enqueue(() => {
    if (!connection) throw new Refusal('The catalogue is not open.');
    return work(connection);
  });
}

export function transact<T>(work: (sql: Sql) => Promise<T>): Promise<T> {
  return withSql(async (sql) => {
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
  });
}
