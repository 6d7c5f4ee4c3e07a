import fs from 'node:fs';
import path from 'node:path';

import { launch, restoreFrom } from '@/testing/catalog';
import phone from '@/testing/phone';
import { unzipped, zipped } from '@/testing/zip';

import { openCatalog } from '../lifecycle';

const PLACE = '+47.9790-122.2021/';
const fixture = (name) => path.join(__dirname, '../../testing/fixtures/1.0.0', name);

function box(type, ...parts) {
  const bytes = Buffer.concat([`    ${type}`, ...parts].map((part) => Buffer.from(part, 'latin1')));
  bytes.writeUInt32BE(bytes.length);
  return bytes;
}

const FILM = Buffer.concat([
  box('ftyp', 'qt  '),
  box('mdat', 'frames'),
  box('moov', box('udta', box('©xyz', PLACE))),
]);

const isVideo = (name) => name.endsWith('.mp4');
const videoPath = () => phone.mediaPath(phone.mediaFiles().find(isVideo));

function expectClean() {
  const stored = fs.readFileSync(videoPath());
  expect([stored.includes(PLACE), stored.includes('frames')]).toEqual([false, true]);
}

test('a video stored by release 1.0.0 loses its position, whichever write a kill meets', async () => {
  let nth = 0;
  do {
    phone.reset();
    fs.cpSync(fixture('documents'), phone.state.documents, { recursive: true });
    fs.writeFileSync(videoPath(), FILM);
    phone.breakWrite('kill', ++nth);
    await openCatalog().then(
      ({ tidied }) => tidied,
      () => undefined,
    );
    await launch();
    expectClean();
  } while (phone.state.faultStruck);
});

test('so does one in its backup', async () => {
  const files = await unzipped(fs.readFileSync(fixture('backup.zip')));
  files[Object.keys(files).find(isVideo)] = FILM;
  await launch();
  await restoreFrom(await zipped(files));
  expectClean();
});
