// Reads back everything that is stored, and checks that its parts agree.
import fs from 'node:fs';

import { groupBy, mapValues, omit, sortBy, uniq } from 'es-toolkit';

import { rulesOf } from '@/catalog/fields';
import { joinPages } from '@/catalog/index/pages';
import { filesOf, mediaIdsIn } from '@/catalog/items';
import { DEFAULT_VIEW, withFieldIds } from '@/catalog/views';
import { withSql } from '@/db/connection';
import { readDrafts } from '@/db/drafts';
import { readRecords, readSeqs } from '@/db/items';
import { readFileNames } from '@/db/media';
import { readAllTemplates } from '@/db/templates';
import { readViews } from '@/db/viewChoices';
import { rebuildIndexes } from '@/services/lifecycle';

import phone from './phone';

const bytesOf = (name) => name && fs.readFileSync(phone.mediaPath(name), 'base64');

function readShelves() {
  return withSql(async (sql) => {
    const shelves = [];
    for (const template of await readAllTemplates(sql)) {
      const { id } = template.collection;
      const items = await readRecords(sql, await readSeqs(sql, id));
      const media = items.flatMap((item) => item.media);
      shelves.push({
        ...template,
        view: (await readViews(sql))[id] ?? DEFAULT_VIEW,
        items,
        media,
        drafts: await readDrafts(sql, id),
      });
    }
    return shelves;
  });
}

function withNamesForIds({ collection, fields, view, items, media, drafts }) {
  const nameOf = (id) => fields.find((field) => field.id === id)?.name ?? id;
  const fileOf = (mediaId, records = media) => {
    const record = records.find(({ id }) => id === mediaId);
    if (!record) return mediaId;
    const facts = omit(record, ['id', 'itemId', 'localUri', 'thumbUri']);
    return { ...facts, content: bytesOf(record.localUri), thumbnail: bytesOf(record.thumbUri) };
  };
  const byName = (values, records) =>
    Object.fromEntries(
      Object.entries(values).map(([id, value]) => {
        const field = fields.find((candidate) => candidate.id === id);
        const isMedia = field && rulesOf(field).mediaKind;
        return [nameOf(id), isMedia ? value.map((mediaId) => fileOf(mediaId, records)) : value];
      }),
    );
  return {
    ...omit(collection, ['id']),
    coverMediaId: fileOf(collection.coverMediaId),
    view: withFieldIds(view, nameOf),
    fields: fields.map((field) => omit(field, ['id', 'collectionId'])),
    items: items.map(({ createdAt, updatedAt, values }) => ({
      createdAt,
      updatedAt,
      values: byName(values),
    })),
    drafts: sortBy(drafts, ['itemId']).map((draft) =>
      byName(draft.inputs, [...draft.media, ...media]),
    ),
  };
}

/** With names in place of ids and bytes in place of file names, so that two copies compare equal. */
export async function readContents() {
  return (await readShelves()).map(withNamesForIds);
}

/** Each index whole, however it is cut into pages, and each phrase. */
function readDerivedTables() {
  return withSql(async (sql) => {
    const pages = await sql.json(
      `SELECT json_group_array(json_object('index', collectionId || name, 'page', json(body)))
       FROM indexPages LEFT JOIN indexes ON indexes.id = indexId`,
    );
    const phrases = await sql.json(
      `SELECT json_group_array(json_array(collectionId, name, phrases.id & 4294967295, text))
       FROM phrases LEFT JOIN indexes ON indexes.id = phrases.id >> 32`,
    );
    const lists = mapValues(
      groupBy(pages, ({ index }) => index),
      (own) => joinPages(own.map(({ page }) => page)),
    );
    return { lists, phrases: phrases.map((row) => JSON.stringify(row)).sort() };
  });
}

/** Every listed file has its record, records and files match, and the indexes match a rebuild. */
export async function expectConsistent() {
  const shelves = await readShelves();
  for (const { fields, items, media } of shelves) {
    const listed = items.flatMap(({ values }) => mediaIdsIn(values, fields));
    expect(listed.sort()).toEqual(media.map(({ id }) => id).sort());
  }
  const drafted = shelves.flatMap(({ drafts }) => drafts.flatMap(({ media }) => filesOf(media)));
  const recorded = await withSql((sql) => readFileNames(sql));
  expect(phone.mediaFiles()).toEqual(uniq([...recorded, ...drafted]).sort());
  expect(await withSql((sql) => sql.json('SELECT count(*) FROM pragma_foreign_key_check'))).toBe(0);

  const derived = await readDerivedTables();
  await rebuildIndexes();
  expect(derived).toEqual(await readDerivedTables());
}
