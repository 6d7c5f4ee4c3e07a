import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';

import type { IconName } from '@/catalog/fields/rules';
import type { ColorName } from '@/constants/theme';

import { usePalette } from './AppTheme';
import { sheetStyle } from './layout';

const styles = StyleSheet.create({
  glyph: { fontFamily: Ionicons.getFontFamily(), userSelect: 'none' },
});

/** The font is loaded at launch. The library's own component asks after it again for every icon. */
export function Icon({
  name,
  size = 20,
  color = 'text',
}: {
  name: IconName;
  size?: number;
  color?: ColorName;
}): ReactNode {
  const look = [
    styles.glyph,
    sheetStyle('fontSize', size),
    sheetStyle('color', usePalette()[color]),
  ];
  return (
    <Text allowFontScaling={false} aria-hidden style={look}>
      {String.fromCodePoint(Ionicons.glyphMap[name] as number)}
    </Text>
  );
}
