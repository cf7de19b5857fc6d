import type { Accessory } from '@/domain/accessory/accessory.typings';
import {
  canAlert,
  getAlert,
  isSecurityDevice,
  summariseSecurity,
  type HomeAlert,
  type SecurityStatus,
} from '@/domain/security/securityStatus';

import { useAccessories } from './useAccessory';
import { useAccessoryIds } from './useHome';

const listAlerts = (accessories: Accessory[]) =>
  accessories.flatMap((accessory) => getAlert(accessory) ?? []);

/** Of the whole home. */
export function useSecurityStatus(): SecurityStatus {
  return useAccessories(useAccessoryIds(isSecurityDevice), summariseSecurity);
}

/** Alarms, smoke and leaks, on every floor. */
export function useAlerts(): HomeAlert[] {
  return useAccessories(useAccessoryIds(canAlert), listAlerts);
}
