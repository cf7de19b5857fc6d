import { mixColors } from './lampColor';
import type { Scheme } from './palette';
import { SKY_COLORS } from './planColors';

/**
 * Top and bottom of the sky, for a daylight factor and the factor at which night falls. It jumps
 * there, so that text never sits on a middling grey.
 */
export function getSkyColors(scheme: Scheme, daylight: number, nightfall: number): string[] {
  const { day, dusk, night } = SKY_COLORS[scheme];
  const isNight = daylight < nightfall;
  const [from, to] = isNight ? [night, SKY_COLORS.dark.dusk] : [dusk, day];
  const share = isNight ? daylight / nightfall : (daylight - nightfall) / (1 - nightfall);
  return [mixColors(from[0], to[0], share), mixColors(from[1], to[1], share)];
}
