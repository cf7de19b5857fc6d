import type { Automation, Trigger } from '../routines/automation.typings';
import { HOUR, moment, WEEKDAYS } from '../time';
import { getPause, type OwnSkip } from './skipRules';

export const ROME = { timeZone: 'Europe/Rome', location: { latitude: 45.46, longitude: 9.19 } };

export const inRome = (time: string) => moment.tz(time, ROME.timeZone).valueOf();

export const daily = (hour: number): Trigger => ({
  kind: 'time',
  timeOfDay: hour * HOUR,
  weekdays: [...WEEKDAYS],
});

export function makeAutomation(fields: Partial<Automation> = {}): Automation {
  const actions = [{ accessoryId: 'lamp', state: { on: false } }];
  const plain = {
    id: 'night',
    name: 'Night',
    enabled: true,
    editable: true,
    conditions: [],
    sceneIds: [],
  };
  return { ...plain, triggers: [daily(22)], actions, ...fields };
}

export function makeSkip(time: string, fields: Partial<OwnSkip> = {}): OwnSkip {
  const occurrence = inRome(time);
  const pause = getPause({ at: occurrence, bySun: false });
  return {
    id: 'skip',
    automationId: 'night',
    occurrence,
    createdAt: 0,
    pause,
    holder: 'platform',
    phase: 'waiting',
    ...fields,
  };
}
