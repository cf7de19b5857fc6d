import type { TimeSpan } from '../history/history.typings';
import { DAY, MINUTE } from './durations';
import { moment } from './moment';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'] as const;

export type Weekday = (typeof WEEKDAYS)[number];

/** A calendar day in one time zone, from midnight to midnight. */
export interface LocalDay extends TimeSpan {
  /** Its day of the week. */
  weekday: Weekday;
  /** Days since 1970-01-01, which names the date in any zone. */
  ordinal: number;
}

/** What a clock in the zone shows at an instant, as if that reading were UTC. */
function readClock(at: number, timeZone: string): number {
  return at - (moment.tz.zone(timeZone)?.utcOffset(at) ?? 0) * MINUTE;
}

/** Milliseconds after 00:00 on the zone's clocks. */
export function getTimeOfDay(at: number, timeZone: string): number {
  return readClock(at, timeZone) % DAY;
}

/** Days since 1970-01-01 on the zone's calendar. */
export function getDayOrdinal(at: number, timeZone: string): number {
  return Math.floor(readClock(at, timeZone) / DAY);
}

export function getWeekday(at: number, timeZone: string): Weekday {
  // 1970-01-01 was a Thursday.
  return WEEKDAYS[(getDayOrdinal(at, timeZone) + 3) % 7] as Weekday;
}

/** The day that holds an instant, or one some days before or after it. */
export function getLocalDay(at: number, timeZone: string, daysAhead = 0): LocalDay {
  const noon = moment.tz(at, timeZone).hour(12).add(daysAhead, 'days');
  const from = noon.clone().startOf('day').valueOf();
  return {
    from,
    to: noon.add(1, 'day').startOf('day').valueOf(),
    weekday: getWeekday(from, timeZone),
    ordinal: getDayOrdinal(from, timeZone),
  };
}

/** Every day that a span touches, in order. */
export function listLocalDays(span: TimeSpan, timeZone: string): LocalDay[] {
  const days: LocalDay[] = [];
  for (let at = span.from; at < span.to;) {
    const day = getLocalDay(at, timeZone);
    days.push(day);
    at = day.to;
  }
  return days;
}

/**
 * The instants of a day at which the zone's clocks show a time: none in the hour that spring
 * leaves out, and two in the hour that autumn repeats.
 */
export function findClockTime(day: LocalDay, timeOfDay: number, timeZone: string): number[] {
  const beforeChange = day.from + timeOfDay - getTimeOfDay(day.from, timeZone);
  if (day.to - day.from === DAY) return [beforeChange];
  const afterChange = day.to - DAY + timeOfDay;
  return [...new Set([beforeChange, afterChange])]
    .filter((at) => at >= day.from && at < day.to && getTimeOfDay(at, timeZone) === timeOfDay)
    .sort((a, b) => a - b);
}

export function isWithin(at: number, span: TimeSpan): boolean {
  return at >= span.from && at < span.to;
}
