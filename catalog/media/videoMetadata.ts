// Where a video can say where it was filmed. Makers hide that in many places, so everything that
// is not picture or sound goes, as a photo loses all of its EXIF.

export type ReadBytes = (offset: number, length: number) => Promise<Uint8Array>;

export interface Span {
  start: number;
  end: number;
}

/** A part of the file that becomes padding. No size changes, so every offset stays true. */
export interface Padding extends Span {
  /** Written at `start`, to make players pass over the rest, which is zeroed. */
  header: Uint8Array;
}

export interface VideoMetadata {
  /** The readings of timed tracks, which lie between the frames. They are zeroed. */
  readings: Span[];
  padding: Padding[];
  /** False where the file does not say truly where all of them are. */
  isComplete: boolean;
}

/** Unsigned, with the highest byte first. */
export const numberIn = (bytes: Uint8Array): number =>
  bytes.reduce((value, byte) => value * 256 + byte, 0);
