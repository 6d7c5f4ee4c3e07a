const { getDefaultConfig } = require('expo/metro-config');

const config = getDefaultConfig(__dirname);
// SQLite and Skia run as WebAssembly in the browser.
config.resolver.assetExts.push('wasm');
// The browser build has the app's version compiled in, which a cached copy would keep.
config.cacheVersion = require('./package.json').version;
// A module runs when it is first used, not at launch.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
