// Follows a picture's size through scaling and turning. Each result has bytes of its own.
const { countWrite } = require('./faults');
const { NO_SPACE, cacheFile } = require('./fileSystem');
const { jpegBytes, readPicture } = require('./mediaFormats');
const state = require('./state');

function manipulate(source, { maxWidth = Infinity, maxHeight = Infinity } = {}) {
  let degrees = 0;
  return {
    rotate: (by) => void (degrees += by),
    release() {},
    async renderAsync() {
      const size = typeof source === 'string' ? readPicture(source) : source;
      const scale = Math.min(1, maxWidth / size.width, maxHeight / size.height);
      const sides = [size.width, size.height].map((side) => Math.round(side * scale));
      const [width, height] = degrees % 180 ? sides.reverse() : sides;
      return {
        release() {},
        async saveAsync() {
          countWrite(NO_SPACE);
          const bytes = jpegBytes({ width, height, comment: `encoded ${state.cachedFiles}` });
          return { uri: cacheFile('jpg', bytes), width, height };
        },
      };
    },
  };
}

module.exports = { ImageManipulator: { manipulate }, SaveFormat: { JPEG: 'jpeg' } };
