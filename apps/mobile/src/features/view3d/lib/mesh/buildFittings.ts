import type { AccessoryInfo } from '@/domain/accessory/accessory.typings';
import { isCounted } from '@/domain/accessory/accessoryRules';
import { isSecurityDevice } from '@/domain/security/securityStatus';

import { FINISH, LAMP_HEIGHT_M, PAINT } from './mesh.const';
import type { Fitting } from './mesh.typings';
import type { Writers } from './meshWriter';
import { addLid, addMark, addSides, circleAround, lift } from './solids';

export type FittingRole = 'lamp' | 'cover' | 'thermostat' | 'guard';

/** Height and radius of each ring of a lamp's globe, from the bottom up. */
const GLOBE = [-1.2, -0.6, 0, 0.6, 1.2].map((angle) => ({
  height: LAMP_HEIGHT_M + 0.13 * Math.sin(angle),
  radius: 0.13 * Math.cos(angle),
}));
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
  const rings = GLOBE.map(({ radius }) => circleAround(lamp, radius));
  const brush = { slot: lamp.slot };
  for (let at = 1; at < GLOBE.length; at++) {
    addSides(solid, rings[at - 1]!, rings[at]!, [GLOBE[at - 1]!.height, GLOBE[at]!.height], brush);
  }
  const top = GLOBE.at(-1)!.height;
  const cord = circleAround(lamp, 0.008, 3);
  addLid(solid, rings.at(-1)!, top, { slot: PAINT.wood });
  addSides(solid, cord, cord, [top, top + 0.3], { slot: PAINT.metal });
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
