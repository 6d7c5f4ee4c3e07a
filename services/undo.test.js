import { fieldSpec } from '@/catalog/template/templates';
import { choose, copyAll, deleteAll, moveAll, setAll } from '@/testing/bulk';
import { createShelf, launch, saveItem, saveItems, startDraft, valuesOf } from '@/testing/catalog';
import { moveClock, setClock } from '@/testing/clock';
import { expectConsistent, readExactly } from '@/testing/contents';
import phone from '@/testing/phone';
import { Cancelled } from '@/utils/errors';

import { setField } from './bulk/setting';
import { chooseCover, listCollections, loadTemplate, renameCollection } from './collections';
import { EditorSession } from './editor/session';
import { loadItem } from './items';

const MARVEL = { kind: 'set', value: 'Marvel' };
const TOO_LATE = 'This can no longer be undone.';

let shelf, sold, other, ids;

const ACTIONS = {
  delete: (job) => deleteAll(ids, job),
  set: (job) => setAll(ids, 'Series', MARVEL, job),
  async 'set of a new detail'(job) {
    const field = { ...fieldSpec('Stored in', 'text'), id: 'stored', collectionId: shelf };
    return setField(await choose(ids), field, { kind: 'set', value: 'Box 3' }, job);
  },
  async 'set of a new option'(job) {
    const field = (await loadTemplate(shelf)).fields.find(({ name }) => name === 'Condition');
    const grown = { ...field, options: [...field.options, 'Signed'] };
    return setField(await choose(ids), grown, { kind: 'add', options: ['Signed'] }, job);
  },
  move: async (job) => (await moveAll(ids, sold, { job })).undo,
  'move to a new collection': async (job) => (await moveAll(ids, { newName: 'Box' }, { job })).undo,
  copy: async (job) => (await copyAll(ids, sold, { job })).undo,
};
const eachAction = test.each(Object.keys(ACTIONS));

beforeEach(async () => {
  setClock('2024-01-02T10:00:00Z');
  await launch();
  shelf = await createShelf();
  sold = await createShelf([fieldSpec('Name', 'text')], 'Sold');
  other = await createShelf(undefined, 'Other');
  ids = await saveItems(shelf, [
    { Name: 'Ranger', Series: 'Space', Condition: ['Mint'], Photos: 2 },
    { Name: 'Robot', Photos: 1 },
  ]);
  await saveItem(shelf, { Name: 'Stays', Photos: 1 });
  await startDraft(shelf, { Notes: 'Unsaved', Photos: 3 }, ids[0]);
  moveClock(60_000);
});

describe.each(['automatic', 'chosen'])('with a cover that is %s', (cover) => {
  eachAction('undoing a %s puts everything back exactly', async (name) => {
    if (cover === 'chosen')
      await chooseCover(shelf, Object.keys((await loadItem(ids[1])).media)[0]);
    const before = await readExactly();
    const undo = await ACTIONS[name]();
    expect(undo.itemCount).toBe(2);
    expect(await readExactly()).not.toEqual(before);
    moveClock(5000);
    await undo.run();
    await undo.end();
    expect(await readExactly()).toEqual(before);
    await expectConsistent();
  });
});

eachAction('a cancelled %s changes nothing, and nor does its cancelled undoing', async (name) => {
  const cancelling = () => {
    const controller = new AbortController();
    return { signal: controller.signal, onProgress: () => controller.abort() };
  };
  const before = await readExactly();
  await expect(ACTIONS[name](cancelling())).rejects.toThrow(Cancelled);
  expect(await readExactly()).toEqual(before);
  await expectConsistent();

  const undo = await ACTIONS[name]();
  const after = await readExactly();
  await expect(undo.run(cancelling())).rejects.toThrow(Cancelled);
  expect(await readExactly()).toEqual(after);
  expect(undo.isOpen.get()).toBe(true);
});

test.each([
  ['the offer ends', (undo) => undo.end()],
  ['the app is next opened', launch],
  [
    'another offer is made',
    async (undo) => {
      await deleteAll([await saveItem(other, { Name: 'Spare' })]);
      expect(undo.isOpen.get()).toBe(false);
      await undo.end();
    },
  ],
])('deleted items’ files stay until %s', async (_, ending) => {
  const files = phone.mediaFiles();
  const undo = await deleteAll(ids);
  expect(phone.mediaFiles()).toEqual(files);
  await ending(undo);
  expect(phone.mediaFiles()).toHaveLength(2);
  await expectConsistent();
});

test.each([
  ['saving an item where they came from', () => saveItem(shelf, { Name: 'New' })],
  ['renaming where they went', () => renameCollection(sold, 'Gone')],
  ['typing into one of them', () => startDraft(sold, { Name: 'Edited' }, ids[1])],
  ['typing into a field that they brought', () => startDraft(sold, { Series: 'New' })],
  [
    'discarding the draft that went along',
    async () => (await EditorSession.open(sold, ids[0])).discard(),
  ],
])('%s ends the offer to undo a move', async (_, laterWrite) => {
  const { undo } = await moveAll(ids, sold);
  await laterWrite();
  const after = await readExactly();
  await expect(undo.run()).rejects.toThrow(TOO_LATE);
  expect(await readExactly()).toEqual(after);
  await expectConsistent();
});

test('writes that do not clash leave the offer open, and outlast the undoing', async () => {
  const undo = await deleteAll(ids);
  const elsewhere = await saveItem(other, { Name: 'Elsewhere' });
  await startDraft(shelf, { Name: 'New' });
  await undo.run();
  expect(await valuesOf(elsewhere)).toEqual({ Name: 'Elsewhere' });
  expect((await listCollections())[0]).toMatchObject({ itemCount: 3, draftCount: 2 });
  await expectConsistent();
});

test('an undo that waits behind a clashing write is refused', async () => {
  const undo = await deleteAll(ids);
  const [, late] = await Promise.allSettled([renameCollection(shelf, 'Main'), undo.run()]);
  expect(late.reason.message).toBe(TOO_LATE);
});

test('an undo runs once, and its files outlast an end that comes while it runs', async () => {
  const before = await readExactly();
  const undo = await deleteAll(ids);
  const runs = await Promise.allSettled([undo.run({ onProgress: undo.end }), undo.run()]);
  expect(runs.map(({ status }) => status)).toEqual(['fulfilled', 'rejected']);
  await undo.end();
  expect(await readExactly()).toEqual(before);
});
