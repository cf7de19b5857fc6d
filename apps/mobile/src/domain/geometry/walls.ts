import type { Wall } from '../plan/plan.schema';
import type { RoomGeometry, Shape } from './geometry.typings';
import { bandAround } from './polygon';
import { cut, grow, regionOfRings, regionOfShapes, toShapes, type Region } from './region';

/** A wall on an edge that two rooms share. Half of it stands in each. */
export const INNER_WALL_M = 0.11;
export const OUTER_WALL_M = 0.23;
/** Rooms closer than this are taken to have one wall between them. */
const WIDEST_WALL_M = 0.6;

/** The area that rooms take up with their outer walls, and with the gaps between them filled. */
export function enclose(rooms: readonly RoomGeometry[], extraM = 0): Region {
  const outset = OUTER_WALL_M - INNER_WALL_M / 2 + extraM;
  const floors = rooms.flatMap(({ shapes }) => regionOfShapes(shapes));
  return grow(grow(floors, WIDEST_WALL_M / 2), outset - WIDEST_WALL_M / 2);
}

/** Walls are what is left of the building once the inside of each room is taken out. */
export function deriveWalls(
  rooms: readonly RoomGeometry[],
  freeWalls: readonly Wall[],
): { footprint: Shape[]; solidWalls: Shape[] } {
  const indoors = rooms.filter(({ room }) => room.kind === 'indoor');
  const building = enclose(indoors);
  const insides = indoors.flatMap(({ shapes }) => grow(regionOfShapes(shapes), -INNER_WALL_M / 2));
  const drawn = regionOfRings(
    freeWalls.map((wall) => bandAround(wall, INNER_WALL_M, INNER_WALL_M / 2)),
  );
  return {
    footprint: toShapes(building),
    solidWalls:
      drawn.length === 0
        ? toShapes(building, insides)
        : toShapes([...cut(building, insides), ...drawn]),
  };
}
