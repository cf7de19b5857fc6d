import { findRoomAt } from '@/domain/geometry/findRoomAt';
import type { FloorGeometry, RoomGeometry } from '@/domain/geometry/geometry.typings';
import { edgesOf } from '@/domain/geometry/polygon';
import { advance, direction, midpoint, turnRight } from '@/domain/geometry/vector';
import type { Room } from '@/domain/plan/plan.schema';
import { guessRoomUse } from '@/domain/plan/roomName';

import { FINISH, PAINT, SCREED_M, SLAB_M } from './mesh.const';
import type { MeshWriter, Writers } from './meshWriter';
import { addBoard, addPrism, addSides, addSurface } from './solids';

const RAILING_M = 0.9;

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
