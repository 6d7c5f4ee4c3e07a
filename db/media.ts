// The media table: one record for each file that an item holds.
import { omit } from 'es-toolkit';

import type { Media } from '@/catalog/types';

import type { Sql } from './connection';
import { IN_LIST, recordTable } from './records';

// The collection id is kept beside each record so that a cover is found without a scan.
const media = recordTable<Media & { collectionId: string }>('media', [
  'id',
  'itemId',
  'collectionId',
  'kind',
  'localUri',
  'thumbUri',
  'mime',
  'bytes',
  'width',
  'height',
  'durationMs',
  'caption',
  'createdAt',
]);

export async function readMediaOfItems(sql: Sql, itemIds: string[]): Promise<Media[]> {
  const records = await media.select(sql, `WHERE itemId ${IN_LIST}`, [JSON.stringify(itemIds)]);
  return records.map((record) => omit(record, ['collectionId']));
}

export function writeMedia(sql: Sql, collectionId: string, records: Media[]): Promise<void> {
  return media.put(
    sql,
    records.map((record) => ({ ...record, collectionId })),
  );
}

async function readFileNamesWhere(sql: Sql, where: string, params: string[]): Promise<string[]> {
  const pairs = await sql.json<(string | null)[][]>(
    `SELECT json_group_array(json_array(localUri, thumbUri)) FROM media WHERE ${where}`,
    params,
  );
  return pairs.flat().filter((name) => name !== null);
}

/** Of one collection, or of all when none is given. */
export function readFileNames(sql: Sql, collectionId?: string): Promise<string[]> {
  return collectionId
    ? readFileNamesWhere(sql, 'collectionId = ?', [collectionId])
    : readFileNamesWhere(sql, 'true', []);
}

/** Returns the files to delete once the transaction has committed. */
export async function removeMedia(sql: Sql, ids: string[]): Promise<string[]> {
  if (!ids.length) return [];
  const params = [JSON.stringify(ids)];
  const files = await readFileNamesWhere(sql, `id ${IN_LIST}`, params);
  await sql.run(`DELETE FROM media WHERE id ${IN_LIST}`, params);
  return files;
}
