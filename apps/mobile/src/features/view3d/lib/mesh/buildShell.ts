import { deriveWallPieces } from '@/domain/geometry/deriveWallPieces';
import { findRoomAt } from '@/domain/geometry/findRoomAt';
import type { FloorGeometry, RoomGeometry, WallPiece } from '@/domain/geometry/geometry.typings';
import { edgesOf } from '@/domain/geometry/polygon';
import { advance, direction, midpoint, turnRight } from '@/domain/geometry/vector';
import type { Opening, Room } from '@/domain/plan/plan.schema';
import { guessRoomUse } from '@/domain/plan/roomName';

import { FINISH, PAINT, SCREED_M, SLAB_M } from './mesh.const';
import type { Hole, Rise, WallSide } from './mesh.typings';
import type { MeshWriter, Writers } from './meshWriter';
import { addBoard, addPrism, addSides, addSurface } from './solids';

const OPENING_RISES: Record<Opening['kind'], Rise> = {
  door: [0, 2.05],
  passage: [0, 2.15],
  garage: [0, 2.15],
  window: [0.85, 2.15],
};
const LEAST_LINTEL_M = 0.15;
const RAILING_M = 0.9;

/** The hole that an opening makes. Under a low ceiling it shrinks, and keeps some wall above it. */
function getOpeningRise(kind: Opening['kind'], wallHeight: number): Rise {
  const [sill, head] = OPENING_RISES[kind];
  const scale = Math.min(1, Math.max(wallHeight - LEAST_LINTEL_M, wallHeight / 2) / head);
  return [sill * scale, head * scale];
}

function getFloorFinish({ name, kind }: Room): number {
  if (kind === 'tray') return FINISH.plain;
  const use = guessRoomUse(name);
  if (use === 'garage' || use === 'store') return FINISH.plain;
  return kind === 'outdoor' || use === 'bath' || use === 'kitchen' ? FINISH.tiles : FINISH.planks;
}

export function addRoomFloor(writer: MeshWriter, { room, shapes }: RoomGeometry, slot: number) {
  for (const shape of shapes) {
    addSurface(writer, shape, 0, { slot, finish: getFloorFinish(room) });
    if (room.kind === 'indoor') continue;
    for (const ring of [shape.outline, ...shape.holes]) {
      addSides(writer, ring, ring, [-SLAB_M, 0], { slot: PAINT.slab });
    }
  }
}

export function addSlab(writer: MeshWriter, { footprint }: FloorGeometry): void {
  for (const shape of footprint) {
    addPrism(writer, shape, [-SLAB_M, -SCREED_M], { slot: PAINT.slab });
  }
}

function listRises({ heightM }: WallPiece, kind: Opening['kind'] | undefined): Rise[] {
  if (!kind) return [[-SCREED_M, heightM]];
  const [sill, head] = getOpeningRise(kind, heightM);
  const lintel: Rise = [head, heightM];
  return sill > 0 ? [[-SCREED_M, sill], lintel] : [lintel];
}

function getWallSide(floor: FloorGeometry, { outline, outward }: WallPiece): WallSide {
  if (!outward) return { outward, isScreen: false };
  const isScreen = edgesOf(outline).some(({ a, b }) => {
    const beyond = findRoomAt(floor, advance(midpoint(a, b), outward, 0.6));
    return beyond?.room.kind === 'outdoor';
  });
  return { outward, isScreen };
}

export function listHoles(floor: FloorGeometry): Hole[] {
  const pieces = new Map(deriveWallPieces(floor).map((piece) => [piece.openingId, piece]));
  return floor.openings.flatMap((item) => {
    const piece = pieces.get(item.opening.id);
    if (!piece) return [];
    const rise = getOpeningRise(item.opening.kind, piece.heightM);
    return { ...item, rise, wall: getWallSide(floor, piece) };
  });
}

export function addWalls(writer: MeshWriter, floor: FloorGeometry): void {
  const kinds = new Map(floor.openings.map(({ opening }) => [opening.id, opening.kind]));
  for (const piece of deriveWallPieces(floor)) {
    const wall = getWallSide(floor, piece);
    const cap = { slot: wall.outward ? PAINT.outerCap : PAINT.innerCap, finish: FINISH.cap, wall };
    for (const rise of listRises(piece, kinds.get(piece.openingId ?? ''))) {
      addPrism(
        writer,
        { outline: piece.outline, holes: [] },
        rise,
        { slot: PAINT.wall, wall },
        cap,
      );
    }
  }
}

/** Glass along the open edges of an outdoor room that is above the ground. */
export function addRailings({ solid, sheer }: Writers, floor: FloorGeometry): void {
  const outdoors = floor.rooms.filter(({ room }) => room.kind === 'outdoor');
  for (const { outline } of outdoors.flatMap(({ shapes }) => shapes)) {
    for (const edge of edgesOf(outline)) {
      const inward = turnRight(direction(edge.a, edge.b));
      if (findRoomAt(floor, advance(midpoint(edge.a, edge.b), inward, -0.6))) continue;
      addBoard(sheer, edge, 0.01, [0, RAILING_M], { slot: PAINT.railing, finish: FINISH.glass });
      addBoard(solid, edge, 0.05, [RAILING_M, RAILING_M + 0.04], { slot: PAINT.cabinet });
    }
  }
}
