import { getClosure } from '@/domain/security/securityStatus';
import type { Format } from '@/hooks/format/createFormat';
import { describeState } from '@/hooks/format/describeState';
import type { LiveAccessory } from '@/hooks/live/liveAccessories';

import type { Signals } from './guardStatus';

/** "Open for 25 min", "Motion 2 min ago", or else the state as every screen words it. */
export function describeGuard(
  accessory: LiveAccessory,
  { motion }: Pick<Signals, 'motion'>,
  now: number,
  format: Format,
): string {
  const { id, changedAt, pending, state } = accessory;
  if (changedAt !== null && !pending && !state.moving) {
    const time = format.duration(now - changedAt);
    if (getClosure(accessory) === 'open') return format.t('view3d.openFor', { time });
    if (motion[id] && !state.detected) return format.t('view3d.motionAgo', { time });
  }
  return describeState(accessory, format);
}
