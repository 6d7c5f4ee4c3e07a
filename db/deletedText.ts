// SQLite zeroes a deleted row, but not the copies that it left in other pages as it moved. Only
// writing the rows afresh removes those. Nothing here fails: it is tried again later.
import { inTransaction, withSql, type Sql } from './connection';
import { addToCounter, readCounter } from './counters';
import { SHRINK } from './space';

/** A VACUUM holds the queue, and its whole copy in memory. */
const LARGEST_TO_VACUUM = 32 * 2 ** 20;

const BYTES_IN_USE = `SELECT (page_count - freelist_count) * page_size
  FROM pragma_page_count, pragma_freelist_count, pragma_page_size`;

// The one table with a trigger holds no text of the collector's.
const TABLES = `SELECT json_group_array(name) FROM sqlite_schema WHERE type = 'table'
  AND name NOT LIKE 'sqlite%' AND name NOT IN (SELECT tbl_name FROM sqlite_schema WHERE type = 'trigger')`;

/** For straight after a deletion. A large file only has its log and free pages cleared. */
export function eraseDeletedText(): Promise<void> {
  return withSql(async (sql) => {
    const deletions = await readCounter(sql, 'deletionsToErase');
    if (!deletions) return;
    try {
      if ((await sql.json<number>(BYTES_IN_USE)) > LARGEST_TO_VACUUM) return;
      await sql.exec('VACUUM');
    } finally {
      await sql.exec(SHRINK);
    }
    await addToCounter(sql, 'deletionsToErase', -deletions);
  }).catch(() => undefined);
}

/** Emptying a table zeroes all its pages. */
async function rewriteTable(sql: Sql, table: string): Promise<void> {
  await sql.exec('PRAGMA foreign_keys = OFF');
  try {
    await inTransaction(sql, () =>
      sql.exec(`
        CREATE TABLE rewritten AS SELECT * FROM ${table} ORDER BY rowid;
        DELETE FROM ${table};
        INSERT INTO ${table} SELECT * FROM rewritten ORDER BY rowid;
        DROP TABLE rewritten`),
    );
  } finally {
    await sql.exec('PRAGMA foreign_keys = ON');
  }
  await sql.exec(SHRINK);
}

let isErasing = false;

/** For a large file, while nobody waits. It is slower, but needs little memory and takes turns. */
export async function eraseDeletedTextInPlace(): Promise<void> {
  if (isErasing) return;
  isErasing = true;
  try {
    const deletions = await withSql((sql) => readCounter(sql, 'deletionsToErase'));
    if (!deletions) return;
    for (const table of await withSql((sql) => sql.json<string[]>(TABLES)))
      await withSql((sql) => rewriteTable(sql, table));
    await withSql((sql) => addToCounter(sql, 'deletionsToErase', -deletions));
  } catch {
    // There is no room for a copy of a table, or the catalogue has been closed.
  } finally {
    isErasing = false;
  }
}
