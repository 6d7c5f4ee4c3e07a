// Routes only pass their parameters to a view.
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createStackNavigator } from '@react-navigation/stack';
import { useRef, type ReactNode } from 'react';
import { Platform } from 'react-native';

import { CrashGuard } from '@/components/CrashGuard';
import { dismissOverlays } from '@/components/overlay/overlays';
import { isJobUnderWay, stayDuringJob } from '@/components/overlay/withProgress';
import { usePalette } from '@/components/themed';
import type { Routes } from '@/constants/routes';
import { appName } from '@/device/system/appInfo';
import { silence } from '@/device/sound/playback';
import { CollectionView } from '@/views/Collection/CollectionView';
import { CollectionsView } from '@/views/Collections/CollectionsView';
import { ExportView } from '@/views/Export/ExportView';
import { HistoryView } from '@/views/History/HistoryView';
import { RecentChangesView } from '@/views/History/RecentChangesView';
import { ImportView } from '@/views/Import/ImportView';
import { ItemDetailView } from '@/views/ItemDetail/ItemDetailView';
import { ItemEditorView } from '@/views/ItemEditor/ItemEditorView';
import { CollectionMapView } from '@/views/Map/CollectionMapView';
import { SettingsView } from '@/views/Settings/SettingsView';
import { TemplateView } from '@/views/Template/TemplateView';
import { TotalsView } from '@/views/Totals/TotalsView';

import { linking } from './links';

const Stack = createStackNavigator<Routes>();
const HOME = { routes: [{ name: 'Collections' }] };

export function Navigator({
  ignoresLaunchLink,
  isLocked,
}: {
  ignoresLaunchLink: boolean;
  isLocked: boolean;
}): ReactNode {
  const { canvas } = usePalette();
  const container = useNavigationContainerRef<Routes>();
  const shownKey = useRef<string>(undefined);

  function noteShownScreen(): void {
    shownKey.current = container.getCurrentRoute()?.key;
  }
  /** A screen that only changes its parameters, as for the next item, keeps its overlays. */
  function onStateChange(): void {
    const before = shownKey.current;
    noteShownScreen();
    silence();
    if (shownKey.current !== before && !isJobUnderWay()) dismissOverlays();
  }

  return (
    <NavigationContainer<Routes>
      linking={linking(() => !isLocked)}
      initialState={ignoresLaunchLink ? HOME : undefined}
      theme={{ ...DefaultTheme, colors: { ...DefaultTheme.colors, background: canvas } }}
      documentTitle={{ formatter: () => appName }}
      ref={container}
      onReady={noteShownScreen}
      onStateChange={onStateChange}
    >
      <Stack.Navigator
        // In a browser, detaching a screen collapses its list and loses the scroll position.
        detachInactiveScreens={Platform.OS !== 'web'}
        screenOptions={{
          headerShown: false,
          cardStyle: { flex: 1 },
          // Any wider, and the swipe back takes a drag from the start of a slider.
          gestureResponseDistance: 20,
        }}
        screenListeners={{ beforeRemove: stayDuringJob }}
        screenLayout={({ children, navigation }) => (
          <CrashGuard onLeave={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
            {children}
          </CrashGuard>
        )}
      >
        <Stack.Screen name="Collections" component={CollectionsView} />
        <Stack.Screen name="Settings" getComponent={() => SettingsView} />
        <Stack.Screen name="Collection">
          {({ route }) => <CollectionView {...route.params} />}
        </Stack.Screen>
        <Stack.Screen name="ItemDetail">
          {({ route }) => <ItemDetailView {...route.params} />}
        </Stack.Screen>
        <Stack.Screen name="ItemEditor">
          {({ route }) => <ItemEditorView {...route.params} />}
        </Stack.Screen>
        <Stack.Screen name="History">
          {({ route }) => <HistoryView {...route.params} />}
        </Stack.Screen>
        <Stack.Screen name="RecentChanges">
          {({ route }) => <RecentChangesView {...route.params} />}
        </Stack.Screen>
        <Stack.Screen name="Template">
          {({ route }) => <TemplateView {...route.params} />}
        </Stack.Screen>
        <Stack.Screen name="Map">
          {({ route }) => <CollectionMapView {...route.params} />}
        </Stack.Screen>
        <Stack.Screen name="Totals">{({ route }) => <TotalsView {...route.params} />}</Stack.Screen>
        <Stack.Screen name="Export">{({ route }) => <ExportView {...route.params} />}</Stack.Screen>
        <Stack.Screen name="Import">{({ route }) => <ImportView {...route.params} />}</Stack.Screen>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
