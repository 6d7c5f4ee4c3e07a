export interface JpegSpec {
  longestSide: number;
  quality: number;
  /** The source is known to have no clear pixels, so none need filling with white. */
  isOpaque?: boolean;
}

/** A temporary file. */
export interface EncodedImage {
  uri: string;
  width: number;
  height: number;
}

export interface PhotoSpec {
  full: JpegSpec;
  thumbnail: JpegSpec;
}

export type EncodedPhoto = Record<keyof PhotoSpec, EncodedImage>;

export interface VideoFacts {
  durationMs: number | null;
  poster: EncodedImage | null;
}

/** The longest side of a picture that is searched for a barcode. */
export const SMALL_SIDE = 1280;
