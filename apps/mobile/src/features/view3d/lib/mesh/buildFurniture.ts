import type { Furniture } from '@/domain/plan/plan.schema';

import { makePen, type Patch, type Pen } from './furniturePen';
import type { Paint } from './mesh.const';
import type { MeshWriter } from './meshWriter';

type Build = (pen: Pen, width: number, depth: number) => void;

/** A narrower table is a side table: low, and with no chairs. */
const DINING_TABLE_M = 0.7;
const SEAT_M = 0.4;
const TREAD_M = 0.24;

/** Equal parts of a length, each at least `size` long where there is room: start and length. */
function divide(length: number, size: number): [number, number][] {
  const count = Math.max(1, Math.floor(length / size));
  return Array.from({ length: count }, (_, index) => [(length * index) / count, length / count]);
}

function addLegs(pen: Pen, [x, y, width, depth]: Patch, height: number, side: number) {
  for (const left of [x + 0.03, x + width - 0.03 - side]) {
    for (const back of [y + 0.03, y + depth - 0.03 - side]) {
      pen('wood', [left, back, side, side], [0, height]);
    }
  }
}

/** `away` points from the seat to its backrest, along one axis. */
function addChair(pen: Pen, x: number, y: number, away: [number, number], paint: Paint) {
  const seat: Patch = [x - SEAT_M / 2, y - SEAT_M / 2, SEAT_M, SEAT_M];
  const [width, depth] = away[0] === 0 ? [SEAT_M, 0.04] : [0.04, SEAT_M];
  const reach = SEAT_M / 2 + 0.02;
  const [left, back] = [x + away[0] * reach - width / 2, y + away[1] * reach - depth / 2];
  addLegs(pen, seat, 0.4, 0.035);
  pen(paint, seat, [0.4, 0.46]);
  pen('wood', [left, back, width, depth], [0.4, 0.84]);
}

const buildBed: Build = (pen, width, depth) => {
  pen('wood', [0, 0, width, 0.07], [0, 0.92]);
  pen('wood', [0, 0.07, width, depth - 0.07], [0, 0.24]);
  pen('linen', [0.04, 0.08, width - 0.08, depth - 0.12], [0.24, 0.46], 0.05);
  pen('fabric', [0.015, depth * 0.33, width - 0.03, depth * 0.66], [0.24, 0.52], 0.06);
  pen('throw', [0, depth * 0.7, width, depth * 0.2], [0.25, 0.545], 0.04);
  for (const [x, size] of divide(width - 0.16, 0.62)) {
    pen('linen', [x + 0.13, 0.14, size - 0.1, depth * 0.18], [0.46, 0.59], 0.08);
  }
};

const buildSofa: Build = (pen, width, depth) => {
  const arm = Math.min(0.18, width / 5);
  const back = Math.min(0.22, depth / 3);
  const inner = width - 2 * arm;
  pen('fabric', [arm, back, inner, depth - back - 0.03], [0, 0.27]);
  pen('fabric', [0, 0, width, back], [0, 0.78], 0.06);
  for (const x of [0, width - arm]) pen('fabric', [x, back, arm, depth - back], [0, 0.58], 0.05);
  for (const [x, size] of divide(inner, 0.58)) {
    pen('fabric', [arm + x + 0.005, back, size - 0.01, depth - back], [0.27, 0.44], 0.05);
  }
  if (inner < 1) return;
  pen('throw', [arm + 0.05, back, 0.38, 0.15], [0.44, 0.72], 0.05);
  pen('linen', [width - arm - 0.43, back, 0.38, 0.15], [0.44, 0.72], 0.05);
};

const buildTable: Build = (pen, width, depth) => {
  const isDining = Math.min(width, depth) >= DINING_TABLE_M;
  const height = isDining ? 0.7 : 0.36;
  addLegs(pen, [0.03, 0.03, width - 0.06, depth - 0.06], height, 0.055);
  pen('wood', [0, 0, width, depth], [height, height + 0.055], 0.03);
  if (!isDining) return;
  for (const [start, size] of divide(Math.max(width, depth), 0.6)) {
    const at = start + size / 2;
    for (const side of [-1, 1]) {
      const out = side < 0 ? -0.06 : Math.min(width, depth) + 0.06;
      if (width >= depth) addChair(pen, at, out, [0, side], 'linen');
      else addChair(pen, out, at, [side, 0], 'linen');
    }
  }
};

