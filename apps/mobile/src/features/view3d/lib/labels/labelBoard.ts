import type { Bounds } from '@/domain/geometry/geometry.typings';
import type { Point } from '@/domain/plan/plan.schema';

import { project, type Frame, type Lens } from '../camera/camera';
import { lift } from '../mesh/solids';
import { isCovered, type Shelf } from '../stage/shelves';
import { placeLabels } from './placeLabels';

/** Where in the house a label belongs. */
export interface Pin extends Point {
  /** The floor. */
  level: number;
  /** Above that floor. */
  height: number;
  /** `beside` is at the left of the whole floor. */
  sits: 'on' | 'above' | 'beside';
}

export interface BoardLabel {
  /** Where it belongs. */
  pin: Pin;
  /** Of two that meet, the lower rank gives way. */
  rank: number;
  /** As laid out, in points. */
  size: { width: number; height: number };
  /** Given its top left corner, or null to hide. Called only when that changes. */
  move(corner: Point | null): void;
}

const EDGE = 6;

function findLeftmost({ storey, elevation }: Shelf, lens: Lens): Point | null {
  return storey.outline.reduce<Point | null>((best, corner) => {
    const shown = project(lens, lift(corner, elevation));
    return shown && (!best || shown.x < best.x) ? shown : best;
  }, null);
}

function getWanted({ pin, size }: BoardLabel, lens: Lens, area: Bounds, shelves: readonly Shelf[]) {
  const shelf = shelves.find(({ storey }) => storey.floor.level === pin.level);
  if (!shelf?.isShown) return null;
  if (pin.sits === 'beside') {
    const edge = findLeftmost(shelf, lens);
    const x = Math.max(area.x, (edge?.x ?? 0) - size.width - 2 * EDGE);
    return edge && { ...size, x, y: edge.y - size.height / 2 };
  }
  const anchor = lift(pin, shelf.elevation + pin.height);
  const shown = project(lens, anchor);
  if (!shown || isCovered(shelves, lens, anchor)) return null;
  const rise = pin.sits === 'above' ? size.height + 2 : size.height / 2;
  return { x: shown.x - size.width / 2, y: shown.y - rise, width: size.width, height: size.height };
}

/** Keeps labels over their places in the house, frame by frame and without a render. */
export class LabelBoard {
  private readonly corners = new Map<BoardLabel, Point | null | undefined>();

  private ranked: BoardLabel[] | null = null;
  private covered: readonly Bounds[] = [];

  constructor(private readonly onChange: () => void) {}

  /** Returns the way to take it off again. */
  add(label: BoardLabel): () => void {
    this.corners.set(label, undefined);
    this.ranked = null;
    this.onChange();
    return () => {
      this.corners.delete(label);
      this.ranked = null;
      this.onChange();
    };
  }

  /** The parts of the canvas that panels lie over, which labels keep out of. */
  setCovered(covered: readonly Bounds[]): void {
    this.covered = covered;
    this.onChange();
  }

  layOut(lens: Lens, frame: Frame, shelves: readonly Shelf[]): void {
    const area = {
      x: EDGE,
      y: frame.top - 4 * EDGE,
      width: frame.width - 2 * EDGE,
      height: frame.height - frame.top - frame.bottom + 6 * EDGE,
    };
    // Ties go by position, so that the order in which labels came decides nothing.
    this.ranked ??= [...this.corners.keys()].sort(
      (p, q) => q.rank - p.rank || p.pin.x - q.pin.x || p.pin.y - q.pin.y,
    );
    const places = placeLabels(
      this.ranked.map((label) => getWanted(label, lens, area, shelves)),
      area,
      this.covered,
    );
    this.ranked.forEach((label, index) => {
      const place = places[index];
      const corner = place ? { x: Math.round(place.x), y: Math.round(place.y) } : null;
      const last = this.corners.get(label);
      if (last !== undefined && last?.x === corner?.x && last?.y === corner?.y) return;
      this.corners.set(label, corner);
      label.move(corner);
    });
  }
}
