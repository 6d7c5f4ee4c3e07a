import { registerRootComponent } from 'expo';

/** The screens are a bundle of their own, which the browser parses while the catalogue opens. */
export function registerApp(): void {
  void import('./App').then(({ App }) => registerRootComponent(App));
}
