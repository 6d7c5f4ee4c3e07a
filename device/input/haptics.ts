import { ImpactFeedbackStyle, impactAsync } from 'expo-haptics';
import { Platform } from 'react-native';

export function tick(): void {
  // Not every phone can vibrate, and nothing depends on it.
  if (Platform.OS !== 'web') impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
}
