import { files } from '@/device/files/files';
import type { FileReader } from '@/device/files/fileTypes';
import { writeFile, type Write } from '@/device/files/writeFile';
import { giveWay, type Job } from '@/utils/job';

import { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipSource, ZipWriter } from './library';

/** Lets Cancel take effect inside a large file. */
export function streamInto(write: Write, job: Job = {}): WritableStream<Uint8Array> {
  return new WritableStream({ write: (bytes) => giveWay(job).then(() => write(bytes)) });
}

/** Closes the file. */
export type AddEntry = (name: string, file: FileReader) => Promise<void>;

/** Into the exports folder. Nothing is compressed, since media are already. */
export function writeZip<T>(
  name: string,
  job: Job,
  fill: (add: AddEntry) => Promise<T>,
): Promise<T> {
  return writeFile('exports', name, async (write) => {
    const zip = new ZipWriter(streamInto(write, job), { level: 0, extendedTimestamp: false });
    const result = await fill(async (entry, file) => {
      await zip.add(entry, new ZipSource(file)).finally(() => file.close());
    });
    await zip.close();
    return result;
  });
}

/** Resolves with how many of the files had gone. */
export async function addMedia(
  add: AddEntry,
  folder: string,
  names: string[],
  job: Job,
): Promise<number> {
  let gone = 0;
  for (const [index, name] of names.entries()) {
    job.onProgress?.(index, names.length);
    const file = await files.openMedia(name);
    if (file) await add(folder + name, file);
    else gone += 1;
  }
  return gone;
}

/**
 * Copies a streamed ZIP with each entry's size stated ahead of it, as strict readers demand.
 * `added` are further entries: each one's text, by its path.
 */
export async function copyWithSizesFirst(
  file: FileReader,
  write: Write,
  job: Job,
  added: Record<string, string> = {},
): Promise<void> {
  const options = { dataDescriptor: false, extendedTimestamp: false };
  const zip = new ZipWriter(streamInto(write, job), options);
  for (const entry of await new ZipReader(new ZipSource(file)).getEntries()) {
    if (entry.directory) continue;
    const { filename, compressionMethod, uncompressedSize, signature } = entry;
    const bytes = await entry.getData(new Uint8ArrayWriter(), {
      passThrough: true,
      // Without the job: zip.js drops what this throws, so Cancel acts at the next write.
      onprogress: () => giveWay(),
    });
    const facts = { passThrough: true, compressionMethod, uncompressedSize, signature };
    await zip.add(filename, new Uint8ArrayReader(bytes), facts);
  }
  for (const [path, text] of Object.entries(added)) {
    await zip.add(path, new Uint8ArrayReader(new TextEncoder().encode(text)), { level: 0 });
  }
  await zip.close();
}
