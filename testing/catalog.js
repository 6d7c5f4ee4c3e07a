// Drives the services as the screens do. Fields are given by name.
import { chunk } from 'es-toolkit';

import { readFieldForm, toFieldForm } from '@/catalog/template/fieldForm';
import { rulesOf } from '@/catalog/fields';
import { titleOf } from '@/catalog/item/items';
import { DATE_ADDED, LAST_EDITED } from '@/catalog/order/sorting';
import { freeName } from '@/catalog/template/naming';
import { FIGURE_DEFAULT } from '@/catalog/template/templates';
import { DEFAULT_VIEW } from '@/catalog/order/views';
import { withSql } from '@/db/connection';
import { readRows } from '@/db/items';
import { backUp } from '@/services/backup/backUp';
import { restoreBackup } from '@/services/backup/restore';
import { browse } from '@/services/finding/browsing';
import { startCollection, loadTemplate, loadTemplates } from '@/services/collections';
import { forgetOpenDrafts } from '@/services/editor/draftKeeper';
import { EditorSession } from '@/services/editor/session';
import { loadItem } from '@/services/items';
import { openCatalog } from '@/services/lifecycle';
import { forgetHolds } from '@/services/media/mediaFiles';
import { editField } from '@/services/templateChanges';
import { loadViews, storeView } from '@/services/finding/viewChoices';

import { ENGLISH } from './fields';
import phone from './phone';

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mP8z8BQDwAEhQGAhKmMIQAAAABJRU5ErkJggg==';

/** As typed into the editor. For a media field, the number of files. */
export const EVERY_INPUT = {
  text: 'Émile “Space” Ranger 🚀',
  notes: 'Said "mint", but\nthe box is dented.',
  number: '1234.56',
  choices: ['Mint', 'Loose'],
  checkbox: true,
  date: '2024-01-02',
  time: '09:05',
  rating: 0,
  slider: '0.3',
  photos: 2,
  videos: 1,
  audio: 1,
  sketch: 1,
  location: { coordinates: '-33.8568, 151.2153', label: 'Sydney fair' },
  url: 'example.com/pop?id=57',
  phone: '+44 (20) 7946-0000',
  email: 'seller@example.com',
  color: '#f80',
  stopwatch: { elapsedMs: 61_500, runningSince: null },
  list: [
    { key: '0', text: 'Helmet' },
    { key: '1', text: 'Stand' },
  ],
};

/** Starts the app, ending its earlier run, and waits for the sweep. */
export async function launch() {
  phone.relaunch();
  // The app's modules outlive its run here, as they do not on a phone.
  forgetOpenDrafts();
  forgetHolds();
  const { tidied } = await openCatalog();
  await tidied;
}

export async function createShelf(specs = FIGURE_DEFAULT, name = 'Shelf', kind) {
  const taken = (await loadTemplates()).map(({ collection }) => collection.name);
  return (await startCollection(freeName(name, taken), specs, kind)).collection.id;
}

export function named(fields, name) {
  const field = fields.find((candidate) => candidate.name === name);
  if (!field) throw new Error(`No field is called ${name}`);
  return field;
}

export async function fieldOf(shelf, name) {
  return named((await loadTemplate(shelf)).fields, name);
}

export function aTake(content = 'sound') {
  const uri = phone.cacheFile('m4a', content);
  return { uri, extension: 'm4a', mime: 'audio/mp4', durationMs: 20_000 };
}

function attachOne({ attachments }, field) {
  const kind = rulesOf(field).mediaKind;
  if (kind === 'audio') return attachments.addTake(field, aTake());
  if (kind !== 'sketch') return attachments.addPicked(field, [phone[kind]()]);
  const png = new Uint8Array(Buffer.from(ONE_PIXEL_PNG, 'base64'));
  return attachments.addSketch(field, { png, width: 1, height: 1 });
}

async function attachUntil(session, field, count) {
  const held = session.attachments.idsIn(field);
  for (const id of held.slice(count)) session.attachments.remove(field, id);
  for (let next = held.length; next < count; next++) await attachOne(session, field);
}

export async function fillIn(session, inputs) {
  for (const [name, input] of Object.entries(inputs)) {
    const field = named(session.fields, name);
    if (rulesOf(field).mediaKind) await attachUntil(session, field, input);
    else session.setInput(field, input);
  }
  await session.flush();
  return session;
}

export async function startDraft(shelf, inputs, itemId) {
  return fillIn(await EditorSession.open(shelf, itemId), inputs);
}

/** Adds an item, or edits the one given. Returns its id. */
export async function saveItem(shelf, inputs, itemId) {
  const session = await startDraft(shelf, inputs, itemId);
  await session.save();
  return session.draft.get().itemId;
}

export async function saveItems(shelf, inputsOfEach) {
  const ids = [];
  for (const inputs of inputsOfEach) ids.push(await saveItem(shelf, inputs));
  return ids;
}

export async function valuesOf(itemId) {
  const { item } = await loadItem(itemId);
  const { fields } = await loadTemplate(item.collectionId);
  const nameOf = (id) => fields.find((field) => field.id === id)?.name ?? id;
  return Object.fromEntries(Object.entries(item.values).map(([id, value]) => [nameOf(id), value]));
}

/** Fills in the field form. `change` is the edited part, or a function of the form that gives it. */
export function editOf(field, change) {
  const form = toFieldForm(field, ENGLISH);
  const changed = { ...form, ...(typeof change === 'function' ? change(form) : change) };
  const { edit, errors } = readFieldForm(changed, {
    before: field,
    otherNames: [],
    locale: ENGLISH,
  });
  const error = Object.values(errors).find(Boolean);
  if (error) throw new Error(error);
  return edit;
}

export const renamingOptions = (renames) => (form) => ({
  options: form.options.map((row) => ({ ...row, text: renames[row.text] ?? row.text })),
});

export async function changeField(shelf, name, change, job) {
  const field = await fieldOf(shelf, name);
  await editField(field, editOf(field, change), job);
}

const viewOf = async (shelf) => (await loadViews())[shelf] ?? DEFAULT_VIEW;

export async function chooseView(shelf, choice) {
  await storeView(shelf, { ...(await viewOf(shelf)), ...choice });
}

/** Takes each level as a name and a direction. Date added and Last edited go by their ids. */
export async function sortShelf(shelf, ...levels) {
  const { fields } = await loadTemplate(shelf);
  const sort = chunk(levels, 2).map(([name, direction = 'asc']) => ({
    id: [DATE_ADDED, LAST_EDITED].includes(name) ? name : named(fields, name).id,
    direction,
  }));
  await chooseView(shelf, { sort });
}

export async function queryOf(shelf, { search = '', filters = {} } = {}) {
  const template = await loadTemplate(shelf);
  const byId = Object.entries(filters).map(([name, filter]) => [
    named(template.fields, name).id,
    filter,
  ]);
  return { template, order: await viewOf(shelf), search, filters: Object.fromEntries(byId) };
}

export async function listedRows(shelf, criteria) {
  const { seqs } = await browse(await queryOf(shelf, criteria));
  return withSql((sql) => readRows(sql, seqs));
}

export async function listedTitles(shelf, criteria) {
  const template = await loadTemplate(shelf);
  return (await listedRows(shelf, criteria)).map(({ values }) => titleOf(values, template));
}

export async function backupBytes() {
  await (await backUp()).share();
  return phone.state.shared.at(-1).bytes;
}

export function restoreFrom(bytes, job) {
  return restoreBackup(phone.cacheFile('zip', bytes), job);
}
