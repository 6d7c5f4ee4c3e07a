// A hole in a ZIP's list of files costs no file, since each also has a header of its own.
import fs from 'node:fs';
import path from 'node:path';

import { range } from 'es-toolkit';

import { backupBytes, createShelf, launch, restoreFrom, saveItems } from '@/testing/catalog';
import { unzipped } from '@/testing/zip';

import { entriesOf, ifEntryIsDamaged } from './readZip';

const END_RECORD_BYTES = 22;

const listStartOf = (zip) => zip.readUInt32LE(zip.length - 6);

function withHole(zip, from, length) {
  return Buffer.from(zip).fill(0, from, Math.min(from + length, zip.length - END_RECORD_BYTES));
}

/** Null for a file that is damaged. */
async function filesIn(zip) {
  const read = async (at, length) => new Uint8Array(zip.subarray(at, at + length));
  const files = [];
  for await (const entry of entriesOf({ size: zip.length, read }, 'It')) {
    const pieces = [];
    const unpacking = entry.unpack(async (piece) => void pieces.push(piece), {});
    const bytes = await unpacking.then(() => Buffer.concat(pieces), ifEntryIsDamaged(null));
    files.push([entry.path, bytes?.toString('latin1') ?? null]);
  }
  return files;
}

async function freshBackup() {
  await launch();
  const figures = range(3).map((at) => ({
    Name: `Figure ${at}`,
    Notes: 'Dented. '.repeat(4_000),
    Photos: 1,
  }));
  await saveItems(await createShelf(), figures);
  return backupBytes();
}

const frozenBackup = (release) => () =>
  fs.readFileSync(path.join(__dirname, `../../testing/fixtures/${release}/backup.zip`));

test.each([
  ['this release', freshBackup],
  ['1.1.0', frozenBackup('1.1.0')],
  ['1.0.0', frozenBackup('1.0.0')],
])('every file of a backup of %s is found, wherever the hole is', async (_, bytesOf) => {
  const zip = await bytesOf();
  const files = Object.entries(await unzipped(zip)).map(([name, bytes]) => [
    name,
    bytes.toString('latin1'),
  ]);
  for (const from of range(listStartOf(zip), zip.lastIndexOf('PK\x01\x02'), 61)) {
    expect([from, await filesIn(withHole(zip, from, 200))]).toEqual([from, files]);
  }
});

test('a file that was found without the list is still checked', async () => {
  const zip = await freshBackup();
  const spoilt = withHole(zip, listStartOf(zip), 200);
  spoilt[zip.indexOf('Dented')] ^= 1;
  const damaged = (await filesIn(spoilt)).filter(([, text]) => text === null);
  expect(damaged).toEqual([['catalog.json', null]]);
});

test('a backup that has lost its whole list is restored with nothing to ask', async () => {
  const zip = await freshBackup();
  expect(await restoreFrom(withHole(zip, listStartOf(zip), Infinity))).toMatchObject([
    { items: 3, files: 3 },
  ]);
});
