import { shareAsync } from 'expo-sharing';

import { files } from './files';

const TYPES = {
  csv: { mimeType: 'text/csv', UTI: 'public.comma-separated-values-text' },
  pdf: { mimeType: 'application/pdf', UTI: 'com.adobe.pdf' },
  zip: { mimeType: 'application/zip', UTI: 'public.zip-archive' },
};

export type ExportType = keyof typeof TYPES;

/** Resolves whether or not the collector went through with sharing. */
export async function shareExport(name: string, type: ExportType): Promise<void> {
  await shareAsync(await files.uriOf('exports', name), { ...TYPES[type], dialogTitle: name });
}
