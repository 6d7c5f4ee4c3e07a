// Gives the pages that deleted rows took back to the device.
import { withSql, type Sql } from './connection';

const PAGE_SIZE = 8192;
const INCREMENTAL = 2;

/** These take effect in a file that is still empty, or at a VACUUM outside WAL mode. */
export const FILE_LAYOUT = `PRAGMA page_size = ${PAGE_SIZE}; PRAGMA auto_vacuum = ${INCREMENTAL};`;

/** Copies the database into a new file of today's layout, which takes as much room again. */
export async function vacuum(sql: Sql): Promise<void> {
  await sql.exec('PRAGMA journal_mode = DELETE');
  try {
    await sql.exec(FILE_LAYOUT);
    await sql.exec('VACUUM');
  } finally {
    await sql.exec('PRAGMA journal_mode = WAL');
  }
}

/** Never fails: free pages do no harm, and are used again. */
export function releaseSpace(): Promise<void> {
  return withSql(async (sql) => {
    if ((await sql.json<number>('PRAGMA auto_vacuum')) !== INCREMENTAL) return vacuum(sql);
    await sql.exec('PRAGMA incremental_vacuum; PRAGMA wal_checkpoint(TRUNCATE)');
  }).catch(() => undefined);
}
