import type { Census } from '../platform/platform.typings';
import { DAY } from '../time/durations';
import type { Floorplan, Placement } from './plan.schema';

const KEPT_MS = 30 * DAY;

export interface Reconciliation {
  /** The same object when nothing changed. */
  plan: Floorplan;
  /** The platform knows none of the placed accessories: it may be another or a reset one. */
  noneSurvive: boolean;
}

/** Takes removed accessories off the map, and puts back those that return within 30 days. */
export function reconcilePlacements(plan: Floorplan, census: Census, now: number): Reconciliation {
  const exists = ({ accessoryId }: Placement) => census.ids.has(accessoryId);
  const isRemoved = (spot: Placement) => !exists(spot) && census.covers(spot.accessoryId);

  const removed = plan.placements.filter(isRemoved);
  const returned = plan.dropped.map(({ placement }) => placement).filter(exists);
  if (removed.length > 0 && returned.length === 0 && !plan.placements.some(exists)) {
    return { plan, noneSurvive: true };
  }

  const waiting = plan.dropped.filter(
    ({ placement, droppedAt }) => !exists(placement) && now - droppedAt < KEPT_MS,
  );
  if (removed.length === 0 && waiting.length === plan.dropped.length) {
    return { plan, noneSurvive: false };
  }

  const placed = new Set(plan.placements.map((spot) => spot.accessoryId));
  const roomIds = new Set(plan.rooms.map((room) => room.id));
  const restored = returned.filter(
    ({ accessoryId, roomId }) =>
      !placed.has(accessoryId) && (roomId === null || roomIds.has(roomId)),
  );
  return {
    plan: {
      ...plan,
      placements: [...plan.placements.filter((spot) => !isRemoved(spot)), ...restored],
      dropped: [...waiting, ...removed.map((placement) => ({ placement, droppedAt: now }))],
    },
    noneSurvive: false,
  };
}
