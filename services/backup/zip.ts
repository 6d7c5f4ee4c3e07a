// Joins zip.js, which reads and writes ZIP64, to the app's files.
import { Reader, ZipWriter, configure } from '@zip.js/zip.js';

import { files } from '@/device/files';
import type { FileReader } from '@/device/fileTypes';
import { writeFile, type Write } from '@/device/writeFile';
import { giveWay, type Job } from '@/utils/job';

configure({ useWebWorkers: false, chunkSize: 1024 * 1024 });

export class ZipSource extends Reader<FileReader> {
  constructor(private readonly file: FileReader) {
    super(file);
    this.size = file.size;
  }

  override readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    const available = Math.min(length, this.size - offset);
    return available > 0 ? this.file.read(offset, available) : Promise.resolve(new Uint8Array());
  }
}

/** Lets Cancel take effect inside a large file. */
export function cancellable(write: Write, job: Job): Write {
  return async (bytes) => {
    await giveWay(job);
    await write(bytes);
  };
}

export type WriteBytes = (bytes: Uint8Array) => Promise<void>;

export function zipSink(write: WriteBytes): WritableStream<Uint8Array> {
  return new WritableStream({ write });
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
    const zip = new ZipWriter(zipSink(cancellable(write, job)), {
      level: 0,
      extendedTimestamp: false,
    });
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
