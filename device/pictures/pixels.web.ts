import type { Size } from '@/catalog/media/photoEdit';
import type { Pixels } from '@/catalog/media/pixels';

import { blobAt } from '../files/blobs.web';
import { SMALL_SIDE } from './imageTypes';

export function drawSmall(source: CanvasImageSource, size: Size): Pixels {
  const scale = Math.min(1, SMALL_SIDE / Math.max(size.width, size.height));
  const [width, height] = [Math.round(size.width * scale), Math.round(size.height * scale)];
  const context = new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('The browser has no canvas to draw on.');
  context.drawImage(source, 0, 0, width, height);
  return { width, height, rgba: context.getImageData(0, 0, width, height).data };
}

export async function decodeSmall(uri: string): Promise<Pixels> {
  const bitmap = await createImageBitmap(await blobAt(uri));
  try {
    return drawSmall(bitmap, bitmap);
  } finally {
    bitmap.close();
  }
}
