import { blobAt } from '../files/blobs.web';
import { copyText } from './clipboard';
import { files } from '../files/files';
import { shareExport } from './sharing.web';

async function fileOf(name: string): Promise<File> {
  const blob = await blobAt(await files.uriOf('exports', name));
  return new File([blob], name, { type: 'image/jpeg' });
}

/** Most desktop browsers have no share sheet. There the photo is downloaded and the text copied. */
export async function shareFigure(
  text: string,
  photo: string | null,
  onCopied: () => void,
): Promise<void> {
  const content = { text, ...(photo && { files: [await fileOf(photo)] }) };
  if (navigator.canShare?.(content)) {
    return navigator.share(content).catch((error: DOMException) => {
      if (error.name !== 'AbortError') throw error;
    });
  }
  await copyText(text);
  onCopied();
  if (photo) await shareExport(photo);
}
