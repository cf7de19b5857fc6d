import { boundsMeet, boundsOf, centreOf, cornersOf, padBounds } from '../../geometry/bounds';
import type { Bounds } from '../../geometry/geometry.typings';
import { bandAround, edgesOf, furnitureOutline } from '../../geometry/polygon';
import {
  add,
  advance,
  direction,
  distance,
  rotate,
  roundPoint,
  turnRight,
} from '../../geometry/vector';
import { FURNITURE_SIZES } from '../furnitureSizes';
import { getNameStrip } from '../placing/nameStrip';
import type { Furniture } from '../plan.schema';
import type { RoomUse } from '../roomName';
import type { Cell } from './layout.typings';
import type { OpeningSketch } from './planOpenings';

export type FurnitureSketch = Omit<Furniture, 'id' | 'floorLevel'>;

const WALL_GAP_M = 0.09;
const DOOR_CLEARANCE_M = 0.9;
const CHAIR_M = 0.4;
const COFFEE_TABLE = { kind: 'table', width: 1, depth: 0.55 } as const;

const WISHES: Partial<Record<RoomUse, Furniture['kind'][]>> = {
  living: ['sofa', 'table'],
  dining: ['table', 'wardrobe'],
  kitchen: ['counter', 'table'],
  bed: ['bed', 'wardrobe'],
  bath: ['bath'],
  study: ['desk', 'wardrobe'],
  store: ['wardrobe'],
  hall: ['stairs'],
  outdoor: ['table'],
};

/** Where along a wall a piece is tried, from 0 at one corner to 1 at the other. */
const CENTRED = [0.5, 0.35, 0.65, 0.2, 0.8, 0, 1];
const CORNERED = [0, 1, 0.5];

function listPositions(kind: Furniture['kind'], inside: Bounds): FurnitureSketch[] {
  const size = { kind, ...FURNITURE_SIZES[kind] };
  if (kind === 'table') {
    return CENTRED.flatMap((down) =>
      CENTRED.map((across) => ({
        ...size,
        x: inside.x + inside.width * across,
        y: inside.y + inside.height * down,
        rotationDeg: 0,
      })),
    );
  }
  const shares = kind === 'bed' || kind === 'sofa' || kind === 'desk' ? CENTRED : CORNERED;
  const walls = edgesOf(cornersOf(inside));
  return shares.flatMap((share) =>
    walls.map(({ a, b }, side) => {
      const along = direction(a, b);
      const width = kind === 'counter' ? Math.min(size.width, distance(a, b)) : size.width;
      const onWall = advance(a, along, width / 2 + (distance(a, b) - width) * share);
      const centre = advance(onWall, turnRight(along), size.depth / 2);
      return { ...size, ...centre, width, rotationDeg: side * 90 };
    }),
  );
}

const boxOf = (item: FurnitureSketch) => boundsOf(furnitureOutline(item));

const contains = (outer: Bounds, inner: Bounds) =>
  cornersOf(inner).every((corner) => boundsMeet(outer, { ...corner, width: 0, height: 0 }));

/** What a room's name suggests, wherever it fits clear of doors and of the name itself. */
export function furnishRoom(cell: Cell, openings: OpeningSketch[], hasStairs: boolean) {
  const inside = padBounds(cell.box, -WALL_GAP_M);
  const clearanceOf = (opening: OpeningSketch) =>
    boundsOf(bandAround(opening, 2 * DOOR_CLEARANCE_M));
  const windows = openings.filter(({ kind }) => kind === 'window').map(clearanceOf);
  const blocked = openings.filter(({ kind }) => kind !== 'window').map(clearanceOf);
  blocked.push(getNameStrip(cell.box));
  const items: FurnitureSketch[] = [];

  function tryToAdd(item: FurnitureSketch, margin = 0): boolean {
    const box = padBounds(boxOf(item), margin);
    const obstacles = item.kind === 'wardrobe' ? [...blocked, ...windows] : blocked;
    if (!contains(padBounds(inside, 0.01), box)) return false;
    if (obstacles.some((other) => boundsMeet(other, box))) return false;
    items.push({ ...item, ...roundPoint(item) });
    blocked.push(padBounds(box, 0.3));
    return true;
  }

  for (const kind of WISHES[cell.use] ?? []) {
    if (kind === 'stairs' && !hasStairs) continue;
    const margin = kind === 'table' ? CHAIR_M : 0;
    const added = listPositions(kind, inside).find((item) => tryToAdd(item, margin));
    if (added?.kind === 'sofa') {
      const spot = add(centreOf(boxOf(added)), rotate({ x: 0, y: 1.15 }, added.rotationDeg));
      tryToAdd({ ...COFFEE_TABLE, ...spot, rotationDeg: added.rotationDeg });
    }
  }
  return items;
}
