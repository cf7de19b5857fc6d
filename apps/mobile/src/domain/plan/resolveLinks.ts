import type { AccessoryInfo, AccessoryKind } from '../accessory/accessory.typings';
import { boundsAround, boundsOf } from '../geometry/bounds';
import { indexByBox } from '../geometry/boxIndex';
import { deriveFloor } from '../geometry/deriveFloor';
import { distanceToSegment } from '../geometry/vector';
import { isLocking } from '../security/securityStatus';
import type { Floorplan, Opening } from './plan.schema';

export type OpeningLinks = NonNullable<Opening['links']>;

/** How near a sensor or lock has to be placed to count as beside an opening. */
const BESIDE_M = 1;
/** Hubs often class a window's sensor as a door's, so the other kind fits too, but comes second. */
const OTHER_KIND_M = 0.5;

const WATCHED_OPENING: Partial<Record<AccessoryKind, Opening['kind']>> = {
  door: 'door',
  entry: 'door',
  gate: 'door',
  window: 'window',
  vent: 'window',
  garage: 'garage',
};

/** The kind of opening whose state an accessory tells, if any. */
export const getWatchedKind = ({ kind }: AccessoryInfo) => WATCHED_OPENING[kind] ?? null;

export function getLinkRole(accessory: AccessoryInfo): keyof OpeningLinks | null {
  if (accessory.traits.group) return null;
  if (isLocking(accessory)) return 'lockId';
  return getWatchedKind(accessory) ? 'contactId' : null;
}

function listNeighbours(plan: Floorplan, free: Map<string, AccessoryInfo>) {
  const searches = new Map(
    plan.floors.map(({ level }) => {
      const open = deriveFloor(plan, level).openings.filter(
        ({ opening }) => opening.links === null && opening.kind !== 'passage',
      );
      return [level, indexByBox(open, ({ a, b }) => boundsOf([a, b]))];
    }),
  );
  return plan.placements.flatMap((spot) => {
    const accessory = free.get(spot.accessoryId);
    const role = accessory && getLinkRole(accessory);
    if (!role || spot.hidden) return [];
    const near = searches.get(spot.floorLevel)?.(boundsAround(spot, BESIDE_M)) ?? [];
    return near.flatMap(({ opening, a, b, roomIds }) => {
      const gap = distanceToSegment(spot, a, b);
      if (gap > BESIDE_M || (spot.roomId !== null && !roomIds.includes(spot.roomId))) return [];
      const fits = opening.kind === (getWatchedKind(accessory) ?? 'door');
      if (!fits && role === 'lockId' && opening.kind === 'window') return [];
      return { opening, accessory, role, cost: fits ? gap : gap + OTHER_KIND_M };
    });
  });
}

/**
 * The contact sensor and lock of each opening that has either, by opening id: the ones the user
 * chose, or else the nearest that are placed beside it. An accessory serves one opening at most
 * by being near it.
 */
export function resolveLinks(
  plan: Floorplan,
  accessories: readonly AccessoryInfo[],
): Map<string, OpeningLinks> {
  const linkable = new Map(accessories.filter(getLinkRole).map((item) => [item.id, item]));
  const free = new Map(linkable);
  const resolved = new Map<string, OpeningLinks>();

  function link(opening: Opening, role: keyof OpeningLinks, accessoryId: string) {
    const links = resolved.get(opening.id) ?? { contactId: null, lockId: null };
    resolved.set(opening.id, { ...links, [role]: accessoryId });
    free.delete(accessoryId);
  }

  for (const opening of plan.openings) {
    for (const role of ['contactId', 'lockId'] as const) {
      const id = opening.links?.[role];
      if (id && linkable.has(id)) link(opening, role, id);
    }
  }
  if (free.size === 0) return resolved;

  const neighbours = listNeighbours(plan, free).sort((p, q) => p.cost - q.cost);
  for (const { opening, accessory, role } of neighbours) {
    if (free.has(accessory.id) && !resolved.get(opening.id)?.[role]) {
      link(opening, role, accessory.id);
    }
  }
  return resolved;
}
