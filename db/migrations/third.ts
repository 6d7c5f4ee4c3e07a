// Release 1.2.0: kinds of collection, more roles, the order of choices, marks on photos, and history.
import { withLaterRoles } from '@/catalog/backup/upgrade';
import { kindProposedFor } from '@/catalog/collection/kinds';
import type { Draft } from '@/catalog/editor/drafts';
import type { FieldDef } from '@/catalog/types';

import type { Sql } from '../connection';

const ADDITIONS = `
  ALTER TABLE collections ADD COLUMN kind TEXT NOT NULL DEFAULT 'owned';
  ALTER TABLE fields ADD COLUMN sortsAlphabetically TEXT NOT NULL DEFAULT 'false';
  ALTER TABLE media ADD COLUMN marks TEXT;
  CREATE INDEX mediaByFile ON media (localUri);
  CREATE INDEX mediaByThumbnail ON media (thumbUri);
  CREATE TABLE history (
    seq INTEGER NOT NULL REFERENCES items (seq) ON DELETE CASCADE,
    at INTEGER NOT NULL,
    collectionId TEXT NOT NULL,
    body TEXT NOT NULL,
    UNIQUE (seq, at)
  );
  CREATE INDEX historyByAction ON history (collectionId, at);
  -- The earlier releases left deleted text in the file. A new database has no settings yet.
  INSERT INTO settings SELECT 'deletionsToErase', '1' WHERE EXISTS (SELECT 1 FROM settings);`;

const NAMES = 'SELECT json_group_object(id, name) FROM collections';

const FIELDS = `
  SELECT json_group_array(json_object(
    'id', id, 'name', name, 'type', type, 'role', role, 'isMoney', json(isMoney)))
  FROM (SELECT * FROM fields WHERE collectionId = ? ORDER BY "order")`;

const DRAFTS = 'SELECT json_group_object(key, json(body)) FROM drafts WHERE collectionId = ?';

function upgradedDraft(draft: Draft, stored: FieldDef[]): Draft {
  const added = draft.addedFields.map((field) => ({ ...field, sortsAlphabetically: false }));
  return {
    ...draft,
    addedFields: withLaterRoles([...stored, ...added]).slice(stored.length),
    media: draft.media.map((media) => ({ ...media, marks: null })),
  };
}

export async function third(sql: Sql): Promise<void> {
  await sql.exec(ADDITIONS);
  for (const [id, name] of Object.entries(await sql.json<Record<string, string>>(NAMES))) {
    await sql.run('UPDATE collections SET kind = ? WHERE id = ?', [kindProposedFor(name), id]);
    const fields = withLaterRoles(await sql.json<FieldDef[]>(FIELDS, [id]));
    await sql.run(
      `UPDATE fields SET role = value ->> 'role', isMoney = value -> 'isMoney'
       FROM json_each(?) WHERE fields.id = value ->> 'id'`,
      [JSON.stringify(fields)],
    );
    for (const [key, draft] of Object.entries(
      await sql.json<Record<string, Draft>>(DRAFTS, [id]),
    )) {
      const body = JSON.stringify(upgradedDraft(draft, fields));
      await sql.run('UPDATE drafts SET body = ? WHERE key = ?', [body, key]);
    }
  }
}
