import type { SecurityStatus } from '@/domain/security/securityStatus';
import type { Tone } from '@/theme';

import type { Format } from './createFormat';

export interface StatusLine {
  /** A few words. */
  text: string;
  /** How much attention they deserve. */
  tone: Tone;
}

/** The most urgent thing to say. "All locked" needs every lock and contact to be known. */
export function describeSecurity({ closures, alarm }: SecurityStatus, { t }: Format): StatusLine {
  if (alarm === 'triggered' || alarm === 'pending') {
    return { text: t('security.alarm'), tone: 'danger' };
  }
  for (const closure of ['open', 'unlocked', 'unknown'] as const) {
    const count = closures[closure].length;
    if (count > 0) return { text: t(`security.${closure}`, { count }), tone: 'warning' };
  }
  if (closures.locked.length > 0) return { text: t('security.allLocked'), tone: 'success' };
  if (closures.closed.length > 0) return { text: t('security.allClosed'), tone: 'success' };
  return { text: t(alarm ? `state.alarm.${alarm}` : 'security.noSensors'), tone: 'muted' };
}
