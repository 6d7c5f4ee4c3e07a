// Skia's drawing API on its WebAssembly build, so a saved sketch has real pixels.
// The live canvas is replaced, and the stand-in camera's pictures get their pixels here.
const { JsiSkApi } = require('@shopify/react-native-skia/lib/commonjs/skia/web');
const types = require('@shopify/react-native-skia/lib/commonjs/skia/types');
const { memoize } = require('es-toolkit');
const { createElement } = require('react');

const { drawBarcode } = require('../../barcodes');
const { barcodeShownIn } = require('../../standIns/scenes');

const pixelsOf = memoize((barcode) => drawBarcode(barcode, { width: 240, height: 120, unit: 2 }));

function shotOf(barcode) {
  const { width, height, rgba } = pixelsOf(barcode);
  return { width: () => width, height: () => height, readPixels: () => rgba, dispose() {} };
}

function withShots(api = {}) {
  return {
    ...api,
    Data: {
      fromBytes(bytes) {
        const barcode = barcodeShownIn(bytes);
        return barcode === undefined ? api.Data.fromBytes(bytes) : { barcode, dispose() {} };
      },
    },
    Image: {
      MakeImageFromEncoded: (data) =>
        data.barcode === undefined ? api.Image.MakeImageFromEncoded(data) : shotOf(data.barcode),
    },
  };
}

const Skia = withShots();

module.exports = {
  ...types,
  Skia,
  Canvas: 'Canvas',
  Fill: 'Fill',
  Path: (props) => createElement('Path', { testID: 'stroke', ...props, style: undefined }),
  /** For a test to await before it saves a sketch. */
  async loadSkia() {
    const api = JsiSkApi(await require('canvaskit-wasm/bin/full/canvaskit')());
    Object.assign(Skia, withShots(api));
  },
};
