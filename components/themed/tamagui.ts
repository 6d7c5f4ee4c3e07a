import { createFont, createTamagui } from '@tamagui/core';

import { ACCENTS, FONT, FONT_SIZE, paletteOf, type Palette } from '@/constants/theme';

// Tamagui itself looks for these two names.
const themeOf = (palette: Palette) => ({
  ...palette,
  background: palette.canvas,
  color: palette.text,
});

const tinted = (['light', 'dark'] as const).flatMap((scheme) =>
  [undefined, ...ACCENTS].map(
    (accent) => [`${scheme}_${accent ?? 'plain'}`, themeOf(paletteOf(scheme, accent))] as const,
  ),
);

const font = (family: string) => createFont({ family, size: { true: FONT_SIZE.body } });

export const tamaguiConfig = createTamagui({
  themes: {
    light: themeOf(paletteOf('light')),
    dark: themeOf(paletteOf('dark')),
    ...Object.fromEntries(tinted),
  },
  fonts: { body: font(FONT.regular), heading: font(FONT.bold) },
  settings: {
    defaultFont: 'body',
    allowedStyleValues: false,
    styleCompat: 'react-native',
    // The collector's choice decides the scheme, not only the system's.
    fastSchemeChange: false,
    shouldAddPrefersColorThemes: false,
  },
});
