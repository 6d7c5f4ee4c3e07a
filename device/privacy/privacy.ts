import { Image } from 'expo-image';
import * as ScreenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

/** Android can hide the app switcher's picture only by blocking screenshots too. */
export async function hideFromAppSwitcher(hidden: boolean): Promise<void> {
  if (Platform.OS === 'ios') {
    await (hidden
      ? ScreenCapture.enableAppSwitcherProtectionAsync(1)
      : ScreenCapture.disableAppSwitcherProtectionAsync());
  } else if (Platform.OS === 'android') {
    // The library skips a repeated request, yet Android drops the flag when it recreates the window.
    await ScreenCapture.allowScreenCaptureAsync();
    if (hidden) await ScreenCapture.preventScreenCaptureAsync();
  }
}

export async function clearImageCaches(): Promise<void> {
  await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
}
