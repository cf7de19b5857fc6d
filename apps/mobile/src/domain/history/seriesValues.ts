import type { Metric } from '../accessory/accessory.typings';
import { DAY, HOUR } from '../time/durations';
import type { SeriesKey, SeriesPoint } from './history.typings';

export const SERIES_RANGES = ['24h', '7d', '30d'] as const;
export type SeriesRange = (typeof SERIES_RANGES)[number];

export const RANGE_LENGTHS: Record<SeriesRange, number> = {
  '24h': DAY,
  '7d': 7 * DAY,
  '30d': 30 * DAY,
};

export type Trend = 'rising' | 'falling' | 'steady';

export interface KnownPoint {
  /** Epoch milliseconds. */
  at: number;
  /** In the app's units. */
  value: number;
}

/** A smaller change in an hour is a sensor's noise. */
const TREND_STEPS: Record<Metric, number> = { temp: 0.3, humidity: 2, aqi: 5, co2: 40, pm25: 3 };

export function getSeriesId({ accessoryId, metric }: SeriesKey): string {
  return `${metric}:${accessoryId}`;
}

/** The value held at an instant. Null in a gap, and before the first point. */
export function getValueAt(points: readonly SeriesPoint[], at: number): number | null {
  let [low, high] = [0, points.length];
  while (low < high) {
    const middle = (low + high) >> 1;
    if ((points[middle] as SeriesPoint).at <= at) low = middle + 1;
    else high = middle;
  }
  return points[low - 1]?.value ?? null;
}

/** Over the hour up to `at`. Null unless both ends of that hour are known. */
export function getTrend(points: readonly SeriesPoint[], metric: Metric, at: number): Trend | null {
  const [before, after] = [getValueAt(points, at - HOUR), getValueAt(points, at)];
  if (before === null || after === null) return null;
  if (Math.abs(after - before) < TREND_STEPS[metric]) return 'steady';
  return after > before ? 'rising' : 'falling';
}

/** Counts the peaks inside a point that stands for a period. Null if nothing is known. */
export function findExtremes(points: readonly SeriesPoint[]) {
  let low: KnownPoint | undefined;
  let high: KnownPoint | undefined;
  for (const { at, value, min = value, max = value } of points) {
    if (min !== null && min < (low?.value ?? Infinity)) low = { at, value: min };
    if (max !== null && max > (high?.value ?? -Infinity)) high = { at, value: max };
  }
  return low && high ? { low, high } : null;
}

/** For a series that ends in a gap: the last value, and when it ceased to be known. */
export function findLastKnown(points: readonly SeriesPoint[]): KnownPoint | null {
  for (let index = points.length - 1; index >= 0; index -= 1) {
    const { at, value } = points[index] as SeriesPoint;
    if (value !== null) return { at: points[index + 1]?.at ?? at, value };
  }
  return null;
}

/** The least spread of values that a chart of a metric shows. */
export function getLeastSpread(metric: Metric): number {
  return TREND_STEPS[metric] * 6;
}
