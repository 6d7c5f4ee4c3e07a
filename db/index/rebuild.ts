import { sumBy } from 'es-toolkit';

import { indexVersionFor } from '@/catalog/index/entries';
import { deviceLocale } from '@/device/system/locale';
import { advance, type Job } from '@/utils/job';

import type { Sql } from '../connection';
import { readSeqs, visitRecords } from '../items';
import { readSetting, writeSetting } from '../settings';
import { readAllTemplates } from '../templates';
import { resetDerivedTables } from './tables';
import { IndexWriter } from './writer';

/** False after an upgrade, and once the device's language has another alphabet. */
export async function hasCurrentIndexes(sql: Sql): Promise<boolean> {
  return (await readSetting(sql, 'indexVersion')) === indexVersionFor(deviceLocale());
}

/** Makes the derived tables anew from the items. Run it in a transaction. */
export async function rebuildDerivedTables(
  sql: Sql,
  job: Job = {},
  seqsOf = readSeqs,
): Promise<void> {
  await resetDerivedTables(sql);
  const collections = [];
  for (const { collection, fields } of await readAllTemplates(sql)) {
    collections.push({ id: collection.id, fields, seqs: await seqsOf(sql, collection.id) });
  }
  const total = sumBy(collections, ({ seqs }) => seqs.length);
  let done = 0;
  for (const { id, fields, seqs } of collections) {
    const writer = new IndexWriter(sql, id, { before: [], after: fields }, job);
    await visitRecords(sql, seqs, {}, async (records) => {
      for (const record of records) writer.note(record.seq, undefined, record);
      await writer.keepUp();
      advance(job, (done += records.length), total);
    });
    await writer.finish();
  }
  await writeSetting(sql, 'indexVersion', indexVersionFor(deviceLocale()));
}
