import { createScale, listValueTicks, widenRange } from '@/domain/history/chartScale';
import type { SeriesPoint, TimeSpan } from '@/domain/history/history.typings';
import { findExtremes } from '@/domain/history/seriesValues';
import { traceSeries } from '@/domain/history/traceSeries';

import { PLOT_HEIGHT, PLOT_INSET } from './Chart.const';

const PERIOD_WIDTH = 4;

/** Null for a series with no value. */
export function layOutChart(points: SeriesPoint[], span: TimeSpan, spread: number, width: number) {
  const extremes = findExtremes(points);
  if (!extremes) return null;
  const values = { min: extremes.low.value, max: extremes.high.value };
  const ticks = listValueTicks(widenRange(values, spread));
  const range = { min: Math.min(...ticks), max: Math.max(...ticks) };
  const scale = createScale(span, range, width, PLOT_HEIGHT - 2 * PLOT_INSET);
  const path = scale.toPath(traceSeries(points, span, width / PERIOD_WIDTH));
  return { ...scale, ...extremes, ticks, path };
}
