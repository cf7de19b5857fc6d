import type { Accessory } from '@/domain/accessory/accessory.typings';
import { isOn } from '@/domain/accessory/accessoryRules';

/** "None on" can be said only while none is unknown. */
export function countSwitches(accessories: Accessory[]): { on: number; unknown: number } {
  return {
    on: accessories.filter(isOn).length,
    unknown: accessories.filter(({ state }) => state.on === undefined).length,
  };
}
