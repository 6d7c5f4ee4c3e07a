// Gives the pages that deleted rows took back to the device, and leaves none of their text behind.
import { withSql, type Sql } from './connection';
import { addToCounter, readCounter } from './counters';

const PAGE_SIZE = 8192;
const INCREMENTAL = 2;
const EMPTY_LOG = 'PRAGMA wal_checkpoint(TRUNCATE)';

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
    await sql.exec(`${EMPTY_LOG}; PRAGMA incremental_vacuum; ${EMPTY_LOG}`);
  }).catch(() => undefined);
}

/**
 * Rewrites the file if anything was deleted since it last did. SQLite zeroes a deleted row, but not
 * the copies that it left in other pages as it moved. Never fails: the next launch tries again.
 */
export function eraseDeletedText(): Promise<void> {
  return withSql(async (sql) => {
    const deletions = await readCounter(sql, 'deletionsToErase');
    if (!deletions) return;
    try {
      await sql.exec('VACUUM');
      await sql.exec(EMPTY_LOG);
      await addToCounter(sql, 'deletionsToErase', -deletions);
    } catch {
      // There is no room for a second copy.
      await sql.exec(`${EMPTY_LOG}; PRAGMA incremental_vacuum; ${EMPTY_LOG}`);
    }
  }).catch(() => undefined);
}
