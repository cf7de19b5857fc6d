import { DEFAULT_ROOM_HEIGHT_M, type Point } from '../plan/plan.schema';
import { boundsOf, centreOf, cornersOf, padBounds } from './bounds';
import { indexByBox } from './boxIndex';
import type { FloorGeometry, Shape, WallPiece } from './geometry.typings';
import { edgesOf, meanWidth, ringsOf } from './polygon';
import { cut, overlap, regionOfRings, regionOfShapes, toRing, toShapes, unite } from './region';
import type { Region } from './region';
import { openingCut } from './snapOpenings';
import {
  add,
  advance,
  cross,
  direction,
  distance,
  dot,
  negate,
  subtract,
  turnRight,
} from './vector';
import { enclose, OUTER_WALL_M } from './walls';

/** Claims reach this far past a wall's faces, so that rounding leaves no film standing. */
const SLACK_M = 0.01;
const SLIVER_M = 0.003;

/** A part of the walls that is set apart from the rest. Earlier claims win. */
interface Claim extends Pick<WallPiece, 'outward' | 'openingId'> {
  ring: Point[];
}

/** Where a metre of offset takes the corner between two edges with these normals. */
function mitre(p: Point, q: Point): Point {
  const sum = add(p, q);
  const scale = 1 / Math.max(1 + dot(p, q), 0.1);
  return { x: sum.x * scale, y: sum.y * scale };
}

function isConvex(ring: Point[]): boolean {
  const sides = edgesOf(ring).map(({ a, b }) => subtract(b, a));
  const turns = sides.map((side, index) => cross(side, sides[(index + 1) % sides.length]!));
  return turns.every((turn) => turn > 0) || turns.every((turn) => turn < 0);
}

/** One mitred strip behind each edge of the building's outline, longest first. */
function claimOuterRuns(footprint: Shape[]): Claim[] {
  const runs = ringsOf(footprint).flatMap((ring) => {
    const edges = edgesOf(ring);
    const inwards = edges.map(({ a, b }) => turnRight(direction(a, b)));
    return edges.map(({ a, b }, index) => {
      const inward = inwards[index]!;
      const atA = mitre(inwards[(index + edges.length - 1) % edges.length]!, inward);
      const atB = mitre(inward, inwards[(index + 1) % edges.length]!);
      const strip = [
        advance(a, atA, -SLACK_M),
        advance(b, atB, -SLACK_M),
        advance(b, atB, OUTER_WALL_M + SLACK_M),
        advance(a, atA, OUTER_WALL_M + SLACK_M),
      ];
      return { ring: strip, outward: negate(inward), openingId: null, length: distance(a, b) };
    });
  });
  return runs.sort((p, q) => q.length - p.length);
}

/** Cuts a shape through its holes until only plain outlines are left. */
function toOutlines({ outline, holes }: Shape): Point[][] {
  const middles = holes
    .filter((hole) => meanWidth(hole) > SLIVER_M)
    .map((hole) => centreOf(boundsOf(hole)).x)
    .sort((p, q) => p - q);
  const splitX = middles[Math.floor(middles.length / 2)];
  if (splitX === undefined) return [outline];
  const box = padBounds(boundsOf(outline), 1);
  const left = regionOfRings([cornersOf({ ...box, width: splitX - box.x })]);
  const region = regionOfShapes([{ outline, holes }]);
  return [...toShapes(overlap(region, left)), ...toShapes(region, left)].flatMap(toOutlines);
}

/** Splits walls by the height of the rooms beside them. A wall between two takes the taller. */
function makeHeightSplitter({ rooms }: FloorGeometry) {
  const indoors = rooms.filter(({ room }) => room.kind === 'indoor');
  const heights = [...new Set(indoors.map(({ room }) => room.heightM))].sort((p, q) => q - p);
  const lowest = heights.pop() ?? DEFAULT_ROOM_HEIGHT_M;
  const zones = heights.map((heightM) => ({
    heightM,
    region: enclose(
      indoors.filter(({ room }) => room.heightM === heightM),
      SLACK_M,
    ),
  }));
  return (walls: Region) => {
    let rest = walls;
    const parts = zones.map(({ heightM, region }) => {
      const part = overlap(rest, region);
      if (part.length > 0) rest = cut(rest, region);
      return { heightM, region: part };
    });
    return [...parts, { heightM: lowest, region: rest }];
  };
}

function computePieces(floor: FloorGeometry): WallPiece[] {
  const walls = regionOfShapes(floor.solidWalls);
  const searchWalls = indexByBox(walls, (path) => boundsOf(toRing(path)));
  const splitByHeight = makeHeightSplitter(floor);
  const claims: Claim[] = [
    ...floor.openings.map((item) => ({
      ring: openingCut(item),
      outward: item.outward,
      openingId: item.opening.id,
    })),
    ...claimOuterRuns(floor.footprint),
  ];
  const ranked = claims.map((claim, rank) => {
    const drawn = regionOfRings([claim.ring]);
    // The strip behind a very short edge folds over itself.
    const region = isConvex(claim.ring) ? drawn : unite(drawn);
    return { ...claim, rank, box: boundsOf(claim.ring), region };
  });
  const searchClaims = indexByBox(ranked, ({ box }) => box);

  function toPieces(region: Region, { outward, openingId }: Omit<Claim, 'ring'>): WallPiece[] {
    const parts = splitByHeight(region).filter((part) => part.region.length > 0);
    // The wall above an opening stays whole, at the height of its tallest part.
    const kept =
      openingId === null ? parts : parts.slice(0, 1).map((part) => ({ ...part, region }));
    return kept.flatMap(({ heightM, region: part }) =>
      (part.length === 1 ? part.map(toRing) : toShapes(part).flatMap(toOutlines))
        .filter((outline) => meanWidth(outline) > SLIVER_M)
        .map((outline) => ({ outline, outward, heightM, openingId })),
    );
  }

  const claimed = ranked.flatMap((claim) => {
    const earlier = searchClaims(claim.box).filter((other) => other.rank < claim.rank);
    const lost = earlier.flatMap((other) => other.region);
    const free = lost.length > 0 ? cut(claim.region, lost) : claim.region;
    return toPieces(overlap(free, searchWalls(claim.box)), claim);
  });
  const taken = ranked.flatMap((claim) => claim.region);
  return [...claimed, ...toPieces(cut(walls, taken), { outward: null, openingId: null })];
}

const known = new WeakMap<FloorGeometry, WallPiece[]>();

/** Footprints that tile a floor's walls without overlap, for the 3D view to extrude. */
export function deriveWallPieces(floor: FloorGeometry): WallPiece[] {
  const pieces = known.get(floor) ?? computePieces(floor);
  known.set(floor, pieces);
  return pieces;
}
