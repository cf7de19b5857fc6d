import { boundsAround, boundsOf } from '../geometry/bounds';
import { indexByBox } from '../geometry/boxIndex';
import type { Segment } from '../geometry/geometry.typings';
import { edgesOf } from '../geometry/polygon';
import { add, distance, nearestOnSegment, roundPoint, subtract } from '../geometry/vector';
import type { Floorplan, Point } from '../plan/plan.schema';

/** Points snap to the grid's lines and halfway between them. */
const STEPS_PER_CELL = 2;
const WIDEST_SNAP_M = 0.35;

interface Snap {
  point: Point;
  /** Lowest wins: a neighbour's corner, then its edge, then the grid. */
  rank: number;
}

export type Snapper = ReturnType<typeof makeSnapper>;

export const snapToStep = ({ x, y }: Point, step: number) =>
  roundPoint({ x: Math.round(x / step) * step, y: Math.round(y / step) * step });

/** Snaps to the grid, and to the rooms and walls of this floor and the one below. */
export function makeSnapper(plan: Floorplan, level: number, reach: number, exceptId?: string) {
  const isGuide = ({ id, floorLevel }: { id: string; floorLevel: number }) =>
    id !== exceptId && (floorLevel === level || floorLevel === level - 1);
  const edges: Segment[] = [
    ...plan.rooms.filter(isGuide).flatMap((room) => edgesOf(room.polygon)),
    ...plan.walls.filter(isGuide),
  ];
  const search = indexByBox(edges, ({ a, b }) => boundsOf([a, b]));
  const radius = Math.min(reach / 2, WIDEST_SNAP_M);

  function findSnap(point: Point): Snap {
    const near = search(boundsAround(point, radius));
    const onGrid = snapToStep(point, plan.gridSize / STEPS_PER_CELL);
    const nearest = (options: Point[]) =>
      options
        .filter((option) => distance(option, point) <= radius)
        .sort((p, q) => distance(p, point) - distance(q, point))[0];

    const corner = nearest(near.flatMap(({ a, b }) => [a, b]));
    if (corner) return { point: corner, rank: 0 };
    const onEdge = nearest(near.map(({ a, b }) => nearestOnSegment(onGrid, a, b)));
    return onEdge ? { point: roundPoint(onEdge), rank: 1 } : { point: onGrid, rank: 2 };
  }

  return {
    point: (point: Point) => findSnap(point).point,

    /** Adjusts a shift so that the best-placed of some points lands on a target. */
    shift(points: readonly Point[], shift: Point): Point {
      const options = points.map((from) => {
        const moved = add(from, shift);
        const snap = findSnap(moved);
        return { shift: subtract(snap.point, from), cost: snap.rank + distance(snap.point, moved) };
      });
      return roundPoint(options.sort((p, q) => p.cost - q.cost)[0]?.shift ?? shift);
    },
  };
}
