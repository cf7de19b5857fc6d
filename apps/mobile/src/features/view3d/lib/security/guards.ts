import type { AccessoryInfo } from '@/domain/accessory/accessory.typings';
import { isCounted } from '@/domain/accessory/accessoryRules';
import { deriveFloor } from '@/domain/geometry/deriveFloor';
import type { OpeningGeometry } from '@/domain/geometry/geometry.typings';
import { midpoint } from '@/domain/geometry/vector';
import type { Floorplan, Point } from '@/domain/plan/plan.schema';
import { resolveLinks } from '@/domain/plan/resolveLinks';
import { isSecurityDevice } from '@/domain/security/securityStatus';

/** A door or window with its contact and lock, or a security device that has no opening. */
export interface Guard extends Point {
  /** Unique in the house. */
  key: string;
  /** The floor. */
  level: number;
  /** The contact first. */
  accessoryIds: string[];
  /** The drawn rooms that it is in or between. */
  roomIds: string[];
  /** Null for a device that stands alone. */
  opening: OpeningGeometry | null;
}

export const isWatched = (accessory: AccessoryInfo) =>
  isSecurityDevice(accessory) && isCounted(accessory);

/** Every security device that is on the plan, once. */
export function listGuards(plan: Floorplan, accessories: readonly AccessoryInfo[]): Guard[] {
  const links = resolveLinks(plan, accessories);
  const atOpenings = plan.floors.flatMap(({ level }) =>
    deriveFloor(plan, level).openings.flatMap((opening): Guard[] => {
      const key = opening.opening.id;
      const { contactId, lockId } = links.get(key) ?? {};
      const accessoryIds = [contactId, lockId].flatMap((id) => id ?? []);
      const { roomIds, a, b } = opening;
      if (accessoryIds.length === 0) return [];
      return [{ key, level, accessoryIds, roomIds, opening, ...midpoint(a, b) }];
    }),
  );

  const unlinked = new Set(accessories.filter(isWatched).map(({ id }) => id));
  for (const id of atOpenings.flatMap((guard) => guard.accessoryIds)) unlinked.delete(id);
  const alone = plan.placements
    .filter(({ accessoryId, hidden }) => !hidden && unlinked.has(accessoryId))
    .map(({ accessoryId: key, floorLevel: level, roomId, x, y }): Guard => {
      const roomIds = roomId === null ? [] : [roomId];
      return { key, level, accessoryIds: [key], roomIds, opening: null, x, y };
    });
  return [...atOpenings, ...alone];
}
