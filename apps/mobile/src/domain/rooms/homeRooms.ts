import type { AccessoryInfo } from '../accessory/accessory.typings';
import type { PlatformRoom, PlatformRooms } from '../home/home.typings';
import type { Floorplan, Room } from '../plan/plan.schema';

/** A room as the user knows it: drawn, known to the platform, or both. */
export interface HomeRoom {
  /** The platform room's id, or else the drawn room's. */
  key: string;
  /** The drawn name wins. */
  name: string;
  /** Null for a room that is neither drawn nor on one of the platform's floors. */
  floorLevel: number | null;
  /** Null until it is drawn. */
  drawn: Room | null;
  /** Null for a room that was named freely. */
  platformRoom: PlatformRoom | null;
  /** Those placed in it, and those of its platform room that are placed in no other. */
  accessories: AccessoryInfo[];
  /** The same, for subscribing. */
  accessoryIds: string[];
}

export interface HomeRooms {
  /** Drawn rooms, then those not drawn yet. Trays are not rooms. */
  rooms: HomeRoom[];
  /** Accessories that belong to no room, whether or not a tray holds them. */
  roomless: AccessoryInfo[];
  /** Rooms and trays. */
  byKey: Map<string, HomeRoom>;
  /** Rooms and trays, by the id of the drawn room. */
  byDrawnId: Map<string, HomeRoom>;
  /** The room of each accessory that has one. */
  byAccessoryId: Map<string, HomeRoom>;
}

export function isTray(room: HomeRoom): boolean {
  return room.drawn?.kind === 'tray';
}

/** An accessory belongs to the room it is placed in, else to its platform room. */
export function gatherHomeRooms(
  plan: Pick<Floorplan, 'rooms' | 'placements'> | null,
  platform: PlatformRooms,
  accessories: AccessoryInfo[],
): HomeRooms {
  const platformRooms = new Map(platform.rooms.map((room) => [room.id, room]));
  const levels = new Map(platform.floors.map((floor) => [floor.id, floor.level]));
  const byKey = new Map<string, HomeRoom>();
  const byDrawnId = new Map<string, HomeRoom>();

  for (const drawn of plan?.rooms ?? []) {
    const { id, name, floorLevel, platformRoomId } = drawn;
    const key = platformRoomId === null || byKey.has(platformRoomId) ? id : platformRoomId;
    const platformRoom = platformRooms.get(platformRoomId ?? '') ?? null;
    const room = { key, name, floorLevel, drawn, platformRoom, accessories: [], accessoryIds: [] };
    byKey.set(key, room);
    byDrawnId.set(id, room);
  }
  for (const platformRoom of platform.rooms) {
    const { id: key, name, floorId } = platformRoom;
    if (byKey.has(key)) continue;
    const floorLevel = levels.get(floorId ?? '') ?? null;
    const room = { key, name, floorLevel, drawn: null, platformRoom };
    byKey.set(key, { ...room, accessories: [], accessoryIds: [] });
  }

  const placedIn = new Map(plan?.placements.map((spot) => [spot.accessoryId, spot.roomId]));
  const byAccessoryId = new Map<string, HomeRoom>();
  const roomless: AccessoryInfo[] = [];
  for (const accessory of accessories) {
    const placed = byDrawnId.get(placedIn.get(accessory.id) ?? '');
    const room = placed && !isTray(placed) ? placed : byKey.get(accessory.roomPlatformId ?? '');
    if (room) byAccessoryId.set(accessory.id, room);
    else roomless.push(accessory);
    for (const holder of new Set([room, placed])) {
      holder?.accessories.push(accessory);
      holder?.accessoryIds.push(accessory.id);
    }
  }

  const rooms = [...byKey.values()].filter((room) => !isTray(room));
  return { rooms, roomless, byKey, byDrawnId, byAccessoryId };
}
