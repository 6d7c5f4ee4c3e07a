import type { Size } from './photoEdit';

/** A decoded picture: four bytes for each pixel, row by row. */
export interface Pixels extends Size {
  rgba: Uint8Array | Uint8ClampedArray;
}
