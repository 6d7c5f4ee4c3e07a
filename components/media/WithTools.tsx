// A picture and its tools: under it, or beside it when the phone is sideways and height is scarce.
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions } from 'react-native';

import { SPACE } from '@/constants/theme';

import { BottomBar } from '../BottomBar';
import { Column, InBar } from '../themed';

export const SIDE_PANEL = 310;

const styles = StyleSheet.create({
  tools: { flexGrow: 1, justifyContent: 'center', gap: SPACE.gap, padding: SPACE.tight },
});

export function useIsSideways(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height;
}

export function WithTools({
  tools,
  children,
}: {
  tools: ReactNode;
  children: ReactNode;
}): ReactNode {
  const isSideways = useIsSideways();
  return (
    <Column flex={1} flexDirection={isSideways ? 'row' : 'column'}>
      <Column flex={1}>{children}</Column>
      {isSideways ? (
        <Column width={SIDE_PANEL} backgroundColor="header">
          <ScrollView contentContainerStyle={styles.tools}>
            <InBar>{tools}</InBar>
          </ScrollView>
        </Column>
      ) : (
        <BottomBar>{tools}</BottomBar>
      )}
    </Column>
  );
}
