import { files } from './files';
import type { Folder } from './fileTypes';

export type Write = (content: Uint8Array | string) => Promise<void>;

/** Streams a file. If anything fails or is cancelled, no partial file stays. */
export async function writeFile<T>(
  folder: Folder,
  name: string,
  fill: (write: Write) => Promise<T>,
): Promise<T> {
  const writer = await files.openWriter(folder, name);
  try {
    const result = await fill((content) =>
      writer.write(typeof content === 'string' ? new TextEncoder().encode(content) : content),
    );
    await writer.close();
    return result;
  } catch (error) {
    await writer.close().catch(() => undefined);
    await files.remove(folder, name).catch(() => undefined);
    throw error;
  }
}
