import { Text as TamaguiText, styled } from 'tamagui';

import { FONT_SIZE, LINE_HEIGHT } from '@/constants/theme';

export const Text = styled(TamaguiText, {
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
