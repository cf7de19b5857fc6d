import { boundsAround } from '../../geometry/bounds';
import { indexByBox } from '../../geometry/boxIndex';
import type { Bounds, RoomGeometry } from '../../geometry/geometry.typings';
import { distanceToEdges, edgesOf, isInShapes, ringsOf } from '../../geometry/polygon';
import { distance, roundPoint } from '../../geometry/vector';
import type { Point } from '../plan.schema';
import { getNameStrip } from './nameStrip';

/** A 44 pt marker covers about this much of a home that fills a phone. */
export const MARKER_M = 1.45;
const TIGHTEN = 0.94;
const MOST_CANDIDATES = 50_000;

function listCellCentres(box: Bounds, spacing: number): Point[] {
  const columns = Math.max(1, Math.floor(box.width / spacing));
  const rows = Math.max(1, Math.floor(box.height / spacing));
  return Array.from({ length: columns * rows }, (_, index) =>
    roundPoint({
      x: box.x + (box.width * ((index % columns) + 0.5)) / columns,
      y: box.y + (box.height * (Math.floor(index / columns) + 0.5)) / rows,
    }),
  );
}

/**
 * Spots for new markers in a room: the widest even grid that has enough free cells. They run from
 * the middle outwards, or like text in a tray.
 */
export function spreadPoints(geometry: RoomGeometry, count: number, taken: Point[]): Point[] {
  const { bounds, shapes, centre, room } = geometry;
  const box = { ...bounds, height: bounds.height - getNameStrip(bounds).height };
  const edges = ringsOf(shapes).flatMap(edgesOf);
  const searchTaken = indexByBox(taken, (point) => boundsAround(point, 0));
  const area = box.width * box.height;
  const tightest = Math.max(0.02, Math.sqrt(area / MOST_CANDIDATES));

  for (let spacing = Math.sqrt(area / count) * 1.3; spacing > tightest; spacing *= TIGHTEN) {
    const gap = Math.min(spacing, MARKER_M);
    const cells = listCellCentres(box, spacing);
    if (cells.length < count) continue;
    const free = cells.filter(
      (point) =>
        isInShapes(point, shapes) &&
        distanceToEdges(point, edges) >= Math.min(gap / 3, geometry.clearance / 2) &&
        searchTaken(boundsAround(point, gap)).every((other) => distance(point, other) >= gap),
    );
    if (free.length < count) continue;
    if (room.kind !== 'tray') free.sort((p, q) => distance(p, centre) - distance(q, centre));
    return free.slice(0, count);
  }
  return Array.from({ length: count }, () => roundPoint(centre));
}
