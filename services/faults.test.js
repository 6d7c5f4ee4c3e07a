// Breaks each write of each operation in turn, restarts, and looks at what is left.
import fs from 'node:fs';

import { mapValues } from 'es-toolkit';

import { fieldSpec } from '@/catalog/template/templates';
import { withSql } from '@/db/connection';
import { writeSetting } from '@/db/settings';
import { copyAll, deleteAll, moveAll, setAll } from '@/testing/bulk';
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
import { expectConsistent, readContents, readExactly } from '@/testing/contents';
import phone from '@/testing/phone';
import { describeError } from '@/utils/errors';

import { backUp } from './backup/backUp';
import { chooseCover, eraseCollection } from './collections';
import { EditorSession } from './editor/session';
import { duplicateItem, loadItem } from './items';
import { openCatalog } from './lifecycle';
import { addField, deleteField } from './templateChanges';

const FAULTS = ['fail', 'full', 'kill'];

let shelf, sold, itemId, both, backup;

const inEditor = (edits, act) => async () =>
  act(await EditorSession.open(shelf, edits ? itemId : undefined));

const UNDOABLE = {
  'deleting items': () => deleteAll(both),
  'setting a field': () => setAll(both, 'Series', { kind: 'set', value: 'Marvel' }),
  'moving items': async () => (await moveAll(both, sold)).undo,
  'moving items to a new collection': async () => (await moveAll(both, { newName: 'Box' })).undo,
  'copying items': async () => (await copyAll(both, sold)).undo,
};

const OPERATIONS = {
  'saving a new item': inEditor(false, (session) => session.save()),
  'saving an edit': inEditor(true, (session) => session.save()),
  'discarding a draft': inEditor(true, (session) => session.discard()),
  'duplicating an item': () => duplicateItem(itemId),
  ...mapValues(UNDOABLE, (act) => async () => (await act()).end()),
  'creating a collection': () => createShelf(undefined, 'Wishlist'),
  'deleting a collection': () => eraseCollection(shelf),
  'adding a field': () => addField(shelf, fieldSpec('Size', 'text')),
  'renaming an option': () => changeField(shelf, 'Condition', renamingOptions({ Mint: 'Sealed' })),
  'cutting decimals': () =>
    changeField(shelf, 'Purchase price', { decimals: '0', searchable: true }),
  'deleting a media field': async () => deleteField(await fieldOf(shelf, 'Photos')),
  'restoring a backup': () => restoreFrom(backup),
};

/** Returns the step that puts the phone's documents back as they are now. */
function rememberDocuments() {
  const { documents, root } = phone.state;
  phone.relaunch();
  fs.cpSync(documents, `${root}/remembered`, { recursive: true });
  return () => {
    phone.relaunch();
    fs.rmSync(documents, { recursive: true });
    fs.cpSync(`${root}/remembered`, documents, { recursive: true });
  };
}

/** Calls `check` with the error, or with null, for a fault at each write that `operation` makes. */
async function atEveryWrite(fault, { prepare, operation, check }) {
  let nth = 0;
  do {
    await prepare();
    phone.breakWrite(fault, ++nth);
    const error = await operation().then(
      () => null,
      (thrown) => thrown,
    );
    if (error && fault === 'full') expect(describeError(error)).toMatch(/^Not enough storage/);
    await check(error, nth);
  } while (phone.state.faultStruck);
  expect(nth).toBeGreaterThan(1);
}

beforeEach(() => setClock('2024-01-02T10:00:00Z'));

describe.each(FAULTS)('with the fault “%s” at every write', (fault) => {
  test('the first launch leaves a catalogue that the next one opens', () =>
    atEveryWrite(fault, {
      prepare: phone.reset,
      operation: openCatalog,
      async check() {
        await launch();
        await saveItem(await createShelf(), { Name: 'Ranger' });
        await expectConsistent();
      },
    }));

  describe('of a filled catalogue', () => {
    let rewind, before;

    const prepare = () => {
      rewind();
      return launch();
    };

    beforeEach(async () => {
      await launch();
      shelf = await createShelf();
      const inputs = { Name: 'Ranger', Condition: ['Mint'], 'Purchase price': '9.5', Photos: 2 };
      itemId = await saveItem(shelf, inputs);
      both = [itemId, await saveItem(shelf, { ...inputs, Photos: 0 })];
      await chooseCover(shelf, Object.keys((await loadItem(itemId)).media)[0]);
      backup = await backupBytes();
      sold = await createShelf([fieldSpec('Purchase price', 'number')], 'Sold');
      await startDraft(shelf, { ...inputs, Name: 'New', Photos: 1 });
      const edit = await startDraft(shelf, { Name: 'Edited', Photos: 1 }, itemId);
      edit.addField(fieldSpec('Voice notes', 'audio'));
      await fillIn(edit, { Photos: 2, 'Voice notes': 1 });
      moveClock(60_000);
      before = await readContents();
      rewind = rememberDocuments();
    });

    test.each(Object.keys(OPERATIONS))('%s is wholly done or wholly undone', async (name) => {
      const operation = OPERATIONS[name];
      await prepare();
      await operation();
      const after = await readContents();
      expect(after).not.toEqual(before);

      await atEveryWrite(fault, {
        prepare,
        operation,
        async check(error, nth) {
          // An app that lives on must tell the truth about what happened, and be usable.
          if (fault !== 'kill') {
            expect([nth, await readContents()]).toEqual([nth, error ? before : after]);
          }
          await launch();
          expect([before, after]).toContainEqual(await readContents());
          await expectConsistent();
        },
      });
    });

    test.each(Object.keys(UNDOABLE))('undoing %s is wholly done, or not at all', (name) => {
      let undo, old, done;
      return atEveryWrite(fault, {
        async prepare() {
          await prepare();
          old = await readExactly();
          undo = await UNDOABLE[name]();
          done = await readExactly();
        },
        operation: () => undo.run().then(undo.end),
        async check(error, nth) {
          if (fault !== 'kill' && error) {
            expect([nth, await readExactly()]).toEqual([nth, done]);
            phone.mend();
            await undo.run();
          }
          await undo.end();
          await launch();
          expect(fault === 'kill' ? [old, done] : [old]).toContainEqual(await readExactly());
          await expectConsistent();
        },
      });
    });

    test('rebuilding the indexes is finished by the next launch', () =>
      atEveryWrite(fault, {
        async prepare() {
          await prepare();
          await withSql((sql) => writeSetting(sql, 'indexVersion', 0));
        },
        operation: openCatalog,
        async check() {
          await launch();
          expect(await readContents()).toEqual(before);
          await expectConsistent();
        },
      }));

    test('importing a photo leaves a draft that can be saved', () =>
      atEveryWrite(fault, {
        prepare,
        operation: () => startDraft(shelf, { Photos: 2 }),
        async check() {
          await launch();
          await (await EditorSession.open(shelf)).save();
          await expectConsistent();
        },
      }));

    test('backing up leaves no partial file', () =>
      atEveryWrite(fault, {
        prepare,
        operation: backUp,
        async check(error) {
          const archives = () => phone.cacheFiles().filter((name) => /^exports.*zip$/.test(name));
          if (fault === 'kill') await launch();
          expect(archives()).toHaveLength(error || fault === 'kill' ? 0 : 1);
        },
      }));
  });
});
