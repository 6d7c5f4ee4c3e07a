// How the crop frame follows a finger. Distances are in the units of the picture's shown size.
import { clamp } from 'es-toolkit';

import type { Crop, Size } from './photoEdit';

export interface Point {
  x: number;
  y: number;
}

/** Which edge is held on each axis: the first (-1), the last (1) or neither. With none, all move. */
export interface Grip {
  x: -1 | 0 | 1;
  y: -1 | 0 | 1;
}

/** The frame's extent along one side of the picture, whose length is `room`. */
interface Span {
  start: number;
  end: number;
  room: number;
}

/** Of the picture's shorter side: any smaller, and the frame's corners could not be told apart. */
const SMALLEST_SHARE = 0.15;

const lengthOf = ({ start, end }: Span) => end - start;

function spansOf({ left, top, right, bottom }: Crop, { width, height }: Size): [Span, Span] {
  return [
    { start: left * width, end: right * width, room: width },
    { start: top * height, end: bottom * height, room: height },
  ];
}

function cropOf(across: Span, down: Span): Crop {
  const share = (place: number, { room }: Span) => clamp(place / room, 0, 1);
  return {
    left: share(across.start, across),
    top: share(down.start, down),
    right: share(across.end, across),
    bottom: share(down.end, down),
  };
}

function placed({ room }: Span, wantedStart: number, length: number): Span {
  const start = clamp(wantedStart, 0, Math.max(0, room - length));
  return { start, end: start + length, room };
}

/** The edge opposite the held one stays. With neither held, the middle stays while it can. */
function resized(span: Span, held: number, length: number): Span {
  return placed(span, span.start + ((lengthOf(span) - length) * (1 - held)) / 2, length);
}

function longest({ start, end, room }: Span, held: number): number {
  if (!held) return room;
  return held < 0 ? end : room - start;
}

/** Inside a small frame the edges give way, so that it can still be moved. */
export function gripAt(point: Point, crop: Crop, size: Size, reach: number): Grip {
  const held = (place: number, span: Span) => {
    const inside = Math.min(reach, lengthOf(span) / 4);
    if (place < span.start + inside) return -1;
    return place > span.end - inside ? 1 : 0;
  };
  const [across, down] = spansOf(crop, size);
  return { x: held(point.x, across), y: held(point.y, down) };
}

export function dragged(crop: Crop, grip: Grip, by: Point, size: Size, isSquare: boolean): Crop {
  const [across, down] = spansOf(crop, size);
  if (!grip.x && !grip.y) {
    return cropOf(
      placed(across, across.start + by.x, lengthOf(across)),
      placed(down, down.start + by.y, lengthOf(down)),
    );
  }
  const shortest = Math.min(size.width, size.height) * SMALLEST_SHARE;
  const limited = (wanted: number, most: number) => Math.min(Math.max(wanted, shortest), most);
  const [mostAcross, mostDown] = [longest(across, grip.x), longest(down, grip.y)];
  const growth = (grip.x * by.x + grip.y * by.y) / (Math.abs(grip.x) + Math.abs(grip.y));
  const side = limited(lengthOf(across) + growth, Math.min(mostAcross, mostDown));
  return cropOf(
    resized(
      across,
      grip.x,
      isSquare ? side : limited(lengthOf(across) + grip.x * by.x, mostAcross),
    ),
    resized(down, grip.y, isSquare ? side : limited(lengthOf(down) + grip.y * by.y, mostDown)),
  );
}

/** The largest square in the middle of the frame. */
export function squared(crop: Crop, size: Size): Crop {
  const [across, down] = spansOf(crop, size);
  const side = Math.min(lengthOf(across), lengthOf(down));
  return cropOf(resized(across, 0, side), resized(down, 0, side));
}
