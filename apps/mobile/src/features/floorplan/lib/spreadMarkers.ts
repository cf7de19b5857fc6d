import { padBounds } from '@/domain/geometry/bounds';
import type { RoomGeometry } from '@/domain/geometry/geometry.typings';
import { isInShapes } from '@/domain/geometry/polygon';
import { clamp, distance } from '@/domain/geometry/vector';
import type { Point } from '@/domain/plan/plan.schema';

const ROUNDS = 16;
const MOST_MARKERS = 40;
/** Each as a share of the reach. */
const FURTHEST_NUDGE = 0.7;
const WALL_GAP = 0.25;
const OVERSHOOT = 0.04;

/**
 * Nudges a room's markers apart until each has `reach` metres to itself, since a lamp that is a
 * little out of place still takes one tap and a cluster takes two. Null if the room is too full.
 */
export function spreadMarkers<T extends Point>(
  markers: T[],
  room: Pick<RoomGeometry, 'bounds' | 'shapes'>,
  reach: number,
): T[] | null {
  const inner = padBounds(room.bounds, -WALL_GAP * reach);
  const places = (inner.width / reach + 1) * (inner.height / reach + 1);
  if (markers.length > Math.min(MOST_MARKERS, places) || inner.width < 0) return null;

  const moved = markers.map((marker) => ({ ...marker }));
  const push = (marker: Point, x: number, y: number) => {
    marker.x = clamp(marker.x + x, inner.x, inner.x + inner.width);
    marker.y = clamp(marker.y + y, inner.y, inner.y + inner.height);
  };
  for (let round = 0; round < ROUNDS; round++) {
    let isCrowded = false;
    for (const [index, a] of moved.entries()) {
      for (const b of moved.slice(0, index)) {
        const gap = distance(a, b);
        if (gap >= reach) continue;
        if (gap === 0) return null;
        isCrowded = true;
        const share = (reach * (1 + OVERSHOOT) - gap) / gap / 2;
        const [x, y] = [(a.x - b.x) * share, (a.y - b.y) * share];
        push(a, x, y);
        push(b, -x, -y);
      }
    }
    if (isCrowded) continue;
    const isNear = (marker: Point, index: number) => {
      const nudge = distance(marker, markers[index] as Point);
      return nudge === 0 || (nudge <= FURTHEST_NUDGE * reach && isInShapes(marker, room.shapes));
    };
    return moved.every(isNear) ? moved : null;
  }
  return null;
}
