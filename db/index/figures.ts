// Reads the indexes behind "the same figure", and makes them anew when roles change.
import {
  LEADS,
  doubledRows,
  figureIndex,
  figureSources,
  rowsAlsoIn,
  type Lead,
} from '@/catalog/finding/figureIndex';
import type { KeyChanges, KeyList } from '@/catalog/index/keyList';
import type { FieldDef, Template } from '@/catalog/types';
import type { Job } from '@/utils/job';

import type { Sql } from '../connection';
import { readSeqs, visitRecords } from '../items';
import { forgetIndex } from './cache';
import { readIndex } from './read';
import { writePages } from './writePages';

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

/** Call it once the items are written. */
export async function refillFigureIndexes(
  sql: Sql,
  collectionId: string,
  fields: FieldDef[],
  job: Job,
): Promise<void> {
  const targets = figureSources(fields).map((source) => ({
    source,
    changes: new Map() as KeyChanges,
  }));
  await visitRecords(sql, await readSeqs(sql, collectionId), job, (records) => {
    for (const { source, changes } of targets) {
      for (const record of records) {
        const value = source.valueIn(record);
        for (const key of value ? source.entriesOf(value as never).keys : [])
          void (changes.get(key)?.push(record.seq) ?? changes.set(key, [record.seq]));
      }
    }
  });
  for (const { source, changes } of targets) {
    const index = [collectionId, source.name];
    forgetIndex(collectionId, source.name);
    await sql.run('DELETE FROM indexes WHERE collectionId = ? AND name = ?', index);
    await sql.run('INSERT INTO indexes (collectionId, name) VALUES (?, ?)', index);
    const id = await sql.json<number>('SELECT last_insert_rowid()');
    if (changes.size) await writePages(sql, new Map([[id, changes]]), job);
  }
}
