import { deriveFloor } from '../geometry/deriveFloor';
import { findRoomAt } from '../geometry/findRoomAt';
import { roundPoint } from '../geometry/vector';
import type { NewId } from '../plan/createEmptyPlan';
import { getMainLevel, removeEmptyTrays } from '../plan/placing/trays';
import type { Floorplan, Opening, Placement, Point } from '../plan/plan.schema';

/** An automatic link ends when the user first moves the device: where it goes decides from then on. */
function releaseLink(opening: Opening, accessoryId: string): Opening {
  const { contactId = null, lockId = null } = opening.links ?? {};
  return contactId === accessoryId || lockId === accessoryId
    ? { ...opening, links: null }
    : opening;
}

function putPlacement(
  plan: Floorplan,
  accessoryId: string,
  change: Partial<Placement>,
  newId: NewId,
) {
  const old = plan.placements.find((spot) => spot.accessoryId === accessoryId);
  const fresh = {
    id: newId(),
    accessoryId,
    roomId: null,
    floorLevel: getMainLevel(plan),
    x: 0,
    y: 0,
    hidden: false,
  };
  const next: Placement = { ...fresh, ...old, ...change, byUser: true };
  return removeEmptyTrays({
    ...plan,
    placements: [...plan.placements.filter((spot) => spot !== old), next],
  });
}

/** Puts an accessory where the user dropped it, in whichever room is there. */
export function placeAccessory(
  plan: Floorplan,
  accessoryId: string,
  { point, floorLevel }: { point: Point; floorLevel: number },
  newId: NewId,
): Floorplan {
  const roomId = findRoomAt(deriveFloor(plan, floorLevel), point)?.room.id ?? null;
  const wasAutomatic = plan.placements.some(
    (spot) => spot.accessoryId === accessoryId && !spot.byUser,
  );
  const openings = wasAutomatic
    ? plan.openings.map((item) => releaseLink(item, accessoryId))
    : plan.openings;
  const change = { ...roundPoint(point), roomId, floorLevel, hidden: false };
  return putPlacement({ ...plan, openings }, accessoryId, change, newId);
}

/** "Not on map". It stays in its room's lists. */
export function hideAccessory(plan: Floorplan, accessoryId: string, newId: NewId): Floorplan {
  const old = plan.placements.find((spot) => spot.accessoryId === accessoryId);
  const room = plan.rooms.find(({ id }) => id === old?.roomId);
  const roomId = room && room.kind !== 'tray' ? room.id : null;
  return putPlacement(plan, accessoryId, { hidden: true, roomId }, newId);
}
