import { fromCelsius, toCelsius } from '@/domain/comfort/temperatureUnit';
import type { TemperatureUnit } from '@/domain/home/home.typings';

import { asNumber, lookUp } from '../wireValues';

const ABSOLUTE_ZERO = -273.15;
const UNITS: Record<string, TemperatureUnit> = { '°C': 'C', '°F': 'F' };
const ON_OFF = { on: true, off: false };

export const readOnOff = (state: string) => lookUp(ON_OFF, state);

export const readUnit = (symbol: unknown) => lookUp(UNITS, symbol);

/** A trait is `true` or absent. */
export const trait = (isPresent: boolean) => isPresent || undefined;

/** Whether `supported_features` has any of the bits. */
export function supports(attributes: Record<string, unknown>, bits: number): boolean {
  return ((asNumber(attributes.supported_features) ?? 0) & bits) !== 0;
}

export function roundTo(value: number, decimals: number): number {
  return Math.round(value * 10 ** decimals) / 10 ** decimals;
}

export function readCelsius(value: unknown, unit: TemperatureUnit | 'K'): number | undefined {
  const number = asNumber(value);
  if (number === undefined) return undefined;
  return roundTo(unit === 'K' ? number + ABSOLUTE_ZERO : toCelsius(number, unit), 2);
}

export function writeCelsius(celsius: number | undefined, unit: TemperatureUnit) {
  return celsius === undefined ? undefined : roundTo(fromCelsius(celsius, unit), 1);
}
