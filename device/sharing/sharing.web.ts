import { files } from '../files/files';

export async function shareExport(name: string): Promise<void> {
  const link = document.createElement('a');
  link.href = await files.uriOf('exports', name);
  link.download = name;
  link.click();
}

/** A download leaves no sheet open. */
export function withdrawOffers(): Promise<void> {
  return Promise.resolve();
}

export const saveExportToFolder = null;
