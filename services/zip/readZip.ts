// Walks the files of a ZIP. Their paths are for looking up, and are never written to.
import type { FileEntry } from '@zip.js/zip.js';

import type { FileReader } from '@/device/files/fileTypes';
import { Refusal } from '@/utils/errors';
import { giveWay, type Job } from '@/utils/job';

import { zipLibrary } from './zipLibrary';

const ZIP_SIGNATURE = 'PK\x03\x04';
const HEADER_BYTES = 30;
const PIECE_BYTES = 64 * 1024;

export type WriteBytes = (bytes: Uint8Array) => Promise<void>;

/** Thrown for a file whose bytes are not the ones that were packed. */
export class DamagedEntry extends Error {}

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

/** For a stored entry whose own header is damaged. The ZIP's list says where its bytes are. */
async function copyStored(file: FileReader, entry: FileEntry, write: WriteBytes): Promise<void> {
  const start = entry.offset + HEADER_BYTES + entry.rawFilename.length + entry.rawExtraField.length;
  const end = Math.min(start + entry.compressedSize, file.size);
  for (let at = start; at < end; at += PIECE_BYTES)
    await write(await file.read(at, Math.min(PIECE_BYTES, end - at)));
}

function zipEntry(file: FileReader, entry: FileEntry): ZipEntry {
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
        if (!latestWrite && !isChecked && !entry.compressionMethod)
          return copyStored(file, entry, inTurn);
        throw new DamagedEntry(`“${path}” could not be unpacked.`, { cause });
      });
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
  const { ZipReader, ZipSource } = zipLibrary();
  const entries = new ZipReader(new ZipSource(file)).getEntriesGenerator();
  const endOrRefuse = async (cause: unknown) => {
    if (!(await isZip(file))) return { done: true, value: null } as const;
    throw new Refusal(`${subject} is cut short or damaged. Copy the file again, then retry.`, {
      cause,
    });
  };
  for (;;) {
    await giveWay(job);
    const { done, value: entry } = await entries.next().catch(endOrRefuse);
    if (done) return;
    if (!entry.directory) yield zipEntry(file, entry);
  }
}

/** For `catch`: any other failure is the device's, or a Cancel. */
export function ifEntryIsDamaged<T>(instead: T): (error: unknown) => T {
  return (error) => {
    if (error instanceof DamagedEntry) return instead;
    throw error;
  };
}
