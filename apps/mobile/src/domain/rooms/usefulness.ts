import type { Accessory, AccessoryKind } from '../accessory/accessory.typings';
import { hasLowBattery, isCounted, isStateKnown } from '../accessory/accessoryRules';
import { getAlert, getClosure } from '../security/securityStatus';

const KINDS_BY_USE: readonly AccessoryKind[] = [
  'light',
  'thermostat',
  'lock',
  'alarm',
  'garage',
  'gate',
  'blind',
  'curtain',
  'awning',
  'fan',
  'vent',
  'entry',
  'outlet',
  'switch',
  'door',
  'window',
  'bolt',
  'temp',
  'humidity',
  'co2',
  'aqi',
  'pm25',
  'motion',
  'smoke',
  'leak',
  'battery',
];

function rankKind(accessory: Accessory): number {
  const { kind, traits } = accessory;
  const isSideshow = !isCounted(accessory) || (kind === 'temp' && !traits.ambient);
  return KINDS_BY_USE.indexOf(kind) + (isSideshow ? KINDS_BY_USE.length : 0);
}

/** Being on plays no part, so that a tap never moves a tile from under the finger. */
function rankNeed(accessory: Accessory): number {
  if (getAlert(accessory)) return 0;
  if (!isCounted(accessory)) return 4;
  const closure = getClosure(accessory);
  if (closure === 'open' || closure === 'unlocked' || hasLowBattery(accessory.state)) return 1;
  return isStateKnown(accessory) ? 2 : 3;
}

/**
 * The ids of the `count` most useful accessories. Trouble earns a place and silence loses it,
 * but those chosen stand in a fixed order, by kind.
 */
export function pickUseful(accessories: readonly Accessory[], count: number): string[] {
  return accessories
    .map((each, index) => ({ id: each.id, index, need: rankNeed(each), kind: rankKind(each) }))
    .sort((a, b) => a.need - b.need || a.kind - b.kind || a.index - b.index)
    .slice(0, count)
    .sort((a, b) => a.kind - b.kind || a.index - b.index)
    .map(({ id }) => id);
}
