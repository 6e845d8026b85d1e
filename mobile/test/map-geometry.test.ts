import { labelsInView } from '../components/map/leaflet/place-labels';
import { boundsAround, CITY_BOUNDS } from '../components/map/viewport';
import { frameOf, isOnePlace, withoutOverlaps } from '../features/map/pins';

const cluster = (lng, count, minPrice, width = 0) => {
  const point = { lat: 55.75, lng };
  return { ...point, count, minPrice, listingId: null, bounds: boundsAround(point, 0, width) };
};

it('joins pins that would overlap, and loses no listing', () => {
  const clusters = [cluster(37.6, 1, 5e6), cluster(37.61, 4, 7e6), cluster(37.8, 2, 9e6)];
  expect(withoutOverlaps(clusters, 11)).toMatchObject([
    { lng: 37.61, count: 5, minPrice: 5e6, bounds: { west: 37.6, east: 37.61 } },
    { lng: 37.8, count: 2 },
  ]);
  expect(withoutOverlaps(clusters, 15)).toHaveLength(3);
});

it('opens one building as a list, and a wider cluster as a closer view', () => {
  const [building, wide] = [cluster(37.6, 9, 5e6, 0.0003), cluster(37.6, 9, 5e6, 0.4)];
  expect([building, wide].map(isOnePlace)).toEqual([true, false]);
  const { west, east } = frameOf(wide, CITY_BOUNDS);
  expect(east - west).toBeCloseTo((CITY_BOUNDS.east - CITY_BOUNDS.west) / 2);
});

it('keeps a view wider than the world within what the API accepts', () => {
  const bounds = boundsAround({ lat: 55, lng: 37 }, 400, 800);
  expect(bounds).toEqual({ west: -180, south: -90, east: 180, north: 90 });
});

it.each([
  [9, ['Town']],
  [12, ['Town', 'Station']],
  [16, ['Town', 'Station', 'Interchange']],
])('names what fits at zoom %i', (zoom, names) => {
  const labels = [
    { name: 'Town', kind: 'town', lat: 55.9, lng: 37.4 },
    { name: 'Out of view', kind: 'town', lat: 56.5, lng: 37.4 },
    { name: 'Station', kind: 'station', lat: 55.75, lng: 37.6 },
    { name: 'Interchange', kind: 'station', lat: 55.75, lng: 37.605 },
  ];
  expect(labelsInView(labels, { bounds: CITY_BOUNDS, zoom }).map(({ name }) => name)).toEqual(
    names,
  );
});
