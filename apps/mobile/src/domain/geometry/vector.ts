import type { Point } from '../plan/plan.schema';

export const add = (p: Point, q: Point): Point => ({ x: p.x + q.x, y: p.y + q.y });

export const subtract = (p: Point, q: Point): Point => ({ x: p.x - q.x, y: p.y - q.y });

export const dot = (p: Point, q: Point) => p.x * q.x + p.y * q.y;

export const cross = (p: Point, q: Point) => p.x * q.y - p.y * q.x;

export const distance = (p: Point, q: Point) => Math.hypot(p.x - q.x, p.y - q.y);

export const midpoint = (p: Point, q: Point): Point => ({ x: (p.x + q.x) / 2, y: (p.y + q.y) / 2 });

/** The point `metres` from `from` along a unit vector. */
export const advance = (from: Point, unit: Point, metres: number): Point => ({
  x: from.x + unit.x * metres,
  y: from.y + unit.y * metres,
});

/** A quarter turn clockwise on screen. */
export const turnRight = (p: Point): Point => ({ x: 0 - p.y, y: p.x });

export const negate = (p: Point): Point => ({ x: 0 - p.x, y: 0 - p.y });

/** Clockwise on screen, about the origin. */
export function rotate(p: Point, degrees: number): Point {
  const cos = Math.cos((degrees * Math.PI) / 180);
  const sin = Math.sin((degrees * Math.PI) / 180);
  return { x: p.x * cos - p.y * sin, y: p.x * sin + p.y * cos };
}

/** The unit vector from one point to another; along x if they coincide. */
export function direction(from: Point, to: Point): Point {
  const length = distance(from, to);
  return length === 0
    ? { x: 1, y: 0 }
    : { x: (to.x - from.x) / length, y: (to.y - from.y) / length };
}

export const clamp = (value: number, min: number, max: number) =>
  Math.min(max, Math.max(min, value));

/** To the millimetre, which is the precision of a plan. Never gives -0, which JSON would lose. */
export const roundLength = (metres: number) => Math.round(metres * 1000) / 1000 + 0;

export const roundPoint = (p: Point): Point => ({ x: roundLength(p.x), y: roundLength(p.y) });

export function nearestOnSegment(point: Point, a: Point, b: Point): Point {
  const along = direction(a, b);
  return advance(a, along, clamp(dot(subtract(point, a), along), 0, distance(a, b)));
}

export const distanceToSegment = (point: Point, a: Point, b: Point) =>
  distance(point, nearestOnSegment(point, a, b));
