// Seeded random use of the app, after which a backup must restore to exactly the same state.
import { attemptAsync, omit, range, sortBy } from 'es-toolkit';
import fc from 'fast-check';
import fs from 'node:fs';

import { fieldsWithDraft } from '@/catalog/editor/drafts';
import { rulesOf } from '@/catalog/fields';
import { mediaIdsIn } from '@/catalog/item/items';
import { FIGURE_DEFAULT, fieldSpec, inCurrency } from '@/catalog/template/templates';
import { LIMITS } from '@/constants/limits';
import { inputOf, seededDraw, valueOrEmpty } from '@/testing/arbitraries';
import { deleteItem } from '@/testing/bulk';
import {
  backupBytes,
  chooseView,
  createShelf,
  fillIn,
  launch,
  named,
  restoreFrom,
  saveItem,
  startDraft,
} from '@/testing/catalog';
import { moveClock, setClock } from '@/testing/clock';
import { expectConsistent, readShelves } from '@/testing/contents';
import { EVERY_TYPE, SEED } from '@/testing/fields';
import phone from '@/testing/phone';

import { chooseCover } from '../collections';
import { EditorSession } from '../editor/session';
import { duplicateItem } from '../items';
import { deleteField } from '../templateChanges';

const ID = /[\da-f]{8}-[\da-f-]{27}/g;

/** Without what a restore may change: row numbers, and the order of media records and drafts. */
const comparable = ({ media, items, drafts, ...shelf }) => ({
  ...shelf,
  items: items.map((item) => omit(item, ['seq'])),
  drafts: sortBy(drafts, [({ itemId }) => items.findIndex(({ id }) => id === itemId)]),
});

/** Every property of every record, with numbers in place of ids and bytes in place of file names. */
async function readState() {
  const shelves = (await readShelves()).map(comparable);
  const ids = shelves.flatMap(({ collection, fields, items, drafts }) => [
    collection.id,
    ...[...fields, ...drafts.flatMap(({ addedFields }) => addedFields)].map(({ id }) => id),
    ...items.flatMap(({ id, values }) => [id, ...mediaIdsIn(values, fields)]),
    ...drafts.flatMap((draft) => [
      draft.itemId,
      ...mediaIdsIn(draft.inputs, fieldsWithDraft(fields, draft)),
    ]),
  ]);
  const text = JSON.stringify(shelves, (key, value) => {
    if (key === 'media') return sortBy(value, [({ id }) => ids.indexOf(id)]);
    return key.endsWith('Uri') && value ? fs.readFileSync(phone.mediaPath(value), 'hex') : value;
  });
  return JSON.parse(text.replace(ID, (id) => ids.indexOf(id)));
}

async function expectRoundTrip() {
  const [before, bytes] = [await readState(), await backupBytes()];
  phone.reset();
  await launch();
  await restoreFrom(bytes);
  expect(await readState()).toEqual(before);
  await expectConsistent();
  return before;
}

const awkwardText = fc.string({ unit: fc.constantFrom(...'a1 .,"\\{]\n\0é🚀<@'), maxLength: 8 });

