// The browser's encoder. It runs in a worker, and decodes a picture once for all its sizes.
import { fitted, pixelsOf, turnedSize, type PhotoEdit, type Size } from '@/catalog/media/photoEdit';

import type { JpegSpec } from './imageTypes';

export interface EncodingRequest {
  source: Blob | ImageBitmap;
  specs: JpegSpec[];
  edit: PhotoEdit;
}

export type EncodingAnswer = { images: (Size & { blob: Blob })[] } | { error: unknown };

async function encode(bitmap: ImageBitmap, { quarterTurns, crop }: PhotoEdit, spec: JpegSpec) {
  const whole = turnedSize(bitmap, quarterTurns);
  const part = pixelsOf(crop, whole);
  const side = Math.min(spec.longestSide, Math.max(part.width, part.height));
  const scaled = fitted(part, { width: side, height: side });
  const width = Math.max(1, Math.round(scaled.width));
  const height = Math.max(1, Math.round(scaled.height));
  const canvas = new OffscreenCanvas(width, height);
  // The hint keeps the pixels off the GPU, from which the encoder would only fetch them back.
  const context = canvas.getContext('2d', { alpha: false, willReadFrequently: true });
  if (!context) throw new Error('The browser has no canvas to draw on.');
  context.fillStyle = 'white';
  context.fillRect(0, 0, width, height);
  context.imageSmoothingQuality = 'medium';
  context.scale(width / part.width, height / part.height);
  context.translate(whole.width / 2 - part.originX, whole.height / 2 - part.originY);
  context.rotate((quarterTurns * Math.PI) / 2);
  context.drawImage(bitmap, -bitmap.width / 2, -bitmap.height / 2);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg', quality: spec.quality });
  // Frees the pixels without waiting for the garbage collector.
  canvas.width = 0;
  return { blob, width, height };
}

async function answer({ source, specs, edit }: EncodingRequest): Promise<EncodingAnswer> {
  const bitmap = source instanceof Blob ? await createImageBitmap(source) : source;
  try {
    return { images: await Promise.all(specs.map((spec) => encode(bitmap, edit, spec))) };
  } finally {
    bitmap.close();
  }
}

self.onmessage = ({ data }: MessageEvent<EncodingRequest>) =>
  void answer(data).then(
    (answered) => self.postMessage(answered),
    (error: unknown) => self.postMessage({ error }),
  );
