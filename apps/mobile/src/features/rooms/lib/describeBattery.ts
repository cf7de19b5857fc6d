import type { Accessory } from '@/domain/accessory/accessory.typings';
import { hasLowBattery } from '@/domain/accessory/accessoryRules';
import type { Format } from '@/hooks/format/createFormat';

/** "Battery 9%" to follow a state. Null unless it is low, and that state does not say so already. */
export function describeBattery({ kind, state }: Accessory, { t, percent }: Format): string | null {
  if (!hasLowBattery(state)) return null;
  if (kind === 'battery') return state.battery === undefined ? null : t('state.batteryLow');
  if (state.battery === undefined) return t('state.batteryLow');
  return t('controls.battery', { value: percent(state.battery) });
}
