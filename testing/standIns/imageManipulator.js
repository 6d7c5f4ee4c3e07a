// Follows a picture's size through scaling, turning and cropping. Each result has bytes of its own.
// A PNG comes out as it went in, and as a JPEG it says that its clear pixels went black.
const fs = require('node:fs');

const { countWrite } = require('./faults');
const { NO_SPACE, cacheFile, pathOf } = require('./fileSystem');
const { BLACKENED, isTransparentPng, jpegBytes, readPicture } = require('./mediaFormats');
const { barcodeShownIn, showing } = require('./scenes');
const state = require('./state');

const SaveFormat = { JPEG: 'jpeg', PNG: 'png' };

let hold;

/** Keeps every picture waiting, as a large one does, until `release` is called. */
function holdEncoder() {
  let release;
  hold = new Promise((resolve) => (release = resolve));
  return { release };
}

function cropped(size, { originX, originY, width, height }) {
  const isInside = originX + width <= size.width && originY + height <= size.height;
  // As Android's Bitmap.createBitmap does.
  if (!isInside || width < 1 || height < 1 || originX < 0 || originY < 0) {
    throw new Error('Invalid crop options have been passed');
  }
  return { width, height };
}

function manipulate(source, { maxWidth = Infinity, maxHeight = Infinity } = {}) {
  const steps = [];
  return {
    rotate: (degrees) =>
      steps.push((size) => (degrees % 180 ? { width: size.height, height: size.width } : size)),
    crop: (rectangle) => steps.push((size) => cropped(size, rectangle)),
    release() {},
    async renderAsync() {
      await hold;
      const whole = typeof source === 'string' ? readPicture(source) : source;
      const original = typeof source === 'string' && fs.readFileSync(pathOf(source));
      const scale = Math.min(1, maxWidth / whole.width, maxHeight / whole.height);
      const size = steps.reduce((before, step) => step(before), {
        width: Math.round(whole.width * scale),
        height: Math.round(whole.height * scale),
      });
      return {
        ...size,
        release() {},
        async saveAsync({ format }) {
          countWrite(NO_SPACE);
          if (format === SaveFormat.PNG) return { uri: cacheFile('png', original), ...size };
          const comment = [
            `encoded ${state.cachedFiles}`,
            original && isTransparentPng(original) ? BLACKENED : '',
            showing(barcodeShownIn(original || (source.comment ?? ''))),
          ].join(' ');
          return { uri: cacheFile('jpg', jpegBytes({ ...size, comment })), ...size };
        },
      };
    },
  };
}

module.exports = { ImageManipulator: { manipulate }, SaveFormat, holdEncoder };
