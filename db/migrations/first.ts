// Release 1.0.0.
import type { Sql } from '../connection';

const SCHEMA = `
  CREATE TABLE collections (
    id TEXT PRIMARY KEY NOT NULL,
    name TEXT NOT NULL,
    coverMediaId TEXT REFERENCES media (id) ON DELETE SET NULL DEFERRABLE INITIALLY DEFERRED,
    titleFieldId TEXT,
    sortFieldId TEXT,
    sortDir TEXT NOT NULL,
    thenFieldId TEXT,
    thenDir TEXT NOT NULL,
    viewMode TEXT NOT NULL,
    tableFieldIds TEXT NOT NULL,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL
  );
  CREATE TABLE fields (
    id TEXT PRIMARY KEY NOT NULL,
    collectionId TEXT NOT NULL REFERENCES collections (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    type TEXT NOT NULL,
    "order" INTEGER NOT NULL,
    required TEXT NOT NULL,
    showInList TEXT NOT NULL,
    searchable TEXT NOT NULL,
    options TEXT NOT NULL,
    min TEXT NOT NULL,
    max TEXT NOT NULL,
    step TEXT NOT NULL,
    decimals INTEGER NOT NULL
  );
  CREATE INDEX fieldsByCollection ON fields (collectionId, "order");
  CREATE TABLE items (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    collectionId TEXT NOT NULL REFERENCES collections (id) ON DELETE CASCADE,
    createdAt TEXT NOT NULL,
    updatedAt TEXT NOT NULL,
    "values" TEXT NOT NULL
  );
  CREATE INDEX itemsByCollection ON items (collectionId);
  CREATE TABLE media (
    id TEXT PRIMARY KEY NOT NULL,
    itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
    collectionId TEXT NOT NULL,
    kind TEXT NOT NULL,
    localUri TEXT NOT NULL,
    thumbUri TEXT,
    mime TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    width INTEGER,
    height INTEGER,
    durationMs INTEGER,
    createdAt TEXT NOT NULL
  );
  CREATE INDEX mediaByItem ON media (itemId);
  CREATE INDEX mediaByAge ON media (collectionId, kind, createdAt);
  CREATE TABLE drafts (
    key TEXT PRIMARY KEY NOT NULL,
    collectionId TEXT NOT NULL REFERENCES collections (id) ON DELETE CASCADE,
    body TEXT NOT NULL
  );
  CREATE TABLE settings (name TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);

  CREATE TABLE indexes (
    id INTEGER PRIMARY KEY,
    collectionId TEXT NOT NULL REFERENCES collections (id) ON DELETE CASCADE,
    name TEXT NOT NULL,
    UNIQUE (collectionId, name)
  );
  CREATE TABLE sortKeys (
    indexId INTEGER NOT NULL REFERENCES indexes (id) ON DELETE CASCADE,
    key NOT NULL,
    seqs TEXT NOT NULL,
    PRIMARY KEY (indexId, key)
  ) WITHOUT ROWID;
  CREATE TABLE searchText (
    indexId INTEGER NOT NULL REFERENCES indexes (id) ON DELETE CASCADE,
    seq INTEGER NOT NULL,
    text TEXT NOT NULL,
    PRIMARY KEY (indexId, seq)
  ) WITHOUT ROWID;`;

export const first = (sql: Sql): Promise<void> => sql.exec(SCHEMA);
