import Constants, { ExecutionEnvironment } from 'expo-constants';
import type { ReactNode } from 'react';
import { Platform, View } from 'react-native';
import NativeMap, { Marker } from 'react-native-maps';

import type { MapPin, Region } from '@/catalog/mapMarkers';

export interface PlatformMapProps<P extends MapPin> {
  pins: P[];
  initialRegion: Region;
  isStill?: boolean;
  onRegionChange(region: Region): void;
  onPinPress?(pin: P): void;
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

export function PlatformMap<P extends MapPin>({
  pins,
  initialRegion,
  isStill,
  onRegionChange,
  onPinPress,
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
        {pins.map((pin) => (
          <Marker
            key={pin.key}
            accessibilityLabel={pin.title}
            coordinate={{ latitude: pin.lat, longitude: pin.lng }}
            onPress={() => onPinPress?.(pin)}
          />
        ))}
      </NativeMap>
    </View>
  );
}
