// Every page of a filled database is spoilt in turn.
import fs from 'node:fs';
import path from 'node:path';

import { range, sum } from 'es-toolkit';

import { withSql } from '@/db/connection';
import {
  EVERY_INPUT,
  backupBytes,
  chooseView,
  createShelf,
  launch,
  listedTitles,
  saveItem,
  saveItems,
  startDraft,
} from '@/testing/catalog';
import { expectConsistent, readContents, readShelves } from '@/testing/contents';
import { zeroPage, zeroPageOf } from '@/testing/damage';
import { EVERY_TYPE } from '@/testing/fields';
import phone from '@/testing/phone';
import { unzipped } from '@/testing/zip';
import { Cancelled, ifDamaged } from '@/utils/errors';
import { asRunningJob } from '@/utils/runningJobs';

import { backUp } from './backup/backUp';
import { checkPin, hasPin, replacePin } from './pin';
import { dismissLoss, loadLoss, setCatalogAside } from './recovery';
import { deleteSetAside, listSetAside } from './setAside';

const PAGE_SIZE = 8192;

let shelf, wishlist, before, files, saved;

/** Only the database is put back, since nothing else may be deleted. */
function reinstall() {
  phone.relaunch();
  const folder = path.dirname(phone.databasePath());
  fs.rmSync(folder, { recursive: true });
  fs.mkdirSync(folder);
  fs.writeFileSync(phone.databasePath(), saved.database);
  for (const name of phone.mediaFiles())
    if (!files.includes(name)) fs.rmSync(phone.mediaPath(name));
}

const itemsOf = (shelves) => shelves.flatMap(({ items }) => items);

beforeEach(async () => {
  await launch();
  shelf = await createShelf(EVERY_TYPE);
  const itemId = await saveItem(shelf, EVERY_INPUT);
  await saveItem(shelf, { number: '12' }, itemId);
  await startDraft(shelf, { photos: 3, choices: ['Mint'] }, itemId);
  await chooseView(shelf, { viewMode: 'grid' });
  wishlist = await createShelf(undefined, 'Wishlist');
  // The longest notes run on over further pages.
  const notes = (at) => `${at} `.repeat(at % 5 ? 700 : 9_000);
  await saveItems(
    wishlist,
    range(14).map((at) => ({ Name: `Wanted ${at}`, Notes: notes(at), Photos: at % 2 })),
  );
  await replacePin('', '1234');
  await launch();
  [before, files] = [await readContents(), phone.mediaFiles()];
  saved = { shelves: await readShelves() };
  phone.relaunch();
  saved.database = fs.readFileSync(phone.databasePath());
});

test.each([
  ['each page', undefined],
  ['the second half of each page', 1],
])('with %s zeroed, what is lost is told truly, and the rest goes on', async (_, half) => {
  const pages = range(1, saved.database.length / PAGE_SIZE + 1);
  const all = itemsOf(saved.shelves);
  const [unopened, itemsLost] = [[], []];
  for (const page of pages) {
    reinstall();
    zeroPage(page, { size: PAGE_SIZE, half });
    if (!(await launch().then(() => true, ifDamaged(false)))) {
      unopened.push(page);
      await setCatalogAside();
      await launch();
    }
    const backedUp = await backupBytes().then(
      async (bytes) => JSON.parse((await unzipped(bytes))['catalog.json']).items,
      () => [],
    );
    await launch();
    const { lost = [] } = (await loadLoss()) ?? {};
    const missing = all.length - backedUp.length;
    itemsLost.push(missing);
    const told =
      lost === 'everything'
        ? all.length
        : sum(lost.map((line) => Number(/^(\d+) items?\b/.exec(line)?.[1] ?? 0)));
    expect([page, told, hasPin.get()]).toEqual([page, missing, true]);
    expect([page, phone.mediaFiles()]).toEqual([page, expect.arrayContaining(files)]);
    if (!lost.length) expect([page, await readContents()]).toEqual([page, before]);
    if (!/media file/.test(lost)) {
      const values = new Map(all.map((item) => [item.id, item.values]));
      expect([page, backedUp.map((item) => item.values)]).toEqual([
        page,
        backedUp.map(({ id }) => values.get(id)),
      ]);
    }
    if (lost === 'everything') continue;

    const save = () =>
      saveItem(shelf, {}, backedUp.find((item) => item.collectionId === shelf)?.id);
    if (backedUp.some((item) => item.collectionId === shelf)) await save().catch(save);
    expect([page, (await listedTitles(wishlist).catch(() => [])).length]).toEqual([
      page,
      backedUp.filter((item) => item.collectionId === wishlist).length,
    ]);
  }
  // Only the schema's own pages cost everything, and only the root of the items all of those.
  expect(unopened.length).toBeLessThanOrEqual(2);
  expect(itemsLost.filter((count) => count > 6).length).toBeLessThanOrEqual(unopened.length + 1);
  expect(itemsLost.filter((count) => count && count <= 6).length).toBeGreaterThan(3);
});

