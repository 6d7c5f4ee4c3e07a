// The schema. A released migration is never edited: add another to the end.
import { Refusal } from '@/utils/errors';

import { disconnect, transact, withSql } from '../connection';
import { first } from './first';
import { second } from './second';

const MIGRATIONS = [first, second];

const CONNECTION_SETTINGS = `
  PRAGMA foreign_keys = ON;
  PRAGMA busy_timeout = 5000;
  PRAGMA journal_mode = WAL;
  PRAGMA journal_size_limit = 8000000;
  PRAGMA cache_size = -32000;
  PRAGMA temp_store = MEMORY;`;

export async function migrate(): Promise<{ wasCreated: boolean }> {
  const version = await withSql((sql) => sql.json<number>('PRAGMA user_version'));
  if (version > MIGRATIONS.length) {
    // So that nothing, the error log included, writes to it.
    await disconnect();
    throw new Refusal(
      'This catalogue was saved by a newer version of the app. Update the app to open it.',
    );
  }
  await withSql((sql) => sql.exec(CONNECTION_SETTINGS));
  for (const [index, migration] of MIGRATIONS.entries()) {
    if (index < version) continue;
    await transact(async (sql) => {
      await migration(sql);
      await sql.exec(`PRAGMA user_version = ${index + 1}`);
    });
  }
  return { wasCreated: version === 0 };
}
