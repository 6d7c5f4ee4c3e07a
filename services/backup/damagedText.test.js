// Damage to a backup's text costs only the records that it touches.
import fs from 'node:fs';

import { range, sum } from 'es-toolkit';

import { withReader } from '@/device/files/readFile';
import { backupBytes, createShelf, launch, restoreFrom, saveItems } from '@/testing/catalog';
import { expectConsistent, readContents } from '@/testing/contents';
import { SEED } from '@/testing/fields';
import phone from '@/testing/phone';
import { pathOf } from '@/testing/standIns/fileSystem';
import { unzipped, zipped } from '@/testing/zip';

import { openArchive } from './archive';

const COUNT = 30;

let backup;

/** Where each item's record lies in the ZIP, and where the whole text does. */
async function layoutOf(bytes) {
  const text = (await unzipped(bytes))['catalog.json'];
  const spanOf = (part) => [bytes.indexOf(part), bytes.indexOf(part) + Buffer.byteLength(part)];
  return {
    whole: spanOf(text),
    items: JSON.parse(text).items.map((item) => spanOf(JSON.stringify(item))),
  };
}

const touched = ({ items }, from, to) =>
  items.filter(([start, end]) => start < to && from < end).length;

async function read(bytes) {
  const uri = phone.cacheFile('zip', bytes);
  const { shelves, losses } = await withReader(uri, (file) => openArchive(file, {}));
  fs.rmSync(pathOf(uri));
  const counts = losses.map((line) => Number(/^(?:About )?(\d+) items?\b/.exec(line)?.[1] ?? 0));
  return { kept: sum(shelves.map(({ items }) => items.length)), told: sum(counts), losses };
}

async function withoutCounts() {
  const files = await unzipped(backup);
  const catalog = JSON.parse(files['catalog.json']);
  delete catalog.collections[0].counts;
  return Buffer.from(
    await zipped({ ...files, 'catalog.json': JSON.stringify({ ...catalog, format: 2 }) }),
  );
}

beforeEach(async () => {
  await launch();
  await saveItems(
    await createShelf(),
    range(COUNT).map((at) => ({
      Name: `Figure ${at}`,
      Notes: `"{[ ${at}`.repeat(30),
      Photos: at % 10 ? 0 : 1,
    })),
  );
  backup = await backupBytes();
});

test.each([
  ['that states its counts', () => backup],
  ['of an earlier release', withoutCounts],
])(
  'a flipped bit anywhere in a backup %s costs one item at most, and is told',
  async (_, bytesOf) => {
    const bytes = await bytesOf();
    const layout = await layoutOf(bytes);
    for (const at of range(layout.whole[0] + (SEED % 251), layout.whole[1], 251)) {
      const spoilt = Buffer.from(bytes);
      spoilt[at] ^= 1 << (at % 8);
      const { kept, told, losses } = await read(spoilt);
      expect([at, losses.length > 0, told]).toEqual([at, true, COUNT - kept]);
      expect(COUNT - kept).toBeLessThanOrEqual(touched(layout, at, at + 1));
    }
  },
);

test('a hole of 4 kB costs the items that it touches, and they are counted', async () => {
  for (const bytes of [backup, await withoutCounts()]) {
    const layout = await layoutOf(bytes);
    for (const from of range(layout.items[0][0], layout.items.at(-1)[1] - 4096, 1_111)) {
      const { kept, told } = await read(Buffer.from(bytes).fill(0, from, from + 4096));
      const lost = touched(layout, from, from + 4096);
      expect([from, kept]).toEqual([from, COUNT - lost]);
      expect(Math.abs(told - lost)).toBeLessThanOrEqual(bytes === backup ? 0 : 1);
    }
  }
});

test('a hole from the first byte costs the names of the collection and its fields, and no value', async () => {
  const { items } = await layoutOf(backup);
  const [{ items: before }] = await readContents();
  phone.reset();
  await launch();
  await restoreFrom(backup.fill(0, 0, items[0][0] - 1), { acceptsLosses: async () => true });
  const [{ name, items: after }] = await readContents();
  const valuesIn = (some) => some.map(({ values }) => new Set(Object.values(values)));
  expect([name, valuesIn(after)]).toEqual(['Recovered collection', valuesIn(before)]);
  await expectConsistent();
});

test('a hole in the list of files costs only files', async () => {
  const last = backup.lastIndexOf('PK\x01\x02');
  const restoring = restoreFrom(backup.fill(0, last, last + 40), {
    acceptsLosses: async () => true,
  });
  expect(await restoring).toMatchObject([{ items: COUNT, files: 3 }]);
});
