import type { Furniture, Point } from '../plan/plan.schema';
import { boundsOf, cornersOf, padBounds } from './bounds';
import { indexByBox } from './boxIndex';
import type { Segment, Shape } from './geometry.typings';
import {
  add,
  advance,
  cross,
  direction,
  distanceToSegment,
  rotate,
  subtract,
  turnRight,
} from './vector';

const TOUCH_M = 0.0005;

export const edgesOf = (ring: readonly Point[]): Segment[] =>
  ring.map((a, index) => ({ a, b: ring[(index + 1) % ring.length]! }));

export const ringsOf = (shapes: readonly Shape[]): Point[][] =>
  shapes.flatMap((shape) => [shape.outline, ...shape.holes]);

/** Positive for a ring that runs clockwise on screen. */
export function signedArea(ring: readonly Point[]): number {
  let twice = 0;
  for (let index = 0; index < ring.length; index++) {
    twice += cross(ring[index]!, ring[(index + 1) % ring.length]!);
  }
  return twice / 2;
}

export const polygonArea = (ring: readonly Point[]) => Math.abs(signedArea(ring));

export const shapeArea = ({ outline, holes }: Shape) =>
  holes.reduce((area, hole) => area - polygonArea(hole), polygonArea(outline));

export const totalArea = (shapes: readonly Shape[]) =>
  shapes.reduce((area, shape) => area + shapeArea(shape), 0);

/** The width of a thin strip with this area and perimeter, which tells slivers from rooms. */
export function meanWidth(ring: readonly Point[]): number {
  const perimeter = edgesOf(ring).reduce(
    (sum, { a, b }) => sum + Math.hypot(b.x - a.x, b.y - a.y),
    0,
  );
  return perimeter === 0 ? 0 : (2 * polygonArea(ring)) / perimeter;
}

export function isInPolygon(point: Point, ring: readonly Point[]): boolean {
  let inside = false;
  for (let index = 0, previous = ring.length - 1; index < ring.length; previous = index++) {
    const a = ring[index]!;
    const b = ring[previous]!;
    const straddles = a.y > point.y !== b.y > point.y;
    if (straddles && point.x < a.x + ((b.x - a.x) * (point.y - a.y)) / (b.y - a.y))
      inside = !inside;
  }
  return inside;
}

export const isInShapes = (point: Point, shapes: readonly Shape[]) =>
  shapes.some(
    ({ outline, holes }) =>
      isInPolygon(point, outline) && !holes.some((hole) => isInPolygon(point, hole)),
  );

export const distanceToEdges = (point: Point, edges: readonly Segment[]) =>
  edges.reduce((least, { a, b }) => Math.min(least, distanceToSegment(point, a, b)), Infinity);

const sideOf = (point: Point, { a, b }: Segment) => cross(subtract(b, a), subtract(point, a));

const touches = (point: Point, { a, b }: Segment) => distanceToSegment(point, a, b) < TOUCH_M;

const crosses = (p: Segment, q: Segment) =>
  sideOf(p.a, q) * sideOf(p.b, q) < 0 && sideOf(q.a, p) * sideOf(q.b, p) < 0;

/** True if edges cross, or a corner lies on an edge that is not its own. */
export function intersectsItself(ring: readonly Point[]): boolean {
  const edges = edgesOf(ring);
  const boxOf = ({ a, b }: Segment) => padBounds(boundsOf([a, b]), TOUCH_M);
  const search = indexByBox(edges, boxOf);
  return edges.some((edge, index) => {
    const next = edges[(index + 1) % edges.length];
    const previous = edges[(index + edges.length - 1) % edges.length];
    return search(boxOf(edge)).some((other) => {
      if (other === edge || other === previous) return false;
      return touches(edge.a, other) || (other !== next && crosses(edge, other));
    });
  });
}

/** The rectangle of a given width around a segment, clockwise on screen. */
export function bandAround({ a, b }: Segment, width: number, overhang = 0): Point[] {
  const along = direction(a, b);
  const across = turnRight(along);
  const start = advance(a, along, -overhang);
  const end = advance(b, along, overhang);
  return [
    advance(start, across, -width / 2),
    advance(end, across, -width / 2),
    advance(end, across, width / 2),
    advance(start, across, width / 2),
  ];
}

export function furnitureOutline(item: Omit<Furniture, 'id' | 'floorLevel'>): Point[] {
  const { width, depth } = item;
  return cornersOf({ x: -width / 2, y: -depth / 2, width, height: depth }).map((corner) =>
    add(item, rotate(corner, item.rotationDeg)),
  );
}
