// The history table: one row for each item that an action changed. It follows its item.
import type { HistoryRecord } from '@/catalog/history/entries';
import { giveWay, type Job } from '@/utils/job';

import type { Sql } from './connection';

const RECORDS_AT_ONCE = 1_000;

// The body is JSON already: joining it in as text saves SQLite from parsing it.
const RECORD = `'{"itemId":' || json_quote(items.id) || ',"at":' || at || ',' || substr(body, 2)`;

/** All of it, some at a time. */
export async function visitHistory(
  sql: Sql,
  job: Job,
  visit: (records: HistoryRecord[]) => Promise<void> | void,
): Promise<void> {
  for (let last: number | null = 0; ;) {
    const [next, records]: [number | null, HistoryRecord[]] = await sql.json(
      `SELECT '[' || coalesce(max(row), 'null') || ',[' || coalesce(group_concat(${RECORD}), '') || ']]'
       FROM (SELECT rowid AS row, * FROM history WHERE rowid > ? ORDER BY rowid LIMIT ${RECORDS_AT_ONCE})
       JOIN items USING (seq)`,
      [last],
    );
    if (next === null) return;
    last = next;
    await visit(records);
    await giveWay(job);
  }
}

/** Their items must be stored already. A record without one is dropped. */
export async function addHistory(sql: Sql, records: HistoryRecord[]): Promise<void> {
  if (!records.length) return;
  await sql.run(
    `INSERT OR IGNORE INTO history
     SELECT seq, value ->> 'at', collectionId, json_remove(value, '$.itemId', '$.at')
     FROM json_each(?) CROSS JOIN items ON items.id = value ->> 'itemId'`,
    [JSON.stringify(records)],
  );
}
