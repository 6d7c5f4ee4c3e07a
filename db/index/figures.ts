// Reads the indexes behind "the same figure".
import {
  LEADS,
  doubledRows,
  figureIndex,
  rowsAlsoIn,
  type Lead,
} from '@/catalog/finding/figureIndex';
import type { KeyList } from '@/catalog/index/keyList';
import type { Template } from '@/catalog/types';

import type { Sql } from '../connection';
import { readIndex } from './read';

export function readFigureList(sql: Sql, collectionId: string, lead: Lead): Promise<KeyList> {
  return readIndex(sql, collectionId, figureIndex(lead));
}

/** The rows that are the same figure as another of their collection. A row may come twice. */
export async function readDoubles(sql: Sql, { collection }: Template): Promise<number[]> {
  let rows: number[] = [];
  for (const lead of LEADS)
    rows = rows.concat(doubledRows(await readFigureList(sql, collection.id, lead)));
  return rows;
}

/** The rows that are the same figure as one in another, owned collection. A row may come twice. */
export async function readOwnedElsewhere(sql: Sql, { collection }: Template): Promise<number[]> {
  const shelves = await sql.json<string[]>(
    "SELECT json_group_array(id) FROM collections WHERE kind = 'owned' AND id != ?",
    [collection.id],
  );
  let rows: number[] = [];
  for (const lead of LEADS) {
    for (const shelf of shelves) {
      const owned = await readFigureList(sql, shelf, lead);
      if (owned.keys.length)
        rows = rows.concat(rowsAlsoIn(await readFigureList(sql, collection.id, lead), owned));
    }
  }
  return rows;
}
