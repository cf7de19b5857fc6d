import type { Point } from '../plan/plan.schema';
import { boundsAround } from './bounds';
import { indexByBox, type BoxSearch } from './boxIndex';
import type { RoomGeometry } from './geometry.typings';
import { isInShapes } from './polygon';

const searches = new WeakMap<RoomGeometry[], BoxSearch<RoomGeometry>>();

/** The rooms of a floor by position. The index is built once for each floor. */
export function searchRooms(rooms: RoomGeometry[]): BoxSearch<RoomGeometry> {
  const search = searches.get(rooms) ?? indexByBox(rooms, (room) => room.bounds);
  searches.set(rooms, search);
  return search;
}

/** The room whose floor shows at a point. */
export function findRoomAt(floor: { rooms: RoomGeometry[] }, point: Point): RoomGeometry | null {
  const near = searchRooms(floor.rooms)(boundsAround(point, 0));
  return near.find(({ shapes }) => isInShapes(point, shapes)) ?? null;
}
