// What an import writes: rows that are owned already, pictures, Cancel, faults and Undo.
import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import { range } from 'es-toolkit';
import fc from 'fast-check';

import { matchPictures } from '@/catalog/spreadsheet/pictures';
import { listCollections, loadTemplate } from '@/services/collections';
import { createShelf, launch, listedTitles, saveItem, saveItems } from '@/testing/catalog';
import { expectConsistent, readContents } from '@/testing/contents';
import { SEED } from '@/testing/fields';
import {
  addPictures,
  choose,
  csv,
  importFile,
  itemsIn,
  openFile,
  previewed,
  send,
  store,
} from '@/testing/importing';
import phone from '@/testing/phone';
import { jpegBytes } from '@/testing/standIns/mediaFormats';
import { Cancelled } from '@/utils/errors';

let into;

beforeEach(async () => {
  await launch();
  into = await createShelf();
});

const picture = (width = 40) => jpegBytes({ width, height: 30, comment: '' });

async function zipOf(contents) {
  const zip = new ZipWriter(new Uint8ArrayWriter());
  for (const [name, bytes] of Object.entries(contents)) {
    await zip.add(name, new Uint8ArrayReader(new Uint8Array(bytes)));
  }
  return zip.close();
}

test('a new collection is named after the file, and can be searched at once', async () => {
  const text = csv('Line,Title', 'Woods,Owl', 'Sea,Eel');
  const { collectionId } = await importFile(text, { name: 'Shelf.CSV' });
  const { collection, fields } = await loadTemplate(collectionId);
  expect(collection.name).toBe('Shelf 2');
  expect(fields.map(({ name, role }) => [name, role])).toEqual([
    ['Title', 'title'],
    ['Line', 'series'],
    ['Photos', null],
    ['Notes', null],
  ]);
  expect(await listedTitles(collectionId, { search: 'woods' })).toEqual(['Owl']);
  await expectConsistent();
});

