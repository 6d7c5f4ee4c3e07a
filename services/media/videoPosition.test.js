import fs from 'node:fs';

import fc from 'fast-check';

import { launch } from '@/testing/catalog';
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

const SHORT_TABLES = track('meta', [
  box('stsc', words(0, 1, 1, 1, 1)),
  box('stsz', words(0, 0, 9, 3)),
  box('stco', words(0, 9, MEDIA_START)),
]);

test('a track whose tables are cut short goes with the readings that they do list', async () => {
  expect(await cleaned(film({ data: `@@@${FRAMES}`, inMovie: [SHORT_TABLES] }))).toEqual(
    film({ data: `\0\0\0${FRAMES}`, inMovie: [padding(SHORT_TABLES)] }),
  );
});

describe('the readings in a fragmented film', () => {
  const numbered = (id, handler) =>
    box('trak', box('tkhd', words(0, 0, 0, id)), box('mdia', box('hdlr', words(0, 0), handler)));
  const head = Buffer.concat([
    FILE_TYPE,
    box(
      'moov',
      numbered(1, 'vide'),
      numbered(2, 'meta'),
      box('mvex', box('trex', words(0, 2, 1, 0, 3, 0))),
    ),
  ]);
  const frames = (at) =>
    box('traf', box('tfhd', words(0x10, 1, FRAMES.length)), box('trun', words(1, 1, at)));

  test.each([
    ['after the frames, with the track’s usual size', () => [words(0, 2), words(0, 2)]],
    ['from the fragment’s start', (at) => [words(0x20000, 2), words(0x301, 2, at, 9, 4, 9, 2)]],
    ['at a stated place', (at) => [words(0x19, 2, 0, head.length + at, 9, 6), words(0, 1)]],
  ])('are emptied when they lie %s', async (_name, tablesAt) => {
    const fragment = (dataAt) => {
      const [header, run] = tablesAt(dataAt + FRAMES.length);
      return box('moof', frames(dataAt), box('traf', box('tfhd', header), box('trun', run)));
    };
    const whole = (readings) =>
      Buffer.concat([
        head,
        fragment(fragment(0).length + 8),
        box('mdat', FRAMES, readings, 'more'),
      ]);
    expect(await cleaned(whole('@@@@@@'))).toEqual(whole(Buffer.alloc(6)));
  });
});

test.each([
  ['known', undefined],
  ['unknown', 0xff],
])('a WebM film with clusters of %s size loses its tags and timed text', async (_name, size) => {
  const sized = (stated, id, ...parts) => {
    const body = Buffer.concat(parts.map(bytesOf));
    const length = stated ? Buffer.from([stated]) : words(0x10000000 + body.length);
    return Buffer.concat([Buffer.from(id, 'hex'), length, body]);
  };
  const element = (...parts) => sized(undefined, ...parts);
  const entry = (number, type) => element('ae', element('d7', number), element('83', type));
  const block = (id, number, data) => element(id, number, '\0\0\0', data);
  const voided = (whole) =>
    whole[0] & 0x80
      ? element('ec', Buffer.alloc(whole.length - 5))
      : Buffer.concat([
          bytesOf('\xec'),
          words(0x01000000, whole.length - 9),
          Buffer.alloc(whole.length - 9),
        ]);
  const webm = (secret) =>
    Buffer.concat([
      element('1a45dfa3', 'webm'),
      sized(
        size,
        '18538067',
        element('1549a966', secret(element('7ba9', PLACE))),
        element('1654ae6b', entry('\x01', '\x01'), entry('\x02', '\x21')),
        sized(
          size,
          '1f43b675',
          block('a3', '\x81', FRAMES),
          secret(block('a3', '\x82', PLACE)),
          secret(element('a0', block('a1', '\x82', PLACE))),
          element('a0', block('a1', '\x81', FRAMES)),
        ),
        secret(element('1254c367', element('7373', 'LOCATION', PLACE))),
      ),
    ]);
  expect(await cleaned(webm((kept) => kept))).toEqual(webm(voided));
});

test.each([
  ['a film without metadata', film()],
  ['a film cut short', film().subarray(0, -20)],
  ['an empty file', Buffer.alloc(0)],
])('%s stays as it is', async (_name, bytes) => {
  expect(await cleaned(bytes)).toEqual(bytes);
});

describe('a picked video', () => {
  beforeEach(launch);

  const pick = () => ({
    uri: phone.cacheFile('mov', film({ inMovie: [box('udta', box('©xyz', PLACE))] })),
  });

  test('is stored without its position', async () => {
    const { localUri, bytes } = await importVideo(pick(), 'The film');
    const stored = fs.readFileSync(phone.mediaPath(localUri));
    expect([stored.includes(PLACE), stored.includes(FRAMES)]).toEqual([false, true]);
    expect(stored).toHaveLength(bytes);
  });

  test.each([
    ['of another format', `RIFF....AVI ${PLACE}`],
    ['whose readings cannot all be found', film({ inMovie: [SHORT_TABLES] })],
  ])('%s is refused by name', async (_name, bytes) => {
    const importing = importVideo({ uri: phone.cacheFile('mov', bytes) }, 'The film');
    await expect(importing).rejects.toThrow(/^The film may say where it was filmed/);
    expect(phone.mediaFiles()).toEqual([]);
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
