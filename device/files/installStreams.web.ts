// Gives the browser the streams that phones have. zip.js makes ten for each file, and with Chromium's
// own a restore takes about twice as long.
import 'expo/virtual/streams';

// Hermes has neither, and these can be piped only into the browser's own streams.
for (const name of ['CompressionStream', 'DecompressionStream']) {
  Reflect.deleteProperty(globalThis, name);
}
