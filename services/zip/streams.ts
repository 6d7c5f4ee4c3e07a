// Joins zip.js, which reads and writes ZIP64, to the app's files.
import { Reader, ZipWriter, configure } from '@zip.js/zip.js';

import { files } from '@/device/files/files';
import type { FileReader } from '@/device/files/fileTypes';
import { writeFile, type Write } from '@/device/files/writeFile';
import { giveWay, type Job } from '@/utils/job';

// Without a JIT, unpacking a chunk of this size holds the screen up for about 40 ms.
configure({ useWebWorkers: false, chunkSize: 64 * 1024 });

const BLOCK_BYTES = 256 * 1024;
const KEPT_BLOCKS = 4;

/** zip.js makes several small reads for each entry, and each call to the device costs alike. */
export class ZipSource extends Reader<FileReader> {
  private readonly blocks = new Map<number, Promise<Uint8Array>>();

  constructor(private readonly file: FileReader) {
    super(file);
    this.size = file.size;
  }

  override async readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    const end = Math.min(offset + length, this.size);
    if (end <= offset) return new Uint8Array();
    const start = offset - (offset % BLOCK_BYTES);
    if (end > start + BLOCK_BYTES) return this.file.read(offset, end - offset);
    return (await this.blockAt(start)).slice(offset - start, end - start);
  }

  private blockAt(start: number): Promise<Uint8Array> {
    const block =
      this.blocks.get(start) ?? this.file.read(start, Math.min(BLOCK_BYTES, this.size - start));
    this.blocks.set(start, block);
    if (this.blocks.size > KEPT_BLOCKS) this.blocks.delete(this.blocks.keys().next().value!);
    return block;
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
