import type { Furniture } from '@/domain/plan/plan.schema';

import { makeGlyphPen, type GlyphPen } from './glyphPen';

export interface Glyph {
  /** Path data that is filled and outlined. */
  body: string[];
  /** Lines drawn over it. */
  detail: string[];
}

type DrawGlyph = (pen: GlyphPen, width: number, depth: number) => Glyph;

const CHAIR = { width: 0.42, depth: 0.24, gap: 0.04 };
/** A table that is narrower than this is a side table, with no chairs. */
const DINING_TABLE_M = 0.7;
const TREAD_M = 0.27;

/** The middles of equal parts of a length, each about `size` long. */
function divide(length: number, size: number): number[] {
  const count = Math.max(1, Math.floor(length / size));
  return Array.from({ length: count }, (_, index) => (length * (index + 0.5)) / count);
}

/** Where those parts meet. */
function seams(length: number, size: number): number[] {
  const middles = divide(length, size);
  return middles.slice(1).map((middle) => middle - middles[0]!);
}

const drawBed: DrawGlyph = (pen, width, depth) => {
  const middles = divide(width - 0.12, 0.62);
  const pillow = Math.min(0.7, (width - 0.12) / middles.length - 0.1);
  return {
    body: [pen.box(0, 0, width, depth, 0.1)],
    detail: [
      ...middles.map((x) =>
        pen.box(x + 0.06 - pillow / 2, depth * 0.06, pillow, depth * 0.17, 0.1),
      ),
      ...[0.3, 0.41].map((share) => pen.line([0, depth * share], [width, depth * share])),
    ],
  };
};

const drawSofa: DrawGlyph = (pen, width, depth) => {
  const arm = Math.min(0.2, width / 5);
  const back = Math.min(0.24, depth / 3);
  return {
    body: [pen.box(0, 0, width, depth, 0.16)],
    detail: [
      pen.line([arm, depth], [arm, back], [width - arm, back], [width - arm, depth]),
      ...seams(width - 2 * arm, 0.58).map((x) => pen.line([arm + x, back], [arm + x, depth])),
    ],
  };
};

const drawTable: DrawGlyph = (pen, width, depth) => {
  const seats = Math.min(width, depth) < DINING_TABLE_M ? [] : divide(Math.max(width, depth), 0.6);
  const chairs = seats.flatMap((at) =>
    [-CHAIR.depth - CHAIR.gap, Math.min(width, depth) + CHAIR.gap].map((out) =>
      width >= depth
        ? pen.box(at - CHAIR.width / 2, out, CHAIR.width, CHAIR.depth, 0.1)
        : pen.box(out, at - CHAIR.width / 2, CHAIR.depth, CHAIR.width, 0.1),
    ),
  );
  return { body: [pen.box(0, 0, width, depth, 0.12), ...chairs], detail: [] };
};

const drawCounter: DrawGlyph = (pen, width, depth) => {
  const sink = pen.box(width * 0.25 - 0.28, depth * 0.2, 0.56, depth * 0.6, 0.1);
  const hob = [-0.14, 0.14].flatMap((x) =>
    [0.3, 0.7].map((share) => pen.circle(width * 0.72 + x, depth * share, 0.08)),
  );
  return { body: [pen.box(0, 0, width, depth)], detail: width < 1.8 ? [] : [sink, ...hob] };
};

const drawWardrobe: DrawGlyph = (pen, width, depth) => ({
  body: [pen.box(0, 0, width, depth)],
  detail: [
    pen.line([0, depth * 0.82], [width, depth * 0.82]),
    ...seams(width, 0.48).map((x) => pen.line([x, 0], [x, depth])),
  ],
});

const drawDesk: DrawGlyph = (pen, width, depth) => ({
  body: [
    pen.box(0, 0, width, depth, 0.06),
    pen.box(width / 2 - 0.24, depth + CHAIR.gap, 0.48, 0.36, 0.16),
  ],
  detail: [
    pen.line([width * 0.3, depth * 0.24], [width * 0.7, depth * 0.24]),
    pen.box(width * 0.35, depth * 0.52, width * 0.3, depth * 0.22),
  ],
});

const drawBath: DrawGlyph = (pen, width, depth) => {
  const rim = Math.min(0.09, width / 6, depth / 6);
  const drain = Math.min(width, depth) / 2;
  return {
    body: [pen.box(0, 0, width, depth, 0.08)],
    detail: [
      pen.box(rim, rim, width - 2 * rim, depth - 2 * rim, 0.3),
      pen.circle(drain, drain, 0.035),
    ],
  };
};

const drawStairs: DrawGlyph = (pen, width, depth) => {
  const middle = width / 2;
  const tip = depth * 0.07;
  return {
    body: [pen.box(0, 0, width, depth, 0.02)],
    detail: [
      ...seams(depth, TREAD_M).map((y) => pen.line([0, y], [width, y])),
      pen.line([middle, depth - tip], [middle, tip]),
      pen.line([middle - 0.14, tip + 0.2], [middle, tip], [middle + 0.14, tip + 0.2]),
    ],
  };
};

const GLYPHS: Record<Furniture['kind'], DrawGlyph> = {
  bed: drawBed,
  sofa: drawSofa,
  table: drawTable,
  counter: drawCounter,
  wardrobe: drawWardrobe,
  desk: drawDesk,
  bath: drawBath,
  stairs: drawStairs,
};

export const drawFurniture = (item: Furniture) =>
  GLYPHS[item.kind](makeGlyphPen(item), item.width, item.depth);
