// The derived tables. Nothing in them is needed to read an item, and all can be made again.
import type { Sql } from '../connection';
import { forgetIndexes } from './cache';

export const DERIVED_TABLES = ['phrases', 'indexPages', 'indexes'];

/** A phrase's id is its index's id in the high half and its item's row number in the low. */
export const phraseId = (indexId: string, seq: string): string => `((${indexId}) << 32 | (${seq}))`;

export const PAGE_ORDER = 'start ->> 0, start ->> 1';

const SCHEMA = `
  CREATE TABLE indexes (
    id INTEGER PRIMARY KEY,
    collectionId TEXT NOT NULL REFERENCES collections (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    UNIQUE (collectionId, name)
  );
  CREATE TABLE indexPages (
    id INTEGER PRIMARY KEY,
    indexId INTEGER NOT NULL REFERENCES indexes (id) ON DELETE CASCADE,
    start TEXT NOT NULL,
    keyCount INTEGER NOT NULL,
    rowCount INTEGER NOT NULL,
    keys TEXT NOT NULL,
    sizes TEXT NOT NULL,
    "rows" TEXT NOT NULL
  );
  CREATE INDEX pagesInOrder ON indexPages (indexId, ${PAGE_ORDER}, rowCount);
  CREATE TABLE phrases (id INTEGER PRIMARY KEY, text TEXT NOT NULL);
  CREATE TRIGGER dropPhrases AFTER DELETE ON indexes BEGIN
    DELETE FROM phrases WHERE id > ${phraseId('old.id', '0')} AND id < ${phraseId('old.id + 1', '0')};
  END;`;

export function resetDerivedTables(sql: Sql): Promise<void> {
  forgetIndexes();
  return sql.exec(DERIVED_TABLES.map((name) => `DROP TABLE IF EXISTS ${name};`).join('') + SCHEMA);
}
