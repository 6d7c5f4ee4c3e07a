import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { showCoordinates } from '@/catalog/values/coordinates';
import { EmptyState } from '@/components/EmptyState';
import { Pending } from '@/components/Loaded';
import { LongList } from '@/components/LongList';
import { MapView } from '@/components/map/MapView';
import { Screen, useAppNavigation } from '@/components/Screen';
import { ListRow } from '@/components/themed';
import { SPACE } from '@/constants/theme';
import { useMarkers } from '@/hooks/useItems';
import type { ItemMarker } from '@/services/finding/places';

export function CollectionMapView({ collectionId }: { collectionId: string }): ReactNode {
  const navigation = useAppNavigation();
  const { height } = useWindowDimensions();
  const { bottom } = useSafeAreaInsets();
  const query = useMarkers(collectionId);
  const open = ({ itemId }: ItemMarker) =>
    navigation.navigate('ItemDetail', { collectionId, itemId });

  function body(): ReactNode {
    if (!query.data) return <Pending query={query} />;
    if (!query.data.length) {
      return (
        <EmptyState
          icon="location"
          title="No locations yet"
          help="Edit an item, tap “Add a detail” and choose “Place on the map”."
        />
      );
    }
    return (
      <>
        <MapView markers={query.data} height={height * 0.45} onMarkerPress={open} />
        <LongList
          data={query.data}
          contentContainerStyle={{ padding: SPACE.tight, paddingBottom: bottom + SPACE.tight }}
          renderItem={({ item: marker }) => (
            <ListRow
              testID="pin-row"
              icon="location"
              label={marker.title}
              help={`${marker.fieldName}: ${marker.label || showCoordinates(marker)}`}
              readable
              onPress={() => open(marker)}
            />
          )}
        />
      </>
    );
  }

  return <Screen title="Map">{body()}</Screen>;
}
