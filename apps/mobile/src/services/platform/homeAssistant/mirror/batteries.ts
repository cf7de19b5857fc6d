import type { AccessoryKind } from '@/domain/accessory/accessory.typings';

import type { HubEntity } from './entityStates';

/** What a device with several accessories mainly is, most telling first. */
const MAIN_KINDS: AccessoryKind[] = [
  'lock',
  'alarm',
  'thermostat',
  'garage',
  'gate',
  'entry',
  'blind',
  'curtain',
  'awning',
  'vent',
  'smoke',
  'leak',
  'door',
  'window',
  'bolt',
  'fan',
  'light',
  'outlet',
  'motion',
  'temp',
  'co2',
  'aqi',
  'pm25',
  'humidity',
  'switch',
];

export function isBattery({ domain, attributes }: HubEntity): boolean {
  return attributes.device_class === 'battery' && domain.endsWith('sensor');
}

/** The one accessory of a device that shows its battery, so that a low one is reported once. */
export function pickMain<T extends { entityId: string; accessory: { kind: AccessoryKind } }>(
  ofOneDevice: T[],
): T | undefined {
  const rank = ({ accessory }: T) => MAIN_KINDS.indexOf(accessory.kind);
  return [...ofOneDevice].sort(
    (a, b) => rank(a) - rank(b) || (a.entityId < b.entityId ? -1 : 1),
  )[0];
}