function actionsOn({ collection, fields, items }, draw) {
  const anItem = () => draw.oneOf(items);
  const someOf = (list, most) =>
    draw(fc.subarray(list, { maxLength: Math.min(most, list.length) }));

  function drawInput(field) {
    const isTyped = rulesOf(field).blank === '' && !draw(fc.nat(3));
    return isTyped ? draw(awkwardText) : inputOf(field, draw(valueOrEmpty(field)));
  }

  async function edit(itemId) {
    const session = await EditorSession.open(collection.id, itemId);
    if (!draw(fc.nat(3))) {
      session.addField({ ...draw.oneOf(EVERY_TYPE), name: `Detail ${draw(fc.nat())}`, role: null });
    }
    for (const field of someOf(session.fields, 8)) {
      if (rulesOf(field).settings === 'options')
        session.addOption(field, `Grade ${draw(fc.nat())}`);
      await fillIn(session, { [field.name]: drawInput(field) });
    }
    for (const field of session.fields.filter(({ type }) => type === 'photos')) {
      for (const id of someOf(session.attachments.idsIn(field), 1)) {
        if (draw(fc.boolean())) session.attachments.turn(field, id);
        else session.attachments.setCaption(field, id, draw(awkwardText));
      }
      if (draw(fc.boolean())) await session.attachments.applyEdits(field);
    }
    // What Save refuses stays a draft.
    const [refusal] = draw(fc.nat(2)) ? await attemptAsync(() => session.save()) : [true];
    if (refusal) await session.setAside();
  }

  const level = () => ({ id: draw.oneOf(fields).id, direction: draw.oneOf(['asc', 'desc']) });
  const always = [
    edit,
    edit,
    () =>
      chooseView(collection.id, {
        sort: range(draw(fc.nat(3))).map(level),
        recentSorts: [[level()]],
        isGrouped: draw(fc.boolean()),
        ignoresArticles: draw(fc.boolean()),
        viewMode: draw.oneOf(['list', 'grid', 'table']),
        gridSize: draw.oneOf(['large', 'small']),
        tableFieldIds: someOf(fields, 3).map(({ id }) => id),
      }),
    () => deleteField(draw.oneOf(fields)),
  ];
  const photos = items.flatMap(({ media }) => media).filter(({ kind }) => kind === 'photo');
  const withItems = [
    () => edit(anItem().id),
    () => edit(anItem().id),
    () => duplicateItem(anItem().id),
    () => items.length > 1 && deleteItem(anItem().id),
    () => photos.length && chooseCover(collection.id, draw.oneOf(photos).id),
  ];
  return items.length ? [...always, ...withItems] : always;
}

beforeEach(launch);

test.each(range(SEED, SEED + 6))('every state survives a backup (seed %d)', async (seed) => {
  const draw = seededDraw(seed);
  setClock('2024-01-02T10:00:00Z');
  await createShelf(EVERY_TYPE.map((spec) => ({ ...spec, chooseOne: draw(fc.boolean()) })));
  const wishlist = await createShelf(
    FIGURE_DEFAULT.map((spec) => inCurrency(spec, 'EUR')),
    'Wishlist',
  );
  await saveItem(wishlist, { Name: 'Rex', Photos: 2 });
  let items = 0;
  for (let step = 1; step <= 45; step++) {
    // Also backwards, as when the clock is corrected.
    moveClock(draw(fc.integer({ min: -500, max: 2_000 })));
    await draw.oneOf(actionsOn(draw.oneOf(await readShelves()), draw))();
    if (step % 15 === 0) items += (await expectRoundTrip()).flatMap((shelf) => shelf.items).length;
  }
  expect(items).toBeGreaterThan(0);
});

test('so does a link that is longest before it gets its https://', async () => {
  const shelf = await createShelf([fieldSpec('Link', 'url')]);
  await saveItem(shelf, { Link: `example.com/${'x'.repeat(1_980)}` });
  await expectRoundTrip();
});

test('so do two drafts that each add the last option', async () => {
  const options = range(LIMITS.options - 1).map((at) => `Grade ${at}`);
  const shelf = await createShelf([
    fieldSpec('Name', 'text'),
    fieldSpec('Grade', 'choices', { options }),
  ]);
  const itemId = await saveItem(shelf, { Name: 'Rex' });
  const sessions = [await startDraft(shelf, {}), await startDraft(shelf, {}, itemId)];
  sessions.forEach((session, at) =>
    session.addOption(named(session.fields, 'Grade'), `Last ${at}`),
  );
  for (const session of sessions) await session.save().catch(() => session.setAside());
  expect(JSON.stringify(await expectRoundTrip())).toMatch(/Last 0.*Last 1/);
});
