import { ZipReader, type FileEntry } from '@zip.js/zip.js';

import { files } from '@/device/files';
import type { FileReader } from '@/device/fileTypes';
import { Refusal } from '@/utils/errors';

import { ZipSource } from '../backup/zip';

const ZIP_SIGNATURE = 'PK\x03\x04';

export async function withReader<T>(
  uri: string,
  read: (file: FileReader) => Promise<T>,
): Promise<T> {
  const file = await files.openReader(uri);
  try {
    return await read(file);
  } finally {
    file.close();
  }
}

/** Null for a file that is no ZIP. */
export async function entriesOf(file: FileReader, name: string): Promise<FileEntry[] | null> {
  const source = new ZipSource(file);
  const start = await source.readUint8Array(0, ZIP_SIGNATURE.length);
  if (String.fromCharCode(...start) !== ZIP_SIGNATURE) return null;
  try {
    return (await new ZipReader(source).getEntries()).filter((entry) => !entry.directory);
  } catch (error) {
    throw new Refusal(`“${name}” is cut short or damaged. Copy it again, then retry.`, {
      cause: error,
    });
  }
}
