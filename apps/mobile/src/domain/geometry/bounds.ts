import type { Point } from '../plan/plan.schema';
import type { Bounds } from './geometry.typings';

/** The box around some points; an empty box at the origin for none. */
export function boundsOf(points: readonly Point[]): Bounds {
  if (points.length === 0) return { x: 0, y: 0, width: 0, height: 0 };
  let left = Infinity;
  let top = Infinity;
  let right = -Infinity;
  let bottom = -Infinity;
  for (const { x, y } of points) {
    left = Math.min(left, x);
    top = Math.min(top, y);
    right = Math.max(right, x);
    bottom = Math.max(bottom, y);
  }
  return { x: left, y: top, width: right - left, height: bottom - top };
}

/** Clockwise on screen from the top left. */
export const cornersOf = ({ x, y, width, height }: Bounds): Point[] => [
  { x, y },
  { x: x + width, y },
  { x: x + width, y: y + height },
  { x, y: y + height },
];

export const centreOf = (box: Bounds): Point => ({
  x: box.x + box.width / 2,
  y: box.y + box.height / 2,
});

export const mergeBounds = (boxes: readonly Bounds[]) => boundsOf(boxes.flatMap(cornersOf));

export const padBounds = (box: Bounds, margin: number): Bounds => ({
  x: box.x - margin,
  y: box.y - margin,
  width: box.width + 2 * margin,
  height: box.height + 2 * margin,
});

export const boundsAround = ({ x, y }: Point, radius: number) =>
  padBounds({ x, y, width: 0, height: 0 }, radius);

/** True also for boxes that only touch. */
export const boundsMeet = (p: Bounds, q: Bounds) =>
  p.x <= q.x + q.width && q.x <= p.x + p.width && p.y <= q.y + q.height && q.y <= p.y + p.height;

/** Of two that meet. */
export function intersectBounds(a: Bounds, b: Bounds): Bounds {
  const x = Math.max(a.x, b.x);
  const y = Math.max(a.y, b.y);
  const width = Math.min(a.x + a.width, b.x + b.width) - x;
  return { x, y, width, height: Math.min(a.y + a.height, b.y + b.height) - y };
}
