// Walks the files of a ZIP. Their paths are for looking up, and are never written to.
import type { FileEntry } from '@zip.js/zip.js';

import type { FileReader } from '@/device/files/fileTypes';
import { Refusal } from '@/utils/errors';
import { giveWay, type Job } from '@/utils/job';

import { HEADER_BYTES, PIECE_BYTES, filesByHeader, isIntact, type StoredFile } from './fileHeaders';
import { ZipReader, ZipSource } from './library';

const ZIP_SIGNATURE = 'PK\x03\x04';

export type WriteBytes = (bytes: Uint8Array) => Promise<void>;

/** Thrown for a file whose bytes are not the ones that were packed. */
export class DamagedEntry extends Error {}

const damaged = (path: string, cause?: unknown) =>
  new DamagedEntry(`“${path}” could not be unpacked.`, { cause });

export interface ZipEntry {
  /** With forward slashes. */
  path: string;
  /** As the ZIP states it. */
  size: number;
  /**
   * Hands over the bytes piece by piece, and lets Cancel act between pieces. What `write` throws
   * comes out as it is. Unless `isChecked` is false, a wrong checksum holds back the last piece.
   */
  unpack(write: WriteBytes, job: Job, options?: { isChecked?: boolean }): Promise<void>;
}

export async function isZip(file: FileReader): Promise<boolean> {
  if (file.size < ZIP_SIGNATURE.length) return false;
  return String.fromCharCode(...(await file.read(0, ZIP_SIGNATURE.length))) === ZIP_SIGNATURE;
}

async function copyBytes(file: FileReader, start: number, size: number, write: WriteBytes) {
  const end = Math.min(start + size, file.size);
  for (let at = start; at < end; at += PIECE_BYTES)
    await write(await file.read(at, Math.min(PIECE_BYTES, end - at)));
}

function listedEntry(file: FileReader, entry: FileEntry): ZipEntry {
  const path = entry.filename.replaceAll('\\', '/');
  return {
    path,
    size: entry.uncompressedSize,
    async unpack(write, job, { isChecked = true } = {}) {
      let latestWrite: Promise<void> | undefined;
      const inTurn: WriteBytes = (bytes) => (latestWrite = giveWay(job).then(() => write(bytes)));
      const sink = new WritableStream({ write: inTurn });
      await entry.getData(sink, { checkCrc32: isChecked }).catch(async (cause: unknown) => {
        // A write that failed or was cancelled throws here, and is no fault of the ZIP.
        await latestWrite;
        if (latestWrite || isChecked || entry.compressionMethod) throw damaged(path, cause);
        // Its own header is damaged, but the ZIP's list says where its bytes are.
        const { offset, rawFilename, rawExtraField, compressedSize } = entry;
        const start = offset + HEADER_BYTES + rawFilename.length + rawExtraField.length;
        return copyBytes(file, start, compressedSize, inTurn);
      });
    },
  };
}

function unlistedEntry(file: FileReader, stored: StoredFile): ZipEntry {
  const { path, start, size } = stored;
  return {
    path,
    size,
    async unpack(write, job, { isChecked = true } = {}) {
      if (isChecked && !(await isIntact(file, stored, job))) throw damaged(path);
      await copyBytes(file, start, size, (bytes) => giveWay(job).then(() => write(bytes)));
    },
  };
}

/**
 * None for a file that is no ZIP. One at a time: a backup can have 100,000, of 6 kB each.
 * `subject` names the ZIP at the start of a refusal.
 */
export async function* entriesOf(
  file: FileReader,
  subject: string,
  job: Job = {},
): AsyncGenerator<ZipEntry> {
  const reader = new ZipReader(new ZipSource(file));
  const list = reader.getEntriesGenerator();
  // A hole may start inside a record, so an entry is given only once the next one has been read.
  let pending: FileEntry | undefined;
  let given: FileEntry | undefined;
  let cause: unknown;
  for (;;) {
    await giveWay(job);
    const next = await list.next().catch((error: unknown) => void (cause = error));
    if (!next) break;
    if (pending) yield listedEntry(file, (given = pending));
    if (next.done) return;
    pending = next.value.directory ? undefined : next.value;
  }

  if (!(await isZip(file))) return;
  const cutShort = new Refusal(
    `${subject} is cut short or damaged. Copy the file again, then retry.`,
    { cause },
  );
  if (!reader.directoryOffset) throw cutShort;
  let isGiven = Boolean(given);
  for await (const stored of filesByHeader(file, given?.offset ?? 0, reader.directoryOffset, job)) {
    if (!stored) throw cutShort;
    if (!isGiven) yield unlistedEntry(file, stored);
    isGiven = false;
  }
}

/** For `catch`: any other failure is the device's, or a Cancel. */
export function ifEntryIsDamaged<T>(instead: T): (error: unknown) => T {
  return (error) => {
    if (error instanceof DamagedEntry) return instead;
    throw error;
  };
}
