import polylabel from 'polylabel';

import type { Room } from '../plan/plan.schema';
import { boundsOf, centreOf, padBounds } from './bounds';
import { indexByBox } from './boxIndex';
import type { Bounds, RoomGeometry, Shape } from './geometry.typings';
import {
  distanceToEdges,
  edgesOf,
  isInShapes,
  polygonArea,
  ringsOf,
  shapeArea,
  signedArea,
  totalArea,
} from './polygon';
import { regionOfRings, toShapes } from './region';

/** Boxes are shrunk by this, so that rooms which only share an edge are not cut by each other. */
const TOUCH_M = 0.002;

function findCentre(shapes: Shape[], bounds: Bounds): Pick<RoomGeometry, 'centre' | 'clearance'> {
  const [largest] = [...shapes].sort((p, q) => shapeArea(q) - shapeArea(p));
  if (!largest) return { centre: centreOf(bounds), clearance: 0 };
  const rings = ringsOf([largest]).map((ring) => ring.map(({ x, y }) => [x, y]));
  const box = boundsOf(largest.outline);
  const pole = polylabel(rings, Math.max(Math.min(box.width, box.height) / 20, 0.01));
  // In a long room many points are about as deep, and the middle one looks right.
  const middle = centreOf(box);
  const depth = distanceToEdges(middle, ringsOf([largest]).flatMap(edgesOf));
  if (depth > pole.distance * 0.85 && isInShapes(middle, [largest])) {
    return { centre: middle, clearance: depth };
  }
  return { centre: { x: pole[0]!, y: pole[1]! }, clearance: pole.distance };
}

function describeRoom(room: Room, bounds: Bounds, shapes: Shape[]): RoomGeometry {
  return { room, shapes, bounds, area: totalArea(shapes), ...findCentre(shapes, bounds) };
}

const wholeRooms = new WeakMap<Room, RoomGeometry>();

function describeWholeRoom(room: Room, bounds: Bounds): RoomGeometry {
  const known = wholeRooms.get(room);
  if (known) return known;
  const outline = signedArea(room.polygon) > 0 ? room.polygon : [...room.polygon].reverse();
  const geometry = describeRoom(room, bounds, [{ outline, holes: [] }]);
  wholeRooms.set(room, geometry);
  return geometry;
}

/** Largest first. Where rooms overlap, the smaller one has the floor. */
export function deriveRooms(rooms: readonly Room[]): RoomGeometry[] {
  const ranked = rooms
    .map((room) => ({ room, bounds: boundsOf(room.polygon), area: polygonArea(room.polygon) }))
    .sort((p, q) => q.area - p.area)
    .map((entry, rank) => ({ ...entry, rank }));
  const search = indexByBox(ranked, (entry) => entry.bounds);

  return ranked.map(({ room, bounds, rank }) => {
    const smaller = search(padBounds(bounds, -TOUCH_M)).filter((other) => other.rank > rank);
    if (smaller.length === 0) return describeWholeRoom(room, bounds);
    const covered = regionOfRings(smaller.map((other) => other.room.polygon));
    return describeRoom(room, bounds, toShapes(regionOfRings([room.polygon]), covered));
  });
}
