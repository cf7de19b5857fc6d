import type { Room } from '@/domain/plan/plan.schema';
import { COMFORT_COLORS, mixColors, PLAN_COLORS } from '@/theme';

import type { Look } from '../stage/lookTable';
import type { GuardState } from './guardLooks';
import { getHouseColors, type Scenery } from './scenery';

/** In the dark the room's red light does the rest. */
const ALERT_SHARES = { light: 0.8, dark: 0.35 };

function getComfortLook({ id, kind }: Room, scenery: Scenery): Look {
  const { readings, scheme } = scenery;
  const reading = readings[id];
  if (reading) return { color: COMFORT_COLORS[scheme][reading.level] };
  if (kind === 'outdoor') return { color: getHouseColors(scenery).paving };
  if (kind === 'tray') return { color: PLAN_COLORS[scheme].tray };
  return { color: COMFORT_COLORS[scheme].noData, hatch: Number(!scenery.isAwaited) };
}

function getSecurityLook(states: readonly GuardState[], scenery: Scenery): Look {
  const { faded, motion } = getHouseColors(scenery);
  const { alert } = PLAN_COLORS[scenery.scheme];
  if (states.some(({ status }) => status === 'alert'))
    return { color: mixColors(faded, alert, ALERT_SHARES[scenery.scheme]) };
  const strength = Math.max(0, ...states.map((state) => state.motion));
  return { color: strength > 0 ? mixColors(faded, motion, 0.6 * strength) : faded };
}

/** `states` are those of the guards in and around the room. */
export function getRoomLook(room: Room, states: readonly GuardState[], scenery: Scenery): Look {
  if (scenery.layer === 'environment') return getComfortLook(room, scenery);
  return getSecurityLook(states, scenery);
}
