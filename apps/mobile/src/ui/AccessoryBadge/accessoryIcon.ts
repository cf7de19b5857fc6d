import type {
  AccessoryInfo,
  AccessoryKind,
  AccessoryState,
} from '@/domain/accessory/accessory.typings';

import type { IconName } from '../Icon';

/** At rest, and then active or open where that looks different. */
const KIND_ICONS: Record<AccessoryKind, [IconName, IconName?]> = {
  light: ['lightbulb-outline', 'lightbulb'],
  outlet: ['power-plug-outline', 'power-plug'],
  switch: ['toggle-switch-variant-off', 'toggle-switch-variant'],
  fan: ['fan-off', 'fan'],
  thermostat: ['thermostat'],
  lock: ['lock', 'lock-open-variant'],
  bolt: ['lock', 'lock-open-variant'],
  alarm: ['shield-outline', 'shield-home'],
  blind: ['roller-shade-closed', 'roller-shade'],
  curtain: ['curtains-closed', 'curtains'],
  awning: ['awning-outline', 'awning'],
  vent: ['window-closed', 'window-open'],
  garage: ['garage', 'garage-open'],
  gate: ['gate', 'gate-open'],
  entry: ['door-closed', 'door-open'],
  door: ['door-closed', 'door-open'],
  window: ['window-closed-variant', 'window-open-variant'],
  motion: ['motion-sensor-off', 'motion-sensor'],
  smoke: ['smoke-detector-variant', 'smoke-detector-variant-alert'],
  leak: ['water-off-outline', 'water-alert'],
  battery: ['battery-medium'],
  temp: ['thermometer'],
  humidity: ['water-percent'],
  aqi: ['air-filter'],
  co2: ['molecule-co2'],
  pm25: ['blur'],
};

const LAMP_ICONS: [RegExp, IconName, IconName][] = [
  [/floor|piantana|da terra/i, 'floor-lamp-outline', 'floor-lamp'],
  [/ceiling|pendant|soffitto|lampadario|plafoniera/i, 'ceiling-light-outline', 'ceiling-light'],
  [/wall|sconce|applique|parete/i, 'wall-sconce-outline', 'wall-sconce'],
  [/string|fairy|festoon|lucine/i, 'string-lights-off', 'string-lights'],
  [/lamp|bedside|comodino|abat/i, 'lamp-outline', 'lamp'],
];

function isActive({ on, locked, lockPhase, open, contact, detected, alarm }: AccessoryState) {
  const isArmed = alarm !== undefined && alarm !== 'disarmed';
  return on || open || detected || isArmed || locked === false || !!lockPhase || contact === 'open';
}

/** Without a state, the icon of the accessory at rest. */
export function getAccessoryIcon(
  { kind, name }: Pick<AccessoryInfo, 'kind' | 'name'>,
  state: AccessoryState = {},
): IconName {
  if (state.activity === 'heating') return 'fire';
  if (state.activity === 'cooling') return 'snowflake';
  if (state.lockPhase === 'jammed') return 'lock-alert';
  if (state.alarm === 'triggered' || state.alarm === 'pending') return 'shield-alert';
  const lamp = kind === 'light' && LAMP_ICONS.find(([pattern]) => pattern.test(name));
  const [atRest, active = atRest] = lamp ? [lamp[1], lamp[2]] : KIND_ICONS[kind];
  return isActive(state) ? active : atRest;
}
