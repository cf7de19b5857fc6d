import type { AccessoryState, Metric, SensorKind } from '@/domain/accessory/accessory.typings';
import type { TemperatureUnit } from '@/domain/home/home.typings';

import { asNumber, asPercent, lookUp } from '../wireValues';
import { readCelsius, readOnOff, readUnit } from './attributes';
import type { DomainMapper, Reading } from './mapper.typings';

const NUMERIC_KINDS: Record<string, Metric | 'battery'> = {
  temperature: 'temp',
  humidity: 'humidity',
  aqi: 'aqi',
  carbon_dioxide: 'co2',
  pm25: 'pm25',
  battery: 'battery',
};

const BINARY_KINDS: Record<string, SensorKind> = {
  door: 'door',
  garage_door: 'door',
  opening: 'door',
  window: 'window',
  lock: 'bolt',
  motion: 'motion',
  occupancy: 'motion',
  smoke: 'smoke',
  moisture: 'leak',
  battery: 'battery',
};

/** Their index runs from 1 to 5, which would always read as good air. */
const FIVE_STEP_AQI_PLATFORMS: unknown[] = ['homekit_controller', 'openweathermap'];
const WINDOW_NAME = /\b(windows?|skylight|finestr[ae]|lucernario)\b/;

function readAmount(state: string): number | undefined {
  const amount = asNumber(state);
  return amount !== undefined && amount >= 0 ? amount : undefined;
}

function readTemperature({ state, attributes }: Reading, hubUnit: TemperatureUnit) {
  const symbol = attributes.unit_of_measurement;
  return readCelsius(state, symbol === 'K' ? symbol : (readUnit(symbol) ?? hubUnit));
}

export const sensor: DomainMapper = {
  describe({ attributes }, { platform }) {
    const kind = lookUp(NUMERIC_KINDS, attributes.device_class);
    if (!kind || (kind === 'aqi' && FIVE_STEP_AQI_PLATFORMS.includes(platform))) return null;
    return { type: 'sensor', kind, traits: {} };
  },

  read(reading, unit) {
    const kind = lookUp(NUMERIC_KINDS, reading.attributes.device_class);
    if (!kind) return {};
    if (kind === 'temp') return { currentTemp: readTemperature(reading, unit) };
    const isShare = kind === 'humidity' || kind === 'battery';
    return { [kind]: isShare ? asPercent(reading.state) : readAmount(reading.state) };
  },
};

export const binarySensor: DomainMapper = {
  describe({ attributes }, { words }) {
    const isWindow = attributes.device_class === 'opening' && WINDOW_NAME.test(words);
    const kind = isWindow ? 'window' : lookUp(BINARY_KINDS, attributes.device_class);
    return kind ? { type: 'sensor', kind, traits: {} } : null;
  },

  read({ state, attributes }): AccessoryState {
    const isOn = readOnOff(state);
    const kind = lookUp(BINARY_KINDS, attributes.device_class);
    if (isOn === undefined || !kind) return {};
    if (kind === 'door' || kind === 'window') return { contact: isOn ? 'open' : 'closed' };
    if (kind === 'bolt') return { locked: !isOn };
    return kind === 'battery' ? { batteryLow: isOn } : { detected: isOn };
  },
};
