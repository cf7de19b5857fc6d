import type { AccessoryInfo, AccessoryType } from '@/domain/accessory/accessory.typings';
import { METRICS } from '@/domain/comfort/comfortBands';
import { canMeasure } from '@/domain/comfort/roomClimate';
import { isSecurityDevice } from '@/domain/security/securityStatus';
import type { MapTab } from '@/store/mapStore';

export interface MarkerView {
  /** The tab in front. */
  tab: MapTab;
  /** The chips in force. */
  types: readonly AccessoryType[];
  /** It is in the room that is zoomed in on, or in a tray, where there is room for more. */
  isCloseUp: boolean;
}

/** Each tab shows its own devices, so that none is crowded by the others'. */
export function showsMarker(accessory: AccessoryInfo, view: MarkerView): boolean {
  const { tab, types, isCloseUp } = view;
  if (tab === 'security') return isSecurityDevice(accessory);
  if (tab === 'environment') {
    return isCloseUp && METRICS.some((metric) => canMeasure(accessory, metric));
  }
  if (tab === 'ai') return false;
  if (types.length > 0) return types.includes(accessory.type);
  return isCloseUp || (accessory.type !== 'sensor' && accessory.type !== 'alarm');
}
