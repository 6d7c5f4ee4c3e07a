import fs from 'node:fs';

import fc from 'fast-check';

import phone from '@/testing/phone';

import { importVideo } from './mediaImport';
import { removeVideoPosition } from './videoPosition';

// The player's stand-in cannot read a real container.
jest.mock('@/device/video/videoFacts', () => ({
  inspectVideo: async () => ({ durationMs: 3_000, poster: null }),
}));

const PLACE = '+47.9790-122.2021/';
const FRAMES = 'the frames of the film';

const bytesOf = (part) => (typeof part === 'string' ? Buffer.from(part, 'latin1') : part);
const words = (...values) =>
  Buffer.from(values.map((value) => value.toString(16).padStart(8, '0')).join(''), 'hex');

function box(type, ...parts) {
  const body = Buffer.concat(parts.map(bytesOf));
  return Buffer.concat([words(body.length + 8), bytesOf(type), body]);
}

const largeBox = (type, body) =>
  Buffer.concat([words(1), bytesOf(type), words(0, body.length + 16), bytesOf(body)]);

const FILE_TYPE = box('ftyp', 'qt  ', words(0));
const MEDIA_START = FILE_TYPE.length + 8;

function track(handler, tables = [], ...more) {
  const media = box('mdia', box('hdlr', words(0, 0), handler), box('minf', box('stbl', ...tables)));
  return box('trak', box('tkhd', 'its rotation'), media, ...more);
}

const film = ({ data = FRAMES, inTrack = [], inMovie = [], atEnd = [] } = {}) =>
  Buffer.concat([
    FILE_TYPE,
    box('mdat', data),
    box('moov', track('vide', [], ...inTrack), ...inMovie),
    ...atEnd,
  ]);

async function cleaned(bytes) {
  fs.mkdirSync(phone.mediaPath(), { recursive: true });
  fs.writeFileSync(phone.mediaPath('film.mov'), bytes);
  await removeVideoPosition('film.mov');
  return fs.readFileSync(phone.mediaPath('film.mov'));
}

const padding = ({ length }) => box('free', Buffer.alloc(length - 8));

test.each([
  ['©xyz, from Android', 'inMovie', box('udta', box('©xyz', PLACE))],
  ['loci, from 3GPP', 'inTrack', box('udta', box('loci', PLACE))],
  [
    'Apple’s keys',
    'inMovie',
    box('meta', box('keys', 'com.apple.quicktime.location.ISO6709'), box('ilst', PLACE)),
  ],
  ['XMP', 'atEnd', box('uuid', `<exif:GPSLatitude>${PLACE}`)],
  ['an earlier copy left as padding', 'atEnd', box('free', box('©xyz', PLACE))],
  ['a maker’s notes of several megabytes', 'atEnd', box('sefd', PLACE.repeat(150_000))],
])('%s becomes padding, and nothing else changes', async (_name, where, holder) => {
  const result = await cleaned(film({ [where]: [holder] }));
  expect(result.equals(film({ [where]: [padding(holder)] }))).toBe(true);
});

test('boxes with a 64-bit size, or none, are followed', async () => {
  const unsized = Buffer.concat([words(0), bytesOf(`uuid${PLACE}`)]);
  const result = await cleaned(
    film({ atEnd: [largeBox('mdat', 'more frames'), largeBox('meta', PLACE), unsized] }),
  );
  expect(result.includes(PLACE)).toBe(false);
  expect(result.includes('more frames')).toBe(true);
});

test('a timed track goes with its readings, wherever they lie between the frames', async () => {
  const chunks = fc.array(fc.array(fc.integer({ min: 1, max: 9 }), { minLength: 1, maxLength: 3 }));
  await fc.assert(
    fc.asyncProperty(chunks, fc.boolean(), fc.boolean(), async (drawn, isWide, isUniform) => {
      const sizes = drawn.map((chunk) => chunk.map((size) => (isUniform ? 4 : size)));
      const offsets = [];
      let data = FRAMES;
      for (const chunk of sizes) {
        offsets.push(MEDIA_START + data.length);
        data += chunk.map((size) => '@'.repeat(size)).join('') + FRAMES;
      }
      const runs = sizes
        .map(({ length }, index) => [index + 1, length, 1])
        .filter(([, count], index) => count !== sizes[index - 1]?.length);
      const all = sizes.flat();
      const timed = track('meta', [
        box('stsc', words(0, runs.length, ...runs.flat())),
        box('stsz', isUniform ? words(0, 4, all.length) : words(0, 0, all.length, ...all)),
        isWide
          ? box('co64', words(0, offsets.length, ...offsets.flatMap((offset) => [0, offset])))
          : box('stco', words(0, offsets.length, ...offsets)),
      ]);
      expect(await cleaned(film({ data, inMovie: [timed] }))).toEqual(
        film({ data: data.replaceAll('@', '\0'), inMovie: [padding(timed)] }),
      );
    }),
    { seed: 18, numRuns: 40 },
  );
});

test('readings said to lie outside the media data are left alone', async () => {
  const timed = track('meta', [
    box('stsc', words(0, 1, 1, 1, 1)),
    box('stsz', words(0, 8, 2)),
    box('stco', words(0, 2, 0, 1_000_000)),
  ]);
  expect(await cleaned(film({ inMovie: [timed] }))).toEqual(film({ inMovie: [padding(timed)] }));
});

test.each([
  ['a film without metadata', film()],
  ['a film cut short', film().subarray(0, -20)],
  ['a WebM file', Buffer.from('1a45dfa39f4286810142f7810175647461', 'hex')],
  ['an empty file', Buffer.alloc(0)],
])('%s stays as it is', async (_name, bytes) => {
  expect(await cleaned(bytes)).toEqual(bytes);
});

describe('a picked video', () => {
  const pick = () => ({
    uri: phone.cacheFile('mov', film({ inMovie: [box('udta', box('©xyz', PLACE))] })),
  });

  test('is stored without its position', async () => {
    const { localUri, bytes } = await importVideo(pick(), 'The film');
    const stored = fs.readFileSync(phone.mediaPath(localUri));
    expect([stored.includes(PLACE), stored.includes(FRAMES)]).toEqual([false, true]);
    expect(stored).toHaveLength(bytes);
  });

  test('is not kept if any write on the way fails', async () => {
    await importVideo(pick(), 'The first');
    const [kept, before] = [phone.mediaFiles(), phone.state.writes];
    fs.rmSync(phone.mediaPath((await importVideo(pick(), 'The second')).localUri));
    for (let nth = phone.state.writes - before; nth > 0; nth--) {
      phone.breakWrite('fail', nth);
      await expect(importVideo(pick(), 'The film')).rejects.toThrow();
      expect(phone.mediaFiles()).toEqual(kept);
    }
  });
});
