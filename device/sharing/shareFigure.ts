import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import { copyText } from './clipboard';
import { offerExport } from './sharing';

/** `photo` is a JPEG in the exports folder. `onCopied` is for when the text cannot go with it. */
export async function shareFigure(
  text: string,
  photo: string | null,
  onCopied: () => void,
): Promise<void> {
  if (!photo) return void (await Share.share({ message: text }));
  if (Platform.OS === 'ios')
    return offerExport(photo, (url) => Share.share({ message: text, url }));
  // On Android, Share sends only text and expo-sharing only a file.
  await copyText(text);
  onCopied();
  await offerExport(photo, (uri) => shareAsync(uri, { mimeType: 'image/jpeg', dialogTitle: text }));
}
