import type { AccessoryState, ClimateMode } from '@/domain/accessory/accessory.typings';
import type { TemperatureUnit } from '@/domain/home/home.typings';
import { PlatformError } from '@/domain/platform/platformError';

import { asList, asNumber, asPercent, findWord, lookUp } from '../wireValues';
import { readCelsius, readUnit, supports, writeCelsius } from './attributes';
import type { DomainMapper, ServiceStep } from './mapper.typings';

const FEATURE = { target: 1, range: 2 };
/** What the hub assumes for a thermostat that gives no limits, in °C. */
const DEFAULT_LIMITS = { min: 7, max: 35 };
const DEFAULT_STEP = { C: 0.5, F: 1 };
const DEGREES_PER_CELSIUS = { C: 1, F: 1.8 };

export const CLIMATE_MODES: Record<string, ClimateMode> = {
  off: 'off',
  heat: 'heat',
  cool: 'cool',
  heat_cool: 'heatCool',
  auto: 'auto',
  dry: 'dry',
  fan_only: 'fan',
};

const ACTIVITIES: Record<string, AccessoryState['activity']> = {
  heating: 'heating',
  preheating: 'heating',
  cooling: 'cooling',
  idle: 'idle',
};

/** Readings keep their old unit for a while after the hub's has changed. Commands never do. */
export function getClimateUnit(attributes: Record<string, unknown>, hubUnit: TemperatureUnit) {
  return readUnit(attributes.temperature_unit) ?? hubUnit;
}

export const climate: DomainMapper = {
  describe({ attributes }, context) {
    const unit = getClimateUnit(attributes, context.unit);
    const step = asNumber(attributes.target_temp_step) || DEFAULT_STEP[unit];
    const target = {
      min: readCelsius(attributes.min_temp, unit) ?? DEFAULT_LIMITS.min,
      max: readCelsius(attributes.max_temp, unit) ?? DEFAULT_LIMITS.max,
      step: step / DEGREES_PER_CELSIUS[unit],
    };
    return {
      type: 'climate',
      kind: 'thermostat',
      traits: {
        modes: asList(attributes.hvac_modes).flatMap((mode) => lookUp(CLIMATE_MODES, mode) ?? []),
        target: supports(attributes, FEATURE.target | FEATURE.range) ? target : undefined,
      },
    };
  },

  read({ state, attributes }, hubUnit) {
    const unit = getClimateUnit(attributes, hubUnit);
    const mode = lookUp(CLIMATE_MODES, state);
    const targetTemp = readCelsius(attributes.temperature, unit);
    const targetLow = readCelsius(attributes.target_temp_low, unit);
    const targetHigh = readCelsius(attributes.target_temp_high, unit);
    // A thermostat may report both a target and a range, of which its mode uses one.
    const hasRange = targetLow !== undefined && targetHigh !== undefined;
    const usesRange = hasRange && (targetTemp === undefined || mode === 'heatCool');
    return {
      mode,
      activity: lookUp(ACTIVITIES, attributes.hvac_action),
      currentTemp: readCelsius(attributes.current_temperature, unit),
      humidity: asPercent(attributes.current_humidity),
      ...(usesRange ? { targetLow, targetHigh } : { targetTemp }),
    };
  },

  command({ mode, targetTemp, targetLow, targetHigh }, { accessory, unit }) {
    const steps: ServiceStep[] = [];
    // Many integrations ignore a mode that comes along with a temperature.
    if (mode) {
      steps.push({ service: 'set_hvac_mode', data: { hvac_mode: findWord(CLIMATE_MODES, mode) } });
    }
    if (targetLow !== undefined || targetHigh !== undefined) {
      const low = writeCelsius(targetLow ?? accessory.state.targetLow, unit);
      const high = writeCelsius(targetHigh ?? accessory.state.targetHigh, unit);
      if (low === undefined || high === undefined) throw new PlatformError('unsupported');
      const data = { target_temp_low: low, target_temp_high: high };
      steps.push({ service: 'set_temperature', data });
    } else if (targetTemp !== undefined) {
      const data = { temperature: writeCelsius(targetTemp, unit) };
      steps.push({ service: 'set_temperature', data });
    }
    return steps;
  },
};
