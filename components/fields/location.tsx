import { round } from 'es-toolkit';
import { useEffect, useRef, type ReactNode } from 'react';

import {
  DEGREE_DECIMALS,
  readCoordinates,
  showCoordinates,
  type Coordinates,
} from '@/catalog/values/coordinates';
import { location as rules } from '@/catalog/fields/location';
import { RADIUS, SPACE } from '@/constants/theme';
import { missingMapReason } from '@/device/location/PlatformMap';
import { currentPosition } from '@/device/location/position';
import { useSubmit } from '@/hooks/useSubmit';

import { MapView } from '../map/MapView';
import { PlacePicker } from '../map/PlacePicker';
import { FullScreen, present } from '../overlay';
import { Problem } from '../Problem';
import { Button, IconButton, Row, Text, TextField, Touchable } from '../themed';
import type { DisplayProps, FieldViews, InputProps } from './types';

function LocationInput({
  field,
  value,
  invalid,
  keyboard,
  onChange,
}: InputProps<'location'>): ReactNode {
  // Read afresh: the label may have been typed while the position was being found.
  const latest = useRef(value);
  useEffect(() => void (latest.current = value));
  const moveTo = ({ lat, lng }: Coordinates) =>
    onChange({
      ...latest.current,
      coordinates: showCoordinates({
        lat: round(lat, DEGREE_DECIMALS),
        lng: round(lng, DEGREE_DECIMALS),
      }),
    });
  const locating = useSubmit(async () => moveTo(await currentPosition()));

  async function pickPlace(): Promise<void> {
    const dropped = await present<Coordinates>((close) => (
      <PlacePicker initial={readCoordinates(value.coordinates)} onClose={close} />
    ));
    if (dropped) moveTo(dropped);
  }

  return (
    <>
      <TextField
        label={`${field.name} label`}
        placeholder="Name of the place"
        value={value.label}
        onChangeText={(label) => onChange({ ...value, label })}
        {...keyboard}
      />
      <TextField
        label={field.name}
        placeholder="Latitude, longitude"
        keyboardType="numbers-and-punctuation"
        autoCorrect={false}
        value={value.coordinates}
        invalid={invalid}
        onChangeText={(coordinates) => onChange({ ...value, coordinates })}
      />
      <Row wrap>
        <Button
          small
          label={locating.isBusy ? 'Finding you…' : 'Current position'}
          icon="navigate"
          disabled={locating.isBusy}
          onPress={() => locating.submit()}
        />
        {!missingMapReason() && (
          <Button small label="Drop a pin" icon="pin" onPress={() => void pickPlace()} />
        )}
        {Boolean(value.coordinates || value.label) && (
          <IconButton
            label={`Clear ${field.name}`}
            icon="close"
            onPress={() => onChange(rules.blank)}
          />
        )}
      </Row>
      <Problem error={locating.failure} />
    </>
  );
}

function LocationDisplay({ field, value }: DisplayProps<'location'>): ReactNode {
  const coordinates = showCoordinates(value);
  const markers = [{ ...value, key: coordinates, title: value.label || field.name }];
  const map = <MapView key={coordinates} markers={markers} height={150} isStill />;
  const openMap = () =>
    present((close) => (
      <FullScreen title={value.label || field.name} closeLabel="Close" onClose={() => close()}>
        <Text centered padding={SPACE.gap} userSelect="text">
          {coordinates}
        </Text>
        <MapView markers={markers} />
      </FullScreen>
    ));
  return (
    <>
      {value.label ? <Text userSelect="text">{value.label}</Text> : null}
      <Text quiet={Boolean(value.label)} userSelect="text">
        {coordinates}
      </Text>
      {missingMapReason() ? (
        map
      ) : (
        <Touchable
          fades
          aria-label={`Open the map of ${field.name}`}
          borderRadius={RADIUS.tile}
          overflow="hidden"
          onPress={() => void openMap()}
        >
          {map}
        </Touchable>
      )}
    </>
  );
}

export const location: FieldViews<'location'> = {
  Input: LocationInput,
  Display: LocationDisplay,
  hasControls: true,
};
