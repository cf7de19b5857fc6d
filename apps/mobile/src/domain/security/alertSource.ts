import type { Accessory } from '../accessory/accessory.typings';
import { getClosure, type HomeAlert } from './securityStatus';

/** Where to look: a detector itself, or for an alarm whatever last opened or saw motion. */
export function findAlertSource(alert: HomeAlert, accessories: Accessory[]): string {
  if (alert.kind === 'smoke' || alert.kind === 'leak') return alert.accessoryId;
  const [latest] = accessories
    .filter((accessory) => getClosure(accessory) === 'open' || accessory.state.detected)
    .sort((a, b) => (b.changedAt ?? 0) - (a.changedAt ?? 0));
  return latest?.id ?? alert.accessoryId;
}
