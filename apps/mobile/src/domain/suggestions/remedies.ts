import type {
  Accessory,
  AccessoryAction,
  Range,
  StateChange,
} from '../accessory/accessory.typings';
import { isCounted } from '../accessory/accessoryRules';
import { canTake } from '../accessory/stateChange';
import { clamp } from '../geometry/vector';

function findRemedy(
  accessories: readonly Accessory[],
  getChange: (accessory: Accessory) => StateChange | null,
): AccessoryAction | null {
  for (const accessory of accessories) {
    const state = accessory.reachable && isCounted(accessory) && getChange(accessory);
    if (state && canTake(accessory, state)) return { accessoryId: accessory.id, state };
  }
  return null;
}

/** A fan that is off, or else a vent that is shut. */
export function findVentilation(accessories: readonly Accessory[]): AccessoryAction | null {
  return (
    findRemedy(accessories, ({ kind, state }) =>
      kind === 'fan' && state.on === false ? { on: true } : null,
    ) ??
    findRemedy(accessories, ({ kind, state }) =>
      kind === 'vent' && state.open === false ? { open: true } : null,
    )
  );
}

function aimThermostat({ state, traits }: Accessory, isCold: boolean, band: Range) {
  const { mode, targetTemp, targetLow, targetHigh } = state;
  if (!traits.target || mode === undefined) return null;
  const { min, max, step } = traits.target;
  const fit = (value: number) => clamp(min + Math.round((value - min) / step) * step, min, max);
  const needed = isCold ? 'heat' : 'cool';

  if (mode !== 'off' && targetLow !== undefined && targetHigh !== undefined) {
    const isAimedWell = isCold ? targetLow >= band.min : targetHigh <= band.max;
    return isAimedWell ? null : { targetLow: fit(band.min), targetHigh: fit(band.max) };
  }
  const middle = fit((band.min + band.max) / 2);
  if (mode === needed || mode === 'auto' || mode === 'heatCool') {
    const isAimedWell =
      targetTemp !== undefined && (isCold ? targetTemp >= band.min : targetTemp <= band.max);
    return isAimedWell ? null : { targetTemp: middle };
  }
  // Heating a warm room, or cooling a cold one, is put right before the opposite is started.
  if (mode !== 'off' && targetTemp !== undefined) {
    if (isCold ? targetTemp < middle : targetTemp > middle) return { targetTemp: middle };
  }
  return { mode: needed, targetTemp: middle } as const;
}

/** Null if no thermostat can help, or if it is already set to. */
export function findClimateTarget(
  accessories: readonly Accessory[],
  value: number,
  band: Range,
): AccessoryAction | null {
  return findRemedy(accessories, (accessory) => aimThermostat(accessory, value < band.min, band));
}
