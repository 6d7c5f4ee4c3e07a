import { untilUnlocked } from './useAppLock';

export async function shareWhenUnlocked(share: () => Promise<void>): Promise<void> {
  await untilUnlocked();
  await share();
}
