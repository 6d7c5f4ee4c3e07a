import { range } from 'es-toolkit';

import { FIGURE_DEFAULT, READY_MADE_DETAILS, fieldSpec } from '@/catalog/template/templates';
import { LIMITS } from '@/constants/limits';
import { deleteItem } from '@/testing/bulk';
import {
  EVERY_INPUT,
  createShelf,
  fieldOf,
  fillIn,
  launch,
  listedTitles,
  named,
  saveItem,
  startDraft,
  valuesOf,
} from '@/testing/catalog';
import { moveClock, setClock, setTimeZone } from '@/testing/clock';
import { expectConsistent, readContents } from '@/testing/contents';
import { EVERY_TYPE } from '@/testing/fields';
import phone from '@/testing/phone';
import { describeError } from '@/utils/errors';

import { eraseCollection, listCollections, listDrafts, loadTemplate } from '../collections';
import { loadItem } from '../items';
import { addField } from '../templateChanges';
import { turnIntoText } from './boxCodes';
import { moveHere } from './moveHere';
import { discardDraft } from './saveDraft';
import { EditorSession } from './session';

let shelf;

const inputOf = (session, name) => session.inputOf(named(session.fields, name));
const itemIdOf = (session) => session.draft.get().itemId;
const fieldNames = async () => (await loadTemplate(shelf)).fields.map(({ name }) => name);
const draftTitles = async () => (await listDrafts(shelf)).map(({ title }) => title);

beforeEach(async () => {
  setClock('2024-01-02T10:00:00Z');
  await launch();
  shelf = await createShelf();
});

describe('saving', () => {
  test('an item of all 20 types is stored, reopened and saved again unchanged', async () => {
    shelf = await createShelf(EVERY_TYPE, 'Every type');
    const id = await saveItem(shelf, EVERY_INPUT);
    const ids = (count) => Array(count).fill(expect.any(String));
    expect(await valuesOf(id)).toEqual({
      ...EVERY_INPUT,
      number: 1234.56,
      slider: 0.3,
      photos: ids(2),
      videos: ids(1),
      audio: ids(1),
      sketch: ids(1),
      location: { lat: -33.8568, lng: 151.2153, label: 'Sydney fair' },
      url: 'https://example.com/pop?id=57',
      color: '#FF8800',
      list: ['Helmet', 'Stand'],
    });
    const before = await readContents();

    await launch();
    moveClock(60_000);
    await saveItem(shelf, EVERY_INPUT, id);
    expect(await readContents()).toEqual(before);
    await expectConsistent();
  });

  test('2 January stays 2 January after three saves in Honolulu', async () => {
    setTimeZone('Pacific/Honolulu');
    const id = await saveItem(shelf, { Name: 'Take 1', 'Purchase date': '2024-01-02' });
    for (const Name of ['Take 2', 'Take 3']) await saveItem(shelf, { Name }, id);
    expect(await valuesOf(id)).toEqual({ Name: 'Take 3', 'Purchase date': '2024-01-02' });
  });

  test('an error saves nothing, and the typed text stays', async () => {
    const session = await startDraft(shelf, { Number: 'SE' });
    expect(Object.values(session.read().errors)).toEqual([
      'Name is required.',
      'Enter a whole number, like 57.',
    ]);
    await expect(session.save()).rejects.toThrow('Name is required.');
    expect([inputOf(session, 'Number'), await listedTitles(shelf)]).toEqual(['SE', []]);

    await (await fillIn(session, { Name: 'Ranger', Number: '' })).save();
    expect(await valuesOf(itemIdOf(session))).toEqual({ Name: 'Ranger' });
  });

  test('a double tap saves once, and a late change brings no draft back', async () => {
    const session = await startDraft(shelf, { Name: 'Ranger', Photos: 1 });
    await Promise.all([session.save(), session.save()]);
    await fillIn(session, { Name: 'Late' });
    await session.save();
    expect([await listedTitles(shelf), await draftTitles()]).toEqual([['Ranger'], []]);
    await expectConsistent();
  });

  test('a full disk says so, keeps the draft open, and Save works once there is room', async () => {
    const session = await startDraft(shelf, { Name: 'Ranger', Photos: 1 });
    phone.fillDisk();
    await fillIn(session, { Notes: 'Typed on a full disk' });
    expect(await session.save().catch(describeError)).toMatch(/^Not enough storage/);
    expect(await session.setAside().catch(describeError)).toMatch(/^Not enough storage/);

    phone.mend();
    await session.save();
    expect(await valuesOf(itemIdOf(session))).toMatchObject({ Notes: 'Typed on a full disk' });
    await expectConsistent();
  });

  test('an item that was deleted meanwhile is not brought back', async () => {
    const id = await saveItem(shelf, { Name: 'Ranger' });
    const session = await startDraft(shelf, { Name: 'Edited' }, id);
    await deleteItem(id);
    await expect(session.save()).rejects.toThrow('This item no longer exists.');
    await expect(EditorSession.open(shelf, id)).rejects.toThrow('This item no longer exists.');
  });
});

