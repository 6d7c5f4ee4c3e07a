// Makes the rows that were saved agree with one another again.
import { isEqual, mapValues } from 'es-toolkit';

import { RecoveredFields, recoveredCollection } from '@/catalog/backup/recovered';
import { fieldsWithDraft, keyOfDraft, withoutField } from '@/catalog/editor/drafts';
import { rulesOf } from '@/catalog/fields';
import { mediaIdsIn, withMediaIds } from '@/catalog/item/items';
import { withFields } from '@/catalog/template/templates';
import type { FieldDef, Media, Template } from '@/catalog/types';
import { nowIso } from '@/utils/time';

import type { Sql } from '../connection';
import { readDrafts, removeDraft, storeDraft } from '../drafts';
import { readRecord, readSeqs, visitRecords, writeItems } from '../items';
import { readAllTemplates, writeTemplate } from '../templates';

const lists = (media: Media[], id: string) => media.some((record) => record.id === id);

async function addLostCollections(sql: Sql): Promise<void> {
  const ids = await sql.json<string[]>(
    `SELECT json_group_array(collectionId) FROM (SELECT collectionId FROM fields
     UNION SELECT collectionId FROM items EXCEPT SELECT id FROM collections)`,
  );
  for (const [at, id] of ids.entries()) {
    const { name, kind, createdAt } = recoveredCollection(id, at, nowIso());
    await sql.run(
      'INSERT INTO collections (id, name, kind, createdAt, updatedAt) VALUES (?1, ?2, ?3, ?4, ?4)',
      [id, name, kind, createdAt],
    );
  }
}

/** Resolves with the fields that it adds for the values that have lost theirs. */
async function addLostFields(sql: Sql, template: Template, seqs: number[]): Promise<FieldDef[]> {
  const known = new Set(template.fields.map(({ id }) => id));
  const recovered = new RecoveredFields();
  await visitRecords(sql, seqs, {}, (records) => {
    for (const { values, media } of records) {
      for (const [id, value] of Object.entries(values))
        if (!known.has(id)) recovered.note(id, value, media);
    }
  });
  const added = recovered.fieldsFor(template);
  await writeTemplate(sql, withFields(template.collection, [...template.fields, ...added]));
  return added;
}

function dropLostMedia(sql: Sql, fields: FieldDef[], seqs: number[]): Promise<void> {
  return visitRecords(sql, seqs, {}, (records) =>
    writeItems(
      sql,
      records
        .filter(({ values, media }) => mediaIdsIn(values, fields).some((id) => !lists(media, id)))
        .map((item) => ({
          ...item,
          values: withMediaIds(item.values, fields, (id) => (lists(item.media, id) ? id : [])),
        })),
    ),
  );
}

/** What was typed for a lost field may not suit the type that it is given now. */
async function mendDrafts(sql: Sql, { collection, fields }: Template, added: FieldDef[]) {
  for (const stored of await readDrafts(sql, collection.id)) {
    const item = await readRecord(sql, stored.itemId);
    if (!item && !stored.isNew) {
      await removeDraft(sql, keyOfDraft(stored));
      continue;
    }
    const draft = added.reduce(withoutField, stored);
    const media = [...draft.media, ...(item?.media ?? [])];
    const holders = fieldsWithDraft(fields, draft).filter((field) => rulesOf(field).mediaKind);
    const inputs = mapValues(draft.inputs, (input, fieldId) =>
      holders.some(({ id }) => id === fieldId)
        ? (input as string[]).filter((id) => lists(media, id))
        : input,
    );
    if (!isEqual({ ...draft, inputs }, stored)) await storeDraft(sql, { ...draft, inputs });
  }
}

async function dropOrphans(sql: Sql): Promise<void> {
  await sql.run(
    `UPDATE collections SET coverMediaId = NULL
     WHERE coverMediaId NOT IN (SELECT media.id FROM media JOIN items ON items.id = itemId)`,
  );
  const orphans = await sql.json<Record<string, number[]>>(
    `SELECT json_group_object("table", json(rowids)) FROM (
       SELECT "table", json_group_array(rowid) AS rowids FROM pragma_foreign_key_check GROUP BY 1)`,
  );
  for (const [table, rowids] of Object.entries(orphans)) {
    await sql.run(`DELETE FROM ${table} WHERE rowid IN (SELECT value FROM json_each(?))`, [
      JSON.stringify(rowids),
    ]);
  }
}

/** For today's schema. An item is never dropped for the loss of something else. */
export async function mendReferences(sql: Sql): Promise<void> {
  await addLostCollections(sql);
  await dropOrphans(sql);
  for (const template of await readAllTemplates(sql)) {
    const seqs = await readSeqs(sql, template.collection.id);
    const added = await addLostFields(sql, template, seqs);
    await dropLostMedia(sql, [...template.fields, ...added], seqs);
    await mendDrafts(sql, template, added);
  }
}
