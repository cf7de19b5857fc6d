import type * as v from 'valibot';

import { boundsOf, padBounds } from '../geometry/bounds';
import { indexByBox } from '../geometry/boxIndex';
import { groupBy } from '../plan/groupBy';
import type { Room } from '../plan/plan.schema';
import type { Refusal } from './planFile.typings';

export const MAX_FILE_BYTES = 10 * 1024 * 1024;
/** Android cannot read back a stored value of 2 MB. This leaves a margin for later edits. */
export const MAX_PLAN_LENGTH = 1_800_000;
export const MAX_ROOMS = 1000;
const MAX_ROOM_CORNERS = 1000;
const MAX_PARTS = 50_000;
const MAX_OVERLAPS = 20_000;

type Outlined = Pick<Room, 'polygon' | 'floorLevel'>;

/** Refuses what would take the app minutes to draw. `extras` counts openings, walls and furniture. */
export function checkDetail(rooms: readonly Outlined[], extras: number): Refusal | null {
  const corners = rooms.map(({ polygon }) => polygon.length);
  const parts = corners.reduce((sum, count) => sum + count, extras);
  if (parts > MAX_PARTS || corners.some((count) => count > MAX_ROOM_CORNERS)) {
    return { cause: 'tooDetailed' };
  }

  let overlaps = 0;
  for (const floor of groupBy(rooms, (room) => room.floorLevel).values()) {
    const boxes = floor.map(({ polygon }) => boundsOf(polygon));
    const search = indexByBox(boxes, (box) => box);
    for (const box of boxes) {
      overlaps += search(padBounds(box, -0.01)).length - 1;
      if (overlaps > MAX_OVERLAPS) return { cause: 'tooManyOverlaps' };
    }
  }
  return null;
}

/** Names the first value that a schema turned down, as in `rooms[2].polygon[0].x`. */
export function refuseValue([issue]: [v.BaseIssue<unknown>, ...unknown[]]): Refusal {
  const steps = (issue.path ?? []).map(({ key }) =>
    typeof key === 'number' ? `[${key}]` : `.${String(key)}`,
  );
  return { cause: 'badValue', subject: steps.join('').slice(1) };
}
