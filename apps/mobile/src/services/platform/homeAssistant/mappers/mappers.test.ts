import fc from 'fast-check';

import type { StateChange } from '@/domain/accessory/accessory.typings';
import type { TemperatureUnit } from '@/domain/home/home.typings';

import { describeEntity, planSteps, readState, type Surroundings } from '.';

type Attributes = Record<string, unknown>;

function map(
  domain: string,
  state: string,
  attributes: Attributes,
  more: Partial<Surroundings> = {},
) {
  const entity = { entityId: `${domain}.x`, domain, state, attributes, changedAt: 0, updatedAt: 0 };
  const { unit = 'C' } = more;
  const shape = describeEntity(entity, { name: 'X', unit, ...more });
  return shape && { ...shape, state: readState(domain, entity, unit) };
}

function plan(
  domain: string,
  attributes: Attributes,
  change: StateChange,
  unit: TemperatureUnit = 'C',
) {
  const mapped = map(domain, 'unknown', attributes, { unit });
  if (!mapped) throw new Error(`${domain} does not map`);
  const accessory = {
    ...mapped,
    id: 'x',
    name: 'X',
    roomPlatformId: null,
    reachable: true,
    changedAt: 0,
  };
  return planSteps(domain, change, { accessory, attributes, unit });
}

const DIMMER = { supported_color_modes: ['brightness'] };
const THERMOSTAT = { supported_features: 3, hvac_modes: ['heat', 'heat_cool', 'turbo'] };

describe('states', () => {
  it.each(['light', 'switch', 'fan', 'climate', 'cover', 'lock', 'alarm_control_panel'])(
    'claims nothing for an unknown %s',
    (domain) => expect(map(domain, 'unknown', {})?.state).toStrictEqual({}),
  );

  it.each<[string, string, Attributes, object]>([
    ['light', 'on', { brightness: 1 }, { on: true, brightness: 1 }],
    ['light', 'off', { brightness: 90 }, { on: false }],
    ['light', 'unavailable', { brightness: 90, battery_level: 5 }, {}],
    [
      'light',
      'on',
      { color_mode: 'color_temp', color_temp_kelvin: 2700, hs_color: [28, 65] },
      { on: true, kelvin: 2700 },
    ],
    ['fan', 'on', { percentage: null, preset_mode: 'auto' }, { on: true }],
    ['cover', 'closing', { current_position: 30 }, { open: true, moving: 'closing', position: 30 }],
    ['lock', 'open', {}, { locked: false }],
    ['lock', 'locking', {}, { lockPhase: 'locking' }],
    ['alarm_control_panel', 'armed_custom_bypass', {}, { alarm: 'custom' }],
    ['binary_sensor', 'on', { device_class: 'lock' }, { locked: false }],
    ['binary_sensor', 'on', { device_class: 'garage_door' }, { contact: 'open' }],
    [
      'binary_sensor',
      'off',
      { device_class: 'smoke', battery_level: 7 },
      { detected: false, battery: 7 },
    ],
    [
      'sensor',
      '68',
      { device_class: 'temperature', unit_of_measurement: '°F' },
      { currentTemp: 20 },
    ],
    [
      'sensor',
      '293.15',
      { device_class: 'temperature', unit_of_measurement: 'K' },
      { currentTemp: 20 },
    ],
    ['sensor', '', { device_class: 'temperature' }, {}],
    ['sensor', '140', { device_class: 'humidity' }, {}],
    ['sensor', '-1', { device_class: 'aqi' }, {}],
    [
      'climate',
      'heat',
      { temperature: 21, target_temp_low: 18, target_temp_high: 24, hvac_action: 'preheating' },
      { mode: 'heat', activity: 'heating', targetTemp: 21 },
    ],
    [
      'climate',
      'heat_cool',
      { temperature: 21, target_temp_low: 18, target_temp_high: 24 },
      { mode: 'heatCool', targetLow: 18, targetHigh: 24 },
    ],
  ])('reads a %s that is %j with %j', (domain, state, attributes, expected) => {
    expect(map(domain, state, attributes)?.state).toStrictEqual(expected);
  });

  it('leaves out a percentage of no class, and an index of five steps', () => {
    expect(map('sensor', '40', { unit_of_measurement: '%' })).toBeNull();
    expect(
      map('sensor', '5', { device_class: 'aqi' }, { platform: 'homekit_controller' }),
    ).toBeNull();
  });
});

