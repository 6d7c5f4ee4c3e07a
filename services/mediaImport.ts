// Turns what the camera, the library, the recorder and the sketch pad produce into stored media.
import { extensionOf } from '@/catalog/fileNames';
import type { Media, MediaKind } from '@/catalog/types';
import { LIMITS } from '@/constants/limits';
import { newId } from '@/device/crypto';
import { files } from '@/device/files';
import { encodeJpeg } from '@/device/images';
import type { EncodedImage, JpegSpec } from '@/device/imageTypes';
import type { Take } from '@/device/microphone';
import type { PickedFile } from '@/device/picker';
import type { Drawing } from '@/device/sketchTypes';
import { inspectVideo } from '@/device/videoFacts';
import { writeFile } from '@/device/writeFile';
import { Refusal, isStorageFull } from '@/utils/errors';
import { clockTime, nowIso } from '@/utils/time';

import { addingFiles, discardTemporary } from './mediaFiles';

export type NewMedia = Omit<Media, 'itemId'>;
type NameFile = (extension: string) => string;

const FULL_SIZE: JpegSpec = { longestSide: LIMITS.photoSide, quality: 0.88 };
const THUMBNAIL: JpegSpec = { longestSide: LIMITS.thumbnailSide, quality: 0.72 };
/** Cameras overshoot their limit by a few frames. */
const VIDEO_TOLERANCE_MS = 1_000;

function record(
  kind: MediaKind,
  facts: Pick<Media, 'localUri' | 'bytes' | 'mime'> & Partial<Media>,
): NewMedia {
  return {
    id: newId(),
    kind,
    thumbUri: null,
    width: null,
    height: null,
    durationMs: null,
    caption: null,
    createdAt: nowIso(),
    ...facts,
  };
}

async function adopt(uri: string, localUri: string) {
  return { localUri, bytes: await files.adopt(uri, localUri) };
}

/** Unlike a recording, it can be made again, so it is not left to take up a full disk. */
function adoptEncoded({ uri }: EncodedImage, nameFile: NameFile) {
  return adopt(uri, nameFile('jpg')).finally(() => discardTemporary(uri));
}

async function adoptThumbnail(image: EncodedImage, nameFile: NameFile): Promise<string> {
  return (await adoptEncoded(image, nameFile)).localUri;
}

function unreadable(message: string) {
  return (error: unknown): never => {
    throw isStorageFull(error) ? error : new Refusal(message, { cause: error });
  };
}

export async function makeThumbnail(localUri: string, nameFile: NameFile): Promise<string> {
  return adoptThumbnail(
    await encodeJpeg(await files.uriOf('media', localUri), THUMBNAIL),
    nameFile,
  );
}

function storePhoto(image: EncodedImage): Promise<NewMedia> {
  const { width, height } = image;
  return addingFiles(async (nameFile) => {
    const file = await adoptEncoded(image, nameFile);
    const thumbUri = await makeThumbnail(file.localUri, nameFile);
    return record('photo', { ...file, thumbUri, mime: 'image/jpeg', width, height });
  });
}

export async function importPhoto(picked: PickedFile, name: string): Promise<NewMedia> {
  const image = await encodeJpeg(picked.uri, FULL_SIZE).catch(
    unreadable(`${name} could not be read as a picture.`),
  );
  return storePhoto(image);
}

/** Keeps the id, so that a photo which is the cover stays the cover. */
export async function rotatePhoto(photo: Media): Promise<Media> {
  const turned = await storePhoto(
    await encodeJpeg(await files.uriOf('media', photo.localUri), FULL_SIZE, 1),
  );
  return { ...turned, id: photo.id, itemId: photo.itemId, createdAt: photo.createdAt };
}

export async function importVideo(picked: PickedFile, name: string): Promise<NewMedia> {
  const facts = await inspectVideo(picked.uri, THUMBNAIL).catch(
    unreadable(`${name} could not be read as a video.`),
  );
  const durationMs = Math.round(facts.durationMs ?? picked.durationMs ?? NaN);
  if (!(durationMs <= LIMITS.videoMs + VIDEO_TOLERANCE_MS)) {
    if (facts.poster) discardTemporary(facts.poster.uri);
    const length = isNaN(durationMs) ? 'of unknown length' : `${clockTime(durationMs)} long`;
    throw new Refusal(
      `${name} is ${length}. Videos can be up to ${LIMITS.videoMs / 60_000} minutes.`,
    );
  }
  return addingFiles(async (nameFile) =>
    record('video', {
      ...(await adopt(
        picked.uri,
        nameFile(extensionOf(picked.uri, extensionOf(picked.name ?? '', 'mp4'))),
      )),
      thumbUri: facts.poster && (await adoptThumbnail(facts.poster, nameFile)),
      width: facts.poster?.width ?? null,
      height: facts.poster?.height ?? null,
      mime: picked.mime ?? 'video/mp4',
      durationMs,
    }),
  );
}

export function importTake({ uri, extension, mime, durationMs }: Take): Promise<NewMedia> {
  return addingFiles(async (nameFile) => {
    const file = await adopt(uri, nameFile(extension));
    if (!file.bytes) throw new Refusal('Nothing was recorded. Try again.');
    return record('audio', { ...file, mime, durationMs: Math.round(durationMs) });
  });
}

export function importSketch({ png, width, height }: Drawing): Promise<NewMedia> {
  return addingFiles(async (nameFile) => {
    const localUri = nameFile('png');
    await writeFile('media', localUri, (write) => write(png));
    const thumbUri = await makeThumbnail(localUri, nameFile);
    return record('sketch', {
      localUri,
      thumbUri,
      mime: 'image/png',
      bytes: png.length,
      width,
      height,
    });
  });
}
