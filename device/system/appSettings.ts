import { openSettings } from 'expo-linking';

export function openAppSettings(): Promise<void> {
  return openSettings();
}