describe('traits', () => {
  it("gives a Fahrenheit thermostat's limits and step in °C", () => {
    const attributes = { ...THERMOSTAT, min_temp: 50, max_temp: 86 };
    expect(map('climate', 'heat', attributes, { unit: 'F' })?.traits).toEqual({
      modes: ['heat', 'heatCool'],
      target: { min: 10, max: 30, step: 1 / 1.8 },
    });
  });

  it('asks for a code only where the hub needs one', () => {
    const getCode = (domain: string, attributes: Attributes, hasDefaultCode = false) =>
      map(domain, 'unknown', attributes, { hasDefaultCode })?.traits.code;
    expect(getCode('lock', { code_format: '.+' })).toEqual({ format: 'text', toSecure: true });
    expect(getCode('lock', { code_format: '.+' }, true)).toBeUndefined();
    expect(
      getCode('alarm_control_panel', { code_format: null, code_arm_required: true }),
    ).toBeUndefined();
    expect(
      getCode('alarm_control_panel', { code_format: 'number', code_arm_required: false }),
    ).toEqual({
      format: 'number',
      toSecure: false,
    });
  });

  it.each([
    ['Garage', 'garage'],
    ['Cancello pedonale', 'gate'],
    ['Garage window blind', 'blind'],
    ['Tapparella porta cucina', 'blind'],
    ['Garage roller shutter', 'garage'],
    ['GarageDoor', 'garage'],
    ['Front gates', 'gate'],
    ['Driveway', 'gate'],
    ['Doors', 'entry'],
    ['Patio door shutter', 'blind'],
  ])('takes a cover of no class named %j for a %s', (name, kind) => {
    expect(map('cover', 'open', {}, { name })?.kind).toBe(kind);
  });

  it.each([
    ['Garage door', 'garage'],
    ['Cancello', 'gate'],
    ['Garage window', 'blind'],
    ['Patio door', 'blind'],
  ])('takes a shutter named %j for a %s', (name, kind) => {
    expect(map('cover', 'open', { device_class: 'shutter' }, { name })?.kind).toBe(kind);
  });

  it('only presumes a blind where neither class nor name says so', () => {
    const isPresumed = (name: string) => map('cover', 'open', {}, { name })?.traits.presumed;
    expect(['Serranda', 'Left blind'].filter(isPresumed)).toEqual(['Serranda']);
  });

  it('tells the relay of a gate from the lamp beside it', () => {
    const relays = ['Garage door', 'Side gate relay', 'Cancello', 'Apriporta', 'Door release'];
    const others = ['Gate floodlight', 'Luce cancello', 'Garage', 'Garage door Learn', 'Irrigate'];
    const isOpener = (name: string) => map('switch', 'off', {}, { name })?.traits.opener;
    expect([...relays, ...others].filter(isOpener)).toEqual(relays);
  });

  it.each([{ entity_id: ['light.a'] }, { group_entities: ['light.a'] }, { is_hue_group: true }])(
    'knows a group by %j',
    (attributes) => expect(map('light', 'on', attributes)?.traits.group).toBe(true),
  );

  it.each<[string, string | null, string[], string[]]>([
    [
      'light',
      null,
      ['Wall tablet Screen', 'Router status LED', 'Schermo cucina', 'Voice LED Ring'],
      ['Screen porch light', 'TV backlight', 'Kitchen LED', 'Display cabinet', 'Luce camera'],
    ],
    [
      'switch',
      null,
      [
        'Plug Child lock',
        'Sonos Crossfade',
        'Presa Blocco bambini',
        'Modalità vacanza',
        'Plug LED',
      ],
      ['Coffee machine', 'LED strip desk', 'Pompa piscina', 'Alarm clock radio'],
    ],
    ['lock', null, ['Garage Lock remotes'], ['Keypad lock', 'Blocco porta']],
    ['binary_sensor', 'door', ['Fridge door', 'Porta lavatrice'], ['Freezer room door', 'Porta']],
    ['binary_sensor', 'moisture', ['Rain', 'Sensore pioggia'], ['Drain', 'Rain barrel leak']],
    ['binary_sensor', 'smoke', [], ['Oven smoke']],
  ])('tells false from real by name: %s, %s', (domain, device_class, falseOnes, realOnes) => {
    const isFalse = (name: string) =>
      map(domain, 'on', { device_class }, { name })?.traits.auxiliary;
    expect([...falseOnes, ...realOnes].filter(isFalse)).toEqual(falseOnes);
  });

  it("tells a room's air from other temperatures", () => {
    const isAir = (more: Partial<Surroundings>, attribution?: string) =>
      map('sensor', '20', { device_class: 'temperature', attribution }, more)?.traits.ambient ===
      true;
    const air = [
      'Bedroom',
      'Boiler room temperature',
      'Temperatura camera',
      "Max's room",
      'Driveway',
    ];
    const other = [
      'CPU temp',
      'Temperatura frigo',
      'Punto di rugiada',
      'Hot water',
      'Temperature max',
    ];
    expect([...air, ...other].filter((name) => isAir({ name }))).toEqual(air);

    expect(isAir({ name: 'Clima temperatura esterna', roomName: 'Soggiorno' })).toBe(false);
    expect(isAir({ name: 'Temperatura esterna', roomName: 'Terrazzo' })).toBe(true);
    expect([isAir({ platform: 'qnap' }), isAir({ isService: true })]).toEqual([false, false]);
    expect([isAir({}, 'Data provided by Netatmo'), isAir({}, 'From met.no')]).toEqual([
      true,
      false,
    ]);
  });
});

