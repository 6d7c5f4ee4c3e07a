import { totalOf, type MoneyTotal } from '@/catalog/totals/totals';
import { readWorth } from '@/db/amounts';
import { withSql } from '@/db/connection';
import { readLastSeq } from '@/db/items';
import { giveWay, type Job } from '@/utils/job';

import { loadTemplates } from '../collections';

/** By collection, for those with an amount. Each is its own read, so a tap never waits for all. */
export async function listCollectionValues(job: Job = {}): Promise<Record<string, MoneyTotal>> {
  const values: Record<string, MoneyTotal> = {};
  for (const { collection, fields } of await loadTemplates()) {
    await giveWay(job);
    const worth = await withSql(async (sql) => readWorth(sql, fields, await readLastSeq(sql)));
    if (worth) values[collection.id] = totalOf(worth, worth.money!.list.rows);
  }
  return values;
}
