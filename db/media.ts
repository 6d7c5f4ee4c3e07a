// The media table: one record for each file that an item holds.
import type { Media } from '@/catalog/types';

import type { Sql } from './connection';
import { IN_LIST, recordTable } from './records';

// The collection id is kept beside each record so that a cover is found without a scan.
export type PlacedMedia = Media & { collectionId: string };

const media = recordTable<PlacedMedia>(
  'media',
  [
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
  ],
  ['marks'],
);

/** In a query of the items table: the item's records, as JSON. */
export const MEDIA_OF_ITEM = `json((
  SELECT json_group_array(json_object(${media.propertiesWithout('collectionId')}))
  FROM media WHERE itemId = items.id))`;

export function writeMedia(sql: Sql, records: PlacedMedia[]): Promise<void> {
  return media.put(sql, records);
}

/** Of one collection, or of all when none is given. */
export async function readFileNames(sql: Sql, collectionId?: string): Promise<string[]> {
  const pairs = await sql.json<(string | null)[][]>(
    `SELECT json_group_array(json_array(localUri, thumbUri)) FROM media ${collectionId ? 'WHERE collectionId = ?' : ''}`,
    collectionId ? [collectionId] : [],
  );
  return pairs.flat().filter((name) => name !== null);
}

export async function removeMediaRecords(sql: Sql, ids: string[]): Promise<void> {
  if (ids.length) await sql.run(`DELETE FROM media WHERE id ${IN_LIST}`, [JSON.stringify(ids)]);
}
