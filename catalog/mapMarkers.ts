// Frames a map around its pins, and thins them where there are more than a map can draw.
import type { Coordinates } from './coordinates';

export interface Region {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface MapPin extends Coordinates {
  key: string;
  title: string;
}

const WORLD: Region = { latitude: 20, longitude: 0, latitudeDelta: 120, longitudeDelta: 180 };
const STREET_SPAN = 0.01;
const GRID = 20;
export const MOST_MARKERS = GRID * GRID;

export function regionAround(pins: Coordinates[]): Region {
  if (!pins.length) return WORLD;
  const frame = (axis: keyof Coordinates, widest: number): [number, number] => {
    const low = pins.reduce((least, pin) => Math.min(least, pin[axis]), Infinity);
    const high = pins.reduce((most, pin) => Math.max(most, pin[axis]), -Infinity);
    return [(low + high) / 2, Math.min((high - low) * 1.3 + STREET_SPAN, widest)];
  };
  const [latitude, latitudeDelta] = frame('lat', 170);
  const [longitude, longitudeDelta] = frame('lng', 360);
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

/** Every pin when there are few. Otherwise those in view, one to a grid cell until they are few. */
export function markersToDraw<P extends Coordinates>(pins: P[], region: Region): P[] {
  if (pins.length <= MOST_MARKERS) return pins;
  const inView: P[] = [];
  const byCell = new Map<number, P>();
  for (const pin of pins) {
    const east = ((pin.lng - region.longitude + 540) % 360) - 180;
    const x = east / region.longitudeDelta + 0.5;
    const y = (pin.lat - region.latitude) / region.latitudeDelta + 0.5;
    if (x < 0 || x >= 1 || y < 0 || y >= 1) continue;
    inView.push(pin);
    byCell.set(Math.floor(y * GRID) * GRID + Math.floor(x * GRID), pin);
  }
  return inView.length <= MOST_MARKERS ? inView : [...byCell.values()];
}
