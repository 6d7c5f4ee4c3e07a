import { screen } from '@testing-library/react-native';

import { fieldSpec } from '@/catalog/template/templates';
import { control, fire, openShelf, tap, tapAll, textBox } from '@/testing/ui/app';

jest.mock('@/device/location/PlatformMap', () => ({
  ...jest.requireActual('@/device/location/PlatformMap'),
  // As in a build that has its Google Maps key.
  missingMapReason: () => null,
}));

const TEMPLATE = [fieldSpec('Name', 'text', { role: 'title' }), fieldSpec('Found', 'location')];
const PLACED = [
  { Name: 'Cowboy', Found: { coordinates: '51.5, -0.12', label: 'London' } },
  { Name: 'Ranger', Found: { coordinates: '48.86, 2.35', label: 'Paris' } },
];

/** A tap on a pin is a bubbling event, so its map hears of it too. */
async function tapPin(title) {
  const [map, pin] = [
    screen.getByTestId('map'),
    screen.getAllByTestId('marker').find(({ props }) => props.accessibilityLabel === title),
  ];
  const event = { nativeEvent: { action: 'marker-press', coordinate: pin.props.coordinate } };
  await fire(pin, 'press', event);
  await fire(map, 'press', event);
}

beforeEach(() => openShelf(PLACED, TEMPLATE));

test('each pin opens its own item, and Back returns to the map', async () => {
  await tapAll('Menu', 'Map');
  for (const title of ['Ranger', 'Cowboy', 'Ranger']) {
    await tapPin(title);
    expect(control(title, 'heading')).toBeVisible();
    await tap('Back');
    expect(control('Map', 'heading')).toBeVisible();
  }
});

test('a dropped pin stays where it is when it is tapped', async () => {
  await tapAll('Add item', 'Drop a pin');
  const coordinate = { latitude: 35.5, longitude: 139.25 };
  await fire(screen.getByTestId('map'), 'press', { nativeEvent: { action: 'press', coordinate } });
  await tapPin('Dropped pin');
  await tap('Use pin');
  expect(textBox('Found').props.value).toBe('35.5, 139.25');
});