describe('rows that are already owned', () => {
  const added = async (...lines) => previewed(await openFile(csv(...lines), { into }));
  const own = (...lines) => importFile(csv(...lines), { into });

  test('are found however the name is spelled, and where one side says less', async () => {
    await saveItems(into, [
      { Name: 'Spider-Man', Series: 'Marvel', Number: '3' },
      { Name: 'The Owl' },
    ]);
    expect(await added('Name,Number,Paid', 'spiderman,003,5', 'Owl,7,5')).toEqual([]);
  });

  test.each([
    ['another number', 'Name,Number', 'Batman,144'],
    ['a number that goes to the notes', 'Name,Number', 'Batman,SE'],
    ['another barcode', 'Name,Barcode', 'Batman,0222'],
  ])('do not include %s', async (_, ...lines) => {
    await own('Name,Series,Number,Barcode', 'Batman,DC,1,0111');
    expect(await added(...lines)).toHaveLength(1);
  });

  test.each([
    ['a chase in the name', 'Name,Series,Number', 'Batman (Chase),DC,1'],
    ['a chase in a column', 'Name,Number,Variant', 'Batman,1,Chase'],
    ['a ticked chase', 'Name,Number,Chase', 'Batman,1,yes'],
    ['another series', 'Name,Series,Number', 'Batman,Batman 1966,1'],
    ['a mended name', 'Name,Series,Number', 'Btaman,DC,1'],
  ])(
    'may include %s, which is neither added nor updated until it is settled',
    async (_, ...lines) => {
      await own('Name,Series,Number,Barcode', 'Batman,DC,1,0111');
      const file = await openFile(csv(...lines), { into });
      expect((await choose(file, { whenOwned: 'update' })).main).toMatchObject({
        near: [{ row: 2 }],
        writes: [],
      });
      expect((await choose(file, { isSame: { 2: false } })).main).toMatchObject({
        newCount: 1,
        owned: [],
      });
      expect((await choose(file, { isSame: { 2: true } })).main).toMatchObject({
        newCount: 0,
        owned: [{ row: 2 }],
      });
    },
  );

  test('are not other figures from a mystery box, which share its barcode', async () => {
    await own('Name,Barcode', 'Fox,0111', 'Owl,0111');
    const file = await openFile(csv('Name,Barcode', 'Fox,0111', 'Yeti,0111'), { into });
    expect(file.latest.main).toMatchObject({ newCount: 1, owned: [{ row: 2 }], near: [] });
  });

  test('are in doubt where only the item has a variant', async () => {
    await own('Name,Variant', 'Batman,Chase');
    expect((await openFile(csv('Name', 'Batman'), { into })).latest.main.near).toHaveLength(1);
  });

  describe('in an update', () => {
    async function update(lines, change) {
      const file = await openFile(csv(...lines), { into });
      const { main } = await choose(file, { whenOwned: 'update', ...change });
      await store(file);
      return main;
    }

    test('keep what was written in the app, unless asked to replace it', async () => {
      await saveItem(into, {
        Name: 'Spider-Man',
        Series: 'Heroes',
        Number: '3',
        Notes: 'Dented\nFrom Sam',
      });
      const lines = ['Name,Series,Number,Notes', 'spiderman,Heros,3,"Dented\nSigned"'];
      await update(lines, { isSame: { 2: true } });
      expect(await itemsIn(into)).toEqual([
        { Name: 'Spider-Man', Series: 'Heroes', Number: 3, Notes: 'Dented\nFrom Sam\nSigned' },
      ]);
      await update(lines, {
        isSame: { 2: true },
        replacesNotes: true,
        isUpdated: { Series: true },
      });
      expect(await itemsIn(into)).toMatchObject([{ Series: 'Heros', Notes: 'Dented\nSigned' }]);
    });

    test('show each change, and leave a column alone on request', async () => {
      await own('Name,Number,Paid,Condition', 'Owl,1,5,Mint', 'Eel,2,7,Mint');
      const lines = ['Name,Number,Paid,Condition', 'Owl,1,6,Loose', 'Eel,2,7,Loose', 'Fox,3,1,'];
      expect(await update(lines, { isUpdated: { Condition: false } })).toMatchObject({
        newCount: 1,
        differing: [{ name: 'Condition' }, { name: 'Purchase price' }],
        owned: [{ changes: [{ before: 5, after: 6 }] }, { changes: [] }],
      });
      expect((await itemsIn(into))[0]).toMatchObject({ Condition: ['Mint'], 'Purchase price': 6 });
    });

    test('lose a line in the notes once its value has come, and gain no picture names', async () => {
      await own('Name,Purchase price,Notes', 'Owl,TBD,Mine', 'Eel,TBD,', 'Fox,TBD,');
      await update([
        'Name,Purchase price,Photo',
        'Owl,6,owl.jpg',
        'Eel,7,eel.jpg',
        'Fox,a gift,fox.jpg',
      ]);
      expect(await itemsIn(into)).toEqual([
        { Name: 'Owl', 'Purchase price': 6, Notes: 'Mine' },
        { Name: 'Eel', 'Purchase price': 7 },
        { Name: 'Fox', Notes: 'Purchase price: a gift' },
      ]);
    });

    test('are found again after a row is inserted among numbered rows', async () => {
      await own('#,Name', '1,Owl', '2,Eel', '3,Fox');
      const main = await update(['#,Name', '1,Bat', '2,Owl', '3,Eel', '4,Fox']);
      expect(main.writes).toHaveLength(1);
    });

    test('keep their barcode over a rounded one, and take a shelf that is new', async () => {
      const shelves = range(6).map((at) => `Figure ${at},,${at % 2 ? 'Loft' : 'Den'}`);
      await own('Name,UPC,Shelf', 'Owl,889698123457,Den', ...shelves);
      const { columns } = await update(['Name,UPC,Shelf', 'Owl,8.89698E+11,Attic']);
      expect(columns[1].ruined).toEqual(['8.89698E+11']);
      expect((await itemsIn(into))[0]).toMatchObject({ UPC: '889698123457', Shelf: ['Attic'] });
      await expectConsistent();
    });
  });

  test('are one for each item, and the closest', async () => {
    await own('Name,Condition,Paid', 'Batman,Mint,10');
    expect(
      await added('Name,Condition,Paid,Variant', 'Batman,Loose,5,Common', 'Batman,Mint,12,Common'),
    ).toEqual([{ Name: 'Batman', Condition: ['Loose'], 'Purchase price': 5, Variant: ['Common'] }]);
  });

  test('can update their items, where an empty cell erases nothing and a "no" unticks', async () => {
    await own('Name,Series,Paid,Signed,Notes', 'Owl,Woods,5,yes,Mine', 'Eel,Sea,7,,');
    const text = csv(
      'Name,Series,Paid,Signed,Condition',
      'Owl,,6,no,Chewed',
      'Eel,Sea,n/a,,',
      'Fox,,,,',
    );
    expect(await importFile(text, { into, whenOwned: 'update' })).toMatchObject({
      added: 1,
      updated: 1,
    });
    expect(await itemsIn(into)).toEqual([
      { Name: 'Owl', Series: 'Woods', 'Purchase price': 6, Notes: 'Mine\nCondition: Chewed' },
      { Name: 'Eel', Series: 'Sea', 'Purchase price': 7 },
      { Name: 'Fox' },
    ]);
    await expectConsistent();
  });

  test('can be added again', async () => {
    await own('Name', 'Owl');
    await importFile(csv('Name', 'Owl'), { into, whenOwned: 'add' });
    expect(await itemsIn(into)).toEqual([{ Name: 'Owl' }, { Name: 'Owl' }]);
  });

  test('a first import keeps every row, and no file adds anything the second time', () => {
    const row = fc
      .tuple(
        fc.constantFrom('Batman', 'batman', 'Batman (Chase)', ''),
        fc.constantFrom('DC', '1966', ''),
        fc.constantFrom('1', '01', 'SE', ''),
        fc.constantFrom('Chase', 'Common', ''),
        fc.constantFrom('5', '7.50', 'a gift'),
      )
      .filter(([name, , number]) => name || number)
      .map((cells) => cells.join());
    const rows = fc.array(row, { minLength: 1, maxLength: 8 });
    const file = (lines) => csv('Name,Series,Number,Variant,Purchase price', ...lines);
    return fc.assert(
      fc.asyncProperty(
        rows,
        rows,
        fc.constantFrom('skip', 'update'),
        async (first, second, whenOwned) => {
          const options = { into: await createShelf(), whenOwned };
          expect((await importFile(file(first), options)).added).toBe(first.length);
          expect(await importFile(file(first), options)).toMatchObject({ added: 0, updated: 0 });
          await importFile(file(second), options);
          expect((await importFile(file(second), options)).added).toBe(0);
        },
      ),
      { seed: SEED, numRuns: 60 },
    );
  });
});

