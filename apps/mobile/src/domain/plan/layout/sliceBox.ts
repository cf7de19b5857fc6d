import type { Bounds } from '../../geometry/geometry.typings';
import { clamp } from '../../geometry/vector';

const STEP_M = 0.25;
/** What a marker takes up, with the space that keeps it apart from the next. */
export const MARKER_AREA_M2 = 2.6;

export const toStep = (metres: number) => Math.round(metres / STEP_M) * STEP_M;

export type Boxed<T> = T & { box: Bounds };

export const sumAreas = (items: readonly { area: number }[]) =>
  items.reduce((sum, item) => sum + item.area, 0);

/**
 * Tiles a box with the items, in order and in proportion to their areas, by cutting across its
 * longer side. `pickShare` says what part of the area should come before each cut.
 */
export function sliceBox<T extends { area: number }>(
  box: Bounds,
  items: readonly T[],
  pickShare: () => number = () => 0.5,
): Boxed<T>[] {
  if (items.length <= 1) return items.map((item) => ({ ...item, box }));
  const total = sumAreas(items);
  const wanted = total * pickShare();
  let count = 1;
  let area = items[0]!.area;
  while (count < items.length - 1 && area + items[count]!.area / 2 < wanted) {
    area += items[count++]!.area;
  }

  const [start, size] =
    box.width > box.height ? (['x', 'width'] as const) : (['y', 'height'] as const);
  const length = clamp(toStep((box[size] * area) / total), STEP_M, box[size] - STEP_M);
  const first = { ...box, [size]: length };
  const second = { ...box, [start]: box[start] + length, [size]: box[size] - length };
  return [
    ...sliceBox(first, items.slice(0, count), pickShare),
    ...sliceBox(second, items.slice(count), pickShare),
  ];
}
