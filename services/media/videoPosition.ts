// Takes the place where a video was filmed out of its stored file, without touching a frame.
import { findVideoMetadata, type Span, type VideoMetadata } from '@/catalog/media/videoMetadata';
import { files } from '@/device/files/files';
import type { Patch } from '@/device/files/fileTypes';

const PADDING_TYPE = new TextEncoder().encode('free');
const SLICE_BYTES = 1024 * 1024;

function* zeroing({ start, end }: Span): Iterable<Patch> {
  for (let offset = start; offset < end; offset += SLICE_BYTES)
    yield { offset, bytes: new Uint8Array(Math.min(SLICE_BYTES, end - offset)) };
}

function* erasing({ boxes, samples }: VideoMetadata): Iterable<Patch> {
  for (const span of samples) yield* zeroing(span);
  for (const { start, body, end } of boxes) {
    // Emptied before it is renamed, so that a second run finds whatever a kill left.
    yield* zeroing({ start: body, end });
    yield { offset: start + 4, bytes: PADDING_TYPE };
  }
}

/** `name` is a file in the media folder. If this fails, the file must not be kept. */
export async function removeVideoPosition(name: string): Promise<void> {
  const reader = await files.openMedia(name);
  if (!reader) throw new Error('The video was not stored.');
  const found = await findVideoMetadata(reader.read, reader.size).finally(() => reader.close());
  if (found.boxes.length) await files.patchMedia(name, erasing(found));
}
