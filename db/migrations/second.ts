// Release 1.1.0: roles, money, option colours, captions, and views in a table of their own.
// The derived tables are made by the rebuild that follows it.
import {
  upgradeDraft,
  upgradeFields,
  upgradeView,
  type FirstChoices,
  type FirstField,
} from '@/catalog/backup/upgrade';
import type { Draft } from '@/catalog/editor/drafts';

import type { Sql } from '../connection';

const ADDITIONS = `
  ALTER TABLE fields ADD COLUMN role TEXT;
  ALTER TABLE fields ADD COLUMN optionColors TEXT NOT NULL DEFAULT '[]';
  ALTER TABLE fields ADD COLUMN chooseOne TEXT NOT NULL DEFAULT 'false';
  ALTER TABLE fields ADD COLUMN isMoney TEXT NOT NULL DEFAULT 'false';
  ALTER TABLE fields ADD COLUMN currency TEXT;
  ALTER TABLE media ADD COLUMN caption TEXT;
  DROP TABLE sortKeys;
  DROP TABLE searchText;
  DROP TABLE indexes;
  CREATE TABLE views (
    collectionId TEXT PRIMARY KEY NOT NULL REFERENCES collections (id) ON DELETE CASCADE,
    body TEXT NOT NULL
  );`;

const MOVED = [
  'titleFieldId',
  'sortFieldId',
  'sortDir',
  'thenFieldId',
  'thenDir',
  'viewMode',
  'tableFieldIds',
];

const CHOICES = `
  SELECT json_group_object(id, json_object(
    'titleFieldId', titleFieldId, 'sortFieldId', sortFieldId, 'sortDir', sortDir,
    'thenFieldId', thenFieldId, 'thenDir', thenDir, 'viewMode', viewMode,
    'tableFieldIds', json(tableFieldIds))) FROM collections`;

const FIELDS = `
  SELECT json_group_array(json_object(
    'id', id, 'name', name, 'type', type, 'decimals', decimals, 'options', json(options)))
  FROM (SELECT * FROM fields WHERE collectionId = ? ORDER BY "order")`;

const DRAFTS = 'SELECT json_group_object(key, json(body)) FROM drafts WHERE collectionId = ?';

export async function second(sql: Sql): Promise<void> {
  const choicesOf = await sql.json<Record<string, FirstChoices>>(CHOICES);
  await sql.exec(
    ADDITIONS + MOVED.map((name) => `ALTER TABLE collections DROP COLUMN ${name};`).join(''),
  );
  for (const [id, choices] of Object.entries(choicesOf)) {
    const fields = await sql.json<FirstField[]>(FIELDS, [id]);
    await sql.run(
      `UPDATE fields SET role = value ->> 'role', isMoney = value -> 'isMoney',
         optionColors = value -> 'optionColors'
       FROM json_each(?) WHERE fields.id = value ->> 'id'`,
      [JSON.stringify(upgradeFields(fields, choices.titleFieldId))],
    );
    await sql.run('INSERT INTO views VALUES (?, ?)', [id, JSON.stringify(upgradeView(choices))]);
    for (const [key, draft] of Object.entries(
      await sql.json<Record<string, Draft>>(DRAFTS, [id]),
    )) {
      const body = JSON.stringify(upgradeDraft(draft, fields, choices.titleFieldId));
      await sql.run('UPDATE drafts SET body = ? WHERE key = ?', [body, key]);
    }
  }
}
