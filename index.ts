// First, since zip.js extends the stream classes that it finds as it loads.
import '@/device/files/installStreams';
// It sets up what `import()` needs in a browser.
import 'expo';

import { noop } from 'es-toolkit';
import { loadAsync } from 'expo-font';

import { FONTS } from '@/app/fonts';
import { registerApp } from '@/app/registerApp';
import { startBoot } from '@/hooks/useBoot';

registerApp();
// A head start, while the screens' code loads. The app itself deals with a failure of either.
startBoot();
loadAsync(FONTS).catch(noop);
