// First, since zip.js extends the stream classes that it finds as it loads.
import '@/device/files/installStreams';

import { registerRootComponent } from 'expo';

import { App } from '@/app/App';
import { connect } from '@/db/connection';

// A head start. If it fails, the app tries again and says why.
connect().catch(() => undefined);

registerRootComponent(App);
