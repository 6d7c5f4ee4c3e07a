import { useState, type ReactNode } from 'react';

import type { Coordinates } from '@/catalog/values/coordinates';
import { SPACE } from '@/constants/theme';

import { FullScreen, type Close } from '../overlay';
import { Button, Text } from '../themed';
import { MapView } from './MapView';

export function PlacePicker({
  initial,
  onClose,
}: {
  initial: Coordinates | null;
  onClose: Close<Coordinates>;
}): ReactNode {
  const [dropped, setDropped] = useState(initial);
  return (
    <FullScreen
      title="Drop a pin"
      onClose={() => onClose()}
      action={
        <Button
          label="Use pin"
          tone="confirm"
          disabled={!dropped}
          onPress={() => onClose(dropped ?? undefined)}
        />
      }
    >
      <Text quiet centered padding={SPACE.gap}>
        Tap the map to place the pin.
      </Text>
      <MapView
        markers={dropped ? [{ ...dropped, key: 'dropped', title: 'Dropped pin' }] : []}
        onMapPress={setDropped}
      />
    </FullScreen>
  );
}
