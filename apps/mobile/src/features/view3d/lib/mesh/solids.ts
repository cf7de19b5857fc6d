import earcut from 'earcut';

import type { Segment, Shape } from '@/domain/geometry/geometry.typings';
import { bandAround } from '@/domain/geometry/polygon';
import { cross, subtract } from '@/domain/geometry/vector';
import type { Point } from '@/domain/plan/plan.schema';

import type { Brush, Rise, Vec3 } from './mesh.typings';
import type { MeshWriter } from './meshWriter';

const UP: Vec3 = [0, 1, 0];
const CORNERS = [
  [-1, -1],
  [1, -1],
  [1, 1],
  [-1, 1],
] as const;

export const lift = ({ x, y }: Point, height: number): Vec3 => [x, height, y];

/** A level surface that faces up. It may be concave and have holes. */
export function addSurface(writer: MeshWriter, shape: Shape, height: number, brush: Brush): void {
  const points = shape.outline.concat(...shape.holes);
  let start = shape.outline.length;
  const holeStarts = shape.holes.map((hole) => (start += hole.length) - hole.length);
  const triangles = earcut(
    points.flatMap(({ x, y }) => [x, y]),
    holeStarts,
  );
  const ids = points.map((point) => writer.addVertex(lift(point, height), UP, brush));
  for (let at = 0; at < triangles.length; at += 3) {
    const [a, b, c] = [triangles[at]!, triangles[at + 1]!, triangles[at + 2]!];
    const turn = cross(subtract(points[b]!, points[a]!), subtract(points[c]!, points[a]!));
    if (turn > 0) writer.addTriangle(ids[a]!, ids[c]!, ids[b]!);
    else writer.addTriangle(ids[a]!, ids[b]!, ids[c]!);
  }
}

/** The faces between two rings of as many corners, which run clockwise on screen. */
export function addSides(
  writer: MeshWriter,
  lower: readonly Point[],
  upper: readonly Point[],
  rise: Rise,
  brush: Brush,
): void {
  const [bottom, top] = rise;
  for (let index = 0; index < lower.length; index++) {
    const next = (index + 1) % lower.length;
    const a = lower[index]!;
    const b = lower[next]!;
    const above = upper[index]!;
    const beyond = upper[next]!;
    const length = Math.sqrt((b.x - a.x) ** 2 + (b.y - a.y) ** 2);
    if (length === 0) continue;
    const outX = (b.y - a.y) / length;
    const outY = (a.x - b.x) / length;
    const lean = (a.x - above.x) * outX + (a.y - above.y) * outY;
    const slant = Math.sqrt(lean ** 2 + (top - bottom) ** 2) || 1;
    const upright = (top - bottom) / slant;
    writer.addFace(
      [
        [b.x, bottom, b.y],
        [a.x, bottom, a.y],
        [above.x, top, above.y],
        [beyond.x, top, beyond.y],
      ],
      [outX * upright, lean / slant, outY * upright],
      brush,
    );
  }
}

/** The lid of a convex ring that runs clockwise on screen. */
export function addLid(writer: MeshWriter, ring: readonly Point[], height: number, brush: Brush) {
  writer.addFace(ring.map((point) => lift(point, height)).reverse(), UP, brush);
}

/** A shape pulled upwards. The camera never looks from below, so it has no underside. */
export function addPrism(writer: MeshWriter, shape: Shape, rise: Rise, brush: Brush) {
  const base = rise[0];
  for (const ring of [shape.outline, ...shape.holes]) {
    addSides(writer, ring, ring, rise, { base, ...brush });
  }
  addSurface(writer, shape, rise[1], { base, ...brush });
}

/** An upright board along a segment. */
export function addBoard(
  writer: MeshWriter,
  along: Segment,
  thickness: number,
  rise: Rise,
  brush: Brush,
): void {
  const ring = bandAround(along, thickness);
  const based = { base: rise[0], ...brush };
  addSides(writer, ring, ring, rise, based);
  addLid(writer, ring, rise[1], based);
}

export function circleAround({ x, y }: Point, radius: number, corners = 10): Point[] {
  return Array.from({ length: corners }, (_, index) => {
    const angle = (2 * Math.PI * index) / corners;
    return { x: x + radius * Math.cos(angle), y: y + radius * Math.sin(angle) };
  });
}

/** A square for the shader to draw in: it faces the camera, or else lies on the floor. */
export function addMark(
  writer: MeshWriter,
  [x, y, z]: Vec3,
  radius: number,
  brush: Brush,
  lies: 'upright' | 'flat',
): void {
  const [a, b, c, d] = CORNERS.map(([u, v]) =>
    lies === 'flat'
      ? writer.addVertex([x + u * radius, y, z - v * radius], [u, v, 0], brush)
      : writer.addVertex([x, y, z], [u, v, 0], { ...brush, move: { kind: 'sprite', radius } }),
  );
  writer.addTriangle(a!, b!, c!);
  writer.addTriangle(a!, c!, d!);
}
