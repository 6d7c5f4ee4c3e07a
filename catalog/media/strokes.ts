// Lines drawn with a finger, on the sketch pad or on a photo.
import { chunk, round } from 'es-toolkit';

import type { MarkStroke } from '../types';
import type { Point } from './cropFrame';
import type { Size } from './photoEdit';

export type Stroke = MarkStroke;

/** A drawing that is not yet kept. Its strokes are measured in points of the paper. */
export interface SketchInProgress extends Size {
  strokes: Stroke[];
}

/** A fraction of a photo's width is then exact to far less than a pixel. */
const DECIMALS = 5;

export const pointsOf = ({ points }: Pick<Stroke, 'points'>): Point[] =>
  chunk(points, 2).map(([x = 0, y = 0]) => ({ x, y }));

export function withPointsMoved(stroke: Stroke, move: (point: Point) => Point): Stroke {
  const [from, to] = [move({ x: 0, y: 0 }), move({ x: stroke.width, y: 0 })];
  return {
    color: stroke.color,
    width: round(Math.hypot(to.x - from.x, to.y - from.y), DECIMALS),
    points: pointsOf(stroke)
      .map(move)
      .flatMap(({ x, y }) => [round(x, DECIMALS), round(y, DECIMALS)]),
  };
}

export const scaled = (stroke: Stroke, by: number): Stroke =>
  withPointsMoved(stroke, ({ x, y }) => ({ x: x * by, y: y * by }));

/** SVG path data. It bends through the middle of each move, which hides the corners between them. */
export function pathOf({ points }: Pick<Stroke, 'points'>): string {
  const written = (x = 0, y = 0) => `${x.toFixed(1)} ${y.toFixed(1)}`;
  let path = `M${written(points[0], points[1])}`;
  for (let at = 0; at + 3 < points.length; at += 2) {
    const [x, y] = [points[at]!, points[at + 1]!];
    path += `Q${written(x, y)} ${written((x + points[at + 2]!) / 2, (y + points[at + 3]!) / 2)}`;
  }
  // The short tail makes a tap leave a dot.
  return `${path}L${written(points.at(-2), points.at(-1))}l0.1 0`;
}

type Segment = [from: Point, to: Point];

function segmentsOf(stroke: Stroke): Segment[] {
  const points = pointsOf(stroke);
  return points.map((point, at) => [points[at - 1] ?? point, point]);
}

function distanceTo([from, to]: Segment, { x, y }: Point): number {
  const [dx, dy] = [to.x - from.x, to.y - from.y];
  const along = ((x - from.x) * dx + (y - from.y) * dy) / (dx * dx + dy * dy) || 0;
  const share = Math.min(1, Math.max(0, along));
  return Math.hypot(from.x + share * dx - x, from.y + share * dy - y);
}

function straddles([from, to]: Segment, [one, other]: Segment): boolean {
  const side = ({ x, y }: Point) => (to.x - from.x) * (y - from.y) - (to.y - from.y) * (x - from.x);
  return side(one) * side(other) < 0;
}

/** Whether any ink of one lies on the other's. */
export function touches(one: Stroke, other: Stroke): boolean {
  const reach = (one.width + other.width) / 2;
  const others = segmentsOf(other);
  return segmentsOf(one).some((a) =>
    others.some(
      (b) =>
        distanceTo(a, b[1]) <= reach ||
        distanceTo(b, a[1]) <= reach ||
        (straddles(a, b) && straddles(b, a)),
    ),
  );
}
