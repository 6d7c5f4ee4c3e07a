// The settings that writes add to. The screens that show one follow the collections.
import type { Sql } from './connection';

type Counter = 'changesSinceBackup' | 'deletionsToErase';

export async function readCounter(sql: Sql, name: Counter): Promise<number> {
  return (await sql.json<number | null>('SELECT value FROM settings WHERE name = ?', [name])) ?? 0;
}

/** It never goes below zero. */
export async function addToCounter(sql: Sql, name: Counter, count: number): Promise<void> {
  if (!count) return;
  await sql.run(
    `INSERT INTO settings VALUES (?, max(CAST(? AS INTEGER), 0))
     ON CONFLICT DO UPDATE SET value = max(value + CAST(? AS INTEGER), 0)`,
    [name, count, count],
  );
}
