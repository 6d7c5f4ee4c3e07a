import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

/** Keeps the screen on until the result is called. A refusal, as in low-power mode, is harmless. */
export function stayAwake(reason: string): () => void {
  const awake = activateKeepAwakeAsync(reason);
  awake.catch(() => undefined);
  return () => void awake.then(() => deactivateKeepAwake(reason)).catch(() => undefined);
}
