// Restore knows what is here already.
import { range } from 'es-toolkit';

import { allMissing } from '@/catalog/backup/choices';
import { titleOf } from '@/catalog/item/items';
import { FIGURE_DEFAULT } from '@/catalog/template/templates';
import { withSql } from '@/db/connection';
import { visitHistory } from '@/db/history';
import { deleteAll, deleteItem, moveAll } from '@/testing/bulk';
import {
  backupBytes,
  changeField,
  createShelf,
  fieldOf,
  launch,
  listedTitles,
  renamingOptions,
  restoreFrom,
  saveItem,
  saveItems,
  startDraft,
  valuesOf,
} from '@/testing/catalog';
import { moveClock, setClock } from '@/testing/clock';
import { expectConsistent, readContents, readShelves } from '@/testing/contents';
import phone from '@/testing/phone';
import { Cancelled } from '@/utils/errors';

import { eraseCollection } from '../collections';
import { deleteField } from '../templateChanges';

let shelf, ids, backup;

/** Ticks the named items, or all. Resolves with the titles that were on offer for each collection. */
async function bringBack(titles, bytes = backup) {
  let offered;
  await restoreFrom(bytes, {
    async choose({ comparisons }) {
      const title = (item, at) => titleOf(item.values, comparisons[at].shelf);
      offered = comparisons.map(({ missing }, at) => missing.map((item) => title(item, at)));
      return comparisons.map((one, at) =>
        titles
          ? allMissing({ missing: one.missing.filter((item) => titles.includes(title(item, at))) })
          : allMissing(one),
      );
    },
  });
  await expectConsistent();
  return offered;
}

async function readHistory() {
  const all = [];
  await withSql((sql) => visitHistory(sql, {}, (records) => void all.push(...records)));
  return all;
}

const sortedTitles = async (id) => (await listedTitles(id)).sort();

beforeEach(async () => {
  setClock('2024-01-02T10:00:00Z');
  await launch();
  shelf = await createShelf();
  // Created in one instant, as by an import.
  ids = await saveItems(shelf, [
    { Name: 'Batman', Number: '1', Photos: 2, Condition: ['Loose'], Notes: 'From the fair' },
    { Name: 'Batman', Number: '2', Photos: 1 },
    { Name: 'Robin', Photos: 1 },
  ]);
  moveClock(60_000);
  await saveItem(shelf, { 'Purchase price': '12' }, ids[0]);
  backup = await backupBytes();
  moveClock(86_400_000);
});

test('a deleted figure comes back as it was, with its photos and history, and nothing else changes', async () => {
  const [[{ items }], history] = [await readContents(), await readHistory()];
  await deleteItem(ids[0]);
  await deleteItem(ids[1]);
  await saveItem(shelf, { Name: 'Nightwing' }, ids[2]);
  expect(await bringBack([])).toEqual([['Batman', 'Batman']]);
  expect(await listedTitles(shelf)).toEqual(['Nightwing']);

  await bringBack();
  const [{ items: now }, ...others] = await readContents();
  expect([now.slice(1), now[0].values.Name, others]).toEqual([items.slice(0, 2), 'Nightwing', []]);
  expect(await readHistory()).toEqual(expect.arrayContaining(history));
  expect([history.length, await bringBack()]).toEqual([1, [[]]]);
});

test('the offer has the pictures of what is missing, and leaves none behind', async () => {
  await deleteItem(ids[2]);
  let shown;
  async function choose({ thumbnails }) {
    shown = [...thumbnails.values()].filter((name) => phone.mediaFiles().includes(name));
  }
  await expect(restoreFrom(backup, { choose })).rejects.toThrow(Cancelled);
  expect(shown).toHaveLength(1);
  await expectConsistent();
});

test('records keep their ids on another phone, so its backup is known on the first', async () => {
  await startDraft(shelf, { Name: 'Unfinished', Photos: 1 });
  const idsOf = ([{ collection, fields, items, media, drafts }]) =>
    [collection, ...fields, ...items, ...media, ...drafts[0].media].map(({ id }) => id).sort();
  const [before, bytes] = [idsOf(await readShelves()), await backupBytes()];
  phone.reset();
  await launch();
  expect(await bringBack(null, bytes)).toBeUndefined();
  expect(idsOf(await readShelves())).toEqual(before);
});

test('an item that has moved is not missing, even once its old collection has gone', async () => {
  const attic = await createShelf(FIGURE_DEFAULT, 'Attic');
  await moveAll([ids[2]], attic);
  expect(await bringBack()).toEqual([[]]);
  await eraseCollection(shelf);
  expect(await bringBack()).toEqual([['Batman', 'Batman']]);
  expect([await listedTitles(shelf), await listedTitles(attic)]).toEqual([
    ['Batman', 'Batman'],
    ['Robin'],
  ]);
});

test('a copy neither hides what is missing nor shares an id', async () => {
  await restoreFrom(backup, { choose: async () => ['copy'] });
  await deleteItem(ids[2]);
  expect(await bringBack()).toEqual([['Robin']]);
  expect((await readShelves()).map(({ items }) => items.length)).toEqual([3, 3]);
});

test('values follow a renamed field, keep their option, and stay out of a deleted field', async () => {
  await deleteItem(ids[0]);
  await changeField(shelf, 'Number', { name: 'Pop' });
  await changeField(shelf, 'Condition', renamingOptions({ Loose: 'Unboxed' }));
  await deleteField(await fieldOf(shelf, 'Notes'));
  await deleteField(await fieldOf(shelf, 'Photos'));
  await bringBack();
  expect(await valuesOf(ids[0])).toEqual({
    Name: 'Batman',
    Pop: 1,
    Condition: ['Loose'],
    'Purchase price': 12,
  });
  expect((await fieldOf(shelf, 'Condition')).options.slice(-2)).toEqual(['Unboxed', 'Loose']);
});

test('it ends an Undo that would bring the same item back', async () => {
  const undo = await deleteAll([ids[2]]);
  await bringBack();
  await undo.run().catch(() => undefined);
  expect(await sortedTitles(shelf)).toEqual(['Batman', 'Batman', 'Robin']);
  await expectConsistent();
});

describe('a collection that was restored under new ids', () => {
  let copy, copyIds;

  beforeEach(async () => {
    await restoreFrom(backup);
    await eraseCollection(shelf);
    const [{ collection, items }] = await readShelves();
    [copy, copyIds] = [collection.id, items.map(({ id }) => id)];
  });

  test('is known through edits and moves', async () => {
    await saveItem(copy, { Name: 'The Batman' }, copyIds[0]);
    await moveAll([copyIds[2]], { newName: 'Attic' });
    expect(await bringBack()).toEqual([[]]);
  });

  test.each(range(3))('gets back just item %d, once', async (at) => {
    const [{ items }] = await readContents();
    await deleteItem(copyIds[at]);
    await changeField(copy, 'Purchase price', { name: 'Paid' });
    expect((await bringBack()).flat()).toHaveLength(1);
    await changeField(copy, 'Paid', { name: 'Purchase price' });
    expect((await readContents())[0].items.at(-1)).toEqual(items[at]);
    expect(await bringBack()).toEqual([[]]);
  });
});
