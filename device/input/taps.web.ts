import type { GestureResponderEvent } from 'react-native';

import type { Tap } from './taps';

export function tapOf(press: GestureResponderEvent): Tap | null {
  // A press is a click here, which counts the clicks in a row, or a key's event, which does not.
  const click = press.nativeEvent as unknown as PointerEvent | undefined;
  if (!click?.detail) return null;
  return {
    x: click.clientX,
    y: click.clientY,
    atMs: click.timeStamp,
    standsAlone: click.pointerType !== 'touch' && click.detail === 1,
  };
}
