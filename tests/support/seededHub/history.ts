import type { EntityState } from './seededHub.typings';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;
const DAY_MS = 24 * HOUR_MS;

export interface SpanQuery {
  /** ISO. */
  start_time: string;
  /** ISO. The present if absent. */
  end_time?: string;
}

function listSteps({ start_time, end_time }: SpanQuery, stepMs: number): number[] {
  const first = Math.ceil(Date.parse(start_time) / stepMs) * stepMs;
  const end = end_time ? Date.parse(end_time) : Date.now();
  const length = Math.max(0, Math.ceil((end - first) / stepMs));
  return Array.from({ length }, (_, step) => first + step * stepMs);
}

/** A daily swing of 6% around the present value. */
const getPastValue = ({ state }: EntityState, at: number) =>
  Number((Number(state) * (1 + 0.06 * Math.sin((2 * Math.PI * at) / DAY_MS))).toFixed(1));

const isNumeric = ({ state }: EntityState) => Number.isFinite(Number(state));

/** Readings swing, lights are on every evening, and the rest never changed. */
export function listPastStates(entity: EntityState, span: SpanQuery) {
  const getState = (at: number) => {
    if (isNumeric(entity)) return String(getPastValue(entity, at));
    if (!entity.entity_id.startsWith('light.')) return entity.state;
    const hour = (at % DAY_MS) / HOUR_MS;
    return hour >= 17 && hour < 22 ? 'on' : 'off';
  };
  return [Date.parse(span.start_time), ...listSteps(span, HOUR_MS)]
    .map((at) => ({ s: getState(at), lu: at / 1000 }))
    .filter((row, index, rows) => row.s !== rows[index - 1]?.s);
}

export function listStatistics(entity: EntityState, span: SpanQuery & { period: string }) {
  const stepMs = span.period === '5minute' ? 5 * MINUTE_MS : HOUR_MS;
  return (isNumeric(entity) ? listSteps(span, stepMs) : []).map((start) => {
    const mean = getPastValue(entity, start);
    return { start, end: start + stepMs, mean, min: mean, max: mean };
  });
}

export function listLogbookRows(entity: EntityState, span: SpanQuery) {
  return listPastStates(entity, span)
    .slice(1)
    .filter(() => !isNumeric(entity))
    .map(({ s, lu }) => ({ entity_id: entity.entity_id, state: s, when: lu }));
}