describe('pictures', () => {
  const TEXT = csv(
    'Name,Image',
    'Owl,"C:\\Pics\\OWL.JPG, back/owl.jpg"',
    'Fox,fox.heic',
    'Eel,eel.jpg',
    'Bat,https://example.com/fox.jpg',
    'Cod,quotation.jpg',
  );

  test('are matched by name, loose or zipped, and those not found are listed and kept as text', async () => {
    const file = await openFile(TEXT, { into });
    await addPictures(file, { 'Fox.jpg': picture(), 'quotation.jpg': 'not a picture' });
    const zip = await zipOf({
      'pics/owl.jpg': picture(50),
      'back/owl.jpg': picture(60),
      '__MACOSX/._eel.jpg': [0],
    });
    await addPictures(file, { 'all.zip': zip });
    expect(file.latest.main.missingPictures).toEqual([
      { row: 4, name: 'eel.jpg', isInDoubt: false },
    ]);

    expect((await store(file)).unreadable).toEqual([
      '“quotation.jpg” could not be read as a picture.',
    ]);
    const items = await itemsIn(into);
    expect(items.map(({ Photos, Notes }) => [Photos?.length, Notes])).toEqual([
      [2, undefined],
      [1, undefined],
      [undefined, 'Image: eel.jpg'],
      [undefined, 'Image: https://example.com/fox.jpg'],
      [undefined, undefined],
    ]);
    expect(phone.cacheFiles()).toEqual([]);
    await expectConsistent();
  });

  test.each([
    [
      'two folders’ files, picked loose',
      ['austin/front.jpg', 'avatar/front.jpg'],
      ['front.jpg'],
      [null, null],
    ],
    [
      'another figure’s folder',
      ['robin/front.jpg', 'batman/front.jpg'],
      ['all/batman/front.jpg'],
      [undefined, 0],
    ],
    ['a name without its folder', ['front.jpg'], ['a/front.jpg', 'b/front.jpg'], [null]],
    ['two loose files of one name', ['front.jpg'], ['front.jpg', 'front.jpg'], [null]],
    [
      'an exact name beside a longer',
      ['owl.jpg', 'back/owl.jpg', 'OWL.JPG'],
      ['owl.jpg'],
      [0, null, 0],
    ],
  ])('are never matched in doubt: %s', async (_, names, picked, places) => {
    const files = picked.map((name) => ({ name }));
    const matches = await matchPictures(names, files, {});
    expect(names.map((name) => matches.get(name))).toEqual(places.map((at) => files[at] ?? at));
  });

  test('go only to items that have none, so a second update adds nothing', async () => {
    await saveItems(into, [{ Name: 'Owl' }, { Name: 'Fox', Photos: 1 }]);
    for (const updated of [1, 0]) {
      const file = await openFile(csv('Name,Photo', 'Owl,a.jpg', 'Fox,a.jpg'), { into });
      await addPictures(file, { 'a.jpg': picture() });
      await choose(file, { whenOwned: 'update' });
      expect(await store(file)).toMatchObject({ added: 0, updated });
    }
    expect((await itemsIn(into)).map(({ Photos }) => Photos.length)).toEqual([1, 1]);
    await expectConsistent();
  });
});

