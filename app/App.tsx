// The root: opens the catalogue, then provides the store, the queries and the theme.
import { QueryClientProvider } from '@tanstack/react-query';
import { noop } from 'es-toolkit';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, useSyncExternalStore, type ReactNode } from 'react';
import { FlatList } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { CrashGuard } from '@/components/CrashGuard';
import { Column } from '@/components/themed';
import { AppTheme } from '@/components/themed/AppTheme';
import { useBackgroundTidying } from '@/hooks/useBackgroundTidying';
import { useBoot, type Boot, type Ready } from '@/hooks/useBoot';
import { loadStore } from '@/store';
import { CollectionsView } from '@/views/Collections/CollectionsView';
import { Showcase } from '@/views/Collections/Showcase';
import { OpenFailure, Updating } from '@/views/Opening/OpeningView';

import { FONTS } from './fonts';
import { LockGate } from './LockGate';
import { Navigator } from './Navigator';

void SplashScreen.preventAutoHideAsync();

function OpenCatalog({ store, queryClient, wasReplaced }: Ready): ReactNode {
  useBackgroundTidying();
  return (
    <StoreProvider store={store}>
      <QueryClientProvider client={queryClient}>
        <CrashGuard>
          <LockGate wasReplaced={wasReplaced} />
        </CrashGuard>
      </QueryClientProvider>
    </StoreProvider>
  );
}

const NOTHING_TO_FOLLOW = () => noop;

function Booted({ boot }: { boot: Boot }): ReactNode {
  const store = boot.phase === 'ready' ? boot.store : undefined;
  const theme = useSyncExternalStore(
    store?.subscribe ?? NOTHING_TO_FOLLOW,
    () => store?.getState().preferences.theme ?? 'system',
  );
  return (
    <AppTheme choice={theme}>
      {boot.phase === 'ready' ? (
        <OpenCatalog {...boot} />
      ) : (
        <Column flex={1} backgroundColor="canvas">
          {boot.phase === 'failed' && <OpenFailure error={boot.error} />}
          {boot.phase === 'updating' && <Updating percent={boot.percent} />}
        </Column>
      )}
    </AppTheme>
  );
}

/** Modules run on first use. These can do so while the database opens on its own thread. */
function loadFirstScreen(): unknown[] {
  const frame = [StoreProvider, QueryClientProvider, loadStore, LockGate, Navigator];
  return [...frame, CollectionsView, FlatList, Showcase];
}

export function App(): ReactNode {
  const [fontsLoaded, fontFailure] = useFonts(FONTS);
  const boot = useBoot();
  const hasFonts = fontsLoaded || fontFailure !== null;
  const isSettled = hasFonts && boot.phase !== 'opening';

  useEffect(() => {
    if (hasFonts) loadFirstScreen();
  }, [hasFonts]);
  useEffect(() => {
    if (isSettled) void SplashScreen.hideAsync();
  }, [isSettled]);

  if (!hasFonts) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <Booted boot={boot} />
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
