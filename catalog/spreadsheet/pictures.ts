// Cells that name picture files, and the picked files that they mean.
import { fold } from '../finding/folding';

const PICTURE = /\.(?:jpe?g|png|hei[cf]|webp|gif|avif|bmp|tiff?)$/i;
const DEEPEST_PATH = 8;
const STORED_NAME = /^[\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}\.\w{1,5}$/;

export const isWebAddress = (text: string): boolean => /^(?:https?:\/\/|www\.)/i.test(text);

export const isPictureName = (name: string): boolean => PICTURE.test(name) && !isWebAddress(name);

/** A name that this app gave a file. Without the file it tells the collector nothing. */
export const isStoredName = (name: string): boolean => STORED_NAME.test(name);

export function fileNamesIn(text: string): string[] {
  return text
    .replace(/(\.[a-z]{3,4}) ?,/gi, '$1;')
    .split(/[;|\n]/)
    .map((name) => name.trim())
    .filter(Boolean);
}

/** From the most exact: the path, its shorter endings, and then each without its extension. */
function spellingsOf(path: string): string[] {
  const parts = fold(path).split(/[\\/]/).slice(-DEEPEST_PATH);
  const endings = parts.map((_, from) => parts.slice(from).join('/'));
  return [...new Set([...endings, ...endings.map((ending) => ending.replace(PICTURE, ''))])];
}

/** Finds a file whatever its case and folder. A name that fits two files finds neither. */
export function pictureFinder<F extends { name: string }>(
  picked: F[],
): (name: string) => F | undefined {
  const bySpelling = new Map<string, F | null>();
  for (const file of picked) {
    for (const spelling of spellingsOf(file.name)) {
      bySpelling.set(spelling, bySpelling.has(spelling) ? null : file);
    }
  }
  return (name) => {
    if (!picked.length || isWebAddress(name)) return undefined;
    const spelling = spellingsOf(name).find((candidate) => bySpelling.has(candidate));
    return bySpelling.get(spelling ?? '') ?? undefined;
  };
}
