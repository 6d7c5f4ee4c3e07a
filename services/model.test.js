// Runs seeded random operations on the app and on a plain model of it, and compares the two.
import fc from 'fast-check';

import { rulesOf } from '@/catalog/fields';
import { inputOf, seededDraw, valueOrEmpty, word } from '@/testing/arbitraries';
import { copyAll, deleteAll, deleteItem, moveAll, setAll } from '@/testing/bulk';
import {
  backupBytes,
  changeField,
  createShelf,
  fieldOf,
  launch,
  listedRows,
  renamingOptions,
  restoreFrom,
  sortShelf,
  startDraft,
} from '@/testing/catalog';
import { moveClock, setClock } from '@/testing/clock';
import { expectConsistent, readContents, readExactly } from '@/testing/contents';
import { EVERY_TYPE } from '@/testing/fields';
import { inReferenceOrder } from '@/testing/referenceOrder';

import { chooseCover, eraseCollection, listCollections, loadTemplate } from './collections';
import { duplicateItem, loadItem } from './items';
import { addField, deleteField, reorderFields } from './templateChanges';

const OPERATION_COUNT = Number(process.env.MODEL_OPERATIONS ?? 400);
const [MOST_ITEMS, FULL_CHECK_EVERY] = [30, 20];
const NEW_ITEM = 'new';

const draw = seededDraw();
/** Values are by field name, with a count for each media field. Drafts are by item id. */
const model = { shelf: null, fields: [], items: [], drafts: new Map() };
let uniqueNames = 0;

const someFields = () =>
  draw(fc.subarray(model.fields, { maxLength: Math.min(6, model.fields.length) }));
const fieldOfType = (type) => model.fields.find((field) => field.type === type);
const held = (values) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));

function changeValues(name, change) {
  for (const values of [...model.items.map((item) => item.values), ...model.drafts.values()]) {
    if (values[name] !== undefined) values[name] = change(values[name]);
  }
}

async function edit(item, ending) {
  const key = item?.id ?? NEW_ITEM;
  const drawn = someFields().map((field) => [field, draw(valueOrEmpty(field))]);
  const inputs = drawn.map(([field, value]) => [field.name, inputOf(field, value)]);
  const session = await startDraft(model.shelf, Object.fromEntries(inputs), item?.id);
  const values = { ...(model.drafts.get(key) ?? item?.values) };
  for (const [field, value] of drawn) values[field.name] = value;

  await session[ending]();
  if (ending === 'setAside') return void model.drafts.set(key, values);
  model.drafts.delete(key);
  if (ending === 'discard') return;
  if (item) item.values = values;
  else model.items.push({ id: session.draft.get().itemId, values });
}

const anEnding = () => draw.oneOf(['save', 'save', 'save', 'setAside', 'discard']);
const withItem = (act) => () => model.items.length && act(draw.oneOf(model.items));
const whileRoom = (act) => () => model.items.length < MOST_ITEMS && act();

const ITEM_OPERATIONS = {
  add: whileRoom(() => edit(undefined, anEnding())),
  edit: withItem((item) => edit(item, anEnding())),
  duplicate: whileRoom(
    withItem(async ({ id, values }) => {
      model.items.push({ id: await duplicateItem(id), values: { ...values } });
    }),
  ),
  delete: withItem(async (item) => {
    await deleteItem(item.id);
    model.items = model.items.filter((other) => other !== item);
    model.drafts.delete(item.id);
  }),
};

/** Each runs `act`, and then either undoes it exactly or has the model `follow`. */
const inBatch = (plan) => async () => {
  if (!model.items.length) return;
  const items = draw(
    fc.subarray(model.items, { minLength: 1, maxLength: Math.min(5, model.items.length) }),
  );
  const { act, follow } = plan(
    items,
    items.map(({ id }) => id),
  );
  const before = await readExactly();
  const undo = await act();
  moveClock(500);
  const isUndone = draw(fc.boolean());
  if (isUndone) await undo.run();
  await undo.end();
  if (isUndone) expect(await readExactly()).toEqual(before);
  else await follow();
  await expectSameContents();
};

const idsIn = async (shelf) =>
  (await readExactly()).shelves
    .find(({ collection }) => collection.id === shelf)
    .items.map(({ id }) => id);

/** Into a collection with only some of the fields, or a new one. If it is not undone, they come back. */
const thereAndBack = (send, arrive) => async () => {
  const other = await createShelf(
    someFields().map((spec) => ({ ...spec, options: [] })),
    'Other',
  );
  await inBatch((items, ids) => {
    let there;
    return {
      async act() {
        const moved = await send(ids, draw(fc.boolean()) ? other : { newName: 'Box' });
        there = moved.template.collection.id;
        return moved.undo;
      },
      async follow() {
        const arrived = await idsIn(there);
        await (await moveAll(arrived, model.shelf)).undo.end();
        if (there !== other) await eraseCollection(there);
        arrive(items, arrived, ids);
      },
    };
  })();
  await eraseCollection(other);
};

