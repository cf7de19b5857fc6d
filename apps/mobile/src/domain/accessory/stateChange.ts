import type { AccessoryInfo, AccessoryState, Range, StateChange } from './accessory.typings';

type Capable = Pick<AccessoryInfo, 'type' | 'traits'>;
type Stateful = Capable & { state: AccessoryState };

/** Devices round what they are given, so a state this near to the command confirms it. */
const TOLERANCE = {
  brightness: 2,
  kelvin: 100,
  speed: 2,
  targetTemp: 0.2,
  targetLow: 0.2,
  targetHigh: 0.2,
  position: 2,
  tilt: 2,
} as const;
const COLOR_TOLERANCE = 8;
const NUMBER_FIELDS = Object.keys(TOLERANCE) as (keyof typeof TOLERANCE)[];
const EXACT_FIELDS = ['on', 'mode', 'open', 'locked', 'alarm'] as const;
const PERCENT: Range = { min: 0, max: 100 };

/** The state that an accessory ends in once it has carried out a change. */
export function applyChange({ traits, state }: Stateful, change: StateChange): AccessoryState {
  const { stop, ...fields } = change;
  const next: AccessoryState = { ...state, ...fields };
  if (change.color) delete next.kelvin;
  else if (change.kelvin !== undefined) delete next.color;

  const level = change.brightness ?? change.speed ?? change.kelvin ?? (change.color && 1);
  if (change.on === undefined && level !== undefined) next.on = level > 0;

  if (change.position !== undefined) next.open = change.position > 0;
  else if (change.open !== undefined && traits.position) next.position = change.open ? 100 : 0;
  if (stop) delete next.moving;

  if (change.locked !== undefined) delete next.lockPhase;
  if (change.mode !== undefined && change.mode !== state.mode) delete next.activity;
  return next;
}

/** Whether a state is what a change asked for. */
export function isFulfilled(state: AccessoryState, change: StateChange): boolean {
  if (change.on === false) return state.on === false;
  if (change.stop) return state.moving === undefined;
  const isLighting = change.brightness !== undefined || change.kelvin !== undefined || change.color;
  if (isLighting && state.on !== true) return false;
  // "Open" means all the way, on a cover that can tell.
  if (change.open && (state.position ?? 100) < 100 - TOLERANCE.position) return false;
  if (change.color && !isSameColor(state, change.color)) return false;
  return (
    EXACT_FIELDS.every((field) => change[field] === undefined || change[field] === state[field]) &&
    NUMBER_FIELDS.every((field) => {
      const wanted = change[field];
      return wanted === undefined || Math.abs(wanted - (state[field] ?? NaN)) <= TOLERANCE[field];
    })
  );
}

function isSameColor({ color }: AccessoryState, wanted: NonNullable<StateChange['color']>) {
  if (!color) return false;
  const hueGap = Math.abs(((color.hue - wanted.hue + 540) % 360) - 180);
  return (
    hueGap <= COLOR_TOLERANCE && Math.abs(color.saturation - wanted.saturation) <= COLOR_TOLERANCE
  );
}

/** The change that would bring an accessory back to its present state. Null if that is unknown. */
export function captureState(accessory: Stateful): StateChange | null {
  const { traits, state } = accessory;
  if (state.on === false) return { on: false };
  if (state.mode === 'off') return { mode: 'off' };
  const fields = [...EXACT_FIELDS, ...NUMBER_FIELDS, 'color' as const].filter((field) => {
    if (state[field] === undefined || (field === 'open' && traits.position)) return false;
    return canTake(accessory, { [field]: state[field] });
  });
  if (fields.length === 0) return null;
  return Object.fromEntries(fields.map((field) => [field, state[field]]));
}

/** Whether a device supports every part of a change, within its limits. */
export function canTake({ type, traits }: Capable, change: StateChange): boolean {
  const within = (value: number | undefined, range: Range | undefined | false) =>
    value === undefined || (!!range && value >= range.min - 0.01 && value <= range.max + 0.01);
  const { armedModes, target } = traits;
  return (
    (change.on === undefined || !!traits.power) &&
    (change.color === undefined || !!traits.color) &&
    (change.mode === undefined || !!traits.modes?.includes(change.mode)) &&
    (change.open === undefined || !!(traits.openClose ?? traits.position)) &&
    (change.locked === undefined || type === 'lock') &&
    (change.stop === undefined || !!traits.stop) &&
    (change.alarm === undefined ||
      (change.alarm === 'disarmed' ? type === 'alarm' : !!armedModes?.includes(change.alarm))) &&
    within(change.brightness, traits.brightness && PERCENT) &&
    within(change.kelvin, traits.kelvin) &&
    within(change.speed, traits.speedStep !== undefined && PERCENT) &&
    within(change.position, traits.position && PERCENT) &&
    within(change.tilt, traits.tilt && PERCENT) &&
    [change.targetTemp, change.targetLow, change.targetHigh].every((value) => within(value, target))
  );
}
