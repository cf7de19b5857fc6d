import type { Accessory } from '@/domain/accessory/accessory.typings';
import { isStateKnown } from '@/domain/accessory/accessoryRules';
import { getOpeningClosure } from '@/domain/security/openingStatus';
import { getAlert } from '@/domain/security/securityStatus';
import { MINUTE } from '@/domain/time';

/** From the least urgent to the most. `quiet` is a detector with nothing to report. */
export const GUARD_STATUSES = [
  'quiet',
  'secure',
  'motion',
  'silent',
  'unlocked',
  'open',
  'alert',
] as const;

export type GuardStatus = (typeof GUARD_STATUSES)[number];

/** What the home's devices say together, which no one of them can tell alone. */
export interface Signals {
  /** The devices that set an alert off. */
  sourceIds: readonly string[];
  /** By sensor id: 1 while it sees motion, then fading to nothing. */
  motion: Readonly<Record<string, number>>;
}

export const MOTION_FADE_MS = 15 * MINUTE;

const BY_CLOSURE = {
  open: 'open',
  unlocked: 'unlocked',
  unknown: 'silent',
  locked: 'secure',
  closed: 'secure',
} as const;

export function getGuardStatus(members: Accessory[], { sourceIds, motion }: Signals): GuardStatus {
  if (members.some((member) => sourceIds.includes(member.id) || getAlert(member))) return 'alert';
  const closure = getOpeningClosure(members);
  if (closure) return BY_CLOSURE[closure];
  if (members.length === 0 || !members.every(isStateKnown)) return 'silent';
  return members.some(({ id }) => motion[id]) ? 'motion' : 'quiet';
}

/** `hasSeen` is whether the sensor is known to have seen motion before it last changed. */
export function getMotionStrength(
  { state, changedAt }: Pick<Accessory, 'state' | 'changedAt'>,
  hasSeen: boolean,
  now: number,
): number {
  if (state.detected) return 1;
  if (state.detected === undefined || !hasSeen || changedAt === null) return 0;
  return Math.max(0, 1 - Math.max(0, now - changedAt) / MOTION_FADE_MS) * 0.8;
}
