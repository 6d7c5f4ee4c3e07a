// The metadata of an MP4 or QuickTime file.
import { boxesIn, boxesOfType, contentAt, typeAt, type Box } from './mp4Boxes';
import { samplesOfFragment, samplesOfTrack } from './mp4Samples';
import type { Padding, ReadBytes, Span, VideoMetadata } from './videoMetadata';

const FIRST_BOXES = ['ftyp', 'moov', 'mdat', 'wide', 'free', 'skip'];
// `udta` holds ©xyz, loci and makers' notes, `meta` Apple's keys, `uuid` XMP, `emsg` timed events
// and `sefd` Samsung's trailer. Padding and `hoov` can hold an earlier copy of any of them.
const METADATA = ['udta', 'meta', 'uuid', 'XMP_', 'gps ', 'emsg', 'sefd', 'free', 'skip', 'hoov'];
const PLAYED_TRACKS = ['vide', 'soun', 'auxv', 'pict', 'tmcd'];
const PADDING_TYPE = new TextEncoder().encode('free');

export const isMp4 = (start: Uint8Array): boolean => FIRST_BOXES.includes(typeAt(start, 4));

const isMetadata = ({ type }: Box) => METADATA.includes(type);

async function isPlayed(read: ReadBytes, track: Box): Promise<boolean> {
  const handler = await contentAt(read, track, 'mdia', 'hdlr');
  if (!handler || handler.byteLength < 12) return true;
  return PLAYED_TRACKS.includes(typeAt(new Uint8Array(handler.buffer, handler.byteOffset), 8));
}

async function asPadding(read: ReadBytes, { start, body, end }: Box): Promise<Padding> {
  const header = (await read(start, body - start)).slice();
  header.set(PADDING_TYPE, 4);
  return { start, end, header };
}

async function* readingsInFragments(read: ReadBytes, top: Box[], extension: Box, tracks: Box[]) {
  const ids: (number | undefined)[] = [];
  for (const track of tracks) {
    const header = await contentAt(read, track, 'tkhd');
    // Version 1 has wider dates before the id.
    ids.push(header?.getUint32(header.getUint8(0) ? 20 : 12));
  }
  const usualSizes = new Map<number, number>();
  for (const box of await boxesOfType(read, extension, 'trex')) {
    const usual = (await contentAt(read, box))!;
    usualSizes.set(usual.getUint32(4), usual.getUint32(16));
  }
  for (const fragment of top.filter(({ type }) => type === 'moof')) {
    for await (const run of samplesOfFragment(read, fragment, usualSizes))
      if (ids.includes(run.trackId)) yield run;
  }
}

export async function findMp4Metadata(read: ReadBytes, size: number): Promise<VideoMetadata> {
  const top = await boxesIn(read, { body: 0, end: size });
  const movie = top.find(({ type }) => type === 'moov');
  const parts = movie ? await boxesIn(read, movie) : [];
  const extension = parts.find(({ type }) => type === 'mvex');
  const boxes = [...top, ...parts].filter(isMetadata);
  const dataTracks: Box[] = [];
  for (const track of parts.filter(({ type }) => type === 'trak')) {
    const isData = !(await isPlayed(read, track));
    if (isData) dataTracks.push(track);
    // Players refuse a fragment whose track has gone, so there the track stays, emptied.
    if (isData && !extension) boxes.push(track);
    else boxes.push(...(await boxesIn(read, track)).filter(isMetadata));
  }

  const sources: AsyncGenerator<Span>[] = dataTracks.map((track) => samplesOfTrack(read, track));
  if (extension && dataTracks.length)
    sources.push(readingsInFragments(read, top, extension, dataTracks));
  const found: VideoMetadata = { readings: [], padding: [], isComplete: true };
  const mediaData = top.filter(({ type }) => type === 'mdat');
  for (const source of sources) {
    try {
      for await (const span of source) {
        if (mediaData.some(({ body, end }) => body <= span.start && span.end <= end))
          found.readings.push(span);
      }
    } catch (error) {
      if ((error as Error).name !== 'RangeError') throw error;
      found.isComplete = false;
    }
  }
  for (const box of boxes) found.padding.push(await asPadding(read, box));
  return found;
}
