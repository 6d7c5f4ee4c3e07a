// The rows that an export holds, read a chunk at a time.
import type { FieldDef } from '@/catalog/types';
import { withSql } from '@/db/connection';
import { readRows, type ItemRow } from '@/db/items';
import { runQuery, type ItemQuery, type QueryResult } from '@/db/query';
import { checkSoundness } from '@/db/soundness';
import { Refusal } from '@/utils/errors';
import { advance, giveWay, type Job } from '@/utils/job';

/** The step that hands a finished export to the collector. */
export type Share = () => Promise<void>;

export async function listToExport(query: ItemQuery, fields: FieldDef[]): Promise<QueryResult> {
  if (!fields.length) throw new Refusal('Choose at least one field to export.');
  // An export from a damaged file would be silently short.
  await checkSoundness();
  const listed = await withSql((sql) => runQuery(sql, query));
  if (!listed.seqs.length) throw new Refusal('There are no items to export.');
  return listed;
}

export async function rowsToExport(query: ItemQuery, fields: FieldDef[]): Promise<Int32Array> {
  return (await listToExport(query, fields)).seqs;
}

export interface ExportCount {
  count: number;
  /** In the whole collection. */
  total: number;
}

export async function countToExport(query: ItemQuery): Promise<ExportCount> {
  const { seqs, total } = await withSql((sql) => runQuery(sql, query));
  return { count: seqs.length, total };
}

export async function* chunksOf(
  seqs: Int32Array,
  size: number,
  job: Job,
): AsyncGenerator<ItemRow[]> {
  for (let start = 0; start < seqs.length; start += size) {
    advance(job, start, seqs.length);
    await giveWay(job);
    const rows = await withSql((sql) => readRows(sql, seqs.subarray(start, start + size)));
    yield rows.filter((row) => row !== null);
  }
  advance(job, seqs.length, seqs.length);
}