describe('a draft', () => {
  test('is offered back after a kill, with its photo and its text as typed', async () => {
    await startDraft(shelf, { Name: 'Ranger ', 'Purchase price': '1,2,', Photos: 1 });
    await launch();
    const session = await EditorSession.open(shelf);
    expect(session.restoredFrom).toBe('2024-01-02T10:00:00.000Z');
    expect([inputOf(session, 'Name'), inputOf(session, 'Purchase price')]).toEqual([
      'Ranger ',
      '1,2,',
    ]);
    expect(inputOf(session, 'Photos')).toHaveLength(1);
    await expectConsistent();
  });

  test('is kept for each edited item and once for a new one, newest first', async () => {
    const ids = [await saveItem(shelf, { Name: 'One' }), await saveItem(shelf, { Name: 'Two' })];
    for (const [inputs, id] of [
      [{ Notes: 'More' }, ids[0]],
      [{ Name: 'Renamed' }, ids[1]],
      [{ Name: '  ', Notes: 'New' }],
    ]) {
      moveClock(1);
      await startDraft(shelf, inputs, id);
    }
    expect(await draftTitles()).toEqual(['Untitled', 'Renamed', 'One']);
    expect(await listedTitles(shelf)).toEqual(['One', 'Two']);
  });

  test('goes away when its change is undone', async () => {
    const id = await saveItem(shelf, { Name: 'Ranger' });
    await fillIn(await startDraft(shelf, { Name: 'Rang' }, id), { Name: 'Ranger' });
    expect(await listCollections()).toMatchObject([{ draftCount: 0 }]);
  });
});

test('a Save that overtakes making Number text never drops the code', async () => {
  const session = await startDraft(shelf, { Name: 'Ranger', Number: 'SE' });
  await Promise.all([turnIntoText(session, named(session.fields, 'Number')), session.save()]);
  expect(await valuesOf(itemIdOf(session))).toEqual({ Name: 'Ranger', Number: 'SE' });
  await expectConsistent();
});

describe('carried inputs', () => {
  async function openCarrying(inputs) {
    const first = await startDraft(shelf, inputs);
    for (const name of Object.keys(inputs)) first.carrying.toggle(named(first.fields, name));
    await first.flush();
    return EditorSession.open(shelf, undefined, { carried: first.carrying.carried.get() });
  }

  test('alone are no draft, and are saved with the item', async () => {
    const session = await openCarrying({ Series: 'Toys', 'Purchase price': '12,5' });
    await fillIn(await fillIn(session, { Name: 'R' }), { Name: '' });
    expect([session.isChanged.get(), await draftTitles()]).toEqual([false, []]);
    await (await fillIn(session, { Name: 'Rex' })).save();
    expect(await valuesOf(itemIdOf(session))).toEqual({
      Name: 'Rex',
      Series: 'Toys',
      'Purchase price': 12.5,
    });
  });

  test('are part of a draft that holds anything else', async () => {
    await fillIn(await openCarrying({ Series: 'Toys' }), { Name: 'Rex' });
    await launch();
    expect(inputOf(await EditorSession.open(shelf), 'Series')).toBe('Toys');
  });

  test('never fill a stored item that is edited', async () => {
    const id = await saveItem(shelf, { Name: 'Rex' });
    const { carried } = (await openCarrying({ Series: 'Toys' })).carrying;
    expect(inputOf(await EditorSession.open(shelf, id, { carried: carried.get() }), 'Series')).toBe(
      '',
    );
  });
});