function addDoors(pen: Pen, paint: Paint, width: number, front: number, height: number) {
  for (const [x, size] of divide(width, 0.5)) {
    pen(paint, [x + 0.012, front - 0.03, size - 0.024, 0.02], [0.08, height]);
    pen('metal', [x + size / 2 - 0.06, front - 0.01, 0.12, 0.02], [0.7, 0.725]);
  }
}

const buildCounter: Build = (pen, width, depth) => {
  pen('cabinet', [0.01, 0.01, width - 0.02, depth - 0.04], [0, 0.84]);
  addDoors(pen, 'cabinet', width, depth, 0.81);
  pen('wood', [0, 0, width, depth], [0.84, 0.89]);
  if (width < 1.8 || depth < 0.55) return;
  pen('water', [width * 0.25 - 0.26, depth * 0.25, 0.52, depth * 0.55], [0.89, 0.905]);
  pen('metal', [width * 0.25 - 0.015, depth * 0.12, 0.03, 0.03], [0.89, 1.1]);
  for (const x of [-0.22, 0.04]) {
    for (const y of [0.16, 0.54]) {
      pen('metal', [width * 0.72 + x, depth * y, 0.18, 0.18], [0.89, 0.91], 0.05);
    }
  }
};

/** Lower than life, so that it hides little of its room. */
const buildWardrobe: Build = (pen, width, depth) => {
  pen('cabinet', [0.01, 0.01, width - 0.02, depth - 0.04], [0, 1.4]);
  addDoors(pen, 'wood', width, depth, 1.37);
  pen('cabinet', [0, 0, width, depth], [1.4, 1.44]);
};

const buildDesk: Build = (pen, width, depth) => {
  addLegs(pen, [0, 0, width, depth], 0.7, 0.045);
  pen('wood', [0, 0, width, depth], [0.7, 0.745]);
  pen('metal', [width / 2 - 0.03, depth * 0.2, 0.06, 0.03], [0.745, 0.84]);
  pen('metal', [width * 0.31, depth * 0.2, width * 0.38, 0.03], [0.84, 1.14]);
  pen('linen', [width * 0.36, depth * 0.55, width * 0.28, depth * 0.2], [0.745, 0.765]);
  addChair(pen, width / 2, depth + 0.15, [0, 1], 'throw');
};

const buildBath: Build = (pen, width, depth) => {
  const rim = Math.min(0.09, width / 6, depth / 6);
  for (const y of [0, depth - rim]) pen('linen', [0, y, width, rim], [0, 0.56]);
  for (const x of [0, width - rim]) pen('linen', [x, rim, rim, depth - 2 * rim], [0, 0.56]);
  pen('water', [rim, rim, width - 2 * rim, depth - 2 * rim], [0, 0.42]);
};

/** Half as steep as in life, like the walls that have dropped around it. */
const buildStairs: Build = (pen, width, depth) => {
  const treads = divide(depth, TREAD_M);
  treads.forEach(([y, size], index) => {
    const height = (1.3 * (treads.length - index)) / treads.length;
    pen('cabinet', [0.01, y, width - 0.02, size], [0, height - 0.03]);
    pen('wood', [0, y, width, size - 0.05], [height - 0.03, height]);
  });
};

/** Where a flight from below comes up. */
const buildStairwell: Build = (pen, width, depth) => {
  pen('metal', [0, 0, width, depth], [0, 0.012]);
  for (const [y, size] of divide(depth, TREAD_M)) {
    pen('wood', [0.05, y, width - 0.1, size * (0.9 - (0.7 * y) / depth)], [0.012, 0.028]);
  }
  for (const x of [0, width - 0.04]) {
    pen('wood', [x, 0, 0.04, depth], [0.82, 0.86]);
    for (const [y] of divide(depth, 0.3)) pen('cabinet', [x, y, 0.03, 0.03], [0, 0.82]);
  }
};

const BUILDS: Record<Furniture['kind'], Build> = {
  bed: buildBed,
  sofa: buildSofa,
  table: buildTable,
  counter: buildCounter,
  wardrobe: buildWardrobe,
  desk: buildDesk,
  bath: buildBath,
  stairs: buildStairs,
};

/** Stairs on the top floor of several lead nowhere, so they are drawn as the well. */
export function addFurniture(writer: MeshWriter, item: Furniture, isTop: boolean): void {
  const build = item.kind === 'stairs' && isTop ? buildStairwell : BUILDS[item.kind];
  build(makePen(writer, item), item.width, item.depth);
}
