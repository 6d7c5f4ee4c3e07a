// The root: opens the catalogue, then provides the store, the queries and the theme.
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { QueryClientProvider } from '@tanstack/react-query';
import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';

import { CrashGuard } from '@/components/CrashGuard';
import { EmptyState } from '@/components/EmptyState';
import { Button, Column } from '@/components/themed';
import { AppTheme } from '@/components/themed/AppTheme';
import { FONT } from '@/constants/theme';
import { useBoot } from '@/hooks/useBoot';
import { useStoreValue } from '@/hooks/useStore';
import { describeError } from '@/utils/errors';

import { LockGate, type LockGateProps } from './LockGate';

void SplashScreen.preventAutoHideAsync();

const FONTS = { [FONT.regular]: Inter_500Medium, [FONT.bold]: Inter_700Bold, ...Ionicons.font };

function Themed(props: LockGateProps): ReactNode {
  return (
    <AppTheme choice={useStoreValue((state) => state.preferences.theme)}>
      <CrashGuard>
        <LockGate {...props} />
      </CrashGuard>
    </AppTheme>
  );
}

function OpenFailure({ error, onRetry }: { error: unknown; onRetry(): void }): ReactNode {
  return (
    <AppTheme choice="system">
      <Column flex={1} backgroundColor="canvas">
        <EmptyState
          icon="alert-circle"
          title="The catalogue could not be opened"
          help={`${describeError(error)}\nNothing was erased.`}
        >
          <Button label="Try again" icon="refresh" onPress={onRetry} />
        </EmptyState>
      </Column>
    </AppTheme>
  );
}

export function App(): ReactNode {
  const [fontsLoaded, fontFailure] = useFonts(FONTS);
  const { boot, wasWiped, retry, wipe } = useBoot();
  const isSettled = (fontsLoaded || fontFailure !== null) && boot.phase !== 'opening';

  useEffect(() => {
    if (isSettled) void SplashScreen.hideAsync();
  }, [isSettled]);

  if (!isSettled) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <SafeAreaProvider>
        <KeyboardProvider>
          {boot.phase === 'failed' ? (
            <OpenFailure error={boot.error} onRetry={retry} />
          ) : (
            <StoreProvider store={boot.store}>
              <QueryClientProvider client={boot.queryClient}>
                <Themed wasWiped={wasWiped} onWipe={wipe} />
              </QueryClientProvider>
            </StoreProvider>
          )}
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
