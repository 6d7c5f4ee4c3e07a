// Frames a map around its markers, and thins them where there are more than a map can draw.
import type { Coordinates } from '../values/coordinates';

export interface Region {
  latitude: number;
  longitude: number;
  latitudeDelta: number;
  longitudeDelta: number;
}

export interface MapMarker extends Coordinates {
  key: string;
  title: string;
}

const WORLD: Region = { latitude: 20, longitude: 0, latitudeDelta: 120, longitudeDelta: 180 };
const STREET_SPAN = 0.01;
const GRID = 20;
export const MOST_MARKERS = GRID * GRID;

export function regionAround(markers: Coordinates[]): Region {
  if (!markers.length) return WORLD;
  const frame = (axis: keyof Coordinates, widest: number): [number, number] => {
    const low = markers.reduce((least, marker) => Math.min(least, marker[axis]), Infinity);
    const high = markers.reduce((most, marker) => Math.max(most, marker[axis]), -Infinity);
    return [(low + high) / 2, Math.min((high - low) * 1.3 + STREET_SPAN, widest)];
  };
  const [latitude, latitudeDelta] = frame('lat', 170);
  const [longitude, longitudeDelta] = frame('lng', 360);
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}

/** Every marker when there are few. Otherwise those in view, one to a grid cell until they are few. */
export function markersToDraw<P extends Coordinates>(markers: P[], region: Region): P[] {
  if (markers.length <= MOST_MARKERS) return markers;
  const inView: P[] = [];
  const byCell = new Map<number, P>();
  for (const marker of markers) {
    const east = ((marker.lng - region.longitude + 540) % 360) - 180;
    const x = east / region.longitudeDelta + 0.5;
    const y = (marker.lat - region.latitude) / region.latitudeDelta + 0.5;
    if (x < 0 || x >= 1 || y < 0 || y >= 1) continue;
    inView.push(marker);
    byCell.set(Math.floor(y * GRID) * GRID + Math.floor(x * GRID), marker);
  }
  return inView.length <= MOST_MARKERS ? inView : [...byCell.values()];
}
