// Runs seeded random operations on the app and on a plain model of it, and compares the two.
import { isEqual, mapValues, omitBy } from 'es-toolkit';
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
import {
  expectConsistent,
  expectFilesOwned,
  readExactly,
  readWithHistories,
} from '@/testing/contents';
import { EVERY_TYPE } from '@/testing/fields';
import { revertChange, revertNthAction } from '@/testing/history';
import { inReferenceOrder } from '@/testing/referenceOrder';

import { chooseCover, eraseCollection, listCollections, loadTemplate } from './collections';
import { clearHistory } from './history/reverting';
import { duplicateItem, loadItem } from './items';
import { addField, deleteField, reorderFields } from './templateChanges';

const OPERATION_COUNT = Number(process.env.MODEL_OPERATIONS ?? 400);
const [MOST_ITEMS, FULL_CHECK_EVERY] = [30, 20];
const NEW_ITEM = 'new';

const draw = seededDraw();
/**
 * Values are by field name, with a count for each media field. A draft holds what was entered, and
 * it and its open editor go by item id. Actions are oldest first, each with its items' changes.
 */
const model = { shelf: null, fields: [], items: [], drafts: new Map(), actions: [] };
const editors = new Map();
let uniqueNames = 0;

const someFields = () =>
  draw(fc.subarray(model.fields, { maxLength: Math.min(6, model.fields.length) }));
const fieldOfType = (type) => model.fields.find((field) => field.type === type);
const held = (values) =>
  Object.fromEntries(Object.entries(values).filter(([, value]) => value !== undefined));

const holdsFiles = (name) => Boolean(rulesOf({ type: name }).mediaKind);

function changeValues(name, change) {
  const follow = (value) => (value === undefined ? undefined : change(value));
  for (const { values } of model.items) values[name] = follow(values[name]);
  for (const entered of model.drafts.values())
    if (name in entered) entered[name] = follow(entered[name]);
  for (const { pairs } of model.actions.flatMap(({ changes }) => changes)) {
    if (pairs[name]) pairs[name] = pairs[name].map(follow);
    if (pairs[name] && isEqual(...pairs[name])) delete pairs[name];
  }
}

/** Runs `change` on the model's items, and notes what it did as one action. */
function recording(cause, change) {
  const earlier = new Map(model.items.map((item) => [item, { ...item.values }]));
  change();
  const changes = [...earlier].map(([item, old]) => {
    const differs = ({ name }) => !holdsFiles(name) && !isEqual(old[name], item.values[name]);
    const pairOf = ({ name }) => [name, [old[name], item.values[name]]];
    return { item, pairs: Object.fromEntries(model.fields.filter(differs).map(pairOf)) };
  });
  model.actions.push({ cause, changes });
}

/** Newest first, without what has gone or has nothing left to say. */
function recordedActions() {
  const isKept = ({ item, pairs, isMove }) =>
    model.items.includes(item) && (isMove || Object.keys(pairs).length);
  return model.actions
    .map((action) => ({ ...action, changes: action.changes.filter(isKept) }))
    .filter(({ changes }) => changes.length)
    .reverse();
}

const changesOf = (item) =>
  recordedActions().flatMap(({ cause, changes }) =>
    changes.filter((one) => one.item === item).map((change) => ({ cause, ...change })),
  );

async function endEditor(key, ending) {
  const session = editors.get(key);
  editors.delete(key);
  await session[ending]();
  if (ending === 'close') return;
  const entered = model.drafts.get(key);
  model.drafts.delete(key);
  if (ending === 'discard') return;
  const item = model.items.find(({ id }) => id === key);
  if (item) recording('editor', () => Object.assign(item.values, entered));
  else model.items.push({ id: session.itemId, values: { ...entered } });
}

async function closeEditors() {
  for (const key of [...editors.keys()]) await endEditor(key, 'close');
}

/** An editor that has the same draft open is pushed out. This one may stay open. */
async function edit(item) {
  const key = item?.id ?? NEW_ITEM;
  const drawn = someFields().map((field) => [field, draw(valueOrEmpty(field))]);
  const inputs = drawn.map(([field, value]) => [field.name, inputOf(field, value)]);
  const earlier = editors.get(key);
  editors.set(key, await startDraft(model.shelf, Object.fromEntries(inputs), item?.id));
  if (earlier) await expect(earlier.save()).rejects.toThrow('another editor');

  const entered = { ...model.drafts.get(key) };
  for (const [{ name }, value] of drawn) entered[name] = value;
  model.drafts.set(
    key,
    omitBy(entered, (value, name) => isEqual(value, item?.values[name])),
  );
  if (draw(fc.nat(2))) await endEditor(key, anEnding());
}

function forget(items) {
  model.items = model.items.filter((item) => !items.includes(item));
  for (const { id } of items) model.drafts.delete(id);
}

/** Their editors have heard that they left. */
async function expectEditorsEnded(ids) {
  for (const id of ids.filter((one) => editors.has(one))) {
    await expect(editors.get(id).save()).rejects.toThrow('no longer');
    await endEditor(id, 'close');
  }
}

const anEnding = () => draw.oneOf(['save', 'save', 'save', 'close', 'discard']);
const withItem = (act) => () => model.items.length && act(draw.oneOf(model.items));
const whileRoom = (act) => () => model.items.length < MOST_ITEMS && act();

