import { uniq } from 'es-toolkit';

import type { Collection } from '@/catalog/types';

import type { Sql } from './connection';

/** An item seldom has more photos than this, so the newest ones cover enough items. */
const PHOTOS_AN_ITEM = 8;

/** The cover's item, then those photographed last, then those added last. */
export async function readShowcaseSeqs(
  sql: Sql,
  { id, coverMediaId }: Collection,
  count: number,
): Promise<number[]> {
  const lists = await sql.json<number[][]>(
    `SELECT json_array(
       json((SELECT json_group_array(seq) FROM media JOIN items ON items.id = itemId WHERE media.id = ?)),
       json((SELECT json_group_array((SELECT seq FROM items WHERE id = itemId)) FROM (
         SELECT itemId FROM media WHERE collectionId = ? AND kind = 'photo'
         ORDER BY createdAt DESC, id DESC LIMIT ?))),
       json((SELECT json_group_array(seq) FROM (
         SELECT seq FROM items WHERE collectionId = ? ORDER BY seq DESC LIMIT ?))))`,
    [coverMediaId, id, count * PHOTOS_AN_ITEM, id, count],
  );
  return uniq(lists.flat()).slice(0, count);
}
