import { View as TamaguiView, styled } from '@tamagui/core';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';

import { RADIUS, SPACE } from '@/constants/theme';

import { usePalette } from './AppTheme';
import { takeStyles, type LayoutProps } from './layout';

export type StackProps = Omit<ViewProps, 'pointerEvents'> & LayoutProps & { rotate?: string };

const styles = StyleSheet.create({
  column: { minWidth: 0 },
  row: { minWidth: 0, flexDirection: 'row', alignItems: 'center', gap: SPACE.tight },
  dot: { width: 10, height: 10, borderRadius: RADIUS.round },
});

function stackOf(base: ViewStyle) {
  return function Stack({ style, rotate, ...props }: StackProps): ReactNode {
    const own = [base];
    const rest = takeStyles(props, own, usePalette());
    return <View {...rest} style={[own, rotate ? { transform: [{ rotate }] } : null, style]} />;
  };
}

export const Column = stackOf(styles.column);
export const Row = stackOf(styles.row);
export const Dot = stackOf(styles.dot);

export const Card = styled(TamaguiView, {
  flexDirection: 'column',
  position: 'relative',
  minWidth: 0,
  backgroundColor: 'card',
  borderRadius: RADIUS.card,
  padding: SPACE.inset,
  gap: SPACE.gap,
});
