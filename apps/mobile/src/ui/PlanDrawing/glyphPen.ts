import { cornersOf } from '@/domain/geometry/bounds';
import { formatPoint, linePath } from '@/domain/geometry/svgPath';
import { add, advance, direction, distance, rotate } from '@/domain/geometry/vector';
import type { Furniture, Point } from '@/domain/plan/plan.schema';

export function roundedOutline(ring: readonly Point[], radius: number): string {
  const corners = ring.map((corner, index) => {
    const [from, to] = [ring.length - 1, 1].map((step) => {
      const other = ring[(index + step) % ring.length]!;
      const reach = Math.min(radius, distance(corner, other) / 2);
      return formatPoint(advance(corner, direction(corner, other), reach));
    });
    return `${from}Q${formatPoint(corner)} ${to}`;
  });
  return `M${corners.join('L')}Z`;
}

export type GlyphPen = ReturnType<typeof makeGlyphPen>;

/** Draws path data in a piece's own frame: from its back left corner, before it is turned. */
export function makeGlyphPen(item: Furniture) {
  const place = ({ x, y }: Point) =>
    add(item, rotate({ x: x - item.width / 2, y: y - item.depth / 2 }, item.rotationDeg));
  return {
    box: (x: number, y: number, width: number, height: number, radius = 0.04) =>
      roundedOutline(cornersOf({ x, y, width, height }).map(place), radius),
    line: (...points: [number, number][]) => linePath(points.map(([x, y]) => place({ x, y }))),
    circle(x: number, y: number, radius: number) {
      const centre = place({ x, y });
      const arc = `a${radius} ${radius} 0 1 1`;
      const start = formatPoint({ x: centre.x - radius, y: centre.y });
      return `M${start}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
    },
  };
}
