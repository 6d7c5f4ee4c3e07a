import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import type { VideoThumbnail } from 'expo-video';

import type { EncodedImage, JpegSpec } from './imageTypes';

/** Writes fresh, upright pixels, so no orientation or GPS tag survives. */
export async function encodeJpeg(
  source: string | VideoThumbnail,
  { longestSide, quality }: JpegSpec,
  quarterTurns = 0,
): Promise<EncodedImage> {
  const context = ImageManipulator.manipulate(source, {
    maxWidth: longestSide,
    maxHeight: longestSide,
  });
  try {
    if (quarterTurns) context.rotate(quarterTurns * 90);
    const image = await context.renderAsync();
    try {
      return await image.saveAsync({ format: SaveFormat.JPEG, compress: quality });
    } finally {
      image.release();
    }
  } finally {
    context.release();
  }
}
