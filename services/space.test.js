import fs from 'node:fs';

import { renderHook, waitFor } from '@testing-library/react-native';
import { range } from 'es-toolkit';

import { withSql } from '@/db/connection';
import { readCounter } from '@/db/counters';
import { useBackgroundTidying } from '@/hooks/useBackgroundTidying';
import { seededDraw } from '@/testing/arbitraries';
import { deleteAll, moveAll, setAll } from '@/testing/bulk';
import { createShelf, fieldOf, launch, listedRows, saveItem, startDraft } from '@/testing/catalog';
import { expectConsistent, readExactly } from '@/testing/contents';
import { csv, importFile } from '@/testing/importing';
import phone from '@/testing/phone';
import { NativeDatabase } from '@/testing/standIns/sqlite';
import { changeAppState } from '@/testing/ui/standIns/system';

import { eraseCollection, listCollections } from './collections';
import { clearHistory } from './history/reverting';
import { deleteField } from './templateChanges';

/** The database with its log, in lower case as the search tables hold text. */
const storedText = () =>
  ['', '-wal', '-journal']
    .map((suffix) => phone.databasePath() + suffix)
    .filter(fs.existsSync)
    .map((file) => fs.readFileSync(file, 'latin1').toLowerCase())
    .join();

// In letters, which a sort key keeps as they are.
const secretOf = (at) => `secret${String(at).replace(/\d/g, (digit) => 'abcdefghij'[digit])}x`;
const SECRETS = /secret[a-j]+x/g;

const wordsLeft = (pattern) => [...new Set(storedText().match(pattern))];

async function stock(count, notesOf) {
  const shelf = await createShelf(undefined, 'Hoard');
  await importNotes(shelf, range(count), notesOf);
  const ids = (await listedRows(shelf)).sort((a, b) => a.seq - b.seq).map(({ id }) => id);
  return { shelf, ids };
}

async function importNotes(into, numbers, notesOf) {
  const rows = numbers.map((at) => `Figure ${at},${notesOf(at)}`);
  await (await importFile(csv('Name,Notes', ...rows), { into, whenOwned: 'update' })).undo.end();
}

/** The disk has room for the log of only so many changed rows. Returns a count of the refusals. */
function limitCommitsTo(rows) {
  const { execAsync } = NativeDatabase.prototype;
  let [atStart, refusals] = [0, 0];
  jest.spyOn(NativeDatabase.prototype, 'execAsync').mockImplementation(async function (source) {
    const changes = this.connection.prepare('SELECT total_changes()').pluck().get();
    if (source.startsWith('BEGIN')) atStart = changes;
    if (source !== 'COMMIT' || changes - atStart <= rows) return execAsync.call(this, source);
    refusals++;
    throw new Error('Error code 13: database or disk is full');
  });
  return () => refusals;
}

async function eraseFromLargeFile(undo) {
  const pending = () => withSql((sql) => readCounter(sql, 'deletionsToErase'));
  await withSql((sql) => sql.exec('CREATE TABLE ballast AS SELECT zeroblob(34000000) AS zeros'));
  await renderHook(useBackgroundTidying);
  await undo.end();
  changeAppState('inactive');
  expect(await pending()).toBe(1);
  changeAppState('background');
  await waitFor(async () => expect(await pending()).toBe(0), { timeout: 30_000 });
  changeAppState('active');
}

beforeEach(launch);
afterEach(() => jest.restoreAllMocks());

describe('deleted text is nowhere in the database or its log', () => {
  let shelf, ids;

  beforeEach(async () => {
    ({ shelf, ids } = await stock(120, secretOf));
    await startDraft(shelf, { Notes: `${secretOf(0)} drafted` }, ids[0]);
    await saveItem(shelf, { Notes: `${secretOf(1)} again` }, ids[1]);
    expect(wordsLeft(SECRETS)).toHaveLength(120);
  });

  test.each([
    ['the offer to undo has ended', (undo) => undo.end()],
    ['the app has been killed and opened', launch],
    ['a catalogue too large to vacuum has been in the background', eraseFromLargeFile],
  ])('after deleting items that had moved between pages, once %s', async (_, ending) => {
    const draw = seededDraw();
    // Rows that grow and shrink are shuffled between pages, and leave copies in the gaps.
    for (let round = 0; round < 12; round++) {
      const some = ids.filter(() => draw.oneOf([true, false]));
      await setAll(some, 'Series', { kind: 'set', value: 'a'.repeat(draw.oneOf([1, 300, 900])) });
    }
    const undo = await deleteAll(ids.filter((_, at) => at % 3 < 2));
    const contents = await readExactly();
    await ending(undo);
    const kept = range(2, 120, 3).map(secretOf);
    expect(wordsLeft(SECRETS).sort()).toEqual(kept.sort());
    expect(await readExactly()).toEqual(contents);
    await expectConsistent();
  });

  test('after deleting a field', async () => {
    await deleteField(await fieldOf(shelf, 'Notes'));
    expect(wordsLeft(/secret|drafted|notes"/g)).toEqual([]);
  });

  test('after deleting a collection that an item has left', async () => {
    const left = await saveItem(shelf, { Name: 'Left' });
    await moveAll([left], { newName: 'Box' });
    await eraseCollection(shelf);
    expect(wordsLeft(/secret|drafted|hoard/g)).toEqual([]);
  });

  test('after clearing the history', async () => {
    await setAll(ids.slice(1), 'Notes', { kind: 'set', value: 'Plain' });
    await clearHistory(shelf);
    expect(wordsLeft(SECRETS)).toEqual([secretOf(0)]);
  });
});

describe('on a full disk', () => {
  const DELETIONS = {
    items: async ({ ids }) => expect((await deleteAll(ids)).itemCount).toBe(ids.length),
    'a field': async ({ shelf }) => deleteField(await fieldOf(shelf, 'Notes')),
    'a collection': ({ shelf }) => eraseCollection(shelf),
  };
  const notesLeft = () =>
    withSql((sql) => sql.json(`SELECT count(*) FROM items WHERE instr("values", 'secret')`));

  test.each(Object.keys(DELETIONS))('%s can be deleted, with the reserve', async (name) => {
    const stocked = await stock(3, () => 'secret');
    phone.fillDisk();
    await DELETIONS[name](stocked);
    expect(await notesLeft()).toBe(0);
  });

  test.each(Object.keys(DELETIONS))(
    '%s can be deleted with room for only a part at a time',
    async (name) => {
      const stocked = await stock(150, (at) => `secret number ${at}`);
      const refusals = limitCommitsTo(100);
      await DELETIONS[name](stocked);
      expect(refusals()).toBeGreaterThan(1);
      expect(await notesLeft()).toBe(0);
      jest.restoreAllMocks();
      await launch();
      await expectConsistent();
      expect(await listCollections()).toHaveLength(name === 'a collection' ? 0 : 1);
    },
  );
});
