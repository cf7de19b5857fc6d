import fc from 'fast-check';

import { cornersOf } from '@/domain/geometry/bounds';
import { distance } from '@/domain/geometry/vector';

import { clusterMarkers } from './clusterMarkers';

const bounds = { x: -8, y: -8, width: 16, height: 16 };
const room = { bounds, shapes: [{ outline: cornersOf(bounds), holes: [] }] };
const rooms = new Map([
  ['a', room],
  ['b', room],
]);

const metres = fc.integer({ min: -80, max: 80 }).map((tenths) => tenths / 10);
const places = fc.array(
  fc.record({ x: metres, y: metres, roomId: fc.constantFrom('a', 'b', null) }),
  { maxLength: 60, size: 'max' },
);

test('every device is in exactly one marker, and no two markers crowd each other', () => {
  fc.assert(
    fc.property(places, fc.integer({ min: 1, max: 40 }), (list, tenths) => {
      const spots = list.map((place, index) => ({ ...place, ids: [`${index}`] }));
      const markers = clusterMarkers(spots, tenths / 10, rooms);
      const idsOf = (all: typeof markers) => all.flatMap(({ ids }) => ids).sort();
      expect(idsOf(markers)).toEqual(idsOf(spots));
      const gaps = markers.flatMap((a, index) =>
        markers.slice(0, index).map((b) => distance(a, b)),
      );
      expect(Math.min(...gaps)).toBeGreaterThanOrEqual(tenths / 10 - 1e-9);
    }),
    { seed: 11 },
  );
});

test('devices with room between them stay where they were placed', () => {
  const spots = [0, 1.5, 3].map((x) => ({ x, y: 0, roomId: 'a', ids: [`${x}`] }));
  expect(clusterMarkers(spots, 1.4, rooms)).toEqual(spots);
});

test('near misses are nudged apart, and only a real crowd becomes a cluster', () => {
  const row = (...xs: number[]) => xs.map((x) => ({ x, y: 0, roomId: 'a', ids: [`${x}`] }));
  expect(clusterMarkers(row(0, 1.1, 2.2), 1.4, rooms)).toHaveLength(3);
  expect(clusterMarkers(row(0, 0.1, 0.2, 0.3), 1.4, rooms)).toHaveLength(1);
});
