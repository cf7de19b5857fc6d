import type { WeatherFeed } from '../outlook/outlook.typings';
import type { Unsubscribe } from '../platform/platform.typings';

export type Weather = NonNullable<WeatherFeed['current']>;

export interface WeatherSource {
  /** Null if nothing is known. The coordinates are absent for a home that has none. */
  current(latitude?: number, longitude?: number): Promise<Weather | null>;
}

/** The device's screen. Each call holds until its result is called. */
export interface Display {
  /** False in a browser, where only the colours can be darkened. */
  hasBacklight: boolean;
  keepAwake(): Unsubscribe;
  /** Lowers the backlight to at most this level, 0–1. */
  dim(level: number): Unsubscribe;
}
