import { animations } from '@tamagui/config/animations-reanimated';
import { defaultConfig } from '@tamagui/config/v6';
import { createFont, createTamagui } from 'tamagui';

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
  ...defaultConfig,
  animations,
  themes: {
    light: themeOf(paletteOf('light')),
    dark: themeOf(paletteOf('dark')),
    ...Object.fromEntries(tinted),
  },
  fonts: { body: font(FONT.regular), heading: font(FONT.bold) },
  settings: {
    ...defaultConfig.settings,
    onlyAllowShorthands: false,
    allowedStyleValues: false,
    styleCompat: 'react-native',
    // The collector's choice decides the scheme, not only the system's.
    fastSchemeChange: false,
    shouldAddPrefersColorThemes: false,
  },
});
