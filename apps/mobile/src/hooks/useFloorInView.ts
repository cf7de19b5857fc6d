import { useMemo } from 'react';

import { deriveFloor } from '@/domain/geometry/deriveFloor';
import type { FloorGeometry } from '@/domain/geometry/geometry.typings';
import { getMainLevel } from '@/domain/plan/placing/trays';
import type { Floor, Placement } from '@/domain/plan/plan.schema';
import { useMapStore } from '@/store/mapStore';

import { usePlan } from './useHome';

export interface FloorInView {
  /** Those with something drawn, lowest first. */
  floors: Floor[];
  /** Of the one in view. */
  geometry: FloorGeometry;
  /** Those on the map of that floor. */
  placements: Placement[];
}

export function useFloorInView(): FloorInView {
  const plan = usePlan();
  const wanted = useMapStore((state) => state.floorLevel);
  const floors = useMemo(() => {
    const drawn = new Set(plan.rooms.map(({ floorLevel }) => floorLevel));
    return plan.floors.filter(({ level }) => drawn.has(level));
  }, [plan]);
  const level = floors.find((floor) => floor.level === wanted)?.level ?? getMainLevel({ floors });
  return useMemo(() => {
    const placements = plan.placements.filter((spot) => spot.floorLevel === level && !spot.hidden);
    return { floors, geometry: deriveFloor(plan, level), placements };
  }, [plan, floors, level]);
}
