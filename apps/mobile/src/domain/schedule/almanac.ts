import type { TimeSpan } from '../history/history.typings';
import type { Home } from '../home/home.typings';
import { listSunTimes, type SunEvent } from '../sun';
import { DAY, listLocalDays, type LocalDay } from '../time';

export type Place = Pick<Home, 'timeZone' | 'location'>;

/** The days and sun times of a span, worked out once for any number of automations. */
export interface Almanac extends Place {
  /** What it covers. */
  span: TimeSpan;
  /** Every day that the span touches. */
  days: LocalDay[];
  /** Reaches a day beyond both ends, for offsets. Empty without a location. */
  getSunTimes(event: SunEvent): number[];
}

export function createAlmanac(span: TimeSpan, { timeZone, location }: Place): Almanac {
  const sunTimes: Partial<Record<SunEvent, number[]>> = {};
  const widened = { from: span.from - DAY, to: span.to + DAY };
  return {
    span,
    timeZone,
    location,
    days: listLocalDays(span, timeZone),
    getSunTimes: (event) =>
      (sunTimes[event] ??= location ? listSunTimes(event, widened, location) : []),
  };
}
