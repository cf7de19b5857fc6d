/** The code of the demo integration's alarm panel. */
export const ALARM_CODE = '1234';

export interface DrivenEntity {
  /** Also gives the entity id. */
  name: string;
  /** The state it starts in. */
  initial: string;
  /** The hub's device class. */
  deviceClass?: string;
  /** For sensors that report numbers. */
  unit?: string;
}

/** What the demo integration lacks. Each has a registry row, and `hub.drive` sets its state. */
export const DRIVEN_ENTITIES: Record<string, DrivenEntity> = {
  'binary_sensor.entrance_door': { name: 'Entrance Door', deviceClass: 'door', initial: 'off' },
  'binary_sensor.bedroom_window': { name: 'Bedroom Window', deviceClass: 'window', initial: 'off' },
  'binary_sensor.hall_motion': { name: 'Hall Motion', deviceClass: 'motion', initial: 'off' },
  'binary_sensor.kitchen_smoke': { name: 'Kitchen Smoke', deviceClass: 'smoke', initial: 'off' },
  'binary_sensor.cellar_leak': { name: 'Cellar Leak', deviceClass: 'moisture', initial: 'off' },
  'sensor.living_temperature': {
    name: 'Living Temperature',
    deviceClass: 'temperature',
    unit: '°C',
    initial: '21.5',
  },
  'sensor.living_humidity': {
    name: 'Living Humidity',
    deviceClass: 'humidity',
    unit: '%',
    initial: '48',
  },
  'sensor.living_aqi': { name: 'Living AQI', deviceClass: 'aqi', initial: '32' },
  'sensor.bedroom_temperature': {
    name: 'Bedroom Temperature',
    deviceClass: 'temperature',
    unit: '°C',
    initial: '19',
  },
  'sensor.bedroom_co2': {
    name: 'Bedroom CO2',
    deviceClass: 'carbon_dioxide',
    unit: 'ppm',
    initial: '640',
  },
  'sensor.doorbell_battery': {
    name: 'Doorbell Battery',
    deviceClass: 'battery',
    unit: '%',
    initial: '76',
  },
  'lock.entrance_lock': { name: 'Entrance Lock', initial: 'locked' },
  'light.hall_lamp': { name: 'Hall Lamp', initial: 'off' },
};

export interface TestFloor {
  name: string;
  /** 0 is the ground floor. */
  level: number;
  /** Entity ids by room name. */
  rooms: Record<string, string[]>;
}

/** The other demo devices have no room. */
export const FLOORS: TestFloor[] = [
  { name: 'Basement', level: -1, rooms: { Cellar: ['binary_sensor.cellar_leak'] } },
  {
    name: 'Ground floor',
    level: 0,
    rooms: {
      'Living Room': [
        'light.ceiling_lights',
        'light.living_room_rgbww_lights',
        'switch.decorative_lights',
        'fan.living_room_fan',
        'climate.hvac',
        'cover.living_room_window',
        'sensor.living_temperature',
        'sensor.living_humidity',
        'sensor.living_aqi',
      ],
      Kitchen: ['light.kitchen_lights', 'cover.kitchen_window', 'binary_sensor.kitchen_smoke'],
      Hall: [
        'light.hall_lamp',
        'lock.entrance_lock',
        'alarm_control_panel.security',
        'cover.hall_window',
        'binary_sensor.entrance_door',
        'binary_sensor.hall_motion',
        'sensor.doorbell_battery',
      ],
      Garage: ['cover.garage_door'],
    },
  },
  {
    name: 'Upstairs',
    level: 1,
    rooms: {
      Bedroom: [
        'light.bed_light',
        'climate.ecobee',
        'binary_sensor.bedroom_window',
        'sensor.bedroom_temperature',
        'sensor.bedroom_co2',
      ],
      Office: ['light.office_rgbw_lights', 'switch.ac'],
    },
  },
];

/** The text helper that holds a driven entity's state. */
export const getHelperId = (entityId: string) => `input_text.${entityId.replace('.', '_')}`;
