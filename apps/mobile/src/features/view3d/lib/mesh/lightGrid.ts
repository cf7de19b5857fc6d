import { padBounds } from '@/domain/geometry/bounds';
import type { FloorGeometry, RoomGeometry } from '@/domain/geometry/geometry.typings';
import { furnitureOutline, ringsOf } from '@/domain/geometry/polygon';
import type { Point } from '@/domain/plan/plan.schema';

import type { LightGrid } from './mesh.typings';

const CELLS_PER_M = 12;
const MOST_CELLS_A_SIDE = 400;
/** Empty cells around the floor: more than its shade can spread over. */
const MARGIN = 10;
const SHADE_REACH_M = 0.2;
/** Where a lamp's pool is about a third as bright as under it. */
const POOL_M = 1.5;
/** What a lamp gives every corner of its room, by reflection. */
const BOUNCE = 0.16;

export interface Glow extends Point {
  /** Red, green and blue, from 0 to 1, times the strength. */
  light: readonly [number, number, number];
}

/** Sets the cells whose middles lie within the rings, by the even-odd rule. */
function fill(
  grid: LightGrid,
  cells: Uint16Array | Int32Array,
  rings: Point[][],
  value: number,
): void {
  const crossings = new Map<number, number[]>();
  for (const ring of rings) {
    ring.forEach((a, index) => {
      const b = ring[(index + 1) % ring.length]!;
      const from = (a.y - grid.y) * grid.density - 0.5;
      const to = (b.y - grid.y) * grid.density - 0.5;
      for (let row = Math.ceil(Math.min(from, to)); row < Math.max(from, to); row++) {
        const x = a.x + ((b.x - a.x) * (row - from)) / (to - from);
        if (!crossings.has(row)) crossings.set(row, []);
        crossings.get(row)!.push(Math.round((x - grid.x) * grid.density));
      }
    });
  }
  crossings.forEach((columns, row) => {
    columns.sort((p, q) => p - q);
    for (let at = 1; at < columns.length; at += 2) {
      cells.fill(value, row * grid.columns + columns[at - 1]!, row * grid.columns + columns[at]!);
    }
  });
}

/** Running sums in one direction. The grid's empty margin keeps rows from running into each other. */
function sumAround(cells: Int32Array, sums: Int32Array, stride: number, radius: number): void {
  const reach = radius * stride;
  sums.fill(0);
  for (let at = reach + stride; at < cells.length - reach; at++) {
    sums[at] = sums[at - stride]! + cells[at + reach]! - cells[at - reach - stride]!;
  }
}

/** With its shade in place, and no lamp lit. */
export function createLightGrid(floor: FloorGeometry): LightGrid {
  const longest = Math.max(floor.bounds.width, floor.bounds.height);
  const density = Math.min(CELLS_PER_M, MOST_CELLS_A_SIDE / longest);
  const { x, y, width, height } = padBounds(floor.bounds, MARGIN / density);
  const [columns, rows] = [Math.ceil(width * density), Math.ceil(height * density)];
  const rooms = new Uint16Array(columns * rows);
  const texels = new Uint8Array(rooms.length * 4);
  const grid = { x, y, columns, rows, density, rooms, texels };
  floor.rooms.forEach(({ shapes }, index) => fill(grid, rooms, ringsOf(shapes), index + 1));

  const shade = new Int32Array(rooms.length);
  for (const item of floor.furniture) {
    const standsOnLegs = item.kind === 'table' || item.kind === 'desk' || item.kind === 'stairs';
    fill(grid, shade, [furnitureOutline(item)], standsOnLegs ? 90 : 220);
  }
  fill(grid, shade, ringsOf(floor.walls), 255);
  const radius = Math.max(1, Math.round(SHADE_REACH_M * density));
  const sums = new Int32Array(shade.length);
  for (let pass = 0; pass < 2; pass++) {
    sumAround(shade, sums, 1, radius);
    sumAround(sums, shade, columns, radius);
  }
  const weight = 1 / (2 * radius + 1) ** 4;
  for (let cell = 0; cell < shade.length; cell++)
    texels[cell * 4 + 3] = 255 - shade[cell]! * weight;
  return grid;
}

/** Lights one room with any number of lamps. None of it passes the room's walls. */
export function paintRoomLight(
  grid: LightGrid,
  { bounds }: RoomGeometry,
  roomIndex: number,
  glows: readonly Glow[],
): void {
  const { density, columns, rooms, texels } = grid;
  const left = Math.floor((bounds.x - grid.x) * density);
  const top = Math.floor((bounds.y - grid.y) * density);
  for (let row = top; row <= top + bounds.height * density + 1; row++) {
    for (let column = left; column <= left + bounds.width * density + 1; column++) {
      const cell = row * columns + column;
      if (rooms[cell] !== roomIndex + 1) continue;
      let red = 0;
      let green = 0;
      let blue = 0;
      for (const { x, y, light } of glows) {
        const across = (grid.x + (column + 0.5) / density - x) / POOL_M;
        const down = (grid.y + (row + 0.5) / density - y) / POOL_M;
        const spread = 1 + across * across + down * down;
        const share = BOUNCE + 1.5 / (spread * Math.sqrt(spread));
        red += light[0] * share;
        green += light[1] * share;
        blue += light[2] * share;
      }
      // Many lamps approach full brightness, and keep their hue.
      const scale = 255 / (0.8 + Math.max(red, green, blue));
      texels[cell * 4] = red * scale;
      texels[cell * 4 + 1] = green * scale;
      texels[cell * 4 + 2] = blue * scale;
    }
  }
}
