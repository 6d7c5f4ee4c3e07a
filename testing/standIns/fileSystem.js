// The part of expo-file-system that the app uses, over a real temporary folder.
const fs = require('node:fs');
const path = require('node:path');

const { countWrite, nextFault } = require('./faults');
const state = require('./state');

const NO_SPACE = 'ENOSPC (No space left on device)';
const FileMode = { ReadOnly: 'r', WriteOnly: 'w' };

const pathOf = (uri) => decodeURIComponent(uri.replace(/^file:\/\//, ''));
const uriOf = (file) => `file://${file.split('/').map(encodeURIComponent).join('/')}`;

class Entry {
  constructor(first, ...names) {
    this.path = path.resolve(first.path ?? pathOf(first), ...names);
  }

  get name() {
    return path.basename(this.path);
  }

  get exists() {
    return fs.existsSync(this.path);
  }

  delete() {
    countWrite();
    fs.rmSync(this.path, { recursive: true });
  }
}

class FileHandle {
  constructor(descriptor) {
    this.descriptor = descriptor;
    this.offset = 0;
  }

  async readBytes(length) {
    const bytes = new Uint8Array(length);
    const count = fs.readSync(this.descriptor, bytes, 0, length, this.offset);
    this.offset += count;
    return bytes.subarray(0, count);
  }

  /** A write that breaks leaves half of its bytes behind. */
  async writeBytes(bytes) {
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

  get size() {
    return this.exists ? fs.statSync(this.path).size : 0;
  }

  create({ overwrite } = {}) {
    countWrite(NO_SPACE);
    fs.writeFileSync(this.path, '', { flag: overwrite ? 'w' : 'wx' });
  }

  open(mode) {
    return new FileHandle(fs.openSync(this.path, mode === FileMode.ReadOnly ? 'r' : 'r+'));
  }

  async base64() {
    return fs.readFileSync(this.path, 'base64');
  }

  async copy(target) {
    const fault = nextFault(NO_SPACE);
    fs.copyFileSync(this.path, target.path, fs.constants.COPYFILE_EXCL);
    if (!fault) return;
    fs.truncateSync(target.path, Math.floor(this.size / 2));
    throw fault;
  }

  async move(target) {
    countWrite(NO_SPACE);
    if (target.exists) throw new Error('Destination already exists');
    fs.renameSync(this.path, target.path);
    this.path = target.path;
  }
}

class Directory extends Entry {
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
      .readdirSync(this.path, { withFileTypes: true })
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

/** Writes into the cache folder, as the phone's own modules do, and returns the address. */
function cacheFile(extension, content) {
  const file = path.join(state.cache, `temporary-${(state.cachedFiles += 1)}.${extension}`);
  fs.writeFileSync(file, content);
  return uriOf(file);
}

module.exports = { Directory, File, FileMode, Paths, NO_SPACE, cacheFile, pathOf };
