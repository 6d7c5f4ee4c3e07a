// The part of expo-file-system that the app uses, its legacy entry included, over a real folder.
const fs = require('node:fs');
const path = require('node:path');

const { countWrite, nextFault } = require('./faults');
const state = require('./state');

const NO_SPACE = 'ENOSPC (No space left on device)';
const FileMode = { ReadOnly: 'r', WriteOnly: 'w', ReadWrite: 'rw' };
/** Android passes each read and write through one Java array, and a large one exhausts its heap. */
const LARGEST_ARRAY = 2 ** 20;

/** Deleting a file of this size ends a full disk, unless a test is breaking writes. */
const ENOUGH_ROOM = 2 ** 20;

const isAndroid = () => require('react-native').Platform.OS === 'android';
const isProvided = (file) => file.startsWith(state.provider);

/** Android names the documents of other apps by `content://`. */
const pathOf = (uri) => decodeURIComponent(uri.replace(/^(file|content):\/\//, ''));
function uriOf(file) {
  const scheme = isProvided(file) && isAndroid() ? 'content' : 'file';
  return `${scheme}://${file.split('/').map(encodeURIComponent).join('/')}`;
}

/** On Android the app runs as in Expo Go, which allows only the project's own folders. */
const isAllowed = (file) =>
  !isAndroid() ||
  isProvided(file) ||
  [state.documents, state.cache].some((folder) => file.startsWith(folder));

function allowed(file) {
  if (!isAllowed(file)) throw new Error("Missing 'READ' permission for accessing the file.");
  return file;
}

class Entry {
  constructor(first, ...names) {
    // Each object parses its address in JavaScript, which takes 0.5 ms on a phone.
    state.addressesParsed += 1;
    this.path = path.resolve(first.path ?? pathOf(first), ...names);
  }

  get name() {
    return path.basename(this.path);
  }

  get parentDirectory() {
    return new Directory(this, '..');
  }

  get exists() {
    return isAllowed(this.path) && fs.existsSync(this.path);
  }

  delete() {
    countWrite();
    if (!state.fault && this.size >= ENOUGH_ROOM) state.isDiskFull = false;
    fs.rmSync(allowed(this.path), { recursive: true });
  }
}

class FileHandle {
  constructor(descriptor, canSeek) {
    this.descriptor = descriptor;
    this.offset = canSeek ? 0 : null;
    this.size = canSeek ? fs.fstatSync(descriptor).size : 0;
  }

  async readBytes(length) {
    if (!this.size) return new Uint8Array();
    if (length > LARGEST_ARRAY) throw new Error('java.lang.OutOfMemoryError');
    const bytes = new Uint8Array(length);
    const count = fs.readSync(this.descriptor, bytes, 0, length, this.offset);
    this.offset += count;
    return bytes.subarray(0, count);
  }

  /** A write that breaks leaves half of its bytes behind. */
  async writeBytes(bytes) {
    if (bytes.length > LARGEST_ARRAY) throw new Error('java.lang.OutOfMemoryError');
    const fault = nextFault(NO_SPACE);
    const length = fault ? Math.floor(bytes.length / 2) : bytes.length;
    this.offset += fs.writeSync(this.descriptor, bytes, 0, length, this.offset);
    if (fault) throw fault;
  }

  close() {
    if (this.descriptor !== null) fs.closeSync(this.descriptor);
    this.descriptor = null;
  }
}

class File extends Entry {
  get uri() {
    return uriOf(this.path);
  }

  /** A provider need not say how large its document is. */
  get size() {
    return this.exists && !isProvided(this.path) ? fs.statSync(this.path).size : 0;
  }

  create({ overwrite, intermediates } = {}) {
    countWrite(NO_SPACE);
    if (intermediates) fs.mkdirSync(path.dirname(this.path), { recursive: true });
    fs.writeFileSync(allowed(this.path), '', { flag: overwrite ? 'w' : 'wx' });
  }

  open(mode) {
    const descriptor = fs.openSync(allowed(this.path), mode === FileMode.ReadOnly ? 'r' : 'r+');
    return new FileHandle(descriptor, state.providerCanSeek || !isProvided(this.path));
  }

  async base64() {
    return fs.readFileSync(allowed(this.path), 'base64');
  }

  async copy(target) {
    const copy = target instanceof Directory ? path.join(target.path, this.name) : target.path;
    const fault = nextFault(NO_SPACE);
    fs.copyFileSync(allowed(this.path), allowed(copy), fs.constants.COPYFILE_EXCL);
    if (!fault) return;
    fs.truncateSync(copy, Math.floor(this.size / 2));
    throw fault;
  }

  async move(target) {
    countWrite(NO_SPACE);
    if (target.exists) throw new Error('Destination already exists');
    fs.renameSync(allowed(this.path), target.path);
    this.path = target.path;
  }
}

class Directory extends Entry {
  static async pickDirectoryAsync() {
    if (!state.picksFolder) throw new Error('The file picker was cancelled by the user');
    return new Directory(state.provider);
  }

  get uri() {
    return `${uriOf(this.path)}/`;
  }

  create({ idempotent, intermediates } = {}) {
    if (idempotent && this.exists) return;
    countWrite(NO_SPACE);
    fs.mkdirSync(this.path, { recursive: intermediates });
  }

  list() {
    return fs
      .readdirSync(allowed(this.path), { withFileTypes: true })
      .map((entry) => new (entry.isDirectory() ? Directory : File)(this, entry.name));
  }
}

const Paths = {
  get document() {
    return new Directory(uriOf(state.documents));
  },
  get cache() {
    return new Directory(uriOf(state.cache));
  },
  get availableDiskSpace() {
    return state.isDiskFull ? 0 : 64 * 1024 ** 3;
  },
};

function fileIn(folder, extension, content) {
  const file = path.join(folder, `temporary-${(state.cachedFiles += 1)}.${extension}`);
  fs.mkdirSync(folder, { recursive: true });
  fs.writeFileSync(file, content);
  return uriOf(file);
}

module.exports = {
  Directory,
  File,
  FileMode,
  Paths,
  get documentDirectory() {
    return `${uriOf(state.documents)}/`;
  },
  get cacheDirectory() {
    return `${uriOf(state.cache)}/`;
  },
  readDirectoryAsync: async (uri) => fs.readdirSync(allowed(pathOf(uri))),

  NO_SPACE,
  isAndroid,
  pathOf,
  /** Each of these writes a file and returns its address. This one, in the project's cache. */
  cacheFile: (...file) => fileIn(state.cache, ...file),
  /** Where expo-print and the document picker write: on Android, Expo Go's own cache. */
  hostCacheFile: (...file) =>
    fileIn(isAndroid() ? path.join(state.root, 'host') : state.cache, ...file),
  /** In iOS's `tmp/`. */
  tmpFile: (...file) => fileIn(path.join(state.root, 'tmp'), ...file),
  /** In the collector's own storage. */
  providedFile: (...file) => fileIn(state.provider, ...file),
};
