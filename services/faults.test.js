// Breaks each write of each operation in turn, restarts, and looks at what is left.
import { mapValues } from 'es-toolkit';

import { fieldSpec } from '@/catalog/template/templates';
import { withSql } from '@/db/connection';
import { addToCounter } from '@/db/counters';
import { eraseDeletedTextInPlace } from '@/db/deletedText';
import { writeSetting } from '@/db/settings';
import { choose, copyAll, deleteAll, moveAll, setAll } from '@/testing/bulk';
import {
  backupBytes,
  changeField,
  createShelf,
  fieldOf,
  fillIn,
  launch,
  renamingOptions,
  restoreFrom,
  saveItem,
  startDraft,
} from '@/testing/catalog';
import { moveClock, setClock } from '@/testing/clock';
import { expectConsistent, readExactly, readWithHistories } from '@/testing/contents';
import { atEveryWrite, rememberDocuments } from '@/testing/faults';
import { revertChange, revertNthAction } from '@/testing/history';
import { csv, importFile } from '@/testing/importing';
import phone from '@/testing/phone';

import { backUp } from './backup/backUp';
import { changeKind, chooseCover, eraseCollection } from './collections';
import { FieldEdit } from './editor/fieldEdit';
import { EditorSession } from './editor/session';
import { clearHistory } from './history/reverting';
import { duplicateItem, loadItem } from './items';
import { openCatalog } from './lifecycle';
import { storeDeal } from './shopping/deals';
import { addField, deleteField } from './templateChanges';

const NOW = '2024-01-02T10:00:00Z';

let shelf, sold, itemId, both, wish, backup, rewind, before;

const inEditor = (edits, act) => async () =>
  act(await EditorSession.open(shelf, edits ? itemId : undefined));

async function deal(kind, id, collectionId, copies) {
  const terms = { kind, to: { collectionId }, price: 20, date: '2024-01-02', copies };
  return (await storeDeal({ ...(await choose([id])), ...terms })).undo;
}

const UNDOABLE = {
  'deleting items': () => deleteAll(both),
  'setting a field': () => setAll(both, 'Series', { kind: 'set', value: 'Marvel' }),
  'moving items': async () => (await moveAll(both, sold)).undo,
  'moving items to a new collection': async () => (await moveAll(both, { newName: 'Box' })).undo,
  'copying items': async () => (await copyAll(both, sold)).undo,
  'getting a wish': () => deal('purchase', wish, shelf),
  'selling one of two': () => deal('sale', itemId, sold, 1),
  'reverting a change': () => revertChange(itemId, 'Condition'),
  'reverting an action': async () => (await revertNthAction(shelf)).undo,
  'reverting a move': async () => (await revertNthAction(sold)).undo,
  async 'importing over items'() {
    const rows = csv('Name,Series,Status', 'Ranger,Space,Owned', 'Owl,Birds,Wishlist');
    return (await importFile(rows, { into: shelf, whenOwned: 'update' })).undo;
  },
};

const OPERATIONS = {
  'saving a new item': inEditor(false, (session) => session.save()),
  'saving an edit': inEditor(true, (session) => session.save()),
  'discarding a draft': inEditor(true, (session) => session.discard()),
  async 'saving one field of a draft'() {
    await (await FieldEdit.open(shelf, itemId, fieldSpec('Name', 'text'))).save();
  },
  'duplicating an item': () => duplicateItem(itemId),
  ...mapValues(UNDOABLE, (act) => async () => (await act()).end()),
  'clearing the history': () => clearHistory(shelf),
  'creating a collection': () => createShelf(undefined, 'Wishlist'),
  'changing a collection’s kind': () => changeKind(shelf, 'wishlist'),
  'deleting a collection': () => eraseCollection(shelf),
  'adding a field': () => addField(shelf, fieldSpec('Size', 'text')),
  'renaming an option': () => changeField(shelf, 'Condition', renamingOptions({ Mint: 'Sealed' })),
  'cutting decimals': () =>
    changeField(shelf, 'Purchase price', { decimals: '0', searchable: true }),
  'deleting a media field': async () => deleteField(await fieldOf(shelf, 'Photos')),
  'deleting a field with a history': async () => deleteField(await fieldOf(shelf, 'Condition')),
  'restoring a backup': () => restoreFrom(backup),
};

