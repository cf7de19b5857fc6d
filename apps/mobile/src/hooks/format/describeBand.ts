import { BANDS, type Aspect } from '@/domain/comfort/comfortBands';
import { fromCelsius } from '@/domain/comfort/temperatureUnit';

import type { Format } from './createFormat';

/** The comfortable range, for a legend. Air has several, one for each thing measured. */
export function describeBand(aspect: Aspect, { number, unit }: Format): string | undefined {
  if (aspect === 'air') return undefined;
  const { min, max } = BANDS[aspect];
  if (aspect === 'humidity') return `${min}–${max}%`;
  return `${number(fromCelsius(min, unit))}–${number(fromCelsius(max, unit))} °${unit}`;
}