test.each([
  ['itemsByCollection', null],
  ['mediaByAge', null],
  ['views', ['The sort, layout and saved views of 1 collection']],
  ['drafts', ['1 draft']],
  ['history', ['1 change in History']],
  ['settings', ['Some settings, such as the theme']],
  ['media', ['12 media files, now under Settings › Set aside']],
  ['collections', ['The name of 2 collections: see “Recovered collection”']],
  ['fields', [expect.stringMatching(/^The name and settings of 28 fields/)]],
])('a bad page in %s costs no item, and leaves a sound catalogue', async (table, lost) => {
  zeroPageOf(table);
  await launch();
  await backUp();
  await withSql((sql) => sql.json('SELECT count(rowid) FROM media INDEXED BY mediaByAge'));
  await launch();
  expect((await loadLoss())?.lost ?? null).toEqual(lost);
  expect(itemsOf(await readShelves())).toHaveLength(15);
  expect([(await checkPin('9999')).isCorrect, (await checkPin('1234')).isCorrect]).toEqual([
    false,
    true,
  ]);
  expect(await withSql((sql) => sql.text('PRAGMA integrity_check'))).toBe('ok');
  await deleteSetAside();
  await expectConsistent();
  await dismissLoss();
  expect(await loadLoss()).toBeNull();
});

test('the values of lost fields get fields of a type that fits them', async () => {
  zeroPageOf('fields');
  await launch();
  await backUp();
  expect((await readShelves())[1].fields.map(({ type, role }) => [type, role])).toEqual([
    ['text', 'title'],
    ['notes', null],
    ['photos', null],
  ]);
  expect(await listedTitles(wishlist, { search: 'wanted' })).toHaveLength(14);
});

test('a job that meets a loss is stopped, so that nothing short is vouched for', async () => {
  zeroPageOf('items');
  const stop = new AbortController();
  await expect(asRunningJob(() => backUp({ signal: stop.signal }), stop)).rejects.toThrow(
    Cancelled,
  );
  expect((await backUp()).followsLoss).toBe(true);
});

test.each(['full', 'kill'])('a repair loses nothing more to a “%s” at any write', async (fault) => {
  const outcomes = new Set();
  for (let nth = 1; nth === 1 || phone.state.faultStruck; nth++) {
    reinstall();
    await launch();
    zeroPageOf('views');
    phone.breakWrite(fault, nth);
    await readShelves().catch(() => undefined);
    const { faultStruck } = phone.state;
    await launch();
    const items = itemsOf(await readContents());
    outcomes.add(
      JSON.stringify([items, (await loadLoss()).lost, hasPin.get(), (await listSetAside()).length]),
    );
    expect(fs.readdirSync(path.dirname(phone.databasePath())).join()).not.toMatch(/salvaged/);
    phone.state.faultStruck = faultStruck;
    // The many writes inside the copy's one transaction are all alike.
    if (nth === 5) nth += 40;
  }
  expect([...outcomes].map((outcome) => JSON.parse(outcome))).toEqual([
    [itemsOf(before), [expect.stringMatching(/^The sort/)], true, 1],
  ]);
});

test('a field named like an error starts no repair', async () => {
  await launch();
  const { writes } = phone.state;
  await expect(
    withSql(() => Promise.reject(new Error('“Malformed box” is required'))),
  ).rejects.toThrow('Malformed box');
  expect(phone.state.writes).toBe(writes);
});
