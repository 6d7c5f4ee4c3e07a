// Joins zip.js, which reads and writes ZIP64, to the app's files.
import { Reader, configure } from '@zip.js/zip.js';

import type { FileReader } from '@/device/fileTypes';
import type { Write } from '@/device/writeFile';
import { stopIfCancelled, type Job } from '@/utils/job';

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
    stopIfCancelled(job);
    await write(bytes);
  };
}

export function zipSink(write: Write): WritableStream<Uint8Array> {
  return new WritableStream({ write });
}