describe('all or nothing', () => {
  async function prepared(rows = 0) {
    const more = range(rows).map((at) => `Figure ${at},,`);
    const file = await openFile(csv('Name,Photo,Size', 'Owl,a.jpg,4', 'Fox,a.jpg,6', ...more), {
      into,
    });
    await addPictures(file, { 'a.zip': await zipOf({ 'a.jpg': picture() }) });
    await choose(file, { whenOwned: 'update' });
    return file;
  }

  let before;
  beforeEach(async () => {
    await saveItem(into, { Name: 'Owl' });
    before = await readContents();
  });

  async function expectUnchanged() {
    expect(await readContents()).toEqual(before);
    await expectConsistent();
  }

  test.each([1, 3])('Cancel at step %i leaves nothing', async (step) => {
    const controller = new AbortController();
    let steps = 0;
    const onProgress = () => ++steps === step && controller.abort();
    await expect(
      store(await prepared(600), { signal: controller.signal, onProgress }),
    ).rejects.toThrow(Cancelled);
    await expectUnchanged();
  });

  test.each(['full', 'kill'])('a fault at any write leaves all of it or none: %s', async (kind) => {
    for (let nth = 1; ; nth++) {
      const file = await prepared();
      phone.breakWrite(kind, nth);
      const imported = await store(file).catch(() => null);
      await launch();
      if (imported) break;
      await expectUnchanged();
    }
    expect((await itemsIn(into)).map(({ Photos, Size }) => [Photos?.length, Size])).toEqual([
      [1, 4],
      [1, 6],
    ]);
    await expectConsistent();
  });

  test('Undo takes back items, updates, fields and files', async () => {
    const { undo } = await store(await prepared());
    await undo.run();
    await undo.end();
    await expectUnchanged();
  });

  test('Undo takes back a new collection', async () => {
    await (await importFile(csv('Name', 'Owl'))).undo.run();
    expect(await listCollections()).toHaveLength(1);
  });

  test('a preview that the collection has outrun is not carried out', async () => {
    const file = await openFile(csv('Name', 'Fox'), { into });
    await new Promise((resolve) => setTimeout(resolve, 2));
    await saveItem(into, { Name: 'Fox' });
    await expect(store(file)).rejects.toThrow('changed meanwhile');
    expect((await choose(file, {})).main.owned).toMatchObject([{ row: 2 }]);
  });
});

test('of more than 50 columns, the collector chooses which to keep', async () => {
  const headings = [...range(60).map((at) => `Fact ${at}`), 'Name'];
  const file = await openFile(
    csv(headings.join(), headings.map((heading) => `My ${heading}`).join()),
  );
  expect(file.latest.main).toMatchObject({
    isCrowded: true,
    obstacle: undefined,
    fields: { length: 50 },
  });
  expect(previewed(file)[0].Name).toBe('My Name');

  for (const at of [57, 58, 59])
    await send(file, `Fact ${at}`, { kind: 'new', type: 'text', role: null });
  await expect(store(file)).rejects.toThrow('Skip 1 more column.');
  await send(file, 'Fact 0', { kind: 'skip' });
  const [item] = await itemsIn((await store(file)).collectionId);
  expect([item['Fact 0'], item['Fact 59']]).toEqual([undefined, 'My Fact 59']);
});
