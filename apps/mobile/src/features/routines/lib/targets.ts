import type {
  Accessory,
  AccessoryInfo,
  AccessoryState,
  StateChange,
} from '@/domain/accessory/accessory.typings';
import { applyChange, canTake, captureState } from '@/domain/accessory/stateChange';

function listPlainTargets({ traits }: AccessoryInfo): StateChange[] {
  return [
    { on: true },
    { open: false },
    { tilt: 0 },
    { locked: true },
    ...(traits.modes ?? []).map((mode) => ({ mode })),
    ...(traits.armedModes ?? []).map((alarm) => ({ alarm })),
  ];
}

/** A device that asks for a code is left out, since a code is never stored. */
export function canBeTarget(accessory: AccessoryInfo): boolean {
  return !accessory.traits.code && listPlainTargets(accessory).some((it) => canTake(accessory, it));
}

/** The present state or, where that is unknown, the plainest one that the device takes. */
export function startTarget(accessory: Accessory): StateChange {
  return (
    captureState(accessory) ??
    listPlainTargets(accessory).find((it) => canTake(accessory, it)) ??
    {}
  );
}

/** A thermostat keeps the temperatures that its mode uses, starting from its present ones. */
function fitMode(accessory: Accessory, state: AccessoryState): AccessoryState {
  const { mode } = state;
  if (!mode) return state;
  const { targetTemp, targetLow, targetHigh } = { ...accessory.state, ...state };
  return mode === 'heatCool' ? { mode, targetLow, targetHigh } : { mode, targetTemp };
}

/** A target as the controls show it. */
export function showTarget(accessory: Accessory, target: StateChange): AccessoryState {
  return fitMode(accessory, applyChange({ ...accessory, state: {} }, target));
}

export function editTarget(
  accessory: Accessory,
  target: StateChange,
  change: StateChange,
): StateChange {
  const before = applyChange({ ...accessory, state: {} }, target);
  const state = fitMode(accessory, applyChange({ ...accessory, state: before }, change));
  return captureState({ ...accessory, state }) ?? change;
}