describe('discarding', () => {
  test('deletes what the draft added and nothing else', async () => {
    const id = await saveItem(shelf, { Name: 'Ranger', Photos: 2 });
    const before = await readContents();
    const session = await fillIn(await startDraft(shelf, { Photos: 1 }, id), { Photos: 3 });
    session.addField(fieldSpec('Gift from', 'text'));
    await session.discard();
    expect(await readContents()).toEqual(before);
    await expectConsistent();
  });

  test('leaves no file of a photo that was removed while the disk was full', async () => {
    const session = await startDraft(shelf, { Name: 'Ranger', Photos: 1 });
    phone.fillDisk();
    await fillIn(session, { Photos: 0 });
    phone.mend();
    await session.discard();
    expect(phone.mediaFiles()).toEqual([]);
  });

  test('leaves no file of a photo that an earlier editor had added', async () => {
    await startDraft(shelf, { Name: 'Ranger', Photos: 1 });
    await launch();
    await (await startDraft(shelf, { Photos: 0 })).discard();
    expect(phone.mediaFiles()).toEqual([]);
  });

  test('during a save takes no file from the saved item', async () => {
    const session = await startDraft(shelf, { Name: 'Ranger', Photos: 1 });
    await Promise.all([session.save(), session.discard()]);
    expect(await listedTitles(shelf)).toEqual(['Ranger']);
    await expectConsistent();
  });

  test('cannot be followed by a save, whose files would be gone', async () => {
    const session = await startDraft(shelf, { Name: 'Ranger', Photos: 1 });
    await session.discard();
    await expect(session.save()).rejects.toThrow('This draft was discarded.');
    expect(await listedTitles(shelf)).toEqual([]);
  });

  test('an outdated entry in the list of drafts takes no file from the saved item', async () => {
    const session = await startDraft(shelf, { Name: 'Ranger', Photos: 1 });
    const [{ draft }] = await listDrafts(shelf);
    await session.save();
    await startDraft(shelf, { Name: 'The next one', Photos: 1 });
    await discardDraft(draft);
    expect(await draftTitles()).toEqual(['The next one']);
    await expectConsistent();
  });
});

