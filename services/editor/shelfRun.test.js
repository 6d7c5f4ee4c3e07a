import { fieldSpec } from '@/catalog/template/templates';
import { deleteItem } from '@/testing/bulk';
import {
  createShelf,
  fieldOf,
  fillIn,
  launch,
  listedRows,
  saveItems,
  startDraft,
  valuesOf,
} from '@/testing/catalog';
import { expectConsistent } from '@/testing/contents';
import phone from '@/testing/phone';
import { describeError } from '@/utils/errors';

import { listDrafts, loadTemplate } from '../collections';
import { EditorSession } from './session';
import { ShelfRun } from './shelfRun';

let shelf, ids;

beforeEach(async () => {
  await launch();
  shelf = await createShelf();
  ids = await saveItems(
    shelf,
    ['One', 'Two', 'Three', 'Four'].map((Name) => ({ Name, Photos: 1 })),
  );
});

async function runWith(spec) {
  const seqs = (await listedRows(shelf)).map(({ seq }) => seq).sort();
  const run = new ShelfRun(shelf, seqs, spec);
  await run.next();
  return run;
}

const enter = (run, inputs) => fillIn(run.state.get().edit.session, inputs);
const valuesIn = async (name) => (await Promise.all(ids.map(valuesOf))).map((all) => all[name]);

test('each step is saved, a skipped or refused one is not, and a deleted item is passed over', async () => {
  const run = await runWith(fieldSpec('Current value', 'number'));
  await run.next();
  expect((await loadTemplate(shelf)).fields).toHaveLength(8);
  await enter(run, { 'Current value': 'abc' });
  await run.next();
  expect(run.state.get()).toMatchObject({ index: 1, isRefused: true });
  await enter(run, { 'Current value': '12' });
  await deleteItem(ids.splice(2, 1)[0]);
  await Promise.all([run.next(), run.next()]);
  expect(run.state.get()).toMatchObject({ index: 3, isRefused: false, isOver: false });
  await run.previous();
  await run.previous();
  await enter(run, { 'Current value': '99' });
  await run.skip();
  await run.finish();
  expect([await valuesIn('Current value'), run.savedCount]).toEqual([
    [undefined, 12, undefined],
    1,
  ]);
  expect([run.state.get().isOver, await listDrafts(shelf)]).toEqual([true, []]);
  await expectConsistent();
});

test('a step neither saves nor loses the rest of a waiting draft', async () => {
  await startDraft(shelf, { Name: '', Notes: 'Unsaved', Photos: 0 }, ids[0]);
  await startDraft(shelf, { Notes: 'Also unsaved' }, ids[1]);
  const run = await runWith(await fieldOf(shelf, 'Photos'));
  await enter(run, { Photos: 1 });
  await run.next();
  await enter(run, { Photos: 3 });
  await run.skip();
  await run.close();

  expect((await valuesIn('Photos')).map(({ length }) => length)).toEqual([2, 1, 1, 1]);
  expect((await valuesIn('Notes')).join('')).toBe('');
  const inputsOf = async (id) => (await EditorSession.open(shelf, id)).draft.get().inputs;
  expect(Object.values(await inputsOf(ids[0]))).toEqual(['', 'Unsaved']);
  expect(Object.values(await inputsOf(ids[1]))).toEqual(['Also unsaved']);
  await expectConsistent();
});

test('a full disk keeps the run at its item, and a kill leaves the shot as a draft', async () => {
  const run = await runWith(await fieldOf(shelf, 'Photos'));
  await enter(run, { Photos: 2 });
  phone.fillDisk();
  await run.next();
  const { index, failure } = run.state.get();
  expect([index, describeError(failure)]).toEqual([
    0,
    expect.stringMatching(/^Not enough storage/),
  ]);
  await launch();
  await (await EditorSession.open(shelf, ids[0])).save();
  expect((await valuesOf(ids[0])).Photos).toHaveLength(2);
  await expectConsistent();
});
