// The system's document picker. Read its files with `files.openReader`, then `discardTemporary`.
import { getDocumentAsync } from 'expo-document-picker';
import { Platform } from 'react-native';

export interface PickedDocument {
  uri: string;
  name: string;
}

let isPicking = false;

async function pick(multiple: boolean): Promise<PickedDocument[]> {
  // A double tap asks twice, and phones reject the second request.
  if (isPicking) return [];
  isPicking = Platform.OS !== 'web';
  // Any type: mail and cloud apps label the same file in many ways. No copy: Android makes it on
  // the main thread, in a folder that Expo Go does not let the app read.
  const { assets } = await getDocumentAsync({
    multiple,
    copyToCacheDirectory: false,
    base64: false,
  }).finally(() => (isPicking = false));
  return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
}

/** Empty when the collector cancels. */
export const pickDocuments = (): Promise<PickedDocument[]> => pick(true);

export const pickDocument = async (): Promise<PickedDocument | undefined> => (await pick(false))[0];
