import type { AccessoryInfo, AccessoryState } from '../accessory/accessory.typings';
import { readMetric } from '../comfort/comfortBands';
import type { StateTest, ThresholdTest, WatchedState } from './rule.schema';

const ALARM_STATES: WatchedState[] = ['triggered', 'disarmed', 'home', 'away', 'night'];

/** The states of an accessory that an automation can watch, the likeliest first. */
export function listWatchedStates({ type, kind, traits }: AccessoryInfo): WatchedState[] {
  if (traits.power && type !== 'climate') return ['on', 'off'];
  if (type === 'cover' || kind === 'door' || kind === 'window') return ['open', 'closed'];
  if (kind === 'lock' || kind === 'bolt') return ['unlocked', 'locked'];
  if (kind === 'motion' || kind === 'smoke' || kind === 'leak') return ['detected', 'clear'];
  return type === 'alarm' ? ALARM_STATES : [];
}

export function readWatchedState(state: AccessoryState): WatchedState | null {
  if (state.contact) return state.contact;
  if (state.on !== undefined) return state.on ? 'on' : 'off';
  if (state.open !== undefined) return state.open ? 'open' : 'closed';
  if (state.locked !== undefined) return state.locked ? 'locked' : 'unlocked';
  if (state.detected !== undefined) return state.detected ? 'detected' : 'clear';
  return ALARM_STATES.find((candidate) => candidate === state.alarm) ?? null;
}

/** An unknown state passes no test. */
export function passesTest(test: StateTest | ThresholdTest, state: AccessoryState): boolean {
  if (test.kind === 'state') return readWatchedState(state) === test.state;
  const value = readMetric(state, test.metric);
  if (value === undefined) return false;
  return test.side === 'above' ? value > test.value : value < test.value;
}
