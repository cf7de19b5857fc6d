import type { AccessoryState } from '@/domain/accessory/accessory.typings';
import { getGlow } from '@/domain/accessory/lampGlow';
import { getLampColor } from '@/theme';

import type { Glow } from '../mesh/lightGrid';
import type { Fitting } from '../mesh/mesh.typings';
import { toRgb, type Look } from '../stage/lookTable';
import { getHouseColors, type Scenery } from './scenery';

/** Lamps step back with the rest of the house on the Security layer. */
const LAMP_SHARES = { environment: 1, security: 0.14 };

const lampColors = new WeakMap<AccessoryState, string>();

function readLamp({ accessory }: Fitting, { getAccessory, layer }: Scenery) {
  const state = getAccessory(accessory.id)?.state;
  if (!state || getGlow(state) === 0) return null;
  // Mixing a white is the dearest step of a repaint, and few lamps change between two.
  if (!lampColors.has(state)) lampColors.set(state, getLampColor(state));
  // The eye sees a dimmed lamp as brighter than its percentage.
  return { color: lampColors.get(state)!, strength: getGlow(state) ** 0.7 * LAMP_SHARES[layer] };
}

export function getLampLook(lamp: Fitting, scenery: Scenery): Look {
  const lit = readLamp(lamp, scenery);
  if (!lit || scenery.layer === 'security')
    return { color: getHouseColors(scenery).unlit, opacity: 0 };
  return { color: lit.color, opacity: lit.strength, glow: 1 };
}

export function getLampGlow(lamp: Fitting, scenery: Scenery): Glow | null {
  const lit = readLamp(lamp, scenery);
  if (!lit) return null;
  const [red, green, blue] = toRgb(lit.color).map((channel) => channel * lit.strength);
  return { x: lamp.x, y: lamp.y, light: [red!, green!, blue!] };
}

/** One whose position is unknown is hatched, and drawn back so that it hides nothing. */
export function getCoverLook({ accessory }: Fitting, scenery: Scenery): Look {
  const { blind, curtain } = getHouseColors(scenery);
  const color = accessory.kind === 'blind' ? blind : curtain;
  const { position, open } = scenery.getAccessory(accessory.id)?.state ?? {};
  const isAwning = accessory.kind === 'awning';
  if (position === undefined && open === undefined)
    return { color, travel: Number(!isAwning), hatch: 1 };
  const travel = position === undefined ? Number(open) : position / 100;
  // The wall beside a terrace is always low, and would take an open awning down with it.
  return { color, travel, stands: Number(isAwning && travel > 0) };
}

export function getThermostatLook({ accessory }: Fitting, scenery: Scenery): Look {
  const { heating, cooling } = getHouseColors(scenery);
  const activity = scenery.getAccessory(accessory.id)?.state.activity;
  const isRunning = activity === 'heating' || activity === 'cooling';
  return {
    color: activity === 'cooling' ? cooling : heating,
    opacity: isRunning && scenery.layer === 'environment' ? 0.9 : 0,
  };
}
