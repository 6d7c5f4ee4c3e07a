// The history table: one row for each item that an action changed. It follows its item.
import type { HistoryEntry } from '@/catalog/history/entries';

import type { Sql } from './connection';
import type { Seqs } from './items';
import { IN_LIST } from './records';

// The body is JSON already: joining it in as text saves SQLite from parsing it.
const ENTRY = `'{"at":' || at || ',' || substr(body, 2)`;

/** By row number, oldest first. An item with no history is absent. */
export async function readHistory(sql: Sql, seqs: Seqs): Promise<Map<number, HistoryEntry[]>> {
  const rows = await sql.json<[number, HistoryEntry][]>(
    `SELECT '[' || coalesce(group_concat('[' || seq || ',' || ${ENTRY} || ']'), '') || ']'
     FROM (SELECT * FROM history WHERE seq ${IN_LIST} ORDER BY seq, at)`,
    [`[${seqs.join()}]`],
  );
  const histories = new Map<number, HistoryEntry[]>();
  for (const [seq, entry] of rows) {
    if (!histories.has(seq)) histories.set(seq, []);
    histories.get(seq)!.push(entry);
  }
  return histories;
}
