import { findRoomAt } from '@/domain/geometry/findRoomAt';
import { distance } from '@/domain/geometry/vector';
import type { Point } from '@/domain/plan/plan.schema';

import { project, unproject, type Lens } from '../camera/camera';
import { LAMP_HEIGHT_M } from '../mesh/mesh.const';
import { lift } from '../mesh/solids';
import { isCovered, type Shelf } from './shelves';

/** Tight, so that a tap meant for the room does not switch a lamp. An open room has full buttons. */
const LAMP_REACH = 12;
/** A tap on a far wall meets no floor, but passes through its room at one of these heights. */
const PROBE_SHARES = [0, 0.3, 0.6, 0.95];

/** The id of the drawn room that shows at a point of the canvas. */
export function pickRoom(shelves: readonly Shelf[], lens: Lens, point: Point): string | null {
  for (const { storey, elevation } of shelves.filter(({ isShown }) => isShown).reverse()) {
    for (const share of PROBE_SHARES) {
      const place = unproject(lens, point, elevation + share * storey.height);
      const found = place && findRoomAt(storey.geometry, place);
      if (found) return found.room.id;
    }
  }
  return null;
}

/** The id of the lamp whose globe is at a point of the canvas. Of two that close, neither. */
export function pickLamp(shelves: readonly Shelf[], lens: Lens, point: Point): string | null {
  const hits = shelves.flatMap(({ storey, isShown, elevation }) =>
    storey.fittings.filter((fitting) => {
      if (!isShown || fitting.accessory.type !== 'light') return false;
      const globe = lift(fitting, elevation + LAMP_HEIGHT_M);
      const shown = project(lens, globe);
      return shown && distance(shown, point) <= LAMP_REACH && !isCovered(shelves, lens, globe);
    }),
  );
  return hits.length === 1 ? hits[0]!.accessory.id : null;
}
