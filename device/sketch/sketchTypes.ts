import type { Ref } from 'react';

export interface Stroke {
  /** SVG path data. */
  path: string;
  color: string;
  width: number;
}

export interface Drawing {
  png: Uint8Array;
  width: number;
  height: number;
}

export interface SketchCanvasHandle {
  toDrawing(width: number, height: number): Drawing;
}

export interface SketchCanvasProps {
  strokes: Stroke[];
  handle: Ref<SketchCanvasHandle>;
}
