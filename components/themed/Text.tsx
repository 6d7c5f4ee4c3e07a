import { createContext, useContext, type ReactNode } from 'react';
import { PixelRatio, Platform } from 'react-native';
import { Text as TamaguiText, styled, type GetProps } from 'tamagui';

import { FONT_SIZE, LINE_HEIGHT } from '@/constants/theme';

const MOST_SCALE_IN_A_BAR = 1.2;
const MostScale = createContext<number | undefined>(undefined);

const ThemedText = styled(TamaguiText, {
  color: 'text',
  fontFamily: 'body',
  fontSize: FONT_SIZE.body,
  lineHeight: LINE_HEIGHT,
  variants: {
    bold: { true: { fontFamily: 'heading' } },
    quiet: { true: { color: 'quiet' } },
    small: { true: { fontSize: FONT_SIZE.small } },
    large: { true: { fontSize: FONT_SIZE.large } },
    heading: { true: { fontFamily: 'heading', fontSize: FONT_SIZE.heading } },
    centered: { true: { textAlign: 'center' } },
  } as const,
});

/** Android limits the size of the letters, but scales the height of their lines in full. */
function lineHeightWithin(mostScale: number | undefined): number {
  if (!mostScale || Platform.OS !== 'android') return LINE_HEIGHT;
  return LINE_HEIGHT * Math.min(1, mostScale / PixelRatio.getFontScale());
}

export function Text({ maxFontSizeMultiplier, ...rest }: GetProps<typeof ThemedText>): ReactNode {
  const inherited = useContext(MostScale);
  const mostScale = maxFontSizeMultiplier ?? inherited;
  return (
    <ThemedText
      maxFontSizeMultiplier={mostScale}
      lineHeight={lineHeightWithin(mostScale)}
      {...rest}
    />
  );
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
