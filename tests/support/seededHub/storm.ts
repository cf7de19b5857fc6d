import { setTimeout as sleep } from 'node:timers/promises';
import type { Random } from './random';
import type { EntityState } from './seededHub.typings';

export interface StormOptions {
  perSecond: number;
  seconds: number;
}

const OPPOSITES: Record<string, string> = {
  on: 'off',
  off: 'on',
  locked: 'unlocked',
  unlocked: 'locked',
};

/** A storm leaves out alarms and detectors, which would put a banner on the screen. */
export const isStormy = ({ entity_id }: EntityState) => /^(light|lock|sensor)\./.test(entity_id);

/** Another state than this: lights and locks flip, and readings move by up to 2%. */
export function getNextState(state: string, random: Random): string {
  const step = Math.max(0.1, Number(state) * random.between(0, 0.02));
  return OPPOSITES[state] ?? (Number(state) + (random.chance(0.5) ? step : -step)).toFixed(1);
}

/** Calls `change` at an even rate, and makes up for a late timer. */
export async function runStorm({ perSecond, seconds }: StormOptions, change: () => void) {
  const start = performance.now();
  for (let count = 0; count < perSecond * seconds; count++) {
    const wait = start + (count * 1000) / perSecond - performance.now();
    if (wait > 0) await sleep(wait);
    change();
  }
}
