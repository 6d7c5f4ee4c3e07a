// Takes the place where a video was filmed out of its stored file, without touching a frame.
import { findMp4Metadata, isMp4 } from '@/catalog/media/mp4Metadata';
import type { Span, VideoMetadata } from '@/catalog/media/videoMetadata';
import { findWebmMetadata, isWebm } from '@/catalog/media/webmMetadata';
import { files } from '@/device/files/files';
import type { FileReader, Patch } from '@/device/files/fileTypes';
import { inBlocks } from '@/device/files/readFile';

const SLICE_BYTES = 1024 * 1024;

function* zeroing({ start, end }: Span): Iterable<Patch> {
  for (let offset = start; offset < end; offset += SLICE_BYTES)
    yield { offset, bytes: new Uint8Array(Math.min(SLICE_BYTES, end - offset)) };
}

/** In this order a second run finds whatever a kill left, since padding is itself emptied. */
function* erasing({ readings, padding }: VideoMetadata): Iterable<Patch> {
  for (const span of readings) yield* zeroing(span);
  for (const { start, end, header } of padding) {
    yield { offset: start, bytes: header };
    yield* zeroing({ start: start + header.length, end });
  }
}

async function findMetadata(file: FileReader): Promise<VideoMetadata> {
  const read = inBlocks(file);
  const start = await read(0, 8);
  if (isMp4(start)) return findMp4Metadata(read, file.size);
  if (isWebm(start)) return findWebmMetadata(read, file.size);
  return { readings: [], padding: [], isComplete: false };
}

/**
 * `name` is a file in the media folder. Resolves with false if a position may be left in it: it is
 * of another format, or misstates where its readings are.
 */
export async function removeVideoPosition(name: string): Promise<boolean> {
  const file = await files.openMedia(name);
  if (!file) throw new Error('The video was not stored.');
  const found = await findMetadata(file).finally(() => file.close());
  if (found.readings.length || found.padding.length) await files.patchMedia(name, erasing(found));
  return found.isComplete;
}
