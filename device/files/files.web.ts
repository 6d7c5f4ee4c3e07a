// The browser keeps files in its origin-private file system.
import { blobAt } from './blobs.web';
import type { FileReader, Files, Folder } from './fileTypes';
import { listInWorker } from './listing.web';

/** Well above what one screen or one PDF shows at once. */
const KEPT_URLS = 4_000;
const objectUrls = new Map<string, string>();
const directories = new Map<Folder, FileSystemDirectoryHandle>();

/** Only a folder that was opened is remembered: a full disk can refuse to create one. */
async function directory(folder: Folder): Promise<FileSystemDirectoryHandle> {
  const handle =
    directories.get(folder) ??
    (await (await navigator.storage.getDirectory()).getDirectoryHandle(folder, { create: true }));
  directories.set(folder, handle);
  return handle;
}

async function fileIn(folder: Folder, name: string): Promise<Blob> {
  return (await (await directory(folder)).getFileHandle(name)).getFile();
}

async function writableIn(folder: Folder, name: string): Promise<FileSystemWritableFileStream> {
  return (await (await directory(folder)).getFileHandle(name, { create: true })).createWritable();
}

function nullIfMissing(error: unknown): null {
  if (error instanceof DOMException && error.name === 'NotFoundError') return null;
  throw error;
}

async function writeMedia(name: string, blob: Blob): Promise<void> {
  try {
    const writable = await writableIn('media', name);
    await writable.write(blob);
    await writable.close();
  } catch (error) {
    await files.remove('media', name);
    throw error;
  }
}

function readerOf(blob: Blob): FileReader {
  return {
    size: blob.size,
    read: async (offset, length) =>
      new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    close: () => undefined,
  };
}

function remember(name: string, url: string): string {
  objectUrls.delete(name);
  objectUrls.set(name, url);
  for (const [oldest, oldUrl] of objectUrls) {
    if (objectUrls.size <= KEPT_URLS) break;
    objectUrls.delete(oldest);
    URL.revokeObjectURL(oldUrl);
  }
  return url;
}

export const files: Files = {
  async adopt(temporaryUri, name) {
    const blob = await blobAt(temporaryUri);
    await writeMedia(name, blob);
    files.discardTemporary(temporaryUri);
    return blob.size;
  },

  discardTemporary: (uri) => URL.revokeObjectURL(uri),

  copyMedia: async (from, to) => writeMedia(to, await fileIn('media', from)),

  async patchMedia(name, patches) {
    const handle = await (await directory('media')).getFileHandle(name);
    const writable = await handle.createWritable({ keepExistingData: true });
    try {
      for (const { offset, bytes } of patches) {
        await writable.seek(offset);
        await writable.write(bytes as Uint8Array<ArrayBuffer>);
      }
      await writable.close();
    } catch (error) {
      await writable.abort().catch(() => undefined);
      throw error;
    }
  },

  hasMedia: async (name) => Boolean(await fileIn('media', name).catch(nullIfMissing)),

  async remove(folder, name) {
    await (await directory(folder)).removeEntry(name).catch(nullIfMissing);
  },

  list: async (folder) => (await listInWorker(folder).catch(nullIfMissing)) ?? [],

  async clear(folder) {
    const root = await navigator.storage.getDirectory();
    await root.removeEntry(folder, { recursive: true }).catch(nullIfMissing);
    directories.delete(folder);
  },

  async clearTemporary() {
    objectUrls.forEach((url) => URL.revokeObjectURL(url));
    objectUrls.clear();
    await files.clear('exports');
  },

  async openWriter(folder, name) {
    const writable = await writableIn(folder, name).catch(async (error: unknown) => {
      await files.remove(folder, name);
      throw error;
    });
    return {
      write: (bytes) => writable.write(bytes as Uint8Array<ArrayBuffer>),
      close: () => writable.close(),
    };
  },

  openReader: async (uri) => readerOf(await blobAt(uri)),

  openMedia: (name) => fileIn('media', name).then(readerOf, nullIfMissing),

  async uriOf(folder, name) {
    const file = await fileIn(folder, name);
    // Looked up after the wait: two callers must get one address, or a player loses its source.
    const known = folder === 'media' && objectUrls.get(name);
    return remember(name, known || URL.createObjectURL(file));
  },

  knownUriOf: (name) => objectUrls.get(name),

  printableUriOf: (name) => files.uriOf('media', name),
};
