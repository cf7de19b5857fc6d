import { MINUTE } from '../time/durations';

/** Of the backlight. */
export const NIGHT_BRIGHTNESS = 0.1;

/** Feeds report about once an hour. */
export const WEATHER_FRESH_MS = 90 * MINUTE;

const TABLET_SHORT_SIDE = 600;

export interface NightHours {
  /** Milliseconds after 00:00, included. */
  nightStart: number;
  /** Not included. It may come before the start. */
  nightEnd: number;
}

/** Equal times mean that there is no night. */
export function isNight(timeOfDay: number, { nightStart, nightEnd }: NightHours): boolean {
  return nightStart <= nightEnd
    ? timeOfDay >= nightStart && timeOfDay < nightEnd
    : timeOfDay >= nightStart || timeOfDay < nightEnd;
}

/** Takes points. A phone on its side is still a phone. */
export function isTabletSized({ width, height }: { width: number; height: number }): boolean {
  return Math.min(width, height) >= TABLET_SHORT_SIDE;
}
