const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// SQLite and Skia run as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');

module.exports = config;
