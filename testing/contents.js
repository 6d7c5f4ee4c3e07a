// Reads back everything that is stored, and checks that its parts agree.
import fs from 'node:fs';

import { mapKeys, omit, sortBy, uniq } from 'es-toolkit';

import { rulesOf } from '@/catalog/fields';
import { filesOf, mediaIdsIn } from '@/catalog/item/items';
import { DEFAULT_VIEW, withFieldIds } from '@/catalog/order/views';
import { withSql } from '@/db/connection';
import { readDrafts } from '@/db/drafts';
import { readHistoryOf } from '@/db/history';
import { readRecords, readSeqs } from '@/db/items';
import { readFileNames } from '@/db/media';
import { readAllTemplates, readOverviews } from '@/db/templates';
import { readViews } from '@/db/viewChoices';
import { rebuildIndexes } from '@/services/lifecycle';
import { startStretch } from '@/utils/job';

import { readDerivedTables } from './derivedTables';
import phone from './phone';

const bytesOf = (name) => name && fs.readFileSync(phone.mediaPath(name), 'base64');

export function readShelves() {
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
        history: await readHistoryOf(
          sql,
          items.map(({ seq }) => seq),
        ),
        drafts: await readDrafts(sql, id),
      });
    }
    return shelves;
  });
}

function withNamesForIds({ collection, fields, view, items, media, drafts }) {
  const known = [...fields, ...drafts.flatMap(({ addedFields }) => addedFields)];
  const nameOf = (id) => known.find((field) => field.id === id)?.name ?? id;
  const fileOf = (mediaId, records = media) => {
    const record = records.find(({ id }) => id === mediaId);
    if (!record) return mediaId;
    const facts = omit(record, ['id', 'itemId', 'localUri', 'thumbUri']);
    return { ...facts, content: bytesOf(record.localUri), thumbnail: bytesOf(record.thumbUri) };
  };
  const byName = (values, records) =>
    Object.fromEntries(
      Object.entries(values).map(([id, value]) => {
        const field = known.find((candidate) => candidate.id === id);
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

/** The same, with each item's changes, oldest first and without their times. */
export async function readWithHistories() {
  const shelves = await readShelves();
  const records = shelves.flatMap(({ collection, fields }) => [collection, ...fields]);
  const nameOf = (id) => records.find((record) => record.id === id)?.name ?? id;
  const described = ({ cause, values, movedFrom }) => ({
    cause,
    values: mapKeys(values, (_, id) => nameOf(id)),
    movedFrom: nameOf(movedFrom),
  });
  return shelves.map((shelf) => ({
    ...withNamesForIds(shelf),
    histories: shelf.items.map(({ id }) =>
      shelf.history.filter(({ itemId }) => itemId === id).map(described),
    ),
  }));
}

/** With every id, row number, date, cover and file name, for what must come back exactly. */
export async function readExactly() {
  const shelves = (await readShelves()).map(({ items, media, drafts, ...shelf }) => ({
    ...shelf,
    items: items.map((item) => omit(item, ['media'])),
    media: sortBy(media, ['id']),
    drafts: sortBy(drafts, ['itemId']),
  }));
  const names = shelves.flatMap(({ media, drafts }) => [media, ...drafts.map((one) => one.media)]);
  const files = names.flatMap(filesOf).map(bytesOf);
  return { shelves, files, overviews: await withSql(readOverviews) };
}

/** Each record, of an item or a draft, has its files, and each file has a record. */
export async function expectFilesOwned() {
  const drafted = (await withSql((sql) => readDrafts(sql))).flatMap(({ media }) => filesOf(media));
  const recorded = await withSql((sql) => readFileNames(sql));
  expect(phone.mediaFiles()).toEqual(uniq([...recorded, ...drafted]).sort());
}

/** Every listed file has its record, records and files match, and the indexes match a rebuild. */
export async function expectConsistent() {
  const shelves = await readShelves();
  for (const { fields, items, media } of shelves) {
    const listed = items.flatMap(({ values }) => mediaIdsIn(values, fields));
    expect(listed.sort()).toEqual(media.map(({ id }) => id).sort());
  }
  await expectFilesOwned();
  expect(await withSql((sql) => sql.json('SELECT count(*) FROM pragma_foreign_key_check'))).toBe(0);

  const derived = await readDerivedTables();
  // Under a screen test's stopped clock, a pause for the screen would never end.
  startStretch();
  await rebuildIndexes();
  expect(derived).toEqual(await readDerivedTables());
}
