import { HOUR, MINUTE, SECOND, DAY, WEEKDAYS, type Weekday, moment } from '@/domain/time';

import { asNumber, asRecord } from '../wireValues';
import { toList } from './syntax';

const CLOCK = /^(\d{1,2}):(\d{1,2})(?::(\d{1,2}))?$/;
const DURATION = /^([+-])?(\d+):(\d+)(?::(\d+(?:\.\d+)?))?$/;
const DURATION_UNITS = {
  days: DAY,
  hours: HOUR,
  minutes: MINUTE,
  seconds: SECOND,
  milliseconds: 1,
};

const addUp = (hours = '0', minutes = '0', seconds = '0') =>
  Number(hours) * HOUR + Number(minutes) * MINUTE + Number(seconds) * SECOND;

/** Milliseconds after 00:00. Undefined for a template, an entity or a time that does not exist. */
export function readClock(value: unknown): number | undefined {
  const [, hours, minutes, seconds = '0'] = CLOCK.exec(String(value).trim()) ?? [];
  const exists = Number(hours) < 24 && Number(minutes) < 60 && Number(seconds) < 60;
  return exists ? addUp(hours, minutes, seconds) : undefined;
}

export const writeClock = (timeOfDay: number) => moment.utc(timeOfDay).format('HH:mm:ss');

/** In milliseconds. "-00:30" is hours and minutes, and its sign covers all of it. */
export function readOffset(value: unknown): number | undefined {
  if (value === undefined || value === null) return 0;
  if (typeof value === 'object') {
    const total = Object.entries(DURATION_UNITS).reduce(
      (sum, [unit, length]) => sum + (asNumber(asRecord(value)[unit] ?? 0) ?? NaN) * length,
      0,
    );
    return asNumber(total);
  }
  const parts = DURATION.exec(String(value).trim());
  if (!parts) return asNumber((asNumber(value) ?? NaN) * SECOND);
  return (parts[1] === '-' ? -1 : 1) * addUp(parts[2], parts[3], parts[4]);
}

export const writeOffset = (offset: number) =>
  (offset < 0 ? '-' : '') + writeClock(Math.abs(offset));

/** In the order of the week. None given means every day; undefined means they cannot be read. */
export function readWeekdays(value: unknown): Weekday[] | undefined {
  if (value === undefined) return [...WEEKDAYS];
  const given = toList(value);
  const days = WEEKDAYS.filter((day) => given.includes(day));
  return days.length === new Set(given).size ? days : undefined;
}

export function writeWeekdays(weekdays: Weekday[]): Weekday[] | undefined {
  const days = WEEKDAYS.filter((day) => weekdays.includes(day));
  return days.length < WEEKDAYS.length ? days : undefined;
}
