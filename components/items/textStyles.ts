// One finished style for each text of a row: the themed Text puts its own together at every render.
import Ionicons from '@expo/vector-icons/Ionicons';
import { memoize } from 'es-toolkit';
import { StyleSheet } from 'react-native';

import { FONT, FONT_SIZE, LINE_HEIGHT, RADIUS, SPACE, type Palette } from '@/constants/theme';

import { usePalette } from '../themed';

const sized = (fontSize: number) => ({ fontSize, lineHeight: fontSize * LINE_HEIGHT });

const stylesOf = memoize(({ text, quiet, neutral }: Palette) => {
  const small = { ...sized(FONT_SIZE.small), fontFamily: FONT.regular, color: text, minWidth: 0 };
  const bold = { ...small, ...sized(FONT_SIZE.body), fontFamily: FONT.bold };
  return StyleSheet.create({
    title: { ...bold, flexGrow: 1, flexBasis: '25%' },
    figures: { ...small, maxWidth: '42%', textAlign: 'right' },
    variant: { ...small, width: '100%' },
    facts: { ...small, color: quiet, flexShrink: 1 },
    signs: { ...small, color: quiet, fontFamily: Ionicons.getFontFamily(), letterSpacing: 3 },
    pill: {
      ...small,
      flexShrink: 0,
      overflow: 'hidden',
      borderRadius: RADIUS.tile,
      paddingHorizontal: SPACE.tight,
      paddingVertical: 1,
      backgroundColor: neutral,
    },
  });
});

export function useRowTextStyles(): ReturnType<typeof stylesOf> {
  return stylesOf(usePalette());
}