describe('commands', () => {
  it('reads back every brightness that it sends', () => {
    fc.assert(
      fc.property(fc.integer({ min: 1, max: 100 }), (brightness) => {
        const data = plan('light', DIMMER, { brightness })[0]?.data ?? {};
        expect(map('light', 'on', data)?.state.brightness).toBe(brightness);
      }),
      { seed: 3 },
    );
  });

  it("sets the mode first, then the target in the hub's unit", () => {
    expect(plan('climate', THERMOSTAT, { mode: 'heat', targetTemp: 21.11 }, 'F')).toEqual([
      { service: 'set_hvac_mode', data: { hvac_mode: 'heat' } },
      { service: 'set_temperature', data: { temperature: 70 } },
    ]);
  });

  it.each<[string, Attributes, StateChange, object]>([
    ['light', DIMMER, { brightness: 0 }, { service: 'turn_off' }],
    ['lock', { supported_features: 1 }, { locked: false }, { service: 'unlock' }],
    ['alarm_control_panel', {}, { alarm: 'disarmed' }, { service: 'alarm_disarm' }],
    [
      'alarm_control_panel',
      { supported_features: 16 },
      { alarm: 'custom' },
      { service: 'alarm_arm_custom_bypass' },
    ],
    [
      'cover',
      { supported_features: 4 },
      { open: true },
      { service: 'set_cover_position', data: { position: 100 } },
    ],
    ['cover', { supported_features: 240 }, { stop: true }, { service: 'stop_cover_tilt' }],
  ])('commands a %s with %j to %j', (domain, attributes, change, step) => {
    expect(plan(domain, attributes, change)).toEqual([step]);
  });

  it.each<StateChange>([{}, { locked: undefined }, { on: true }])(
    'never takes %j for an unlock',
    (change) => {
      expect(() => plan('lock', {}, change)).toThrow('unsupported');
    },
  );
});
