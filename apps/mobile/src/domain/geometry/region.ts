import { Clipper, ClipType, EndType, FillRule, JoinType, PolyTree64 } from 'clipper2-ts';
import type { PolyPath64 } from 'clipper2-ts';

import type { Point } from '../plan/plan.schema';
import type { Shape } from './geometry.typings';
import { signedArea } from './polygon';

/** An area as Clipper takes it: rings in whole millimetres, with holes running the other way. */
export type Region = Point[][];

const PER_METRE = 1000;
/** Corners sharper than about 40° are squared off rather than drawn out into spikes. */
const MITRE_LIMIT = 3;

function toPath(ring: readonly Point[], clockwise: boolean): Point[] {
  const path = ring.map(({ x, y }) => ({
    x: Math.round(x * PER_METRE),
    y: Math.round(y * PER_METRE),
  }));
  return signedArea(path) > 0 === clockwise ? path : path.reverse();
}

export const toRing = (path: readonly Point[]): Point[] =>
  path.map(({ x, y }) => ({ x: x / PER_METRE + 0, y: y / PER_METRE + 0 }));

export const regionOfRings = (rings: readonly (readonly Point[])[]): Region =>
  rings.map((ring) => toPath(ring, true));

export const regionOfShapes = (shapes: readonly Shape[]): Region =>
  shapes.flatMap(({ outline, holes }) => [
    toPath(outline, true),
    ...holes.map((hole) => toPath(hole, false)),
  ]);

export const unite = (region: Region): Region => Clipper.union(region, FillRule.NonZero);

export const cut = (region: Region, away: Region): Region =>
  Clipper.difference(region, away, FillRule.NonZero);

export const overlap = (region: Region, other: Region): Region =>
  Clipper.intersect(region, other, FillRule.NonZero);

/** Moves every edge outwards, or inwards for a negative distance, keeping corners sharp. */
export const grow = (region: Region, metres: number): Region =>
  Clipper.inflatePaths(region, metres * PER_METRE, JoinType.Miter, EndType.Polygon, MITRE_LIMIT);

export const regionArea = (region: Region) => Clipper.areaPaths(region) / PER_METRE ** 2;

const childrenOf = (node: PolyPath64) =>
  Array.from({ length: node.count }, (_, index) => node.child(index));

function collectShapes(parent: PolyPath64): Shape[] {
  return childrenOf(parent).flatMap((outer) => {
    const holes = childrenOf(outer);
    const shape = {
      outline: toRing(outer.poly ?? []),
      holes: holes.map((hole) => toRing(hole.poly ?? [])),
    };
    return [shape, ...holes.flatMap(collectShapes)];
  });
}

/** A region, less another, in metres. Outlines run clockwise on screen and holes the other way. */
export function toShapes(region: Region, away: Region = []): Shape[] {
  const tree = new PolyTree64();
  Clipper.booleanOpWithPolyTree(ClipType.Difference, region, away, tree, FillRule.NonZero);
  return collectShapes(tree);
}
