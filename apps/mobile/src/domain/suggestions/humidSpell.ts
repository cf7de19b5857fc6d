import { BANDS } from '../comfort/comfortBands';
import type { SeriesPoint } from '../history/history.typings';
import { HOUR } from '../time/durations';

export const HUMID_SPELL_MS = 2 * HOUR;

/** How long humidity has been known to be above its band, up to `now`. A gap ends the count. */
export function measureHumidSpell(points: readonly SeriesPoint[], now: number): number {
  let since = now;
  for (let index = points.length - 1; index >= 0; index -= 1) {
    const { at, value, min = value } = points[index] as SeriesPoint;
    if (at > now) continue;
    if (min === null || min <= BANDS.humidity.max) break;
    since = at;
  }
  return now - since;
}
