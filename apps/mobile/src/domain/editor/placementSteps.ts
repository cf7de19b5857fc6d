import type { AccessoryInfo } from '../accessory/accessory.typings';
import { groupBy } from '../plan/groupBy';
import type { Floorplan, Room } from '../plan/plan.schema';

export interface PlacementStep {
  /** Null for the last step, which has the accessories that no drawn room stands for. */
  room: Room | null;
  /** Placed or not. They stay in their step wherever they are put. */
  accessories: AccessoryInfo[];
}

/** One step for each drawn room that has accessories, from the ground floor up and then down. */
export function listPlacementSteps(
  rooms: Floorplan['rooms'],
  accessories: readonly AccessoryInfo[],
): PlacementStep[] {
  const linked = groupBy(rooms, (room) => room.platformRoomId);
  linked.delete(null);
  const byRoom = groupBy(accessories, (item) => linked.get(item.roomPlatformId)?.[0] ?? null);
  const ordered = [...rooms].sort(
    (p, q) =>
      Number(p.floorLevel < 0) - Number(q.floorLevel < 0) ||
      Math.abs(p.floorLevel) - Math.abs(q.floorLevel),
  );
  return [...ordered, null].flatMap((room) => {
    const own = byRoom.get(room);
    if (!own) return [];
    const isAuxiliary = (item: AccessoryInfo) => Number(item.traits.auxiliary ?? false);
    return { room, accessories: own.sort((p, q) => isAuxiliary(p) - isAuxiliary(q)) };
  });
}
