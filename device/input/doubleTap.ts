// The second half of a double tap lands on whatever has taken the first control's place.
import type { GestureResponderEvent } from 'react-native';

import { tapOf, type Tap } from './taps';

/** From one lift of the finger to the next. Seeing a new control and choosing it takes longer. */
const PAIR_MS = 400;
/** Less than the way from the middle of a control to the middle of the next. */
const PAIR_REACH = 28;

let last: (Tap & { control: string }) | null = null;

/**
 * Notes a press, and says whether to ignore it: it came at once, on the same spot, and yet hit
 * another control. Quick taps on one control, or on different spots, all count.
 */
export function isStrayTap(press: GestureResponderEvent, control: string): boolean {
  const tap = tapOf(press);
  const isStray =
    tap !== null &&
    last !== null &&
    !tap.standsAlone &&
    control !== last.control &&
    Math.abs(tap.atMs - last.atMs) < PAIR_MS &&
    Math.hypot(tap.x - last.x, tap.y - last.y) < PAIR_REACH;
  if (!isStray) last = tap && { ...tap, control };
  return isStray;
}
