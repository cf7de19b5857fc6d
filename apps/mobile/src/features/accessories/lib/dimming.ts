import type { AccessoryState, StateChange } from '@/domain/accessory/accessory.typings';

/** Zero for a lamp that is off. Undefined while it has not said how bright it is. */
export function getBrightness({ on, brightness }: AccessoryState): number | undefined {
  return on === false ? 0 : brightness;
}

/** All the way down is off. */
export function toDimming(brightness: number): StateChange {
  return brightness > 0 ? { on: true, brightness } : { on: false };
}
