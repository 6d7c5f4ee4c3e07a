import { memoize } from 'es-toolkit';
import type { ReactNode } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';

import { usePalette } from '../themed';
import { FONT, FONT_SIZE, LINE_HEIGHT } from '@/constants/theme';

interface CellTextProps extends TextProps {
  small?: boolean;
  bold?: boolean;
  quiet?: boolean;
}

// Without a least width, a browser keeps the text as wide as its longest word.
const sized = (fontSize: number) => ({ fontSize, lineHeight: fontSize * LINE_HEIGHT, minWidth: 0 });
const styles = StyleSheet.create({
  body: sized(FONT_SIZE.body),
  small: sized(FONT_SIZE.small),
  regular: { fontFamily: FONT.regular },
  bold: { fontFamily: FONT.bold },
});

/** A browser compiles a style that is not in a sheet again at every render. */
export const colored = memoize((color: string) =>
  StyleSheet.create({ text: { color }, fill: { backgroundColor: color } }),
);

/** The themed Text works its styles out at every render, which a screenful of rows cannot afford. */
export function CellText({ small, bold, quiet, style, ...rest }: CellTextProps): ReactNode {
  const color = usePalette()[quiet ? 'quiet' : 'text'];
  return (
    <Text
      style={[
        small ? styles.small : styles.body,
        bold ? styles.bold : styles.regular,
        colored(color).text,
        style,
      ]}
      {...rest}
    />
  );
}
