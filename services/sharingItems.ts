import { exportFileName } from '@/catalog/fileNames';
import { sharedLine } from '@/catalog/itemPage';
import { firstMediaId } from '@/catalog/items';
import type { FieldDef } from '@/catalog/types';
import { files } from '@/device/files';
import { encodeJpeg } from '@/device/images';
import { deviceLocale } from '@/device/locale';
import { bytesOf } from '@/device/readFile';
import { shareFigure } from '@/device/shareFigure';
import { writeFile } from '@/device/writeFile';
import { Refusal } from '@/utils/errors';

import type { ItemWithMedia } from './items';
import { discardTemporary } from './mediaFiles';

const SHARED_PHOTO = { longestSide: 2_048, quality: 0.88 };

/** Encoded afresh: a photo restored from somebody's own backup may still carry its position. */
async function exportPhoto(localUri: string, name: string): Promise<void> {
  if (!(await files.hasMedia(localUri))) throw new Refusal('The photo’s file is missing.');
  const { uri } = await encodeJpeg(await files.uriOf('media', localUri), SHARED_PHOTO);
  const jpeg = await bytesOf(uri).finally(() => discardTemporary(uri));
  await writeFile('exports', name, (write) => write(jpeg));
}

interface Sharing {
  /** Asked just before the sheet opens, which the system draws above the lock. */
  isWanted(): boolean;
  onCopied(): void;
}

/** Sends the first photo, if there is one, and a line of text. */
export async function shareItem(
  { item: { values }, media }: ItemWithMedia,
  fields: FieldDef[],
  { isWanted, onCopied }: Sharing,
): Promise<void> {
  const text = sharedLine(values, fields, deviceLocale());
  const photo = media[firstMediaId('photo', values, fields) ?? ''];
  const name = exportFileName(text, 'photo', 'jpeg');
  if (photo) await exportPhoto(photo.localUri, name);
  if (isWanted()) await shareFigure(text, photo ? name : null, onCopied);
}
