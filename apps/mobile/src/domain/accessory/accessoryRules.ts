import { foldText } from '../text/foldText';
import type {
  Accessory,
  AccessoryInfo,
  AccessoryKind,
  AccessoryState,
  StateChange,
} from './accessory.typings';

const ENTRANCE_KINDS: readonly AccessoryKind[] = ['garage', 'gate', 'entry'];
const LOW_BATTERY_PERCENT = 20;

/** The second word of "ServerPlug" or "NASOutlet". */
const RUN_TOGETHER = /\B[A-Z][a-z]{2}/g;
const VITAL_NAME = new RegExp(
  'fridge|refrigerator|freezer|router|modem|network|internet|computer|workstation|boiler|' +
    'home ?assistant|aquarium|fish ?tank|cpap|oxygen|medical|' +
    'frigo|congelator|surgelator|acquari|caldaia|ossigeno|' +
    // These also occur inside harmless words.
    '(^|[^a-z])(server|nas|ups|wi-?fi|pc|sump|rete)s?($|[^a-z])',
);

/** The tap rule: a tap toggles these, and opens the controls of everything else. */
export function togglesOnTap({ type }: Pick<AccessoryInfo, 'type'>): boolean {
  return type === 'light' || type === 'outlet';
}

/** A cover that people can walk through. */
export function isEntrance({ kind }: Pick<AccessoryInfo, 'kind'>): boolean {
  return ENTRANCE_KINDS.includes(kind);
}

/** Keeps people out, so its state is never shown before the platform reports it. */
export function guardsHome(accessory: Pick<AccessoryInfo, 'type' | 'kind'>): boolean {
  return accessory.type === 'lock' || accessory.type === 'alarm' || isEntrance(accessory);
}

export function opensCover({ open, position = 0 }: StateChange): boolean {
  return open === true || position > 0;
}

/** Such a change asks first by every path, and is never part of a bulk action or an undo. */
export function letsPeopleIn(
  accessory: Pick<AccessoryInfo, 'kind' | 'traits'>,
  change: StateChange,
): boolean {
  if (change.locked === false || change.alarm === 'disarmed') return true;
  if (accessory.traits.opener) return change.on === true;
  return isEntrance(accessory) && opensCover(change);
}

export function needsCode({ traits }: Pick<AccessoryInfo, 'traits'>, change: StateChange): boolean {
  if (!traits.code) return false;
  return traits.code.toSecure || change.locked === false || change.alarm === 'disarmed';
}

/** The user's own choice wins; without one, an outlet is protected by what its name says. */
export function isProtected(accessory: AccessoryInfo, choice: boolean | undefined): boolean {
  if (accessory.type !== 'outlet') return false;
  return choice ?? VITAL_NAME.test(foldText(accessory.name.replace(RUN_TOGETHER, ' $&')));
}

/** Groups repeat their members, and screens and settings are not the home's devices. */
export function isCounted({ traits }: Pick<AccessoryInfo, 'traits'>): boolean {
  return !traits.group && !traits.auxiliary;
}

/** What "3 on" counts. */
export function isOn(accessory: Accessory): boolean {
  return accessory.state.on === true && isCounted(accessory);
}

export function hasLowBattery({ battery, batteryLow }: AccessoryState): boolean {
  return batteryLow ?? (battery !== undefined && battery <= LOW_BATTERY_PERCENT);
}

/** False for a device that answers but has no value. A battery level says nothing of a lock. */
export function isStateKnown({ kind, state }: Pick<Accessory, 'kind' | 'state'>): boolean {
  return Object.entries(state).some(
    ([field, value]) => value !== undefined && (kind === 'battery' || !field.startsWith('battery')),
  );
}
