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
