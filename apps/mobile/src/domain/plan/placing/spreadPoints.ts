import { boundsAround, boundsMeet } from '../../geometry/bounds';
import { indexByBox } from '../../geometry/boxIndex';
import type { Bounds, RoomGeometry } from '../../geometry/geometry.typings';
import { distanceToEdges, edgesOf, isInShapes, ringsOf } from '../../geometry/polygon';
import { distance, roundPoint } from '../../geometry/vector';
import type { Point } from '../plan.schema';
import { getNameStrip } from './nameStrip';

/** A 44 pt marker covers about this much of a home that fills a phone. */
export const MARKER_M = 1.45;
const TIGHTEN = 0.94;
/** In a larger room an even grid loses little to a few markers in its way. */
const PACKED_M2 = 80;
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

/** Takes points in order, passing over each that is too near one already taken. */
function packTightly(points: Point[], gap: number): Point[] {
  const packed: Point[] = [];
  for (const point of points) {
    if (packed.every((other) => distance(point, other) >= gap)) packed.push(point);
  }
  return packed;
}

/**
 * Spots for new markers in a room: the widest even grid that has enough free cells. They run from
 * the middle outwards, or like text in a tray.
 */
export function spreadPoints(geometry: RoomGeometry, count: number, taken: Point[]): Point[] {
  const { bounds, shapes, centre, room } = geometry;
  const nameStrip = getNameStrip(bounds);
  const box = { ...bounds, height: bounds.height - nameStrip.height };
  const edges = ringsOf(shapes).flatMap(edgesOf);
  const searchTaken = indexByBox(taken, (point) => boundsAround(point, 0));
  const area = box.width * box.height;
  const tightest = Math.max(0.02, Math.sqrt(area / MOST_CANDIDATES));

  const isFree = (point: Point, gap: number, margin: number) =>
    isInShapes(point, shapes) &&
    distanceToEdges(point, edges) >= Math.min(margin, geometry.clearance / 2) &&
    searchTaken(boundsAround(point, gap)).every((other) => distance(point, other) >= gap);

  for (let spacing = Math.sqrt(area / count) * 1.3; spacing > tightest; spacing *= TIGHTEN) {
    const gap = Math.min(spacing, MARKER_M);
    const cells = listCellCentres(box, spacing);
    let free = cells.length < count ? [] : cells.filter((point) => isFree(point, gap, gap / 3));
    // Rather than crowd the grid, fit the markers round those that are in its way.
    if (
      free.length < count &&
      spacing <= MARKER_M &&
      spacing > MARKER_M * 0.8 &&
      area < PACKED_M2
    ) {
      const fine = listCellCentres(bounds, gap / 6).filter(
        (point) =>
          !boundsMeet(nameStrip, boundsAround(point, gap / 3)) && isFree(point, gap, gap * 0.45),
      );
      free = packTightly(fine, gap);
    }
    if (free.length < count) continue;
    if (room.kind !== 'tray') free.sort((p, q) => distance(p, centre) - distance(q, centre));
    return free.slice(0, count);
  }
  return Array.from({ length: count }, () => roundPoint(centre));
}
