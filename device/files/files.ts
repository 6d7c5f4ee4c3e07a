import { Directory, File, FileMode, Paths, type FileHandle } from 'expo-file-system';
import { cacheDirectory, documentDirectory, readDirectoryAsync } from 'expo-file-system/legacy';

import { oneAtATime } from '@/utils/queue';

import { newId } from '../privacy/crypto';
import { explainedByFullDisk } from './fullDisk';
import type { FileReader, Files, Folder } from './fileTypes';

/** Android passes each read and write through one Java array. */
const SLICE_BYTES = 1024 * 1024;

// Addresses are joined as text: each File or Directory object takes 0.5 ms to make on a phone.
const addressOf = (folder: Folder, name = '') =>
  `${folder === 'exports' ? cacheDirectory : documentDirectory}${folder}/${encodeURIComponent(name)}`;

const directory = (folder: Folder) => new Directory(addressOf(folder));
const fileIn = (folder: Folder, name: string) => new File(addressOf(folder, name));

/** Where iOS leaves filmed videos and picked documents. Android has no such folder. */
const tmp = () => new Directory(Paths.document.parentDirectory, 'tmp');

function deleteIfPresent(entry: File | Directory): void {
  if (entry.exists) entry.delete();
}

async function writing<T>(target: File, write: (target: File) => Promise<T> | T): Promise<T> {
  try {
    return await write(target);
  } catch (error) {
    const failure = explainedByFullDisk(error);
    deleteIfPresent(target);
    throw failure;
  }
}

async function writeInSlices(handle: FileHandle, bytes: Uint8Array): Promise<void> {
  for (let start = 0; start < bytes.length; start += SLICE_BYTES) {
    await handle.writeBytes(bytes.subarray(start, start + SLICE_BYTES));
  }
}

async function readInSlices(handle: FileHandle, length: number): Promise<Uint8Array> {
  if (length <= SLICE_BYTES) return handle.readBytes(length);
  const bytes = new Uint8Array(length);
  let filled = 0;
  while (filled < length) {
    const slice = await handle.readBytes(Math.min(SLICE_BYTES, length - filled));
    if (!slice.length) break;
    bytes.set(slice, filled);
    filled += slice.length;
  }
  return bytes.subarray(0, filled);
}

async function readerOf(file: File, onClose?: () => void): Promise<FileReader> {
  const handle = file.open(FileMode.ReadOnly);
  if (handle.offset === null) {
    // Some of Android's providers give a pipe, which can be read only from start to end.
    handle.close();
    const copy = new File(Paths.cache, newId());
    await writing(copy, () => file.copy(copy));
    return readerOf(copy, () => deleteIfPresent(copy));
  }
  // The handle has one position, so reads take turns.
  const enqueue = oneAtATime();
  return {
    size: handle.size ?? 0,
    read: (offset, length) =>
      enqueue(() => {
        handle.offset = offset;
        return readInSlices(handle, length);
      }),
    close() {
      handle.close();
      onClose?.();
    },
  };
}

export const files: Files = {
  adopt: (temporaryUri, name) =>
    writing(fileIn('media', name), async (target) => {
      directory('media').create({ idempotent: true, intermediates: true });
      await new File(temporaryUri).move(target);
      return target.size;
    }),

  discardTemporary(uri) {
    // A picker may hand over the collector's own file, which is not ours to delete. iOS spells
    // the same folder with and without /private before it.
    const holds = (folder: Directory) => uri.includes(folder.uri.replace('file://', ''));
    if (holds(Paths.cache) || holds(tmp())) deleteIfPresent(new File(uri));
  },

  copyMedia: (from, to) =>
    writing(fileIn('media', to), (target) => fileIn('media', from).copy(target)),

  async patchMedia(name, patches) {
    const handle = fileIn('media', name).open(FileMode.ReadWrite);
    try {
      for (const { offset, bytes } of patches) {
        handle.offset = offset;
        await writeInSlices(handle, bytes);
      }
    } finally {
      handle.close();
    }
  },

  hasMedia: async (name) => fileIn('media', name).exists,

  remove: async (folder, name) => deleteIfPresent(fileIn(folder, name)),

  list: async (folder) => (directory(folder).exists ? readDirectoryAsync(addressOf(folder)) : []),

  clear: async (folder) => deleteIfPresent(directory(folder)),

  async clearTemporary() {
    for (const folder of [Paths.cache, tmp()]) {
      if (folder.exists) folder.list().forEach(deleteIfPresent);
    }
  },

  async openWriter(folder, name) {
    const target = fileIn(folder, name);
    const handle = await writing(target, () => {
      target.create({ overwrite: true, intermediates: true });
      return target.open(FileMode.WriteOnly);
    });
    return {
      write: (bytes) => writing(target, () => writeInSlices(handle, bytes)),
      close: async () => handle.close(),
    };
  },

  openReader: async (uri) => readerOf(new File(uri)),

  async openMedia(name) {
    const file = fileIn('media', name);
    return file.exists ? readerOf(file) : null;
  },

  uriOf: async (folder, name) => addressOf(folder, name),

  knownUriOf: (name) => addressOf('media', name),

  // iOS cannot print an image from a path.
  printableUriOf: async (name) => `data:image/jpeg;base64,${await fileIn('media', name).base64()}`,
};
