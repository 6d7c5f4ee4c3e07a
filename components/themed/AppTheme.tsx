import { TamaguiProvider, Theme } from '@tamagui/core';
import { createContext, useContext, useMemo, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';

import { ACCENTS, paletteOf, type Palette, type Scheme, type ThemeChoice } from '@/constants/theme';
import { TINTS, type Tint, type TintName } from '@/constants/tints';
import { SystemBars } from '@/device/system/SystemBars';

import { tamaguiConfig } from './tamagui';

const SchemeContext = createContext<Scheme>('light');
const PaletteContext = createContext(paletteOf('light'));

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

export function useTint(name: TintName): Tint {
  return TINTS[name][useContext(SchemeContext)];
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
        <SchemeContext value={scheme}>
          <PaletteContext value={palette}>{children}</PaletteContext>
        </SchemeContext>
      </Theme>
    </TamaguiProvider>
  );
}
