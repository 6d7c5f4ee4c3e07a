import { Directory, File, FileMode, Paths } from 'expo-file-system';

import { NOT_ENOUGH_STORAGE } from '@/utils/errors';
import { oneAtATime } from '@/utils/queue';

import type { FileReader, Files, Folder } from './fileTypes';

const NEARLY_FULL_BYTES = 50 * 1024 * 1024;

// Looked up each time: iOS moves the app's container when the app is updated.
function directory(folder: Folder): Directory {
  return new Directory(folder === 'media' ? Paths.document : Paths.cache, folder);
}

const fileIn = (folder: Folder, name: string) => new File(directory(folder), name);

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

/** No error code means "disk full", and iOS words it in the phone's language. */
async function writing<T>(
  folder: Folder,
  name: string,
  write: (target: File) => Promise<T> | T,
): Promise<T> {
  try {
    directory(folder).create({ idempotent: true, intermediates: true });
    return await write(fileIn(folder, name));
  } catch (error) {
    const isFull = Paths.availableDiskSpace < NEARLY_FULL_BYTES;
    deleteIfPresent(fileIn(folder, name));
    throw isFull ? new Error(NOT_ENOUGH_STORAGE, { cause: error }) : error;
  }
}

function readerOf(file: File): FileReader {
  const handle = file.open(FileMode.ReadOnly);
  // The handle has one position, so reads take turns.
  const enqueue = oneAtATime();
  return {
    size: file.size,
    read: (offset, length) =>
      enqueue(() => {
        handle.offset = offset;
        return handle.readBytes(length);
      }),
    close: () => handle.close(),
  };
}

export const files: Files = {
  adopt: (temporaryUri, name) =>
    writing('media', name, async (target) => {
      await new File(temporaryUri).move(target);
      return target.size;
    }),

  discardTemporary(uri) {
    // A picker may hand over the collector's own file, which is not ours to delete.
    if (uri.startsWith(Paths.cache.uri)) deleteIfPresent(new File(uri));
  },

  copyMedia: (from, to) => writing('media', to, (target) => fileIn('media', from).copy(target)),

  remove: async (folder, name) => deleteIfPresent(fileIn(folder, name)),

  list: async (folder) =>
    directory(folder).exists
      ? directory(folder)
          .list()
          .map(({ name }) => name)
      : [],

  clear: async (folder) => deleteIfPresent(directory(folder)),

  clearTemporary: async () => Paths.cache.list().forEach(deleteIfPresent),

  async openWriter(folder, name) {
    const handle = await writing(folder, name, (target) => {
      target.create({ overwrite: true });
      return target.open(FileMode.WriteOnly);
    });
    return {
      write: (bytes) => writing(folder, name, () => handle.writeBytes(bytes)),
      close: async () => handle.close(),
    };
  },

  openReader: async (uri) => readerOf(new File(uri)),

  openMedia: async (name) =>
    fileIn('media', name).exists ? readerOf(fileIn('media', name)) : null,

  uriOf: async (folder, name) => fileIn(folder, name).uri,

  knownUriOf: (name) => fileIn('media', name).uri,

  // iOS cannot print an image from a path.
  printableUriOf: async (name) => `data:image/jpeg;base64,${await fileIn('media', name).base64()}`,
};
