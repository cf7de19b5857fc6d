import type { AccessoryInfo, AccessoryKind } from '../../accessory/accessory.typings';
import type { Opening } from '../plan.schema';
import { getLinkRole, getWatchedKind, type OpeningLinks } from '../resolveLinks';

export interface WantedOpening {
  /** The kind of opening that the accessory belongs at. */
  kind: Opening['kind'];
  /** What it does there. An opening has one accessory in each role. */
  role: keyof OpeningLinks | 'shade';
}

const SHADES: readonly AccessoryKind[] = ['blind', 'curtain', 'awning'];

export function getWantedOpening(accessory: AccessoryInfo): WantedOpening | null {
  const role = getLinkRole(accessory);
  if (role) return { kind: getWatchedKind(accessory) ?? 'door', role };
  const isShade = SHADES.includes(accessory.kind) && !accessory.traits.group;
  return isShade ? { kind: 'window', role: 'shade' } : null;
}
