import { colord, extend } from 'colord';
import mixPlugin from 'colord/plugins/mix';

import type { SettableState } from '@/domain/accessory/accessory.typings';

import { PALETTES } from './palette';

extend([mixPlugin]);

const WARMEST = { kelvin: 2000, color: '#FFB25B' };
const USUAL = { kelvin: 2700, color: PALETTES.light.lamp };
const COOLEST = { kelvin: 6500, color: '#DCE9F7' };

export function mixColors(from: string, to: string, share: number): string {
  return colord(from)
    .mix(to, Math.min(1, Math.max(0, share)))
    .toHex();
}

/** The colour of a lamp's light, kept pale enough for a dark icon to read on it. */
export function getLampColor({ color, kelvin = USUAL.kelvin }: SettableState): string {
  if (color) {
    return colord({ h: color.hue, s: 18 + color.saturation * 0.38, v: 100 }).toHex();
  }
  const end = kelvin < USUAL.kelvin ? WARMEST : COOLEST;
  return mixColors(USUAL.color, end.color, (kelvin - USUAL.kelvin) / (end.kelvin - USUAL.kelvin));
}
