import Constants, { ExecutionEnvironment } from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import NativeMap, { Marker } from 'react-native-maps';

import type { MapMarker, Region } from '@/catalog/item/mapMarkers';

export interface PlatformMapProps<P extends MapMarker> {
  markers: P[];
  initialRegion: Region;
  isStill?: boolean;
  onRegionChange(region: Region): void;
  onMarkerPress?(marker: P): void;
  onMapPress?(at: { lat: number; lng: number }): void;
}

const FILL = { flex: 1 };

/** Why there is no map here, if there is none. Android crashes on mounting one without a key. */
export function missingMapReason(): string | null {
  const hasKey =
    Constants.expoConfig?.extra?.hasAndroidMapsKey === true ||
    Constants.executionEnvironment === ExecutionEnvironment.StoreClient;
  return Platform.OS === 'android' && !hasKey
    ? 'This build has no Google Maps key, so it cannot draw a map.'
    : null;
}

export function PlatformMap<P extends MapMarker>({
  markers,
  initialRegion,
  isStill,
  onRegionChange,
  onMarkerPress,
  onMapPress,
}: PlatformMapProps<P>): ReactNode {
  return (
    // Android's map ignores pointerEvents, and a tap on a still one would open Google Maps.
    <View style={FILL} pointerEvents={isStill ? 'none' : 'auto'}>
      <NativeMap
        style={FILL}
        initialRegion={initialRegion}
        liteMode={isStill}
        // Android's toolbar offers directions, and the map is a view only.
        toolbarEnabled={false}
        onRegionChangeComplete={onRegionChange}
        onPress={({ nativeEvent: { coordinate } }) =>
          onMapPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
        }
      >
        {markers.map((marker) => (
          <Marker
            key={marker.key}
            accessibilityLabel={marker.title}
            coordinate={{ latitude: marker.lat, longitude: marker.lng }}
            onPress={() => onMarkerPress?.(marker)}
          />
        ))}
      </NativeMap>
    </View>
  );
}
