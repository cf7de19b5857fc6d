import type { Metric } from '@/domain/accessory/accessory.typings';
import { readMetric } from '@/domain/comfort/comfortBands';
import type { SeriesPoint, TimeSpan } from '@/domain/history/history.typings';
import type { TemperatureUnit } from '@/domain/home/home.typings';

import { readState } from '../mappers';
import { roundTo } from '../mappers/attributes';
import type { HubEntity } from '../mirror/entityStates';
import { asList, asNumber, asRecord, compact } from '../wireValues';

/** Rows of `recorder/statistics_during_period`. `until` is where they stop. */
export function readStatistics(rows: unknown, span: TimeSpan) {
  const points: SeriesPoint[] = [];
  let until = span.from;
  for (const row of asList(rows).map(asRecord)) {
    const [start, end, mean] = [row.start, row.end, row.mean].map(asNumber);
    if (start === undefined || end === undefined || mean === undefined) continue;
    if (end <= span.from || start >= span.to) continue;
    // The hub writes no row for a period in which the sensor had no value.
    if (points.length > 0 && start > until) points.push({ at: until, value: null });
    const [min, max] = [row.min, row.max].map(asNumber).map((each) => each && roundTo(each, 2));
    points.push(compact({ at: Math.max(start, span.from), value: roundTo(mean, 2), min, max }));
    until = end;
  }
  return { points, until };
}

export interface HistoryContext {
  /** As it is now. Its attributes stand in for those that rows leave out. */
  entity: HubEntity;
  metric: Metric;
  unit: TemperatureUnit;
  span: TimeSpan;
}

/** Rows of `history/history_during_period`, as changes of one metric. */
export function readChanges(rows: unknown, context: HistoryContext): SeriesPoint[] {
  const { entity, metric, unit, span } = context;
  const points: SeriesPoint[] = [];
  let { attributes } = entity;
  for (const row of asList(rows).map(asRecord)) {
    const seconds = asNumber(row.lu);
    if (seconds === undefined) continue;
    const at = Math.max(Math.round(seconds * 1000), span.from);
    if (at >= span.to) break;
    if (row.a) attributes = { device_class: entity.attributes.device_class, ...asRecord(row.a) };
    const state = readState(entity.domain, { state: String(row.s), attributes }, unit);
    const value = readMetric(state, metric) ?? null;
    if (points[points.length - 1]?.at === at) points.pop();
    if (points[points.length - 1]?.value !== value) points.push({ at, value });
  }
  return points;
}

/** A series starts at its first value, since before that there is nothing to interrupt. */
export function dropLeadingGap(points: SeriesPoint[]): SeriesPoint[] {
  const first = points.findIndex(({ value }) => value !== null);
  return first < 0 ? [] : points.slice(first);
}
