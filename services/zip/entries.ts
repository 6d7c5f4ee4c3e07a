import { ZipReader, type FileEntry } from '@zip.js/zip.js';

import type { FileReader } from '@/device/files/fileTypes';
import { Refusal } from '@/utils/errors';
import { giveWay } from '@/utils/job';

import { ZipSource } from './library';

const ZIP_SIGNATURE = 'PK\x03\x04';

export async function isZip(file: FileReader): Promise<boolean> {
  const start = await new ZipSource(file).readUint8Array(0, ZIP_SIGNATURE.length);
  return String.fromCharCode(...start) === ZIP_SIGNATURE;
}

/** None for a file that is no ZIP. One at a time, since a backup can have 100,000. */
export async function* filesIn(file: FileReader, name: string): AsyncGenerator<FileEntry> {
  if (!(await isZip(file))) return;
  try {
    for await (const entry of new ZipReader(new ZipSource(file)).getEntriesGenerator()) {
      await giveWay();
      if (!entry.directory) yield entry;
    }
  } catch (cause) {
    throw new Refusal(`“${name}” is cut short or damaged. Copy it again, then retry.`, { cause });
  }
}
