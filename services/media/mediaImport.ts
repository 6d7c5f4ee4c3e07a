// Turns what the camera, the library, the recorder and the sketch pad produce into stored media.
import { extensionOf } from '@/catalog/export/fileNames';
import type { PhotoEdit } from '@/catalog/media/photoEdit';
import type { Media, MediaKind } from '@/catalog/types';
import { LIMITS } from '@/constants/limits';
import { newId } from '@/device/privacy/crypto';
import { files } from '@/device/files/files';
import { encodeJpeg, encodePhoto } from '@/device/pictures/images';
import type { EncodedImage, EncodedPhoto, JpegSpec, PhotoSpec } from '@/device/pictures/imageTypes';
import type { Take } from '@/device/sound/microphone';
import type { PickedFile } from '@/device/pictures/picker';
import type { Drawing } from '@/device/sketch/sketchTypes';
import { inspectVideo } from '@/device/video/videoFacts';
import { writeFile } from '@/device/files/writeFile';
import { Refusal, isStorageFull } from '@/utils/errors';
import { clockTime, nowIso } from '@/utils/time';

import { addingFiles, discardTemporary, type NameFile } from './mediaFiles';
import { removeVideoPosition } from './videoPosition';

export type NewMedia = Omit<Media, 'itemId'>;

const THUMBNAIL: JpegSpec = { longestSide: LIMITS.thumbnailSide, quality: 0.72 };
const PHOTO: PhotoSpec = {
  full: { longestSide: LIMITS.photoSide, quality: 0.88 },
  thumbnail: THUMBNAIL,
};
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
    marks: null,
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
    const isExplained = error instanceof Refusal || isStorageFull(error);
    throw isExplained ? error : new Refusal(message, { cause: error });
  };
}

export async function makeThumbnail(
  localUri: string,
  nameFile: NameFile,
  spec = THUMBNAIL,
): Promise<string> {
  return adoptThumbnail(await encodeJpeg(await files.uriOf('media', localUri), spec), nameFile);
}

function storePhoto({ full, thumbnail }: EncodedPhoto) {
  return addingFiles(async (nameFile) => ({
    ...(await adoptEncoded(full, nameFile)),
    thumbUri: await adoptThumbnail(thumbnail, nameFile),
    mime: 'image/jpeg',
    width: full.width,
    height: full.height,
  })).finally(() => discardTemporary(thumbnail.uri));
}

export async function importPhoto(
  picked: Partial<PickedFile> & { uri: string },
  name: string,
): Promise<NewMedia> {
  const encoded = await encodePhoto(picked.uri, PHOTO).catch(
    unreadable(`${name} could not be read as a picture.`),
  );
  return record('photo', await storePhoto(encoded));
}

/** Keeps the id, so that a photo which is the cover stays the cover. */
export async function editedPhoto(photo: Media, edit: PhotoEdit): Promise<Media> {
  const encoded = await files
    .uriOf('media', photo.localUri)
    .then((uri) => encodePhoto(uri, PHOTO, edit))
    .catch(unreadable('The photo could not be changed: its file is missing or damaged.'));
  return { ...photo, ...(await storePhoto(encoded)) };
}

export async function importVideo(picked: PickedFile, name: string): Promise<NewMedia> {
  const facts = await inspectVideo(picked.uri, THUMBNAIL).catch(
    unreadable(`${name} could not be read as a video.`),
  );
  const discardPoster = () => facts.poster && discardTemporary(facts.poster.uri);
  const durationMs = Math.round(facts.durationMs ?? picked.durationMs ?? NaN);
  if (!(durationMs <= LIMITS.videoMs + VIDEO_TOLERANCE_MS)) {
    discardPoster();
    const length = isNaN(durationMs) ? 'of unknown length' : `${clockTime(durationMs)} long`;
    throw new Refusal(
      `${name} is ${length}. Videos can be up to ${LIMITS.videoMs / 60_000} minutes.`,
    );
  }
  return addingFiles(async (nameFile) => {
    const extension = extensionOf(picked.uri, extensionOf(picked.name ?? '', 'mp4'));
    const file = await adopt(picked.uri, nameFile(extension));
    if (!(await removeVideoPosition(file.localUri))) {
      throw new Refusal(
        `${name} may say where it was filmed, and that cannot be removed from this file. Save it as MP4, then add it again.`,
      );
    }
    return record('video', {
      ...file,
      thumbUri: facts.poster && (await adoptThumbnail(facts.poster, nameFile)),
      width: facts.poster?.width ?? null,
      height: facts.poster?.height ?? null,
      mime: picked.mime ?? 'video/mp4',
      durationMs,
    });
  }).finally(discardPoster);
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
    const thumbUri = await makeThumbnail(localUri, nameFile, { ...THUMBNAIL, isOpaque: true });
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