const BATCH_OPERATIONS = {
  set: inBatch((items, ids) => {
    const field = draw.oneOf(model.fields.filter((one) => !rulesOf(one).mediaKind));
    const value = draw(valueOrEmpty(field));
    return {
      act: () => setAll(ids, field.name, { kind: 'set', value }),
      follow: () => items.forEach((item) => (item.values[field.name] = value)),
    };
  }),
  addOrRemoveOption: inBatch((items, ids) => {
    const { name, options } = fieldOfType('choices');
    const [option, kind] = [draw.oneOf(options), draw.oneOf(['add', 'remove'])];
    return {
      act: () => setAll(ids, name, { kind, options: [option] }),
      follow() {
        for (const { values } of items) {
          const chosen = new Set(values[name]);
          chosen[kind === 'add' ? 'add' : 'delete'](option);
          values[name] = chosen.size ? options.filter((one) => chosen.has(one)) : undefined;
        }
      },
    };
  }),
  delete: inBatch((items, ids) => ({
    act: () => deleteAll(ids),
    follow() {
      model.items = model.items.filter((item) => !items.includes(item));
      for (const id of ids) model.drafts.delete(id);
    },
  })),
  move: thereAndBack(moveAll, (_, arrived, ids) => expect(arrived).toEqual(ids)),
  copy: whileRoom(
    thereAndBack(copyAll, (items, arrived) =>
      items.forEach(({ id, values }, at) => {
        model.items.push({ id: arrived[at], values: { ...values } });
        if (model.drafts.has(id)) model.drafts.set(arrived[at], { ...model.drafts.get(id) });
      }),
    ),
  ),
};

const RARER_OPERATIONS = {
  relaunch: launch,

  chooseCover: withItem(async ({ id }) => {
    const photo = Object.values((await loadItem(id)).media).find(({ kind }) => kind === 'photo');
    if (photo) await chooseCover(model.shelf, photo.id);
  }),

  async replaceField() {
    const field = draw.oneOf(model.fields);
    await deleteField(await fieldOf(model.shelf, field.name));
    changeValues(field.name, () => undefined);
    const fresh = { ...EVERY_TYPE.find(({ type }) => type === field.type) };
    await addField(model.shelf, fresh);
    model.fields[model.fields.indexOf(field)] = fresh;
  },

  async renameOrRemoveOption() {
    const field = fieldOfType('choices');
    const from = draw.oneOf(field.options);
    const to = field.options.length > 2 && draw(fc.boolean()) ? '' : `Grade ${uniqueNames++}`;
    await changeField(model.shelf, field.name, renamingOptions({ [from]: to }));
    const renamed = (options) => options.map((one) => (one === from ? to : one)).filter(Boolean);
    field.options = renamed(field.options);
    changeValues(field.name, (chosen) => (renamed(chosen).length ? renamed(chosen) : undefined));
  },

  async toggleSearchable() {
    const field = fieldOfType(draw.oneOf(['text', 'notes', 'list']));
    field.searchable = !field.searchable;
    await changeField(model.shelf, field.name, { searchable: field.searchable });
  },

  async shuffleFields() {
    const ids = (await loadTemplate(model.shelf)).fields.map(({ id }) => id);
    await reorderFields(model.shelf, draw(fc.shuffledSubarray(ids, { minLength: ids.length })));
  },

  async moveToRestoredCopy() {
    await restoreFrom(await backupBytes());
    await eraseCollection(model.shelf);
    model.shelf = (await listCollections())[0].id;
    const ids = await idsIn(model.shelf);
    const copyId = (id) => ids[model.items.findIndex((item) => item.id === id)] ?? id;
    model.drafts = new Map([...model.drafts].map(([key, values]) => [copyId(key), values]));
    model.items = model.items.map((item, index) => ({ ...item, id: ids[index] }));
  },
};

const bare = (text) => text.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase();

async function expectSameListing() {
  const levels = draw(fc.shuffledSubarray(model.fields, { minLength: 2, maxLength: 2 })).map(
    (field) => ({ field, direction: draw.oneOf(['asc', 'desc']) }),
  );
  await sortShelf(
    model.shelf,
    ...levels.flatMap(({ field, direction }) => [field.name, direction]),
  );
  // Words that no number, link or option holds.
  const search = draw(word.map((typed) => (/\d|^SE$/.test(typed) ? '' : typed)));
  const wordsOf = ({ values }) =>
    model.fields
      .filter(({ searchable }) => searchable)
      .map(({ name }) => values[name]?.label ?? values[name] ?? '')
      .join(' ');
  const found = model.items.filter((item) => bare(wordsOf(item)).includes(bare(search)));
  expect((await listedRows(model.shelf, { search })).map(({ id }) => id)).toEqual(
    inReferenceOrder(found, levels).map(({ id }) => id),
  );
}

async function expectSameContents() {
  const counted = ([name, value]) => [
    name,
    rulesOf({ type: name }).mediaKind ? value.length : value,
  ];
  const [{ items }] = await readContents();
  expect(
    items.map(({ values }) => Object.fromEntries(Object.entries(values).map(counted))),
  ).toEqual(model.items.map(({ values }) => held(values)));
  await expectConsistent();
}

test(
  `${OPERATION_COUNT} random operations leave the app and its model in agreement`,
  async () => {
    setClock('2024-01-02T10:00:00Z');
    await launch();
    model.shelf = await createShelf(EVERY_TYPE);
    model.fields = EVERY_TYPE.map((spec) => ({ ...spec }));

    for (let step = 1; step <= OPERATION_COUNT; step++) {
      moveClock(500);
      const operations = [RARER_OPERATIONS, BATCH_OPERATIONS][draw(fc.nat(5))] ?? ITEM_OPERATIONS;
      await draw.oneOf(Object.values(operations))();
      await expectSameListing();
      if (step % FULL_CHECK_EVERY === 0) await expectSameContents();
    }
  },
  Math.max(60_000, OPERATION_COUNT * 150),
);
