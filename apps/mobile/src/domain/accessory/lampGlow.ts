import type { AccessoryState } from './accessory.typings';

/** How strongly a lamp lights its room, 0–1. A lamp that is not known to be on gives nothing. */
export function getGlow({ on, brightness = 100 }: AccessoryState): number {
  return on ? brightness / 100 : 0;
}
