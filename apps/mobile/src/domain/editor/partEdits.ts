import type { Segment } from '../geometry/geometry.typings';
import { edgesOf } from '../geometry/polygon';
import {
  add,
  advance,
  clamp,
  direction,
  distance,
  distanceToSegment,
  dot,
  negate,
  roundPoint,
  subtract,
} from '../geometry/vector';
import type { Floorplan, Opening, Point } from '../plan/plan.schema';
import type { Selection } from './editor.typings';

type Part = Selection['part'];
type ItemOf<P extends Part> = Floorplan[P][number];

export const OPENING_WIDTH_M = { min: 0.4, max: 6 };

export function findItem<P extends Part>(
  plan: Floorplan,
  part: P,
  id: string,
): ItemOf<P> | undefined {
  const items: ItemOf<P>[] = plan[part];
  return items.find((item) => item.id === id);
}

export function addItem<P extends Part>(plan: Floorplan, part: P, item: ItemOf<P>): Floorplan {
  return { ...plan, [part]: [...plan[part], item] };
}

export function updateItem<P extends Part>(
  plan: Floorplan,
  part: P,
  id: string,
  change: Partial<ItemOf<P>>,
): Floorplan {
  return {
    ...plan,
    [part]: plan[part].map((item) => (item.id === id ? { ...item, ...change } : item)),
  };
}

export function removeItem(plan: Floorplan, part: Part, id: string): Floorplan {
  return { ...plan, [part]: plan[part].filter((item) => item.id !== id) };
}

export const shiftPoint = (point: Point, shift: Point) => roundPoint(add(point, shift));

export const shiftSegment = ({ a, b }: Segment, shift: Point): Segment => ({
  a: shiftPoint(a, shift),
  b: shiftPoint(b, shift),
});

/** A segment of about this width on the wall nearest to a point, or null if none is within reach. */
export function fitOnWall(
  plan: Floorplan,
  level: number,
  { point, width, reach, facing }: { point: Point; width: number; reach: number; facing?: Point },
): Segment | null {
  const [nearest] = [
    ...plan.rooms
      .filter((room) => room.floorLevel === level && room.kind === 'indoor')
      .flatMap((room) => edgesOf(room.polygon)),
    ...plan.walls.filter((wall) => wall.floorLevel === level),
  ]
    .filter(({ a, b }) => distance(a, b) > OPENING_WIDTH_M.min)
    .map(({ a, b }) => ({ a, b, gap: distanceToSegment(point, a, b) }))
    .sort((p, q) => p.gap - q.gap);
  if (!nearest || nearest.gap > reach) return null;

  const length = distance(nearest.a, nearest.b);
  const half = Math.min(width, length) / 2;
  const along = direction(nearest.a, nearest.b);
  const middle = advance(
    nearest.a,
    along,
    clamp(dot(subtract(point, nearest.a), along), half, length - half),
  );
  const way = facing && dot(facing, along) < 0 ? negate(along) : along;
  return { a: roundPoint(advance(middle, way, -half)), b: roundPoint(advance(middle, way, half)) };
}

/** The next of a door's four ways to swing: to the other side, then from the other end. */
export const turnDoor = ({ a, b, flipped }: Opening): Partial<Opening> =>
  flipped ? { a: b, b: a, flipped: false } : { flipped: true };

export function resizeOpening({ a, b }: Segment, width: number): Segment {
  const along = direction(a, b);
  const growth = (width - distance(a, b)) / 2;
  return { a: roundPoint(advance(a, along, -growth)), b: roundPoint(advance(b, along, growth)) };
}
