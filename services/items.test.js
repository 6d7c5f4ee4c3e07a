import { EVERY_INPUT, createShelf, launch, saveItem, startDraft } from '@/testing/catalog';
import { expectConsistent, readContents } from '@/testing/contents';
import { EVERY_TYPE } from '@/testing/fields';
import phone from '@/testing/phone';

import { deleteItem, duplicateItem } from './items';

let shelf, itemId;

beforeEach(async () => {
  await launch();
  shelf = await createShelf(EVERY_TYPE);
  itemId = await saveItem(shelf, EVERY_INPUT);
});

test('a copy keeps every value and file after the original is deleted', async () => {
  const [{ items }] = await readContents();
  await duplicateItem(itemId);
  await deleteItem(itemId);
  const [after] = await readContents();
  expect(after.items.map(({ values }) => values)).toEqual([items[0].values]);
  await expectConsistent();
});

test('deleting an item leaves no file or draft, and deleting it again does nothing', async () => {
  await startDraft(shelf, { photos: 3 }, itemId);
  await Promise.all([deleteItem(itemId), deleteItem(itemId)]);
  expect(await readContents()).toMatchObject([{ items: [], drafts: [] }]);
  expect(phone.mediaFiles()).toEqual([]);
  await expectConsistent();
});
