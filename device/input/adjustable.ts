import type { ViewProps } from 'react-native';

const SWIPES_ACROSS = 20;

/** What lets a slider be moved without dragging it: here, a screen reader's swipes. */
export function adjustable(step: number, last: number, moveTo: (step: number) => void): ViewProps {
  const stride = Math.ceil(last / SWIPES_ACROSS);
  return {
    accessible: true,
    // iOS sends no swipes to `role="slider"`.
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      moveTo(step + (nativeEvent.actionName === 'increment' ? stride : -stride)),
  };
}
