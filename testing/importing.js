// Drives an import through the services as the preview does. Columns are given by name.
import { withChoice, withDestination } from '@/catalog/spreadsheet/columns';
import { withSql } from '@/db/connection';
import { readRecords, readSeqs } from '@/db/items';
import { pickDocument, pickDocuments } from '@/device/files/documents';
import { loadTemplate } from '@/services/collections';
import { OpenImport } from '@/services/importing/openImport';
import { storeImport } from '@/services/importing/storeImport';

import phone from './phone';

export const csv = (...lines) => `${lines.join('\n')}\n`;

export async function openFile(content, { into, name = 'List.csv', job } = {}) {
  phone.willPickDocument(content, name);
  return OpenImport.open(await pickDocument(), into, job);
}

export const choose = (file, change) => file.preview({ ...file.latest.choices, ...change });

export const planFor = (file, name) =>
  file.latest.main.columns.find(({ column }) => column.name === name);

export function send(file, name, destination) {
  const {
    choices,
    main: { columns },
  } = file.latest;
  const { column } = planFor(file, name);
  return choose(file, { columns: withDestination(choices.columns, columns, column, destination) });
}

export function answer(file, name, label) {
  const { column, question } = planFor(file, name);
  const { style } = question.answers.find((candidate) => candidate.label === label);
  return choose(file, {
    columns: withChoice(file.latest.choices.columns, column, { answer: style }),
  });
}

export async function addPictures(file, contents) {
  phone.willPickDocuments(contents);
  return choose(file, { pictures: await file.pictures.add(await pickDocuments()) });
}

export const store = (file, job) =>
  storeImport(file.latest, file.latest.main.target.template.collection.name, job).finally(() =>
    file.close(),
  );

export async function importFile(content, { whenOwned = 'skip', ...options } = {}) {
  const file = await openFile(content, options);
  await choose(file, { whenOwned });
  return store(file);
}

function byName(values, fields) {
  const held = fields.filter(({ id }) => id in values);
  return Object.fromEntries(held.map(({ id, name }) => [name, values[id]]));
}

export const previewed = ({ latest: { parts } }) =>
  parts.flatMap(({ writes, fields }) => writes.map(({ values }) => byName(values, fields)));

/** Oldest first, with values by field name. */
export async function itemsIn(collectionId) {
  const { fields } = await loadTemplate(collectionId);
  const items = await withSql(async (sql) => readRecords(sql, await readSeqs(sql, collectionId)));
  return items.map(({ values }) => byName(values, fields));
}
