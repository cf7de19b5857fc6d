import * as v from 'valibot';

import type { AccessoryInfo, Metric } from '../accessory/accessory.typings';
import { METRICS } from '../comfort/comfortBands';
import { canMeasure } from '../comfort/roomClimate';
import { DAY, MINUTE } from '../time/durations';
import type { SeriesKey, SeriesPoint, TimeSpan } from './history.typings';
import { getSeriesId } from './seriesValues';
import { cutBefore } from './traceSeries';

export const SAMPLE_MS = 15 * MINUTE;
/** Thirty days of this many take about a megabyte of Android's six. */
export const MOST_SAMPLED_SERIES = 100;

/** Values are stored as whole numbers of the smallest step that is shown. */
const SCALES: Record<Metric, number> = { temp: 10, humidity: 1, aqi: 1, co2: 1, pm25: 1 };

/**
 * One UTC day, by series id. Each unbroken run of samples is its first quarter of an hour, its
 * first value, and then the change at each further quarter.
 */
export const sampleDaySchema = v.record(v.string(), v.array(v.array(v.number())));
export type SampleDay = v.InferOutput<typeof sampleDaySchema>;

export interface Sample extends SeriesKey {
  /** In the app's units. */
  value: number;
}

export function listSeriesKeys(accessories: readonly AccessoryInfo[]): SeriesKey[] {
  return accessories.flatMap((accessory) =>
    METRICS.filter((metric) => canMeasure(accessory, metric)).map((metric) => ({
      accessoryId: accessory.id,
      metric,
    })),
  );
}

/** A quarter of an hour keeps its first sample. A day takes only so many series, first come. */
export function addSamples(day: SampleDay, samples: readonly Sample[], at: number): SampleDay {
  const slot = Math.floor((at % DAY) / SAMPLE_MS);
  const next = { ...day };
  let room = MOST_SAMPLED_SERIES - Object.keys(day).length;
  for (const sample of samples) {
    const id = getSeriesId(sample);
    if (!next[id] && room-- <= 0) continue;
    const runs = next[id] ?? [];
    const [first = -Infinity, ...steps] = runs.at(-1) ?? [];
    const value = Math.round(sample.value * SCALES[sample.metric]);
    if (slot > first + steps.length) next[id] = [...runs, [slot, value]];
    else if (slot === first + steps.length) {
      const last = steps.reduce((sum, step) => sum + step, 0);
      next[id] = [...runs.slice(0, -1), [first, ...steps, value - last]];
    }
  }
  return next;
}

/** A sample holds for its quarter of an hour. Where the app was not running there is a gap. */
export function readSamples(days: Record<number, SampleDay>, key: SeriesKey, span: TimeSpan) {
  const points: SeriesPoint[] = [];
  for (let day = Math.floor(span.from / DAY); day * DAY <= span.to; day += 1) {
    for (const [first = 0, ...steps] of days[day]?.[getSeriesId(key)] ?? []) {
      let at = day * DAY + first * SAMPLE_MS;
      let value = 0;
      // A run that goes on past midnight has no gap there.
      if (points.at(-1)?.at === at) points.pop();
      for (const step of steps) {
        value += step;
        points.push({ at, value: value / SCALES[key.metric] });
        at += SAMPLE_MS;
      }
      points.push({ at, value: null });
    }
  }
  return cutBefore(points, span.from).filter(({ at }) => at < span.to);
}
