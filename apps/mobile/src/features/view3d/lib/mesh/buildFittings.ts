import type { AccessoryInfo } from '@/domain/accessory/accessory.typings';
import { isCounted } from '@/domain/accessory/accessoryRules';
import { isSecurityDevice } from '@/domain/security/securityStatus';

import { FINISH, LAMP_HEIGHT_M, PAINT } from './mesh.const';
import type { Fitting } from './mesh.typings';
import type { Writers } from './meshWriter';
import { addMark, addSides, circleAround, lift } from './solids';

export type FittingRole = 'lamp' | 'cover' | 'thermostat' | 'guard';

const GLOBE_M = 0.13;
const MERIDIANS = 10;
/** The normals of a globe, ring by ring from the bottom up. Its faces share them. */
const GLOBE = [-1.2, -0.6, 0, 0.6, 1.1, Math.PI / 2].flatMap((latitude) =>
  circleAround({ x: 0, y: 0 }, Math.cos(latitude), MERIDIANS).map((point) =>
    lift(point, Math.sin(latitude)),
  ),
);
const MARK_HEIGHT_M = 0.035;

/** Null for an accessory that shows only as a badge, once its room is open. */
export function getFittingRole(accessory: AccessoryInfo): FittingRole | null {
  const { type, kind } = accessory;
  if (!isCounted(accessory)) return null;
  if (type === 'light') return 'lamp';
  if (type === 'climate') return 'thermostat';
  if (kind === 'blind' || kind === 'curtain' || kind === 'awning') return 'cover';
  return isSecurityDevice(accessory) ? 'guard' : null;
}

function addLamp({ solid, sheer }: Writers, lamp: Fitting): void {
  const brush = { slot: lamp.slot, finish: FINISH.hanging };
  const ids = GLOBE.map((normal) => {
    const height = LAMP_HEIGHT_M + normal[1] * GLOBE_M;
    return solid.addVertex(
      [lamp.x + normal[0] * GLOBE_M, height, lamp.y + normal[2] * GLOBE_M],
      normal,
      brush,
    );
  });
  for (let at = 0; at < ids.length - MERIDIANS; at++) {
    const next = at % MERIDIANS === MERIDIANS - 1 ? at + 1 - MERIDIANS : at + 1;
    solid.addTriangle(ids[next]!, ids[at]!, ids[at + MERIDIANS]!);
    solid.addTriangle(ids[next]!, ids[at + MERIDIANS]!, ids[next + MERIDIANS]!);
  }
  const top = LAMP_HEIGHT_M + GLOBE_M;
  const cord = circleAround(lamp, 0.008, 3);
  addSides(solid, cord, cord, [top, top + 0.3], { ...brush, slot: PAINT.metal });
  addMark(sheer, lift(lamp, LAMP_HEIGHT_M), 0.7, { ...brush, finish: FINISH.halo }, 'upright');
}

/** A lamp's globe, or the marks that a thermostat or a security device shows when it is active. */
export function addFitting(writers: Writers, fitting: Fitting): void {
  const role = getFittingRole(fitting.accessory);
  const { slot } = fitting;
  if (role === 'lamp') addLamp(writers, fitting);
  if (role === 'thermostat' || role === 'guard') {
    const radius = fitting.accessory.kind === 'motion' ? 1.1 : 0.6;
    const rings = { slot, finish: FINISH.rings };
    addMark(writers.sheer, lift(fitting, MARK_HEIGHT_M), radius, rings, 'flat');
  }
  if (role === 'thermostat') {
    addMark(writers.sheer, lift(fitting, 0.8), 0.38, { slot, finish: FINISH.waves }, 'upright');
  }
}
