export interface JpegSpec {
  longestSide: number;
  quality: number;
}

/** A temporary file. */
export interface EncodedImage {
  uri: string;
  width: number;
  height: number;
}

export interface VideoFacts {
  durationMs: number | null;
  poster: EncodedImage | null;
}
