import { range } from 'es-toolkit';

import { FIGURE_DEFAULT, fieldSpec } from '@/catalog/template/templates';
import { LIMITS } from '@/constants/limits';
import { choose, copyAll, deleteAll, moveAll, setAll } from '@/testing/bulk';
import {
  changeField,
  createShelf,
  fieldOf,
  launch,
  listedTitles,
  queryOf,
  renamingOptions,
  saveItem,
  saveItems,
  valuesOf,
} from '@/testing/catalog';
import { moveClock, setClock, setTimeZone } from '@/testing/clock';
import { expectConsistent, readContents, readExactly } from '@/testing/contents';
import { actionsOf, historyOf, revertChange, revertNthAction } from '@/testing/history';
import { csv, importFile } from '@/testing/importing';

import { eraseCollection } from '../collections';
import { duplicateItem, loadItem } from '../items';
import { storeDeal } from '../shopping/deals';
import { deleteField } from '../templateChanges';
import { loadItemHistory, loadItemValues, loadTotalValues } from './reading';
import { clearHistory, revertMove } from './reverting';

const DAY = 86_400_000;
const FIELDS = [
  ...FIGURE_DEFAULT,
  fieldSpec('Value', 'number', { role: 'value', decimals: 2, isMoney: true }),
  fieldSpec('Quantity', 'number', { role: 'quantity' }),
];
const set = (ids, name, value) => setAll(ids, name, { kind: 'set', value });

let shelf, ranger, robot;

beforeEach(async () => {
  setClock('2024-01-02T10:00:00Z');
  await launch();
  shelf = await createShelf(FIELDS);
  [ranger, robot] = await saveItems(shelf, [
    { Name: 'Ranger', Series: 'Space', Condition: ['Mint'], Value: '10', Photos: 1 },
    { Name: 'Robot', Value: '0.1', Quantity: '3' },
  ]);
});

test('changes are listed by item and by action, with their causes, and files are left out', async () => {
  await saveItem(shelf, { Photos: 2 }, ranger);
  expect(await historyOf(ranger)).toEqual([]);
  await saveItem(shelf, { Series: '', Notes: 'Dented', Photos: 0 }, ranger);
  await set([ranger, robot], 'Value', 12);
  await importFile(csv('Name,Value', 'Robot,15', 'New,1'), { into: shelf, whenOwned: 'update' });

  expect(await historyOf(ranger)).toEqual([
    { cause: 'setField', Value: [10, 12] },
    { cause: 'editor', Series: ['Space', null], Notes: [null, 'Dented'] },
  ]);
  expect(await actionsOf(shelf)).toEqual([
    'Imported changes to Robot',
    'Set Value on 2 items',
    'Edited Ranger',
  ]);
  expect(await listedTitles(shelf, { search: 'space' })).toEqual([]);
  expect(await historyOf(await duplicateItem(ranger))).toEqual([]);
  expect(await historyOf((await copyAll([ranger], { newName: 'Box' })).item.id)).toEqual([]);
});

test('any one change can be reverted, which is itself a change', async () => {
  await saveItem(shelf, { Value: '1200', Series: 'Marvel' }, ranger);
  await saveItem(shelf, { Value: '15' }, ranger);
  await revertChange(ranger, 'Value', 1);
  expect(await valuesOf(ranger)).toMatchObject({ Value: 10, Series: 'Marvel' });
  expect((await historyOf(ranger))[0]).toEqual({ cause: 'revert', Value: [15, 10] });
  await expect(revertChange(ranger, 'Value', 2)).rejects.toThrow('It has that value already.');

  await saveItem(shelf, { Notes: 'Dented' }, ranger);
  await changeField(shelf, 'Notes', { required: true });
  await expect(revertChange(ranger, 'Notes')).rejects.toThrow('Notes is required.');
});

