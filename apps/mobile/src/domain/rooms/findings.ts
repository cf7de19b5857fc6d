import type { Accessory } from '../accessory/accessory.typings';
import { hasLowBattery, isCounted, isOn } from '../accessory/accessoryRules';
import { ASPECTS, isAtEase } from '../comfort/comfortBands';
import { pickReading, type RoomClimate, type RoomReading } from '../comfort/roomClimate';
import { getClosure, isSecurityDevice } from '../security/securityStatus';
import type { HomeRoom } from './homeRooms';
import type { HomeSettings } from './homeSettings';

/** The questions that the overview answers for the whole home. */
export const FINDINGS = ['on', 'open', 'comfort', 'silent', 'battery'] as const;
export type Finding = (typeof FINDINGS)[number];

export type DeviceFindings = Record<'on' | 'open' | 'unlocked' | 'silent' | 'battery', Accessory[]>;

/** Hiding an accessory ends reminders about it, but never hides that it is on or open. */
export function findDevices(
  accessories: readonly Accessory[],
  settings: HomeSettings['accessories'],
): DeviceFindings {
  const found: DeviceFindings = { on: [], open: [], unlocked: [], silent: [], battery: [] };
  for (const accessory of accessories) {
    if (isOn(accessory)) found.on.push(accessory);
    const closure = isSecurityDevice(accessory) && getClosure(accessory);
    if (closure === 'open' || closure === 'unlocked') found[closure].push(accessory);
    if (settings[accessory.id]?.hidden) continue;
    if (!accessory.reachable && isCounted(accessory)) found.silent.push(accessory);
    if (hasLowBattery(accessory.state)) found.battery.push(accessory);
  }
  return found;
}

/** Nobody expects a terrace to be comfortable. */
export function hasComfortBand(room: HomeRoom): boolean {
  return room.drawn?.kind !== 'outdoor';
}

/** One reading for each of temperature, humidity and air that is out of its band. */
export function listDiscomforts(room: HomeRoom, climate: RoomClimate): RoomReading[] {
  if (!hasComfortBand(room)) return [];
  return ASPECTS.flatMap((aspect) => pickReading(climate, aspect) ?? []).filter(
    ({ level }) => !isAtEase(level),
  );
}

/** What tells of a room's discomfort, and what could end it. */
export function listComfortDevices(room: HomeRoom, climate: RoomClimate): string[] {
  const sensors = listDiscomforts(room, climate).map(({ accessoryId }) => accessoryId);
  if (sensors.length === 0) return [];
  const remedies = room.accessories.filter(({ kind }) =>
    ['thermostat', 'fan', 'vent', 'window'].includes(kind),
  );
  return [...new Set([...sensors, ...remedies.map(({ id }) => id)])];
}

/** A thermostat that heats or cools while a window of the same room is open. */
export function findWastedClimate(accessories: readonly Accessory[]) {
  const window = accessories.find(
    (each) =>
      (each.kind === 'window' || each.kind === 'vent') &&
      isCounted(each) &&
      getClosure(each) === 'open',
  );
  for (const { id, state, traits } of accessories) {
    if (window && (state.activity === 'heating' || state.activity === 'cooling')) {
      const canStop = traits.modes?.includes('off') ?? false;
      return { thermostatId: id, activity: state.activity, windowId: window.id, canStop };
    }
  }
  return null;
}
