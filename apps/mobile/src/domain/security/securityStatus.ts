import type { Accessory, AccessoryInfo, AlarmState } from '../accessory/accessory.typings';
import { isCounted, isEntrance } from '../accessory/accessoryRules';

/** How a door, window or lock stands. `unknown` covers a silent device and one with no value. */
export type Closure = 'open' | 'closed' | 'unlocked' | 'locked' | 'unknown';

export interface SecurityStatus {
  /** Ids of doors, windows and entrances, and of locks, by how they stand. */
  closures: Record<Closure, string[]>;
  /** The state of the most urgent alarm panel, if any is known. */
  alarm: AlarmState | null;
}

export interface HomeAlert {
  /** The panel or detector that raised it. */
  accessoryId: string;
  /** `countdown` is an alarm about to go off. */
  kind: 'alarm' | 'countdown' | 'smoke' | 'leak';
}

export function isLocking({ type, kind }: AccessoryInfo): boolean {
  return type === 'lock' || kind === 'bolt';
}

function isClosable(accessory: AccessoryInfo): boolean {
  const { kind } = accessory;
  return kind === 'door' || kind === 'window' || kind === 'vent' || isEntrance(accessory);
}

/** A rain sensor is no leak. Nothing silences smoke or an alarm. */
export function canAlert({ kind, traits }: AccessoryInfo): boolean {
  return kind === 'alarm' || kind === 'smoke' || (kind === 'leak' && !traits.auxiliary);
}

export function isSecurityDevice(accessory: AccessoryInfo): boolean {
  const watches = isLocking(accessory) || isClosable(accessory) || accessory.kind === 'motion';
  return canAlert(accessory) || (watches && isCounted(accessory));
}

/** Null for an accessory that neither closes nor locks. Only a thrown bolt counts as locked. */
export function getClosure(accessory: Accessory): Closure | null {
  const { locked, lockPhase, contact, open, moving } = accessory.state;
  if (isLocking(accessory)) {
    if (lockPhase) return 'unlocked';
    if (locked === undefined) return 'unknown';
    return locked ? 'locked' : 'unlocked';
  }
  if (!isClosable(accessory)) return null;
  if (contact) return contact;
  if (open || moving) return 'open';
  return open === false ? 'closed' : 'unknown';
}

export function getAlert(accessory: Accessory): HomeAlert | null {
  const { id, kind, state } = accessory;
  if (!canAlert(accessory)) return null;
  if (state.alarm === 'triggered') return { accessoryId: id, kind: 'alarm' };
  if (state.alarm === 'pending') return { accessoryId: id, kind: 'countdown' };
  if (state.detected && (kind === 'smoke' || kind === 'leak')) return { accessoryId: id, kind };
  return null;
}

export function summariseSecurity(accessories: Accessory[]): SecurityStatus {
  const status: SecurityStatus = {
    closures: { open: [], closed: [], unlocked: [], locked: [], unknown: [] },
    alarm: null,
  };
  for (const accessory of accessories) {
    if (!isSecurityDevice(accessory)) continue;
    const closure = getClosure(accessory);
    if (closure) status.closures[closure].push(accessory.id);
    const { alarm } = accessory.state;
    if (alarm && (status.alarm === null || getAlert(accessory))) status.alarm = alarm;
  }
  return status;
}
