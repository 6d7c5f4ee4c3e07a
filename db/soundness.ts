// Some damage raises no error: SQLite reads a row that has been zeroed as an empty one.
import { DatabaseDamaged } from '@/utils/errors';

import { withSql } from './connection';
import { DERIVED_TABLES } from './index/tables';

/** Reads through the records, and has any damage repaired. Each table takes its own turn in the queue. */
export async function checkSoundness(): Promise<void> {
  const tables = await withSql((sql) =>
    sql.json<string[]>("SELECT json_group_array(name) FROM sqlite_schema WHERE type = 'table'"),
  );
  for (const table of tables.filter((name) => !DERIVED_TABLES.includes(name))) {
    await withSql(async (sql) => {
      const finding = await sql.text(`PRAGMA quick_check(${table})`);
      if (finding !== 'ok') throw new DatabaseDamaged(finding);
    });
  }
}
