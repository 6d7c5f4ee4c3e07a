import { deleteAll, moveAll } from '@/testing/bulk';
import { createShelf, launch, saveItem, startDraft } from '@/testing/catalog';
import { expectFilesOwned } from '@/testing/contents';
import phone from '@/testing/phone';

import { loadBackupState } from '../backup/backUp';
import { eraseCollection } from '../collections';
import { watchForDeparture } from '../departures';
import { holdFiles, releaseFiles, sweepStrayFiles } from './mediaFiles';

let shelf, itemId;

beforeEach(async () => {
  await launch();
  shelf = await createShelf();
  itemId = await saveItem(shelf, { Name: 'Ranger', Photos: 1 });
});

test('a file goes only when no item, draft or hold claims it', async () => {
  await (await startDraft(shelf, { Photos: 1 })).close();
  const files = phone.mediaFiles();
  await releaseFiles(files);
  expect([files.length, phone.mediaFiles()]).toEqual([4, files]);

  const holds = [holdFiles(), holdFiles()];
  for (const hold of holds) hold.add(files);
  await eraseCollection(shelf);
  await holds[0].end();
  await holds[1].keepOnly(files.slice(1));
  expect(phone.mediaFiles()).toEqual(files.slice(1));
  await holds[1].end();
  expect(phone.mediaFiles()).toEqual([]);
});

test('the sweep leaves what Undo holds, and what is undone does not await a backup', async () => {
  const { changes } = await loadBackupState();
  const undo = await deleteAll([itemId]);
  await sweepStrayFiles(0);
  await undo.run();
  expect(phone.mediaFiles()).toHaveLength(2);
  await expectFilesOwned();
  expect((await loadBackupState()).changes).toBe(changes);
});

test.each([
  ['item', () => deleteAll([itemId])],
  ['item', () => moveAll([itemId], { newName: 'Box' })],
  ['collection', () => eraseCollection(shelf)],
])('a watcher hears once that its %s has gone', async (departed, leave) => {
  const onGone = jest.fn();
  watchForDeparture({ collectionId: shelf, itemId }, onGone);
  await saveItem(shelf, { Name: 'Edited' }, itemId);
  await leave();
  expect(onGone.mock.calls).toEqual([[departed]]);
});
