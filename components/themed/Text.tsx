import { createContext, useContext, type ReactNode } from 'react';
import {
  PixelRatio,
  Platform,
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeTextProps,
  type TextStyle,
} from 'react-native';

import { FONT, FONT_SIZE, LINE_HEIGHT } from '@/constants/theme';

import { usePalette } from './AppTheme';
import { sheetStyle, takeStyles, type BoxProps, type LetterProps } from './layout';

const MOST_SCALE_IN_A_BAR = 1.2;
const MostScale = createContext<number | undefined>(undefined);

const VARIANTS = StyleSheet.create({
  bold: { fontFamily: FONT.bold },
  centered: { textAlign: 'center' },
});

// Without a least width, a browser keeps the text as wide as its longest word.
const { plain } = StyleSheet.create({ plain: { fontFamily: FONT.regular, minWidth: 0 } });

export type TextProps = NativeTextProps &
  BoxProps &
  LetterProps &
  Pick<TextStyle, 'fontVariant'> & {
    [Name in 'bold' | 'centered' | 'quiet' | 'small' | 'large' | 'heading']?: boolean;
  };

/** Android limits the size of the letters, but scales the height of their lines in full. */
function lineHeightWithin(mostScale: number | undefined): number {
  if (!mostScale || Platform.OS !== 'android') return LINE_HEIGHT;
  return LINE_HEIGHT * Math.min(1, mostScale / PixelRatio.getFontScale());
}

export function Text({
  small,
  large,
  heading,
  quiet,
  fontSize,
  fontVariant,
  maxFontSizeMultiplier,
  style,
  ...props
}: TextProps): ReactNode {
  const palette = usePalette();
  const inherited = useContext(MostScale);
  const mostScale = maxFontSizeMultiplier ?? inherited;
  const size =
    fontSize ?? FONT_SIZE[heading ? 'heading' : large ? 'large' : small ? 'small' : 'body'];
  const own = [
    plain,
    heading && VARIANTS.bold,
    sheetStyle('color', quiet ? palette.quiet : palette.text),
    sheetStyle('fontSize', size),
    sheetStyle('lineHeight', size * lineHeightWithin(mostScale)),
    fontVariant ? { fontVariant } : undefined,
  ];
  const rest = takeStyles(props, own, palette, VARIANTS);
  return <NativeText maxFontSizeMultiplier={mostScale} {...rest} style={[own, style]} />;
}

/** A bar can neither wrap nor scroll, so its words follow the phone's text size only a little. */
export function InBar({
  when = true,
  children,
}: {
  when?: boolean;
  children: ReactNode;
}): ReactNode {
  return <MostScale value={when ? MOST_SCALE_IN_A_BAR : undefined}>{children}</MostScale>;
}
