import type { Floorplan } from './plan.schema';

export type NewId = () => string;

export function createEmptyPlan(homeId: string, newId: NewId, now: number): Floorplan {
  return {
    id: newId(),
    homeId,
    width: 16,
    height: 16,
    gridSize: 0.5,
    northDeg: 0,
    updatedAt: now,
    floors: [{ level: 0, name: null }],
    rooms: [],
    walls: [],
    openings: [],
    furniture: [],
    placements: [],
    dropped: [],
  };
}