test('reverting an action leaves alone what has changed since, and counts it', async () => {
  await set([ranger, robot], 'Series', 'Wrong');
  await saveItem(shelf, { Series: 'Mended' }, robot);
  expect(await revertNthAction(shelf, 1)).toMatchObject({ reverted: 1, leftAlone: 1 });
  expect([(await valuesOf(ranger)).Series, (await valuesOf(robot)).Series]).toEqual([
    'Space',
    'Mended',
  ]);
  await expect(revertNthAction(shelf, 2)).rejects.toThrow('nothing was reverted');
});

describe('a sale of some copies', () => {
  let sold, gone;
  const stock = async () =>
    (await readContents()).map(({ items }) => items.map(({ values }) => values.Quantity));

  beforeEach(async () => {
    await saveItem(shelf, { Photos: 1 }, robot);
    const sale = { kind: 'sale', to: { newName: 'Sold' }, price: 5, copies: 1 };
    const { item, undo } = await storeDeal({ ...(await choose([robot])), ...sale });
    await undo.end();
    [sold, gone] = [item.id, item.collectionId];
  });

  test.each([
    ['the shelf', () => revertNthAction(shelf)],
    ['Sold', () => revertNthAction(gone)],
    ['the copies that were kept', () => revertChange(robot, 'Quantity')],
  ])('is reverted from %s, and the copies are one item again', async (_, revert) => {
    expect(await historyOf(sold)).toEqual([
      { cause: 'sale', from: 'Shelf', 'Sold for': [null, 5] },
    ]);
    const before = await readExactly();
    const reverted = await revert();
    expect(await stock()).toEqual([[undefined, 3], []]);
    expect((await historyOf(robot))[0]).toEqual({ cause: 'revert', Quantity: [2, 3] });
    await (reverted.undo ?? reverted).run();
    expect(await readExactly()).toEqual(before);
    await expectConsistent();
  });

  test.each([
    ['a note', () => saveItem(gone, { Notes: 'Returned dented' }, sold)],
    ['a photo', () => saveItem(shelf, { Photos: 0 }, robot)],
  ])('comes back as an item of its own once %s tells it apart', async (_, change) => {
    await change();
    await revertChange(robot, 'Quantity');
    expect(await stock()).toEqual([[undefined, 2, 1], []]);
    expect(await valuesOf(sold)).not.toHaveProperty('Sold for');
    await expect(
      revertNthAction(
        shelf,
        (await actionsOf(shelf)).findIndex((one) => /^Sold/.test(one)),
      ),
    ).rejects.toThrow(/back already|changed since/);
    await expectConsistent();
  });

  test('gives the quantity back once the sold copies have been deleted', async () => {
    await deleteAll([sold]);
    await revertNthAction(shelf);
    expect(await stock()).toEqual([[undefined, 3], []]);
  });
});

test('history follows renamed, removed and rounded values, and goes with its field', async () => {
  await saveItem(shelf, { Condition: ['Loose'], Value: '10.2' }, ranger);
  await saveItem(shelf, { Series: 'Marvel' }, ranger);
  await changeField(shelf, 'Condition', renamingOptions({ Mint: 'Sealed', Loose: '' }));
  await changeField(shelf, 'Value', { decimals: '0' });
  await deleteField(await fieldOf(shelf, 'Series'));
  expect(await historyOf(ranger)).toEqual([{ cause: 'editor', Condition: [['Sealed'], null] }]);
  expect(await actionsOf(shelf)).toEqual(['Edited Ranger']);
});

test('an item keeps its latest changes, whatever is done to others, until they are cleared', async () => {
  await set([robot], 'Series', 'Early');
  for (const value of range(LIMITS.historyPerItem + 2)) await set([ranger], 'Number', value);
  const kept = await historyOf(ranger);
  expect([kept.length, kept.at(-1).Number]).toEqual([LIMITS.historyPerItem, [1, 2]]);
  await clearHistory(shelf, ranger);
  expect(await actionsOf(shelf)).toEqual(['Set Series on Robot']);
  const undo = await deleteAll([robot]);
  await clearHistory(shelf);
  expect(undo.isOpen.get()).toBe(false);
});

