// The collections and fields tables.
import type { Collection, FieldDef, Template } from '@/catalog/types';
import { Refusal } from '@/utils/errors';

import type { Sql } from './connection';
import { IN_LIST, recordTable } from './records';

export interface CollectionOverview extends Collection {
  itemCount: number;
  draftCount: number;
  coverThumb: string | null;
}

const collections = recordTable<Collection>('collections', [
  'id',
  'name',
  'coverMediaId',
  'createdAt',
  'updatedAt',
]);

const fields = recordTable<FieldDef>(
  'fields',
  ['id', 'collectionId', 'name', 'type', 'order', 'role', 'decimals', 'currency'],
  [
    'required',
    'showInList',
    'searchable',
    'options',
    'optionColors',
    'chooseOne',
    'min',
    'max',
    'step',
    'isMoney',
  ],
);

export async function readTemplate(sql: Sql, collectionId: string): Promise<Template> {
  const [collection] = await collections.select(sql, 'WHERE id = ?', [collectionId]);
  if (!collection) throw new Refusal('This collection no longer exists.');
  return {
    collection,
    fields: await fields.select(sql, 'WHERE collectionId = ? ORDER BY "order"', [collectionId]),
  };
}

export async function readAllTemplates(sql: Sql): Promise<Template[]> {
  const allFields = await fields.select(sql, 'ORDER BY "order"');
  return (await collections.select(sql, 'ORDER BY rowid')).map((collection) => ({
    collection,
    fields: allFields.filter((field) => field.collectionId === collection.id),
  }));
}

export function readOverviews(sql: Sql): Promise<CollectionOverview[]> {
  return sql.json(`
    SELECT json_group_array(json_object(${collections.properties},
      'itemCount', (SELECT count(*) FROM items WHERE collectionId = collections.id),
      'draftCount', (SELECT count(*) FROM drafts WHERE collectionId = collections.id),
      'coverThumb', coalesce(
        (SELECT thumbUri FROM media WHERE id = collections.coverMediaId),
        (SELECT thumbUri FROM media WHERE collectionId = collections.id AND kind = 'photo'
         ORDER BY createdAt DESC LIMIT 1))))
    FROM (SELECT * FROM collections ORDER BY rowid) AS collections`);
}

export function writeCollection(sql: Sql, collection: Collection): Promise<void> {
  return collections.put(sql, [collection]);
}

export async function writeTemplate(sql: Sql, template: Template): Promise<void> {
  await writeCollection(sql, template.collection);
  await fields.put(sql, template.fields);
  await sql.run(`DELETE FROM fields WHERE collectionId = ? AND id NOT ${IN_LIST}`, [
    template.collection.id,
    JSON.stringify(template.fields.map((field) => field.id)),
  ]);
}

export function touchCollection(sql: Sql, collectionId: string, now: string): Promise<void> {
  return sql.run('UPDATE collections SET updatedAt = ? WHERE id = ?', [now, collectionId]);
}

/** Everything that belongs to the collection follows by cascade. */
export function removeCollection(sql: Sql, collectionId: string): Promise<void> {
  return sql.run('DELETE FROM collections WHERE id = ?', [collectionId]);
}
