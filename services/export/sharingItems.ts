import { exportFileName } from '@/catalog/export/fileNames';
import { sharedLine } from '@/catalog/item/itemPage';
import { firstMediaId } from '@/catalog/item/items';
import type { FieldDef } from '@/catalog/types';
import { files } from '@/device/files/files';
import { encodeJpeg } from '@/device/pictures/images';
import { deviceLocale } from '@/device/system/locale';
import { bytesOf } from '@/device/files/readFile';
import { shareFigure } from '@/device/sharing/shareFigure';
import { writeFile } from '@/device/files/writeFile';
import { Refusal } from '@/utils/errors';

import type { ItemWithMedia } from '../items';
import { discardTemporary } from '../media/mediaFiles';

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
