// Finds a ZIP's files by the header before each one, for when the list at its end is damaged.
// It knows only the form of this app's backups: not compressed, with size and checksum after the bytes.
import type { FileReader } from '@/device/files/fileTypes';
import { giveWay, type Job } from '@/utils/job';

import { ZipSource, ZipWriter } from './library';
import { streamInto } from './writeZip';

export const HEADER_BYTES = 30;
export const PIECE_BYTES = 64 * 1024;

const HEADER_SIGNATURE = 0x04034b50;
const TRAILER_SIGNATURE = 0x08074b50;
/** The longer is ZIP64's. */
const TRAILER_BYTES = { short: 16, long: 24 };
const HAS_TRAILER = 0b1000;

export interface StoredFile {
  path: string;
  /** Of its bytes, in the ZIP. */
  start: number;
  size: number;
  checksum: number;
}

async function viewAt(zip: FileReader, at: number, length: number) {
  const bytes = await zip.read(at, Math.min(length, zip.size - at));
  return { bytes, view: new DataView(bytes.buffer, bytes.byteOffset, bytes.length) };
}

async function headerAt(zip: FileReader, at: number) {
  const { view } = await viewAt(zip, at, HEADER_BYTES);
  if (view.byteLength < HEADER_BYTES || view.getUint32(0, true) !== HEADER_SIGNATURE) return null;
  const isCompressed = view.getUint16(8, true) !== 0;
  if (isCompressed || !(view.getUint16(6, true) & HAS_TRAILER)) return null;
  const [nameLength, extraLength] = [view.getUint16(26, true), view.getUint16(28, true)];
  const { bytes: name } = await viewAt(zip, at + HEADER_BYTES, nameLength);
  const start = at + HEADER_BYTES + nameLength + extraLength;
  return { path: new TextDecoder().decode(name), start };
}

/** A file's own bytes may hold the signature, so the trailer is the one that states the right size. */
async function trailerAfter(zip: FileReader, start: number, job: Job) {
  for (let from = start; from < zip.size; from += PIECE_BYTES) {
    await giveWay(job);
    const { bytes, view } = await viewAt(zip, from, PIECE_BYTES + TRAILER_BYTES.short);
    const next = (after: number) => bytes.indexOf(TRAILER_SIGNATURE & 0xff, after + 1);
    for (let at = next(-1); at >= 0 && at + TRAILER_BYTES.short <= bytes.length; at = next(at)) {
      const size = from + at - start;
      if (view.getUint32(at, true) === TRAILER_SIGNATURE && view.getUint32(at + 8, true) === size)
        return { size, checksum: view.getUint32(at + 4, true) };
    }
  }
  return null;
}

/** From the header at `from` up to the list. Ends with null where the next file cannot be found. */
export async function* filesByHeader(
  zip: FileReader,
  from: number,
  listStart: number,
  job: Job,
): AsyncGenerator<StoredFile | null> {
  let header = await headerAt(zip, from);
  while (header) {
    const trailer = await trailerAfter(zip, header.start, job);
    if (!trailer) break;
    yield { ...header, ...trailer };
    const end = header.start + trailer.size;
    if (listStart - end <= TRAILER_BYTES.long) return;
    header =
      (await headerAt(zip, end + TRAILER_BYTES.short)) ??
      (await headerAt(zip, end + TRAILER_BYTES.long));
  }
  yield null;
}

/** zip.js gives out a checksum only for what it packs, so the bytes are packed into nowhere. */
export async function isIntact(zip: FileReader, file: StoredFile, job: Job): Promise<boolean> {
  const bytes = new ZipSource({
    size: file.size,
    read: (at, length) => zip.read(file.start + at, length),
    close: () => undefined,
  });
  const nowhere = streamInto(() => Promise.resolve(), job);
  const { signature } = await new ZipWriter(nowhere, { level: 0 }).add('file', bytes);
  return signature === file.checksum;
}
