import { boundsOf } from '../geometry/bounds';
import { deriveFloor } from '../geometry/deriveFloor';
import { deriveRooms } from '../geometry/deriveRooms';
import { findRoomAt } from '../geometry/findRoomAt';
import { edgesOf, isInPolygon } from '../geometry/polygon';
import {
  advance,
  direction,
  distance,
  distanceToSegment,
  dot,
  midpoint,
  roundPoint,
  subtract,
} from '../geometry/vector';
import { spreadPoints } from '../plan/placing/spreadPoints';
import type { Floorplan, Opening, Point, Room } from '../plan/plan.schema';
import { addItem, removeItem, shiftPoint, shiftSegment, updateItem } from './partEdits';

/** What stands in a room or in its walls. */
function findContents(plan: Floorplan, room: Room) {
  const floor = deriveFloor(plan, room.floorLevel);
  const holds = (point: Point) => findRoomAt(floor, point)?.room.id === room.id;
  const indoorIds = new Set(
    floor.rooms.flatMap((item) => (item.room.kind === 'indoor' ? item.room.id : [])),
  );
  // The door to a balcony is in the house's wall, not the balcony's.
  const openings = floor.openings.filter(
    ({ roomIds }) => indoorIds.has(room.id) && roomIds.includes(room.id),
  );
  const unshared = openings.filter(
    ({ roomIds }) => roomIds.filter((id) => indoorIds.has(id)).length === 1,
  );
  return {
    openings: new Set(openings.map(({ opening }) => opening.id)),
    unsharedOpenings: new Set(unshared.map(({ opening }) => opening.id)),
    furniture: new Set(floor.furniture.filter(holds).map(({ id }) => id)),
    walls: new Set(
      plan.walls
        .filter(({ a, b, floorLevel }) => floorLevel === room.floorLevel && holds(midpoint(a, b)))
        .map(({ id }) => id),
    ),
  };
}

/** A platform room is drawn once, so linking it here unlinks it anywhere else. */
export function updateRoom(plan: Floorplan, id: string, change: Partial<Room>): Floorplan {
  const isRival = (room: Room) =>
    !!change.platformRoomId && room.platformRoomId === change.platformRoomId;
  const rooms = plan.rooms.map((room) =>
    isRival(room) ? { ...room, platformRoomId: null } : room,
  );
  return updateItem({ ...plan, rooms }, 'rooms', id, change);
}

export const addRoom = (plan: Floorplan, room: Room) =>
  updateRoom(addItem(plan, 'rooms', room), room.id, room);

/** Takes its devices, openings, furniture and free walls along. */
export function moveRoom(plan: Floorplan, room: Room, shift: Point): Floorplan {
  const contents = findContents(plan, room);
  const polygon = room.polygon.map((corner) => shiftPoint(corner, shift));
  return {
    ...updateItem(plan, 'rooms', room.id, { polygon }),
    walls: plan.walls.map((wall) =>
      contents.walls.has(wall.id) ? { ...wall, ...shiftSegment(wall, shift) } : wall,
    ),
    openings: plan.openings.map((item) =>
      contents.openings.has(item.id) ? { ...item, ...shiftSegment(item, shift) } : item,
    ),
    furniture: plan.furniture.map((item) =>
      contents.furniture.has(item.id) ? { ...item, ...shiftPoint(item, shift) } : item,
    ),
    placements: plan.placements.map((spot) =>
      spot.roomId === room.id ? { ...spot, ...shiftPoint(spot, shift) } : spot,
    ),
  };
}

/** Keeps an opening at the same share of the way along its edge. */
function followEdge(opening: Opening, before: Point[], after: Point[]): Opening {
  const middle = midpoint(opening.a, opening.b);
  const edges = edgesOf(before);
  const gaps = edges.map(({ a, b }) => distanceToSegment(middle, a, b));
  const index = gaps.indexOf(Math.min(...gaps));
  const [old, next] = [edges[index]!, edgesOf(after)[index]!];
  const isUnmoved = distance(old.a, next.a) + distance(old.b, next.b) === 0;
  if (isUnmoved || gaps[index]! > 0.5) return opening;

  const oldWay = direction(old.a, old.b);
  const way = direction(next.a, next.b);
  const share = dot(subtract(middle, old.a), oldWay) / distance(old.a, old.b);
  const centre = advance(next.a, way, share * distance(next.a, next.b));
  const half = dot(subtract(opening.b, middle), oldWay);
  return {
    ...opening,
    a: roundPoint(advance(centre, way, -half)),
    b: roundPoint(advance(centre, way, half)),
  };
}

/** Openings follow the edges that moved. */
export function reshapeRoom(plan: Floorplan, room: Room, polygon: Point[]): Floorplan {
  const reshaped = updateItem(plan, 'rooms', room.id, { polygon });
  if (polygon.length !== room.polygon.length) return reshaped;
  const own = findContents(plan, room).openings;
  const openings = plan.openings.map((item) =>
    own.has(item.id) ? followEdge(item, room.polygon, polygon) : item,
  );
  return { ...reshaped, openings };
}

/** Brings back inside the devices that a new outline has left out. */
export function gatherDevices(plan: Floorplan, room: Room): Floorplan {
  const own = plan.placements.filter((spot) => spot.roomId === room.id && !spot.hidden);
  const outside = own.filter((spot) => !isInPolygon(spot, room.polygon));
  if (outside.length === 0) return plan;
  const inside = own.filter((spot) => isInPolygon(spot, room.polygon));
  const points = spreadPoints(deriveRooms([room])[0]!, outside.length, inside);
  const moved = new Map(outside.map((spot, index) => [spot, { ...spot, ...points[index] }]));
  return { ...plan, placements: plan.placements.map((spot) => moved.get(spot) ?? spot) };
}

/** The outline stretched to a size, from its top left. */
export function stretchOutline(
  polygon: Point[],
  size: { width?: number; height?: number },
): Point[] {
  const box = boundsOf(polygon);
  const { width = box.width, height = box.height } = size;
  return polygon.map(({ x, y }) =>
    roundPoint({
      x: box.x + ((x - box.x) * width) / box.width,
      y: box.y + ((y - box.y) * height) / box.height,
    }),
  );
}

/** Its devices become unplaced. An opening that it shares stays with the neighbour. */
export function removeRoom(plan: Floorplan, room: Room): Floorplan {
  const contents = findContents(plan, room);
  return {
    ...removeItem(plan, 'rooms', room.id),
    walls: plan.walls.filter(({ id }) => !contents.walls.has(id)),
    openings: plan.openings.filter(({ id }) => !contents.unsharedOpenings.has(id)),
    furniture: plan.furniture.filter(({ id }) => !contents.furniture.has(id)),
    placements: plan.placements.filter((spot) => spot.roomId !== room.id),
  };
}
