// Writes fresh, upright pixels, so no orientation or GPS tag survives.
import { ImageManipulator, SaveFormat, type SaveOptions } from 'expo-image-manipulator';

import { pixelsOf, type PhotoEdit } from '@/catalog/media/photoEdit';

import { files } from '../files/files';
import { explainedByFullDisk } from '../files/fullDisk';
import type { EncodedImage, EncodedPhoto, JpegSpec, PhotoSpec } from './imageTypes';
import { mayBeTransparent, onWhite } from './transparency';

/** A decoded 12-megapixel photo takes 48 MB. */
export const PHOTOS_AT_ONCE = 1;

/** An address, or a picture that a native module holds. */
type Source = Parameters<typeof ImageManipulator.manipulate>[0];

const asJpeg = ({ quality }: JpegSpec) => ({ format: SaveFormat.JPEG, compress: quality });

async function encode(
  source: Source,
  side: number,
  options: SaveOptions,
  edit?: PhotoEdit,
): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(source, { maxWidth: side, maxHeight: side });
  const held: { release(): void }[] = [context];
  const render = async () => {
    const image = await context.renderAsync();
    held.push(image);
    return image;
  };
  try {
    if (edit?.quarterTurns) context.rotate(edit.quarterTurns * 90);
    if (edit) context.crop(pixelsOf(edit.crop, await render()));
    return await (await render()).saveAsync(options);
  } catch (error) {
    throw explainedByFullDisk(error);
  } finally {
    held.forEach((object) => object.release());
  }
}

/** Clear pixels become white. */
export async function encodeJpeg(
  source: Source,
  spec: JpegSpec,
  edit?: PhotoEdit,
): Promise<EncodedImage> {
  const needsWhite =
    !spec.isOpaque && typeof source === 'string' && (await mayBeTransparent(source));
  if (!needsWhite) return encode(source, spec.longestSide, asJpeg(spec), edit);
  const png = await encode(source, spec.longestSide, { format: SaveFormat.PNG }, edit);
  try {
    return { ...png, uri: await onWhite(png.uri, spec.quality) };
  } finally {
    files.discardTemporary(png.uri);
  }
}

export async function encodePhoto(
  uri: string,
  spec: PhotoSpec,
  edit?: PhotoEdit,
): Promise<EncodedPhoto> {
  const full = await encodeJpeg(uri, spec.full, edit);
  try {
    return { full, thumbnail: await encodeJpeg(full.uri, { ...spec.thumbnail, isOpaque: true }) };
  } catch (error) {
    files.discardTemporary(full.uri);
    throw error;
  }
}
