import type { FieldDef } from '@/catalog/types';
import { withSql } from '@/db/connection';
import { readHolders } from '@/db/matches';

/** Whether any item has a value in any of these fields. */
export async function isAnyHeld(fields: FieldDef[]): Promise<boolean> {
  if (!fields.length) return false;
  return withSql(async (sql) => {
    for (const field of fields) if ((await readHolders(sql, field)).length) return true;
    return false;
  });
}
