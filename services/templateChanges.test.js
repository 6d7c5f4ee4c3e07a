import { sortLevels } from '@/catalog/order/sorting';
import { fieldSpec } from '@/catalog/template/templates';
import { tableColumns } from '@/catalog/order/views';
import { LIMITS } from '@/constants/limits';
import { criteria, filterSet, optionsChanged } from '@/store/criteria';
import {
  EVERY_INPUT,
  changeField,
  chooseView,
  createShelf,
  editOf,
  fieldOf,
  launch,
  listedTitles,
  renamingOptions,
  queryOf,
  saveItem,
  saveItems,
  sortShelf,
  startDraft,
  valuesOf,
} from '@/testing/catalog';
import { expectConsistent, readContents } from '@/testing/contents';
import { EVERY_TYPE } from '@/testing/fields';
import phone from '@/testing/phone';
import { Cancelled } from '@/utils/errors';

import { listCollections, loadTemplate } from './collections';
import { EditorSession } from './editor/session';
import { addField, countLosses, countUsage, deleteField, reorderFields } from './templateChanges';

let shelf, ids;

const heldIn = async (name) => (await readContents())[0].items.map(({ values }) => values[name]);
const removeField = async (name, job) => deleteField(await fieldOf(shelf, name), job);

async function lossesFrom(name, change) {
  const field = await fieldOf(shelf, name);
  return countLosses(field, editOf(field, change));
}

beforeEach(async () => {
  await launch();
  shelf = await createShelf(EVERY_TYPE);
  ids = await saveItems(shelf, [
    { text: 'Ant', choices: ['Loose'], number: '1.25', slider: '0.9', photos: 1 },
    { text: 'Bat', choices: ['Mint', 'Loose'], number: '2', slider: '0', photos: 1 },
    { text: 'Cat', choices: ['Near mint'] },
  ]);
});

afterEach(expectConsistent);

describe('options', () => {
  test('renaming Mint to Sealed is followed by items, drafts, search, sort and filters', async () => {
    const field = await fieldOf(shelf, 'choices');
    const change = renamingOptions({ Mint: 'Sealed' });
    await startDraft(shelf, { choices: ['Mint'] });
    await sortShelf(shelf, 'choices');
    expect(await lossesFrom('choices', change)).toEqual({ items: 0, drafts: 0 });
    await changeField(shelf, 'choices', change);

    expect(await heldIn('choices')).toEqual([['Loose'], ['Sealed', 'Loose'], ['Near mint']]);
    expect((await EditorSession.open(shelf)).inputOf(field)).toEqual(['Sealed']);
    expect(await listedTitles(shelf)).toEqual(['Bat', 'Cat', 'Ant']);
    expect(await listedTitles(shelf, { search: 'sealed' })).toEqual(['Bat']);
    expect(await listedTitles(shelf, { search: 'mint' })).toEqual(['Cat']);

    const { spec, renames } = editOf(field, change);
    const where = { collectionId: shelf, fieldId: field.id };
    const state = [
      filterSet({ ...where, filter: { kind: 'choices', options: ['Mint'] } }),
      optionsChanged({ ...where, options: spec.options, renames: [...renames] }),
    ].reduce((before, action) => criteria.reducer(before, action), undefined);
    const filters = { choices: state[shelf].filters[field.id] };
    expect(await listedTitles(shelf, { filters })).toEqual(['Bat']);
  });

  test('two can swap names', async () => {
    await changeField(
      shelf,
      'choices',
      renamingOptions({ Loose: 'Near mint', 'Near mint': 'Loose' }),
    );
    expect(await heldIn('choices')).toEqual([['Near mint'], ['Mint', 'Near mint'], ['Loose']]);
  });

  test('reordering them reorders the shelf', async () => {
    await sortShelf(shelf, 'choices');
    expect(await listedTitles(shelf)).toEqual(['Bat', 'Cat', 'Ant']);
    await changeField(shelf, 'choices', ({ options }) => ({ options: [...options].reverse() }));
    expect(await listedTitles(shelf)).toEqual(['Ant', 'Bat', 'Cat']);
  });

  test('removing one is counted first, and takes nothing else', async () => {
    const change = renamingOptions({ Loose: '' });
    await startDraft(shelf, { choices: ['Loose'] });
    expect(await lossesFrom('choices', change)).toEqual({ items: 2, drafts: 1 });
    await changeField(shelf, 'choices', change);
    expect(await heldIn('choices')).toEqual([undefined, ['Mint'], ['Near mint']]);
  });
});

