import { MOST_MARKERS, markersToDraw, regionAround } from './mapMarkers';

const crowd = Array.from({ length: 2500 }, (_, index) => ({
  lat: 40 + Math.floor(index / 50) / 10,
  lng: (index % 50) / 10,
}));

test('the region holds every marker, and a lone marker gets a street around it', () => {
  const { latitude, latitudeDelta } = regionAround(crowd);
  expect(latitude - latitudeDelta / 2).toBeLessThan(40);
  expect(latitude + latitudeDelta / 2).toBeGreaterThan(44.9);
  expect(regionAround([{ lat: 1, lng: 2 }])).toEqual({
    latitude: 1,
    longitude: 2,
    latitudeDelta: 0.01,
    longitudeDelta: 0.01,
  });
});

test('a crowd is thinned, and zooming in brings every marker back', () => {
  const thinned = markersToDraw(crowd, regionAround(crowd));
  expect(thinned.length).toBeGreaterThan(MOST_MARKERS / 2);
  expect(thinned.length).toBeLessThanOrEqual(MOST_MARKERS);
  const near = { latitude: 42, longitude: 2, latitudeDelta: 0.5, longitudeDelta: 0.5 };
  expect(markersToDraw(crowd, near)).toHaveLength(25);
});

test('a view across the date line shows both sides', () => {
  const sides = [179.9, -179.9].map((lng) => ({ lat: 0, lng }));
  const region = { latitude: 0, longitude: 180, latitudeDelta: 1, longitudeDelta: 1 };
  expect(markersToDraw([...crowd, ...sides], region)).toEqual(sides);
});
