import type { Accessory, AccessoryKind, AccessoryType } from './accessory.typings';

const TYPES: Partial<Record<AccessoryKind, AccessoryType>> = {
  light: 'light',
  outlet: 'outlet',
  switch: 'outlet',
  fan: 'other',
  thermostat: 'climate',
  lock: 'lock',
  alarm: 'alarm',
  blind: 'cover',
  garage: 'cover',
};

const TRAITS: Partial<Record<AccessoryType, Accessory['traits']>> = {
  light: { power: true, brightness: true, color: true, kelvin: { min: 2000, max: 6500 } },
  outlet: { power: true },
  other: { power: true, speedStep: 25 },
  climate: { modes: ['off', 'heat'], target: { min: 7, max: 30, step: 0.5 } },
  cover: { openClose: true, position: true, stop: true },
  alarm: { armedModes: ['away'] },
  sensor: { ambient: true },
};

/** A reachable accessory with the usual traits of its kind, named as its id. */
export function makeAccessory(
  id: string,
  kind: AccessoryKind,
  state: Accessory['state'],
  rest: Partial<Accessory> = {},
): Accessory {
  const type = TYPES[kind] ?? 'sensor';
  const traits = TRAITS[type] ?? {};
  return {
    id,
    name: id,
    type,
    kind,
    state,
    traits,
    roomPlatformId: null,
    reachable: true,
    changedAt: null,
    ...rest,
  };
}
