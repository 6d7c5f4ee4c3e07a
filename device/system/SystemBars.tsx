import { NavigationBar } from 'expo-navigation-bar';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance } from 'react-native';

import type { Scheme } from '@/constants/theme';

export interface SystemBarsProps {
  scheme: Scheme;
  /** Set when the collector overrides the system's light or dark. */
  forced: Scheme | undefined;
  canvas: string;
}

export function SystemBars({ scheme, forced, canvas }: SystemBarsProps): ReactNode {
  // Keyboards and date pickers follow this.
  useEffect(() => Appearance.setColorScheme(forced ?? 'auto'), [forced]);
  useEffect(() => void setBackgroundColorAsync(canvas), [canvas]);
  const icons = scheme === 'dark' ? 'light' : 'dark';
  return (
    <>
      <StatusBar style={icons} />
      <NavigationBar style="auto" />
    </>
  );
}
