import type { AccessoryInfo, AccessoryState, Metric, Range } from '../accessory/accessory.typings';

export type ComfortLevel =
  'cold' | 'comfortable' | 'warm' | 'dry' | 'humid' | 'good' | 'moderate' | 'poor';

/** What a room can be tinted by. Air is the worst of AQI, CO2 and PM2.5. */
export const ASPECTS = ['temp', 'humidity', 'air'] as const;
export type Aspect = (typeof ASPECTS)[number];

export const AIR_METRICS = ['aqi', 'co2', 'pm25'] as const;
export const METRICS: readonly Metric[] = ['temp', 'humidity', ...AIR_METRICS];

export const ASPECT_LEVELS: Record<Aspect, readonly ComfortLevel[]> = {
  temp: ['cold', 'comfortable', 'warm'],
  humidity: ['dry', 'comfortable', 'humid'],
  air: ['good', 'moderate', 'poor'],
};

/** The middle level of each metric: comfortable, or for air, moderate. */
export const BANDS: Record<Metric, Range> = {
  temp: { min: 18, max: 24 },
  humidity: { min: 35, max: 65 },
  aqi: { min: 50, max: 100 },
  co2: { min: 800, max: 1200 },
  pm25: { min: 15, max: 35 },
};

export function getAspect(metric: Metric): Aspect {
  return metric === 'temp' || metric === 'humidity' ? metric : 'air';
}

/** `tempBand` is a room's own comfort band, in °C. */
export function rateReading(metric: Metric, value: number, tempBand = BANDS.temp): ComfortLevel {
  const { min, max } = metric === 'temp' ? tempBand : BANDS[metric];
  const step = Number(value >= min) + Number(value > max);
  return ASPECT_LEVELS[getAspect(metric)][step] as ComfortLevel;
}

export function isAtEase(level: ComfortLevel): boolean {
  return level === 'comfortable' || level === 'good';
}

/** What an accessory's one reading is of. For a thermostat that is the temperature around it. */
export function findMetric({ kind }: Pick<AccessoryInfo, 'kind'>): Metric | undefined {
  return kind === 'thermostat' ? 'temp' : METRICS.find((metric) => metric === kind);
}

export function readMetric(state: AccessoryState, metric: Metric): number | undefined {
  return metric === 'temp' ? state.currentTemp : state[metric];
}
