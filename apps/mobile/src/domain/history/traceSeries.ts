import type { SeriesPoint, TimeSpan } from './history.typings';
import type { KnownPoint } from './seriesValues';

/** Each unbroken stretch, held to the start of the gap after it or to the end of the span. */
function splitAtGaps(points: readonly SeriesPoint[], until: number): KnownPoint[][] {
  const stretches: KnownPoint[][] = [];
  let stretch: KnownPoint[] = [];
  for (const { at, value } of [...points, { at: until, value: null }]) {
    const last = stretch.at(-1);
    if (value !== null) stretch.push({ at, value });
    else if (last) {
      stretches.push([...stretch, { at: Math.max(at, last.at), value: last.value }]);
      stretch = [];
    }
  }
  return stretches;
}

/** Keeps both ends, and the lowest and highest point of each period, so that no peak is lost. */
function thinPoints(points: readonly KnownPoint[], periodMs: number): KnownPoint[] {
  const periods = new Map<number, [low: KnownPoint, high: KnownPoint]>();
  for (const point of points) {
    const period = Math.floor(point.at / periodMs);
    const [low, high] = periods.get(period) ?? [point, point];
    periods.set(period, [
      point.value < low.value ? point : low,
      point.value > high.value ? point : high,
    ]);
  }
  const kept = new Set([points[0], points.at(-1), ...[...periods.values()].flat()]);
  return points.filter((point) => kept.has(point));
}

/** A value holds until the next one, so a long silence is level and not a slope. */
function holdValues(points: KnownPoint[], periodMs: number): KnownPoint[] {
  return points.flatMap((point, index) => {
    const next = points[index + 1];
    const isLongHold = next && next.at - point.at > 3 * periodMs;
    return isLongHold ? [point, { at: next.at - periodMs, value: point.value }] : point;
  });
}

/** The lines that draw a series, with about two points for each of `periods` across the span. */
export function traceSeries(points: readonly SeriesPoint[], span: TimeSpan, periods: number) {
  const periodMs = (span.to - span.from) / periods;
  return splitAtGaps(points, span.to).map((stretch) =>
    holdValues(thinPoints(stretch, periodMs), periodMs),
  );
}

/** From the value held at `from` onwards. */
export function cutBefore(points: readonly SeriesPoint[], from: number): SeriesPoint[] {
  const held = points.filter(({ at }) => at <= from).at(-1);
  const rest = points.filter(({ at }) => at > from);
  return held && held.value !== null ? [{ ...held, at: from }, ...rest] : rest;
}
