// Release 1.1.0: roles, money, option colours, captions, and views in a table of their own.
// The derived tables are made by the rebuild that follows it.
import { upgradeDraft, upgradeFields, upgradeView, type FirstChoices } from '@/catalog/upgrade';

import type { Sql } from '../connection';
import { readDrafts, storeDraft } from '../drafts';
import { readAllTemplates, writeTemplate } from '../templates';
import { writeView } from '../viewChoices';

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

export async function second(sql: Sql): Promise<void> {
  const choicesOf = await sql.json<Record<string, FirstChoices>>(CHOICES);
  await sql.exec(
    ADDITIONS + MOVED.map((name) => `ALTER TABLE collections DROP COLUMN ${name};`).join(''),
  );
  for (const { collection, fields } of await readAllTemplates(sql)) {
    const choices = choicesOf[collection.id]!;
    await writeTemplate(sql, { collection, fields: upgradeFields(fields, choices.titleFieldId) });
    await writeView(sql, collection.id, upgradeView(choices));
    for (const draft of await readDrafts(sql, collection.id)) {
      await storeDraft(sql, upgradeDraft(draft, fields, choices.titleFieldId));
    }
  }
}
