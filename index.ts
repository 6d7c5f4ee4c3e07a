// First, since zip.js extends the stream classes that it finds as it loads.
import '@/device/files/installStreams';

import { registerRootComponent } from 'expo';

import { App } from '@/app/App';

registerRootComponent(App);
