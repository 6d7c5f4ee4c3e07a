import { files } from './files';
import type { FileReader } from './fileTypes';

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

export function bytesOf(uri: string, most = Infinity): Promise<Uint8Array> {
  return withReader(uri, (file) => file.read(0, Math.min(most, file.size)));
}

const BLOCK_BYTES = 256 * 1024;
const KEPT_BLOCKS = 4;

/** For many small reads near each other: each call to the device costs alike. Stops at the file's end. */
export function inBlocks(file: FileReader): FileReader['read'] {
  const blocks = new Map<number, Promise<Uint8Array>>();
  return async (offset, length) => {
    const end = Math.min(offset + length, file.size);
    if (end <= offset) return new Uint8Array();
    const start = offset - (offset % BLOCK_BYTES);
    if (end > start + BLOCK_BYTES) return file.read(offset, end - offset);
    const block = blocks.get(start) ?? file.read(start, Math.min(BLOCK_BYTES, file.size - start));
    blocks.set(start, block);
    if (blocks.size > KEPT_BLOCKS) blocks.delete(blocks.keys().next().value!);
    return (await block).slice(offset - start, end - start);
  };
}
