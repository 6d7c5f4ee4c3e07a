// Skia's drawing API on its WebAssembly build, so a saved sketch has real pixels.
// Only the live canvas is replaced.
const { JsiSkApi } = require('@shopify/react-native-skia/lib/commonjs/skia/web');
const types = require('@shopify/react-native-skia/lib/commonjs/skia/types');
const { createElement } = require('react');

const Skia = {};

module.exports = {
  ...types,
  Skia,
  Canvas: 'Canvas',
  Fill: 'Fill',
  Path: (props) => createElement('Path', { testID: 'stroke', ...props, style: undefined }),
  /** For a test to await before it saves a sketch. */
  async loadSkia() {
    Object.assign(Skia, JsiSkApi(await require('canvaskit-wasm/bin/full/canvaskit')()));
  },
};
