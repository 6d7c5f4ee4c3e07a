// The app's own map: the platform's where there is one, and otherwise a line that says why not.
import { useMemo, useState, type ReactNode } from 'react';

import {
  MOST_MARKERS,
  markersToDraw,
  regionAround,
  type MapMarker,
} from '@/catalog/item/mapMarkers';
import { SPACE } from '@/constants/theme';
import { useIsOffline } from '@/device/location/connectivity';
import {
  PlatformMap,
  missingMapReason,
  type PlatformMapProps,
} from '@/device/location/PlatformMap';

import { Column, Icon, Row, Text } from '../themed';

type MapViewProps<P extends MapMarker> = Omit<
  PlatformMapProps<P>,
  'initialRegion' | 'onRegionChange'
> & {
  /** Fills the space it is given when left out. */
  height?: number;
};

function Banner({ children }: { children: string }): ReactNode {
  return (
    <Row backgroundColor="input" padding={SPACE.gap}>
      <Icon name="map" size={16} color="quiet" />
      <Text small flex={1}>
        {children}
      </Text>
    </Row>
  );
}

export function MapView<P extends MapMarker>({
  markers,
  height,
  ...rest
}: MapViewProps<P>): ReactNode {
  const isOffline = useIsOffline();
  const [initialRegion] = useState(() => regionAround(markers));
  const [region, setRegion] = useState(initialRegion);
  const missing = missingMapReason();
  const drawn = useMemo(
    () => (missing ? [] : markersToDraw(markers, region)),
    [missing, markers, region],
  );
  const offline = isOffline && <Banner>Map unavailable offline</Banner>;
  if (missing) return offline || <Banner>{missing}</Banner>;
  // Offline the map stays mounted, since the platform may have tiles cached.
  return (
    <Column {...(height ? { height } : { flex: 1 })}>
      {offline}
      <PlatformMap
        markers={drawn}
        initialRegion={initialRegion}
        onRegionChange={setRegion}
        {...rest}
      />
      {markers.length > MOST_MARKERS && (
        <Banner>Where pins crowd together, zoom in to see each one.</Banner>
      )}
    </Column>
  );
}
