import { boundsOf } from '../geometry/bounds';
import type { Floorplan } from './plan.schema';

const MARGIN_M = 2;

/** Lets the plan's extent cover all of its rooms. */
export function fitGrid(plan: Floorplan): Floorplan {
  const box = boundsOf(plan.rooms.flatMap((room) => room.polygon));
  const width = Math.max(plan.width, Math.ceil(box.x + box.width + MARGIN_M));
  const height = Math.max(plan.height, Math.ceil(box.y + box.height + MARGIN_M));
  return width === plan.width && height === plan.height ? plan : { ...plan, width, height };
}
