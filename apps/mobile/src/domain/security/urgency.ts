import type { Accessory } from '../accessory/accessory.typings';
import { getAlert, getClosure } from './securityStatus';

/** The urgency of a device that needs no attention. */
export const FINE = 4;

/** Lower is more urgent: an alert, then open, unlocked, and not known. */
export function getUrgency(accessory: Accessory): number {
  if (getAlert(accessory)) return 0;
  const closure = accessory.reachable ? getClosure(accessory) : 'unknown';
  return ['open', 'unlocked', 'unknown'].indexOf(closure ?? '') + 1 || FINE;
}
