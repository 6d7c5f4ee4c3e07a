const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// SQLite and Skia run as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
// The browser build has the app's version compiled in, which a cached copy would keep.
config.cacheVersion = require('./package.json').version;

module.exports = config;
