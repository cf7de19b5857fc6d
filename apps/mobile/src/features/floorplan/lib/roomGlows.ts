import type { Accessory } from '@/domain/accessory/accessory.typings';
import { getGlow } from '@/domain/accessory/lampGlow';
import type { Point } from '@/domain/plan/plan.schema';
import { getLampColor } from '@/theme';

export interface Glow extends Point {
  /** Null for the one glow that stands for all of a room's lamps. */
  lampId: string | null;
  /** The lamp's own. */
  color: string;
  /** 0–1. */
  strength: number;
}

/** More pools of light than this only blur into one another. */
const MOST_GLOWS = 6;

/** The lit lamps of a room. With `middle`, one glow there stands for them all. */
export function listGlows(lamps: Accessory[], spots: Map<string, Point>, middle?: Point): Glow[] {
  const lit = lamps
    .map((lamp) => ({ lamp, strength: getGlow(lamp.state) }))
    .filter(({ strength }) => strength > 0)
    .sort((a, b) => b.strength - a.strength)
    .slice(0, MOST_GLOWS);
  const [brightest] = lit;
  if (middle && brightest) {
    // In coarse steps, so that a busy room is seldom redrawn.
    const total = lit.reduce((sum, { strength }) => sum + strength, 0);
    const strength = Math.min(1, Math.ceil(total * 3) / 3);
    return [{ ...middle, lampId: null, strength, color: getLampColor(brightest.lamp.state) }];
  }
  return lit.flatMap(({ lamp, strength }) => {
    const spot = spots.get(lamp.id);
    if (!spot) return [];
    return { lampId: lamp.id, x: spot.x, y: spot.y, strength, color: getLampColor(lamp.state) };
  });
}
