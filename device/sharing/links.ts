import { openURL } from 'expo-linking';

import { Refusal } from '@/utils/errors';

/** Not canOpenURL, which rejects schemes that the app has not declared. */
export async function openLink(url: string): Promise<void> {
  await openURL(url).catch(() => {
    throw new Refusal('No app on this device can open it.');
  });
}
