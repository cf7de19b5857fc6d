import type { Furniture, Point } from '@/domain/plan/plan.schema';

import { PAINT, type Paint } from './mesh.const';
import type { Rise } from './mesh.typings';
import type { MeshWriter } from './meshWriter';
import { addLid, addSides } from './solids';

/** From the piece's back left corner, before it is turned. */
export type Patch = readonly [x: number, y: number, width: number, depth: number];

/** Adds a block to a piece. `soft` is the radius that its corners and top edge are eased by. */
export type Pen = (paint: Paint, patch: Patch, rise: Rise, soft?: number) => void;

export function makePen(writer: MeshWriter, item: Furniture): Pen {
  const cos = Math.cos((item.rotationDeg * Math.PI) / 180);
  const sin = Math.sin((item.rotationDeg * Math.PI) / 180);

  function place(x: number, y: number): Point {
    const u = x - item.width / 2;
    const v = y - item.depth / 2;
    return { x: item.x + u * cos - v * sin, y: item.y + u * sin + v * cos };
  }

  function trace([x, y, width, depth]: Patch, inset: number, ease: number): Point[] {
    const [left, right] = [x + inset, x + width - inset];
    const [back, front] = [y + inset, y + depth - inset];
    if (ease === 0) {
      return [place(left, back), place(right, back), place(right, front), place(left, front)];
    }
    return [
      place(left + ease, back),
      place(right - ease, back),
      place(right, back + ease),
      place(right, front - ease),
      place(right - ease, front),
      place(left + ease, front),
      place(left, front - ease),
      place(left, back + ease),
    ];
  }

  return (paint, patch, [bottom, top], soft = 0) => {
    const narrowest = Math.min(patch[2], patch[3]);
    if (narrowest <= 0) return;
    const brush = { slot: PAINT[paint] };
    const ease = Math.min(soft, narrowest / 4, top - bottom);
    const ring = trace(patch, 0, ease);
    const lid = ease === 0 ? ring : trace(patch, ease * 0.7, ease * 0.6);
    addSides(writer, ring, ring, [bottom, top - ease * 0.7], brush);
    if (ease > 0) addSides(writer, ring, lid, [top - ease * 0.7, top], brush);
    addLid(writer, lid, top, brush);
  };
}
