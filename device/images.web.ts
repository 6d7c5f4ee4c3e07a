// The manipulator's web build encodes a full-size PNG on the way, which blocks typing.
import type { EncodedImage, JpegSpec } from './imageTypes';

export async function encodeJpeg(
  source: string | HTMLVideoElement,
  { longestSide, quality }: JpegSpec,
  quarterTurns = 0,
): Promise<EncodedImage> {
  const bitmap = await createImageBitmap(
    typeof source === 'string' ? await (await fetch(source)).blob() : source,
  );
  try {
    const scale = Math.min(1, longestSide / Math.max(bitmap.width, bitmap.height));
    const scaled = (side: number) => Math.max(1, Math.round(side * scale));
    const [across, down] = [scaled(bitmap.width), scaled(bitmap.height)];
    const [width, height] = quarterTurns % 2 ? [down, across] : [across, down];
    const canvas = new OffscreenCanvas(width, height);
    const context = canvas.getContext('2d', { alpha: false });
    if (!context) throw new Error('The browser has no canvas to draw on.');
    context.fillStyle = 'white';
    context.fillRect(0, 0, width, height);
    context.imageSmoothingQuality = 'medium';
    context.translate(width / 2, height / 2);
    context.rotate((quarterTurns * Math.PI) / 2);
    context.drawImage(bitmap, -across / 2, -down / 2, across, down);
    const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality });
    return { uri: URL.createObjectURL(blob), width, height };
  } finally {
    bitmap.close();
  }
}
