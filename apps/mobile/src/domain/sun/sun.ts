import { getPosition, getTimes } from 'suncalc';

import type { TimeSpan } from '../history/history.typings';
import type { Coordinates } from '../home/home.typings';
import { DAY, isWithin } from '../time';

/** Below this daylight factor, lit lamps glow in their rooms. */
export const GLOW_DAYLIGHT = 0.3;

export type SunEvent = 'sunrise' | 'sunset' | 'dawn' | 'dusk' | 'solarNoon' | 'nadir';

export interface SunPosition {
  /** Degrees above the horizon. */
  altitude: number;
  /** Degrees clockwise from north. */
  azimuth: number;
}

export function getSunPosition(at: number, { latitude, longitude }: Coordinates): SunPosition {
  return getPosition(new Date(at), latitude, longitude);
}

/** 0 once the sun is 6° below the horizon, 1 from 6° above it. */
export function getDaylight(at: number, location: Coordinates): number {
  const { altitude } = getSunPosition(at, location);
  return Math.min(1, Math.max(0, (altitude + 6) / 12));
}

/** When the sun rises, sets and so on within a span, in order. Polar days and nights have none. */
export function listSunTimes(event: SunEvent, span: TimeSpan, location: Coordinates): number[] {
  const times = new Set<number>();
  // A solar day can begin before the span or end after it.
  for (let at = span.from - DAY; at < span.to + 2 * DAY; at += DAY) {
    const time = getTimes(new Date(at), location.latitude, location.longitude)[event]?.getTime();
    if (time !== undefined && isWithin(time, span)) times.add(time);
  }
  return [...times];
}
