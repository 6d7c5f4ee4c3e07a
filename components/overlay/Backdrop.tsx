import type { ReactNode } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { BACKDROP } from '@/constants/theme';
import { isStrayTap } from '@/device/input/doubleTap';

/** Hidden from screen readers: every overlay has a button of its own that closes it. */
export function Backdrop({ isClear, onPress }: { isClear?: boolean; onPress?(): void }): ReactNode {
  return (
    <Pressable
      aria-hidden
      tabIndex={-1}
      onPress={(press) => isStrayTap(press, 'backdrop') || onPress?.()}
      style={[StyleSheet.absoluteFill, !isClear && { backgroundColor: BACKDROP }]}
    />
  );
}