describe('with a move', () => {
  let box;

  beforeEach(async () => {
    const condition = fieldSpec('Condition', 'choices', { options: ['Loose'] });
    box = await createShelf(
      [FIELDS[0], fieldSpec('Series', 'choices', { options: ['Marvel'] }), condition],
      'Box',
    );
    await saveItem(shelf, { Series: 'Marvel', Condition: ['Loose'], Value: '12' }, ranger);
  });

  test('history goes along, also into a field of another type or without the old option', async () => {
    await moveAll([ranger], box);
    expect(await historyOf(ranger)).toEqual([
      { cause: 'move', from: 'Shelf' },
      {
        cause: 'editor',
        Series: [['Space'], ['Marvel']],
        Condition: [['Mint'], ['Loose']],
        Value: [10, 12],
      },
    ]);
    expect([await actionsOf(shelf), await actionsOf(box)]).toEqual([
      [],
      ['Moved Ranger from Shelf', 'Edited Ranger'],
    ]);
    await revertChange(ranger, 'Condition', 1);
    expect((await fieldOf(box, 'Condition')).options).toEqual(['Loose', 'Mint']);
    expect((await valuesOf(ranger)).Condition).toEqual(['Mint']);
    await expectConsistent();
  });

  test('reverting it brings back what had been kept in the notes', async () => {
    const [values, [edit]] = [await valuesOf(ranger), await historyOf(ranger)];
    await moveAll([ranger, robot], box, { addsMissing: false });
    expect((await valuesOf(ranger)).Notes).toContain('Value');
    await revertMove(ranger, (await loadItemHistory(ranger)).entries[0].at);
    expect(await valuesOf(ranger)).toEqual(values);
    expect((await historyOf(ranger)).at(-1)).toEqual(edit);

    expect(await revertNthAction(box)).toMatchObject({ reverted: 1, leftAlone: 0 });
    expect(await valuesOf(robot)).toEqual({ Name: 'Robot', Value: 0.1, Quantity: 3 });
    expect((await actionsOf(shelf))[0]).toBe('Moved back Robot from Box');
    await expectConsistent();
  });

  test('what stayed behind goes with its collection, and the rest outlives it', async () => {
    await moveAll([ranger], box, { addsMissing: false });
    await eraseCollection(shelf);
    const [move, edit] = await historyOf(ranger);
    expect(move).toEqual({ cause: 'move', from: null, Notes: [null, expect.any(String)] });
    expect(Object.keys(edit)).toEqual(['cause', 'Series', 'Condition']);
    await expect(revertNthAction(box)).rejects.toThrow('The earlier collection has been deleted.');
  });
});

describe('value over time', () => {
  const plain = (points) => points.map(({ day, value }) => `${day.slice(5)} ${value}`);
  const ownPoints = async (id) =>
    plain(await loadItemValues(await fieldOf(shelf, 'Value'), (await loadItem(id)).item.seq));
  const totalPoints = async (criteria) =>
    plain(await loadTotalValues(await queryOf(shelf, criteria)));
  async function nextDay(id, Value) {
    moveClock(DAY);
    return saveItem(shelf, { Name: 'Figure', Value }, id);
  }

  test('a value put right the same day, or reverted, leaves no point', async () => {
    await saveItem(shelf, { Value: '11' }, ranger);
    expect([await ownPoints(ranger), await totalPoints()]).toEqual([['01-02 11'], []]);
    await nextDay(ranger, '1200');
    await saveItem(shelf, { Value: '12' }, ranger);
    await nextDay(ranger, '1300');
    moveClock(DAY);
    await revertChange(ranger, 'Value');
    await nextDay(ranger, '14');
    expect(await ownPoints(ranger)).toEqual(['01-02 11', '01-03 12', '01-06 14']);
  });

  test('the collection’s adds up copies from the day each was added, in the phone’s own days', async () => {
    setTimeZone('Pacific/Kiritimati');
    await nextDay(robot, '0.2');
    await nextDay(undefined, '5');
    await nextDay(ranger, '');
    expect(await totalPoints()).toEqual(['01-03 10.3', '01-04 10.6', '01-05 15.6', '01-06 5.6']);
    expect(await totalPoints({ search: 'space' })).toEqual(['01-03 10', '01-06 0']);
  });
});
