// Reads the indexes behind "the same figure".
import { difference } from 'es-toolkit';

import {
  figureIndex,
  figuresLedBy,
  leadStart,
  rowsOf,
  type Lead,
} from '@/catalog/finding/figureIndex';
import { doubledRows, rowsAlsoIn } from '@/catalog/finding/figureMatching';
import type { FigureKeys } from '@/catalog/finding/likeness';
import { withoutSharedCodes, type FigureLists } from '@/catalog/finding/sharedCodes';
import { MEMBER_INDEX, orderIndex } from '@/catalog/index/entries';
import type { KeyList } from '@/catalog/index/keyList';
import { listOfPages, type PageText } from '@/catalog/index/pages';
import { inStock } from '@/catalog/shopping/inStock';
import { fieldWithRole } from '@/catalog/template/roles';
import type { Template } from '@/catalog/types';

import type { Sql } from '../connection';
import { readAllTemplates } from '../templates';
import { readExtent, readIndex } from './read';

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

/** Of an owned collection, without the figures whose Quantity is 0. */
export async function readFiguresInStock(sql: Sql, shelf: Template, lead: Lead): Promise<KeyList> {
  const list = await readFigureList(sql, shelf.collection.id, lead);
  const quantity = fieldWithRole('quantity', shelf.fields);
  if (!quantity || !list.keys.length) return list;
  return inStock(list, await readIndex(sql, shelf.collection.id, orderIndex(quantity.id)));
}

async function readFigureLists(sql: Sql, { collection: { id } }: Template): Promise<FigureLists> {
  return {
    title: await readFigureList(sql, id, 'title'),
    barcode: await readFigureList(sql, id, 'barcode'),
    lastSeq: (await readExtent(sql, id))[1],
  };
}

/** A figure that was entered twice may have been named twice. Doubles only lists it, so it asks less. */
const NAMES_OF_A_DOUBLE = 2;

/** The rows that are the same figure as another of their collection. A row may come twice. */
export async function readDoubles(sql: Sql, template: Template): Promise<number[]> {
  const lists = await readFigureLists(sql, template);
  const coded = withoutSharedCodes(doubledRows(lists.barcode), [lists], NAMES_OF_A_DOUBLE);
  return doubledRows(lists.title).concat(coded);
}

/** The rows that are the same figure as one in another, owned collection. A row may come twice. */
export async function readOwnedElsewhere(sql: Sql, template: Template): Promise<number[]> {
  const { id } = template.collection;
  async function readAlsoIn(shelf: Template, lead: Lead): Promise<number[]> {
    const owned = await readFiguresInStock(sql, shelf, lead);
    return owned.keys.length ? rowsAlsoIn(await readFigureList(sql, id, lead), owned) : [];
  }
  let rows: number[] = [];
  for (const shelf of await readAllTemplates(sql)) {
    if (shelf.collection.kind !== 'owned' || shelf.collection.id === id) continue;
    const byTitle = await readAlsoIn(shelf, 'title');
    const byCodeAlone = difference(await readAlsoIn(shelf, 'barcode'), byTitle);
    rows = rows.concat(byTitle);
    if (!byCodeAlone.length) continue;
    const both = [await readFigureLists(sql, template), await readFigureLists(sql, shelf)];
    rows = rows.concat(withoutSharedCodes(byCodeAlone, both));
  }
  return rows;
}
