// Drives the actions on many items as their sheets do. Items are given by id, and fields by name.
import { deleteItems } from '@/services/bulk/deleting';
import { copyItems, forecastMove, moveItems } from '@/services/bulk/moving';
import { setField } from '@/services/bulk/setting';
import { loadItem } from '@/services/items';

import { fieldOf } from './catalog';

export async function choose(itemIds) {
  const items = (await Promise.all(itemIds.map(loadItem))).map(({ item }) => item);
  return { collectionId: items[0].collectionId, seqs: items.map(({ seq }) => seq) };
}

export async function deleteAll(itemIds, job) {
  return deleteItems(await choose(itemIds), job);
}

/** For good: the offer to undo it has ended, and its files have gone. */
export async function deleteItem(itemId) {
  await (await deleteAll([itemId])).end();
}

export async function setAll(itemIds, name, setting, job) {
  const chosen = await choose(itemIds);
  return setField(chosen, await fieldOf(chosen.collectionId, name), setting, job);
}

/** `to` is a collection's id, or `{ newName }`. */
const moving =
  (act) =>
  async (itemIds, to, { addsMissing = true, job } = {}) =>
    act(
      { ...(await choose(itemIds)), to: to.newName ? to : { collectionId: to }, addsMissing },
      job,
    );

export const [moveAll, copyAll, forecastAll] = [moveItems, copyItems, forecastMove].map(moving);
