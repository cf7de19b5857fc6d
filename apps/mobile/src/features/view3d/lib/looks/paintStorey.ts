import { groupBy } from '@/domain/plan/groupBy';
import { PLAN_COLORS } from '@/theme';

import { getFittingRole } from '../mesh/buildFittings';
import type { Glow } from '../mesh/lightGrid';
import { PAINT, type Paint } from '../mesh/mesh.const';
import type { Storey } from '../mesh/mesh.typings';
import type { Guard } from '../security/guards';
import { toRgb } from '../stage/lookTable';
import type { Stage } from '../stage/stage';
import { getCoverLook, getLampGlow, getLampLook, getThermostatLook } from './fittingLooks';
import { getGuardMark, getOpeningLooks, readGuard } from './guardLooks';
import { getRoomLook } from './roomLooks';
import { getHouseColors, type Scenery } from './scenery';

const RAILING_OPACITY = 0.3;
const LOOKS = { lamp: getLampLook, cover: getCoverLook, thermostat: getThermostatLook };

export function paintMaterials(stage: Stage, scenery: Scenery): void {
  const colors = getHouseColors(scenery);
  for (const paint of Object.keys(PAINT) as Paint[]) {
    const opacity = paint === 'railing' ? RAILING_OPACITY : 1;
    stage.setLook(PAINT[paint], { color: colors[paint], opacity });
  }
}

/** Gives every slot of a storey its look. The stage passes over those that are as they were. */
export function paintStorey(
  stage: Stage,
  storey: Storey,
  guards: readonly Guard[],
  scenery: Scenery,
): void {
  const states = new Map(guards.map((guard) => [guard.key, readGuard(guard, scenery)]));
  for (const item of storey.geometry.openings) {
    const slots = storey.openingSlots.get(item.opening.id);
    if (!slots) continue;
    const { leaf, pane } = getOpeningLooks(item, states.get(item.opening.id) ?? null, scenery);
    stage.setLook(slots.leaf, leaf);
    stage.setLook(slots.pane, pane);
  }

  for (const fitting of storey.fittings) {
    const role = getFittingRole(fitting.accessory)!;
    const look =
      role === 'guard'
        ? getGuardMark(states.get(fitting.accessory.id) ?? null, scenery)
        : LOOKS[role](fitting, scenery);
    stage.setLook(fitting.slot, look);
  }

  const fittingsByRoom = groupBy(storey.fittings, ({ roomId }) => roomId);
  const guardsByRoom = groupBy(
    guards.flatMap(({ key, roomIds }) => roomIds.map((roomId) => ({ key, roomId }))),
    ({ roomId }) => roomId,
  );
  storey.geometry.rooms.forEach(({ room, centre }, index) => {
    const around = (guardsByRoom.get(room.id) ?? []).flatMap(({ key }) => states.get(key) ?? []);
    stage.setLook(storey.roomSlots.get(room.id)!, getRoomLook(room, around, scenery));
    const glows: Glow[] = (fittingsByRoom.get(room.id) ?? [])
      .filter(({ accessory }) => accessory.type === 'light')
      .flatMap((lamp) => getLampGlow(lamp, scenery) ?? []);
    if (scenery.layer === 'security' && around.some(({ status }) => status === 'alert')) {
      const [red, green, blue] = toRgb(PLAN_COLORS[scenery.scheme].alert);
      glows.push({ ...centre, light: [red, green / 2, blue / 2] });
    }
    stage.setGlows(storey, index, glows);
  });
}
