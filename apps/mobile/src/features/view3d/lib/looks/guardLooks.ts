import type { OpeningGeometry } from '@/domain/geometry/geometry.typings';
import { getClosure } from '@/domain/security/securityStatus';
import { PLAN_COLORS } from '@/theme';

import type { Guard } from '../security/guards';
import { getGuardStatus, type GuardStatus } from '../security/guardStatus';
import type { Look } from '../stage/lookTable';
import { getHouseColors, type Scenery } from './scenery';

/** A guard as it stands now. */
export interface GuardState {
  /** The most urgent thing about it. */
  status: GuardStatus;
  /** Whether its contact says so. */
  isOpen: boolean;
  /** How fresh its motion is, from 0 to 1. */
  motion: number;
}

/** Null while nothing can be said of it, as in a replay. */
export function readGuard({ accessoryIds }: Guard, scenery: Scenery): GuardState | null {
  const members = accessoryIds.flatMap((id) => scenery.getAccessory(id) ?? []);
  if (members.length === 0) return null;
  return {
    status: getGuardStatus(members, scenery.signals),
    isOpen: members.some((member) => getClosure(member) === 'open'),
    motion: scenery.signals.motion[members[0]!.id] ?? 0,
  };
}

function getStatusColor(status: GuardStatus, scenery: Scenery): string {
  const { alert, open, secure, silent } = PLAN_COLORS[scenery.scheme];
  const { motion } = getHouseColors(scenery);
  return { alert, open, unlocked: open, silent, motion, secure, quiet: secure }[status];
}

/** With no sensor it is plain wood and glass: inner doors stand open, as the map draws them. */
export function getOpeningLooks(
  { opening, outward }: OpeningGeometry,
  state: GuardState | null,
  scenery: Scenery,
): { leaf: Look; pane: Look } {
  const { frame, door, glass } = getHouseColors(scenery);
  const travel = Number(state ? state.isOpen : opening.kind === 'door' && outward === null);
  if (!state || (scenery.layer === 'environment' && !state.isOpen)) {
    return {
      leaf: { color: opening.kind === 'door' ? door : frame, travel },
      pane: { color: glass, opacity: 0.6, travel },
    };
  }
  const color = getStatusColor(scenery.layer === 'security' ? state.status : 'open', scenery);
  const leaf = { color, travel, glow: 0.85, stands: 1, hatch: Number(state.status === 'silent') };
  return { leaf, pane: { ...leaf, opacity: 0.6 } };
}

/** The rings on the floor under a device that has no opening. */
export function getGuardMark(state: GuardState | null, scenery: Scenery): Look {
  const color = getStatusColor(state?.status ?? 'quiet', scenery);
  if (!state || scenery.layer !== 'security' || state.status === 'quiet') {
    return { color, opacity: 0 };
  }
  return { color, opacity: state.status === 'motion' ? state.motion : 0.9 };
}
