import { boundsOf } from '@/domain/geometry/bounds';
import type { Bounds } from '@/domain/geometry/geometry.typings';
import { ringPath } from '@/domain/geometry/svgPath';
import { groupBy } from '@/domain/plan/groupBy';
import type { Room } from '@/domain/plan/plan.schema';

export interface FloorSketch {
  /** Every room's outline, as one SVG path. */
  path: string;
  /** Around them all. */
  bounds: Bounds;
}

const sketches = new WeakMap<Room[], Map<number, FloorSketch>>();

/** Made once for a plan, and shared by all its cards. */
export function getFloorSketch(rooms: Room[], level: number): FloorSketch | undefined {
  if (!sketches.has(rooms)) {
    const places = rooms.filter(({ kind }) => kind !== 'tray');
    const floors = [...groupBy(places, ({ floorLevel }) => floorLevel)].map(([key, members]) => {
      const outlines = members.map(({ polygon }) => polygon);
      const path = outlines.map((outline) => ringPath(outline)).join('');
      return [key, { path, bounds: boundsOf(outlines.flat()) }] as const;
    });
    sketches.set(rooms, new Map(floors));
  }
  return sketches.get(rooms)?.get(level);
}
