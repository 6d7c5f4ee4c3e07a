// Lines drawn with a finger, on the sketch pad or on a photo.
import type { MarkStroke } from '../types';
import type { Size } from './photoEdit';

/** A drawing that is not yet kept. Its strokes are measured in points of the paper. */
export interface SketchInProgress extends Size {
  strokes: MarkStroke[];
}
