import { setStringAsync } from 'expo-clipboard';
import Constants from 'expo-constants';

export const appName = Constants.expoConfig?.name ?? '';
export const appVersion = Constants.expoConfig?.version ?? '';

export async function copyText(text: string): Promise<void> {
  await setStringAsync(text);
}
