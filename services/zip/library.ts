// All that runs zip.js, which reads and writes ZIP64. Reach it through `zipLibrary`.
import { Reader, configure } from '@zip.js/zip.js';

import type { FileReader } from '@/device/files/fileTypes';

export { Uint8ArrayReader, Uint8ArrayWriter, ZipReader, ZipWriter } from '@zip.js/zip.js';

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
