import type { Bounds } from '@/domain/geometry/geometry.typings';
import { clamp } from '@/domain/geometry/vector';

const GAP = 3;
/** How far a label may slide from its place, against its own size, before it hides. */
const MOST_SLIDE = { x: 0.4, y: 0.85 };

const overlaps = (p: Bounds, q: Bounds) =>
  p.x < q.x + q.width + GAP / 2 &&
  q.x < p.x + p.width + GAP / 2 &&
  p.y < q.y + q.height + GAP / 2 &&
  q.y < p.y + p.height + GAP / 2;

const confine = (box: Bounds, area: Bounds): Bounds => ({
  ...box,
  x: clamp(box.x, area.x, area.x + area.width - box.width),
  y: clamp(box.y, area.y, area.y + area.height - box.height),
});

function findPlace(wanted: Bounds, area: Bounds, taken: readonly Bounds[]): Bounds | null {
  const box = confine(wanted, area);
  if (Math.abs(box.x - wanted.x) > box.width * 0.6 || Math.abs(box.y - wanted.y) > box.height) {
    return null;
  }
  const blockers = taken.filter((other) => overlaps(box, other));
  if (blockers.length === 0) return box;
  const getSlide = ({ x, y }: Bounds) =>
    Math.abs(x - box.x) / (box.width * MOST_SLIDE.x) +
    Math.abs(y - box.y) / (box.height * MOST_SLIDE.y);
  const places = blockers.flatMap((other) => [
    { ...box, y: other.y - box.height - GAP },
    { ...box, y: other.y + other.height + GAP },
    { ...box, x: other.x - box.width - GAP },
    { ...box, x: other.x + other.width + GAP },
  ]);
  return (
    places
      .map((place) => confine(place, area))
      .filter((place) => getSlide(place) <= 1)
      .sort((p, q) => getSlide(p) - getSlide(q))
      .find((place) => !taken.some((other) => overlaps(place, other))) ?? null
  );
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
