import { choose, deleteItem } from '@/testing/bulk';
import { EVERY_INPUT, createShelf, launch, saveItem, startDraft } from '@/testing/catalog';
import { expectConsistent, readContents } from '@/testing/contents';
import { EVERY_TYPE } from '@/testing/fields';
import phone from '@/testing/phone';

import { deleteItems } from './bulk/deleting';
import { ITEM_IS_GONE, duplicateItem } from './items';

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

test('deleting an item leaves no file or draft, and deleting it again is refused', async () => {
  await startDraft(shelf, { photos: 3 }, itemId);
  const chosen = await choose([itemId]);
  await deleteItem(itemId);
  await expect(deleteItems(chosen)).rejects.toThrow(ITEM_IS_GONE);
  expect(await readContents()).toMatchObject([{ items: [], drafts: [] }]);
  expect(phone.mediaFiles()).toEqual([]);
  await expectConsistent();
});
