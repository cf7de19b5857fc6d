import type { AccessoryState, Metric } from '../accessory/accessory.typings';

/** Epoch milliseconds, `from` included and `to` not. */
export interface TimeSpan {
  /** Start. */
  from: number;
  /** End. */
  to: number;
}

export interface SeriesKey {
  /** A sensor, or a thermostat for its own temperature or humidity. */
  accessoryId: string;
  /** What it measures. */
  metric: Metric;
}

export interface SeriesPoint {
  /** Epoch milliseconds. */
  at: number;
  /** In the app's units. It holds until the next point; null starts a gap. */
  value: number | null;
  /** Lowest value, where the point stands for a period. */
  min?: number;
  /** Highest value, where the point stands for a period. */
  max?: number;
}

export interface Series extends SeriesKey {
  /** Oldest first. Empty where nothing was recorded. */
  points: SeriesPoint[];
}

/** Why a state changed. */
export type Cause =
  { by: 'automation' | 'scene'; name: string } | { by: 'you' } | { by: 'someone' };

export interface ActivityEntry {
  /** The accessory that changed. */
  accessoryId: string;
  /** Epoch milliseconds. */
  at: number;
  /** Its main state from then on, such as `on` or `contact`. Empty if that was unknown. */
  state: AccessoryState;
  /** Null where the platform does not know. */
  cause: Cause | null;
}
