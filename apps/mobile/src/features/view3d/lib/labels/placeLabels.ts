import type { Bounds } from '@/domain/geometry/geometry.typings';
import { clamp } from '@/domain/geometry/vector';

const GAP = 3;
/** How far a label may slide from its place, against its own size, before it hides. */
const MOST_SLIDE = { x: 0.4, y: 0.85 };

/** Whether a box, put at a corner, comes within a margin of another. */
const meets = (
  x: number,
  y: number,
  box: Bounds,
  other: Bounds,
  marginX = GAP / 2,
  marginY = marginX,
) =>
  x < other.x + other.width + marginX &&
  other.x < x + box.width + marginX &&
  y < other.y + other.height + marginY &&
  other.y < y + box.height + marginY;

// This runs for every label in every frame, so it works on numbers and makes few objects.
function findPlace(box: Bounds, area: Bounds, taken: readonly Bounds[]): Bounds | null {
  const { width, height } = box;
  const right = area.x + area.width - width;
  const bottom = area.y + area.height - height;
  const x = clamp(box.x, area.x, right);
  const y = clamp(box.y, area.y, bottom);
  if (Math.abs(x - box.x) > width * 0.6 || Math.abs(y - box.y) > height) return null;

  const reachX = width * MOST_SLIDE.x;
  const reachY = height * MOST_SLIDE.y;
  const near = taken.filter((other) => meets(x, y, box, other, reachX + GAP, reachY + GAP));
  let best: Bounds | null = null;
  let leastSlide = 1;
  function consider(left: number, top: number) {
    const slide = Math.abs(left - x) / reachX + Math.abs(top - y) / reachY;
    if (slide > leastSlide || left < area.x || left > right || top < area.y || top > bottom) return;
    if (near.some((other) => meets(left, top, box, other))) return;
    best = { x: left, y: top, width, height };
    leastSlide = slide;
  }
  consider(x, y);
  if (best) return best;
  for (const other of near) {
    consider(x, other.y - height - GAP);
    consider(x, other.y + other.height + GAP);
    consider(other.x - width - GAP, y);
    consider(other.x + other.width + GAP, y);
  }
  return best;
}

/** Earlier labels win. A later one slides a little to clear them, or else is hidden: null. */
export function placeLabels(
  wanted: readonly (Bounds | null)[],
  area: Bounds,
  covered: readonly Bounds[] = [],
): (Bounds | null)[] {
  const taken = [...covered];
  return wanted.map((box) => {
    const place = box && findPlace(box, area, taken);
    if (place) taken.push(place);
    return place;
  });
}
