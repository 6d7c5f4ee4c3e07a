// What can still be read from a damaged database, and how its derived tables are made anew.
import { chunk } from 'es-toolkit';

import { ifDamaged } from '@/utils/errors';
import { giveWay, type Job } from '@/utils/job';

import { inTransaction, type Sql } from './connection';
import { rebuildDerivedTables } from './index/rebuild';
import { DERIVED_TABLES } from './index/tables';
import { BATCH_SIZE, readRecords, readSeqs, type StoredRecord } from './items';
import { writeSetting } from './settings';
import { vacuum } from './space';
import { readAllTemplates } from './templates';

/** With those of release 1.0.0, which its upgrade must be able to drop. */
const DISPOSABLE = `tbl_name IN ('${[...DERIVED_TABLES, 'sortKeys', 'searchText'].join("', '")}')`;

/** Resolves with false if any item was passed over. Not in a transaction: one bad read spoils it. */
export async function visitReadable(
  sql: Sql,
  collectionId: string,
  job: Job,
  visit: (records: StoredRecord[]) => Promise<void> | void,
): Promise<boolean> {
  const seqs = await readSeqs(sql, collectionId).catch(ifDamaged(null));
  let isWhole = seqs !== null;
  async function visitSome(some: number[]): Promise<void> {
    await giveWay(job);
    const records = await readRecords(sql, some).catch(ifDamaged(null));
    if (records) return visit(records);
    if (some.length === 1) return void (isWhole = false);
    for (const half of chunk(some, Math.ceil(some.length / 2))) await visitSome(half);
  }
  for (const batch of chunk(seqs ?? [], BATCH_SIZE)) await visitSome(batch);
  return isWhole;
}

/** A table with a bad page cannot be dropped, so it is struck from the schema and made again. */
export async function replaceDamagedDerivedTables(sql: Sql): Promise<void> {
  const isSound = await sql
    .json<number>(
      `SELECT count(*) = 0 FROM sqlite_schema, pragma_quick_check(name)
       WHERE type = 'table' AND ${DISPOSABLE} AND quick_check <> 'ok'`,
    )
    .catch(ifDamaged(false));
  if (isSound) return;
  const definitions = await sql.json<string[]>(
    `SELECT json_group_array(sql) FROM (
       SELECT sql FROM sqlite_schema WHERE ${DISPOSABLE} AND sql NOT NULL ORDER BY type <> 'table')`,
  );
  await inTransaction(sql, async () => {
    await writeSetting(sql, 'indexVersion', null);
    await sql.exec(
      `PRAGMA writable_schema = ON; DELETE FROM sqlite_schema WHERE ${DISPOSABLE};
       PRAGMA writable_schema = RESET; ${definitions.join(';')}`,
    );
  });
  // The bad pages belong to no table any more.
  await vacuum(sql).catch(() => undefined);
}

/** Indexes every item that can be read. Resolves with the names of collections that have others. */
export async function rebuildDespiteDamage(sql: Sql, job: Job = {}): Promise<string[]> {
  await replaceDamagedDerivedTables(sql);
  const readable = new Map<string, number[]>();
  const damaged: string[] = [];
  for (const { collection } of await readAllTemplates(sql)) {
    const seqs: number[] = [];
    const isWhole = await visitReadable(sql, collection.id, job, (records) => {
      seqs.push(...records.map(({ seq }) => seq));
    });
    readable.set(collection.id, seqs);
    if (!isWhole) damaged.push(collection.name);
  }
  await inTransaction(sql, () =>
    rebuildDerivedTables(sql, job, async (_, id) => readable.get(id) ?? []),
  );
  return damaged;
}
