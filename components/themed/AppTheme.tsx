import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { TamaguiProvider, Theme } from 'tamagui';

import { ACCENTS, paletteOf, type Palette, type ThemeChoice } from '@/constants/theme';
import { SystemBars } from '@/device/SystemBars';

import { tamaguiConfig } from './tamagui';

const PaletteContext = createContext(paletteOf('light'));

/** For components outside Tamagui, which need plain colour values. */
export function usePalette(): Palette {
  return useContext(PaletteContext);
}

export function AppTheme({
  choice,
  children,
}: {
  choice: ThemeChoice;
  children: ReactNode;
}): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const forced = choice === 'light' || choice === 'dark' ? choice : undefined;
  const scheme = forced ?? systemScheme;
  const accent = ACCENTS.find((candidate) => candidate === choice);
  const palette = useMemo(() => paletteOf(scheme, accent), [scheme, accent]);
  return (
    <TamaguiProvider config={tamaguiConfig} defaultTheme={scheme}>
      <Theme name={accent ?? 'plain'}>
        <SystemBars scheme={scheme} forced={forced} canvas={palette.canvas} />
        <PaletteContext value={palette}>{children}</PaletteContext>
      </Theme>
    </TamaguiProvider>
  );
}
