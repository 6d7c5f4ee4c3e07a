// Finds where an MP4 or QuickTime file can say where it was filmed. Makers hide that in many
// places, so everything that is not picture or sound goes, as a photo loses all of its EXIF.

export type ReadBytes = (offset: number, length: number) => Promise<Uint8Array>;

export interface Span {
  start: number;
  end: number;
}

interface Box extends Span {
  type: string;
  /** Where its content begins, after the size and the type. */
  body: number;
}

export interface VideoMetadata {
  /** Boxes to turn into padding. No size changes, so every offset in the file stays true. */
  boxes: Box[];
  /** The readings of timed tracks, which lie between the frames. */
  samples: Span[];
}

const FIRST_BOXES = ['ftyp', 'moov', 'mdat', 'wide', 'free', 'skip'];
// `udta` holds ©xyz, loci and makers' notes, `meta` Apple's keys, `uuid` XMP and `sefd` Samsung's
// trailer. Padding and `hoov` can hold an earlier copy of any of them.
const METADATA = ['udta', 'meta', 'uuid', 'XMP_', 'gps ', 'sefd', 'free', 'skip', 'hoov'];
const PLAYED_TRACKS = ['vide', 'soun', 'auxv', 'pict', 'tmcd'];

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
const typeAt = (bytes: Uint8Array, at: number) =>
  String.fromCharCode(...bytes.subarray(at, at + 4));
const uint64At = (view: DataView, at: number) =>
  view.getUint32(at) * 2 ** 32 + view.getUint32(at + 4);

/** Stops at the first thing that is not a box, as players do. */
async function boxesIn(read: ReadBytes, { body: from, end }: Pick<Box, 'body' | 'end'>) {
  const boxes: Box[] = [];
  for (let start = from; start + 8 <= end;) {
    const header = await read(start, Math.min(16, end - start));
    const stated = viewOf(header).getUint32(0);
    const isLarge = stated === 1 && header.length === 16;
    const size = isLarge ? uint64At(viewOf(header), 8) : stated || end - start;
    const body = start + (isLarge ? 16 : 8);
    const type = typeAt(header, 4);
    if (start + size < body || !/^[ -~©]{4}$/.test(type)) break;
    boxes.push({ type, start, body, end: Math.min(end, start + size) });
    start += size;
  }
  return boxes;
}

async function contentAt(read: ReadBytes, box: Box, path: string[]): Promise<Uint8Array | null> {
  const [type, ...rest] = path;
  if (!type) return read(box.body, box.end - box.body);
  const child = (await boxesIn(read, box)).find((candidate) => candidate.type === type);
  return child ? contentAt(read, child, rest) : null;
}

/** One span for each chunk, which is a run of samples stored together. */
async function samplesOf(read: ReadBytes, track: Box): Promise<Span[]> {
  async function table(type: string) {
    const content = await contentAt(read, track, ['mdia', 'minf', 'stbl', type]);
    return content && viewOf(content);
  }
  const [runs, sizes, wideOffsets] = [
    await table('stsc'),
    await table('stsz'),
    await table('co64'),
  ];
  const offsets = wideOffsets ?? (await table('stco'));
  if (!runs || !sizes || !offsets) return [];

  const [commonSize, sampleCount] = [sizes.getUint32(4), sizes.getUint32(8)];
  const spans: Span[] = [];
  for (let chunk = 0, run = 0, sample = 0; chunk < offsets.getUint32(4); chunk++) {
    // A run is its first chunk, counted from 1, and then its number of samples in each chunk.
    if (run + 1 < runs.getUint32(4) && runs.getUint32(20 + run * 12) === chunk + 1) run++;
    const count = Math.min(runs.getUint32(12 + run * 12), sampleCount - sample);
    let length = commonSize * count;
    for (let at = sample; !commonSize && at < sample + count; at++)
      length += sizes.getUint32(12 + at * 4);
    sample += count;
    const start = wideOffsets ? uint64At(offsets, 8 + chunk * 8) : offsets.getUint32(8 + chunk * 4);
    spans.push({ start, end: start + length });
  }
  return spans;
}

async function isPlayed(read: ReadBytes, track: Box): Promise<boolean> {
  const handler = await contentAt(read, track, ['mdia', 'hdlr']);
  const kind = handler ? typeAt(handler, 8) : '';
  return kind.length < 4 || PLAYED_TRACKS.includes(kind);
}

const isMetadata = ({ type }: Box) => METADATA.includes(type);

/** Finds nothing in a file of another format, and throws a RangeError if a table is cut short. */
export async function findVideoMetadata(read: ReadBytes, size: number): Promise<VideoMetadata> {
  if (size < 8 || !FIRST_BOXES.includes(typeAt(await read(0, 8), 4)))
    return { boxes: [], samples: [] };
  const top = await boxesIn(read, { body: 0, end: size });
  const movie = top.find(({ type }) => type === 'moov');
  const parts = movie ? await boxesIn(read, movie) : [];
  // Players refuse a fragment whose track has gone.
  const isFragmented = parts.some(({ type }) => type === 'mvex');
  const boxes = [...top, ...parts].filter(isMetadata);
  let samples: Span[] = [];
  for (const track of parts.filter(({ type }) => type === 'trak')) {
    if (isFragmented || (await isPlayed(read, track))) {
      boxes.push(...(await boxesIn(read, track)).filter(isMetadata));
    } else {
      boxes.push(track);
      samples = samples.concat(await samplesOf(read, track));
    }
  }
  const isInMediaData = ({ start, end }: Span) =>
    top.some((box) => box.type === 'mdat' && box.body <= start && end <= box.end);
  return { boxes, samples: samples.filter(isInMediaData) };
}
