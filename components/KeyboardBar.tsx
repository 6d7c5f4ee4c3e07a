import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { BottomBar, TOOL_BAR_HEIGHT } from './BottomBar';

/** On a phone that lies on its side, the header, a bar and the keyboard would leave no room. */
const LEAST_HEIGHT = 480;

/** What the bar takes above the keyboard: nothing on a low screen, where it stays behind it. */
export function useKeyboardBarHeight(): number {
  return useWindowDimensions().height < LEAST_HEIGHT ? 0 : TOOL_BAR_HEIGHT;
}

/** A bottom bar that rides on the keyboard. */
export function KeyboardBar({ children }: { children: ReactNode }): ReactNode {
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView enabled={useKeyboardBarHeight() > 0} offset={{ opened: bottom }}>
      <BottomBar>{children}</BottomBar>
    </KeyboardStickyView>
  );
}