describe('details and options added in the editor', () => {
  test('reach the template only on Save, and outlast a kill before it', async () => {
    let session = await startDraft(shelf, { Name: 'Ranger' });
    READY_MADE_DETAILS.forEach((spec) => session.addField(spec));
    session.addOption(named(session.fields, 'Condition'), ' Signed ');
    await fillIn(session, { 'Gift from': 'Aunt May', Sketch: 1 });
    expect(await fieldNames()).toHaveLength(8);

    await launch();
    session = await EditorSession.open(shelf);
    await session.save();
    expect(await fieldNames()).toHaveLength(8 + READY_MADE_DETAILS.length);
    expect((await fieldOf(shelf, 'Condition')).options.at(-1)).toBe('Signed');
    expect(await listedTitles(shelf, { search: 'signed aunt' })).toEqual(['Ranger']);
    await expectConsistent();
  });

  test('an option that exists is selected, not added again', async () => {
    const session = await startDraft(shelf, {});
    session.addOption(named(session.fields, 'Condition'), 'MINT');
    expect(inputOf(session, 'Condition')).toEqual(['Mint']);
    expect(named(session.fields, 'Condition').options).toHaveLength(4);
  });

  test('an option that is added and unticked again is dropped', async () => {
    const session = await startDraft(shelf, {});
    for (const option of ['Signed', 'Typo'])
      session.addOption(named(session.fields, 'Condition'), option);
    await (await fillIn(session, { Name: 'Ranger', Condition: ['Signed'] })).save();
    expect((await fieldOf(shelf, 'Condition')).options.slice(4)).toEqual(['Signed']);
  });

  test('two drafts that each add the 200th option do not overfill the field', async () => {
    const options = range(LIMITS.options - 1).map(String);
    shelf = await createShelf([fieldSpec('Tag', 'choices', { options })], 'Tagged');
    const id = await saveItem(shelf, { Tag: ['1'] });
    const [first, second] = [await startDraft(shelf, {}, id), await startDraft(shelf, {})];
    first.addOption(first.fields[0], 'First');
    second.addOption(second.fields[0], 'Second');
    await first.save();
    await expect(second.save()).rejects.toThrow('up to 200 options. Untick “Second” to save.');

    const reopened = await EditorSession.open(shelf);
    expect(await reopened.form.validate()).toHaveLength(1);
    await (await fillIn(reopened, { Tag: ['First'] })).save();
    expect((await fieldOf(shelf, 'Tag')).options).toEqual([...options, 'First']);
  });

  test('removing an added detail removes its files', async () => {
    const session = await startDraft(shelf, {});
    const field = session.addField(fieldSpec('Voice notes', 'audio'));
    await fillIn(session, { 'Voice notes': 1 });
    session.removeAddedField(field);
    await session.flush();
    expect([phone.mediaFiles(), await draftTitles()]).toEqual([[], []]);
  });

  test('two drafts that add the same detail and option end up sharing them', async () => {
    const id = await saveItem(shelf, { Name: 'One' });
    const drafts = [await startDraft(shelf, {}, id), await startDraft(shelf, { Name: 'Two' })];
    for (const [index, session] of drafts.entries()) {
      session.addField(fieldSpec('Voice notes', 'audio'));
      session.addOption(named(session.fields, 'Condition'), ['Signed', 'signed'][index]);
      await fillIn(session, { 'Voice notes': 1 });
    }
    for (const session of drafts) await session.save();
    expect(await fieldNames()).toHaveLength(9);
    expect(await valuesOf(itemIdOf(drafts[1]))).toEqual({
      Name: 'Two',
      Condition: ['Signed'],
      'Voice notes': [expect.any(String)],
    });
    await expectConsistent();
  });

  test('a namesake of another type keeps its own field', async () => {
    const session = await startDraft(shelf, { Name: 'Ranger' });
    session.addField(fieldSpec('Size', 'text'));
    await fillIn(session, { Size: 'Large' });
    await addField(shelf, fieldSpec('Size', 'number'));
    await session.save();
    expect(await valuesOf(itemIdOf(session))).toEqual({ Name: 'Ranger', 'Size 2': 'Large' });
  });

  test('a detail can bring the title to a blank collection', async () => {
    shelf = await createShelf([], 'Blank');
    const session = await startDraft(shelf, {});
    session.addField(fieldSpec('Who', 'text', { role: 'title' }));
    await (await fillIn(session, { Who: 'Ranger' })).save();
    expect(await listedTitles(shelf)).toEqual(['Ranger']);
  });

  test('the 51st field is refused, also when the template filled up meanwhile', async () => {
    const session = await startDraft(shelf, { Name: 'Ranger' });
    while (session.fields.length < LIMITS.fields) session.addField(fieldSpec('Extra', 'text'));
    expect(() => session.addField(fieldSpec('More', 'text'))).toThrow('up to 50 fields');
    await addField(shelf, fieldSpec('Meanwhile', 'text'));
    await expect(session.save()).rejects.toThrow('up to 50 fields');
    await expect(loadItem(itemIdOf(session))).rejects.toThrow('no longer exists');

    const reopened = await EditorSession.open(shelf);
    reopened.removeAddedField(reopened.fields.at(-1));
    await reopened.save();
    expect(await listedTitles(shelf)).toEqual(['Ranger']);
  });
});

