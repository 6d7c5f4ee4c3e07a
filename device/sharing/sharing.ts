// Hands a file in the exports folder to the collector.
import { Directory, File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { Cancelled, Refusal, messageOf } from '@/utils/errors';

import { files } from '../files/files';

const TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  xlsx: {
    mimeType: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    UTI: 'org.openxmlformats.spreadsheetml.sheet',
  },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export type ExportType = keyof typeof TYPES;

/** The files whose share sheet is open. */
const offered = new Set<string>();

/** Opens a share sheet for a file, which the lock can then withdraw. */
export async function offerExport(
  name: string,
  openSheet: (uri: string) => Promise<unknown>,
): Promise<void> {
  offered.add(name);
  try {
    await openSheet(await files.uriOf('exports', name));
    if (!offered.has(name)) {
      throw new Refusal('The app locked while the share sheet was open. Share the file again.');
    }
  } finally {
    offered.delete(name);
  }
}

/** Resolves whether or not the collector went through with sharing. */
export function shareExport(name: string, type: ExportType): Promise<void> {
  return offerExport(name, (uri) => shareAsync(uri, { ...TYPES[type], dialogTitle: name }));
}

/** iOS keeps its sheet above the lock. On Android the file is by then with the receiving app. */
export async function withdrawOffers(): Promise<void> {
  if (Platform.OS !== 'ios') return;
  const names = [...offered];
  offered.clear();
  await Promise.all(names.map((name) => files.remove('exports', name)));
}

/** Unlike sharing, it resolves only once the file is there. Null where no folder can be chosen. */
export const saveExportToFolder: ((name: string) => Promise<void>) | null = async (name) => {
  const folder = await Directory.pickDirectoryAsync().catch((error: unknown) => {
    throw /cancelled/.test(messageOf(error)) ? new Cancelled() : error;
  });
  await new File(await files.uriOf('exports', name)).copy(folder);
};
