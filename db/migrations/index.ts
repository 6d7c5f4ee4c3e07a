// The schema. A released migration keeps its effect, and carries its own SQL: add another to the end.
import { Refusal } from '@/utils/errors';

import { disconnect, transact, withSql, type Sql } from '../connection';
import { FILE_LAYOUT } from '../space';
import { first } from './first';
import { second } from './second';
import { third } from './third';

const MIGRATIONS = [first, second, third];
export const DATABASE_VERSION = MIGRATIONS.length;

// Without secure_delete, a deleted row's text stays in the file until its space is used again.
export const CONNECTION_SETTINGS = `
  PRAGMA secure_delete = ON;
  PRAGMA foreign_keys = ON;
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA journal_size_limit = 8000000;
  PRAGMA cache_size = -32000;
  PRAGMA temp_store = MEMORY;`;

/** Zero for a database that is still empty. One from a newer release is refused untouched. */
export async function readVersion(): Promise<number> {
  const version = await withSql((sql) => sql.json<number>('PRAGMA user_version'));
  if (version <= MIGRATIONS.length) return version;
  // So that nothing, the error log included, writes to it.
  await disconnect();
  throw new Refusal(
    'This catalogue was saved by a newer version of the app. Update the app to open it.',
  );
}

export async function upgradeSchema(sql: Sql, fromVersion: number): Promise<void> {
  for (const migration of MIGRATIONS.slice(fromVersion)) await migration(sql);
  await sql.exec(`PRAGMA user_version = ${MIGRATIONS.length}`);
}

/** All or nothing, together with `fill`, which is given a database that has just been created. */
export async function migrate(version: number, fill?: (sql: Sql) => Promise<void>): Promise<void> {
  await withSql((sql) => sql.exec((version ? '' : FILE_LAYOUT) + CONNECTION_SETTINGS));
  if (version === MIGRATIONS.length) return;
  await transact(async (sql) => {
    await upgradeSchema(sql, version);
    if (!version) await fill?.(sql);
  });
}
