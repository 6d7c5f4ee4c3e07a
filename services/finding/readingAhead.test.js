import { range } from 'es-toolkit';
import fc from 'fast-check';

import { withSql } from '@/db/connection';
import { forgetIndexes } from '@/db/index/cache';
import { MOST_KEPT_CHARACTERS, MOST_KEPT_ROWS, findUnkeptRows, keepSomeRows } from '@/db/keptRows';
import { copyAll, deleteAll, moveAll, setAll } from '@/testing/bulk';
import {
  changeField,
  createShelf,
  listedRows,
  queryOf,
  renamingOptions,
  saveItem,
  sortShelf,
  startDraft,
} from '@/testing/catalog';
import phone from '@/testing/phone';
import { launchWithShelf, saveNamed, storeItems } from '@/testing/shelfToQuery';
import { NativeStatement } from '@/testing/standIns/sqlite';

import { readOpeningAhead } from '../editor/opening';
import { EditorSession } from '../editor/session';
import { browse, readListAhead } from './browsing';

let shelf;

beforeEach(async () => {
  shelf = await launchWithShelf();
});

async function tripsIn(work) {
  const runs = jest.spyOn(NativeStatement.prototype, 'runAsync');
  await work();
  const count = runs.mock.calls.length;
  runs.mockRestore();
  return count;
}

/** As the list's cells get them. */
async function drawnRows(collectionId) {
  const { seqs, rows } = await browse(await queryOf(collectionId), range(100));
  return Array.from(seqs, (_, index) => rows.rowAt(index));
}

test('a collection that was read ahead is sorted and scrolled with no trip to SQLite', async () => {
  const names = range(450).map((at) => `Figure ${at} \x1e"é🚀`);
  await storeItems(
    shelf,
    names.map((Name) => ({ Name })),
  );
  await sortShelf(shelf, 'Name');
  const query = await queryOf(shelf);
  await browse(query);
  await readListAhead(query);
  const reversed = { ...query.order, sort: [{ ...query.order.sort[0], direction: 'desc' }] };
  const drawn = [];
  const trips = await tripsIn(async () => {
    const { rows } = await browse({ ...query, order: reversed });
    for (const index of range(names.length)) {
      await rows.reach(index);
      drawn.push(Object.values(rows.rowAt(index).values)[0]);
    }
  });
  expect(drawn).toEqual(names.reverse());
  expect(trips).toBe(0);
});

const countUnkept = async () => (await withSql((sql) => findUnkeptRows(sql, shelf))).length;

test('a collection is read ahead up to a number of items, and not at all beyond it', async () => {
  await storeItems(shelf, Array(MOST_KEPT_ROWS).fill({}));
  await readListAhead(await queryOf(shelf));
  expect(await countUnkept()).toBe(0);
  await saveNamed(shelf, ['One more']);
  forgetIndexes();
  await readListAhead(await queryOf(shelf));
  expect(await countUnkept()).toBe(MOST_KEPT_ROWS + 1);
});

test('reading ahead stops at an amount of text, and the other rows are read when drawn', async () => {
  const Notes = ' '.repeat(MOST_KEPT_CHARACTERS / 1000);
  await storeItems(
    shelf,
    range(1100).map((at) => ({ Name: `Figure ${at}`, Notes })),
  );
  await sortShelf(shelf, 'Name');
  const query = await queryOf(shelf);
  await readListAhead(query);
  expect(await countUnkept()).toBe(100);
  const { rows } = await browse(query, [1099]);
  expect(Object.values(rows.rowAt(1099).values)).toContain('Figure 1099');
});

test('a row that moves while its collection is read ahead comes back as it is now', async () => {
  const [[id], other] = [await saveNamed(shelf, ['Before']), await createShelf()];
  const unkept = await withSql((sql) => findUnkeptRows(sql, shelf));
  await moveAll([id], other);
  await withSql((sql) => keepSomeRows(sql, shelf, unkept));
  await saveItem(other, { Name: 'After' }, id);
  await moveAll([id], shelf);
  expect(await drawnRows(shelf)).toEqual(await listedRows(shelf));
});

const onFullDisk = async (write) => {
  phone.state.isDiskFull = true;
  await expect(write()).rejects.toThrow();
  phone.state.isDiskFull = false;
};

const CHANGES = {
  add: ({ from, mark }) => saveItem(from, { Name: `New ${mark}`, Condition: ['Loose'] }),
  rename: ({ from, id, mark }) => saveItem(from, { Name: `Renamed ${mark}` }, id),
  photograph: ({ from, id, mark }) => saveItem(from, { Photos: mark % 3 }, id),
  set: ({ id, mark }) => setAll([id], 'Series', { kind: 'set', value: `Series ${mark}` }),
  copy: ({ id, to }) => copyAll([id], to),
  move: ({ id, to }) => moveAll([id], to),
  delete: ({ id }) => deleteAll([id]),
  'undo a move': async ({ id, to }) => (await moveAll([id], to)).undo.run(),
  'undo a deletion': async ({ id }) => (await deleteAll([id])).run(),
  'rename an option': ({ from, mark }) =>
    changeField(from, 'Condition', renamingOptions({ Mint: `Mint ${mark}` })),
  fail: ({ id }) => onFullDisk(() => setAll([id], 'Series', { kind: 'set', value: 'Lost' })),
};

test('what was read ahead gives the same lists as a cold read, after any changes', async () => {
  const steps = fc.array(
    fc.tuple(fc.constantFrom(...Object.keys(CHANGES)), fc.nat(1), fc.nat(99)),
    { minLength: 1, maxLength: 4 },
  );
  const shelves = [shelf, await createShelf()];
  for (const one of shelves)
    for (const Name of 'ABCDEF') await saveItem(one, { Name, Condition: ['Mint'] });
  await sortShelf(shelf, 'Series', 'asc', 'Name', 'desc');
  await fc.assert(
    fc.asyncProperty(steps, async (changes) => {
      for (const [name, side, mark] of changes) {
        for (const one of shelves) await readListAhead(await queryOf(one));
        const [from, to] = [shelves[side], shelves[1 - side]];
        const rows = await listedRows(from);
        const change = rows.length ? CHANGES[name] : CHANGES.add;
        await change({ from, to, mark, id: rows[mark % rows.length]?.id });
      }
      const drawn = await Promise.all(shelves.map(drawnRows));
      forgetIndexes();
      expect(drawn).toEqual(await Promise.all(shelves.map((one) => listedRows(one))));
    }),
    { seed: 7, numRuns: 40 },
  );
});

describe('an editor that was read ahead', () => {
  test('opens with no trip to SQLite', async () => {
    await readOpeningAhead(shelf);
    expect(await tripsIn(() => EditorSession.open(shelf))).toBe(0);
  });

  test('takes up a draft whose write was still waiting its turn', async () => {
    const earlier = await startDraft(shelf, {});
    await readOpeningAhead(shelf);
    earlier.setInput(earlier.fields[1], 'Half typed');
    const session = await EditorSession.open(shelf);
    expect(session.inputOf(session.fields[1])).toBe('Half typed');
  });

  test('has the item as it was last saved', async () => {
    const [id] = await saveNamed(shelf, ['Before']);
    await readOpeningAhead(shelf, id);
    await setAll([id], 'Series', { kind: 'set', value: 'After' });
    expect(Object.values((await EditorSession.open(shelf, id)).stored.values)).toContain('After');
  });

  test('gives each new item an id of its own', async () => {
    await readOpeningAhead(shelf);
    const [first, second] = [await EditorSession.open(shelf), await EditorSession.open(shelf)];
    expect(first.itemId).not.toBe(second.itemId);
  });
});
