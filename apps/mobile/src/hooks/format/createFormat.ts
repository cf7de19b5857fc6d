import type { TFunction } from 'i18next';

import { i18n, type Language } from '@/copy/i18n';
import type { Metric } from '@/domain/accessory/accessory.typings';
import { fromCelsius } from '@/domain/comfort/temperatureUnit';
import type { TemperatureUnit } from '@/domain/home/home.typings';
import type { Floor } from '@/domain/plan/plan.schema';
import { DAY, getTimeOfDay, HOUR, MINUTE, moment } from '@/domain/time';

export interface FormatSettings {
  /** Of words, numbers and dates. */
  language: Language;
  /** The home's. */
  unit: TemperatureUnit;
  /** The home's. */
  timeZone: string;
  /** The device's setting. Italian always uses 24 hours. */
  uses24Hours: boolean;
}

/** Words and numbers in the user's language, and the home's unit and time zone. */
export interface Format extends FormatSettings {
  /** As from `useTranslation`, at no cost per component. */
  t: TFunction;
  /** With at most this many decimals. */
  number(value: number, decimals?: number): string;
  percent(value: number): string;
  /** "21.5°", from °C. */
  degrees(celsius: number, decimals?: number): string;
  /** "21.5°", "46%" or "612": for a place that names the metric. */
  shortReading(metric: Metric, value: number): string;
  /** "21.5 °C", "612 ppm" or "AQI 40". */
  reading(metric: Metric, value: number): string;
  /** "19:42". */
  time(at: number): string;
  /** In any of moment's patterns. */
  date(at: number, pattern: string): string;
  /** "25 min", "3 h" or "2 days". */
  duration(ms: number): string;
  /** Its own name, or one made from its level. */
  floorName(floor: Floor): string;
}

/** A busy home asks for the same few texts hundreds of times a second. */
function rememberTexts(translate: TFunction): TFunction {
  const texts = new Map<string, string>();
  const loose = translate as unknown as (key: string, values?: object) => string;
  function remembering(key: string, values?: { count?: number }) {
    // Texts that hold names are too many to keep.
    if (values && Object.keys(values).some((name) => name !== 'count')) return loose(key, values);
    const id = `${key} ${values?.count}`;
    if (!texts.has(id)) texts.set(id, loose(key, values));
    return texts.get(id);
  }
  return remembering as unknown as TFunction;
}

export function createFormat(settings: FormatSettings): Format {
  const { language, unit, timeZone } = settings;
  const t = rememberTexts(i18n.getFixedT(language));
  const numberFormats: Intl.NumberFormat[] = [];
  const uses24Hours = settings.uses24Hours || language === 'it';
  const timePattern = uses24Hours ? 'HH:mm' : 'h:mm A';

  function number(value: number, decimals = 0) {
    const format = (numberFormats[decimals] ??= new Intl.NumberFormat(language, {
      maximumFractionDigits: decimals,
    }));
    // Rounding first, and adding zero, keeps "-0" off the screen.
    return format.format(Number(value.toFixed(decimals)) + 0);
  }
  const percent = (value: number) => `${number(value)}%`;
  const degrees = (celsius: number, decimals = 1) =>
    `${number(fromCelsius(celsius, unit), decimals)}°`;
  const date = (at: number, pattern: string) =>
    moment.tz(at, timeZone).locale(language).format(pattern);
  const times: Record<number, string> = {};
  const time = (at: number) =>
    (times[Math.floor(getTimeOfDay(at, timeZone) / MINUTE)] ??= date(at, timePattern));

  const readings: Record<Metric, (value: number) => string> = {
    temp: (value) => `${number(fromCelsius(value, unit), 1)} °${unit}`,
    humidity: percent,
    aqi: (value) => `AQI ${number(value)}`,
    co2: (value) => `${number(value)} ppm`,
    pm25: (value) => `${number(value)} µg/m³`,
  };

  return {
    ...settings,
    uses24Hours,
    t,
    number,
    percent,
    degrees,
    date,
    time,
    reading: (metric, value) => readings[metric](value),
    shortReading(metric, value) {
      if (metric === 'temp') return degrees(value);
      return metric === 'humidity' ? percent(value) : number(value);
    },
    duration(ms) {
      if (ms < HOUR) return t('common.minutes', { count: Math.max(1, Math.floor(ms / MINUTE)) });
      if (ms < 2 * DAY) return t('common.hours', { count: Math.floor(ms / HOUR) });
      return t('common.days', { count: Math.floor(ms / DAY) });
    },
    floorName({ name, level }) {
      if (name !== null) return name;
      const known = ({ '-1': 'basement', 0: 'ground', 1: 'first', 2: 'second' } as const)[level];
      return known ? t(`common.floor.${known}`) : t('common.floor.numbered', { level });
    },
  };
}
