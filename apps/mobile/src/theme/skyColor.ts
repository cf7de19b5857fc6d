import { mixColors } from './lampColor';
import type { Scheme } from './palette';
import { SKY_COLORS } from './planColors';

/** Below this daylight factor the plan turns dark and lamps glow. */
export const EVENING_BELOW = 0.3;

/** Top and bottom of the sky. It jumps at nightfall, so that text never sits on a middling grey. */
export function getSkyColors(scheme: Scheme, daylight: number): [string, string] {
  const { day, dusk, night } = SKY_COLORS[scheme];
  const isEvening = daylight < EVENING_BELOW;
  const [from, to] = isEvening ? [night, SKY_COLORS.dark.dusk] : [dusk, day];
  const share = isEvening
    ? daylight / EVENING_BELOW
    : (daylight - EVENING_BELOW) / (1 - EVENING_BELOW);
  return [mixColors(from[0], to[0], share), mixColors(from[1], to[1], share)];
}
