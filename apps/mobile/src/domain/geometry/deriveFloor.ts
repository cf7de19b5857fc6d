import type { Floorplan } from '../plan/plan.schema';
import { boundsOf } from './bounds';
import { deriveRooms } from './deriveRooms';
import type { FloorGeometry } from './geometry.typings';
import { furnitureOutline } from './polygon';
import { regionOfRings, regionOfShapes, toShapes } from './region';
import { openingCut, snapOpenings } from './snapOpenings';
import { deriveWalls } from './walls';

/** The parts of a plan that its geometry follows from. */
export type Drawing = Pick<Floorplan, 'rooms' | 'walls' | 'openings' | 'furniture'>;

const PARTS = ['rooms', 'walls', 'openings', 'furniture'] as const;

function computeFloor(drawing: Drawing, level: number): FloorGeometry {
  const rooms = deriveRooms(drawing.rooms);
  const { footprint, solidWalls } = deriveWalls(rooms, drawing.walls);
  const openings = snapOpenings(drawing.openings, solidWalls, rooms);
  const walls =
    openings.length === 0
      ? solidWalls
      : toShapes(regionOfShapes(solidWalls), regionOfRings(openings.map(openingCut)));
  const bounds = boundsOf([
    ...drawing.rooms.flatMap((room) => room.polygon),
    ...solidWalls.flatMap((shape) => shape.outline),
    ...drawing.furniture.flatMap(furnitureOutline),
  ]);
  const { furniture } = drawing;
  return { level, bounds, rooms, footprint, solidWalls, walls, openings, furniture };
}

function pickFloor(plan: Drawing, level: number): Drawing {
  const isHere = (item: { floorLevel: number }) => item.floorLevel === level;
  return {
    rooms: plan.rooms.filter(isHere),
    walls: plan.walls.filter(isHere),
    openings: plan.openings.filter(isHere),
    furniture: plan.furniture.filter(isHere),
  };
}

const isSameDrawing = (p: Drawing, q: Drawing) =>
  PARTS.every(
    (part) =>
      p[part].length === q[part].length && p[part].every((item, index) => item === q[part][index]),
  );

interface Derived {
  drawing: Drawing;
  geometry: FloorGeometry;
}

const byPlan = new WeakMap<Drawing, Map<number, Derived>>();
/** The floor last asked for, by its first room, so that it lives only while some plan holds it. */
const byContent = new WeakMap<object, Derived>();

function findOrCompute(drawing: Drawing, level: number): Derived {
  const last = drawing.rooms[0] && byContent.get(drawing.rooms[0]);
  if (last && isSameDrawing(last.drawing, drawing)) return last;
  return { drawing, geometry: computeFloor(drawing, level) };
}

/**
 * What the map and the 3D view draw for one floor. It stays the same object until that floor's
 * rooms, walls, openings or furniture change, so it can be called while rendering.
 */
export function deriveFloor(plan: Drawing, level: number): FloorGeometry {
  const floors = byPlan.get(plan) ?? new Map<number, Derived>();
  const derived = floors.get(level) ?? findOrCompute(pickFloor(plan, level), level);
  byPlan.set(plan, floors.set(level, derived));
  if (derived.drawing.rooms[0]) byContent.set(derived.drawing.rooms[0], derived);
  return derived.geometry;
}
