// Reads the indexes behind "the same figure".
import {
  LEADS,
  figureIndex,
  figuresLedBy,
  leadStart,
  rowsOf,
  type Lead,
} from '@/catalog/finding/figureIndex';
import { doubledRows, rowsAlsoIn } from '@/catalog/finding/figureMatching';
import type { FigureKeys } from '@/catalog/finding/likeness';
import { MEMBER_INDEX } from '@/catalog/index/entries';
import type { KeyList } from '@/catalog/index/keyList';
import { listOfPages, type PageText } from '@/catalog/index/pages';
import type { Template } from '@/catalog/types';

import type { Sql } from '../connection';
import { readIndex } from './read';

export function readFigureList(sql: Sql, collectionId: string, lead: Lead): Promise<KeyList> {
  return readIndex(sql, collectionId, figureIndex(lead));
}

export interface LedFigure {
  collectionId: string;
  keys: FigureKeys;
  rows: number[];
}

/** Those of every collection with this title's or barcode's key. Only their pages are read. */
export async function readFiguresLedBy(sql: Sql, lead: Lead, key: string): Promise<LedFigure[]> {
  if (!key) return [];
  const start = leadStart(key);
  const pages = await sql.json<(PageText & { collectionId: string })[]>(
    `SELECT json_group_array(json_object(
       'collectionId', collectionId, 'keys', keys, 'sizes', sizes, 'rows', "rows"))
     FROM indexes CROSS JOIN indexPages ON indexId = indexes.id
     WHERE name = ? AND start ->> 0 < ? AND start ->> 0 >= coalesce((
       SELECT max(start ->> 0) FROM indexPages WHERE indexId = indexes.id AND start ->> 0 < ?), '')
       AND instr(keys, ?)`,
    [figureIndex(lead), `${key} `, start, start],
  );
  return pages.flatMap(({ collectionId, ...page }) => {
    const list = listOfPages(page);
    return figuresLedBy(list, key).map((figure) => ({
      collectionId,
      keys: figure.keys,
      rows: rowsOf(list, figure),
    }));
  });
}

export function countOwnedWithoutCode(sql: Sql): Promise<number> {
  return sql.json(
    `SELECT total(iif(indexes.name = ?, rowCount, -rowCount))
     FROM collections JOIN indexes ON collectionId = collections.id JOIN indexPages ON indexId = indexes.id
     WHERE kind = 'owned' AND indexes.name IN (?, ?)`,
    [MEMBER_INDEX, MEMBER_INDEX, figureIndex('barcode')],
  );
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
