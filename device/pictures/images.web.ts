// The manipulator's web build encodes a full-size PNG on the way, which blocks typing.
import { clamp, limitAsync, once, range } from 'es-toolkit';

import { UNEDITED, type PhotoEdit } from '@/catalog/media/photoEdit';
import { Refusal } from '@/utils/errors';

import { blobAt } from '../files/blobs.web';
import type { EncodedImage, EncodedPhoto, JpegSpec, PhotoSpec } from './imageTypes';
import type { EncodingAnswer, EncodingRequest } from './imageWorker';

/** Each holds about 100 MB while it works on a 12-megapixel photo. */
export const PHOTOS_AT_ONCE = clamp(navigator.hardwareConcurrency - 1, 1, 3);

/** Returns the way to ask it. A worker whose script did not load refuses every request. */
function startWorker(): (request: EncodingRequest) => Promise<EncodingAnswer> {
  const worker = new Worker(new URL('./imageWorker', window.location.href));
  let failure: EncodingAnswer | undefined;
  let deliver: ((answer: EncodingAnswer) => void) | undefined;
  worker.onmessage = ({ data }: MessageEvent<EncodingAnswer>) => deliver?.(data);
  worker.onerror = () => {
    failure = { error: new Refusal('Pictures cannot be added until the page is reloaded.') };
    deliver?.(failure);
  };
  return (request) =>
    new Promise((resolve) => {
      deliver = resolve;
      if (failure) resolve(failure);
      else worker.postMessage(request);
    });
}

/** Call it soon after launch: their script cannot be fetched once the browser has gone offline. */
export const idleImageWorkers = once(() => range(PHOTOS_AT_ONCE).map(startWorker));

const ask = limitAsync(async (request: EncodingRequest) => {
  const idle = idleImageWorkers();
  const askWorker = idle.pop()!;
  const answer = await askWorker(request).finally(() => idle.push(askWorker));
  if ('error' in answer) throw answer.error;
  return answer.images.map(({ blob, ...size }) => ({ ...size, uri: URL.createObjectURL(blob) }));
}, PHOTOS_AT_ONCE);

export async function encodeJpeg(
  picture: string | HTMLVideoElement,
  spec: JpegSpec,
): Promise<EncodedImage> {
  const source = await (typeof picture === 'string' ? blobAt(picture) : createImageBitmap(picture));
  const [image] = await ask({ source, specs: [spec], edit: UNEDITED });
  return image!;
}

export async function encodePhoto(
  uri: string,
  spec: PhotoSpec,
  edit: PhotoEdit = UNEDITED,
): Promise<EncodedPhoto> {
  const specs = [spec.full, spec.thumbnail];
  const [full, thumbnail] = await ask({ source: await blobAt(uri), specs, edit });
  return { full: full!, thumbnail: thumbnail! };
}
