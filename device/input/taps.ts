import type { GestureResponderEvent } from 'react-native';

export interface Tap {
  x: number;
  y: number;
  /** When it happened, which a busy app may hear of much later. */
  atMs: number;
  /** The system itself says that it is not the second of a pair. */
  standsAlone?: boolean;
}

/** Null for a press that came from a screen reader or a keyboard. */
export function tapOf(press: GestureResponderEvent | undefined): Tap | null {
  const { pageX, pageY = 0, timestamp = 0 } = press?.nativeEvent ?? {};
  return pageX === undefined ? null : { x: pageX, y: pageY, atMs: timestamp };
}