test.each([
  ['number', { decimals: '1' }, 1, [1.3, 2]],
  ['number', { decimals: '6' }, 0, [1.25, 2]],
  ['slider', { max: '0.5' }, 1, [0.5, 0]],
  ['slider', { min: '0.25', step: '0.25' }, 2, [1, 0.25]],
])('%s with %j moves %d values, as counted first', async (name, change, items, after) => {
  expect(await lossesFrom(name, change)).toEqual({ items, drafts: 0 });
  await changeField(shelf, name, change);
  expect(await heldIn(name)).toEqual([...after, undefined]);
});

test('renaming a field keeps its values, whatever settings of other types it carries', async () => {
  // As a backup written elsewhere may have them.
  const unused = { options: ['Unused'], min: 0, max: 0, step: 0, decimals: 3 };
  const plainTypes = EVERY_TYPE.filter(
    ({ type }) => !['choices', 'slider', 'number'].includes(type),
  );
  shelf = await createShelf(plainTypes.map((spec) => ({ ...spec, ...unused })));
  const inputs = Object.fromEntries(plainTypes.map(({ name }) => [name, EVERY_INPUT[name]]));
  const id = await saveItem(shelf, inputs);
  const before = Object.values(await valuesOf(id));
  for (const { name } of plainTypes) await changeField(shelf, name, { name: `My ${name}` });
  expect(Object.values(await valuesOf(id))).toEqual(before);
});

test('a type is locked by a value in an item or a draft, and free otherwise', async () => {
  await startDraft(shelf, { email: 'half typed' });
  await expect(changeField(shelf, 'number', { type: 'text' })).rejects.toThrow('cannot change');
  await expect(changeField(shelf, 'email', { type: 'text' })).rejects.toThrow('cannot change');
  await changeField(shelf, 'url', { type: 'rating' });
  await saveItem(shelf, { url: 4 }, ids[0]);
  expect(await heldIn('url')).toEqual([4, undefined, undefined]);
});

test('a taken name and a 51st field are refused', async () => {
  await expect(addField(shelf, fieldSpec('TEXT', 'text'))).rejects.toThrow('already a field');
  await expect(changeField(shelf, 'url', { name: 'Text' })).rejects.toThrow('already a field');
  for (let count = 20; count < LIMITS.fields; count++) {
    await addField(shelf, fieldSpec(`Extra ${count}`, 'text'));
  }
  await expect(addField(shelf, fieldSpec('More', 'text'))).rejects.toThrow('up to 50 fields');
});

test('reordering never retitles items, and deleting the title field does', async () => {
  await addField(shelf, fieldSpec('Nickname', 'text'));
  await saveItem(shelf, { Nickname: 'Tiny' }, ids[0]);
  await reorderFields(shelf, (await loadTemplate(shelf)).fields.map(({ id }) => id).reverse());
  await sortShelf(shelf, 'number');
  expect((await loadTemplate(shelf)).fields[0].name).toBe('Nickname');
  expect(await listedTitles(shelf)).toEqual(['Ant', 'Bat', 'Cat']);
  await deleteField(await fieldOf(shelf, 'text'), {}, (await fieldOf(shelf, 'Nickname')).id);
  expect(await listedTitles(shelf)).toEqual(['Tiny', 'Untitled', 'Untitled']);
  expect(await listedTitles(shelf, { search: 'bat' })).toEqual([]);
});

describe('deleting a field', () => {
  test('counts its holders, then removes its values, sort and column', async () => {
    const field = await fieldOf(shelf, 'number');
    await sortShelf(shelf, 'number', 'asc', 'slider', 'desc');
    await chooseView(shelf, { tableFieldIds: [field.id] });
    expect(await countUsage(field)).toEqual({ items: 2, drafts: 0 });
    await deleteField(field);
    expect(Object.keys(await valuesOf(ids[0]))).toEqual(['text', 'choices', 'slider', 'photos']);
    const { template, order } = await queryOf(shelf);
    expect(sortLevels(template.fields, order.sort)[0]).toMatchObject({
      name: 'slider',
      direction: 'desc',
    });
    expect(tableColumns(template.fields, order).map(({ name }) => name)).toEqual(['text']);
  });

  test('of photos leaves no file, and no draft that held nothing else', async () => {
    const field = await fieldOf(shelf, 'photos');
    await (await startDraft(shelf, { photos: 2 })).close();
    const session = await startDraft(shelf, {}, ids[0]);
    const { attachments } = session;
    attachments.turn(field, attachments.idsIn(field)[0]);
    await attachments.applyEdits(field);
    await session.close();
    await deleteField(field);
    expect(phone.mediaFiles()).toEqual([]);
    expect(await listCollections()).toMatchObject([{ draftCount: 0, coverThumb: null }]);
  });

  test('changes nothing when it is cancelled', async () => {
    const before = await readContents();
    await expect(removeField('photos', { signal: { aborted: true } })).rejects.toThrow(Cancelled);
    expect(await readContents()).toEqual(before);
  });
});
