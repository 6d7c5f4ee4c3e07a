// What an import writes: rows that are owned already, pictures, Cancel, faults and Undo.
import { Uint8ArrayReader, Uint8ArrayWriter, ZipWriter } from '@zip.js/zip.js';
import { range } from 'es-toolkit';
import fc from 'fast-check';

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
    ['a chase in the name', 'Name,Series,Number', 'Batman (Chase),DC,1'],
    ['a chase in a column', 'Name,Number,Variant', 'Batman,1,Chase'],
    ['a ticked chase', 'Name,Number,Chase', 'Batman,1,yes'],
    ['another series', 'Name,Series,Number', 'Batman,Batman 1966,1'],
    ['another number', 'Name,Number', 'Batman,144'],
    ['a number that goes to the notes', 'Name,Number', 'Batman,SE'],
    ['another barcode', 'Name,Barcode', 'Batman,0222'],
  ])('do not include %s', async (_, ...lines) => {
    await own('Name,Series,Number,Barcode', 'Batman,DC,1,0111');
    expect(await added(...lines)).toHaveLength(1);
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
    'Cod,cod.jpg',
  );

  test('are matched by name, loose or zipped, and those not found are listed and kept as text', async () => {
    const file = await openFile(TEXT, { into });
    await addPictures(file, { 'Fox.jpg': picture(), 'cod.jpg': 'not a picture' });
    const zip = await zipOf({
      'pics/owl.jpg': picture(50),
      'back/owl.jpg': picture(60),
      '__MACOSX/._eel.jpg': [0],
    });
    await addPictures(file, { 'all.zip': zip });
    expect(file.latest.main.missingPictures).toEqual([{ row: 4, name: 'eel.jpg' }]);

    expect((await store(file)).unreadable).toEqual(['“cod.jpg” could not be read as a picture.']);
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