const ITEM_OPERATIONS = {
  add: whileRoom(() => edit()),
  edit: withItem(edit),
  endEditor: () => editors.size && endEditor(draw.oneOf([...editors.keys()]), anEnding()),
  duplicate: whileRoom(
    withItem(async ({ id, values }) => {
      model.items.push({ id: await duplicateItem(id), values: { ...values } });
    }),
  ),
  delete: withItem(async (item) => {
    await deleteItem(item.id);
    forget([item]);
    await expectEditorsEnded([item.id]);
  }),
  revertChange: withItem(async (item) => {
    const changes = changesOf(item);
    const choices = changes.flatMap(({ pairs }, nth) =>
      Object.entries(pairs).map(([name, [old]]) => ({ nth, name, old })),
    );
    if (!choices.length) return;
    const { nth, name, old } = draw.oneOf(choices);
    if (editors.has(item.id)) await endEditor(item.id, 'close');
    const reverting = revertChange(item.id, name, nth);
    if (isEqual(old, item.values[name])) return expect(reverting).rejects.toThrow('already');
    await (await reverting).end();
    recording('revert', () => (item.values[name] = old));
  }),
  async revertAction() {
    const actions = recordedActions();
    const action = actions.length && draw.oneOf(actions.slice(0, 8));
    if (!action || action.cause === 'move') return;
    await closeEditors();
    const reverting = revertNthAction(model.shelf, actions.indexOf(action));
    const [reverted, leftAlone] = [new Set(), new Set()];
    recording('revert', () => {
      for (const { item, pairs } of action.changes) {
        for (const [name, [old, fresh]] of Object.entries(pairs)) {
          const isAsLeft = isEqual(item.values[name], fresh);
          if (isAsLeft) item.values[name] = old;
          (isAsLeft ? reverted : leftAlone).add(item);
        }
      }
    });
    if (!reverted.size) return expect(reverting).rejects.toThrow('nothing was reverted');
    const { undo, ...counts } = await reverting;
    expect(counts).toEqual({ reverted: reverted.size, leftAlone: leftAlone.size });
    await undo.end();
  },
};

/** Each runs `act`, and then either undoes it exactly or has the model `follow`. */
const inBatch = (plan) => async () => {
  if (!model.items.length) return;
  const items = draw(
    fc.subarray(model.items, { minLength: 1, maxLength: Math.min(5, model.items.length) }),
  );
  const ids = items.map(({ id }) => id);
  const { act, follow, departs } = plan(items, ids);
  // An editor does not follow values that change behind it.
  if (!departs) await closeEditors();
  const before = await readExactly();
  const undo = await act();
  await expectEditorsEnded(ids);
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
      departs: send === moveAll,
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
      follow: () =>
        recording('setField', () => items.forEach((item) => (item.values[field.name] = value))),
    };
  }),
  addOrRemoveOption: inBatch((items, ids) => {
    const { name, options } = fieldOfType('choices');
    const [option, kind] = [draw.oneOf(options), draw.oneOf(['add', 'remove'])];
    return {
      act: () => setAll(ids, name, { kind, options: [option] }),
      follow: () =>
        recording('setField', () => {
          for (const { values } of items) {
            const chosen = new Set(values[name]);
            chosen[kind === 'add' ? 'add' : 'delete'](option);
            values[name] = chosen.size ? options.filter((one) => chosen.has(one)) : undefined;
          }
        }),
    };
  }),
  delete: inBatch((items, ids) => ({
    act: () => deleteAll(ids),
    follow: () => forget(items),
    departs: true,
  })),
  move: thereAndBack(moveAll, (items, arrived, ids) => {
    expect(arrived).toEqual(ids);
    const changes = items.map((item) => ({ item, pairs: {}, isMove: true }));
    model.actions.push({ cause: 'move', changes }, { cause: 'move', changes });
  }),
  copy: whileRoom(
    thereAndBack(copyAll, (items, arrived) => {
      const back = { cause: 'move', changes: [] };
      model.actions.push(back);
      items.forEach(({ id, values }, at) => {
        const item = { id: arrived[at], values: { ...values } };
        model.items.push(item);
        back.changes.push({ item, pairs: {}, isMove: true });
        if (model.drafts.has(id)) model.drafts.set(arrived[at], { ...model.drafts.get(id) });
      });
    }),
  ),
};

const RARER_OPERATIONS = {
  relaunch: launch,

  async clearHistory() {
    const item = draw(fc.nat(3)) ? draw.oneOf([...model.items, undefined]) : undefined;
    await clearHistory(model.shelf, item?.id);
    for (const action of model.actions)
      action.changes = action.changes.filter((change) => item && change.item !== item);
  },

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
    model.items.forEach((item, index) => (item.id = ids[index]));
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
  const counted = ([name, value]) => [name, holdsFiles(name) ? value.length : value];
  const [{ items, histories }] = await readWithHistories();
  expect(
    items.map(({ values }) => Object.fromEntries(Object.entries(values).map(counted))),
  ).toEqual(model.items.map(({ values }) => held(values)));
  expect(histories.map((history) => history.map(({ cause, values }) => [cause, values]))).toEqual(
    model.items.map((item) =>
      changesOf(item)
        .reverse()
        .map(({ cause, pairs }) => [
          cause,
          mapValues(pairs, (pair) => pair.map((side) => side ?? null)),
        ]),
    ),
  );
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
      if (operations === RARER_OPERATIONS) await closeEditors();
      await draw.oneOf(Object.values(operations))();
      await expectFilesOwned();
      await expectSameListing();
      if (step % FULL_CHECK_EVERY === 0) await expectSameContents();
    }
  },
  Math.max(60_000, OPERATION_COUNT * 150),
);
