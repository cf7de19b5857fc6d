import type { Accessory, AccessoryState } from '../accessory/accessory.typings';
import { applyChange } from '../accessory/stateChange';
import type { ActivityEntry } from '../history/history.typings';
import type { PlannedChange } from './timetable';

/** The state that the planned changes up to a time would leave an accessory in. */
export function expectState(
  accessory: Accessory,
  planned: PlannedChange[],
  at: number,
): AccessoryState {
  return planned
    .filter((step) => step.at <= at)
    .reduce((state, { change }) => applyChange({ ...accessory, state }, change), accessory.state);
}

/** Whether a light was on at a past time, from its activity since then and before. */
export function recallState(
  { state }: Accessory,
  activity: ActivityEntry[],
  at: number,
): AccessoryState {
  const nextIndex = activity.findIndex((entry) => entry.at > at);
  const next = activity[nextIndex];
  if (!next) return state;
  const before = activity[nextIndex - 1]?.state;
  // With nothing before it, the first change says what it was a change from.
  const on = before ? before.on : next.state.on === false;
  if (on === undefined) return {};
  return on === state.on ? state : { ...state, on };
}
