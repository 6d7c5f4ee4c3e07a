import { deleteItem } from '@/testing/bulk';
import {
  createShelf,
  fieldOf,
  fillIn,
  launch,
  listedTitles,
  saveItem,
  startDraft,
  valuesOf,
} from '@/testing/catalog';
import { moveClock, setClock } from '@/testing/clock';
import { expectConsistent, readContents } from '@/testing/contents';
import { EVERY_TYPE } from '@/testing/fields';
import phone from '@/testing/phone';

import {
  chooseCover,
  eraseCollection,
  duplicateTemplate,
  listCollections,
  loadTemplate,
  renameCollection,
  startCollection,
} from './collections';
import { loadItem } from './items';
import { listMarkers } from './finding/places';
import { reorderFields } from './templateChanges';
import { listCollectionGlances } from './totals/collectionGlances';

let shelf;

beforeEach(async () => {
  setClock('2024-01-02T10:00:00Z');
  await launch();
  shelf = await createShelf();
});

test('the Figure default has eight fields, searched and listed as specified', async () => {
  const { fields } = await loadTemplate(shelf);
  const namesWith = (flag) => fields.filter((field) => field[flag]).map(({ name }) => name);
  expect(fields).toHaveLength(8);
  expect(namesWith('required')).toEqual(['Name']);
  expect(namesWith('searchable')).toEqual(['Name', 'Series', 'Number', 'Condition', 'Notes']);
  expect(namesWith('showInList')).toEqual(['Series', 'Number', 'Condition']);
});

test('a name has 1 to 60 characters', async () => {
  await expect(createShelf([], ' ')).rejects.toThrow('Enter a name.');
  await expect(renameCollection(shelf, 'x'.repeat(61))).rejects.toThrow('at most 60');
  await renameCollection(shelf, ` ${'🚀'.repeat(60)} `);
  expect(await listCollections()).toMatchObject([{ name: '🚀'.repeat(60), itemCount: 0 }]);
});

test('a name is visible, and no other collection’s', async () => {
  const other = await createShelf([], 'Attic');
  for (const unseen of ['\u200b', '\u3164 \ufe0f'])
    await expect(startCollection(unseen, [])).rejects.toThrow('Enter a name.');
  for (const taken of ['shelf ', 'She\u200blf']) {
    await expect(startCollection(taken, [])).rejects.toThrow('already a collection called “Shelf”');
    await expect(renameCollection(other, taken)).rejects.toThrow('already a collection');
  }
  await renameCollection(shelf, 'SHELF');
  expect(await listCollections()).toMatchObject([{ name: 'SHELF' }, { name: 'Attic' }]);
});

test('a duplicated template has the same fields and title, and no items', async () => {
  await saveItem(shelf, { Name: 'Ranger' });
  await reorderFields(shelf, (await loadTemplate(shelf)).fields.map(({ id }) => id).reverse());
  await duplicateTemplate(shelf, 'Wishlist');
  const [original, copy] = await readContents();
  expect(copy).toMatchObject({ fields: original.fields, items: [] });
});

test('the automatic cover is an item’s first photo', async () => {
  const session = await startDraft(shelf, { Name: 'Ranger', Photos: 1 });
  moveClock(1000);
  await (await fillIn(session, { Photos: 2 })).save();
  const { itemId } = session.draft.get();
  const [first] = (await valuesOf(itemId)).Photos;
  const { thumbUri } = (await loadItem(itemId)).media[first];
  expect(await listCollections()).toMatchObject([{ coverThumb: thumbUri }]);
});

test('the cover is the chosen photo, and the newest once that is deleted', async () => {
  const photos = [];
  for (const Name of ['Chosen', 'Older', 'Newest']) {
    moveClock(1000);
    const { media } = await loadItem(await saveItem(shelf, { Name, Photos: 1 }));
    photos.push(...Object.values(media));
  }
  await chooseCover(shelf, photos[0].id);
  expect(await listCollections()).toMatchObject([{ coverThumb: photos[0].thumbUri }]);
  const { faces } = (await listCollectionGlances(9))[shelf];
  expect(faces.map(({ thumb }) => thumb)).toEqual([0, 2, 1].map((at) => photos[at].thumbUri));
  await deleteItem(photos[0].itemId);
  expect(await listCollections()).toMatchObject([{ coverThumb: photos[2].thumbUri, itemCount: 2 }]);
});

test('deleting a collection removes its items, drafts and files, and nobody else’s', async () => {
  const other = await createShelf(undefined, 'Wishlist');
  await saveItem(other, { Name: 'Kept', Photos: 1 });
  const kept = phone.mediaFiles();
  const { media } = await loadItem(await saveItem(shelf, { Name: 'Gone', Photos: 1 }));
  await chooseCover(shelf, Object.keys(media)[0]);
  await startDraft(shelf, { Photos: 1 });

  await eraseCollection(shelf);
  expect([phone.mediaFiles(), await listedTitles(other)]).toEqual([kept, ['Kept']]);
  await expect(fieldOf(shelf, 'Name')).rejects.toThrow('This collection no longer exists.');
  await expectConsistent();
});

test('the map has a pin for each item with a location', async () => {
  shelf = await createShelf(EVERY_TYPE, 'Atlas');
  await saveItem(shelf, { text: 'Nowhere' });
  const itemId = await saveItem(shelf, { location: { coordinates: '0, -1.5', label: 'Sea' } });
  expect(await listMarkers(shelf)).toMatchObject([
    { itemId, title: 'Untitled', lat: 0, lng: -1.5, label: 'Sea' },
  ]);
});
