// Gives the pages that deleted rows took back to the device.
import { withSql, type Sql } from './connection';

const PAGE_SIZE = 8192;
const INCREMENTAL = 2;
const EMPTY_LOG = 'PRAGMA wal_checkpoint(TRUNCATE)';

/** The log is emptied first too, since it may be all that can be freed. */
export const SHRINK = `${EMPTY_LOG}; PRAGMA incremental_vacuum; ${EMPTY_LOG}`;

/** These take effect in a file that is still empty, or at a VACUUM outside WAL mode. */
export const FILE_LAYOUT = `PRAGMA page_size = ${PAGE_SIZE}; PRAGMA auto_vacuum = ${INCREMENTAL};`;

/** Copies the database into a new file of today's layout, which takes as much room again. */
async function vacuum(sql: Sql): Promise<void> {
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
    await sql.exec(SHRINK);
  }).catch(() => undefined);
}
