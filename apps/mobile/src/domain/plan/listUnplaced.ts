import type { AccessoryInfo } from '../accessory/accessory.typings';
import type { Floorplan } from './plan.schema';

/** Accessories with no placement, and those left in a tray although their room is now drawn. */
export function listUnplaced<T extends AccessoryInfo>(
  plan: Pick<Floorplan, 'rooms' | 'placements'>,
  accessories: readonly T[],
): T[] {
  const spots = new Map(plan.placements.map((spot) => [spot.accessoryId, spot]));
  const trayIds = new Set(plan.rooms.filter(({ kind }) => kind === 'tray').map(({ id }) => id));
  const drawn = new Set(plan.rooms.map((room) => room.platformRoomId));
  return accessories.filter(({ id, roomPlatformId }) => {
    const spot = spots.get(id);
    if (!spot) return true;
    const isParked = !spot.byUser && trayIds.has(spot.roomId ?? '');
    return isParked && roomPlatformId !== null && drawn.has(roomPlatformId);
  });
}
