import type { Random } from './random';
import type { Attributes } from './seededHub.typings';

export interface Device {
  domain: string;
  /** Follows the room's name. */
  name: string;
  create(random: Random): { state: string; attributes: Attributes };
}

const fixed = (domain: string, name: string, state: string, attributes: Attributes): Device => ({
  domain,
  name,
  create: () => ({ state, attributes }),
});

const light = (name: string, mode: 'brightness' | 'color_temp' | 'hs'): Device => ({
  domain: 'light',
  name,
  create(random) {
    const range = { min_color_temp_kelvin: 2200, max_color_temp_kelvin: 6500 };
    const abilities = { supported_color_modes: [mode], ...(mode === 'color_temp' && range) };
    if (random.chance(0.5)) return { state: 'off', attributes: abilities };
    const attributes = {
      ...abilities,
      color_mode: mode,
      brightness: Math.round(random.between(60, 255)),
      ...(mode === 'color_temp' && { color_temp_kelvin: 2700 }),
      ...(mode === 'hs' && { hs_color: [Math.round(random.between(0, 360)), 60] }),
    };
    return { state: 'on', attributes };
  },
});

const sensor = (name: string, kind: string, unit: string, low: number, high: number): Device => ({
  domain: 'sensor',
  name,
  create: (random) => ({
    state: random.between(low, high).toFixed(1),
    attributes: { device_class: kind, unit_of_measurement: unit, state_class: 'measurement' },
  }),
});

const detector = (name: string, kind: string) =>
  fixed('binary_sensor', name, 'off', { device_class: kind });

export const ALARM = fixed('alarm_control_panel', 'alarm', 'disarmed', {
  supported_features: 7,
  code_format: null,
  code_arm_required: false,
});

/** What every room has. */
export const STAPLES = [
  light('ceiling', 'color_temp'),
  sensor('temperature', 'temperature', '°C', 17, 25),
  light('floor lamp', 'hs'),
  fixed('lock', 'lock', 'locked', { supported_features: 0 }),
  light('table lamp', 'brightness'),
  sensor('humidity', 'humidity', '%', 38, 62),
  light('spots', 'color_temp'),
  detector('window', 'window'),
  light('wall light', 'brightness'),
  light('strip', 'hs'),
];

/** What the rooms have in turn. */
export const EXTRAS = [
  fixed('switch', 'socket', 'on', { device_class: 'outlet' }),
  fixed('climate', 'thermostat', 'heat', {
    supported_features: 385,
    hvac_modes: ['off', 'heat', 'cool'],
    hvac_action: 'idle',
    current_temperature: 21,
    temperature: 21,
    min_temp: 7,
    max_temp: 35,
  }),
  fixed('cover', 'blind', 'open', {
    device_class: 'blind',
    supported_features: 15,
    current_position: 100,
  }),
  detector('leak', 'moisture'),
  sensor('CO2', 'carbon_dioxide', 'ppm', 450, 1000),
  detector('smoke', 'smoke'),
  fixed('fan', 'fan', 'off', { supported_features: 49, percentage: 0, percentage_step: 25 }),
  detector('motion', 'motion'),
];
