import { cornersOf } from '../../geometry/bounds';
import { indexByBox } from '../../geometry/boxIndex';
import { edgesOf } from '../../geometry/polygon';
import { advance, cross, direction, distance, dot, subtract } from '../../geometry/vector';
import type { Cell, Stretch } from './layout.typings';

/** Splits each cell's edges by what lies beyond them. A shared wall is listed from both sides. */
export function findStretches(cells: Cell[]): Stretch[] {
  const search = indexByBox(cells, (cell) => cell.box);

  return cells.flatMap((cell) => {
    const neighbours = search(cell.box).filter((other) => other !== cell);
    return edgesOf(cornersOf(cell.box)).flatMap(({ a, b }) => {
      const along = direction(a, b);
      const length = distance(a, b);
      const shared = neighbours
        .flatMap((beyond) => {
          const offsets = cornersOf(beyond.box)
            .filter((corner) => cross(along, subtract(corner, a)) === 0)
            .map((corner) => dot(along, subtract(corner, a)));
          const from = Math.max(0, Math.min(...offsets));
          const to = Math.min(length, Math.max(...offsets));
          return to > from ? { from, to, beyond } : [];
        })
        .sort((p, q) => p.from - q.from);

      const stretches: Stretch[] = [];
      let reached = 0;
      function extendTo(offset: number, beyond: Cell | null) {
        if (offset <= reached) return;
        stretches.push({
          a: advance(a, along, reached),
          b: advance(a, along, offset),
          cell,
          beyond,
        });
        reached = offset;
      }
      for (const { from, to, beyond } of shared) {
        extendTo(from, null);
        extendTo(to, beyond);
      }
      extendTo(length, null);
      return stretches;
    });
  });
}
