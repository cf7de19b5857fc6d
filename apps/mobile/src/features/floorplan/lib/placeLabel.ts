import { centreOf } from '@/domain/geometry/bounds';
import type { RoomGeometry } from '@/domain/geometry/geometry.typings';
import { isInShapes } from '@/domain/geometry/polygon';
import type { Point } from '@/domain/plan/plan.schema';

export interface LabelBox extends Point {
  /** The most that it may take, in metres. Its point is its centre. */
  width: number;
}

interface LabelNeeds {
  /** Of the whole text, in metres. */
  width: number;
  /** In metres. */
  height: number;
  /** How near a marker's centre may come, in metres. */
  markerRadius: number;
  /** A reading goes in the middle of its room, and a name at the bottom. */
  prefersMiddle: boolean;
}

const WALL_GAP_M = 0.16;
/** A name that loses more than this says nothing, unless a good few letters are left. */
const LEAST_SHARE = 0.9;

/** Where a room's label fits inside it, clear of its markers. Null if nowhere. */
export function placeLabel(
  room: RoomGeometry,
  markers: Point[],
  needs: LabelNeeds,
): LabelBox | null {
  const { bounds, centre, shapes } = room;
  const { height, markerRadius, prefersMiddle } = needs;
  const edge = WALL_GAP_M + height * 0.7;
  const rows = [bounds.y + bounds.height - edge, centre.y, bounds.y + edge];
  if (prefersMiddle) rows.unshift(centre.y, centre.y + height);

  const outline = shapes.flatMap((shape) => [...shape.outline, ...shape.holes.flat()]);
  const fits = ({ x, y, width }: LabelBox) => {
    const corners = [-1, 1].flatMap((across) =>
      [-1, 1].map((down) => ({ x: x + (across * width) / 2, y: y + (down * height) / 2 })),
    );
    const isCovered = markers.some(
      (marker) =>
        Math.abs(marker.x - x) < width / 2 + markerRadius &&
        Math.abs(marker.y - y) < height / 2 + markerRadius,
    );
    const isCrossed = outline.some(
      (corner) => Math.abs(corner.x - x) < width / 2 && Math.abs(corner.y - y) < height / 2,
    );
    return !isCovered && !isCrossed && corners.every((corner) => isInShapes(corner, shapes));
  };

  const widest = Math.min(needs.width, bounds.width - 2 * WALL_GAP_M);
  const middle = centreOf(bounds).x;
  for (const width of [widest, widest * 0.7]) {
    if (width < needs.width * LEAST_SHARE && width < height * 3) return null;
    const slack = (bounds.width - width) / 2 - WALL_GAP_M;
    const columns = [middle, centre.x, middle - slack, middle + slack];
    const boxes = rows.flatMap((y) => columns.map((x) => ({ x, y, width })));
    const box = boxes.find(fits);
    if (box) return box;
  }
  return null;
}
