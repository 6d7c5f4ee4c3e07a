// Some damage raises no error: SQLite reads a row that has been zeroed as an empty one.
import { DatabaseDamaged } from '@/utils/errors';

import { withSql } from './connection';

/** About 25 ms of checking. */
const QUICK_BYTES = 16 * 2 ** 20;

/** Reads through the whole file, which holds up every other query, and has any damage repaired. */
export function checkSoundness(): Promise<void> {
  return withSql(async (sql) => {
    const finding = await sql.text('PRAGMA quick_check(1)');
    if (finding !== 'ok') throw new DatabaseDamaged(finding);
  });
}

export async function checkSoundnessIfQuick(): Promise<void> {
  const bytes = await withSql((sql) =>
    sql.json<number>('SELECT page_count * page_size FROM pragma_page_count, pragma_page_size'),
  );
  if (bytes <= QUICK_BYTES) await checkSoundness();
}
