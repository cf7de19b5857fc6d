import { ACCESSORY_TYPES } from '../accessory/accessory.typings';
import type { AccessoryInfo, AccessoryType } from '../accessory/accessory.typings';
import { groupBy } from '../plan/groupBy';
import { isTray, type HomeRoom } from './homeRooms';

/** False for what only gathers accessories: a tray, a group by type, the favourites. */
export function isPlace(room: HomeRoom): boolean {
  return room.drawn ? !isTray(room) : room.platformRoom !== null;
}

export function createGroup(key: string, name: string, accessories: AccessoryInfo[]): HomeRoom {
  const accessoryIds = accessories.map(({ id }) => id);
  return {
    key,
    name,
    floorLevel: null,
    drawn: null,
    platformRoom: null,
    accessories,
    accessoryIds,
  };
}

/** In the order of `ACCESSORY_TYPES`, without the types that are absent. */
export function splitByType(accessories: readonly AccessoryInfo[]) {
  const byType = groupBy(accessories, ({ type }) => type);
  return ACCESSORY_TYPES.flatMap((type) => {
    const members = byType.get(type);
    return members ? { type, members } : [];
  });
}

export function groupRoomless(roomless: AccessoryInfo[], getName: (type: AccessoryType) => string) {
  return splitByType(roomless).map(({ type, members }) =>
    createGroup(`roomless-${type}`, getName(type), members),
  );
}

/** The ground floor and upwards, then the basements, then rooms on no floor. */
function rankFloor({ floorLevel }: HomeRoom): number {
  if (floorLevel === null) return Number.MAX_SAFE_INTEGER;
  return floorLevel < 0 ? 1000 - floorLevel : floorLevel;
}

/** By floor, and within a floor in the user's order. Rooms that it does not list follow. */
export function orderRooms(rooms: readonly HomeRoom[], order: readonly string[]): HomeRoom[] {
  const ranks = new Map(order.map((key, index) => [key, index]));
  const rank = ({ key }: HomeRoom) => ranks.get(key) ?? order.length;
  return [...rooms].sort((a, b) => rankFloor(a) - rankFloor(b) || rank(a) - rank(b));
}

/** The order after a room has changed places with its neighbour on the same floor. */
export function moveRoom(ordered: readonly HomeRoom[], key: string, step: -1 | 1): string[] {
  const keys = ordered.map((room) => room.key);
  const index = keys.indexOf(key);
  const neighbour = ordered[index + step];
  if (neighbour && neighbour.floorLevel === ordered[index]?.floorLevel) {
    [keys[index], keys[index + step]] = [neighbour.key, key];
  }
  return keys;
}

/** The rooms before and after one, going round at the ends. Null if there is no other. */
export function findNeighbours(ordered: readonly HomeRoom[], key: string) {
  const index = ordered.findIndex((room) => room.key === key);
  const [previous, next] = [ordered.at(index - 1), ordered[(index + 1) % ordered.length]];
  return index >= 0 && ordered.length > 1 && previous && next ? { previous, next } : null;
}
