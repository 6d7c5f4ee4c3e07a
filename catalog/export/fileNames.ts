import { cleanText } from '@/utils/words';

/** Keeps letters, digits and a few harmless marks, well inside the 255 bytes that a name may take. */
export function exportFileName(title: string, date: string, extension: string): string {
  const safe = title.replace(/[^\p{L}\p{M}\p{N}()_-]+/gu, ' ');
  return `${cleanText(safe.slice(0, 60)) || 'Collection'} ${date}.${extension}`;
}

/** Only the extension of an outside name is ever used, and only when it is plain. */
export function extensionOf(name: string, fallback: string): string {
  return /\.([a-z\d]{1,5})$/i.exec(name)?.[1]?.toLowerCase() ?? fallback;
}