async function stock() {
  await launch();
  shelf = await createShelf();
  await addField(shelf, fieldSpec('Quantity', 'number', { role: 'quantity' }));
  const inputs = { Name: 'Ranger', Condition: ['Loose'], 'Purchase price': '9.5', Photos: 2 };
  itemId = await saveItem(shelf, { ...inputs, Quantity: '2' });
  both = [itemId, await saveItem(shelf, { ...inputs, Name: 'Robot', Photos: 0 })];
  await (await setAll(both, 'Condition', { kind: 'set', value: ['Mint'] })).end();
  await chooseCover(shelf, Object.keys((await loadItem(itemId)).media)[0]);
  backup = await backupBytes();
  sold = await createShelf([fieldSpec('Purchase price', 'number')], 'Sold');
  wish = await saveItem(shelf, { Name: 'Wish' });
  await (await moveAll([wish], sold)).undo.end();
  await startDraft(shelf, { ...inputs, Name: 'New', Photos: 1 });
  const edit = await startDraft(shelf, { Name: 'Edited', Photos: 1 }, itemId);
  edit.addField(fieldSpec('Voice notes', 'audio'));
  await fillIn(edit, { Photos: 2, 'Voice notes': 1 });
  before = await readWithHistories();
  rewind = rememberDocuments();
}

function start() {
  rewind();
  return launch();
}

beforeEach(async () => {
  setClock(NOW);
  if (!rewind) await stock();
  moveClock(60_000);
});

test('the first launch leaves a catalogue that the next one opens', () =>
  atEveryWrite({
    start: phone.reset,
    operation: async () => (await openCatalog()).tidied,
    async afterRestart() {
      await launch();
      await saveItem(await createShelf(), { Name: 'Ranger' });
      await expectConsistent();
    },
  }));

test.each(Object.keys(OPERATIONS))('%s is wholly done or wholly undone', async (name) => {
  const operation = OPERATIONS[name];
  await start();
  await operation();
  const after = await readWithHistories();
  expect(after).not.toEqual(before);

  await atEveryWrite({
    start,
    operation,
    // An app that lives on must tell the truth about what happened, and be usable.
    whileAlive: async (error) => expect(await readWithHistories()).toEqual(error ? before : after),
    async afterRestart() {
      await launch();
      expect([before, after]).toContainEqual(await readWithHistories());
      await expectConsistent();
    },
  });
});

test.each(Object.entries(UNDOABLE))('undoing %s is wholly done, or not at all', async (_, act) => {
  await start();
  const old = await readExactly();
  let undo, done;
  await atEveryWrite({
    async start() {
      await start();
      undo = await act();
      done = await readExactly();
    },
    operation: () => undo.run().then(undo.end),
    // The offer that failed is the one tried next, until it works.
    async whileAlive(error) {
      expect(await readExactly()).toEqual(error ? done : old);
      expect(undo.isOpen.get()).toBe(Boolean(error));
    },
    async afterRestart() {
      await launch();
      expect([old, done]).toContainEqual(await readExactly());
      await expectConsistent();
    },
  });
});

test('rebuilding the indexes is finished by the next launch', () =>
  atEveryWrite({
    async start() {
      await start();
      await withSql((sql) => writeSetting(sql, 'indexVersion', 0));
    },
    operation: async () => (await openCatalog()).tidied,
    async afterRestart() {
      await launch();
      expect(await readWithHistories()).toEqual(before);
      await expectConsistent();
    },
  }));

test('erasing deleted text in place loses nothing', async () => {
  await start();
  const whole = await readExactly();
  await atEveryWrite({
    async start() {
      await start();
      await withSql((sql) => addToCounter(sql, 'deletionsToErase', 1));
    },
    operation: eraseDeletedTextInPlace,
    async whileAlive() {
      expect(await withSql((sql) => sql.json('PRAGMA foreign_keys'))).toBe(1);
    },
    async afterRestart() {
      await launch();
      expect(await readExactly()).toEqual(whole);
      await expectConsistent();
    },
  });
});

test('importing a photo leaves a draft that can be saved', () =>
  atEveryWrite({
    start,
    operation: () => startDraft(shelf, { Photos: 2 }),
    async afterRestart() {
      await launch();
      await (await EditorSession.open(shelf)).save();
      await expectConsistent();
    },
  }));

test('backing up leaves no partial file', () => {
  const archives = () => phone.cacheFiles().filter((name) => /^exports.*zip$/.test(name));
  return atEveryWrite({
    start,
    operation: backUp,
    whileAlive: (error) => expect(archives()).toHaveLength(error ? 0 : 1),
    async afterRestart() {
      await launch();
      expect(archives()).toEqual([]);
    },
  });
});
