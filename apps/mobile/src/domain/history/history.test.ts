import fc from 'fast-check';

import { DAY, HOUR, MINUTE } from '../time/durations';
import { listValueTicks, widenRange } from './chartScale';
import type { SeriesPoint } from './history.typings';
import { addSamples, MOST_SAMPLED_SERIES, readSamples, SAMPLE_MS, type SampleDay } from './samples';
import { findExtremes, findLastKnown, getTrend, getValueAt } from './seriesValues';
import { traceSeries } from './traceSeries';

const SEEDED = { seed: 3 };
const KEY = { accessoryId: 'sensor', metric: 'temp' } as const;
const tenths = fc.integer({ min: -300, max: 500 }).map((value) => value / 10);
const every = (stepMs: number, values: (number | null)[]): SeriesPoint[] =>
  values.map((value, index) => ({ at: index * stepMs, value }));

describe('a series', () => {
  const points = every(HOUR, [20, 21, null, 21.1, 21.2, 19]);

  it('holds each value until the next, and has none in a gap', () => {
    const times = [-1, 0, HOUR - 1, 2.5 * HOUR, 9 * HOUR];
    expect(times.map((at) => getValueAt(points, at))).toEqual([null, 20, 20, null, 19]);
    expect(findLastKnown(points.slice(0, 3))).toEqual({ at: 2 * HOUR, value: 21 });
  });

  it('has a trend only where the last hour is known', () => {
    const trends = [0, 1, 2, 3, 4, 5].map((hour) => getTrend(points, 'temp', hour * HOUR));
    expect(trends).toEqual([null, 'rising', null, null, 'steady', 'falling']);
  });

  it('counts the peaks inside a period', () => {
    const extremes = findExtremes([{ at: 0, value: 20, min: 12, max: 29 }, ...points]);
    expect([extremes?.low.value, extremes?.high.value]).toEqual([12, 29]);
  });

  it('keeps its peaks when thinned, and is never drawn across a gap', () => {
    const values = fc.array(fc.option(tenths, { freq: 30 }), { maxLength: 600, size: 'max' });
    const property = fc.property(values, (list) => {
      const series = every(MINUTE, list);
      const lines = traceSeries(series, { from: 0, to: 600 * MINUTE }, 20);
      const [drawn, whole] = [findExtremes(lines.flat()), findExtremes(series)];
      expect([drawn?.low.value, drawn?.high.value]).toEqual([whole?.low.value, whole?.high.value]);
      for (const line of lines) {
        const inside = list.slice(line[0]!.at / MINUTE, line.at(-1)!.at / MINUTE);
        expect(inside).not.toContain(null);
      }
      expect(lines.flat().length).toBeLessThanOrEqual(60 + 4 * lines.length);
    });
    fc.assert(property, SEEDED);
  });

  it('gets a few round ticks that cover it, even when it is flat', () => {
    const property = fc.property(tenths, fc.nat(3000), (min, spread) => {
      const ticks = listValueTicks(widenRange({ min, max: min + spread }, 1.8));
      expect(ticks[0]).toBeLessThanOrEqual(min);
      expect(ticks.at(-1)).toBeGreaterThanOrEqual(min + spread);
      expect(ticks.length).toBeLessThanOrEqual(6);
    });
    fc.assert(property, SEEDED);
  });
});

describe('samples', () => {
  it('read back as taken, across midnight, with a gap wherever one was missed', () => {
    const values = fc.array(fc.option(tenths), { maxLength: 250, size: 'max' });
    const property = fc.property(values, (list) => {
      const days: Record<number, SampleDay> = {};
      for (const { at, value } of every(SAMPLE_MS, list)) {
        const day = Math.floor(at / DAY);
        if (value !== null) days[day] = addSamples(days[day] ?? {}, [{ ...KEY, value }], at + 7);
      }
      const points = readSamples(days, KEY, { from: 0, to: 3 * DAY });
      expect(list.map((_, index) => getValueAt(points, index * SAMPLE_MS))).toEqual(list);
      expect(getValueAt(points, list.length * SAMPLE_MS)).toBeNull();
    });
    fc.assert(property, SEEDED);
  });

  it('keep the first of a quarter, and ignore a clock that was set back', () => {
    const day = addSamples({}, [{ ...KEY, value: 20 }], HOUR);
    expect(addSamples(day, [{ ...KEY, value: 25 }], HOUR + MINUTE)).toEqual(day);
    expect(addSamples(day, [{ ...KEY, value: 25 }], 0)).toEqual(day);
  });

  it.each([
    [40, 450_000],
    [1000, 1_100_000],
  ])('of %d restless series for 31 days take under %d bytes', (count, most) => {
    const wobble = fc.sample(fc.integer({ min: 0, max: 8 }), { ...SEEDED, numRuns: 997 });
    let day: SampleDay = {};
    for (let slot = 0; slot < DAY / SAMPLE_MS; slot += 1) {
      const samples = Array.from({ length: count }, (_, index) => ({
        ...KEY,
        accessoryId: String(index).padStart(32, 'a'),
        value: 20 + wobble[(slot + index * 96) % wobble.length]! / 10,
      }));
      day = addSamples(day, samples, slot * SAMPLE_MS);
    }
    expect(Object.keys(day)).toHaveLength(Math.min(count, MOST_SAMPLED_SERIES));
    expect(JSON.stringify(day).length * 31).toBeLessThan(most);
  });
});
