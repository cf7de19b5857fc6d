import type { TemperatureUnit } from '../home/home.typings';

export function fromCelsius(celsius: number, unit: TemperatureUnit): number {
  return unit === 'F' ? celsius * 1.8 + 32 : celsius;
}

export function toCelsius(value: number, unit: TemperatureUnit): number {
  return unit === 'F' ? (value - 32) / 1.8 : value;
}
