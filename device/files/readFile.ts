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

const SLICE_BYTES = 256 * 1024;

/** For a reader that need not hold the whole file. */
export async function* slicesOf(file: FileReader): AsyncGenerator<Uint8Array> {
  for (let offset = 0; offset < file.size; offset += SLICE_BYTES) {
    yield file.read(offset, Math.min(SLICE_BYTES, file.size - offset));
  }
}
