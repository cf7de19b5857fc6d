import { meanWidth, polygonArea, shapeArea, totalArea } from '../geometry/polygon';
import { grow, regionOfRings, toShapes, unite, type Region } from '../geometry/region';
import { distance } from '../geometry/vector';
import type { Point } from '../plan/plan.schema';
import { findOutlineProblem, LEAST_ROOM_AREA_M2 } from '../plan/validateRoom';

export type TidyOutline =
  | { polygon: Point[]; tidied: boolean }
  | { polygon: null; fault: 'tooFewPoints' | 'crossesItself' | 'sliver' };

const SAME_POINT_M = 0.002;
const HAIRLINE_M = 0.01;
const SLIVER_WIDTH_M = 0.18;
/** A mended outline has to keep this much of the area that the drawn one covers. */
const KEPT_SHARE = 0.95;

function dropRepeats(points: readonly Point[]): Point[] {
  const ring: Point[] = [];
  for (const point of points) {
    const last = ring[ring.length - 1];
    if (!last || distance(last, point) > SAME_POINT_M) ring.push(point);
  }
  while (ring.length > 1 && distance(ring[0]!, ring[ring.length - 1]!) <= SAME_POINT_M) ring.pop();
  return ring;
}

function findMainOutline(region: Region): Point[] | null {
  const shapes = toShapes(region).sort((p, q) => shapeArea(q) - shapeArea(p));
  const [main] = shapes;
  if (!main || shapeArea(main) < totalArea(shapes) * KEPT_SHARE) return null;
  const outline = dropRepeats(main.outline);
  return findOutlineProblem(outline) === 'crossesItself' ? null : outline;
}

const isSliver = (ring: Point[]) =>
  polygonArea(ring) < LEAST_ROOM_AREA_M2 || meanWidth(ring) < SLIVER_WIDTH_M;

/** Drops repeated points, and mends spikes and edges that touch. A real crossing is not guessed at. */
export function tidyOutline(points: readonly Point[]): TidyOutline {
  const drawn = dropRepeats(points);
  const problem = findOutlineProblem(drawn);
  if (problem === 'tooFewPoints') return { polygon: null, fault: problem };

  let polygon: Point[] | null = drawn;
  if (problem === 'crossesItself') {
    const region = unite(regionOfRings([drawn]));
    if (region.length === 0) return { polygon: null, fault: 'sliver' };
    polygon =
      findMainOutline(region) ?? findMainOutline(grow(grow(region, -HAIRLINE_M), HAIRLINE_M));
  }
  if (!polygon) return { polygon, fault: 'crossesItself' };
  return isSliver(polygon)
    ? { polygon: null, fault: 'sliver' }
    : { polygon, tidied: polygon !== drawn };
}