describe('one editor to a draft', () => {
  test('a second editor ends the first, whose Save can then lose no file', async () => {
    const id = await saveItem(shelf, { Name: 'Ranger' });
    const first = await startDraft(shelf, { Photos: 1 }, id);
    const second = await EditorSession.open(shelf, id);
    expect(inputOf(second, 'Photos')).toHaveLength(1);
    await second.discard();
    await expect(first.save()).rejects.toThrow('opened in another editor');
    expect([await valuesOf(id), phone.mediaFiles()]).toEqual([{ Name: 'Ranger' }, []]);
  });

  test('nor can its Discard take the files that the second has saved', async () => {
    const id = await saveItem(shelf, { Name: 'Ranger' });
    const first = await startDraft(shelf, { Photos: 1 }, id);
    await (await EditorSession.open(shelf, id)).save();
    await first.discard();
    expect(phone.mediaFiles()).toHaveLength(2);
    await expectConsistent();
  });

  test('a draft that could not be stored is not handed over', async () => {
    const first = await startDraft(shelf, {});
    phone.fillDisk();
    await fillIn(first, { Name: 'Ranger' });
    expect(await EditorSession.open(shelf).catch(describeError)).toMatch(/^Not enough storage/);
    phone.mend();
    expect(inputOf(await EditorSession.open(shelf), 'Name')).toBe('Ranger');
  });

  test('it ends, saying why, when its item or collection goes', async () => {
    const id = await saveItem(shelf, { Name: 'Ranger' });
    const sessions = [
      await startDraft(shelf, { Photos: 1 }, id),
      await startDraft(shelf, { Photos: 1 }),
    ];
    const reasons = () => sessions.map(({ keeper }) => keeper.endedBecause.get());
    await deleteItem(id);
    await fillIn(sessions[0], { Notes: 'Too late' });
    expect(reasons()).toEqual(['This item no longer exists.', null]);
    await eraseCollection(shelf);
    for (const session of sessions) await session.close();
    expect([reasons()[1], phone.mediaFiles()]).toEqual(['This collection no longer exists.', []]);
  });
});

test('a new item starts from a checklist’s entry and a scan, and that alone is no draft', async () => {
  const exclusive = fieldSpec('Exclusive', 'text', { role: 'variant' });
  const variant = (options) => fieldSpec('Variant', 'choices', { role: 'variant', options });
  shelf = await createShelf([...FIGURE_DEFAULT, variant(['Glow'])], 'Mine');
  const checklist = await createShelf([...FIGURE_DEFAULT, exclusive, variant(['Chase'])], 'All');
  const figure = { Name: 'Rex', Series: 'Toys', Exclusive: 'Fair', Variant: ['Chase'] };
  const entryId = await saveItem(checklist, { ...figure, Number: '7', Notes: 'Theirs', Photos: 1 });
  const session = await EditorSession.open(shelf, undefined, { entryId, barcode: '040000000006' });
  await fillIn(await fillIn(session, { Notes: 'a' }), { Notes: '' });
  expect([session.isChanged.get(), await draftTitles()]).toEqual([false, []]);
  await session.save();
  expect(await valuesOf(session.itemId)).toEqual({ ...figure, Number: 7, Barcode: '040000000006' });
});

test('Move here ends with one figure that has the wish’s values and the new ones', async () => {
  const wishlist = await createShelf([...FIGURE_DEFAULT, fieldSpec('Link', 'url')], 'Wishlist');
  const wish = { Name: 'Spider-Man', Series: 'Marvel', Link: 'https://example.com/' };
  const id = await saveItem(wishlist, {
    ...wish,
    'Purchase price': '20',
    Notes: 'Wanted',
    Photos: 1,
  });
  await startDraft(wishlist, { Number: '3' }, id);
  const entered = { Name: 'spiderman', 'Purchase price': '15', Notes: 'Got it', Photos: 1 };
  const session = await startDraft(shelf, entered);
  session.addField(fieldSpec('Gift from', 'text'));
  await fillIn(session, { 'Gift from': 'May' });
  const [ownPhoto] = inputOf(session, 'Photos');

  await moveHere(session, (await loadItem(id)).item);
  await launch();
  await (await EditorSession.open(shelf, id)).save();
  expect(await valuesOf(id)).toEqual({
    ...wish,
    Number: 3,
    'Purchase price': 15,
    Notes: 'Wanted\nGot it',
    Photos: [ownPhoto, expect.any(String)],
    'Gift from': 'May',
  });
  expect([await listedTitles(shelf), await listedTitles(wishlist), await draftTitles()]).toEqual([
    ['Spider-Man'],
    [],
    [],
  ]);
  await expectConsistent();
});
