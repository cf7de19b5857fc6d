import { boundsMeet, mergeBounds } from './bounds';
import type { Bounds } from './geometry.typings';
import { clamp } from './vector';

/** Gives the items whose boxes meet a box, in their original order. */
export type BoxSearch<T> = (box: Bounds) => T[];

/** A uniform grid over fixed items, which keeps neighbour searches from being quadratic. */
export function indexByBox<T>(items: readonly T[], boxOf: (item: T) => Bounds): BoxSearch<T> {
  const boxes = items.map(boxOf);
  const extent = mergeBounds(boxes);
  const side = Math.ceil(Math.sqrt(items.length)) || 1;
  const cells: number[][] = [];

  const slot = (offset: number, span: number) =>
    clamp(Math.floor((offset / (span || 1)) * side), 0, side - 1);

  function visitCells(box: Bounds, visit: (cell: number) => void) {
    const firstColumn = slot(box.x - extent.x, extent.width);
    const lastColumn = slot(box.x + box.width - extent.x, extent.width);
    const lastRow = slot(box.y + box.height - extent.y, extent.height);
    for (let row = slot(box.y - extent.y, extent.height); row <= lastRow; row++) {
      for (let column = firstColumn; column <= lastColumn; column++) visit(row * side + column);
    }
  }

  boxes.forEach((box, index) => visitCells(box, (cell) => (cells[cell] ??= []).push(index)));

  return (box) => {
    const found = new Set<number>();
    visitCells(box, (cell) => {
      for (const index of cells[cell] ?? []) if (boundsMeet(boxes[index]!, box)) found.add(index);
    });
    return [...found].sort((p, q) => p - q).map((index) => items[index]!);
  };
}
