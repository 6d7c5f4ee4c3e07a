import { registerRootComponent } from 'expo';

import { idleImageWorkers } from '@/device/pictures/images.web';

/** Time for the first screen to be drawn. */
const WORKERS_AFTER_MS = 250;

/** The screens are a bundle of their own, which the browser parses while the catalogue opens. */
export function registerApp(): void {
  void import('./App').then(({ App }) => {
    registerRootComponent(App);
    setTimeout(idleImageWorkers, WORKERS_AFTER_MS);
  });
}
