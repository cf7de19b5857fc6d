import { deriveFloor } from '../geometry/deriveFloor';
import { findRoomAt } from '../geometry/findRoomAt';
import type { Segment } from '../geometry/geometry.typings';
import { edgesOf, furnitureOutline, isInPolygon } from '../geometry/polygon';
import { distance, distanceToSegment, midpoint } from '../geometry/vector';
import type { Floorplan, Point } from '../plan/plan.schema';
import type { Selection, Touch } from './editor.typings';

type Aim = Pick<Touch, 'point' | 'reach'>;

export interface Handle {
  /** An edge's handle is at its middle. */
  kind: 'corner' | 'edge';
  /** Of the corner, or of the edge's first corner. */
  index: number;
  /** Where it is drawn. */
  point: Point;
}

/** An edge that is short on screen has no handle, as it would hide those of its corners. */
export function listHandles(polygon: readonly Point[], reach: number): Handle[] {
  return edgesOf(polygon).flatMap(({ a, b }, index): Handle[] => {
    const corner: Handle = { kind: 'corner', index, point: a };
    return distance(a, b) < reach * 2
      ? [corner]
      : [corner, { kind: 'edge', index, point: midpoint(a, b) }];
  });
}

function findNearest<T>(items: readonly T[], gapOf: (item: T) => number, reach: number) {
  return items.filter((item) => gapOf(item) <= reach).sort((p, q) => gapOf(p) - gapOf(q))[0];
}

export const findHandle = (polygon: readonly Point[], { point, reach }: Aim) =>
  findNearest(listHandles(polygon, reach), (handle) => distance(handle.point, point), reach);

/** What a touch picks: an opening or a free wall, then furniture, then the room. */
export function findSelectable(
  plan: Floorplan,
  level: number,
  { point, reach }: Aim,
): Selection | null {
  const isHere = (item: { floorLevel: number }) => item.floorLevel === level;
  const gapOf = ({ a, b }: Segment) => distanceToSegment(point, a, b);
  for (const part of ['openings', 'walls'] as const) {
    const found = findNearest(plan[part].filter(isHere), gapOf, reach * 0.6);
    if (found) return { part, id: found.id };
  }
  const floor = deriveFloor(plan, level);
  const item = floor.furniture.filter((piece) => isInPolygon(point, furnitureOutline(piece))).pop();
  if (item) return { part: 'furniture', id: item.id };
  const room = findRoomAt(floor, point)?.room;
  return room ? { part: 'rooms', id: room.id } : null;
}
