import type { Floorplan } from '../plan/plan.schema';

export function addFloor(plan: Floorplan, level: number): Floorplan {
  if (plan.floors.some((floor) => floor.level === level)) return plan;
  const floors = [...plan.floors, { level, name: null }].sort((p, q) => p.level - q.level);
  return { ...plan, floors };
}

export function renameFloor(plan: Floorplan, level: number, name: string | null): Floorplan {
  return {
    ...plan,
    floors: plan.floors.map((floor) => (floor.level === level ? { level, name } : floor)),
  };
}

/** With all that is on it. The last floor stays. */
export function removeFloor(plan: Floorplan, level: number): Floorplan {
  if (plan.floors.length === 1) return plan;
  const isElsewhere = (item: { floorLevel: number }) => item.floorLevel !== level;
  return {
    ...plan,
    floors: plan.floors.filter((floor) => floor.level !== level),
    rooms: plan.rooms.filter(isElsewhere),
    walls: plan.walls.filter(isElsewhere),
    openings: plan.openings.filter(isElsewhere),
    furniture: plan.furniture.filter(isElsewhere),
    placements: plan.placements.filter(
      (spot) => isElsewhere(spot) || (spot.hidden && !spot.roomId),
    ),
  };
}
