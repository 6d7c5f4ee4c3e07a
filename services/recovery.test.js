import fs from 'node:fs';
import path from 'node:path';

import { range } from 'es-toolkit';

import { withSql } from '@/db/connection';
import { DERIVED_TABLES } from '@/db/index/tables';
import { DATABASE_VERSION, migrate } from '@/db/migrations';
import { createShelf, launch, listedTitles, saveItem, saveItems } from '@/testing/catalog';
import { expectConsistent, readContents } from '@/testing/contents';
import { emptyDatabase, zeroHeader, zeroPageOf } from '@/testing/damage';
import phone from '@/testing/phone';
import { unzipped } from '@/testing/zip';
import { ifDamaged } from '@/utils/errors';

import { eraseCollection } from './collections';
import { openCatalog } from './lifecycle';
import { checkPin, hasPin, replacePin } from './pin';
import { loadLoss, setCatalogAside } from './recovery';
import { deleteSetAside, listSetAside, packSetAside } from './setAside';

const pragma = (name) => withSql((sql) => sql.json(`PRAGMA ${name}`));
const longItems = (count) =>
  range(count).map((at) => ({ Name: `Wanted ${at}`, Notes: `${at} `.repeat(1_500) }));

describe('with a filled catalogue', () => {
  let shelf;

  beforeEach(async () => {
    await launch();
    shelf = await createShelf();
    await saveItem(shelf, { Name: 'Ranger', Photos: 2 });
  });

  test('the files of a lost database outlast every launch, until they are deleted', async () => {
    const left = phone.mediaFiles();
    emptyDatabase();
    await launch();
    await saveItem(await createShelf(), { Name: 'Rex', Photos: 1 });
    fs.writeFileSync(phone.mediaPath('stray.jpg'), '');
    await launch();
    expect((await listSetAside()).sort()).toEqual(left);
    expect(await loadLoss()).toMatchObject({ lost: 'everything' });
    expect(phone.mediaFiles()).toHaveLength(left.length + 2);

    await (
      await packSetAside()
    )();
    expect(Object.keys(await unzipped(phone.state.shared[0].bytes)).sort()).toEqual(left);
    await deleteSetAside();
    await expectConsistent();
  });

  test.each(['fail', 'full', 'kill'])(
    'setting aside keeps file and PIN at any “%s”',
    async (fault) => {
      await replacePin('', '1234');
      const left = phone.mediaFiles();
      zeroHeader();
      const damaged = fs.readFileSync(phone.databasePath());
      const startAgain = () =>
        openCatalog()
          .catch(ifDamaged(null))
          .then((opened) => opened ?? setCatalogAside().then(openCatalog));
      for (let nth = 1; nth === 1 || phone.state.faultStruck; nth++) {
        phone.relaunch();
        phone.breakWrite(fault, nth);
        await startAgain().then(
          ({ tidied }) => tidied,
          () => undefined,
        );
      }
      const [file, ...others] = phone.mediaFiles().filter((name) => !left.includes(name));
      expect([fs.readFileSync(phone.mediaPath(file)).equals(damaged), others]).toEqual([true, []]);
      expect(await listSetAside()).toHaveLength(left.length + 1);
      expect([hasPin.get(), (await checkPin('9999')).isCorrect]).toEqual([true, false]);
      expect((await checkPin('1234')).isCorrect).toBe(true);
    },
  );

  test.each(DERIVED_TABLES)('a bad page in %s is repaired without a word', async (table) => {
    zeroPageOf(table);
    await launch();
    expect(await listedTitles(shelf, { search: 'rang' })).toEqual(['Ranger']);
    expect(
      await withSql((sql) => sql.json('SELECT json_quote(quick_check) FROM pragma_quick_check')),
    ).toBe('ok');
    expect([await loadLoss(), await listSetAside()]).toEqual([null, []]);
    await expectConsistent();
  });

  test.each([`UPDATE indexPages SET "rows" = ',['`, 'DROP TABLE phrases'])(
    'so is “%s”',
    async (spoil) => {
      await withSql((sql) => sql.exec(spoil));
      await launch();
      expect(await listedTitles(shelf, { search: 'rang' })).toEqual(['Ranger']);
      await expectConsistent();
    },
  );

  test('a write that meets the damage works at the second try', async () => {
    zeroPageOf('indexPages');
    // Not a whole launch, whose own check would find it first.
    await migrate(DATABASE_VERSION);
    await expect(eraseCollection(shelf)).rejects.toThrow('needed a repair first');
    await eraseCollection(shelf);
    await expectConsistent();
  });

  test('deleting a collection gives its space back', async () => {
    const size = () => {
      const folder = path.dirname(phone.databasePath());
      return fs
        .readdirSync(folder)
        .reduce((sum, name) => sum + fs.statSync(path.join(folder, name)).size, 0);
    };
    await launch();
    const before = size();
    const wishlist = await createShelf(undefined, 'Wishlist');
    await saveItems(wishlist, longItems(60));
    await eraseCollection(wishlist);
    expect(size()).toBeLessThan(before + 50_000);
    expect(await pragma('page_size')).toBe(8192);
  });
});

describe('upgrading the database of release 1.0.0', () => {
  const install = () => {
    phone.reset();
    const fixture = path.join(__dirname, '../testing/fixtures/1.0.0/documents');
    fs.cpSync(fixture, phone.state.documents, { recursive: true });
  };
  let upgraded;

  beforeEach(async () => {
    install();
    await launch();
    upgraded = await readContents();
    install();
  });

  test('reports its progress, takes the new page size, and happens once', async () => {
    const onProgress = jest.fn();
    await openCatalog({ onProgress });
    expect(onProgress.mock.calls.map(([done, total]) => done / total)).toEqual([0, 1]);
    expect(await pragma('page_size')).toBe(8192);
    await openCatalog({ onProgress });
    expect(onProgress).toHaveBeenCalledTimes(2);
  });

  test.each(['full', 'kill'])('loses nothing to a “%s” at any write', async (fault) => {
    let nth = 0;
    do {
      install();
      phone.breakWrite(fault, ++nth);
      await openCatalog().then(
        ({ tidied }) => tidied,
        () => undefined,
      );
      await launch();
      expect([nth, await readContents(), hasPin.get()]).toEqual([nth, upgraded, true]);
      await expectConsistent();
    } while (phone.state.faultStruck);
    expect(nth).toBeGreaterThan(10);
  });

  test.each(['sortKeys', 'fieldsByCollection'])(
    'is not stopped by a bad page in %s',
    async (name) => {
      zeroPageOf(name);
      await launch();
      expect(await readContents()).toEqual(upgraded);
      await expectConsistent();
    },
  );
});
