import { choose, copyAll, deleteItem, forecastAll, moveAll, setAll } from '@/testing/bulk';
import {
  EVERY_INPUT,
  createShelf,
  launch,
  listedTitles,
  saveItem,
  saveItems,
  startDraft,
  valuesOf,
} from '@/testing/catalog';
import { moveClock, setClock } from '@/testing/clock';
import { expectConsistent, readContents } from '@/testing/contents';
import { EVERY_TYPE } from '@/testing/fields';

import { chooseCover, loadTemplate } from '../collections';
import { EditorSession } from '../editor/session';
import { loadItem } from '../items';
import { deleteItems } from './deleting';

beforeEach(() => {
  setClock('2024-01-02T10:00:00Z');
  return launch();
});

describe('an item with a value of every type', () => {
  let shelf, blank, itemId, original;

  beforeEach(async () => {
    shelf = await createShelf(EVERY_TYPE);
    blank = await createShelf([], 'Blank');
    itemId = await saveItem(shelf, EVERY_INPUT);
    [original] = (await readContents())[0].items;
    moveClock(60_000);
  });

  test('moves whole, with its date added and its draft, and leaves no cover behind', async () => {
    await chooseCover(shelf, (await valuesOf(itemId)).photos[0]);
    await startDraft(shelf, { text: 'Edited', photos: 3 }, itemId);
    expect((await forecastAll([itemId], blank)).addedFields).toHaveLength(EVERY_TYPE.length);
    await (await moveAll([itemId], blank)).undo.end();

    const [from, to] = await readContents();
    expect(from).toMatchObject({ items: [], drafts: [], coverMediaId: null });
    expect(to.items).toEqual([{ ...original, updatedAt: '2024-01-02T10:01:00.000Z' }]);
    await (await EditorSession.open(blank, itemId)).save();
    expect(await listedTitles(blank, { search: 'edited' })).toEqual(['Edited']);
    expect((await valuesOf(itemId)).photos).toHaveLength(3);
    await expectConsistent();
  });

  test('is copied with its draft, and with files of its own', async () => {
    await startDraft(shelf, { text: 'Edited', photos: 3 }, itemId);
    const { drafts } = (await readContents())[0];
    await copyAll([itemId], blank);
    await deleteItem(itemId);
    expect((await readContents())[1]).toMatchObject({ items: [original], drafts });
    await expectConsistent();
  });
});

test('setting a field dates only the items that it changes, and leaves drafts as typed', async () => {
  const shelf = await createShelf();
  const ids = await saveItems(shelf, [{ Name: 'A', Series: 'Marvel' }, { Name: 'B' }]);
  await startDraft(shelf, { Series: 'Typed' }, ids[1]);
  moveClock(60_000);
  const undo = await setAll(ids, 'Series', { kind: 'set', value: 'Marvel' });
  const [{ items, drafts }] = await readContents();
  expect(undo.itemCount).toBe(1);
  expect(items.map(({ updatedAt }) => updatedAt.slice(11, 16))).toEqual(['10:00', '10:01']);
  expect(drafts).toEqual([{ Series: 'Typed' }]);
  expect(await listedTitles(shelf, { search: 'marvel' })).toHaveLength(2);
});

test('an item that has left the collection since it was chosen is left alone', async () => {
  const shelf = await createShelf();
  const ids = await saveItems(shelf, [{ Name: 'A' }, { Name: 'B' }]);
  const chosen = await choose(ids);
  const { template } = await moveAll([ids[0]], { newName: ' Sold ' });
  expect((await deleteItems(chosen)).itemCount).toBe(1);
  expect((await loadItem(ids[0])).item.collectionId).toBe(template.collection.id);
  expect(await loadTemplate(template.collection.id)).toMatchObject({
    collection: { name: 'Sold' },
  });
  await expect(deleteItems(chosen)).rejects.toThrow('These items no longer exist.');
});
