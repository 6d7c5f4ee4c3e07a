// iOS hands over a copy in `tmp/`, and Android the collector's own file.
const { hostCacheFile, isAndroid, providedFile, tmpFile } = require('./fileSystem');
const state = require('./state');

function assetOf({ name, content }, copyToCacheDirectory) {
  const extension = name.split('.').pop();
  const original = (isAndroid() ? providedFile : tmpFile)(extension, content);
  const uri = copyToCacheDirectory ? hostCacheFile(extension, content) : original;
  return { uri, name, size: Buffer.byteLength(content) };
}

let isOpen = false;

module.exports = {
  async getDocumentAsync({ copyToCacheDirectory = true, multiple = false } = {}) {
    if (isOpen) throw new Error('Different document picking in progress.');
    isOpen = true;
    await Promise.resolve();
    isOpen = false;
    const picked = state.documentPicks.shift()?.slice(0, multiple ? undefined : 1);
    if (!picked) return { canceled: true, assets: null };
    return { canceled: false, assets: picked.map((file) => assetOf(file, copyToCacheDirectory)) };
  },
};
