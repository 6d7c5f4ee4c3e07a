// zip.js, set up for this app. It reads and writes ZIP64.
import { Reader, configure } from '@zip.js/zip.js';

import type { FileReader } from '@/device/files/fileTypes';
import { inBlocks } from '@/device/files/readFile';

export { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from '@zip.js/zip.js';

// Without a JIT, unpacking a chunk of this size holds the screen up for about 40 ms.
configure({ useWebWorkers: false, chunkSize: 64 * 1024 });

export class ZipSource extends Reader<FileReader> {
  private readonly read: FileReader['read'];

  constructor(file: FileReader) {
    super(file);
    this.size = file.size;
    this.read = inBlocks(file);
  }

  override readUint8Array(offset: number, length: number): Promise<Uint8Array> {
    return this.read(offset, length);
  }
}
