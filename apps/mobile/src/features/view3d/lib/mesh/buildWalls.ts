import { boundsOf, padBounds } from '@/domain/geometry/bounds';
import { indexByBox } from '@/domain/geometry/boxIndex';
import { deriveWallPieces } from '@/domain/geometry/deriveWallPieces';
import { findRoomAt } from '@/domain/geometry/findRoomAt';
import type { FloorGeometry, Segment, WallPiece } from '@/domain/geometry/geometry.typings';
import { edgesOf } from '@/domain/geometry/polygon';
import { advance, direction, distance, dot, midpoint, turnRight } from '@/domain/geometry/vector';
import type { Opening, Point } from '@/domain/plan/plan.schema';

import { FINISH, PAINT, SCREED_M } from './mesh.const';
import type { Hole, Rise, WallSide } from './mesh.typings';
import type { MeshWriter } from './meshWriter';
import { addSurface, lift } from './solids';

/** A piece of wall, as it is raised. */
export interface StandingWall extends WallPiece {
  /** How it drops. */
  side: WallSide;
  /** The door or window in it. */
  hole: Hole | null;
  /** Of its outline. */
  edges: Segment[];
}

const OPENING_RISES: Record<Opening['kind'], Rise> = {
  door: [0, 2.05],
  passage: [0, 2.15],
  garage: [0, 2.15],
  window: [0.85, 2.15],
};
const LEAST_LINTEL_M = 0.15;
/** Corners this close are one corner, and a face this narrow is no face of its own. */
const HAIR_M = 0.02;
/** A sill or lintel reaches this far into the wall beside it, so that no crack opens between. */
const LAP_M = 0.02;

/** The hole that an opening makes. Under a low ceiling it shrinks, and keeps some wall above it. */
function getOpeningRise(kind: Opening['kind'], wallHeight: number): Rise {
  const [sill, head] = OPENING_RISES[kind];
  const scale = Math.min(1, Math.max(wallHeight - LEAST_LINTEL_M, wallHeight / 2) / head);
  return [sill * scale, head * scale];
}

export function listWalls(floor: FloorGeometry): StandingWall[] {
  const openings = new Map(floor.openings.map((item) => [item.opening.id, item]));
  const hasOutdoors = floor.rooms.some(({ room }) => room.kind === 'outdoor');
  const isOutdoors = (point: Point) => findRoomAt(floor, point)?.room.kind === 'outdoor';
  return deriveWallPieces(floor).map((piece) => {
    const { outline, outward, heightM, openingId } = piece;
    const edges = edgesOf(outline);
    const isScreen =
      hasOutdoors &&
      outward !== null &&
      edges.some(({ a, b }) => isOutdoors(advance(midpoint(a, b), outward, 0.6)));
    const side = { outward, isScreen };
    const item = openings.get(openingId ?? '');
    const hole = item && { ...item, rise: getOpeningRise(item.opening.kind, heightM), wall: side };
    return { ...piece, side, hole: hole ?? null, edges };
  });
}

const getNormal = ({ a, b }: Segment) => turnRight(direction(b, a));

/** From every side, the two stand equally high. */
function dropTogether(p: StandingWall, q: StandingWall): boolean {
  const faceAlike =
    p.outward && q.outward ? dot(p.outward, q.outward) > 0.999 : p.outward === q.outward;
  return faceAlike && p.heightM === q.heightM && p.side.isScreen === q.side.isScreen;
}

/** The edges, on either side, at which the wall around a hole carries on into the wall beside it. */
function findJoints(walls: readonly StandingWall[]): Map<Segment, Hole> {
  const joints = new Map<Segment, Hole>();
  const whole = walls.filter(({ hole }) => !hole);
  const search = indexByBox(whole, ({ outline }) => boundsOf(outline));
  for (const wall of walls) {
    if (!wall.hole) continue;
    const beside = search(padBounds(boundsOf(wall.outline), HAIR_M))
      .filter((other) => dropTogether(wall, other))
      .flatMap(({ edges }) => edges);
    for (const edge of wall.edges) {
      const twin = beside.find(
        ({ a, b }) => distance(a, edge.b) < HAIR_M && distance(b, edge.a) < HAIR_M,
      );
      if (twin) joints.set(edge, wall.hole).set(twin, wall.hole);
    }
  }
  return joints;
}

function listRises({ heightM, hole }: StandingWall): Rise[] {
  if (!hole) return [[-SCREED_M, heightM]];
  const [sill, head] = hole.rise;
  const lintel: Rise = [head, heightM];
  return sill > 0 ? [[-SCREED_M, sill], lintel] : [lintel];
}

function addWall(writer: MeshWriter, piece: StandingWall, joints: Map<Segment, Hole>): void {
  const { side: wall, hole, edges } = piece;
  const outline = edges.map((edge, index) => {
    const joint = hole && [edge, edges.at(index - 1)!].find((own) => joints.has(own));
    return joint ? advance(edge.a, getNormal(joint), LAP_M) : edge.a;
  });
  const capSlot = wall.outward ? PAINT.outerCap : PAINT.innerCap;

  for (const rise of listRises(piece)) {
    edges.forEach((edge, index) => {
      // A face inside the wall would show through it as a seam, so a joint has only its jamb.
      const jamb = joints.get(edge)?.rise;
      if (jamb && hole) return;
      const bottom = jamb ? jamb[0] - LAP_M : rise[0];
      const top = jamb ? jamb[1] : rise[1];
      const a = outline[index]!;
      const b = outline[(index + 1) % outline.length]!;
      // So would the side of a hairline step, unless it is shaded as the face before it.
      const [own, before] = [getNormal({ a, b }), getNormal(edges.at(index - 1)!)];
      const isStep = distance(a, b) < HAIR_M && dot(own, before) >= 0;
      writer.addFace(
        [lift(b, bottom), lift(a, bottom), lift(a, top), lift(b, top)],
        lift(isStep ? before : own, 0),
        { slot: PAINT.wall, wall, base: bottom },
      );
    });
    const cap = { slot: capSlot, finish: FINISH.cap, wall, base: rise[0] };
    addSurface(writer, { outline, holes: [] }, rise[1], cap);
  }
}

export function addWalls(writer: MeshWriter, walls: readonly StandingWall[]): void {
  const joints = findJoints(walls);
  for (const wall of walls) addWall(writer, wall, joints);
}
