// What is drawn on a photo to point at a flaw. The photo's own pixels are never touched.
import { escape } from 'es-toolkit';

import type { Marks, Media } from '../types';
import type { Point } from './cropFrame';
import { turnedSize, type PhotoEdit, type Size } from './photoEdit';
import { pathOf, scaled, withPointsMoved } from './strokes';

/** One version of a photo: how it was made from the original, and the size that came out. */
export interface PhotoVersion {
  edit: PhotoEdit;
  size: Size;
}

/** The width of a drawing's own grid. Paths are written to a tenth of one step. */
const GRID = 1000;

function turnedBy(point: Point, quarterTurns: number): Point {
  return quarterTurns % 4 ? turnedBy({ x: 1 - point.y, y: point.x }, quarterTurns - 1) : point;
}

/** As shares of the original's width and height. */
function onOriginal({ x, y }: Point, { edit: { crop, quarterTurns }, size }: PhotoVersion): Point {
  const uncropped = {
    x: crop.left + x * (crop.right - crop.left),
    y: crop.top + ((y * size.width) / size.height) * (crop.bottom - crop.top),
  };
  return turnedBy(uncropped, 4 - quarterTurns);
}

function onVersion(point: Point, { edit: { crop, quarterTurns }, size }: PhotoVersion): Point {
  const { x, y } = turnedBy(point, quarterTurns);
  return {
    x: (x - crop.left) / (crop.right - crop.left),
    y: (((y - crop.top) / (crop.bottom - crop.top)) * size.height) / size.width,
  };
}

/** A mark that a crop cuts off stays outside the picture, and returns if the crop is widened. */
export function movedMarks(marks: Marks, from: PhotoVersion, to: PhotoVersion): Marks {
  const move = (point: Point) => onVersion(onOriginal(point, from), to);
  return { ...marks, strokes: marks.strokes.map((stroke) => withPointsMoved(stroke, move)) };
}

/** Another version of a photo, given the marks of the present one. Each comes with its edit. */
export function withMarksOf(photo: Media, from: PhotoEdit, version: Media, to: PhotoEdit): Media {
  const { marks, width, height } = photo;
  if (!marks || !width || !height) return { ...version, marks };
  // Only an original can lack its size: it may have been restored without one.
  const uncropped = {
    width: Math.round(width / (from.crop.right - from.crop.left)),
    height: Math.round(height / (from.crop.bottom - from.crop.top)),
  };
  const size =
    version.width && version.height
      ? { width: version.width, height: version.height }
      : turnedSize(uncropped, from.quarterTurns);
  const moved = movedMarks(marks, { edit: from, size: { width, height } }, { edit: to, size });
  return { ...version, ...size, marks: moved };
}

/** A clear picture of the photo's shape with its marks on it, or nothing if none are shown. */
export function marksSvg({
  marks,
  width,
  height,
}: Pick<Media, 'marks' | 'width' | 'height'>): string | null {
  if (!marks?.strokes.length || marks.isHidden || !width || !height) return null;
  const paths = marks.strokes
    .map((stroke) => scaled(stroke, GRID))
    .map(
      (one) =>
        `<path d="${pathOf(one)}" stroke="${escape(one.color)}" stroke-width="${one.width}"/>`,
    );
  const down = Math.round((GRID * height) / width);
  const frame = `width="${GRID}" height="${down}" viewBox="0 0 ${GRID} ${down}"`;
  const pen = 'fill="none" stroke-linecap="round" stroke-linejoin="round"';
  return `<svg xmlns="http://www.w3.org/2000/svg" ${frame}><g ${pen}>${paths.join('')}</g></svg>`;
}

/** The same as an image's address. Android reads such an address only in base64. */
export function marksUri(photo: Pick<Media, 'marks' | 'width' | 'height'>): string | null {
  const svg = marksSvg(photo);
  return svg && `data:image/svg+xml;base64,${btoa(svg)}`;
}
