// Which of many stops a finger on the jump index is at.
import { clamp } from 'es-toolkit';

/** With the finger this far in from the edge, it moves one stop in `FINE_STEP` points. */
export const FINE_FROM = 70;
export const FINE_STEP = 18;

export interface Scrub {
  /** From 0 to the number of stops. Its whole part is the stop. */
  place: number;
  y: number;
}

/** `inward` is how far the finger has left the edge, and `track` the height that holds all stops. */
export function scrubbed(
  from: Scrub,
  y: number,
  inward: number,
  stops: number,
  track: number,
): Scrub {
  const step = Math.max(track / stops, inward > FINE_FROM ? FINE_STEP : 0);
  return { y, place: clamp(from.place + (y - from.y) / step, 0, stops) };
}

export const stopOf = ({ place }: Pick<Scrub, 'place'>, stops: number): number =>
  Math.min(Math.floor(place), stops - 1);
