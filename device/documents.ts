// The system's document picker. Read its files with `files.openReader`, then `discardTemporary`.
import { getDocumentAsync } from 'expo-document-picker';

export interface PickedDocument {
  uri: string;
  name: string;
}

async function pick(multiple: boolean): Promise<PickedDocument[]> {
  // Any type: mail and cloud apps label the same file in many ways. No copy: Android makes it on
  // the main thread, in a folder that Expo Go does not let the app read.
  const { assets } = await getDocumentAsync({
    multiple,
    copyToCacheDirectory: false,
    base64: false,
  });
  return (assets ?? []).map(({ uri, name }) => ({ uri, name }));
}

/** Empty when the collector cancels. */
export const pickDocuments = (): Promise<PickedDocument[]> => pick(true);

export const pickDocument = async (): Promise<PickedDocument | undefined> => (await pick(false))[0];
