import { ACCESSORY_TYPES, type AccessoryInfo } from '../accessory/accessory.typings';
import { boundsAround, boundsOf, padBounds } from '../geometry/bounds';
import { indexByBox } from '../geometry/boxIndex';
import { deriveFloor } from '../geometry/deriveFloor';
import type { FloorGeometry, RoomGeometry } from '../geometry/geometry.typings';
import type { NewId } from './createEmptyPlan';
import { groupBy } from './groupBy';
import { listUnplaced } from './listUnplaced';
import { placeAtOpenings, type Holders } from './placing/placeAtOpenings';
import { MARKER_M, spreadPoints } from './placing/spreadPoints';
import {
  addTrays,
  getMainLevel,
  getTrayId,
  removeEmptyTrays,
  type TrayNames,
} from './placing/trays';
import type { Floorplan, Opening, Placement, Point } from './plan.schema';
import { resolveLinks } from './resolveLinks';

export interface PlacingOptions {
  /** What the tray for each type of accessory is called, in the user's language. */
  trayNames: TrayNames;
  /** Makes a unique id. */
  newId: NewId;
  /** Epoch milliseconds. */
  now: number;
  /** Limits the work to the accessories with these ids. */
  only?: ReadonlySet<string>;
}

type Spot = Omit<Placement, 'id' | 'hidden' | 'byUser'>;

/** Lights come first, and so get the middle of a room. */
const byTypeAndName = (p: AccessoryInfo, q: AccessoryInfo) =>
  ACCESSORY_TYPES.indexOf(p.type) - ACCESSORY_TYPES.indexOf(q.type) ||
  Number(p.name > q.name) - Number(p.name < q.name);

function placeOnFloor(
  floor: FloorGeometry,
  byRoomId: Map<string, AccessoryInfo[]>,
  shown: Placement[],
  holders: Holders,
): Spot[] {
  const searchShown = indexByBox(shown, (spot) => boundsAround(spot, 0));
  const searchOpenings = indexByBox(floor.openings, ({ a, b }) => boundsOf([a, b]));

  // A small room's only door is its own, not the hall's, and a garden door is the house's.
  const isUnwalled = ({ room }: RoomGeometry) => Number(room.kind !== 'indoor');
  const rooms = [...floor.rooms].sort((p, q) => isUnwalled(p) - isUnwalled(q) || p.area - q.area);

  return rooms.flatMap((room) => {
    const roomId = room.room.id;
    const accessories = byRoomId.get(roomId)?.sort(byTypeAndName);
    if (!accessories) return [];
    const reach = padBounds(room.bounds, MARKER_M);
    const taken: Point[] = searchShown(reach);
    const openings = searchOpenings(reach).filter(({ roomIds }) => roomIds.includes(roomId));
    const points = placeAtOpenings(accessories, { room, openings, holders, taken });
    const rest = accessories.filter(({ id }) => !points.has(id));
    if (rest.length > 0) {
      spreadPoints(room, rest.length, taken).forEach((point, at) =>
        points.set(rest[at]!.id, point),
      );
    }
    return accessories.map(({ id }) => ({
      accessoryId: id,
      roomId,
      floorLevel: floor.level,
      ...points.get(id)!,
    }));
  });
}

/** An opening that was given a new sensor or lock remembers it, wherever its marker ended up. */
function recordLinks(openings: Opening[], holders: Holders, placedIds: Set<string>): Opening[] {
  return openings.map((opening) => {
    const { contactId = null, lockId = null } = holders.get(opening.id) ?? {};
    const isNew = placedIds.has(contactId ?? '') || placedIds.has(lockId ?? '');
    return isNew ? { ...opening, links: { contactId, lockId } } : opening;
  });
}

/**
 * Places whatever is unplaced, well apart, and moves nothing else. Sensors, locks and blinds go to
 * the room's free openings, accessories with no drawn room into trays, and auxiliary ones off the map.
 */
export function placeAll(
  plan: Floorplan,
  accessories: readonly AccessoryInfo[],
  { trayNames, newId, now, only }: PlacingOptions,
): Floorplan {
  const unplaced = listUnplaced(plan, accessories).filter(({ id }) => only?.has(id) ?? true);
  if (unplaced.length === 0) return plan;
  const unplacedIds = new Set(unplaced.map(({ id }) => id));
  const kept = plan.placements.filter((spot) => !unplacedIds.has(spot.accessoryId));

  const linked = groupBy(plan.rooms, (room) => room.platformRoomId);
  linked.delete(null);
  const roomIdOf = (item: AccessoryInfo) => linked.get(item.roomPlatformId)?.[0]?.id;
  const visible = unplaced.filter(({ traits }) => !traits.auxiliary);
  const byRoomId = groupBy(visible, (item) => roomIdOf(item) ?? getTrayId(item.type));
  const drawing = addTrays(
    plan,
    visible.filter((item) => !roomIdOf(item)),
    trayNames,
  );

  const holders: Holders = new Map();
  for (const [id, { contactId, lockId }] of resolveLinks(plan, accessories)) {
    holders.set(id, { ...(contactId && { contactId }), ...(lockId && { lockId }) });
  }

  const shown = groupBy(
    kept.filter((spot) => !spot.hidden),
    (spot) => spot.floorLevel,
  );
  const levels = new Set(
    drawing.rooms.filter(({ id }) => byRoomId.has(id)).map((room) => room.floorLevel),
  );
  const spots = [...levels].flatMap((level) =>
    placeOnFloor(deriveFloor(drawing, level), byRoomId, shown.get(level) ?? [], holders),
  );
  const offMap = { roomId: null, floorLevel: getMainLevel(plan), x: 0, y: 0, hidden: true };
  const added = [
    ...spots.map((spot) => ({ ...spot, hidden: false })),
    ...unplaced
      .filter(({ traits }) => traits.auxiliary)
      .map(({ id }) => ({ accessoryId: id, ...offMap })),
  ];

  return removeEmptyTrays({
    ...drawing,
    updatedAt: now,
    openings: recordLinks(plan.openings, holders, unplacedIds),
    placements: [...kept, ...added.map((spot) => ({ id: newId(), ...spot, byUser: false }))],
  });
}
