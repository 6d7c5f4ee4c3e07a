// The collections and fields tables.
import { MEMBER_INDEX } from '@/catalog/index/entries';
import type { Collection, FieldDef, Template } from '@/catalog/types';
import { Refusal } from '@/utils/errors';

import { noteChanged } from './changedSubjects';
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
  'kind',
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
    'sortsAlphabetically',
    'min',
    'max',
    'step',
    'isMoney',
  ],
);

const TEMPLATE = `json_object('collection', json_object(${collections.properties}), 'fields', json((
  SELECT json_group_array(json_object(${fields.properties}))
  FROM (SELECT * FROM fields WHERE collectionId = collections.id ORDER BY "order") AS fields)))`;

export async function findTemplate(sql: Sql, collectionId: string): Promise<Template | undefined> {
  return (
    (await sql.json<Template | null>(`SELECT ${TEMPLATE} FROM collections WHERE id = ?`, [
      collectionId,
    ])) ?? undefined
  );
}

export async function readTemplate(sql: Sql, collectionId: string): Promise<Template> {
  const template = await findTemplate(sql, collectionId);
  if (!template) throw new Refusal('This collection no longer exists.');
  return template;
}

export function readAllTemplates(sql: Sql): Promise<Template[]> {
  return sql.json(
    `SELECT json_group_array(${TEMPLATE}) FROM (SELECT * FROM collections ORDER BY rowid) AS collections`,
  );
}

/** The first photo of the item that has the newest one. */
const AUTOMATIC_COVER = `
  SELECT thumbUri FROM items JOIN fields USING (collectionId)
  JOIN media ON media.id = "values" ->> ('$."' || fields.id || '"[0]')
  WHERE type = 'photos' AND items.id = (
    SELECT itemId FROM media WHERE collectionId = collections.id AND kind = 'photo'
    ORDER BY createdAt DESC, id DESC LIMIT 1)
  ORDER BY "order" LIMIT 1`;

export function readOverviews(sql: Sql): Promise<CollectionOverview[]> {
  return sql.json(`
    SELECT json_group_array(json_object(${collections.properties},
      'itemCount', (SELECT coalesce(sum(rowCount), 0) FROM indexes JOIN indexPages ON indexId = indexes.id
        WHERE collectionId = collections.id AND indexes.name = '${MEMBER_INDEX}'),
      'draftCount', (SELECT count(*) FROM drafts WHERE collectionId = collections.id),
      'coverThumb', coalesce(
        (SELECT thumbUri FROM media WHERE id = collections.coverMediaId),
        (${AUTOMATIC_COVER}))))
    FROM (SELECT * FROM collections ORDER BY rowid) AS collections`);
}

export async function writeTemplate(sql: Sql, template: Template): Promise<void> {
  noteChanged('template', 'collections', 'items');
  await collections.put(sql, [template.collection]);
  await fields.put(sql, template.fields);
  await sql.run(`DELETE FROM fields WHERE collectionId = ? AND id NOT ${IN_LIST}`, [
    template.collection.id,
    JSON.stringify(template.fields.map((field) => field.id)),
  ]);
}

/** Dates the collection unless `now` is null, and lets go of a cover that has moved out of it. */
export function settleCollection(
  sql: Sql,
  collectionId: string,
  now: string | null,
): Promise<void> {
  return sql.run(
    `UPDATE collections SET updatedAt = coalesce(?, updatedAt), coverMediaId = (
       SELECT id FROM media WHERE id = coverMediaId AND collectionId = collections.id)
     WHERE id = ?`,
    [now, collectionId],
  );
}

/** Everything that belongs to the collection follows by cascade. */
export function removeCollection(sql: Sql, collectionId: string): Promise<void> {
  noteChanged('template', 'collections', 'items', 'drafts');
  return sql.run('DELETE FROM collections WHERE id = ?', [collectionId]);
}
