import type { Metric, Range } from '@/domain/accessory/accessory.typings';
import { ASPECT_LEVELS, BANDS, getAspect } from '@/domain/comfort/comfortBands';
import type { TimeSpan } from '@/domain/history/history.typings';
import type { SeriesRange } from '@/domain/history/seriesValues';
import { findClockTime, HOUR, listLocalDays } from '@/domain/time';
import type { Format } from '@/hooks/format/createFormat';

const TICK_HOURS = [0, 6, 12, 18];

/** Round hours or midnights on the home's clocks. */
export function listTimeTicks(span: TimeSpan, range: SeriesRange, format: Format) {
  const days = listLocalDays(span, format.timeZone);
  const ticks = {
    '24h': () =>
      days
        .flatMap((day) => TICK_HOURS.flatMap((h) => findClockTime(day, h * HOUR, format.timeZone)))
        .map((at) => ({ at, label: format.time(at) })),
    '7d': () => days.map(({ from: at }) => ({ at, label: format.date(at, 'ddd') })),
    '30d': () =>
      days
        .filter((_, index) => index % 7 === 3)
        .map(({ from: at }) => ({ at, label: format.date(at, 'D MMM') })),
  }[range]();
  return ticks.filter(({ at }) => at >= span.from && at <= span.to);
}

/** A metric's three levels, lowest first, in the app's units. */
export function listLevelBands(metric: Metric, tempBand: Range = BANDS.temp) {
  const { min, max } = metric === 'temp' ? tempBand : BANDS[metric];
  const edges = [-Infinity, min, max, Infinity];
  return ASPECT_LEVELS[getAspect(metric)].map((level, index) => ({
    level,
    min: edges[index] as number,
    max: edges[index + 1] as number,
  }));
}
