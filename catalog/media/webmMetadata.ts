// The metadata of a WebM or Matroska file.
import {
  numberIn,
  type Padding,
  type ReadBytes,
  type Span,
  type VideoMetadata,
} from './videoMetadata';

const ID = {
  fileHeader: 0x1a45dfa3,
  segment: 0x18538067,
  info: 0x1549a966,
  title: 0x7ba9,
  tracks: 0x1654ae6b,
  track: 0xae,
  trackNumber: 0xd7,
  trackType: 0x83,
  cluster: 0x1f43b675,
  simpleBlock: 0xa3,
  blockGroup: 0xa0,
  block: 0xa1,
  tags: 0x1254c367,
  chapters: 0x1043a770,
  attachments: 0x1941a469,
  padding: 0xec,
};
const METADATA = [ID.title, ID.tags, ID.chapters, ID.attachments, ID.padding];
const PICTURE_AND_SOUND = [1, 2];
const LONGEST_HEADER = 12;

interface Element extends Span {
  id: number;
  body: number;
  /** A recorder may not know it yet. The element then runs on to the end. */
  hasSize: boolean;
}

export const isWebm = (start: Uint8Array): boolean =>
  numberIn(start.subarray(0, 4)) === ID.fileHeader;

/** The zero bits before its first one say how many more bytes a number takes. */
const widthOf = (firstByte = 0) => Math.clz32(firstByte) - 23;

function sizeAt(bytes: Uint8Array): { value: number; width: number; isKnown: boolean } {
  const width = widthOf(bytes[0]);
  const digits = bytes.slice(0, width);
  const mask = 0xff >> width;
  digits[0]! &= mask;
  const isKnown = digits.some((byte, at) => byte !== (at ? 0xff : mask));
  return { value: numberIn(digits), width, isKnown };
}

/** Null for what is no element. */
async function elementAt(read: ReadBytes, start: number, limit: number): Promise<Element | null> {
  const header = await read(start, Math.min(LONGEST_HEADER, limit - start));
  const idWidth = widthOf(header[0]);
  const { value, width, isKnown } = sizeAt(header.subarray(idWidth));
  if (idWidth > 4 || width > 8 || idWidth + width > header.length) return null;
  const body = start + idWidth + width;
  const end = isKnown ? Math.min(body + value, limit) : limit;
  return { id: numberIn(header.subarray(0, idWidth)), start, body, end, hasSize: isKnown };
}

async function childOf(read: ReadBytes, parent: Element, id: number): Promise<Element | null> {
  let child = await elementAt(read, parent.body, parent.end);
  while (child && child.id !== id) child = await elementAt(read, child.end, parent.end);
  return child;
}

async function asPadding(read: ReadBytes, { id, start, body, end }: Element): Promise<Padding> {
  // An id as short as padding's own is all that need change.
  if (id <= 0xff)
    return {
      start,
      end,
      header: Uint8Array.of(ID.padding, ...(await read(start + 1, body - start - 1))),
    };
  const length = end - start;
  if (length < 9) return { start, end, header: Uint8Array.of(ID.padding, 0x80 | (length - 2)) };
  const size = Array.from(
    { length: 7 },
    (_, at) => Math.floor((length - 9) / 256 ** (6 - at)) % 256,
  );
  return { start, end, header: Uint8Array.of(ID.padding, 1, ...size) };
}

export async function findWebmMetadata(read: ReadBytes, size: number): Promise<VideoMetadata> {
  const found: VideoMetadata = { readings: [], padding: [], isComplete: true };
  const dataTracks = new Set<number>();

  async function numberOf(parent: Element, id: number): Promise<number> {
    const child = await childOf(read, parent, id);
    return child ? numberIn(await read(child.body, Math.min(8, child.end - child.body))) : 0;
  }

  async function isData(element: Element): Promise<boolean> {
    if (!dataTracks.size || ![ID.simpleBlock, ID.blockGroup].includes(element.id)) return false;
    const block = element.id === ID.simpleBlock ? element : await childOf(read, element, ID.block);
    if (!block) return false;
    return dataTracks.has(
      sizeAt(await read(block.body, Math.min(8, block.end - block.body))).value,
    );
  }

  for (let at = 0; at < size;) {
    const element = await elementAt(read, at, size);
    // A recording that was broken off ends in the middle of a header.
    if (!element) return { ...found, isComplete: size - at < LONGEST_HEADER };
    const { id, body, end, hasSize } = element;
    if (id === ID.track && !PICTURE_AND_SOUND.includes(await numberOf(element, ID.trackType)))
      dataTracks.add(await numberOf(element, ID.trackNumber));
    if (METADATA.includes(id) || (await isData(element)))
      found.padding.push(await asPadding(read, element));
    const isEntered =
      [ID.segment, ID.info, ID.tracks].includes(id) ||
      (id === ID.cluster && (!hasSize || dataTracks.size > 0));
    at = isEntered ? body : end;
  }
  return found;
}
