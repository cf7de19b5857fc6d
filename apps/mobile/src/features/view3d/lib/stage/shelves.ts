import { isInShapes } from '@/domain/geometry/polygon';
import type { Point } from '@/domain/plan/plan.schema';

import type { Lens } from '../camera/camera';
import { INNER_WALL_LOW_M, SLAB_M } from '../mesh/mesh.const';
import type { Storey, Vec3 } from '../mesh/mesh.typings';
import { lift } from '../mesh/solids';

export const ARRANGEMENTS = ['single', 'stacked', 'apart'] as const;
export type Arrangement = (typeof ARRANGEMENTS)[number];

/** Where a storey stands. */
export interface Shelf {
  /** What stands there. */
  storey: Storey;
  /** False for the other floors, while one shows alone. */
  isShown: boolean;
  /** Of its floor surface. */
  elevation: number;
  /** Inner walls rise to carry the floor above. */
  innerHeight: number;
}

/** The air between floors that are pulled apart, against the size of the floor. */
const GAP_SHARE = 0.5;

export function arrangeShelves(
  storeys: readonly Storey[],
  arrangement: Arrangement,
  level: number,
): Shelf[] {
  let next = 0;
  return storeys.map((storey, index) => {
    const elevation = next;
    const { width, height } = storey.geometry.bounds;
    const gap = arrangement === 'apart' ? GAP_SHARE * Math.sqrt(width * height) : 0;
    next += storey.height + SLAB_M + gap;
    const carries = arrangement === 'stacked' && index < storeys.length - 1;
    return {
      storey,
      elevation,
      isShown: arrangement !== 'single' || storey.floor.level === level,
      innerHeight: carries ? storey.height : INNER_WALL_LOW_M,
    };
  });
}

/** Some corners of a storey, at its floor and at the top of its walls. */
export const raiseCorners = ({ storey, elevation }: Shelf, corners: readonly Point[]): Vec3[] =>
  corners.flatMap((corner) => [
    lift(corner, elevation - SLAB_M),
    lift(corner, elevation + storey.height),
  ]);

/** Whether a floor above hides a point from the camera. */
export function isCovered(shelves: readonly Shelf[], { eye }: Lens, [x, y, z]: Vec3): boolean {
  return shelves.some(({ storey, isShown, elevation }) => {
    if (!isShown || elevation <= y || elevation >= eye[1]) return false;
    const share = (elevation - y) / (eye[1] - y);
    const crossing = { x: x + (eye[0] - x) * share, y: z + (eye[2] - z) * share };
    return isInShapes(crossing, storey.geometry.footprint);
  });
}
