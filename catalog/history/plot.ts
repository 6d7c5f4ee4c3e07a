// Where the points of a value line go.
import type { ValuePoint } from './valuePoints';

export interface Spot {
  x: number;
  y: number;
}

/** Points closer together than this cannot be told apart, so only the last of them is drawn. */
const NARROWEST_STEP = 5;

/** Time runs to the right, and the highest value is at the top. */
export function plotted(points: ValuePoint[], width: number, height: number): Spot[] {
  const times = points.map(({ day }) => Date.parse(day));
  const [start, span] = [times[0]!, times.at(-1)! - times[0]!];
  let [lowest, highest] = [Infinity, -Infinity];
  for (const { value } of points)
    [lowest, highest] = [Math.min(lowest, value), Math.max(highest, value)];
  const spots = points.map(({ value }, at) => ({
    x: ((times[at]! - start) / span) * width,
    y: highest === lowest ? height / 2 : ((highest - value) / (highest - lowest)) * height,
  }));
  if (spots.length <= width / NARROWEST_STEP) return spots;
  const stepOf = (spot?: Spot) => spot && Math.floor(spot.x / NARROWEST_STEP);
  return spots.filter((spot, at) => !at || stepOf(spot) !== stepOf(spots[at + 1]));
}
